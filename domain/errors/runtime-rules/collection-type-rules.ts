import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  listArguments,
  splitItems,
  splitOperands,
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
} from '@/domain/errors/values';

function findNonIterable(context: ErrorContext, typeName: string): string {
  const { marked } = context;
  if (marked.includes('+=')) return splitOperands(marked, '+')[1];
  const [callee] = splitTrailer(marked);
  const isConsumer =
    /^(?:sum|max|min|list|tuple|set|dict|sorted|enumerate|zip|any|all|map|filter|reversed|iter|Counter)$|\.(?:extend|update|writelines)$/.test(
      callee,
    );
  if (!isConsumer) return marked;
  return (
    listArguments(marked).find((text) => getTypeName(context, text) === typeName) ??
    getFirstArgument(marked)
  );
}

/** Returns the value that is indexed, directly or by a library function that receives it. */
function getSubscriptTarget({ marked }: ErrorContext): string {
  return marked.endsWith(']') ? splitTrailer(marked)[0] : getFirstArgument(marked);
}

/** Indexing, iterating, unpacking and hashing a value of the wrong type. */
export const COLLECTION_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Comma and square brackets',
    lessonId: 'slicing-strings',
    pattern: /indices must be integers.*not '?tuple/,
    explain: ({ marked }) => {
      const [target, index] = splitTrailer(marked);
      const parts = splitItems(index);
      if (target.startsWith('['))
        return {
          message: `A comma is missing between \`${target}\` and \`[${index}]\`. Add one so that they are two separate lists.`,
          lessonId: 'grids',
        };
      return (
        parts.length > 1 &&
        `A comma does not work between these square brackets. Write \`${target}[${parts.join(':')}]\` for a slice, or \`${target}[${parts.join('][')}]\` for an item inside an item.`
      );
    },
  },
  {
    title: 'Position must be whole',
    lessonId: 'length-and-indexing',
    pattern: /^(list|tuple|string|range) indices must be integers.*not '?(\w+)/,
    explain: (context, container, indexType) => {
      const [target, index] = splitTrailer(context.marked);
      const containerType = container === 'string' ? 'str' : container;
      const cause = `${describeExpression(context, index, indexType)}, but a position must be a whole number.`;
      const loopSource = findLoopSource(context, index);
      if (loopSource && loopSource === target)
        return {
          message: `\`for ${index} in ${target}\` gives you the items themselves, not their positions. Use \`${index}\` on its own instead of \`${context.marked}\`.`,
          lessonId: 'looping-with-enumerate',
        };
      if (indexType === 'float')
        return `${cause} Divide with \`//\` instead of \`/\`, or use \`int()\`.`;
      if (indexType !== 'str') return `${cause} Check what is between the square brackets.`;
      if (/^.-?\d+.$/.test(getValue(context, index)?.valueText ?? '') || index.startsWith('input('))
        return `${cause} Write \`${target}[int(${index})]\`.`;
      const source = findLoopSource(context, target);
      if (getTypeName(context, source) === 'dict')
        return {
          message: `Looping over \`${source}\` gives its keys, so \`${target}\` is only text. Use \`${source}[${target}]\` for the value, or loop over \`${source}.values()\`.`,
          lessonId: 'looping-over-items',
        };
      return {
        message: `${describeExpression(context, target, containerType)}, which has numbered positions, not keys like a dictionary. Use a position such as \`[0]\`${containerType === 'str' ? ', or check that this is the value you meant' : ' to get an item first'}.`,
        lessonId: 'nested-data',
      };
    },
  },
  {
    title: 'Slice needs whole numbers',
    lessonId: 'slicing-strings',
    pattern: /^slice indices must be integers/,
    explain: ({ marked }) =>
      marked.endsWith(')')
        ? `In \`${marked}\`, any value after the first is read as a position. Look for one thing at a time.`
        : `The positions in \`${marked}\` must be whole numbers. Divide with \`//\` instead of \`/\`, and convert text with \`int()\`.`,
  },
  {
    title: 'Value cannot be changed',
    lessonId: 'tuples',
    pattern: /^'(str|tuple|range)' object (?:does not|doesn't) support item/,
    explain: (context, typeName) => {
      const target = getSubscriptTarget(context);
      const cause = `${describeExpression(context, target, typeName)}, and ${describeType(typeName)} cannot be changed once it is made.`;
      return typeName === 'str' && context.marked.endsWith(']')
        ? {
            message: `${cause} Build new text instead, with slices and \`+\` or with \`.replace()\`.`,
            lessonId: 'slicing-strings',
          }
        : `${cause} Use a list if the items need to change.`;
    },
  },
  {
    title: 'Value has no positions',
    lessonId: 'length-and-indexing',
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
          lessonId: 'objects-everywhere',
        };
      if (/^[A-Z]/.test(typeName) && typeName !== 'DictReader')
        return {
          message: `${cause} Use a dot for an attribute, or give the class a \`__${isAssignment ? 'set' : 'get'}item__\` method.`,
          lessonId: 'containers',
        };
      if (typeName === 'module') return `${cause} Use a dot to reach something inside it.`;
      return {
        message: `${cause} Turn it into a list first with \`list(${target})\`${typeName === 'set' ? ', or write `{key: value}` if it should be a dictionary' : ''}.`,
        lessonId: typeName === 'set' ? 'sets' : 'lists',
      };
    },
  },
  {
    title: 'Only one value',
    lessonId: 'unpacking',
    pattern: /^cannot unpack non-iterable (\S+) object/,
    explain: (context, typeName) => {
      if (context.marked.startsWith('self,')) return null;
      const [source] = captureGroups(context.after, /^ in (.+?)(?:\.(?:values|keys)\(\))?[:\]}]?$/);
      const advice = source
        ? `Use one loop variable, or \`${getTypeName(context, source) === 'dict' ? `${source}.items()` : `enumerate(${source})`}\` to get pairs.`
        : 'Give one value for each name.';
      return `\`${context.marked}\` expects several values, but gets only ${describeType(typeName)}. ${advice}`;
    },
  },
  {
    title: 'Nothing to go through',
    lessonId: 'for-and-range',
    pattern: /^'(.+)' object is not (?:iterable|reversible)/,
    explain: (context, typeName) => {
      const expression = findNonIterable(context, typeName);
      const cause = `${describeExpression(context, expression, typeName)}, which has no ${context.error.message.endsWith('reversible') ? 'order of items to reverse' : 'items to go through'}.`;
      if (/\+=|\.extend\(/.test(context.marked))
        return {
          message: `${cause} To add one item to a list, use \`.append(${expression})\`.`,
          lessonId: 'changing-a-list',
        };
      if (/^[A-Z]/.test(typeName))
        return {
          message: `${cause} Use a list inside it, or give the class an \`__iter__\` method.`,
          lessonId: 'iterators-and-generators',
        };
      if (
        isNumberType(typeName) &&
        /\bin *\(?$/.test(context.before) &&
        expression === context.marked
      )
        return `${cause} To count, write \`range(${typeName === 'int' ? expression : `int(${expression})`})\`.`;
      const [callee, argumentList] = splitTrailer(context.marked);
      return {
        message: `${cause} ${callee === 'sum' && argumentList.includes(',') ? `Put the values in a list: \`sum([${argumentList}])\`.` : 'Use a list or some text here.'}`,
        lessonId: 'lists',
      };
    },
  },
  {
    title: 'Nothing to search in',
    lessonId: 'testing-text',
    pattern: /^argument of type '(.+)' is not/,
    explain: (context, typeName) =>
      `${describeExpression(context, splitOperands(context.marked, ' in ')[1], typeName)}, but \`in\` needs text or a collection on its right. ${/^[A-Z]/.test(typeName) ? 'Search one of its attributes, or give the class a `__contains__` method.' : 'To compare two values, use `==`.'}`,
  },
  {
    title: 'Not an iterator',
    lessonId: 'iterators-and-generators',
    pattern: /^'(.+)' object is not an iterator/,
    explain: (context, typeName) =>
      `${describeExpression(context, getFirstArgument(context.marked), typeName)}, but \`next()\` needs an iterator. Make one with \`iter()\` first, and call \`next()\` on that.`,
  },
  {
    title: 'Changeable value as key',
    lessonId: 'choosing-a-structure',
    pattern: /(?:as a (dict key|set element).*)?unhashable type: '(.+?)'/,
    explain: (_, role, typeName) => {
      const cause = `${role === 'set element' ? 'An item of a set' : 'A key'} must be a value that cannot change, so it cannot be ${describeType(typeName)}.`;
      return `${cause} ${/^[A-Z]/.test(typeName) ? 'Give the class a `__hash__` method, or use `@dataclass(frozen=True)`.' : 'Use a single item from it, or a tuple.'}`;
    },
  },
  {
    title: 'Dictionary needs pairs',
    lessonId: 'dictionaries',
    pattern: /dictionary update sequence element|^object is not iterable$/,
    explain:
      'A dictionary is built from pairs of a key and a value, and these items are not pairs. Write `{key: value}`, or pair two lists with `dict(zip(keys, values))`.',
  },
  {
    title: 'Several values needed',
    lessonId: 'unpacking',
    pattern:
      /after (\*\*?) must be an? \w+, not (\w+)|^(?:can only assign an|must assign) iterable/,
    explain: (_, stars, typeName) =>
      stars
        ? `\`${stars}\` spreads out ${stars === '*' ? 'a list' : 'a dictionary'}, but here it is in front of ${describeType(typeName)}. Remove the \`${stars}\`, or change the value.`
        : 'A slice stands for several items, so it can only be replaced by a list. Put the value in square brackets.',
  },
];
