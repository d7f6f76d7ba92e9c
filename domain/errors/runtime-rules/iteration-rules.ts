import { captureGroups, splitItems } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { describeOperandOfType, findOperand } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { getOrigin } from '@/domain/errors/value-origins';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isClassName,
  isNumberType,
} from '@/domain/errors/values';

const STAR_ADVICE = ' To collect the extra values in one name, put `*` before that name.';

/** Iterating, unpacking and hashing a value of the wrong type or length. */
export const ITERATION_RULES: ErrorRule[] = [
  {
    title: 'Comma instead of dot',
    entryId: 'dot-notation',
    pattern: /unpack/,
    explain: ({ marked }) =>
      /^self,/.test(marked) &&
      `A comma makes \`${marked}\` two separate names. Use a dot: \`${marked.replace(/, */, '.')}\`.`,
  },
  {
    title: 'Dictionary loop needs items()',
    entryId: 'dict-items',
    pattern: /unpack/,
    explain: (context) => {
      const iterable = context.operands[0]?.text ?? '';
      const [sortedName] = captureGroups(getOrigin(context, iterable), /^sorted\((\w+)\)$/);
      const source = sortedName || iterable.replace(/\.(?:keys|values)\(\)$/, '');
      return (
        /\bfor /.test(context.before) &&
        /dict|Counter/.test(getTypeName(context, source)) &&
        `This loop gets one thing at a time from the dictionary. To get each key with its value, loop over \`${source}.items()\`.`
      );
    },
  },
  {
    title: 'Only one value',
    entryId: 'unpacking',
    pattern: /^cannot unpack non-iterable (\S+) object/,
    explain: ({ before, marked, operands: [source] }, typeName) => {
      if (!marked) return null;
      const cause = `\`${marked}\` expects several values, but gets only ${describeType(typeName)}.`;
      if (!source || !/\bfor /.test(before)) return `${cause} Give one value for each name.`;
      return `${cause} Use one loop variable, or \`enumerate(${source.text.replace(/^range\(len\((.+)\)\)$/, '$1')})\` to get pairs.`;
    },
  },
  {
    title: 'Names and values differ',
    entryId: 'unpacking',
    pattern: /^(?:too many|not enough) values to unpack \(expected ([\w ]+)(?:, got (\d+))?/,
    explain: (context, expectedCount, givenCount) => {
      const source = context.operands[0]?.text ?? '';
      const isLoop = /\bfor /.test(context.before);
      const cause = `${context.marked ? `\`${context.marked}\`` : 'The check'} needs ${expectedCount} values, but got ${givenCount || 'more'}.`;
      const starAdvice =
        context.marked && context.error.message.startsWith('too many') ? STAR_ADVICE : '';
      if (getOrigin(context, source).includes('.split(') && !isLoop)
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
    title: 'Nothing to go through',
    entryId: 'iterable',
    pattern: /^'(.+)' object is not (iterable|reversible)/,
    explain: (context, typeName, protocol) => {
      const { marked, callee, operands } = context;
      const expression = findOperand(context, typeName);
      const cause = `${describeOperandOfType(context, typeName)}, which has no ${protocol === 'reversible' ? 'order of items to reverse' : 'items to go through'}.`;
      const [counter] = captureGroups(marked, /^(\w+) *\+= *1$/);
      if (getValue(context, counter)?.length === 0)
        return `\`${counter}\` starts as a list, so \`1\` cannot be added to it. To count, start with \`${counter} = 0\`.`;
      if (/\+=|\.extend\(/.test(marked))
        return `${cause} To add one item to a list, use \`.append(${expression})\`.`;
      if (isClassName(typeName))
        return `${cause} Use a list inside it, or give the class an \`__iter__\` method.`;
      if (/^(?:any|all)$/.test(callee) && typeName === 'bool')
        return `${cause} \`${callee}()\` needs one test for each item, as in \`${callee}(item > 0 for item in items)\`.`;
      if (isNumberType(typeName) && expression) {
        if (expression === marked)
          return `${cause} To count, write \`range(${typeName === 'int' ? marked : `int(${marked})`})\`.`;
        if (/^(?:max|min)$/.test(callee))
          return `\`${callee}()\` was given only one number, \`${expression}\`, so it has nothing to compare. Give it a list, or several values with commas between them.`;
        if (callee === 'sum')
          return operands.length > 1
            ? `${cause} Put the values in a list: \`sum([${operands.map(({ text }) => text).join(', ')}])\`.`
            : `${cause} Give \`sum()\` a whole list, or leave it out and add with \`+\`.`;
      }
      return `${cause} Use a list or some text here.`;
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
      `${describeExpression(context, context.operands[1]?.text ?? '', typeName)}, but \`in\` needs text or a collection on its right. ${isClassName(typeName) ? 'Search one of its attributes, or give the class a `__contains__` method.' : 'Make that value a list, or use `==` to compare two values.'}`,
  },
  {
    title: 'Searching text for non-text',
    entryId: 'in',
    pattern: /^'in <string>' requires string as left operand, not (\S+)/,
    explain: (context, typeName) =>
      `${describeOperandOfType(context, typeName)}, but \`in\` can only look for text inside text. ${isNumberType(typeName) ? `Write \`str(${findOperand(context, typeName)})\`.` : 'Test one item at a time, or swap the two sides.'}`,
  },
  {
    title: 'Not an iterator',
    entryId: 'next',
    pattern: /^'(.+)' object is not an iterator/,
    explain: (context, typeName) =>
      `${describeExpression(context, context.argument, typeName)}, but \`next()\` needs an iterator. Make one with \`iter()\` first, and call \`next()\` on that.`,
  },
  {
    title: 'Changeable value as key',
    entryId: 'hashable',
    pattern: /(?:as a (dict key|set element).*)?unhashable type: '(.+?)'/,
    explain: (_, role, typeName) => {
      const cause = `${role === 'set element' ? 'An item of a set' : 'A key'} must be a value that cannot change, so it cannot be ${describeType(typeName)}.`;
      return `${cause} ${isClassName(typeName) ? 'Give the class a `__hash__` method, or use `@dataclass(frozen=True)`.' : 'Use a single item from it, or a tuple.'}`;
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
