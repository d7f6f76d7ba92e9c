import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  isName,
  maskBrackets,
  splitOperands,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findAssignment } from '@/domain/errors/statements';
import { findLoopSource, isFromInput } from '@/domain/errors/value-origins';
import {
  describeExpression,
  formatValue,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

const INVALID_NUMBER =
  /^(?:invalid literal for (int)\(\) with base 10|could not convert string to float): (.+)/;

function getUnpackedSource({ line, after }: ErrorContext): string {
  return captureGroups(after, /^\)? in (.+?)[:\]}]$/)[0] || captureGroups(line, /= *(.+)/)[0];
}

export const VALUE_RULES: ErrorRule[] = [
  {
    title: 'Empty text as number',
    lessonId: 'validating-input',
    pattern: INVALID_NUMBER,
    explain: (_, name, text) =>
      /^'(?: |\\[nt])*'$/.test(text) &&
      `\`${name || 'float'}()\` was given blank text, such as an empty answer, an empty line or a space. Check that there is something in the text before you convert it.`,
  },
  {
    title: 'Decimal text in int()',
    lessonId: 'converting-types',
    pattern: INVALID_NUMBER,
    explain: (_, name, text) =>
      /^' *-?\d*\.\d+(?: |\\n)*'$/.test(text) &&
      `\`${name}()\` only reads whole numbers, and \`${formatValue(text)}\` has a decimal point. Use \`float()\` instead.`,
  },
  {
    title: 'Text is not numeric',
    lessonId: 'converting-types',
    pattern: INVALID_NUMBER,
    explain: (context, intName, text) => {
      const name = intName || 'float';
      const content = text.slice(1, -1);
      const cause = `\`${name}()\` cannot turn the text \`${formatValue(text)}\` into a number.`;
      const isLiteral = /^["']/.test(getFirstArgument(context.marked));
      if (isLiteral && isName(content) && getValue(context, content))
        return `${cause} To convert the variable, leave out the quotes: \`${name}(${content})\`.`;
      if (isLiteral && /[a-z].*[:?] *$/.test(content))
        return `${cause} Ask first and convert the answer: \`${name}(input(${formatValue(text)}))\`.`;
      if (/^-?[\d.]+(?:,? +-?[\d.]+)+|^\d+(?:,\d{1,2}){2,}$/.test(content))
        return {
          message: `${cause} It holds several numbers, so \`.split()\` it and convert each part.`,
          lessonId: 'split-and-join',
        };
      if (/^\d+,[\d,.]+$/.test(content))
        return `${cause} A number cannot contain a comma, so remove it, swap it for a dot, or split the text there.`;
      if (/\d/.test(content))
        return `${cause} Remove everything that is not part of the number first, for example with \`.replace()\` or \`.split()\`.`;
      const isAnswer = isFromInput(context, getFirstArgument(context.marked));
      return {
        message: `${cause} ${isAnswer ? 'Answer with digits, or check the answer before you convert it.' : 'Check that this is the value you meant, and skip anything that is not a number.'}`,
        lessonId: isAnswer ? 'validating-input' : undefined,
      };
    },
  },
  {
    title: 'Dictionary loop needs items()',
    lessonId: 'looping-over-items',
    pattern: /values to unpack/,
    explain: (context) => {
      const source = getUnpackedSource(context).replace(/\.(?:keys|values)\(\)$/, '');
      return (
        /\bfor /.test(context.before) &&
        /dict|Counter/.test(getTypeName(context, source)) &&
        `This loop gets one thing at a time from the dictionary. To get each key with its value, loop over \`${source}.items()\`.`
      );
    },
  },
  {
    title: 'Names and values differ',
    lessonId: 'unpacking',
    pattern: /^(?:too many|not enough) values to unpack \(expected ([\w ]+)(?:, got (\d+))?/,
    explain: (context, expectedCount, givenCount) => {
      const source = getUnpackedSource(context);
      const cause = `${context.marked ? `\`${context.marked}\`` : 'The check'} needs ${expectedCount} values, but got ${givenCount || 'more'}.`;
      if (source.includes('.split('))
        return `${cause} Check the separator, and how many parts \`${source}\` gives.`;
      if (isFromInput(context, source) || getTypeName(context, source) === 'str')
        return `${cause} Text unpacks letter by letter, so use \`.split()\` to get its words.`;
      if (/\bfor /.test(context.before))
        return `${cause} Use one name for each part of an item, \`enumerate()\` to number the items, or \`zip()\` to pair two lists.`;
      return `${cause} There must be exactly one value for each name.`;
    },
  },
  {
    title: 'Item not found',
    lessonId: 'searching-and-summing',
    typePattern: /^ValueError$/,
    pattern: /not in (?:list|tuple|deque|range)$|^substring not found/,
    explain: (context) => {
      const item = getFirstArgument(context.marked);
      const receiver = getReceiver(context.marked);
      const message = `\`${receiver}\` does not contain \`${formatValue(getValue(context, item)?.valueText ?? item)}\`. Test first with \`if ${item} in ${receiver}:\`.`;
      return context.error.message.startsWith('substring')
        ? { message, lessonId: 'finding-and-replacing' }
        : message;
    },
  },
  {
    title: 'Nothing to choose from',
    lessonId: 'truthy-values',
    pattern:
      /iterable argument is empty|^Cannot choose from an empty|requires at least \w+ data point|^no (?:median|mode) for empty|of empty iterable/,
    explain: ({ marked }) =>
      `\`${getFirstArgument(marked)}\` has too few items for \`${splitTrailer(marked)[0]}()\` to work with. Check that it is filled first, or handle the empty case with \`if\`.`,
  },
  {
    title: 'Number outside allowed range',
    lessonId: 'math-and-statistics',
    pattern:
      /^math domain error|^expected (a \w+) input|^expected a number in range|not defined for negative|must be (a non-negative) integer/,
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
    lessonId: 'split-and-join',
    pattern: /^empty separator/,
    explain: ({ marked }) =>
      `Text cannot be split on \`""\`. Use \`.split()\` for words, or \`list(${getReceiver(marked)})\` for single characters.`,
  },
  {
    title: 'Step of zero',
    lessonId: 'for-and-range',
    pattern: /^range\(\) arg 3 must not be zero|^slice step cannot be zero/,
    explain: ({ marked }) =>
      `The third number in \`${marked}\` is the step, and a step of \`0\` would never move. Use \`1\` to go forwards or \`-1\` to go backwards.`,
  },
  {
    title: 'Random range is empty',
    lessonId: 'random-numbers',
    pattern: /^empty range|^Sample larger than population/,
    explain: ({ marked, error }) =>
      error.message.startsWith('Sample')
        ? `\`${marked}\` asks for more items than there are. Ask for fewer, or use \`random.choices()\` to allow repeats.`
        : `\`${marked}\` has no numbers to pick from. Put the lower limit first and the higher one second.`,
  },
  {
    title: 'Format does not fit',
    lessonId: 'formatting-numbers',
    pattern:
      /^Unknown format code '(.)' for object of type '(\w+)'|^unsupported format string passed to (\w+)|^Cannot specify ',' with 's'|in string format specifier/,
    explain: (context, letter, codeType, otherType) => {
      const typeName = codeType || otherType || 'str';
      const [expression] = captureGroups(context.marked, /^\{(.+):/);
      const cause = `${describeExpression(context, expression, typeName)}, which ${letter ? `the format \`${letter}\`` : 'this format'} does not fit.`;
      if (typeName === 'str')
        return `${cause} Turn it into a number first with \`float(${expression})\` or \`int(${expression})\`.`;
      return `${cause} ${isNumberType(typeName) ? 'Use a format such as `.0f` or `.2f`.' : 'Format one number or one piece of text at a time.'}`;
    },
  },
  {
    title: 'Format written incorrectly',
    lessonId: 'formatting-numbers',
    pattern:
      /^Invalid format specifier|^Format specifier missing precision|^Precision not allowed|^Cannot specify|^Single '[{}]' encountered|before end of string|^unmatched '\{' in format/,
    explain: ({ marked }) =>
      `Python cannot read the format in \`${marked}\`. After the colon come alignment, width, comma and decimals, in that order: \`{price:>8,.2f}\`.`,
  },
  {
    title: 'Lists differ in length',
    lessonId: 'zip',
    pattern: /^zip\(\) argument \d+ is (?:shorter|longer)/,
    explain:
      'With `strict=True`, `zip()` needs collections of the same length, and these differ. Check for a missing or extra item.',
  },
  {
    title: 'Wrong digit for base',
    lessonId: 'converting-types',
    pattern: /^invalid literal for int\(\) with base (\d+): (.+)/,
    explain: (_, base, text) =>
      `The second value of \`int()\` is a number base, and \`${formatValue(text)}\` is not a number in base ${base}. For an ordinary number, leave the base out.`,
  },
  {
    title: 'Dividing by zero',
    lessonId: 'division-and-remainders',
    typePattern: /^(?:ZeroDivisionError|DivisionByZero)$/,
    explain: (context) => {
      const operator = maskBrackets(context.marked)
        .match(/\/\/|[/%]/g)
        ?.pop();
      const divisor = operator ? splitOperands(context.marked, operator)[1] : '';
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
