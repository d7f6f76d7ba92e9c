import type { ErrorContext, Operand } from '@/domain/errors/error-context';
import { captureGroups, isName, maskBrackets } from '@/domain/errors/expressions';
import {
  describeOperand,
  matchOperands,
  NUMBER_TYPE,
  SCALAR_TYPE,
  TEXT_TYPE,
} from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { regex } from '@/domain/errors/statements';
import { findLoopSource, isFromInput } from '@/domain/errors/value-origins';
import {
  getTypeName,
  getValue,
  getValueText,
  isNumberType,
  isNumericText,
} from '@/domain/errors/values';

/** A run of operators and plain operands, such as ` + 1 * rate`. */
const ARITHMETIC_TERMS = /^((?: *[-+*/%]+ *[\w.]+\b(?![.(["']))*)/;

/** Such as a PIN or a phone number. */
const LONG_DIGIT_TEXT = /^'\d{3,}'$/;

const ISO_DATE_TEXT = /^'\d{4}-\d\d-\d\d'$/;

/** Advises on `text`, which is used as a number but does not hold one. */
function getWordAdvice({ marked }: ErrorContext, text: string): string {
  if (marked.startsWith(text) && /^ *-/.test(marked.slice(text.length)))
    return `For its length, write \`len(${text})\`; to leave out characters, use a slice such as \`${text}[1:]\`.`;
  return `This needs a number, so check that it is the value you meant, or use its length: \`len(${text})\`.`;
}

function explainTextAsNumber(context: ErrorContext, operand: Operand): string {
  const { text } = operand;
  const valueText = getValue(context, text)?.valueText;
  const cause = `${describeOperand(context, operand)}${isFromInput(context, text) && isName(text) ? ', because `input()` always gives text' : ''}.`;
  if (valueText && !isNumericText(context, text)) return `${cause} ${getWordAdvice(context, text)}`;
  if (valueText && /^["']/.test(text)) return `${cause} Remove the quotes to make it a number.`;
  return `${cause} Turn it into a number with \`${/\d\.\d/.test(`${valueText} ${context.marked}`) ? 'float' : 'int'}(${text})\`.`;
}

/** Returns `operand` with the numeric terms that follow the failing operation, as in `age + 1`. */
function extendCalculation(context: ErrorContext, operand: Operand): string {
  const [terms] = captureGroups(context.after, ARITHMETIC_TERMS);
  const isNumeric = terms
    .match(/[\w.]+/g)
    ?.every((term) => isNumberType(getTypeName(context, term)));
  return isNumeric && context.marked.endsWith(operand.text) ? operand.text + terms : operand.text;
}

/** Arithmetic and comparisons in which an operand is text. */
export const TEXT_OPERAND_RULES: ErrorRule[] = [
  {
    title: 'Text plus a number',
    entryId: 'addition',
    explain: matchOperands(TEXT_TYPE, NUMBER_TYPE, (context, text, number, operator) => {
      if (operator !== '+') return null;
      const isLabel = /["']|^str\(/.test(maskBrackets(text.text)) || getValue(context, text.text);
      const isCharacter = getTypeName(context, findLoopSource(context, text.text)) === 'str';
      if (isCharacter && isName(number.text) && getValue(context, number.text)?.valueText === '0')
        return `${describeOperand(context, text)}, but \`${number.text}\` is a number. To collect text, start with \`${number.text} = ""\`; to ${isNumericText(context, text.text) ? `add it up, use \`int(${text.text})\`` : 'count, add `1`'}.`;
      const isTotal = regex`^${number.text} *(?:\+=|= *${number.text} *\+)`.test(context.line);
      if (isTotal || isNumericText(context, text.text) || text.text.startsWith('input('))
        return explainTextAsNumber(context, text);
      if (isLabel && isName(text.text) && /^[\d.]+$/.test(number.text))
        return `${describeOperand(context, text)}, so \`${number.text}\` cannot be added to it. Check that \`${text.text}\` is the value you meant, or write \`"${number.text}"\` to join the two as text.`;
      return isLabel
        ? `${describeOperand(context, number)}, and \`+\` only joins text to other text. Write \`str(${extendCalculation(context, number)})\`, or use an f-string.`
        : `${describeOperand(context, text)}, but \`${number.text}\` is a number. Use \`int(${text.text})\` to add them, or \`str(${number.text})\` to join them.`;
    }),
  },
  {
    title: 'Text compared with number',
    entryId: 'type-conversion',
    explain: matchOperands(TEXT_TYPE, NUMBER_TYPE, (context, text, number, operator) => {
      if (!/^[<>]=?$/.test(operator)) return null;
      const mayMeanLength =
        LONG_DIGIT_TEXT.test(getValueText(context, text.text)) &&
        /^\d\d?$/.test(getValueText(context, number.text));
      const lengthAdvice = mayMeanLength
        ? ` If you meant its length, use \`len(${text.text})\`.`
        : '';
      return explainTextAsNumber(context, text) + lengthAdvice;
    }),
  },
  {
    title: 'Repeating a fractional amount',
    entryId: 'multiplication',
    explain: matchOperands(/^float$/, /^(?:str|list|tuple)$/, (context, count, items, operator) => {
      const isRepeatable =
        items.typeName === 'str' ? !isNumericText(context, items.text) : !isName(items.text);
      if (operator !== '*' || !isRepeatable || !getValue(context, items.text)) return null;
      return `${describeOperand(context, count)}, and \`*\` can only repeat something a whole number of times. Use \`int()\`, or divide with \`//\` instead of \`/\`.`;
    }),
  },
  {
    title: 'Repeat count is text',
    entryId: 'multiplication',
    explain: matchOperands(TEXT_TYPE, TEXT_TYPE, (context, left, right, operator) => {
      const [literal, count] = isName(left.text) ? [right, left] : [left, right];
      if (operator !== '*' || !/^["']/.test(literal.text)) return null;
      if (!isName(count.text))
        return (
          isNumericText(context, count.text) &&
          !isNumericText(context, literal.text) &&
          explainTextAsNumber(context, count)
        );
      if (isNumericText(context, literal.text) && !isNumericText(context, count.text))
        return explainTextAsNumber(context, literal);
      const advice = isNumericText(context, count.text)
        ? `Turn it into a number with \`int(${count.text})\``
        : `For one per character, write \`len(${count.text})\``;
      return `${describeOperand(context, count)}, but \`*\` needs to know how many times to repeat \`${literal.text}\`. ${advice}.`;
    }),
  },
  {
    title: 'Text is not a path',
    entryId: 'pathlib-path',
    explain: matchOperands(
      TEXT_TYPE,
      TEXT_TYPE,
      (context, left, right, operator) =>
        operator === '/' &&
        getValue(context, 'Path') &&
        !isNumericText(context, left.text) &&
        `\`/\` only joins parts when one of them is a path, and both of these are text. Write \`Path(${left.text}) / ${right.text}\`.`,
    ),
  },
  {
    title: 'Maths with text',
    entryId: 'type-conversion',
    explain: matchOperands(TEXT_TYPE, SCALAR_TYPE, (context, text, other, operator) => {
      if (other.typeName !== 'str') return explainTextAsNumber(context, text);
      const isWord = [text, other].some(
        (operand) => getValue(context, operand.text) && !isNumericText(context, operand.text),
      );
      const isDate = ISO_DATE_TEXT.test(getValueText(context, text.text));
      if (operator === '-' && isDate && isName(other.text))
        return 'These dates are still text, which cannot be subtracted. Convert each one with `date.fromisoformat()` first.';
      if (isWord && operator === '-')
        return {
          message: 'Text cannot be subtracted. To remove part of it, use `.replace(part, "")`.',
          entryId: 'str-replace',
        };
      return `Both sides of \`${operator}\` are text${isFromInput(context, other.text) ? ', because `input()` always gives text' : ''}. Turn ${isWord ? 'the one that should be a number into one' : 'each into a number'} with \`int()\` or \`float()\`.`;
    }),
  },
  {
    title: 'Maths with text',
    entryId: 'type-conversion',
    pattern: /^not all arguments converted/,
    explain: (context) => {
      const text = context.operands[0]?.text;
      return text && !/^["']/.test(text) && explainTextAsNumber(context, { text, typeName: 'str' });
    },
  },
];
