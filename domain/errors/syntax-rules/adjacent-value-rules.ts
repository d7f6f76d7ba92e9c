import { type ErrorContext, replaceEachToken, replaceTokens } from '@/domain/errors/error-context';
import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  isOperand,
  isOperandEnd,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';
import { findStatement } from '@/domain/errors/statements';
import { BUILTINS } from '@/domain/syntax/python-names';

type TokenPair = [left: ProgramToken, right: ProgramToken];

const OPERATOR_WORDS = new Map(
  Object.entries({ x: '*', times: '*', plus: '+', minus: '-', mod: '%', div: '//', equals: '==' }),
);

function isAdjacentOperand(token: ProgramToken): boolean {
  const isConcatenation = token.kind === 'string' && token.previous?.kind === 'string';
  return isOperand(token) && isOperandEnd(token.previous) && !isConcatenation;
}

function isUsedElsewhere({ statements, statement }: ErrorContext, name: string): boolean {
  return statements.some(
    (other) => other !== statement && other.tokens.some(({ text }) => text === name),
  );
}

/** Finds the first two values with no comma or operator between them. */
function findAdjacentOperands({ tokens }: ErrorContext): TokenPair | [] {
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

/** Values with nothing between them. */
export const ADJACENT_VALUE_RULES: ErrorRule[] = [
  {
    title: 'Sentence read as code',
    lessonId: 'comments',
    explain: ({ line, tokens }) =>
      /^[A-Za-z]+,?(?: +[\w-]+[,.]?){2,}[.!:]?$|^[A-Z][a-z]+ \w+[.!:]?$/.test(line) &&
      tokens[0]?.kind === 'name' &&
      !tokens.some(({ opener }) => opener) &&
      'Python tries to run these words as code. Start the line with `#` if it is a note, or put it in `print("…")` to show it.',
  },
  {
    title: 'Quote ends text early',
    lessonId: 'quotes-and-escapes',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (left?.kind !== 'string' || left.end !== right?.start) return null;
      if (isUsedElsewhere(context, right.text) || context.line.includes(`${right.text}(`))
        return null;
      const quote = left.text.slice(-1);
      if (left.text.length === 2)
        return `Two quotes in a row open and close an empty text. Use a single \`${quote}\` at each end.`;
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
    lessonId: 'functions-as-values',
    explain: ({ line }) =>
      /\blambda\b(?![\w, *=]*:)/.test(line) &&
      'A `lambda` lists its parameters without brackets, then a colon, then the result. For example: `lambda a, b: a + b`.',
  },
  {
    title: 'Number after a dot',
    lessonId: 'length-and-indexing',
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
    lessonId: 'quotes-and-escapes',
    explain: ({ line }) =>
      /["'][ ,+]*\/n[ ,+]*["']/.test(line) &&
      'A new line is written `\\n`, with a backslash, and goes inside the quotes. For example: `"one\\ntwo"`.',
  },
  {
    title: 'Space after the f',
    lessonId: 'f-strings',
    explain: ({ line }) =>
      /[(=] *f +["']/.test(line) &&
      `The \`f\` must touch the opening quote. Write \`${line.replace(/\bf +(["'])/, 'f$1')}\`.`,
  },
  {
    title: 'Number written incorrectly',
    lessonId: 'numbers-and-arithmetic',
    explain: ({ line }) => {
      const [number] = captureGroups(line, /\b(\d+\.\d+\.[\d.]+|\d{1,3}(?: 000)+)/);
      return (
        number &&
        `A number cannot contain spaces or more than one dot. Write \`${number}\` without them, or put it in quotes as text.`
      );
    },
  },
  {
    title: 'Word instead of operator',
    lessonId: 'comparisons',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const next = context.tokens[context.tokens.indexOf(right) + 1];
      if (/^(?:contains|has|includes)$/.test(right.text))
        return `Python tests this with \`in\`, and the part comes first. Write \`${next?.text ?? 'part'} in ${left.text}\`.`;
      if ([left, right].some(({ text }) => text === 'between'))
        return 'Python has no `between`. Chain two comparisons instead, as in `10 <= age <= 20`.';
      if (/^(?:greater|less|more|bigger|smaller|equal)$/.test(left.text))
        return 'Python compares with symbols, not words. Use `>`, `<`, `>=`, `<=`, `==` or `!=`.';
      const operator = OPERATOR_WORDS.get(right.text.toLowerCase());
      return (
        operator &&
        (isOperand(next) || next?.text === '(') &&
        ((left.kind !== 'string' && next?.kind !== 'string') || operator === '==') &&
        `Python writes \`${right.text}\` as \`${operator}\`. Try \`${replaceTokens(context, right, right, operator)}\`.`
      );
    },
  },
  {
    title: 'Missing comma',
    lessonId: 'dictionaries',
    explain: ({ tokens }) => {
      const key = tokens.find(
        ({ kind, previous, opener }, index) =>
          kind === 'string' &&
          opener?.text === '{' &&
          isOperandEnd(previous) &&
          tokens[index + 1]?.text === ':',
      );
      return (
        key && {
          message: `The entries of a dictionary need commas between them. Add one before \`${key.text}\`.`,
          line: key.previous?.lineNumber,
        }
      );
    },
  },
  {
    title: 'Key without a value',
    lessonId: 'dictionaries',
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
      return (
        isIncomplete &&
        'Each entry of a dictionary needs a key, a colon and a value, as in `{"tea": 2, "jam": 3}`. One entry here lacks its colon or its value.'
      );
    },
  },
  {
    title: 'Missing dot',
    lessonId: 'cleaning-up-text',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const isMethodCall =
        findMethodOwners(right.text).length > 0 && context.line.includes(`${right.text}(`);
      return (
        (isMethodCall || /^(?:self|math|random)$/.test(left.text)) &&
        `A dot joins \`${right.text}\` to what it belongs to. Write \`${replaceTokens(context, left, right, `${left.text}.${right.text}`)}\`.`
      );
    },
  },
  {
    title: 'Missing comma or operator',
    lessonId: 'printing-several-things',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const cause = `\`${getOperandText(context, left)}\` and \`${right.text}\` have nothing between them.`;
      const line = left.lineNumber;
      if (line !== right.lineNumber)
        return { message: `${cause} Add a comma at the end of line ${line}.`, line };
      if (!right.opener && right.text === 'print')
        return 'This line holds two instructions. Start a new line before `print`.';
      const joinedName = `${left.text}_${right.text}`;
      if (findStatement(context.statements, /\bNAME\b/, joinedName))
        return `A name cannot contain spaces. Write \`${joinedName}\`.`;
      const callee = right.opener?.previous;
      const isGroup =
        right.opener?.text === '(' &&
        (callee?.kind === 'keyword' ||
          /^(?:input|int|float|str|len|write|append|[-+*/])$/.test(callee?.text ?? ''));
      if (right.opener && !isGroup && !/\bif [^([]*$/.test(context.before)) {
        const correctedLine = replaceEachToken(
          context,
          context.tokens.filter(isAdjacentOperand),
          ({ text }) => `, ${text}`,
        ).replace(/ +,/g, ',');
        return {
          message: `${cause} Add a comma, as in \`${correctedLine}\`, or an operator such as \`+\`.`,
          line,
        };
      }
      if (/^(?:if|elif|while)\b/.test(context.line))
        return {
          message: `${cause} Add a comparison such as \`==\`, or join two conditions with \`and\` or \`or\`.`,
          lessonId: 'comparisons',
        };
      if (
        right.kind !== 'name' ||
        BUILTINS.has(right.text) ||
        isUsedElsewhere(context, right.text)
      ) {
        return `${cause} Add ${left.previous ? 'an operator such as `+` or `*`' : '`=` to store a value, or brackets to call a function'}.`;
      }
      return `${cause} ${left.kind === 'name' ? 'If they are text, put quotes around them' : `If \`${right.text}\` is a unit or a note, remove it or put \`#\` before it`}; if not, add an operator.`;
    },
  },
];
