import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  isName,
  maskBrackets,
  splitOperands,
  splitTrailer,
} from '@/domain/errors/expressions';
import { describeOperand, matchOperands, type Operand } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { isFromInput } from '@/domain/errors/value-origins';
import { describeType, getTypeName, getValue, isNumberType } from '@/domain/errors/values';

function isNumericText(context: ErrorContext, { text }: Operand): boolean {
  return /^['"] *-?\d+\.?\d* *(?:\\n)?['"]$/.test(getValue(context, text)?.valueText ?? '');
}

function explainTextAsNumber(context: ErrorContext, operand: Operand): string {
  const { text } = operand;
  const valueText = getValue(context, text)?.valueText;
  const cause = `${describeOperand(context, operand)}${isFromInput(context, text) && isName(text) ? ', because `input()` always gives text' : ''}.`;
  if (valueText && !isNumericText(context, operand))
    return `${cause} This needs a number, so check that it is the value you meant${/[^<>][<>][^<>]/.test(context.marked) ? `, or compare \`len(${text})\`` : ''}.`;
  if (!text) return `${cause} Turn it into a number with \`int()\` or \`float()\`.`;
  if (valueText && /^["']/.test(text)) return `${cause} Remove the quotes to make it a number.`;
  return `${cause} Turn it into a number with \`${valueText?.includes('.') ? 'float' : 'int'}(${text})\`.`;
}

/** Returns `operand` with the numeric terms that follow the failing operation, as in `age + 1`. */
function extendCalculation(context: ErrorContext, operand: Operand): string {
  const [terms] = captureGroups(context.after, /^((?: *[-+*/%]+ *[\w.]+\b(?![.(["']))*)/);
  const isNumeric = terms
    .match(/[\w.]+/g)
    ?.every((term) => isNumberType(getTypeName(context, term)));
  return isNumeric && context.marked.endsWith(operand.text) ? operand.text + terms : operand.text;
}

const TEXT = /^str$/;
const NUMBER = /^(?:int|float|bool)$/;
export const OPERATOR_RULES: ErrorRule[] = [
  {
    title: 'Number in quotes',
    lessonId: 'types-of-values',
    typePattern: /^TypeError$/,
    pattern: /indices must be|^'str' object cannot be interpreted|unary -: 'str'/,
    explain: ({ marked }) => {
      const [literal, digits] = captureGroups(unmaskText(marked), /(["'](-?\d+)["'])[^([]*$/);
      return (
        literal &&
        `The quotes make \`${literal}\` text, and a number is needed here. Write \`${digits}\` without them.`
      );
    },
  },
  {
    title: 'Items cannot be added',
    lessonId: 'searching-and-summing',
    pattern:
      /^unsupported operand type\(s\) for \+: '(?:int|float)' and '(.+)'|^sum\(\) can't sum (str)/,
    explain: (context, itemType, textType) => {
      const items = getFirstArgument(context.marked);
      if (splitTrailer(context.marked)[0] !== 'sum') return null;
      if (getTypeName(context, items) === 'dict')
        return `\`sum(${items})\` goes through the dictionary's keys. To add its values, write \`sum(${items}.values())\`.`;
      const advice =
        (itemType || textType) === 'str'
          ? 'Convert each item with `int()` or `float()` first, or use `"".join()` to join text.'
          : 'Pick out the number from each item first.';
      return `\`sum()\` adds numbers, but an item of \`${items}\` is ${describeType(itemType || textType)}. ${advice}`;
    },
  },
  {
    title: 'Items cannot be compared',
    lessonId: 'sorting',
    pattern: /^'[<>]' not supported between instances of '(.+)' and '(.+)'/,
    explain: ({ marked }, firstType, secondType) => {
      const [name] = captureGroups(splitTrailer(marked)[0], /^(?:[\w.]+\.)?(sorted|sort|max|min)$/);
      if (!name) return null;
      return firstType === secondType
        ? `\`${name}()\` does not know how to compare ${describeType(firstType)} with another. Tell it what to compare with \`key=\`, as in \`key=lambda item: …\`.`
        : `\`${name}()\` met both ${describeType(firstType)} and ${describeType(secondType)}, and cannot tell which is bigger. Convert all the values to one type first.`;
    },
  },
  {
    title: 'Symbol means something else',
    lessonId: 'and-or-not',
    explain: matchOperands(
      /^(?:str|float|int|bool)$/,
      /^(?:str|float|int|bool)$/,
      (_, operand, other, operator) => {
        if (operator === '^')
          return {
            message: 'In Python, `^` does not mean "to the power of". Use `**`, as in `side ** 2`.',
            lessonId: 'powers-and-precedence',
          };
        return (
          /^[&|]$/.test(operator) &&
          `\`${operator}\` works on the bits of whole numbers, before any comparison. To join conditions, write \`${operator === '&' ? 'and' : 'or'}\`.`
        );
      },
    ),
  },
  {
    title: 'Text plus a number',
    lessonId: 'converting-types',
    explain: matchOperands(TEXT, NUMBER, (context, text, number, operator) => {
      if (operator !== '+') return null;
      const isLabel = /["']|^str\(/.test(maskBrackets(text.text)) || getValue(context, text.text);
      if (isNumericText(context, text) || text.text.startsWith('input('))
        return explainTextAsNumber(context, text);
      if (!number.text)
        return '`+` cannot join text and a number. Convert one of them with `str()` or `int()`.';
      if (
        context.marked.startsWith(`${number.text} +=`) ||
        context.line.startsWith(`${number.text} = ${number.text} +`)
      )
        return explainTextAsNumber(context, text);
      return isLabel
        ? `${describeOperand(context, number)}, and \`+\` only joins text to other text. Write \`str(${extendCalculation(context, number)})\`, or use an f-string.`
        : `${describeOperand(context, text)}, but \`${number.text}\` is a number. Use \`int(${text.text})\` to add them, or \`str(${number.text})\` to join them.`;
    }),
  },
  {
    title: 'Text compared with number',
    lessonId: 'converting-types',
    explain: matchOperands(
      TEXT,
      NUMBER,
      (context, text, _, operator) =>
        /^[<>]=?$/.test(operator) && explainTextAsNumber(context, text),
    ),
  },
  {
    title: 'Repeating a fractional amount',
    lessonId: 'joining-and-repeating',
    explain: matchOperands(
      /^float$/,
      /^(?:str|list|tuple)$/,
      (context, count, sequence, operator) => {
        if (
          operator !== '*' ||
          isNumericText(context, sequence) ||
          !getValue(context, sequence.text)
        )
          return null;
        if (sequence.typeName !== 'str' && isName(sequence.text)) return null;
        return `${describeOperand(context, count)}, and \`*\` can only repeat something a whole number of times. Use \`int()\`, or divide with \`//\` instead of \`/\`.`;
      },
    ),
  },
  {
    title: 'Maths with text',
    lessonId: 'converting-types',
    explain: matchOperands(TEXT, /^(?:str|int|float|bool)$/, (context, text, other, operator) => {
      if (other.typeName !== 'str') return explainTextAsNumber(context, text);
      const isWord = [text, other].some(
        (operand) => getValue(context, operand.text) && !isNumericText(context, operand),
      );
      if (isWord && operator === '-')
        return {
          message: 'Text cannot be subtracted. To remove part of it, use `.replace(part, "")`.',
          lessonId: 'finding-and-replacing',
        };
      return `Both sides of \`${operator}\` are text${isFromInput(context, other.text) ? ', because `input()` always gives text' : ''}. Turn ${isWord ? 'the one that should be a number into one' : 'each into a number'} with \`int()\` or \`float()\`.`;
    }),
  },
  {
    title: 'Maths with text',
    lessonId: 'converting-types',
    pattern: /^not all arguments converted/,
    explain: (context) => {
      const [text] = splitOperands(context.marked, '%');
      return text && !/^["']/.test(text) && explainTextAsNumber(context, { text, typeName: 'str' });
    },
  },
];
