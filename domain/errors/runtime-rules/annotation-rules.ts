import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { MISSING_NAME, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getFirstWord, regex } from '@/domain/errors/statements';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Colons that Python reads as type hints, although they were not meant that way. */
export const ANNOTATION_RULES: ErrorRule[] = [
  {
    title: 'Double == when storing',
    entryId: 'assignment',
    typePattern: /^(?:Name|UnboundLocal|Key|Attribute)Error$/,
    explain: ({ before, after, line, statement }) =>
      before === '' &&
      statement?.text.startsWith(line) &&
      /^ *==/.test(after) &&
      `Two equals signs compare, and one stores a value. Write \`${line.replace('==', '=')}\`.`,
  },
  {
    title: 'Name and type swapped',
    entryId: 'type-hint',
    pattern: UNDEFINED_NAME,
    explain: ({ statements }, name) => {
      const pattern = regex`^def .*\b(int|float|str|bool|list|dict) *: *${name}\b`;
      const header = findStatement(statements, pattern);
      const [typeName] = captureGroups(header?.text ?? '', pattern);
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
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: (context, functionName, name) => {
      const header = findDefinition(context, functionName)?.statement;
      const [value] = captureGroups(
        header?.text ?? '',
        regex`\b${name} *: *(\d[\d.]*|"[^"]*"|'[^']*'|True|False) *[,)]`,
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
    entryId: 'assignment',
    pattern: MISSING_NAME,
    explain: ({ statements }, name) => {
      const annotation = findStatement(
        statements.filter(({ parent }) => getFirstWord(parent) !== 'class'),
        regex`^${name} *:[^=]+$`,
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
