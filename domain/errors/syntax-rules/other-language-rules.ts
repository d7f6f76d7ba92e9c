import { captureGroups, maskBrackets, splitItems } from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';

/** Applies to the result of `maskBrackets`. */
const TRAILING_BRACE = /[\w)"':] *\{(?:_*\}|_*)$/;

const BLOCK_START =
  /^(?:\} *)?(?:if|elif|else|for|while|def|class|try|function|public|int|void|switch)\b/;

/** `let x = 1`; the groups are the first word and the rest. */
const DECLARATION =
  /^(var|let|const|int|integer|float|double|[Ss]tring|str|char|bool|boolean|long|[Dd]im|val|set) +([A-Za-z_]\w* *(?:=.*|(?:, *\w+)*;?))$/;

/** `for (i = 0; …)`, `for i = 1 to 5` or `for i in 1..5`; the group is the counter. */
const COUNTING_LOOP =
  /^for[ (]+(?:(?:int|let|var) )?(\w+) *(?:=.*(?:;|,.*<| to )|from |in +\(?\w+ *(?:to |\.\.))/;

const KEYWORD_REPLACEMENTS: [pattern: RegExp, replacement: string, entryId: string][] = [
  [/^(?:else +if|else?if)\b/i, 'elif', 'elif'],
  [
    /^(?:function|func|fun|fn|define|void|sub)(?= +\w+ *\()|^(?:int|float|str|string|bool)(?= +\w+\(.*:$)/i,
    'def',
    'def',
  ],
  [/^for ?each(?= +\w+ +in\b)/i, 'for', 'for'],
  [/^(?:catch|rescue)\b(?=.*:$)/, 'except', 'except'],
  [/^throw(?: new)?(?= \w)/, 'raise', 'raise'],
  [/^switch\b(?=.*:$)/, 'match', 'match'],
  [/^default(?= *:$)/, 'case _', 'case'],
  [/^otherwise(?= *:$)/, 'else', 'else'],
  [/^until(?= .*:$)/, 'while not', 'while'],
  [/^unless(?= .*:$)/, 'if not', 'if'],
  [/^when(?= .*:$)/, 'if', 'if'],
  [/^(?:include|using|require|use)(?= \w+;?$)/, 'import', 'import'],
];

/** Habits from other languages and from Python 2. */
export const OTHER_LANGUAGE_RULES: ErrorRule[] = [
  {
    title: 'Loop from another language',
    entryId: 'for',
    explain: ({ line }) => {
      if (/^do *[:{]?$/.test(line))
        return {
          message: 'Python has no `do` loop. Use `while True:` and leave it with `break`.',
          entryId: 'while',
        };
      if (/^goto \w+$/i.test(line))
        return {
          message: 'Python has no `goto`. Use a `while` loop to go back to earlier lines.',
          entryId: 'while',
        };
      const [name] = captureGroups(line, COUNTING_LOOP);
      return (
        (name || /^(?:repeat|loop)\b.*:$|^for \w+ times/.test(line)) &&
        `Python counts with \`range\`. For example, \`for ${name || 'i'} in range(1, 6):\` repeats its block for 1 to 5.`
      );
    },
  },
  {
    title: 'Braces around a block',
    entryId: 'indentation',
    explain: ({ lines, statement }) => {
      const header = statement && lines[statement.lineNumber - 1]?.trim();
      const hasBrace =
        header &&
        BLOCK_START.test(header) &&
        TRAILING_BRACE.test(maskBrackets(header)) &&
        !/\b(?:in|return) *\{/.test(header);
      return (
        hasBrace && {
          message:
            'Python does not put `{ }` around a block. End this line with `:` and indent the lines that belong to it.',
          line: statement.lineNumber,
        }
      );
    },
  },
  {
    title: 'Word from another language',
    entryId: 'keyword',
    explain: ({ line }) => {
      const [pattern, keyword = '', entryId] =
        KEYWORD_REPLACEMENTS.find(([candidate]) => candidate.test(line)) ?? [];
      return (
        pattern && {
          message: `Python says \`${keyword}\` instead of \`${pattern.exec(line)?.[0]}\`. Write \`${repairCondition(line.replace(pattern, keyword))}\`.`,
          entryId,
        }
      );
    },
  },
  {
    title: 'No declaration needed',
    entryId: 'assignment',
    explain: ({ line }) => {
      const [word, rest] = captureGroups(line, DECLARATION);
      const [first = '', ...others] = splitItems(rest);
      if (
        others.length > 0 &&
        others.every((text) => /^\w+ *=[^=]/.test(text) || !rest.includes('='))
      )
        return `Python needs no \`${word}\` in front of a variable, and takes one assignment a line. Write \`${first}${rest.includes('=') ? '' : ' = …'}\`, and put the next one on a new line.`;
      return (
        word &&
        `Python creates a variable when you give it a value, so it needs no \`${word}\` in front. Write \`${rest.replace(/;$/, '')}${rest.includes('=') ? '' : ' = …'}\`.`
      );
    },
  },
  {
    title: 'No new needed',
    entryId: 'class',
    explain: ({ line }) =>
      /(?:^|[=([,]|\breturn|\braise) *new [A-Za-z]\w*\(/.test(line) &&
      `Python makes an object when you call its class, without \`new\`. Write \`${line.replace(/\bnew /, '')}\`.`,
  },
  {
    title: 'Word instead of colon',
    entryId: 'colon',
    explain: ({ line }) => {
      const [header, word] = captureGroups(line, /^((?:if|elif|while|for)\b.*?),? (then|do)\b/);
      return (
        header &&
        `Python uses a colon where other languages say \`${word}\`. Write \`${repairCondition(`${header}:`)}\`.`
      );
    },
  },
  {
    title: 'No end marker needed',
    entryId: 'indentation',
    explain: ({ line }) =>
      /^end +(?:if|for|while|def|function)$/i.test(line) &&
      `A Python block ends where its indentation ends. Delete \`${line}\`.`,
  },
  {
    title: 'Conversion written incorrectly',
    entryId: 'type-conversion',
    explain: matchLine([
      /^(.*[(=, ])\((int|float|str)\) *(\w+(?:\([^()]*\))?)(.*)$/,
      'The brackets go around the value, not around `$2`. Write `$1$2($3)$4`.',
    ]),
  },
  {
    title: 'Printing needs print()',
    entryId: 'print',
    explain: ({ line }) => {
      const [word, value] = captureGroups(line, /^(\w+) +(["'].*|\w+)$/);
      const isPrintWord =
        /^(?:echo|puts|say|display|output|write)$/i.test(word) ||
        (word !== 'print' && countEdits(word, 'print') <= 1);
      return (
        isPrintWord &&
        `Python shows text with \`print\`, in small letters and with brackets. Write \`print(${value})\`.`
      );
    },
  },
  {
    title: 'Extra word before call',
    entryId: 'function',
    explain: matchLine([
      /^(call|run) (\w+\(.*\))$/i,
      'A function runs when you write its name and brackets, without `$1`. Write `$2`.',
    ]),
  },
];
