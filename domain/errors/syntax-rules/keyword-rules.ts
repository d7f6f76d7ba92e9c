import { type ErrorContext, replaceEachToken } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { getKeywordLessonId } from '@/domain/errors/lesson-links';
import type { Diagnosis, ErrorRule } from '@/domain/errors/rule';
import { isOperand, isOperandEnd, MAX_TEXT_LENGTH, unmaskText } from '@/domain/errors/scan-program';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import { hasBody } from '@/domain/errors/statements';
import { KEYWORDS, splitWords } from '@/domain/syntax/python-names';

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
  return: /^ +[^=]/,
  raise: /^ +[A-Z]\w*(?:\(|$)/,
  global: /^ +\w+$/,
  yield: /^ +[^=]+$/,
  assert: /^ +[^=]/,
  del: /^ +\w+\[.*\]$/,
});

const INNER_KEYWORDS = splitWords('and or not in is if else for as import lambda from');
const STATEMENT_KEYWORDS =
  /^(?:return|break|continue|pass|import|raise|del|global|while|def|class|assert|try|with)$/;

function findIntendedKeyword({
  line,
  statement,
}: ErrorContext): [word: string, keyword: string] | null {
  const [word, rest] = captureGroups(line, /^([A-Za-z]+)\b(.*)/);
  if (word.length < 2 || statement?.tokens[0]?.kind !== 'name' || !statement.text.startsWith(word))
    return null;
  const header = hasBody(statement) && !rest.endsWith(':') ? `${rest}:` : rest;
  const maxEditCount = word.length > 3 && header.endsWith(':') && !header.startsWith('(') ? 2 : 1;
  const [keyword] = STATEMENT_SHAPES.filter(([, shape]) => shape.test(header))
    .map(([candidate]) => candidate)
    .filter(
      (candidate) =>
        countEdits(word, candidate) <= maxEditCount || (word === 'delete' && candidate === 'del'),
    )
    .sort((first, second) => countEdits(word, first) - countEdits(word, second));
  return keyword ? [word, keyword] : null;
}

function explainKeywordTypo(word: string, keyword: string, correctedLine: string): Diagnosis {
  const cause =
    word.toLowerCase() === keyword
      ? `Python only knows \`${keyword}\` in small letters, not \`${word}\``
      : `\`${word}\` looks like a misspelling of \`${keyword}\``;
  return {
    message: `${cause}. Write \`${correctedLine}\`.`,
    lessonId: getKeywordLessonId(keyword),
  };
}

/** Mistakes in the first word of a statement, which hide the statement's kind from later rules. */
export const LEADING_KEYWORD_RULES: ErrorRule[] = [
  {
    title: 'Keyword spelt differently',
    lessonId: 'reading-an-error',
    explain: (context) => {
      const typo = findIntendedKeyword(context);
      return typo && explainKeywordTypo(...typo, context.line.replace(...typo));
    },
  },
  {
    title: 'Missing space after keyword',
    lessonId: 'reading-an-error',
    explain: ({ line, tokens }) => {
      const [keyword, rest] = captureGroups(
        line,
        /^(def(?=\w+\()|class(?=[A-Z])|for(?=\w+ in )|(?:while|elif|if)(?!\w*\())(\w.*:)$/,
      );
      return (
        keyword &&
        tokens[0]?.kind === 'name' &&
        `\`${keyword}\` needs a space after it. Write \`${keyword} ${rest}\`.`
      );
    },
  },
];

export const KEYWORD_RULES: ErrorRule[] = [
  {
    title: 'Keyword used as name',
    lessonId: 'naming-things',
    explain: ({ tokens, line, before, marked, after }) => {
      const token = tokens.find(({ text, previous, opener }, index) => {
        if (!KEYWORDS.has(text)) return false;
        const nextText = tokens[index + 1]?.text ?? '';
        const previousText = previous?.text ?? '';
        const isTarget = /^[-+*/]?=$/.test(nextText) && /^[(,]?$/.test(previousText);
        const isParameter =
          opener?.previous?.previous?.text === 'def' && /^[(,*]$/.test(previousText);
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
          lessonId: 'changing-a-list',
        };
      return (
        word &&
        `\`${word}\` is one of Python's own words, so it cannot be used as a name. Choose another, such as \`my_${word.toLowerCase()}\`.`
      );
    },
  },
  {
    title: 'Keyword spelt differently',
    lessonId: 'reading-an-error',
    explain: (context) => {
      const { tokens } = context;
      for (const [index, token] of tokens.entries()) {
        if (
          token.kind !== 'name' ||
          token.end > MAX_TEXT_LENGTH ||
          !token.previous ||
          token.lineNumber !== context.lineNumber
        )
          continue;
        const next = tokens[index + 1];
        const isInfix =
          isOperandEnd(token.previous) &&
          (isOperand(next) || /^(?:[([]|not)$/.test(next?.text ?? ''));
        if (!isInfix && !isOperand(next)) continue;
        const candidates = isInfix ? INNER_KEYWORDS : ['not', 'lambda'];
        const keyword =
          candidates.find((word) => word === token.text.toLowerCase()) ??
          findSimilarName(
            token.text,
            candidates.filter(
              (word) => word.length > 3 || (word.length === token.text.length && isInfix),
            ),
          );
        if (keyword)
          return explainKeywordTypo(
            token.text,
            keyword,
            replaceEachToken(
              context,
              tokens.slice(index).filter(({ text }) => text === token.text),
              () => keyword,
            ),
          );
      }
      return null;
    },
  },
  {
    title: 'Import in wrong order',
    lessonId: 'import',
    explain: ({ line }) => {
      const [names, moduleName] = captureGroups(line, /^import (.+) from (\S+)$/);
      return names && `The module comes first. Write \`from ${moduleName} import ${names}\`.`;
    },
  },
  {
    title: 'Import in wrong place',
    lessonId: 'import',
    pattern: /^import \* only allowed|^from __future__ imports must/,
    explain: ({ line }) =>
      `\`${line}\` only works at the top of the program. Move it to the first line, with no indentation.`,
  },
  {
    title: 'Import written incorrectly',
    lessonId: 'import',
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
    lessonId: 'reading-an-error',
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
