import { listBoundNames } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { getFirstWord } from '@/domain/errors/statements';
import { BUILTINS } from '@/domain/syntax/python-names';

const CALL_WITH_BARE_WORDS = /\b(print|input|\w+Error|Exception) *\(([A-Za-z][^"'()[\]=+*/<>]*)\)/;

/** `C:\notes`, `/home/notes`, `https://…` or `@example.com` as a value; the group is the path. */
const UNQUOTED_PATH =
  /^[^"']*[=(] *((?:[A-Za-z]:[\\/]|https?:\/\/|@(?=\w+\.)|[.~]+\/|\/\w+\/)[^"' ,()]*)(?:[,)].*)?$/;

const SYMBOLS = /(?:[-+*/=.:;!?@&|%^~$£€<>]+?|,)/;

/** Positions that expect text. The groups are the code before the text, and the text. */
const TEXT_POSITIONS = Object.values({
  printOption: /^(.*?\b(?:sep|end) *= *)(SYMBOLS)(?= *(?:\)|, *\w+ *=))/,
  methodArgument:
    /^(.*?\.(?:split|[lr]?strip|replace|count|find|index|(?:starts|ends)with)\( *)(SYMBOLS|\.[a-z]+)(?= *[,)])/,
  printArgument: /^(.*?\bprint\((?:.*?, +)??)(?!,)(SYMBOLS)(?=[,)]| \* \w)/,
  repeatedText: /^(.*?(?:\(|= ))([-=.~]+)(?= ?\* ?\w)/,
  joinedText: /^(.*? \+ )(SYMBOLS)(?= \+ |\)|$)/,
  comparedText: /^(.*? [=!]= )(SYMBOLS)(?=:$)/,
  searchedText: /^(.*?\b(?:if|elif|and|or|not) )(SYMBOLS)(?= (?:not )?in )/,
  defaultValue: /^(def .*?\w *= *)([-+*/.~]{1,2})(?= *[,)])/,
  dateFormat: /^(.*?\.str[fp]time\((?:\w+, *)?)(%[^"')]*)(?=\))/,
}).map(({ source }) => new RegExp(source.split('SYMBOLS').join(SYMBOLS.source)));

/** Splits the failing line around an unquoted symbol in one of `TEXT_POSITIONS`. */
function findBareSymbol({
  line,
}: ErrorContext): [head: string, symbol: string, rest: string] | null {
  const pattern = TEXT_POSITIONS.find((candidate) => candidate.test(line));
  if (!pattern) return null;
  const [head, symbol] = captureGroups(line, pattern);
  return [head, symbol, line.slice(head.length + symbol.length)];
}

/** Quotes `text`, as an f-string if it has braces, and leaves out a last word in `variableNames`. */
function quoteWords(text: string, variableNames: string[]): string {
  if (/\{.+\}/.test(text)) return `f"${text.replace(/^f(?![a-z]) */, '')}"`;
  const [label, lastWord] = captureGroups(text, /^(.+?),? +(\w+)$/);
  const isNoun = /\b(?:your|my|the|an?)$/i.test(label);
  return lastWord && variableNames.includes(lastWord) && !isNoun
    ? `"${label}", ${lastWord}`
    : `"${text}"`;
}

/** Words and symbols that were meant as text. */
export const UNQUOTED_TEXT_RULES: ErrorRule[] = [
  {
    title: 'Symbol without quotes',
    entryId: 'string-literal',
    explain: (context) => {
      const bareSymbol = findBareSymbol(context);
      if (!bareSymbol) return null;
      const [head, symbol, rest] = bareSymbol;
      return `Without quotes, Python reads \`${symbol}\` as code. To use it as text, write \`${head}"${symbol}"${rest}\`.`;
    },
  },
  {
    title: 'Path without quotes',
    entryId: 'string-literal',
    explain: ({ line }) => {
      const [path] = captureGroups(line, UNQUOTED_PATH);
      const escapedPath = path.replace(/\\+/g, '\\\\');
      return (
        path && `A path or an address is text, so it needs quotes. Write \`"${escapedPath}"\`.`
      );
    },
  },
  {
    title: 'Pattern without quotes',
    entryId: 'raw-string',
    explain: matchLine([
      /^.*\bre\.\w+\(r?([\\[^][^"' ]*), .*$/,
      'A pattern is text, so it needs quotes, with an `r` in front. Write `r"$1"`.',
    ]),
  },
  {
    title: 'Text without quotes',
    entryId: 'string-literal',
    explain: (context) => {
      const [name, text] = captureGroups(context.line, CALL_WITH_BARE_WORDS);
      const words = text.match(/[A-Za-z_]\w*/g) ?? [];
      const isProse = /\w +\w|[!?:]|\. *$/.test(text);
      if (!isProse || !context.before.includes(name) || context.before.includes(')')) return null;
      const knownNames = context.statements.flatMap((statement) =>
        getFirstWord(statement) === 'def' ? statement.text.split(/\W/) : listBoundNames(statement),
      );
      const [firstWord = '', secondWord = ''] = words;
      const isBareCall = BUILTINS.has(firstWord) && knownNames.includes(secondWord);
      return (
        !knownNames.includes(firstWord) &&
        !isBareCall &&
        `Without quotes, Python reads these words as code. Put quotes around the text: \`${name}(${quoteWords(text, name === 'print' ? knownNames : [])})\`.`
      );
    },
  },
];
