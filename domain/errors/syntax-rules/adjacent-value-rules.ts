import { findAdjacentOperands } from '@/domain/errors/adjacent-operands';
import { isUsedElsewhere } from '@/domain/errors/definitions';
import { replaceTokens } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { CONDITION_SIGN, repairCondition } from '@/domain/errors/line-repair';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperand, unmaskText } from '@/domain/errors/scan-program';

/** `1.000.000` or `1 000`. */
const GROUPED_NUMBER = /\b(\d+\.\d+\.[\d.]+|\d{1,3}(?: 000)+)/;

/** Three or more words, or two of which the first is capitalised. */
const SENTENCE = /^[A-Za-z]+,?(?: +[\w-]+[,.]?){2,}[.!:]?$|^[A-Z][a-z]+ \w+[.!:]?$/;

const COMPARISON_WORD = /^(?:greater|less|more|bigger|smaller|equal|over|under|above|below)$/;

const OPERATOR_WORDS = new Map(
  Object.entries({
    x: '*',
    times: '*',
    plus: '+',
    minus: '-',
    mod: '%',
    remainder: '%',
    div: '//',
    equals: '==',
  }),
);

/** Mistakes that make Python see two values in a row, although no separator is missing. */
export const ADJACENT_VALUE_RULES: ErrorRule[] = [
  {
    title: 'Sentence read as code',
    entryId: 'comment',
    explain: ({ line, tokens }) =>
      SENTENCE.test(line) &&
      tokens[0]?.kind === 'name' &&
      !tokens.some(({ opener }) => opener) &&
      'Python tries to run these words as code. Start the line with `#` if it is a note, or put it in `print("…")` to show it.',
  },
  {
    title: 'Quote ends text early',
    entryId: 'string-literal',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (left?.kind !== 'string' || left.end !== right?.start) return null;
      if (isUsedElsewhere(context, right.text) || context.line.includes(`${right.text}(`))
        return null;
      const quote = left.text.slice(-1);
      if (left.text.length === 2)
        return `Two quotes in a row open and close an empty text. Use a single \`${quote}\` at each end${left.previous ? '' : ', or three for a docstring'}.`;
      if (left.opener && left.opener.text !== '(' && /[,:] *.$/.test(unmaskText(left.text)))
        return 'A quote is missing on this line, so text and code have swapped places. Check that each piece of text has a quote at both ends.';
      const hasLaterText = context.tokens.some(
        ({ kind, start }) => kind === 'string' && start > right.start,
      );
      return (
        hasLaterText &&
        !context.line.includes(`${right.text}=`) &&
        `The \`${quote}\` before \`${right.text}\` ends your text. To keep it as part of the text, write \`\\${quote}\`, or put the other kind of quotes around the whole text.`
      );
    },
  },
  {
    title: 'lambda written incorrectly',
    entryId: 'lambda',
    explain: ({ line }) =>
      /\blambda\b(?![\w, *=]*:)/.test(line) &&
      'A `lambda` lists its parameters without brackets, then a colon, then the result. For example: `lambda a, b: a + b`.',
  },
  {
    title: 'Number after a dot',
    entryId: 'index',
    explain: ({ line }) => {
      const [name, index] = captureGroups(line, /\b([A-Za-z_]\w*)\.(\d+)\b/);
      return (
        name &&
        `A dot cannot be followed by a number. To get an item, write \`${name}[${index}]\`; to separate two values, use a comma.`
      );
    },
  },
  {
    title: 'Slash instead of backslash',
    entryId: 'escape-sequence',
    explain: ({ line }) =>
      /["'][ ,+]*\/n[ ,+]*["']/.test(line) &&
      'A new line is written `\\n`, with a backslash, and goes inside the quotes. For example: `"one\\ntwo"`.',
  },
  {
    title: 'Number written incorrectly',
    entryId: 'number-literal',
    explain: ({ line }) => {
      const [number] = captureGroups(line, GROUPED_NUMBER);
      return (
        number &&
        `A number cannot contain spaces or more than one dot. Write \`${number}\` without them, or put it in quotes as text.`
      );
    },
  },
  {
    title: 'Word instead of operator',
    entryId: 'equal',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const next = context.tokens[context.tokens.indexOf(right) + 1];
      if (/^(?:contains|has|includes)$/.test(right.text))
        return `Python tests this with \`in\`, and the part comes first. Write \`${next?.text ?? 'part'} in ${left.text}\`.`;
      if (/^(?:isinstance|instanceof)$/.test(right.text))
        return `\`isinstance\` is a function, so both values go in its brackets. Write \`isinstance(${left.text}, ${isOperand(next) ? next?.text : '…'})\`.`;
      const rangeWord = [left, right].find(
        ({ text }) =>
          text === 'between' ||
          (text === 'to' && /^(?:el)?if\b/.test(context.line) && left.kind === 'number'),
      );
      if (rangeWord)
        return `Python has no \`${rangeWord.text}\`. Chain two comparisons instead, as in \`10 <= age <= 20\`.`;
      if (
        CONDITION_SIGN.test(context.line) &&
        [left, right].some(({ text }) => COMPARISON_WORD.test(text))
      )
        return 'Python compares with symbols, not words. Use `>`, `<`, `>=`, `<=`, `==` or `!=`.';
      const operator = OPERATOR_WORDS.get(right.text.toLowerCase());
      const isBesideText = left.kind === 'string' || next?.kind === 'string';
      const isRepetition =
        operator === '*' && next?.kind !== 'string' && !isUsedElsewhere(context, right.text);
      return (
        operator &&
        (isOperand(next) || next?.text === '(') &&
        (!isBesideText || isRepetition || operator === '==') &&
        `Python writes \`${right.text}\` as \`${operator}\`. Try \`${repairCondition(replaceTokens(context, right, right, operator))}\`.`
      );
    },
  },
];
