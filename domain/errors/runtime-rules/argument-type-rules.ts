import { describeArgument, describeCallee, findArgument } from '@/domain/errors/call-arguments';
import { getFirstArgument, isName } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findLoopVariable, isFromInput } from '@/domain/errors/value-origins';
import { describeExpression, describeType, getValue, isNumberType } from '@/domain/errors/values';

/** Built-in functions and methods that receive a value of the wrong type. */
export const ARGUMENT_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Whole number needed',
    entryId: 'int',
    pattern: /^'(.+)' object cannot be interpreted as an integer/,
    explain: (context, typeName) => {
      const argument = findArgument(context, typeName);
      const callee = describeCallee(context);
      const cause = `${describeArgument(context, typeName)}, but ${callee} needs a whole number there.`;
      if (callee === '`pop()`' && typeName === 'str' && !isFromInput(context, argument))
        return {
          message: `${cause} To remove an item by its value, use \`.remove(${argument})\`.`,
          entryId: 'list-append',
        };
      if (callee === '`insert()`')
        return {
          message: `${cause} The position comes first, as in \`.insert(0, item)\`.`,
          entryId: 'list-append',
        };
      if (callee === '`open()`') return `${cause} Name the setting: \`encoding=${argument}\`.`;
      if (/date/.test(callee))
        return {
          message: `${cause} Give the year, month and day as numbers, or read text with \`date.fromisoformat()\`.`,
          entryId: 'datetime',
        };
      if (/split|replace/.test(callee))
        return `${cause} That last value is a count, so handle one piece of text per call.`;
      if (callee === '`round()`')
        return `${cause} It is the number of decimal places, as in \`round(price, 2)\`.`;
      if (/^-?\d*\.\d+$/.test(argument))
        return `${cause} Work in whole numbers, and scale the result afterwards if you need decimals.`;
      if (typeName === 'float')
        return `${cause} Use \`int(${argument})\`, or divide with \`//\` instead of \`/\`.`;
      const valueText = getValue(context, argument)?.valueText;
      if (typeName === 'str' && (!valueText || /^.\d+.$/.test(valueText)))
        return `${cause} Convert it with \`int(${argument})\`.`;
      return callee === '`range()`'
        ? {
            message: `${cause} Use \`range(len(${argument}))\` for the positions, or loop over it without \`range\`.`,
            entryId: 'for',
          }
        : `${cause} Check that it is the value you meant.`;
    },
  },
  {
    title: 'Converting a whole collection',
    entryId: 'type-conversion',
    pattern: /^(int|float)\(\) argument must be .*not '(.+)'/,
    explain: (context, name, typeName) => {
      const advice = /^(?:list|tuple|set|map|generator)$/.test(typeName)
        ? `Convert each item: \`[${name}(item) for item in ${findArgument(context, typeName) || 'items'}]\`.`
        : 'Pick out the part that holds the number.';
      return `${describeArgument(context, typeName)}, but \`${name}()\` converts one piece of text or one number. ${advice}`;
    },
  },
  {
    title: 'Converting two values',
    entryId: 'type-conversion',
    pattern:
      /^int\(\) (?:can't convert non-string with explicit base|base must be)|^str\(\) argument 'encoding'|^decoding (?:str is not|to str)/,
    explain: (context) =>
      `${describeCallee(context)} converts one value at a time, and reads a second one as a setting. Convert each value in a call of its own.`,
  },
  {
    title: 'join needs text items',
    entryId: 'str-join',
    pattern: /^sequence item (\d+): expected str instance, (\S+) found/,
    explain: (context, index, typeName) => {
      const items = getFirstArgument(context.marked);
      const cause = `\`join()\` only joins text, but the item at position ${index} is ${describeType(typeName)}.`;
      return typeName === 'list'
        ? `${cause} Join one inner list at a time in a loop: \`.join(${findLoopVariable(context, items) || 'row'})\`.`
        : `${cause} Convert the items: \`.join(str(item) for item in ${isName(items) ? items : 'items'})\`.`;
    },
  },
  {
    title: 'join needs a list',
    entryId: 'str-join',
    pattern: /^can only join an iterable/,
    explain: ({ marked }) =>
      `\`join()\` needs a list of text, and \`${getFirstArgument(marked)}\` is not one. ${/\.(?:sort|reverse)\(/.test(marked) ? 'That method changes the list and gives `None`, so call it on the line before.' : 'Check what it holds, and pass a list.'}`,
  },
  {
    title: 'Value has no length',
    entryId: 'len',
    pattern: /^object of type '(.+)' has no len/,
    explain: (context, typeName) => {
      const argument = getFirstArgument(context.marked);
      const cause = `${describeExpression(context, argument, typeName)}, which has no length.`;
      if (isNumberType(typeName))
        return `${cause} Use the number as it is, or count its digits with \`len(str(${argument}))\`.`;
      if (typeName === 'bool')
        return `${cause} Close the brackets of \`len()\` before the comparison.`;
      if (/^[A-Z]/.test(typeName))
        return {
          message: `${cause} Give the class a \`__len__\` method, or measure one of its attributes.`,
          entryId: 'dunder-len',
        };
      return `${cause} Collect its items first: \`len(list(${argument}))\`.`;
    },
  },
];
