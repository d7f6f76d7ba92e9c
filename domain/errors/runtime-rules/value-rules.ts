import { captureGroups } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findLoopSource, getOrigin } from '@/domain/errors/value-origins';
import { formatValue, getTypeName, getValue, getValueText } from '@/domain/errors/values';

/** Values of the right type that a function or an operator cannot use. */
export const VALUE_RULES: ErrorRule[] = [
  {
    title: 'Item not found',
    entryId: 'value-error',
    typePattern: /^ValueError$/,
    pattern: /not in (?:list|tuple|deque|range)$|^substring not found/,
    explain: (context) => {
      const { target, argument, calleeName } = context;
      if (!target || !argument) return null;
      const hasTextItems = getValue(context, target)?.firstItemTypeName === 'str';
      if (calleeName === 'remove' && getTypeName(context, argument) === 'int' && hasTextItems)
        return {
          message: `\`.remove(${argument})\` looks for that number among the items, not for a position. To remove by position, write \`${target}.pop(${argument})\`.`,
          entryId: 'list-remove',
        };
      return `\`${target}\` does not contain \`${formatValue(getValueText(context, argument) || argument)}\`. Test first with \`if ${argument} in ${target}:\`.`;
    },
  },
  {
    title: 'Nothing to choose from',
    entryId: 'value-error',
    pattern:
      /iterable argument is empty|^Cannot choose from an empty|requires at least \w+ data point|^no (?:median|mode) for empty|of empty iterable/,
    explain: ({ callee, argument }) =>
      argument &&
      `\`${argument}\` has too few items for \`${callee}()\` to work with. Check that it is filled first, or handle the empty case with \`if\`.`,
  },
  {
    title: 'Number outside allowed range',
    entryId: 'value-error',
    pattern:
      /^math domain error|^expected a \w+ input|^expected a number in range|not defined for negative|^chr\(\) arg not in range|^cannot convert float NaN|must be a non-negative integer/,
    explain: (context) => {
      const { callee, argument, error } = context;
      if (!argument) return null;
      const value = captureGroups(error.message, /got (\S+)/)[0] || getValueText(context, argument);
      return `\`${callee}()\` has no answer for \`${value || argument}\`. Check the value with \`if\` before this line.`;
    },
  },
  {
    title: 'Empty separator',
    entryId: 'str-split',
    pattern: /^empty separator/,
    explain: ({ target }) =>
      `Text cannot be split on \`""\`. Use \`.split()\` for words, or \`list(${target})\` for single characters.`,
  },
  {
    title: 'Step of zero',
    entryId: 'range',
    pattern: /^range\(\) arg 3 must not be zero|^slice step cannot be zero/,
    explain: ({ marked }) =>
      marked &&
      `The third number in \`${marked}\` is the step, and a step of \`0\` would never move. Use \`1\` to go forwards or \`-1\` to go backwards.`,
  },
  {
    title: 'Random range is empty',
    entryId: 'random',
    pattern: /^empty range|^Sample larger than population/,
    explain: ({ marked, error }) =>
      marked &&
      (error.message.startsWith('Sample')
        ? `\`${marked}\` asks for more items than there are. Ask for fewer, or use \`random.choices()\` to allow repeats.`
        : `\`${marked}\` has no numbers to pick from. Put the lower limit first and the higher one second.`),
  },
  {
    title: 'Lists differ in length',
    entryId: 'zip',
    pattern: /^zip\(\) argument \d+ is (?:shorter|longer)/,
    explain:
      'With `strict=True`, `zip()` needs collections of the same length, and these differ. Check for a missing or extra item.',
  },
  {
    title: 'Dividing by zero',
    entryId: 'zero-division-error',
    typePattern: /^(?:ZeroDivisionError|DivisionByZero)$/,
    explain: (context) => {
      const divisor = !context.callee && context.operands[1]?.text;
      if (!divisor || /^[0.]+$/.test(divisor))
        return `${context.marked ? `\`${context.marked}\`` : 'The check'} divides by zero, which has no answer. Use a number other than zero.`;
      const [items] = captureGroups(getOrigin(context, divisor), /^len\(([\w.]+)\)$/);
      if (items)
        return `\`${items}\` is empty, so \`${divisor}\` is \`0\`, and nothing can be divided by zero. Handle that case first with \`if not ${items}:\`.`;
      if (/^range\((?:0,.*|[^,]*)$/.test(findLoopSource(context, divisor)))
        return `The loop starts \`${divisor}\` at \`0\`, and nothing can be divided by zero. Start the \`range\` at \`1\`.`;
      return `\`${divisor}\` is \`0\` here, and nothing can be divided by zero. Check how it gets its value, or test first with \`if ${divisor} != 0:\`.`;
    },
  },
];
