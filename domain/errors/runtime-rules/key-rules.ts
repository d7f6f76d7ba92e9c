import {
  captureGroups,
  getReceiver,
  isName,
  splitItems,
  splitLookup,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import { formatNames, formatValue, getValue } from '@/domain/errors/values';

/** Missing keys and placeholders. */
export const KEY_RULES: ErrorRule[] = [
  {
    title: 'Placeholder has no value',
    entryId: 'str-format',
    typePattern: /^(?:Index|Key)Error$/,
    explain: ({ marked, error }) =>
      /\.format$/.test(splitTrailer(marked)[0]) &&
      (error.typeName === 'KeyError'
        ? `The placeholder \`{${error.message.slice(1, -1)}}\` needs a value with that name in \`.format()\`. Pass \`${error.message.slice(1, -1)}=…\`, or use an f-string.`
        : 'This text has more `{}` placeholders than `.format()` has values. Give one value for each, counting from `0`.'),
  },
  {
    title: 'Item not in set',
    entryId: 'set-remove',
    typePattern: /^KeyError$/,
    explain: ({ marked, error }) =>
      /\.remove$/.test(splitTrailer(marked)[0]) &&
      `\`${getReceiver(marked)}\` does not contain \`${formatValue(error.message)}\`. Use \`.discard()\`, which does nothing when the item is missing.`,
  },
  {
    title: 'Key written differently',
    entryId: 'key-error',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const [target] = splitLookup(context.marked);
      const key = context.error.message;
      const keys = getValue(context, target)?.keys ?? [];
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
    entryId: 'dict-get',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const { after, before, marked, error } = context;
      const [target, index] = splitLookup(context.marked);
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
    entryId: 'key-error',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const key = context.error.message;
      if (context.lineNumber === 0)
        return `The check looked for the key \`${formatValue(key)}\`, but your dictionary does not have it. Use exactly the keys that the task describes.`;
      const [target, index] = splitLookup(context.marked);
      if (key.startsWith('slice('))
        return 'A dictionary cannot be sliced, so a colon does not work in its square brackets. Put one key there, and store a value with `=`.';
      const parts = splitItems(index);
      const isFlat = /^\{[^{[(]*$/.test(getValue(context, target)?.valueText ?? '');
      if (parts.length === 2 && isFlat)
        return `Square brackets take one key and no default. For a default, write \`${target}.get(${index})\`.`;
      if (parts.length > 1 && !getValue(context, target)?.valueText.startsWith('{('))
        return `The comma makes \`${index}\` one combined key, which \`${target}\` does not have. To go inside a nested dictionary, write \`${target}[${parts.join('][')}]\`.`;
      if (target === 'random')
        return 'A dictionary has no numbered positions to pick from. Turn its keys into a list first with `list()`.';
      if (context.marked.endsWith(')') && !context.marked.includes('.pop(')) return null;
      const value = getValue(context, target);
      const keys = value?.keys ?? [];
      const cause = `\`${target}\` has no key \`${formatValue(key)}\``;
      const word = key.slice(1, -1);
      if (
        /^["']/.test(index) &&
        isName(word) &&
        keys.includes(getValue(context, word)?.valueText ?? '')
      )
        return `${cause}. To use the variable, leave out the quotes: \`${target}[${word}]\`.`;
      if (value?.valueText.startsWith('<class'))
        return {
          message: `\`${target}\` has no member called \`${formatValue(key)}\`. The name must match exactly, including capitals.`,
          entryId: 'match',
        };
      if (/^-?\d+$/.test(key) && keys[0]?.startsWith("'"))
        return `${cause}. A dictionary is looked up by key, not by position or value, as in \`${target}[${formatValue(keys[0])}]\`.`;
      if (value?.valueText.replace(/\}$/, ',').includes(`: ${key},`) && key.startsWith("'"))
        return `${cause}: that is one of its values. Square brackets only look up keys, so loop over \`.items()\` to search the values.`;
      const knownKeys =
        keys.length > 0 && keys.length <= 4 ? `, only ${formatNames(keys.map(formatValue))}` : '';
      const keyText = parts.length > 1 ? `(${index})` : index;
      return `${cause}${knownKeys}. Test first with \`if ${keyText} in ${target}:\`${/^del |\.pop\(/.test(context.line) ? '' : `, or use \`${target}.get(${keyText})\``}.`;
    },
  },
];
