import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  isName,
  splitItems,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findLoopSource } from '@/domain/errors/value-origins';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
  isNumericText,
} from '@/domain/errors/values';

/** Returns the value that is indexed, directly or by a library function that receives it. */
function getSubscriptTarget({ marked }: ErrorContext): string {
  return marked.endsWith(']') ? splitTrailer(marked)[0] : getFirstArgument(marked);
}

/** Indexing and slicing with a container or an index of the wrong type. */
export const COLLECTION_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Comma and square brackets',
    entryId: 'slicing',
    pattern: /indices must be integers.*not '?tuple/,
    explain: (context) => {
      const [target, index] = splitTrailer(context.marked);
      const parts = splitItems(index);
      if (target.startsWith('['))
        return {
          message: `A comma is missing between \`${target}\` and \`[${index}]\`. Add one so that they are two separate lists.`,
          entryId: 'grid',
        };
      if (parts.length > 1 && getValue(context, target)?.valueText.startsWith('[['))
        return {
          message: `Each position needs its own square brackets. Write \`${target}[${parts.join('][')}]\`.`,
          entryId: 'grid',
        };
      if (parts.length > 1 && getTypeName(context, target) === 'str')
        return `A slice has a colon between its positions, not a comma. Write \`${target}[${parts.join(':')}]\`.`;
      return (
        parts.length > 1 &&
        `A comma does not work between these square brackets. Write \`${target}[${parts.join(':')}]\` for a slice, or \`${target}[${parts.join('][')}]\` for an item inside an item.`
      );
    },
  },
  {
    title: 'Position must be whole',
    entryId: 'index',
    pattern: /^(list|tuple|string|range) indices must be integers.*not '?(\w+)/,
    explain: (context, container, indexType) => {
      const [target, index] = splitTrailer(context.marked);
      const containerType = container === 'string' ? 'str' : container;
      const cause = `${describeExpression(context, index, indexType)}, but a position must be a whole number.`;
      const loopSource = findLoopSource(context, index);
      if (loopSource && loopSource === target)
        return {
          message: `\`for ${index} in ${target}\` gives you the items themselves, not their positions. Use \`${index}\` on its own instead of \`${context.marked}\`.`,
          entryId: 'enumerate',
        };
      if (indexType === 'float')
        return `${cause} Divide with \`//\` instead of \`/\`, or use \`int()\`.`;
      if (indexType !== 'str') return `${cause} Check what is between the square brackets.`;
      if (/^.-?\d+.$/.test(getValue(context, index)?.valueText ?? '') || index.startsWith('input('))
        return `${cause} Write \`${target}[int(${index})]\`.`;
      if (/^'[[{]/.test(getValue(context, target)?.valueText ?? ''))
        return {
          message: `\`${target}\` looks like JSON, but it is still plain text, which has no keys. Turn it into data first with \`json.loads(${target})\`.`,
          entryId: 'json',
        };
      const itemText = isName(index) && getValue(context, index)?.valueText;
      const sequence = getValue(context, target);
      if (itemText && sequence?.typeName !== 'str' && sequence?.valueText.includes(itemText))
        return `${cause} To find where that item is, write \`${target}.index(${index})\`.`;
      const source = findLoopSource(context, target);
      if (/^(?:csv\.)?reader\(/.test(findAssignment(context, source)?.value ?? source))
        return {
          message: `\`csv.reader\` gives each row as a list, so \`${target}\` has no column names. Use \`csv.DictReader\` instead, or a position such as \`[0]\`.`,
          entryId: 'csv',
        };
      if (getTypeName(context, source) === 'dict')
        return {
          message: `Looping over \`${source}\` gives its keys, so \`${target}\` is only text. Use \`${source}[${target}]\` for the value, or loop over \`${source}.values()\`.`,
          entryId: 'dict-items',
        };
      return {
        message: `${describeExpression(context, target, containerType)}, which has numbered positions, not keys like a dictionary. Use a position such as \`[0]\`${containerType === 'str' ? ', or check that this is the value you meant' : ' to get an item first'}.`,
        entryId: 'key',
      };
    },
  },
  {
    title: 'Slice needs whole numbers',
    entryId: 'slicing',
    pattern: /^slice indices must be integers/,
    explain: (context) => {
      const { marked } = context;
      if (marked.endsWith(')'))
        return `In \`${marked}\`, any value after the first is read as a position. Look for one thing at a time.`;
      const [target, bounds] = splitTrailer(marked);
      const bound = splitItems(bounds, ':').find((text) => getTypeName(context, text) === 'str');
      if (!bound)
        return `The positions in \`${marked}\` must be whole numbers. Divide with \`//\` instead of \`/\`, and convert text with \`int()\`.`;
      const advice = isNumericText(context, bound)
        ? `Convert it with \`int(${bound})\``
        : `Get its position with \`${target}.index(${bound})\``;
      return `${describeExpression(context, bound, 'str')}, but a slice needs positions. ${advice}.`;
    },
  },
  {
    title: 'Value cannot be changed',
    entryId: 'immutable',
    pattern: /^'(str|tuple|range)' object (?:does not|doesn't) support item/,
    explain: (context, typeName) => {
      const target = getSubscriptTarget(context);
      const cause = `${describeExpression(context, target, typeName)}, and ${describeType(typeName)} cannot be changed once it is made.`;
      if (getValue(context, target)?.valueText.startsWith('\'{"'))
        return {
          message: `\`${target}\` is still JSON text, not a dictionary. Convert it first with \`json.loads(${target})\`.`,
          entryId: 'json',
        };
      return typeName === 'str' && context.marked.endsWith(']')
        ? {
            message: `${cause} Build new text instead, with slices and \`+\` or with \`.replace()\`.`,
            entryId: 'slicing',
          }
        : `${cause} Use a list if the items need to change.`;
    },
  },
  {
    title: 'Value has no positions',
    entryId: 'index',
    pattern: /^'(.+)' object (?:is not subscriptable|(?:does not|doesn't) support (item))/,
    explain: (context, typeName, isAssignment) => {
      const target = getSubscriptTarget(context);
      const cause = `${describeExpression(context, target, typeName)}, which has no positions to pick from.`;
      if (isNumberType(typeName) || typeName === 'bool') {
        if (target.endsWith(']')) return `${cause} There is one pair of square brackets too many.`;
        return `${cause} Check whether it should be a list${isAssignment ? '' : `, or use \`str(${target})\` to get at its digits`}.`;
      }
      const [attribute] = captureGroups(unmaskText(context.marked), /\[["']([A-Za-z_]\w*)["']\]$/);
      if (attribute && /^(?!DictReader)[A-Z]|^module$/.test(typeName))
        return {
          message: `\`${target}\` is ${describeType(typeName)}, not a dictionary, so it takes a dot. Write \`${target}.${attribute}\`.`,
          entryId: 'object',
        };
      if (/^[A-Z]/.test(typeName) && typeName !== 'DictReader')
        return {
          message: `${cause} Use a dot for an attribute, or give the class a \`__${isAssignment ? 'set' : 'get'}item__\` method.`,
          entryId: 'dunder-len',
        };
      if (typeName === 'module') return `${cause} Use a dot to reach something inside it.`;
      return {
        message: `${cause} Turn it into a list first with \`list(${target})\`${typeName === 'set' ? ', or write `{key: value}` if it should be a dictionary' : ''}.`,
        entryId: typeName === 'set' ? 'set' : 'list-literal',
      };
    },
  },
];
