import { captureGroups, isName, maskBrackets } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import {
  findStatement,
  getDefinedName,
  getFirstWord,
  hasBody,
  regex,
} from '@/domain/errors/statements';

/** `def f a, b:`, `def f[a]:` or `def f = (a):`; the groups are the name and the parameters. */
const DEF_WITHOUT_BRACKETS = /\bdef +(\w+)\b(?: *[=:] *\(|[ [{=]*)(\w[\w, ]*|)[)\]}]?:?$/;

/** Function headers and class headers. */
export const DEFINITION_RULES: ErrorRule[] = [
  {
    title: 'Comma after a field',
    entryId: 'dataclasses-dataclass',
    explain: ({ line, statement }) =>
      getFirstWord(statement?.parent) === 'class' &&
      line === statement?.text &&
      /^\w+ *:.*,$/.test(line) &&
      `Each field has a line of its own, with no comma after it. Write \`${line.slice(0, -1)}\`.`,
  },
  {
    title: 'def before a variable',
    entryId: 'assignment',
    explain: matchLine([
      /^def (\w+ *= *[\d"'].*)$/,
      '`def` only creates functions. To create a variable, write `$1`.',
    ]),
  },
  {
    title: 'Parent class needs brackets',
    entryId: 'inheritance',
    explain: matchLine([
      /^class (\w+) (?:extends|inherits from|inherits|from|<) (\w+).*$/,
      'The parent class goes in brackets. Write `class $1($2):`.',
    ]),
  },
  {
    title: 'Missing or invalid name',
    entryId: 'def',
    explain: ({ line }) => {
      const [keyword, name] = captureGroups(line, /^(def|class)\b *([^(:]*)(?:\(|:|$)/);
      const entryId = keyword;
      if (
        !keyword ||
        isName(name.trim()) ||
        (keyword === 'def' && name && !line.includes('(')) ||
        /[=;[]/.test(name)
      )
        return null;
      if (!name)
        return {
          message: `\`${keyword}\` must be followed straight away by a name, as in \`${keyword === 'def' ? 'def greet():' : 'class Dog:'}\`.`,
          entryId,
        };

      const suggestion =
        unmaskText(name)
          .match(/\w+/g)
          ?.join(keyword === 'def' ? '_' : '') ?? 'name';
      return {
        message: `A name is one word of letters, digits and underscores, so \`${name.trim()}\` is not allowed. Try \`${suggestion.replace(/_{3,}/g, '__')}\`.`,
        entryId,
      };
    },
  },
  {
    title: 'def without brackets',
    entryId: 'def',
    explain: ({ line }) => {
      const [name, parameters] = captureGroups(line, DEF_WITHOUT_BRACKETS);
      return (
        name &&
        `A function's name must be followed by round brackets, even if they are empty. Write \`def ${name}(${parameters}):\`.`
      );
    },
  },
  {
    title: 'Missing keyword',
    entryId: 'def',
    explain: ({ line, statement, tokens }) => {
      if (
        !hasBody(statement) ||
        !line.endsWith(':') ||
        tokens[0]?.kind === 'keyword' ||
        line.startsWith('case')
      )
        return null;
      if (/^\w+ *\(_*\) *:$/.test(maskBrackets(line))) {
        return /^[A-Z]\w*\([A-Z]/.test(line)
          ? `A class starts with the word \`class\`. Write \`class ${line}\`.`
          : `A function starts with the word \`def\`. Write \`def ${line}\`.`;
      }
      if (/^[A-Z]\w*:$/.test(line))
        return {
          message: `A class starts with the word \`class\`. Write \`class ${line}\`.`,
          entryId: 'class',
        };
      if (/^\w+(?:, *\w+)* in /.test(line))
        return {
          message: `This line starts a block, but has no keyword. Write \`for ${line}\` to loop, or \`if ${line}\` to test.`,
          entryId: 'for',
        };
      return (
        /^\S+ *(?:[<>%]|[=!]=)/.test(line) && {
          message: `A condition needs \`if\`, \`elif\` or \`while\` in front of it, as in \`if ${line}\`.`,
          entryId: 'if',
        }
      );
    },
  },
  {
    title: 'def in a call',
    entryId: 'def',
    explain: ({ line, statement, statements }) =>
      /^def \w+\(.*\)$/.test(line) &&
      !hasBody(statement) &&
      findStatement(statements, regex`^def ${getDefinedName(statement)}\(`) !== statement &&
      `\`def\` is only for creating a function. To run it, write just \`${line.slice('def '.length)}\`.`,
  },
];
