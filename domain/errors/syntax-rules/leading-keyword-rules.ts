import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import type { Diagnosis, ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { hasBody } from '@/domain/errors/statements';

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

function findIntendedKeyword({
  line,
  statement,
}: ErrorContext): [word: string, keyword: string] | null {
  const [word, rest] = captureGroups(line, /^([A-Za-z]+)\b(.*)/);
  // No statement starts with `is`, so it is a misspelling although it is a keyword.
  const isMisspelling = statement?.tokens[0]?.kind === 'name' || word === 'is';
  if (word.length < 2 || !isMisspelling || !statement?.text.startsWith(word)) return null;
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

export function explainKeywordTypo(
  word: string,
  keyword: string,
  correctedLine: string,
): Diagnosis {
  const cause =
    word.toLowerCase() === keyword
      ? `Python only knows \`${keyword}\` in small letters, not \`${word}\``
      : `\`${word}\` looks like a misspelling of \`${keyword}\``;
  return {
    message: `${cause}. Write \`${repairCondition(correctedLine)}\`.`,
    entryId: 'keyword',
  };
}

/** Mistakes in the first word of a statement, which hide the statement's kind from later rules. */
export const LEADING_KEYWORD_RULES: ErrorRule[] = [
  {
    title: 'Keyword spelt differently',
    entryId: 'keyword',
    explain: (context) => {
      const typo = findIntendedKeyword(context);
      return typo && explainKeywordTypo(...typo, context.line.replace(...typo));
    },
  },
  {
    title: 'Missing space after keyword',
    entryId: 'keyword',
    explain: ({ line, tokens }) => {
      const [keyword, rest] = captureGroups(line, KEYWORD_JOINED_TO_NAME);
      return (
        keyword &&
        tokens[0]?.kind === 'name' &&
        `\`${keyword}\` needs a space after it. Write \`${keyword} ${rest}\`.`
      );
    },
  },
];
