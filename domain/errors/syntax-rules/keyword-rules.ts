import { replaceEachToken } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  isOperand,
  isOperandEnd,
  MAX_TEXT_LENGTH,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';
import { findSimilarName } from '@/domain/errors/spelling';
import { explainKeywordTypo } from '@/domain/errors/syntax-rules/leading-keyword-rules';
import { KEYWORDS, splitWords } from '@/domain/syntax/python-names';

const INNER_KEYWORDS = splitWords('and or not in is if else for as import lambda from');
const STATEMENT_KEYWORDS =
  /^(?:return|break|continue|pass|import|raise|del|global|while|def|class|assert|try|with)$/;

/** Returns the keyword of which `token`, in the middle of a statement, is a misspelling. */
function findInnerKeyword(
  { kind, text, previous }: ProgramToken,
  next: ProgramToken | undefined,
): string | undefined {
  if (kind !== 'name' || !previous) return undefined;
  const isInfix =
    isOperandEnd(previous) && (isOperand(next) || /^(?:[([]|not)$/.test(next?.text ?? ''));
  if (!isInfix && !isOperand(next)) return undefined;
  const candidates = isInfix ? INNER_KEYWORDS : ['not', 'lambda'];
  return (
    candidates.find((word) => word === text.toLowerCase()) ??
    findSimilarName(
      text,
      candidates.filter((word) => word.length > 3 || (word.length === text.length && isInfix)),
    )
  );
}

export const KEYWORD_RULES: ErrorRule[] = [
  {
    title: 'raise written incorrectly',
    entryId: 'raise',
    explain: ({ statement }) => {
      const [name, argument] = captureGroups(statement?.text ?? '', /^raise (\w+) *[,:=] *(.+)/);
      return (
        name &&
        `The message goes in brackets after the exception's name. Write \`raise ${name}${argument.startsWith('(') ? argument : `(${argument})`}\`.`
      );
    },
  },
  {
    title: 'Word instead of comma',
    entryId: 'comma',
    explain: matchLine([
      /^(.*\.replace\((?:"[^"]*"|'[^']*')) *(with|to|by|for) (.*)$/,
      '`replace()` takes the old text and the new text with a comma between them, not `$2`. Write `$1, $3`.',
    ]),
  },
  {
    title: 'Extra symbol after return',
    entryId: 'return',
    explain: matchLine([
      /^return *(==?|:|,) *(.+)$/,
      '`return` is followed directly by its value, with no `$1`. Write `return $2`.',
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
      [/^(global|nonlocal) *\((\w+)\)$/, '`$1` needs no brackets. Write `$1 $2`.'],
    ),
  },
  {
    title: 'lambda needs no return',
    entryId: 'lambda',
    explain: matchLine([
      /^(.*\blambda\b[\w, ]*:) *return (.+)$/,
      'A `lambda` hands back its result by itself, without `return`. Write `$1 $2`.',
    ]),
  },
  {
    title: 'Keyword written twice',
    entryId: 'keyword',
    explain: matchLine(
      [
        /^((?:if|elif|while) .*\b(?:and|or)|elif|while) if (.+)$/,
        'A condition needs only the keyword at its start, so leave out the inner `if`. Write `$1 $2`.',
      ],
      [/^def (class \w.*)$/, 'A class starts with `class` alone, without `def`. Write `$1`.'],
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
      [/^async (\w+\(.*:)$/, '`async` needs `def` after it. Write `async def $1`.'],
    ),
  },
  {
    title: 'Keyword used as name',
    entryId: 'keyword',
    explain: ({ tokens, line, before, marked, after }) => {
      const token = tokens.find(({ text, previous, opener }, index) => {
        if (!KEYWORDS.has(text)) return false;
        const nextText = tokens[index + 1]?.text ?? '';
        const previousText = previous?.text ?? '';
        const isTarget = /^[-+*/]?=$/.test(nextText) && /^[(,]?$/.test(previousText);
        const isParameter =
          opener?.previous?.previous?.text === 'def' && /^(?:[(,]|\*+)$/.test(previousText);
        const isLoopVariable = previousText === 'for' && /^(?:in|,)$/.test(nextText);
        return (
          isTarget ||
          isParameter ||
          isLoopVariable ||
          (text === marked && before !== '' && /^(?:def|class|as|\.)$/.test(previousText))
        );
      });
      const isArgument = KEYWORDS.has(marked) && /^[,)]/.test(after) && line.includes(`(${marked}`);
      const word = token?.text ?? (isArgument && marked);
      if (word === 'del' && token?.previous?.text === '.')
        return {
          message:
            'There is no `.del` method. Remove an item with `.pop()`, `.remove()` or `del items[0]`.',
          entryId: 'list-append',
        };
      return (
        word &&
        `\`${word}\` is one of Python's own words, so it cannot be used as a name. Choose another, such as \`my_${word.toLowerCase()}\`.`
      );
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
        return explainKeywordTypo(
          token.text,
          keyword,
          replaceEachToken(context, typos, () => keyword),
        );
      }
      return null;
    },
  },
  {
    title: 'Import in wrong order',
    entryId: 'import',
    explain: ({ line }) => {
      const [names, moduleName] = captureGroups(line, /^import (.+) from (\S+)$/);
      return names && `The module comes first. Write \`from ${moduleName} import ${names}\`.`;
    },
  },
  {
    title: 'Import in wrong place',
    entryId: 'import',
    pattern: /^import \* only allowed|^from __future__ imports must/,
    explain: ({ line }) =>
      `\`${line}\` only works at the top of the program. Move it to the first line, with no indentation.`,
  },
  {
    title: 'Import written incorrectly',
    entryId: 'import',
    explain: ({ line }) => {
      const [name] = captureGroups(unmaskText(line), /^import *[("'<]+([\w.]+)/);
      if (name) return `A module's name needs no quotes or brackets. Write \`import ${name}\`.`;
      if (!/^(?:import|from)\b/.test(line)) return null;
      if (line.includes('__future__'))
        return 'Python has no such feature in `__future__`. Check its spelling, or remove the line.';
      if (/(?:,|\(\))$/.test(line))
        return `An import ends with a plain name. Write \`${line.replace(/(?:,|\(\))$/, '')}\`.`;
      return 'An import is either `import math` or `from math import sqrt, pi`. Use plain names, with commas between them.';
    },
  },
  {
    title: 'Statement used as value',
    entryId: 'statement',
    pattern: /^invalid syntax$|but statement is given/,
    explain: ({ marked, before, line }) => {
      const lacksColon =
        /^(?:if|elif|else|for|while|def)\b/.test(line) &&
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
