import type { ErrorContext } from '@/domain/errors/error-context';
import { getQuotedName, isName, splitItems } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import { findRepeatingLoop, findStatement, listBody, regex } from '@/domain/errors/statements';
import { findLoopSource, getOrigin } from '@/domain/errors/value-origins';
import { formatNames, formatValue, getValue, getValueText } from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

const POP_ADVICE = '`.pop()` takes a position; to remove by value, use `.remove()`.';

function getIndexAdvice(context: ErrorContext): string {
  const { target, argument: index, calleeName } = context;
  const loop = findRepeatingLoop(context.statement);
  if (calleeName === 'pop' && /^(?:max|min)\(/.test(index)) return POP_ADVICE;
  if (loop && findStatement(listBody(loop), regex`\b${target}\.(?:pop|remove)\(|^del ${target}\[`))
    return 'It gets shorter as the loop removes items, so build a new list instead.';
  if (calleeName === 'pop') return POP_ADVICE;
  if (index === `len(${target})`) return `For the last item, write \`${target}[-1]\`.`;
  if (loop && /<= *len\(/.test(loop.text))
    return `Use \`<\` instead of \`<=\` on line ${loop.lineNumber}.`;
  if (loop && /\+ *1$/.test(index))
    return 'To look one item ahead, stop the loop one step earlier.';
  const source = getOrigin(context, target);
  if (/^\d+$/.test(index) && source.includes('.split('))
    return `\`${source}\` gave fewer parts than that, so check the position and the separator.`;
  if (target === 'sys.argv') return 'No such argument was given, so check `len(sys.argv)` first.';
  if (findLoopSource(context, index).startsWith('range('))
    return `Keep the loop within \`range(len(${target}))\`.`;
  const isOnePastEnd = getValueText(context, index) === String(getValue(context, target)?.length);
  if (isOnePastEnd && isName(index) && !loop)
    return `If \`${index}\` counts from 1, write \`${target}[${index} - 1]\`.`;
  return `Check the position against \`len(${target})\` first.`;
}

/** `keyText` is the `repr` of a key. */
function normalizeKey(keyText: string): string {
  return keyText.replace(/^'|(?:\\n)?'$/g, '').trim();
}

/** Indexes and keys that a collection does not have. */
export const LOOKUP_RULES: ErrorRule[] = [
  {
    title: 'No slot to fill',
    entryId: 'list-append',
    pattern: /^list assignment index out of range/,
    explain: ({ line, marked, target }) =>
      target &&
      !line.startsWith('del ') &&
      `\`${marked}\` does not exist yet, and \`=\` can only replace an item that does. To add an item, use \`${target}.append(…)\`.`,
  },
  {
    title: 'Nothing in it',
    entryId: 'index-error',
    pattern: /^'?(pop.* empty)|index out of range/,
    explain: (context, emptyPop) =>
      context.target &&
      (emptyPop || getValue(context, context.target)?.length === 0) &&
      `\`${context.target}\` is empty here, so there is no item to get. Fill it first, or test it with \`if ${context.target}:\`.`,
  },
  {
    title: 'Position past the end',
    entryId: 'index-error',
    pattern: /index out of range/,
    explain: (context) => {
      const { target, argument: index, lineNumber } = context;
      if (lineNumber === 0)
        return 'The check asked for an item that your result does not have. Make sure that the result holds every item that the task describes.';
      if (!target || !index) return null;
      const { length, typeName } = getValue(context, target) ?? {};
      const position = getValueText(context, index) || index;
      const request = `\`${index}\`${position === index ? '' : `, which is \`${position}\`,`}`;
      const advice = getIndexAdvice(context);
      if (length === undefined)
        return `Position ${request} is outside \`${target}\`, whose positions start at \`0\` and end one below its length. ${advice}`;
      return position.startsWith('-')
        ? `Counting from the end, \`${target}\` only goes back to \`-${length}\`, so ${request} is out of reach. ${advice}`
        : `\`${target}\` has ${formatCount(length, typeName === 'str' ? 'character' : 'item')}, counted from \`0\`, so the last position is \`${length - 1}\` and ${request} is out of reach. ${advice}`;
    },
  },
  {
    title: 'Item not in set',
    entryId: 'set-remove',
    typePattern: /^KeyError$/,
    explain: ({ calleeName, target, error }) =>
      calleeName === 'remove' &&
      target &&
      `\`${target}\` does not contain \`${formatValue(error.message)}\`. Use \`.discard()\`, which does nothing when the item is missing.`,
  },
  {
    title: 'Key written differently',
    entryId: 'key-error',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const key = context.error.message;
      const keys = getValue(context, context.target)?.keys ?? [];
      const [word, words] = [normalizeKey(key), keys.map(normalizeKey)];
      const longWords = words.filter(({ length }) => length > 3);
      const similarWord =
        words.find((other) => countEdits(other, word) === 0) ?? findSimilarName(word, longWords);
      const similarKey = similarWord && keys[words.indexOf(similarWord)];
      if (!similarKey) return null;
      const cause = `\`${context.target}\` has the key \`${formatValue(similarKey)}\`, but not \`${formatValue(key)}\`.`;
      return similarKey.startsWith("'") === key.startsWith("'")
        ? `${cause} A key must match exactly, including capitals and spaces.`
        : `${cause} Text and numbers are different keys, so convert with \`int()\` or \`str()\`.`;
    },
  },
  {
    title: 'No starting value',
    entryId: 'dict-get',
    typePattern: /^KeyError$/,
    explain: ({ before, marked, after, target, argument, error }) => {
      if (!target) return null;
      const cause = `\`${target}\` has no key \`${formatValue(error.message)}\` yet, so there is nothing to add to.`;
      if (after.startsWith('.append('))
        return `${cause} Write \`${target}.setdefault(${argument}, [])${after}\`.`;
      return (
        (/^ *[-+]=/.test(after) || (after && before.startsWith(`${marked} =`))) &&
        `${cause} Start from a default: \`${marked} = ${target}.get(${argument}, 0) ${after.trim().replace(/^([-+])= */, '$1 ')}\`.`
      );
    },
  },
  {
    title: 'Key not found',
    entryId: 'key-error',
    typePattern: /^KeyError$/,
    explain: (context) => {
      const { target, argument, calleeName, error, line } = context;
      const key = formatValue(error.message);
      if (context.lineNumber === 0)
        return `The check looked for the key \`${key}\`, but your dictionary does not have it. Use exactly the keys that the task describes.`;
      if (key.startsWith('slice('))
        return 'A dictionary cannot be sliced, so a colon does not work in its square brackets. Put one key there, and store a value with `=`.';
      if (target === 'random')
        return 'A dictionary has no numbered positions to pick from. Turn its keys into a list first with `list()`.';
      if (!target || (calleeName && calleeName !== 'pop')) return null;
      const { keys = [], valueText = '', typeName } = getValue(context, target) ?? {};
      const parts = splitItems(argument);
      if (parts.length === 2 && /^\{[^{[(]*$/.test(valueText))
        return `Square brackets take one key and no default. For a default, write \`${target}.get(${argument})\`.`;
      if (parts.length > 1 && !keys[0]?.startsWith('('))
        return `The comma makes \`${argument}\` one combined key, which \`${target}\` does not have. To go inside a nested dictionary, write \`${target}[${parts.join('][')}]\`.`;
      if (typeName === 'EnumType')
        return `\`${target}\` has no member called \`${key}\`. The name must match exactly, including capitals.`;
      const cause = `\`${target}\` has no key \`${key}\``;
      if (keys.includes(getValueText(context, getQuotedName(argument))))
        return `${cause}. To use the variable, leave out the quotes: \`${target}[${getQuotedName(argument)}]\`.`;
      if (/^-?\d+$/.test(key) && keys[0]?.startsWith("'"))
        return `${cause}. A dictionary is looked up by key, not by position or value, as in \`${target}[${formatValue(keys[0])}]\`.`;
      if (key.startsWith('"') && regex`: ${error.message}[,}]`.test(valueText))
        return `${cause}: that is one of its values. Square brackets only look up keys, so loop over \`.items()\` to search the values.`;
      const knownKeys = keys.length <= 4 ? formatNames(keys.map(formatValue)) : '';
      const keyText = parts.length > 1 ? `(${argument})` : argument;
      return `${cause}${knownKeys && `, only ${knownKeys}`}. Test first with \`if ${keyText} in ${target}:\`${/^del |\.pop\(/.test(line) ? '' : `, or use \`${target}.get(${keyText})\``}.`;
    },
  },
];
