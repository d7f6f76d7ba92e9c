import { type ErrorContext, replaceTokens } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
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

/** Finds the first two values with no comma or operator between them. */
function findAdjacentOperands({ tokens }: ErrorContext): TokenPair | [] {
  const right = tokens.find(
    (token) =>
      isOperand(token) &&
      isOperandEnd(token.previous) &&
      !(token.kind === 'string' && token.previous?.kind === 'string'),
  );
  return right?.previous ? [right.previous, right] : [];
}

/** Values with nothing between them. */
export const ADJACENT_VALUE_RULES: ErrorRule[] = [
  {
    title: 'Sentence read as code',
    lessonId: 'comments',
    explain: ({ line, tokens }) =>
      /^[A-Za-z]+,?(?: +[\w-]+[,.]?){2,}[.!:]?$|^[A-Z][a-z]+ \w+[.!:]?$/.test(line) &&
      tokens[0]?.kind === 'name' &&
      'Python tries to run these words as code. Start the line with `#` if it is a note, or put it in `print("…")` to show it.',
  },
  {
    title: 'Quote ends text early',
    lessonId: 'quotes-and-escapes',
    pattern: /intended to be part of the string/,
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right || left.end !== right.start) return null;
      const isVariable =
        (BUILTINS.has(right.text) && context.marked.includes('(')) ||
        context.statements.some(
          (statement) =>
            statement !== context.statement &&
            statement.tokens.some(({ text }) => text === right.text),
        );
      if (/[,+] *["']$/.test(unmaskText(left.text)) && left.opener?.text !== '(')
        return 'A quote is missing on this line, so text and code have swapped places. Check that each piece of text has a quote at both ends.';
      const quote = left.text.slice(-1);
      return (
        !isVariable &&
        `The \`${quote}\` before \`${right.text}\` ends your text. To keep it as part of the text, write \`\\${quote}\`, or put the other kind of quotes around the whole text.`
      );
    },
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
      if (/^(?:greater|less|more|bigger|smaller|equal|between)$/.test(left.text))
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
      const isIncomplete =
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
      const cause = `\`${left.text}\` and \`${right.text}\` have nothing between them.`;
      const line = left.lineNumber;
      if (line !== right.lineNumber)
        return { message: `${cause} Add a comma at the end of line ${line}.`, line };
      if (!right.opener && right.text === 'print')
        return 'This line holds two instructions. Start a new line before `print`.';
      const joinedName = `${left.text}_${right.text}`;
      if (findStatement(context.statements, /\bNAME\b/, joinedName))
        return `A name cannot contain spaces. Write \`${joinedName}\`.`;
      if (right.opener)
        return {
          message: `${cause} Add a comma, \`${replaceTokens(context, left, right, `${left.text}, ${right.text}`)}\`, or an operator such as \`+\`.`,
          line,
        };
      if (/^(?:if|elif|while)\b/.test(context.line))
        return {
          message: `${cause} Add a comparison such as \`==\`, or join two conditions with \`and\` or \`or\`.`,
          lessonId: 'comparisons',
        };
      return `${cause} ${left.kind === 'name' && right.kind === 'name' ? 'Put quotes around them if they are text, or add' : left.kind === 'number' && right.kind === 'name' ? 'Leave out any unit, or add' : 'Add'} an operator such as \`+\` or \`*\`.`;
    },
  },
];
