import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  isName,
  maskBrackets,
  splitOperands,
  splitTrailer,
} from '@/domain/errors/expressions';
import { type Operand, parseOperation } from '@/domain/errors/operations';
import type { ErrorRule, RuleResult } from '@/domain/errors/rule';
import { isFromInput } from '@/domain/errors/value-origins';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

type OperandExplainer = (
  context: ErrorContext,
  operand: Operand,
  other: Operand,
  operator: string,
) => RuleResult;

/** Applies `explain` when one operand's type matches `typePattern` and the other's `otherPattern`. */
function matchOperands(
  typePattern: RegExp,
  otherPattern: RegExp,
  explain: OperandExplainer,
): ErrorRule['explain'] {
  return (context) => {
    const operation = parseOperation(context);
    if (!operation) return null;
    const [left, right] = operation.operands;
    const [operand, other] =
      typePattern.test(left.typeName) && otherPattern.test(right.typeName)
        ? [left, right]
        : [right, left];
    return (
      typePattern.test(operand.typeName) &&
      otherPattern.test(other.typeName) &&
      explain(context, operand, other, operation.operator)
    );
  };
}

function describeOperand(context: ErrorContext, { text, typeName }: Operand): string {
  return describeExpression(context, text, typeName);
}

function isNumericText(context: ErrorContext, { text }: Operand): boolean {
  return /^['"] *-?\d+\.?\d* *(?:\\n)?['"]$/.test(getValue(context, text)?.valueText ?? '');
}

function explainTextAsNumber(context: ErrorContext, operand: Operand): string {
  const { text } = operand;
  const valueText = getValue(context, text)?.valueText;
  const cause = `${describeOperand(context, operand)}${isFromInput(context, text) && isName(text) ? ', because `input()` always gives text' : ''}.`;
  if (valueText && !isNumericText(context, operand))
    return `${cause} This needs a number, so check that it is the value you meant.`;
  if (!text) return `${cause} Turn it into a number with \`int()\` or \`float()\`.`;
  if (valueText && /^["']/.test(text)) return `${cause} Remove the quotes to make it a number.`;
  return `${cause} Turn it into a number with \`${valueText?.includes('.') ? 'float' : 'int'}(${text})\`.`;
}

const TEXT = /^str$/;
const NUMBER = /^(?:int|float|bool)$/;
const COLLECTION = /^(?:list|tuple|set|dict|range|dict_\w+)$/;
const ANY_TYPE = /./;

const OPERATOR_METHODS = new Map(
  Object.entries({
    '+': 'add',
    '-': 'sub',
    '*': 'mul',
    '/': 'truediv',
    '//': 'floordiv',
    '%': 'mod',
    '**': 'pow',
    '<': 'lt',
    '>': 'gt',
    '<=': 'le',
    '>=': 'ge',
  }),
);

export const OPERATOR_RULES: ErrorRule[] = [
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
        ? `${describeOperand(context, number)}, and \`+\` only joins text to other text. Write \`str(${number.text})\`, or use an f-string.`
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
  {
    title: 'Dates need date values',
    lessonId: 'datetime',
    explain: matchOperands(/^datetime\./, ANY_TYPE, (context, date, other, operator) => {
      const cause = `\`${operator}\` cannot combine ${describeType(date.typeName)} with ${describeType(other.typeName)}.`;
      if (other.typeName === 'str')
        return `${cause} Turn text into a date with \`date.fromisoformat()\`, or a date into text with \`str()\`.`;
      if (isNumberType(other.typeName))
        return `${cause} Give the number a unit, as in \`timedelta(days=${other.text || 1})\`, or work with a part such as \`.${date.typeName.endsWith('delta') ? 'days' : 'year'}\`.`;
      return `${cause} Compare or subtract two dates of the same type, and add only a \`timedelta\`.`;
    }),
  },
  {
    title: 'Adding to a collection',
    lessonId: 'changing-a-list',
    explain: (context) => {
      const operation = parseOperation(context);
      if (operation?.operator !== '+') return null;
      const [left, right] = operation.operands;
      const cause = `${describeOperand(context, left)}, and \`+\``;
      if (left.typeName === 'set')
        return {
          message: `${cause} does not work on sets. Use \`.add()\` for one item, or \`|\` to combine two sets.`,
          lessonId: 'set-operations',
        };
      if (left.typeName === 'dict' && right.typeName === 'dict')
        return {
          message: '`+` does not work on dictionaries. Combine them with `|` or `.update()`.',
          lessonId: 'dictionaries',
        };
      if (!/^(?:list|tuple)$/.test(left.typeName) || !right.text) return null;
      const reason = `${cause} can only join it to another ${left.typeName}.`;
      if (COLLECTION.test(right.typeName))
        return `${reason} Write \`${left.typeName}(${right.text})\`.`;
      return left.typeName === 'list'
        ? `${reason} Use \`.append(${right.text})\` to add an item, or pick out one item to work with.`
        : {
            message: `${reason} A tuple of one item needs a comma: \`(${right.text.replace(/^\((.*)\)$/, '$1')},)\`.`,
            lessonId: 'tuples',
          };
    },
  },
  {
    title: 'Text plus another type',
    lessonId: 'converting-types',
    explain: matchOperands(
      TEXT,
      ANY_TYPE,
      (context, _, other, operator) =>
        operator === '+' &&
        `${describeOperand(context, other)}, and \`+\` only joins text to other text. Pick out the text that you need from it, or write \`str(${other.text})\`.`,
    ),
  },
  {
    title: 'Whole collection, not item',
    lessonId: 'lists',
    explain: matchOperands(COLLECTION, ANY_TYPE, (context, collection, other, operator) => {
      const cause = `${describeOperand(context, collection)}, and \`${operator}\` does not work between that and ${describeType(other.typeName)}.`;
      return COLLECTION.test(other.typeName)
        ? `${cause} Work on the items one by one in a loop${/^[-&|^]$/.test(operator) ? ', or turn both into sets with `set()`' : ''}.`
        : `${cause} Use one item, loop over the items, or use \`len(${collection.text})\` if you meant how many there are.`;
    }),
  },
  {
    title: 'Class lacks this operator',
    lessonId: 'operators',
    explain: matchOperands(/^[A-Z]\w*$/, ANY_TYPE, (context, object, other, operator) => {
      const method = OPERATOR_METHODS.get(operator);
      const isComparison = /^[<>]/.test(operator);
      const isReflected =
        !isComparison && parseOperation(context)?.operands[0].typeName !== object.typeName;
      return (
        method && {
          message: `Python does not know what \`${operator}\` means for ${other.typeName === object.typeName ? `two \`${object.typeName}\` objects` : `${describeType(object.typeName)} and ${describeType(other.typeName)}`}. Use one of its attributes instead, or give the class a \`__${isReflected ? 'r' : ''}${method}__\` method.`,
          lessonId: isComparison ? 'equality-and-ordering' : undefined,
        }
      );
    }),
  },
  {
    title: 'Types do not combine',
    lessonId: 'types-of-values',
    explain: matchOperands(
      ANY_TYPE,
      ANY_TYPE,
      (context, left, right, operator) =>
        `${describeOperand(context, left)} and \`${right.text}\` is ${describeType(right.typeName)}, and \`${operator}\` does not work between them. Convert one to a type that fits the other.`,
    ),
  },
  {
    title: 'Sign before a non-number',
    lessonId: 'joining-and-repeating',
    pattern: /^bad operand type for unary (.): '(.+)'/,
    explain: (context, operator, typeName) => {
      const { before, marked } = context;
      if (/[^=]=$/.test(before))
        return `\`=${operator}\` is the wrong way round. Write \`${operator}=\`.`;
      if (/, *$/.test(before) && operator === '+')
        return 'There is both a comma and a `+` between these values. Keep only one of them.';
      return `${describeExpression(context, marked.slice(1).trim(), typeName)}, and a \`${operator}\` with nothing on its left only works on a number. Remove the \`${operator}\`, or convert the value.`;
    },
  },
];
