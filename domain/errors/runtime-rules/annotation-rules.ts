import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { MISSING_NAME, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { createNamePattern, findStatement, getFirstWord } from '@/domain/errors/statements';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Colons that Python reads as type hints, although they were not meant that way. */
export const ANNOTATION_RULES: ErrorRule[] = [
  {
    title: 'Double == when storing',
    lessonId: 'variables',
    typePattern: /^(?:Name|UnboundLocal|Key|Attribute)Error$/,
    explain: ({ before, after, line, statement }) =>
      before === '' &&
      statement?.text.startsWith(line) &&
      /^ *==/.test(after) &&
      `Two equals signs compare, and one stores a value. Write \`${line.replace('==', '=')}\`.`,
  },
  {
    title: 'Name and type swapped',
    lessonId: 'docstrings-and-type-hints',
    pattern: UNDEFINED_NAME,
    explain: ({ statements }, name) => {
      const template = /^def .*\b(int|float|str|bool|list|dict) *: *NAME\b/;
      const header = findStatement(statements, template, name);
      const [typeName] = captureGroups(header?.text ?? '', createNamePattern(template, name));
      return (
        header && {
          message: `A parameter's name comes before the colon, and its type after it. Write \`${name}: ${typeName}\`.`,
          line: header.lineNumber,
        }
      );
    },
  },
  {
    title: 'Colon instead of =',
    lessonId: 'defaults-and-keywords',
    pattern: /^(\S+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: (context, functionName, name) => {
      const header = findDefinition(context, functionName)?.statement;
      const [value] = captureGroups(
        header?.text ?? '',
        createNamePattern(/\bNAME *: *(\d[\d.]*|"[^"]*"|'[^']*'|True|False) *[,)]/, name),
      );
      return (
        value && {
          message: `A colon gives \`${name}\` a type hint, not a default value. Write \`${name}=${value}\`.`,
          line: header?.lineNumber,
        }
      );
    },
  },
  {
    title: 'Colon instead of =',
    lessonId: 'variables',
    pattern: MISSING_NAME,
    explain: ({ statements }, name) => {
      const annotation = findStatement(
        statements.filter(({ parent }) => getFirstWord(parent) !== 'class'),
        /^NAME *:[^=]+$/,
        name,
      );
      const value = annotation?.text.replace(/^\w+ *: */, '') ?? '';
      return (
        annotation && {
          message: `The colon on line ${annotation.lineNumber} only describes \`${name}\`, and gives it no value. Write \`${name} = ${BUILTINS.has(value) ? '…' : value}\`.`,
          line: annotation.lineNumber,
        }
      );
    },
  },
];
