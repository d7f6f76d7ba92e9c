import { isUsedElsewhere } from '@/domain/errors/definitions';
import { type ErrorContext, replaceEachToken, replaceTokens } from '@/domain/errors/error-context';
import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { adviseLine, CONDITION_SIGN } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import {
  isOperand,
  isOperandEnd,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';
import { BUILTINS, KEYWORDS } from '@/domain/syntax/python-names';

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

function isAdjacentOperand(token: ProgramToken): boolean {
  const isConcatenation = token.kind === 'string' && token.previous?.kind === 'string';
  return isOperand(token) && isOperandEnd(token.previous) && !isConcatenation;
}

/** Finds the first two values with no comma or operator between them. */
function findAdjacentOperands({ tokens }: ErrorContext): [ProgramToken, ProgramToken] | [] {
  const right = tokens.find(isAdjacentOperand);
  return right?.previous ? [right.previous, right] : [];
}

/** Returns the source of the value that ends with `token`, including a call's name and brackets. */
function getOperandText({ lines }: ErrorContext, token: ProgramToken): string {
  const { opener } = token;
  if (isOperand(token) || opener?.lineNumber !== token.lineNumber) return token.text;
  const first = opener.previous && isOperand(opener.previous) ? opener.previous : opener;
  return lines[token.lineNumber - 1]?.slice(first.start, token.end) ?? '';
}

/** Mistakes that make Python see two values in a row. */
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
    title: 'Number after a dot',
    entryId: 'index',
    explain: matchLine([
      /\b([A-Za-z_]\w*)\.(\d+)\b/,
      'A dot cannot be followed by a number. To get an item, write `$1[$2]`; to separate two values, use a comma.',
    ]),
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
    explain: matchLine([
      /\b(\d+\.\d+\.[\d.]+|\d{1,3}(?: 000)+)/,
      'A number cannot contain spaces or more than one dot. Write `$1` without them, or put it in quotes as text.',
    ]),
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
      const cause = `Python writes \`${right.text}\` as \`${operator}\`.`;
      return (
        operator &&
        (isOperand(next) || next?.text === '(') &&
        (!isBesideText || isRepetition || operator === '==') &&
        adviseLine(cause, context.line, replaceTokens(context, right, right, operator))
      );
    },
  },
  {
    title: 'Key without a value',
    entryId: 'dictionary',
    explain: (context) => {
      const [left] = findAdjacentOperands(context);
      const isKey = left?.opener?.text === '{' && /^[{,]$/.test(left.previous?.text ?? '');
      const hasEntries = context.tokens.some(
        ({ text, opener }) => text === ':' && opener === left?.opener,
      );
      const isAfterLoneKey = context.marked === ':' && /\{_*$/.test(maskBrackets(context.before));
      const isIncomplete =
        isAfterLoneKey ||
        (isKey && (hasEntries || left.kind === 'string')) ||
        /dictionary key/.test(context.error.message);
      if (!isIncomplete) return null;
      return 'Each entry of a dictionary needs a key, a colon and a value, as in `{"tea": 2, "jam": 3}`. One entry here lacks its colon or its value.';
    },
  },
  {
    title: 'Missing dot',
    entryId: 'dot-notation',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const [edge, argument] = captureGroups(
        context.line,
        /\w (starts|ends) ?with ("[^"]*"|'[^']*'|\w+)/,
      );
      if (argument)
        return `\`${edge}with\` is a method, so it needs a dot and brackets. Write \`${left.text}.${edge}with(${argument})\`.`;
      const isMethodCall =
        findMethodOwners(right.text).length > 0 && context.line.includes(`${right.text}(`);
      if (!isMethodCall && !/^(?:self|math|random)$/.test(left.text)) return null;
      const cause = `A dot joins \`${right.text}\` to what it belongs to.`;
      const newLine = replaceTokens(context, left, right, `${left.text}.${right.text}`);
      return adviseRewrite(cause, context.line, newLine);
    },
  },
  {
    title: 'Two instructions, one line',
    entryId: 'statement',
    explain: (context) => {
      const [, right] = findAdjacentOperands(context);
      if (right?.text !== 'print' || right.opener || KEYWORDS.has(context.marked)) return null;
      return 'This line holds two instructions. Start a new line before `print`.';
    },
  },
  {
    title: 'Space in a name',
    entryId: 'identifier',
    explain: (context) => {
      const words = findAdjacentOperands(context).map(({ text }) => text);
      if (words.length === 0 || !isUsedElsewhere(context, words.join('_'))) return null;
      return adviseRewrite('A name cannot contain spaces.', words.join(' '), words.join('_'));
    },
  },
  {
    title: 'Missing comma or operator',
    entryId: 'comma',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      const isAfterStrayBraces = left?.text === '}' && isOperandEnd(left.opener?.previous);
      const isAfterOtherMistake = KEYWORDS.has(context.marked);
      if (!left || !right || isAfterStrayBraces || isAfterOtherMistake) return null;
      const cause = `\`${getOperandText(context, left)}\` and \`${right.text}\` have nothing between them.`;
      const line = left.lineNumber;
      if (line !== right.lineNumber)
        return { message: `${cause} Add a comma at the end of line ${line}.`, line };

      const callee = right.opener?.previous;
      const next = context.tokens[context.tokens.indexOf(right) + 1];
      const hasUnknownWord = [left, right].some(
        ({ kind, text }) =>
          kind === 'name' && !BUILTINS.has(text) && !isUsedElsewhere(context, text),
      );
      if (hasUnknownWord && callee?.text === 'print' && !/^[=(.[]$/.test(next?.text ?? ''))
        return `${cause} Put a comma or an operator between two values, and quotes around any words that are text.`;
      const isGroup =
        right.opener?.text === '(' &&
        (callee?.kind === 'keyword' ||
          /^(?:input|int|float|str|len|write|append|[-+*/])$/.test(callee?.text ?? ''));
      if (right.opener && !isGroup && !/\bif [^([]*$/.test(context.before)) {
        const values = context.tokens.filter(isAdjacentOperand);
        const oldText = context.lines[line - 1]?.trim() ?? '';
        const newText = replaceEachToken(context, values, ({ text }) => `, ${text}`).replace(
          / +,/g,
          ',',
        );
        const advice = `Add a comma, as in \`${newText}\`, or an operator such as \`+\`.`;
        const correction = { oldText, newText, hasAlternative: true };
        return { message: cause, advice, correction, line };
      }
      if (/^(?:if|elif|while)\b/.test(context.line))
        return {
          message: `${cause} Add a comparison such as \`==\`, or join two conditions with \`and\` or \`or\`.`,
          entryId: 'equal',
        };
      if (left.opener?.previous?.text === 'print' && !right.opener)
        return `${cause} To show both, put them inside the brackets with a comma between them.`;
      // Elsewhere, two words in a row are as often pseudocode, which no operator repairs.
      if (!right.opener && !/=|^return /.test(context.before)) return null;
      return `${cause} Add an operator such as \`+\` or \`*\`${hasUnknownWord ? ', put quotes around text, or put `#` before a note' : ''}.`;
    },
  },
];
