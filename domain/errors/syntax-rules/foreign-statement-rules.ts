import { HEADER_START } from '@/domain/errors/block-keywords';
import { captureGroups, maskBrackets, splitItems } from '@/domain/errors/expressions';
import { adviseLine } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { getDefinedName, regex } from '@/domain/errors/statements';
import { COMPOUND_KEYWORDS, splitWords } from '@/domain/syntax/python-names';

/** Applies to the result of `maskBrackets`. */
const TRAILING_BRACE = /[\w)"':] *\{(?:_*\}|_*)$/;

const FOREIGN_HEADER_START = /^(?:function|public|int|void|switch)\b/;

/** `let x = 1`; the groups are the first word and the rest. */
const DECLARATION =
  /^((?:declare )?(?:var|let|const|int|integer|float|double|string|str|char|bool|boolean|long|dim|val|set|declare)) +([A-Za-z_]\w* *(?:=.*|(?:, *\w+)*;?))$/i;

/** `for (i = 0; …)`, `for i = 1 to 5` or `for i in 1..5`; the group is the counter. */
const COUNTING_LOOP =
  /^for[ (]+(?:(?:int|let|var) )?(\w+) *(?:=.*(?:;|,.*<| to )|from |in +\(?\w+ *(?:to |\.\.))/;

const KEYWORD_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^(?:else +if|else?if)\b/i, 'elif'],
  [/^(?:function|func|fun|fn|define|void|sub)(?= +\w+ *\()/i, 'def'],
  [/^(?:int|float|str|string|bool)(?= +\w+\(.*:$)/i, 'def'],
  [/^for ?each(?= +\w+ +in\b)/i, 'for'],
  [/^(?:catch|rescue)\b(?=.*:$)/, 'except'],
  [/^throw(?: new)?(?= \w)/, 'raise'],
  [/^switch\b(?=.*:$)/, 'match'],
  [/^default(?= *:$)/, 'case _'],
  [/^otherwise(?= *:$)/, 'else'],
  [/^until(?= .*:$)/, 'while not'],
  [/^unless(?= .*:$)/, 'if not'],
  [/^when(?= .*:$)/, 'if'],
  [/^(?:include|using|require|use)(?= \w+;?$)/, 'import'],
];

/** Statements and blocks written as in another language. */
export const FOREIGN_STATEMENT_RULES: ErrorRule[] = [
  {
    title: 'Loop from another language',
    entryId: 'for',
    explain: ({ line }) => {
      const [name] = captureGroups(line, COUNTING_LOOP);
      if (name || /^(?:repeat|loop)\b.*:$|^for \w+ times/.test(line))
        return `Python counts with \`range\`. For example, \`for ${name || 'i'} in range(1, 6):\` repeats its block for 1 to 5.`;
      const message = line.startsWith('do')
        ? 'Python has no `do` loop. Use `while True:` and leave it with `break`.'
        : 'Python has no `goto`. Use a `while` loop to go back to earlier lines.';
      return /^do *[:{]?$|^(?:goto|GOTO) \w+$/.test(line) && { message, entryId: 'while' };
    },
  },
  {
    title: 'Braces around a block',
    entryId: 'indentation',
    explain: ({ lines, statement }) => {
      const line = statement?.lineNumber ?? 0;
      const header = lines[line - 1]?.trim().replace(/^\} */, '') ?? '';
      const isHeader = HEADER_START.test(header) || FOREIGN_HEADER_START.test(header);
      const hasBrace =
        TRAILING_BRACE.test(maskBrackets(header)) && !/\b(?:in|return|match|case) *\{/.test(header);
      const message =
        'Python does not put `{ }` around a block. End its first line with `:` and indent the lines that belong to it.';
      const isBelowHeader = header === '{' && statement?.previous?.text.endsWith(':');
      return (isBelowHeader || (isHeader && hasBrace)) && { message, line };
    },
  },
  {
    title: 'Word from another language',
    entryId: 'keyword',
    explain: ({ line }) => {
      const [pattern, keyword] = KEYWORD_REPLACEMENTS.find(([item]) => item.test(line)) ?? [];
      if (!pattern || !keyword) return null;
      const cause = `Python says \`${keyword}\` instead of \`${pattern.exec(line)?.[0]}\`.`;
      const [entryId] = splitWords(keyword);
      return { ...adviseLine(cause, line, line.replace(pattern, keyword)), entryId };
    },
  },
  {
    title: 'No declaration needed',
    entryId: 'assignment',
    explain: ({ line }) => {
      const [word, rest] = captureGroups(line, DECLARATION);
      const [first = '', ...others] = splitItems(rest);
      const value = rest.includes('=') ? '' : ' = …';
      if (others.length > 0 && (value || others.every((text) => /^\w+ *=[^=]/.test(text))))
        return `Python needs no \`${word}\` in front of a variable, and takes one assignment a line. Write \`${first}${value}\`, and put the next one on a new line.`;
      const cause = `Python creates a variable when you give it a value, so it needs no \`${word}\` in front.`;
      const newLine = rest.replace(/;$/, '') + value;
      return (
        word && (value ? `${cause} Write \`${newLine}\`.` : adviseRewrite(cause, line, newLine))
      );
    },
  },
  {
    title: 'No new needed',
    entryId: 'class',
    explain: matchLine([
      /^((?:.*(?:[=([,]|\breturn|\braise))? *)new ([A-Za-z]\w*\(.*)/,
      'Python makes an object when you call its class, without `new`.',
      '$1$2',
    ]),
  },
  {
    title: 'Word instead of colon',
    entryId: 'colon',
    explain: ({ line, statement }) => {
      // In a definition, `do` or `then` is more likely part of a name.
      if (!HEADER_START.test(line) || getDefinedName(statement)) return null;
      const [word] = captureGroups(line, /^.* (then|do)\b/i);
      const cause = `Python uses a colon where other languages say \`${word}\`.`;
      return word && adviseLine(cause, line, line.replace(/,? (?:then|do)\b:?/i, ':'));
    },
  },
  {
    title: 'No block marker needed',
    entryId: 'indentation',
    explain: matchLine(
      [
        new RegExp(regex`^(end +(?:${COMPOUND_KEYWORDS}|function));?$`, 'i'),
        'A Python block ends where its indentation ends. Delete `$1`.',
      ],
      [/^(then|do) +(\w+ *(?:\(|[-+*/]?=).*)/i, 'A Python block starts without `$1`.', '$2'],
    ),
  },
  {
    title: 'Printing needs print()',
    entryId: 'print',
    explain: ({ line }) => {
      const [word, value] = captureGroups(line, /^(?!print )(\w+) +(["'].*?|\w+);?$/);
      const isPrintWord =
        /^(?:echo|puts|say|display|output|write)$/i.test(word) || countEdits(word, 'print') <= 1;
      const cause = 'Python shows text with `print`, in small letters and with brackets.';
      return isPrintWord && adviseRewrite(cause, line, `print(${value})`);
    },
  },
  {
    title: 'Extra word before call',
    entryId: 'function',
    explain: matchLine([
      /^(call|run) (\w+\(.*\))$/i,
      'A function runs when you write its name and brackets, without `$1`.',
      '$2',
    ]),
  },
  {
    title: 'Type hint written incorrectly',
    entryId: 'type-hint',
    explain: matchLine(
      [
        /^(def \w+\(.*\))(?: *(?:: *->|=>|- >|-->|>|returns) *|: *(?=\w+:$))([\w[\], |]+):?$/,
        'A return type goes after `->`, and the colon comes last.',
        '$1 -> $2:',
      ],
      [
        /^(def .*?[(,] *\w+)(?: +| *-> *)((?:int|float|str|bool|list|dict) *[,)].*)/,
        'A colon joins a parameter to its type.',
        '$1: $2',
      ],
    ),
  },
];
