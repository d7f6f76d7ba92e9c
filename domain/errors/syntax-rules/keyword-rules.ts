import { HEADER_START } from '@/domain/errors/block-keywords';
import { type ErrorContext, replaceEachToken } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { adviseLine } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  isOperand,
  isOperandEnd,
  MAX_TEXT_LENGTH,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import { hasBody } from '@/domain/errors/statements';
import { KEYWORDS, splitWords } from '@/domain/syntax/python-names';

/** A header such as `defgreet():` or `ifx > 1:`; the groups are the keyword and the rest. */
const KEYWORD_JOINED_TO_NAME =
  /^(def(?=\w+\()|class(?=[A-Z])|for(?=\w+ in )|(?:while|elif|if)(?!\w*\())(\w.*:)$/;

/** What follows each keyword at the start of a statement. */
const STATEMENT_SHAPES = Object.entries({
  else: /^ *:/,
  try: /^ *:$/,
  finally: /^ *:$/,
  except: /^(?: +\(?[A-Z].*)? *:$/,
  for: /^ +[\w, ()]+ in\b/,
  def: /^ +\w+ *\(.*:$/,
  class: /^ +\w+(?:\(.*\))?:$/,
  with: /^ .* as \w+:$/,
  if: /^[ (].*:$/,
  elif: /^[ (].*:$/,
  while: /^[ (].*:$/,
  from: /^ +[\w.]+ import /,
  import: /^ +[\w.]+(?: as \w+|(?:, *\w+)*)$/,
  return: /^ +(?!\w+ (?!(?:if|and|or|in|is|not|for)\b)\w+ \w)[^=]/, // Not a sentence.
  raise: /^ +[A-Z]\w*(?:\(|$)/,
  global: /^ +\w+$/,
  yield: /^ +[^=]+$/,
  assert: /^ +[^=]/,
  del: /^ +\w+\[.*\]$/,
});

function findIntendedKeyword(context: ErrorContext): [word: string, keyword: string] | null {
  const { line, statement } = context;
  const [word, rest] = captureGroups(line, /^([A-Za-z]+)\b(.*)/);
  // No statement starts with `is`, so it is a misspelling although it is a keyword.
  const isMisspelling = statement?.tokens[0]?.kind === 'name' || word === 'is';
  if (word.length < 2 || !isMisspelling || !statement?.text.startsWith(word)) return null;
  const isHeader = hasBody(statement) || /^(?:if|elif|while)[ (]+\w.*[<=>]/i.test(line);
  const header = isHeader && !rest.endsWith(':') ? `${rest}:` : rest;
  const maxEditCount = word.length > 3 && header.endsWith(':') && !header.startsWith('(') ? 2 : 1;
  const [keyword] = STATEMENT_SHAPES.filter(([, shape]) => shape.test(header))
    .map(([candidate]) => candidate)
    .filter((candidate) => countEdits(word === 'delete' ? 'del' : word, candidate) <= maxEditCount)
    .sort((first, second) => countEdits(word, first) - countEdits(word, second));
  return keyword ? [word, keyword] : null;
}

function describeKeywordTypo(word: string, keyword: string): string {
  return word.toLowerCase() === keyword
    ? `Python only knows \`${keyword}\` in small letters, not \`${word}\`.`
    : `\`${word}\` looks like a misspelling of \`${keyword}\`.`;
}

const INNER_KEYWORDS = splitWords('and or not in is if else for as import lambda from');
const STATEMENT_KEYWORDS =
  /^(?:return|break|continue|pass|import|raise|del|global|while|def|class|assert|try|with)$/;

/** Returns the keyword of which `token`, in the middle of a statement, is a misspelling. */
function findInnerKeyword(token: ProgramToken, next?: ProgramToken): string | undefined {
  const { kind, text, previous } = token;
  if (kind !== 'name' || !previous) return undefined;
  const isInfix =
    isOperandEnd(previous) && (isOperand(next) || /^(?:[([]|not)$/.test(next?.text ?? ''));
  if (!isInfix && !isOperand(next)) return undefined;
  const candidates = isInfix ? INNER_KEYWORDS : ['not', 'lambda'];
  if (candidates.includes(text.toLowerCase())) return text.toLowerCase();
  const words = candidates.filter(
    ({ length }) => length > 3 || (length === text.length && isInfix),
  );
  return findSimilarName(text, words);
}

const explainImport = matchLine(
  [/^import (.+) from (\S+)$/, 'The module comes first.', 'from $2 import $1'],
  [/^import *[("'<]+([\w.]+).*/, "A module's name needs no quotes or brackets.", 'import $1'],
  [
    /^from __future__/,
    'Python has no such feature in `__future__`. Check its spelling, or remove the line.',
  ],
  [/^((?:import|from)\b.*)(?:,|\(\))$/, 'An import ends with a plain name.', '$1'],
  [
    /^(?:import|from)\b/,
    'An import is either `import math` or `from math import sqrt, pi`. Use plain names, with commas between them.',
  ],
);

/** A misspelt first word comes first, because it hides the statement's kind from later rules. */
export const KEYWORD_RULES: ErrorRule[] = [
  {
    title: 'Keyword spelt differently',
    entryId: 'keyword',
    explain: (context) => {
      const typo = findIntendedKeyword(context);
      if (!typo) return null;
      return adviseLine(describeKeywordTypo(...typo), context.line, context.line.replace(...typo));
    },
  },
  {
    title: 'Missing space after keyword',
    entryId: 'keyword',
    explain: matchLine([KEYWORD_JOINED_TO_NAME, '`$1` needs a space after it.', '$1 $2']),
  },
  {
    title: 'raise written incorrectly',
    entryId: 'raise',
    explain: matchLine([
      /^raise (\w+) *[,:=] *(?:\((.*)\)|(.+))$/,
      "The message goes in brackets after the exception's name.",
      'raise $1($2$3)',
    ]),
  },
  {
    title: 'Word instead of comma',
    entryId: 'comma',
    explain: matchLine([
      /^(.*\.replace\((?:"[^"]*"|'[^']*')) *(with|to|by|for) (.*)$/,
      '`replace()` takes the old text and the new text with a comma between them, not `$2`.',
      '$1, $3',
    ]),
  },
  {
    title: 'Extra symbol after return',
    entryId: 'return',
    explain: matchLine([
      /^return *(==?|:|,) *(.+)$/,
      '`return` is followed directly by its value, with no `$1`.',
      'return $2',
    ]),
  },
  {
    title: 'Word must stand alone',
    entryId: 'break',
    explain: matchLine([
      /^(break|continue|pass)(?: *\(\)| *:|(?: +\w+)+)$/,
      '`$1` is a whole instruction by itself. Remove everything after it.',
    ]),
  },
  {
    title: 'global with a value',
    entryId: 'global',
    explain: matchLine(
      [
        /^(global|nonlocal) (\w+)( *[-+*/]?=.+)$/,
        '`$1` only names the variable. Write `$1 $2`, and `$2$3` on the next line.',
      ],
      [/^(global|nonlocal) *\((\w+)\)$/, '`$1` needs no brackets.', '$1 $2'],
    ),
  },
  {
    title: 'Keyword written twice',
    entryId: 'keyword',
    explain: matchLine(
      [
        /^((?:if|elif|while) .*\b(?:and|or)|elif|while) if (.+)$/,
        'A condition needs only the keyword at its start, so leave out the inner `if`.',
        '$1 $2',
      ],
      [/^def (class \w.*)$/, 'A class starts with `class` alone, without `def`.', '$1'],
    ),
  },
  {
    title: 'Keyword needs something more',
    entryId: 'keyword',
    explain: matchLine(
      [
        /^(del|assert|global|nonlocal|with):?$/,
        '`$1` cannot stand alone. Add the name or value that it should work on.',
      ],
      [
        /^raise from\b.*/,
        '`raise` needs an exception before `from`, as in `raise ValueError("…") from error`.',
      ],
      [/^async (\w+\(.*:)$/, '`async` needs `def` after it.', 'async def $1'],
    ),
  },
  {
    title: 'Keyword used as name',
    entryId: 'keyword',
    explain: ({ tokens, line, before, marked, after }) => {
      const token = tokens.find(({ text, previous, opener }, index) => {
        const [left, right] = [previous?.text ?? '', tokens[index + 1]?.text ?? ''];
        const isTarget = /^[-+*/]?=$/.test(right) && /^[(,]?$/.test(left);
        const isParameter = opener?.previous?.previous?.text === 'def' && /^[(,*]+$/.test(left);
        const isLoopVariable = left === 'for' && /^(?:in|,)$/.test(right);
        const isDefined = text === marked && before !== '' && /^(?:def|class|as|\.)$/.test(left);
        return KEYWORDS.has(text) && (isTarget || isParameter || isLoopVariable || isDefined);
      });
      const isArgument = /^[,)]/.test(after) && line.includes(`(${marked}`);
      const isValue = KEYWORDS.has(marked) && (isArgument || /^ *[/%]/.test(after));
      const word = token?.text ?? (isValue && marked);
      if (!word) return null;
      return word === 'del' && token?.previous?.text === '.'
        ? {
            message:
              'There is no `.del` method. Remove an item with `.pop()`, `.remove()` or `del items[0]`.',
            entryId: 'del',
          }
        : `\`${word}\` is one of Python's own words, so it cannot be used as a name. Choose another, such as \`my_${word.toLowerCase()}\`.`;
    },
  },
  {
    title: 'Keyword spelt differently',
    entryId: 'keyword',
    explain: (context) => {
      const { tokens, lineNumber } = context;
      for (const [index, token] of tokens.entries()) {
        if (token.lineNumber !== lineNumber || token.end > MAX_TEXT_LENGTH) continue;
        const keyword = findInnerKeyword(token, tokens[index + 1]);
        if (!keyword) continue;
        const typos = tokens.slice(index).filter(({ text }) => text === token.text);
        const newLine = replaceEachToken(context, typos, () => keyword);
        return adviseLine(describeKeywordTypo(token.text, keyword), context.line, newLine);
      }
      return null;
    },
  },
  {
    title: 'Import in wrong place',
    entryId: 'import',
    pattern: /^import \* only allowed|^from __future__ imports must/,
    explain: ({ line }) =>
      line &&
      `\`${line}\` only works at the top of the program. Move it to the first line, with no indentation.`,
  },
  {
    title: 'Import written incorrectly',
    entryId: 'import',
    explain: (context) => explainImport({ ...context, line: unmaskText(context.line) }),
  },
  {
    title: 'Statement used as value',
    entryId: 'statement',
    pattern: /^invalid syntax$|but statement is given/,
    explain: ({ marked, before, line }) => {
      const lacksColon =
        HEADER_START.test(line) &&
        !before.includes(':') &&
        !/^\w+ *$/.test(before.replace(/^else/, '-'));
      return (
        STATEMENT_KEYWORDS.test(marked) &&
        before !== '' &&
        !lacksColon &&
        `\`${marked}\` starts an instruction of its own, so it cannot be in the middle of another one or be a name. Put it at the start of a new line.`
      );
    },
  },
];
