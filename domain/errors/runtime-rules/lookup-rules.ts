import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  splitItems,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import { findEnclosing, findStatement, listBody } from '@/domain/errors/statements';
import { findLoopSource } from '@/domain/errors/value-origins';
import {
  formatNames,
  formatValue,
  getLength,
  getValue,
  type KnownValue,
  listValueItems,
} from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

const OUT_OF_RANGE =
  /^(?:list|string|tuple|range object|pop|deque)?( assignment)? ?index out of range/;

function splitLookup({ marked }: ErrorContext): [target: string, index: string] {
  return marked.endsWith(')')
    ? [getReceiver(marked), getFirstArgument(marked)]
    : splitTrailer(marked);
}

function listKeys(value: KnownValue | undefined): string[] {
  const items = value?.typeName === 'dict' ? listValueItems(value.valueText) : [];
  return items.map((item) => unmaskText(splitItems(item, ':')[0] ?? ''));
}

function getIndexAdvice(context: ErrorContext, target: string, index: string): string {
  const loop = findEnclosing(context.statement, 'for', 'while');
  const loopSource = findLoopSource(context, index);
  if (loop && findStatement(listBody(loop), /\bNAME\.(?:pop|remove)\(|^del NAME\[/, target))
    return 'It gets shorter as the loop removes items, so build a new list instead.';
  if (loopSource === target)
    return `The loop already gives you the items, so use \`${index}\` on its own.`;
  if (index === `len(${target})`) return `For the last item, write \`${target}[-1]\`.`;
  if (loop && /<= *len\(/.test(loop.text))
    return `Use \`<\` instead of \`<=\` on line ${loop.lineNumber}.`;
  if (loop && /\+ *1$/.test(index))
    return 'To look one item ahead, stop the loop one step earlier.';
  if (loopSource.startsWith('range(')) return `Keep the loop within \`range(len(${target}))\`.`;
  return `Check the position against \`len(${target})\` first.`;
}

/** IndexError and KeyError. */
export const LOOKUP_RULES: ErrorRule[] = [
  {
    title: 'No slot to fill',
    lessonId: 'changing-a-list',
    pattern: /^list assignment index out of range/,
    explain: (context) =>
      !context.line.startsWith('del ') &&
      `\`${context.marked}\` does not exist yet, and \`=\` can only replace an item that does. To add an item, use \`${splitLookup(context)[0]}.append(…)\`.`,
  },
  {
    title: 'Nothing in it',
    lessonId: 'truthy-values',
    typePattern: /^(?:Index|Key)Error$/,
    explain: (context) => {
      const [target] = splitLookup(context);
      const isEmpty =
        /^'?pop.* empty/.test(context.error.message) ||
        (context.marked.endsWith(']') && getLength(getValue(context, target)) === 0);
      return (
        isEmpty &&
        `\`${target}\` is empty here, so there is no item to get. Fill it first, or test it with \`if ${target}:\`.`
      );
    },
  },
  {
    title: 'Position past the end',
    lessonId: 'length-and-indexing',
    pattern: OUT_OF_RANGE,
    explain: (context) => {
      if (context.lineNumber === 0)
        return 'The check asked for an item that your result does not have. Make sure that the result holds every item that the task describes.';
      const [target, index] = splitLookup(context);
      const value = getValue(context, target);
      const length = getLength(value);
      const position = getValue(context, index)?.valueText ?? index;
      const request =
        position === index ? `\`${index}\`` : `\`${index}\`, which is \`${position}\`,`;
      const cause =
        length === undefined
          ? `Position ${request} is outside \`${target}\`, whose positions start at \`0\` and end one below its length.`
          : `\`${target}\` has ${formatCount(length, value?.typeName === 'str' ? 'character' : 'item')}, counted from \`0\`, so the last position is \`${length - 1}\` and ${request} is out of reach.`;
      return `${cause} ${getIndexAdvice(context, target, index)}`;
    },
  },
  {
    title: 'Placeholder has no value',
    lessonId: 'f-strings',
    typePattern: /^(?:Index|Key)Error$/,
    explain: ({ marked, error }) =>
      /\.format$/.test(splitTrailer(marked)[0]) &&
      (error.typeName === 'KeyError'
        ? `The placeholder \`{${error.message.slice(1, -1)}}\` needs a value with that name in \`.format()\`. Pass \`${error.message.slice(1, -1)}=…\`, or use an f-string.`
        : 'This text has more `{}` placeholders than `.format()` has values. Give one value for each, counting from `0`.'),
  },
  {
    title: 'Item not in set',
    lessonId: 'sets',
    typePattern: /^KeyError$/,
    explain: ({ marked, error }) =>
      /\.remove$/.test(splitTrailer(marked)[0]) &&
      `\`${getReceiver(marked)}\` does not contain \`${formatValue(error.message)}\`. Use \`.discard()\`, which does nothing when the item is missing.`,
  },
  {
    title: 'Key written differently',
    lessonId: 'dictionaries',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const [target] = splitLookup(context);
      const key = context.error.message;
      const keys = listKeys(getValue(context, target));
      const [word, ...words] = [key, ...keys].map((text) =>
        text.replace(/^'|(?:\\n)?'$/g, '').trim(),
      );
      const similarWord =
        words.find((candidate) => candidate === word) ??
        findSimilarName(
          word ?? '',
          words.filter(
            (candidate) => candidate.length > 3 || countEdits(candidate, word ?? '') === 0,
          ),
        );
      const similarKey = similarWord && keys[words.indexOf(similarWord)];
      if (!similarKey) return null;
      const advice =
        similarKey.startsWith("'") === key.startsWith("'")
          ? 'A key must match exactly, including capitals and spaces.'
          : 'Text and numbers are different keys, so convert with `int()` or `str()`.';
      return `\`${target}\` has the key \`${formatValue(similarKey)}\`, but not \`${formatValue(key)}\`. ${advice}`;
    },
  },
  {
    title: 'No starting value',
    lessonId: 'counting-things',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const { after, before, marked, error } = context;
      const [target, index] = splitLookup(context);
      const cause = `\`${target}\` has no key \`${formatValue(error.message)}\` yet, so there is nothing to add to.`;
      if (after.startsWith('.append('))
        return `${cause} Write \`${target}.setdefault(${index}, [])${after}\`.`;
      const update =
        captureGroups(after, /^ *([-+])= *(.+)/)
          .join(' ')
          .trim() ||
        (before.startsWith(`${marked} =`) && after.trim());
      return (
        update &&
        `${cause} Start from a default: \`${marked} = ${target}.get(${index}, 0) ${update}\`.`
      );
    },
  },
  {
    title: 'Key not found',
    lessonId: 'missing-keys',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const key = context.error.message;
      if (context.lineNumber === 0)
        return `The check looked for the key \`${formatValue(key)}\`, but your dictionary does not have it. Use exactly the keys that the task describes.`;
      const [target, index] = splitLookup(context);
      if (target === 'random')
        return 'A dictionary has no numbered positions to pick from. Turn its keys into a list first with `list()`.';
      if (context.marked.endsWith(')') && !context.marked.includes('.pop(')) return null;
      const value = getValue(context, target);
      const keys = listKeys(value);
      const cause = `\`${target}\` has no key \`${formatValue(key)}\``;
      if (value?.valueText.startsWith('<class'))
        return {
          message: `\`${target}\` has no member called \`${formatValue(key)}\`. The name must match exactly, including capitals.`,
          lessonId: 'enums-and-match',
        };
      if (/^-?\d+$/.test(key) && keys[0]?.startsWith("'"))
        return `${cause}. A dictionary is looked up by key, not by position or value, as in \`${target}[${formatValue(keys[0])}]\`.`;
      if (value?.valueText.replace(/\}$/, ',').includes(`: ${key},`) && key.startsWith("'"))
        return `${cause}: that is one of its values. Square brackets only look up keys, so loop over \`.items()\` to search the values.`;
      const knownKeys =
        keys.length > 0 && keys.length <= 4 && !keys.includes('…')
          ? `, only ${formatNames(keys.map(formatValue))}`
          : '';
      return `${cause}${knownKeys}. Test first with \`if ${index} in ${target}:\`${/^del |\.pop\(/.test(context.line) ? '' : `, or use \`${target}.get(${index})\``}.`;
    },
  },
];
