import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  listArguments,
  splitTrailer,
} from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

const ITERABLE_CONSUMER =
  /^(?:sum|max|min|list|tuple|set|dict|sorted|enumerate|zip|any|all|map|filter|reversed|iter|Counter)$|\.(?:extend|update|writelines)$/;

function findNonIterable(context: ErrorContext, typeName: string): string {
  const { marked } = context;
  if (context.error.node?.kind === 'AugAssign') return context.operands[1].text;
  const [callee] = splitTrailer(marked);
  const isConsumer = ITERABLE_CONSUMER.test(callee);
  if (!isConsumer) return marked;
  return (
    listArguments(marked).find((text) => getTypeName(context, text) === typeName) ??
    getFirstArgument(marked)
  );
}

/** Iterating, unpacking and hashing a value of the wrong type. */
export const ITERATION_RULES: ErrorRule[] = [
  {
    title: 'Only one value',
    entryId: 'unpacking',
    pattern: /^cannot unpack non-iterable (\S+) object/,
    explain: (context, typeName) => {
      if (context.marked.startsWith('self,')) return null;
      const [source] = captureGroups(context.after, /^ in (.+?)(?:\.(?:values|keys)\(\))?[:\]}]?$/);
      const advice = source
        ? `Use one loop variable, or \`${getTypeName(context, source) === 'dict' ? `${source}.items()` : `enumerate(${source.replace(/^range\(len\((.+)\)\)$/, '$1')})`}\` to get pairs.`
        : 'Give one value for each name.';
      return `\`${context.marked}\` expects several values, but gets only ${describeType(typeName)}. ${advice}`;
    },
  },
  {
    title: 'Nothing to go through',
    entryId: 'iterable',
    pattern: /^'(.+)' object is not (?:iterable|reversible)/,
    explain: (context, typeName) => {
      const expression = findNonIterable(context, typeName);
      const cause = `${describeExpression(context, expression, typeName)}, which has no ${context.error.message.endsWith('reversible') ? 'order of items to reverse' : 'items to go through'}.`;
      const [counter] = captureGroups(context.marked, /^(\w+) *\+= *1$/);
      if (getValue(context, counter)?.valueText === '[]')
        return {
          message: `\`${counter}\` starts as a list, so \`1\` cannot be added to it. To count, start with \`${counter} = 0\`.`,
          entryId: 'augmented-assignment',
        };
      if (/\+=|\.extend\(/.test(context.marked))
        return {
          message: `${cause} To add one item to a list, use \`.append(${expression})\`.`,
          entryId: 'list-append',
        };
      if (/^[A-Z]/.test(typeName))
        return {
          message: `${cause} Use a list inside it, or give the class an \`__iter__\` method.`,
          entryId: 'iterator',
        };
      if (
        isNumberType(typeName) &&
        /\bin *\(?$/.test(context.before) &&
        expression === context.marked
      )
        return `${cause} To count, write \`range(${typeName === 'int' ? expression : `int(${expression})`})\`.`;
      const [callee, argumentList] = splitTrailer(context.marked);
      if (/^(?:any|all)$/.test(callee) && typeName === 'bool')
        return {
          message: `${cause} \`${callee}()\` needs one test for each item, as in \`${callee}(item > 0 for item in items)\`.`,
          entryId: 'any',
        };
      if (/^(?:max|min)$/.test(callee) && isNumberType(typeName))
        return {
          message: `\`${callee}()\` was given only one number, \`${argumentList}\`, so it has nothing to compare. Give it a list, or several values with commas between them.`,
          entryId: 'abs',
        };
      if (callee === 'sum' && isNumberType(typeName) && !argumentList.includes(','))
        return {
          message: `${cause} Give \`sum()\` a whole list, or leave it out and add with \`+\`.`,
          entryId: 'sum',
        };
      return {
        message: `${cause} ${callee === 'sum' && argumentList.includes(',') ? `Put the values in a list: \`sum([${argumentList}])\`.` : 'Use a list or some text here.'}`,
        entryId: 'list-literal',
      };
    },
  },
  {
    title: 'Dash instead of range',
    entryId: 'chained-comparison',
    pattern: /^argument of type 'int' is not/,
    explain: matchLine([
      /^.*?\b(?!not )(\w+) in \(?(\d+) *- *(\d+)\b.*$/,
      '`$2-$3` is a subtraction, not a range of numbers. Write `$2 <= $1 <= $3`.',
    ]),
  },
  {
    title: 'Nothing to search in',
    entryId: 'in',
    pattern: /^argument of type '(.+)' is not/,
    explain: (context, typeName) =>
      `${describeExpression(context, context.operands[1].text, typeName)}, but \`in\` needs text or a collection on its right. ${/^[A-Z]/.test(typeName) ? 'Search one of its attributes, or give the class a `__contains__` method.' : 'Make that value a list, or use `==` to compare two values.'}`,
  },
  {
    title: 'Not an iterator',
    entryId: 'next',
    pattern: /^'(.+)' object is not an iterator/,
    explain: (context, typeName) =>
      `${describeExpression(context, getFirstArgument(context.marked), typeName)}, but \`next()\` needs an iterator. Make one with \`iter()\` first, and call \`next()\` on that.`,
  },
  {
    title: 'Changeable value as key',
    entryId: 'hashable',
    pattern: /(?:as a (dict key|set element).*)?unhashable type: '(.+?)'/,
    explain: (_, role, typeName) => {
      const cause = `${role === 'set element' ? 'An item of a set' : 'A key'} must be a value that cannot change, so it cannot be ${describeType(typeName)}.`;
      return `${cause} ${/^[A-Z]/.test(typeName) ? 'Give the class a `__hash__` method, or use `@dataclass(frozen=True)`.' : 'Use a single item from it, or a tuple.'}`;
    },
  },
  {
    title: 'Dictionary needs pairs',
    entryId: 'dict',
    pattern: /dictionary update sequence element|^object is not iterable$/,
    explain:
      'A dictionary is built from pairs of a key and a value, and these items are not pairs. Write `{key: value}`, or pair two lists with `dict(zip(keys, values))`.',
  },
  {
    title: 'Several values needed',
    entryId: 'argument-unpacking',
    pattern:
      /after (\*\*?) must be an? \w+, not (\w+)|^(?:can only assign an|must assign) iterable/,
    explain: (_, stars, typeName) =>
      stars
        ? `\`${stars}\` spreads out ${stars === '*' ? 'a list' : 'a dictionary'}, but here it is in front of ${describeType(typeName)}. Remove the \`${stars}\`, or change the value.`
        : 'A slice stands for several items, so it can only be replaced by a list. Put the value in square brackets.',
  },
];
