import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getDefinedName, getFirstWord, regex } from '@/domain/errors/statements';

/** Clauses of `try`, `with`, `match` and conditional expressions. */
export const CLAUSE_RULES: ErrorRule[] = [
  {
    title: 'Choice in wrong order',
    entryId: 'conditional-expression',
    explain: matchLine([
      /^(\w+ *= *|return )if\b.*$/,
      'To choose between two values, put the first one before the `if`: `$1a if condition else b`.',
    ]),
  },
  {
    title: 'with written incorrectly',
    entryId: 'with',
    explain: matchLine(
      [
        /^(?:\w+ *= *)?(open\(.*\)) +as +(\w+):?$/,
        '`as` needs `with` at the start of the line.',
        'with $1 as $2:',
      ],
      [/^with +(\w+) *= *(.+?):?$/, '`with` names its file with `as`, not `=`.', 'with $2 as $1:'],
      [
        /^with +(\w.*\))(?: +| *= *)(?!as\b)(\w+):?$/,
        '`with` needs `as` before the name.',
        'with $1 as $2:',
      ],
    ),
  },
  {
    title: 'case written incorrectly',
    entryId: 'case',
    explain: matchLine(
      [
        /^case +(?:\w+ *)?([<>]=?|[=!]=)(.+):$/,
        'A `case` holds a value to match, not a comparison. Add a guard instead: `case value if value $1$2:`.',
      ],
      [
        /^case (?!.* if )(.+) or (.+):$/,
        'In a `case`, alternatives are joined with `|`.',
        'case $1 | $2:',
      ],
    ),
  },
  {
    title: 'Words before the colon',
    entryId: 'colon',
    explain: matchLine([
      /^(try|finally)\b *[^: ]/,
      'Nothing goes between `$1` and its colon. Write `$1:` and put the code on indented lines below.',
    ]),
  },
  {
    title: 'Bare except comes first',
    entryId: 'except',
    pattern: /^default 'except:' must be last/,
    explain:
      'A plain `except:` catches everything, so the ones after it could never run. Move it below the other `except` blocks.',
  },
  {
    title: 'Two kinds of except',
    entryId: 'except',
    pattern: /^cannot have both 'except' and/,
    explain: 'One `try` cannot mix `except` with `except*`. Use plain `except` for all of them.',
  },
  {
    title: 'except written incorrectly',
    entryId: 'except',
    explain: matchLine(
      [
        /^except (\w+,.*) as (\w+):?/,
        'With `as`, several exception types need brackets.',
        'except ($1) as $2:',
      ],
      [
        /^except (?!Exception|\w*Error)([A-Z]\w*) [Ee]rror:/,
        'The name of an exception is one word.',
        'except $1Error:',
      ],
      [
        /^except ([A-Z]\w*) ([A-Z]\w*Error):/,
        'Several exception types need commas between them.',
        'except ($1, $2):',
      ],
      [
        /^except (\w+) (?!as\b)([a-z]\w*):/,
        'To give the exception a name, use `as`.',
        'except $1 as $2:',
      ],
    ),
  },
  {
    title: 'Name needed after as',
    entryId: 'as',
    explain: ({ line }) =>
      /^(?:with|except)\b.* as\b(?! +[A-Za-z_]\w* *[:,])/.test(line) &&
      '`as` must be followed by one plain name and then the colon, such as `as file:` or `as error:`.',
  },
  {
    title: 'Choice without else',
    entryId: 'conditional-expression',
    pattern: /^expected 'else' after 'if'/,
    explain: ({ statement }) =>
      / if .* for /.test(statement?.text ?? '')
        ? {
            message:
              'To filter a comprehension, put the `if` after the `for` part: `[x for x in items if x > 0]`. An `if` before the `for` needs an `else`.',
            entryId: 'comprehension-filter',
          }
        : 'An `if` in the middle of a line chooses between two values, so it needs an `else`: `a if condition else b`. To run code only sometimes, start a line with `if`.',
  },
  {
    title: 'else in a filter',
    entryId: 'comprehension-filter',
    explain: ({ marked, statement }) =>
      marked === 'else' &&
      / for .* if .* else\b/.test(statement?.text ?? '') &&
      'An `if` after the `for` only filters, so it cannot have an `else`. To choose between two values, put both first: `[a if condition else b for x in items]`.',
  },
  {
    title: 'case matches everything',
    entryId: 'case',
    pattern: /^(?:name capture '(\w+)'|wildcard) makes remaining/,
    explain: ({ statements }, name) => {
      const member = name ? findStatement(statements, regex`^${name} *=`) : undefined;
      if (getFirstWord(member?.parent) === 'class')
        return `A bare name after \`case\` matches any value. Write \`case ${getDefinedName(member?.parent)}.${name}:\`.`;
      return `\`case ${name || '_'}:\` matches any value, so the cases below it could never run. Move it to the end${name ? `, or write \`"${name}"\` or a dotted name to compare with a value` : ''}.`;
    },
  },
  {
    title: 'case outside match',
    entryId: 'case',
    explain: ({ statement, line }) =>
      /^case .*:$/.test(line) !== (getFirstWord(statement?.parent) === 'match') &&
      'Every `case` must be indented directly under a `match` line, and only `case` lines can go there.',
  },
];
