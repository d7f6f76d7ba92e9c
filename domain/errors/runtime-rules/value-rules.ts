import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  splitItems,
  splitLookup,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findLoopSource } from '@/domain/errors/value-origins';
import { formatValue, getTypeName, getValue } from '@/domain/errors/values';

const STAR_ADVICE = ' To collect the extra values in one name, put `*` before that name.';

function getUnpackedSource({ line, after }: ErrorContext): string {
  return captureGroups(after, /^\)? in (.+?)[:\]}]?$/)[0] || captureGroups(line, /= *(.+)/)[0];
}

export const VALUE_RULES: ErrorRule[] = [
  {
    title: 'Dictionary loop needs items()',
    entryId: 'dict-items',
    pattern: /values to unpack/,
    explain: (context) => {
      const iterable = getUnpackedSource(context);
      const origin = findAssignment(context, iterable)?.value ?? '';
      const source = (origin.startsWith('sorted(') ? origin : iterable).replace(
        /\.(?:keys|values)\(\)$|^sorted\((\w+)\)$/,
        '$1',
      );
      return (
        /\bfor /.test(context.before) &&
        /dict|Counter/.test(getTypeName(context, source)) &&
        `This loop gets one thing at a time from the dictionary. To get each key with its value, loop over \`${source}.items()\`.`
      );
    },
  },
  {
    title: 'Comma instead of dot',
    entryId: 'dot-notation',
    pattern: /unpack/,
    explain: ({ marked }) =>
      /^self,/.test(marked) &&
      `A comma makes \`${marked}\` two separate names. Use a dot: \`${marked.replace(/, */, '.')}\`.`,
  },
  {
    title: 'Names and values differ',
    entryId: 'unpacking',
    pattern: /^(?:too many|not enough) values to unpack \(expected ([\w ]+)(?:, got (\d+))?/,
    explain: (context, expectedCount, givenCount) => {
      const source = getUnpackedSource(context);
      const isLoop = /\bfor /.test(context.before);
      const cause = `${context.marked ? `\`${context.marked}\`` : 'The check'} needs ${expectedCount} values, but got ${givenCount || 'more'}.`;
      const starAdvice =
        context.marked && context.error.message.startsWith('too many') ? STAR_ADVICE : '';
      if ((findAssignment(context, source)?.value ?? source).includes('.split(') && !isLoop)
        return `${cause} Check the separator, and how many parts \`${source}\` gives.${starAdvice}`;
      if (source.startsWith('input(') || getTypeName(context, source) === 'str')
        return `${cause} Text unpacks letter by letter, so use \`.split()\` to get its words.`;
      if (source.endsWith('.most_common(1)'))
        return `${cause} \`most_common(1)\` gives a list with one pair in it, so add \`[0]\` after it.`;
      if (isLoop && splitItems(source).length > 1)
        return `${cause} To go through the lists side by side, write \`zip(${source})\`.`;
      if (isLoop)
        return `${cause} Use one name for each part of an item, \`enumerate()\` to number the items, or \`zip()\` to pair two lists.`;
      return `${cause} There must be exactly one value for each name.${givenCount && starAdvice}`;
    },
  },
  {
    title: 'remove() takes a value',
    entryId: 'list-remove',
    pattern: /^list\.remove\(x\)/,
    explain: (context) => {
      const [receiver, item] = splitLookup(context.marked);
      return (
        getTypeName(context, item) === 'int' &&
        getValue(context, receiver)?.firstItemTypeName === 'str' &&
        `\`.remove(${item})\` looks for that number among the items, not for a position. To remove by position, write \`${receiver}.pop(${item})\`.`
      );
    },
  },
  {
    title: 'Item not found',
    entryId: 'value-error',
    typePattern: /^ValueError$/,
    pattern: /not in (?:list|tuple|deque|range)$|^substring not found/,
    explain: (context) => {
      const item = getFirstArgument(context.marked);
      const receiver = getReceiver(context.marked);
      const message = `\`${receiver}\` does not contain \`${formatValue(getValue(context, item)?.valueText ?? item)}\`. Test first with \`if ${item} in ${receiver}:\`.`;
      return context.error.message.startsWith('substring')
        ? { message, entryId: 'str-replace' }
        : message;
    },
  },
  {
    title: 'Nothing to choose from',
    entryId: 'value-error',
    pattern:
      /iterable argument is empty|^Cannot choose from an empty|requires at least \w+ data point|^no (?:median|mode) for empty|of empty iterable/,
    explain: ({ marked }) =>
      `\`${getFirstArgument(marked)}\` has too few items for \`${splitTrailer(marked)[0]}()\` to work with. Check that it is filled first, or handle the empty case with \`if\`.`,
  },
  {
    title: 'Number outside allowed range',
    entryId: 'value-error',
    pattern:
      /^math domain error|^expected a \w+ input|^expected a number in range|not defined for negative|^chr\(\) arg not in range|^cannot convert float NaN|must be a non-negative integer/,
    explain: (context) => {
      const argument = getFirstArgument(context.marked);
      const value =
        captureGroups(context.error.message, /got (\S+)/)[0] ||
        (getValue(context, argument)?.valueText ?? argument);
      return `\`${splitTrailer(context.marked)[0]}()\` has no answer for \`${value}\`. Check the value with \`if\` before this line.`;
    },
  },
  {
    title: 'Empty separator',
    entryId: 'str-split',
    pattern: /^empty separator/,
    explain: ({ marked }) =>
      `Text cannot be split on \`""\`. Use \`.split()\` for words, or \`list(${getReceiver(marked)})\` for single characters.`,
  },
  {
    title: 'Step of zero',
    entryId: 'range',
    pattern: /^range\(\) arg 3 must not be zero|^slice step cannot be zero/,
    explain: ({ marked }) =>
      `The third number in \`${marked}\` is the step, and a step of \`0\` would never move. Use \`1\` to go forwards or \`-1\` to go backwards.`,
  },
  {
    title: 'Random range is empty',
    entryId: 'random',
    pattern: /^empty range|^Sample larger than population/,
    explain: ({ marked, error }) =>
      error.message.startsWith('Sample')
        ? `\`${marked}\` asks for more items than there are. Ask for fewer, or use \`random.choices()\` to allow repeats.`
        : `\`${marked}\` has no numbers to pick from. Put the lower limit first and the higher one second.`,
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
      const divisor = context.operands[1].text;
      const [items] = captureGroups(
        findAssignment(context, divisor)?.value ?? divisor,
        /^len\(([\w.]+)\)$/,
      );
      if (items)
        return `\`${items}\` is empty, so \`${divisor}\` is \`0\`, and nothing can be divided by zero. Handle that case first with \`if not ${items}:\`.`;
      if (!divisor || /^[0.]+$/.test(divisor))
        return `\`${context.marked}\` divides by zero, which has no answer. Use a number other than zero.`;
      if (/^range\((?:0,.*|[^,]*)$/.test(findLoopSource(context, divisor)))
        return `The loop starts \`${divisor}\` at \`0\`, and nothing can be divided by zero. Start the \`range\` at \`1\`.`;
      return `\`${divisor}\` is \`0\` here, and nothing can be divided by zero. Check how it gets its value, or test first with \`if ${divisor} != 0:\`.`;
    },
  },
];
