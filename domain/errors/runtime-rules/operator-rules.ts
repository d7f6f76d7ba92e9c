import {
  captureGroups,
  getFirstArgument,
  listArguments,
  maskBrackets,
  splitTrailer,
} from '@/domain/errors/expressions';
import { CONDITION_SIGN } from '@/domain/errors/line-repair';
import { matchOperands, parseOperation } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { describeType, getTypeName, isNumberType } from '@/domain/errors/values';

/** Applies to the result of `maskBrackets`. */
const NUMERIC_CALL = /^(?:round|abs|range|max|min|divmod|math\.\w+)\(_*\)$/;

export const OPERATOR_RULES: ErrorRule[] = [
  {
    title: 'Number in quotes',
    entryId: 'number-literal',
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
    title: 'Variable in quotes',
    entryId: 'variable',
    typePattern: /^TypeError$/,
    pattern: /\bstr\b|^can't multiply sequence/,
    explain: (context) => {
      const operation = parseOperation(context);
      if (operation?.operator === '+') return null;
      const texts = NUMERIC_CALL.test(maskBrackets(context.marked))
        ? listArguments(context.marked)
        : (operation?.operands.map(({ text }) => text) ?? []);
      const name = texts
        .map((text) => captureGroups(unmaskText(text), /^["']([A-Za-z_]\w*)["']$/)[0])
        .find((candidate) => isNumberType(getTypeName(context, candidate)));
      return (
        name &&
        `The quotes make \`"${name}"\` text. To use the variable, leave them out: \`${name}\`.`
      );
    },
  },
  {
    title: 'Items cannot be added',
    entryId: 'sum',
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
    entryId: 'sorted',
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
    entryId: 'and',
    explain: matchOperands(
      /^(?:str|float|int|bool)$/,
      /^(?:str|float|int|bool)$/,
      ({ line }, left, right, operator) => {
        const hasText = left.typeName === 'str' || right.typeName === 'str';
        if (operator === '&' && hasText && !CONDITION_SIGN.test(line))
          return {
            message: `Python joins text with \`+\`, not \`&\`. Write \`${[left, right].map(({ text, typeName }) => (typeName === 'str' ? text : `str(${text})`)).join(' + ')}\`.`,
            entryId: 'multiplication',
          };
        if (operator === '^')
          return {
            message: 'In Python, `^` does not mean "to the power of". Use `**`, as in `side ** 2`.',
            entryId: 'precedence',
          };
        return (
          /^[&|]$/.test(operator) &&
          `\`${operator}\` works on the bits of whole numbers, before any comparison. To join conditions, write \`${operator === '&' ? 'and' : 'or'}\`.`
        );
      },
    ),
  },
];
