import findKey from 'lodash/findKey';

import { listBoundNames } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { getFirstWord } from '@/domain/errors/statements';
import { BUILTINS } from '@/domain/syntax/python-names';

const CALL_WITH_BARE_WORDS = /\b(print|input|\w+Error|Exception) *\(([A-Za-z][^"'()[\]=+*/<>]*)\)/;

/** `C:\notes`, `/home/notes`, `https://…` or `@example.com` as a value; the group is the path. */
const UNQUOTED_PATH =
  /^[^"']*[=(] *((?:[A-Za-z]:[\\/]|https?:\/\/|@(?=\w+\.)|[.~]+\/|\/\w+\/)[^"' ,()]*)(?:[,)].*)?$/;

const SYMBOLS = '[-+*/=.:;!?@&|%^~$£€<>]+?|,';

/** Positions that expect text. The groups are the code before the text, and the text. */
const TEXT_POSITIONS = Object.values({
  printOption: String.raw`^(.*?\b(?:sep|end) *= *)(${SYMBOLS})(?= *(?:\)|, *\w+ *=))`,
  methodArgument: String.raw`^(.*?\.(?:split|[lr]?strip|replace|count|find|index|(?:starts|ends)with)\( *)(${SYMBOLS}|\.[a-z]+)(?= *[,)])`,
  printArgument: String.raw`^(.*?\bprint\((?:.*?, +)??)(?!,)(${SYMBOLS})(?=[,)]| \* \w)`,
  repeatedText: String.raw`^(.*?(?:\(|= ))([-=.~]+)(?= ?\* ?\w)`,
  joinedText: String.raw`^(.*? \+ )(${SYMBOLS})(?= \+ |\)|$)`,
  comparedText: String.raw`^(.*? [=!]= )(${SYMBOLS})(?=:$)`,
  searchedText: String.raw`^(.*?\b(?:if|elif|and|or|not) )(${SYMBOLS})(?= (?:not )?in )`,
  defaultValue: String.raw`^(def .*?\w *= *)([-+*/.~]{1,2})(?= *[,)])`,
  dateFormat: String.raw`^(.*?\.str[fp]time\((?:\w+, *)?)(%[^"')]*)(?=\))`,
}).map((source) => new RegExp(source));

/** Quotes `text`, as an f-string if it has braces, and leaves out a last word in `variableNames`. */
function quoteWords(text: string, variableNames: string[]): string {
  if (/\{.+\}/.test(text)) return `f"${text.replace(/^f(?![a-z]) */, '')}"`;
  const [label, lastWord] = captureGroups(text, /^(.+?),? +(\w+)$/);
  const isNoun = /\b(?:your|my|the|an?)$/i.test(label);
  return lastWord && variableNames.includes(lastWord) && !isNoun
    ? `"${label}", ${lastWord}`
    : `"${text}"`;
}

/** A defined or assigned name, or a parameter; the groups are its digits and the rest. */
const NAME_WITH_LEADING_DIGITS =
  /^(?:(?:def|class|for) +|def \w+\((?:[^()]*,)? *|for [\w, ]+, *|(?=\w+ *=[^=]))(\d+)(\w+)/;

/** Each ASCII spelling, with the symbols that stand for it. */
const SYMBOLS_BY_SPELLING = {
  '*': '×·∗',
  '/': '÷⁄',
  '-': '−–—',
  '<=': '≤',
  '>=': '≥',
  '!=': '≠',
  '** 2': '²',
  '** 3': '³',
  '<': '‹',
  '>': '›',
  ',': '‚',
  'math.sqrt()': '√',
  '=': '←',
  '->': '→',
};

const INVALID_NUMBER = /^invalid (?:decimal|imaginary|hexadecimal|octal|binary) literal/;

/** Words and symbols that lack their quotes, and characters or numbers that Python cannot read. */
export const CHARACTER_RULES: ErrorRule[] = [
  {
    title: 'Symbol without quotes',
    entryId: 'string-literal',
    explain: ({ line }) => {
      const pattern = TEXT_POSITIONS.find((candidate) => candidate.test(line));
      if (!pattern) return null;
      const cause = `Without quotes, Python reads \`${captureGroups(line, pattern)[1]}\` as code, not as text.`;
      return adviseRewrite(cause, line, line.replace(pattern, '$1"$2"'));
    },
  },
  {
    title: 'Path without quotes',
    entryId: 'string-literal',
    explain: ({ line }) => {
      const path = captureGroups(line, UNQUOTED_PATH)[0].replace(/\\+/g, '\\\\');
      return path && `A path or an address is text, so it needs quotes. Write \`"${path}"\`.`;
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
      if (knownNames.includes(firstWord) || isBareCall) return null;
      const newText = quoteWords(text, name === 'print' ? knownNames : []);
      const message = 'Without quotes, Python reads these words as code.';
      const advice = `Put quotes around the text: \`${name}(${newText})\`.`;
      return { message, advice, correction: { oldText: text, newText } };
    },
  },
  {
    title: 'Backslash outside quotes',
    entryId: 'string-literal',
    pattern: /after line continuation character|^unexpected EOF while parsing/,
    explain: matchLine(
      [/(\\[nt])(?![a-z_])/, '`$1` only works inside quotes. Write it as text: `"$1"`.'],
      [
        /\\/,
        'Outside quotes, `\\` joins a line to the next one, so nothing may follow it, not even a space. To divide, use `/`.',
      ],
    ),
  },
  {
    title: 'Symbol on a number',
    entryId: 'number-literal',
    explain: matchLine([
      /([$£€¥₹] ?(\d[\d.]*)|\b(\d[\d.]*) ?[$£€¥₹°])/,
      'A number in Python cannot carry a currency sign or a unit. Write `$2$3` instead of `$1`, and keep the symbol for text in quotes.',
    ]),
  },
  {
    title: 'Percent sign on number',
    entryId: 'number-literal',
    explain: ({ line }) => {
      const [amount] = captureGroups(line, /\b(\d[\d.]*) ?% *(?:$|[*/),:]|of )/);
      if (!amount) return null;
      const advice = /\* *100 ?%/.test(line)
        ? 'Remove it, and put `"%"` in quotes where you print the result.'
        : `Write \`${amount} / 100\` instead.`;
      return `In Python, \`%\` gives the remainder of a division and does not mean per cent. ${advice}`;
    },
  },
  {
    title: 'Symbol Python cannot read',
    entryId: 'syntax-error',
    pattern: /^invalid character '(.+?)'/,
    explain: ({ line }, symbol) => {
      if (/[¼-¾⅐-⅞]/.test(symbol))
        return `Python does not know the symbol \`${symbol}\`. Write the number as a decimal, such as \`1.5\`.`;
      if (/‹.*›/.test(line))
        return 'Python does not use `‹ ›` as quotes. Type `"` at both ends of the text.';
      const replacement =
        findKey(SYMBOLS_BY_SPELLING, (text) => text.includes(symbol)) ?? symbol.normalize('NFKC');
      return /^[ -~]+$/.test(replacement)
        ? adviseRewrite(`Python does not know the symbol \`${symbol}\`.`, symbol, replacement)
        : `\`${symbol}\` can only appear in text or in a comment. Put it between quotes, or remove it.`;
    },
  },
  {
    title: 'Number starts with zero',
    entryId: 'number-literal',
    pattern: /^leading zeros/,
    explain: matchLine([
      /(?:^|[^\w.])(0[0_]*([\d_]+))/,
      'A whole number cannot start with `0`. Write `$2`, or `"$1"` if the zero matters, as in a phone number.',
    ]),
  },
  {
    title: 'Name starts with digit',
    entryId: 'identifier',
    pattern: INVALID_NUMBER,
    explain: ({ line }) => {
      const [digits, rest] = captureGroups(line, NAME_WITH_LEADING_DIGITS);
      const suggestion = `${rest.replace(/^(?:st|nd|rd|th)?_|^(?:st|nd|rd|th)$/, '') || 'item'}_${digits}`;
      if (!digits) return null;
      return `A name cannot start with a digit, so \`${digits}${rest}\` is not allowed. Start it with a letter, as in \`${suggestion}\`.`;
    },
  },
  {
    title: 'Wrong digit for base',
    entryId: 'int',
    pattern: /^invalid (?:digit '.' in )?(hexadecimal|octal|binary) literal/,
    explain: (_, base) =>
      `Python reads this number as ${base}. After \`0b\` only 0 and 1 may follow, after \`0o\` 0 to 7, and after \`0x\` 0 to 9 and a to f.`,
  },
  {
    title: 'Letters touching a number',
    entryId: 'number-literal',
    pattern: INVALID_NUMBER,
    explain: (context) => {
      const [value, format] = captureGroups(context.line, /([\w.]*) *[:,] *(,?\.\d+f)\b/);
      if (format)
        return {
          message: `A format such as \`${format}\` only works inside an f-string. Write \`f"{${value || 'value'}:${format}}"\`.`,
          entryId: 'format-spec',
        };
      if (/\b\d[\d_]*(?:_\b|__)/.test(context.line))
        return 'An underscore in a number must sit between two digits, as in `1_000`. Remove the extra one.';
      const [left, right] = captureGroups(context.line, /\b(\d[\d.]*)[xX] ?(\d[\d.]*)/);
      if (left) return `Python multiplies with \`*\`, not \`x\`. Write \`${left} * ${right}\`.`;
      const [digits, word] = captureGroups(context.line, /\b(\d[\d.]*)([A-Za-z_]\w*)/);
      const isVariable = context.statements.some((statement) =>
        listBoundNames(statement).includes(word),
      );
      if (!digits) return null;
      if (isVariable)
        return `Python needs \`*\` to multiply. Write \`${digits} * ${word}\` instead of \`${digits}${word}\`.`;
      return `\`${digits}${word}\` is neither a number nor a name, because a name cannot start with a digit. Write just \`${digits}\` for a number, \`${digits} * ${word}\` to multiply, or put text in quotes.`;
    },
  },
  {
    title: 'Stray symbol',
    entryId: 'syntax-error',
    pattern: /^invalid syntax$/,
    explain: ({ marked, after }) => {
      if (!/^[$?]$/.test(marked)) return null;
      const message = 'Python has no `? :` operator. Write `a if condition else b` instead.';
      return marked === '?' && /\S *:./.test(after)
        ? { message, entryId: 'conditional-expression' }
        : `\`${marked}\` has no meaning in Python code and cannot be part of a name. Remove it, or move it inside quotes if it is text.`;
    },
  },
];
