import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  isName,
  listArguments,
  maskBrackets,
  splitOperands,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { isFromInput } from '@/domain/errors/value-origins';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

/** Returns the argument of the failing call that has the type `typeName`, or an empty string. */
function findArgument(context: ErrorContext, typeName: string): string {
  const argumentTexts = listArguments(context.marked).map((text) =>
    text.replace(/^\w+ *=(?!=) */, ''),
  );
  const unknownTexts = argumentTexts.filter(
    (text) => !getValue(context, text) && !/^len\(_*\)$/.test(maskBrackets(text)),
  );
  const knownTexts = argumentTexts.filter((text) => getTypeName(context, text) === typeName);
  const isLastAtFault = /(?:round|split|replace|open)$/.test(splitTrailer(context.marked)[0]);
  return (
    (isLastAtFault ? knownTexts.pop() : knownTexts[0]) ??
    (unknownTexts.length === 1 ? (unknownTexts[0] ?? '') : '')
  );
}

function describeArgument(context: ErrorContext, typeName: string): string {
  return describeExpression(context, findArgument(context, typeName), typeName);
}

function describeCallee({ marked }: ErrorContext): string {
  const [name] = captureGroups(splitTrailer(marked)[0], /\b(\w+)$/);
  return name ? `\`${name}()\`` : 'this';
}

/** Built-in functions and methods that receive a value of the wrong type. */
export const ARGUMENT_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Whole number needed',
    lessonId: 'converting-types',
    pattern: /^'(.+)' object cannot be interpreted as an integer/,
    explain: (context, typeName) => {
      const argument = findArgument(context, typeName);
      const callee = describeCallee(context);
      const cause = `${describeArgument(context, typeName)}, but ${callee} needs a whole number there.`;
      if (callee === '`pop()`' && typeName === 'str' && !isFromInput(context, argument))
        return {
          message: `${cause} To remove an item by its value, use \`.remove(${argument})\`.`,
          lessonId: 'changing-a-list',
        };
      if (callee === '`insert()`')
        return {
          message: `${cause} The position comes first, as in \`.insert(0, item)\`.`,
          lessonId: 'changing-a-list',
        };
      if (callee === '`open()`') return `${cause} Name the setting: \`encoding=${argument}\`.`;
      if (/date/.test(callee))
        return {
          message: `${cause} Give the year, month and day as numbers, or read text with \`date.fromisoformat()\`.`,
          lessonId: 'datetime',
        };
      if (/split|replace/.test(callee))
        return `${cause} That last value is a count, so handle one piece of text per call.`;
      if (callee === '`round()`')
        return `${cause} It is the number of decimal places, as in \`round(price, 2)\`.`;
      if (/^-?\d*\.\d+$/.test(argument))
        return `${cause} Work in whole numbers, and scale the result afterwards if you need decimals.`;
      if (typeName === 'float')
        return `${cause} Use \`int(${argument})\`, or divide with \`//\` instead of \`/\`.`;
      const valueText = getValue(context, argument)?.valueText;
      if (typeName === 'str' && (!valueText || /^.\d+.$/.test(valueText)))
        return `${cause} Convert it with \`int(${argument})\`.`;
      return callee === '`range()`'
        ? {
            message: `${cause} Use \`range(len(${argument}))\` for the positions, or loop over it without \`range\`.`,
            lessonId: 'for-and-range',
          }
        : `${cause} Check that it is the value you meant.`;
    },
  },
  {
    title: 'Converting a whole collection',
    lessonId: 'converting-types',
    pattern: /^(int|float)\(\) argument must be .*not '(.+)'/,
    explain: (context, name, typeName) => {
      const advice = /^(?:list|tuple|set|map|generator)$/.test(typeName)
        ? `Convert each item: \`[${name}(item) for item in ${findArgument(context, typeName) || 'items'}]\`.`
        : 'Pick out the part that holds the number.';
      return `${describeArgument(context, typeName)}, but \`${name}()\` converts one piece of text or one number. ${advice}`;
    },
  },
  {
    title: 'Converting two values',
    lessonId: 'converting-types',
    pattern:
      /^int\(\) (?:can't convert non-string with explicit base|base must be)|^str\(\) argument 'encoding'|^decoding (?:str is not|to str)/,
    explain: (context) =>
      `${describeCallee(context)} converts one value at a time, and reads a second one as a setting. Convert each value in a call of its own.`,
  },
  {
    title: 'join needs text items',
    lessonId: 'split-and-join',
    pattern: /^sequence item (\d+): expected str instance, (\S+) found/,
    explain: ({ marked }, index, typeName) =>
      `\`join()\` only joins text, but the item at position ${index} is ${describeType(typeName)}. Convert the items: \`.join(str(item) for item in ${isName(getFirstArgument(marked)) ? getFirstArgument(marked) : 'items'})\`.`,
  },
  {
    title: 'join needs a list',
    lessonId: 'split-and-join',
    pattern: /^can only join an iterable/,
    explain: ({ marked }) =>
      `\`join()\` needs a list of text, and \`${getFirstArgument(marked)}\` is not one. ${/\.(?:sort|reverse)\(/.test(marked) ? 'That method changes the list and gives `None`, so call it on the line before.' : 'Check what it holds, and pass a list.'}`,
  },
  {
    title: 'Value has no length',
    lessonId: 'length-and-indexing',
    pattern: /^object of type '(.+)' has no len/,
    explain: (context, typeName) => {
      const argument = getFirstArgument(context.marked);
      const cause = `${describeExpression(context, argument, typeName)}, which has no length.`;
      if (isNumberType(typeName))
        return `${cause} Use the number as it is, or count its digits with \`len(str(${argument}))\`.`;
      if (typeName === 'bool')
        return `${cause} Close the brackets of \`len()\` before the comparison.`;
      if (/^[A-Z]/.test(typeName))
        return {
          message: `${cause} Give the class a \`__len__\` method, or measure one of its attributes.`,
          lessonId: 'containers',
        };
      return `${cause} Collect its items first: \`len(list(${argument}))\`.`;
    },
  },
  {
    title: 'Wrong json function',
    lessonId: 'json',
    pattern: /^the JSON object must be str, bytes or bytearray, not (\w+)/,
    explain: (_, typeName) =>
      `\`json.loads()\` reads text, but was given ${describeType(typeName)}. ${typeName === 'TextIOWrapper' ? 'For a file, use `json.load()` without the s.' : 'To turn data into JSON text, use `json.dumps()`.'}`,
  },
  {
    title: 'File name needed',
    lessonId: 'reading-a-file',
    pattern: /^expected str, bytes or os.PathLike object, not (\S+)/,
    explain: (context, typeName) =>
      `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs the name of a file. Give it text, such as \`"notes.txt"\`.`,
  },
  {
    title: 'Text and bytes mixed',
    lessonId: 'missing-files-and-encodings',
    pattern:
      /^a bytes-like object is required, not 'str'|must be str, not bytes|^can't concat str to bytes|^Strings must be encoded/,
    explain:
      'Text and raw bytes cannot be mixed. Convert with `.encode()` or `.decode()`, or leave the `b` out of the mode if this is a text file.',
  },
  {
    title: 'Number needed',
    lessonId: 'converting-types',
    pattern:
      /^(?:must be real number, not |bad operand type for abs\(\): '|type (?=\S+ doesn't define __))(\w+)/,
    explain: (context, typeName) =>
      `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs a number. ${typeName === 'str' ? `Convert it with \`float(${findArgument(context, typeName)})\`.` : 'Give it one number at a time, and write decimals with a dot.'}`,
  },
  {
    title: 'Searching text for non-text',
    lessonId: 'testing-text',
    pattern: /^'in <string>' requires string as left operand, not (\S+)/,
    explain: (context, typeName) => {
      const [item] = splitOperands(context.marked.replace(' not in ', ' in '), ' in ');
      return `${describeExpression(context, item, typeName)}, but \`in\` can only look for text inside text. ${isNumberType(typeName) ? `Write \`str(${item})\`.` : 'Test one item at a time, or swap the two sides.'}`;
    },
  },
  {
    title: 'Text needed',
    lessonId: 'converting-types',
    typePattern: /^TypeError$/,
    pattern:
      /must be (?:str|string|None or a string|str or None|str or a tuple of str|a unicode character), not '?(\w+)|^expected string or bytes-like object, got '(\w+)|expected string of length 1, but (\w+) found|strip arg must be/,
    explain: (context, ...typeNames) => {
      const typeName =
        typeNames.find(Boolean) ?? getTypeName(context, getFirstArgument(context.marked));
      const advice = /^(?:list|tuple|set)$/.test(typeName)
        ? 'Pass one item at a time, or `join` the items first.'
        : `Convert it with \`str(${findArgument(context, typeName)})\`.`;
      return `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs text. ${advice}`;
    },
  },
  {
    title: 'One character needed',
    lessonId: 'looping-over-text',
    pattern:
      /^ord\(\) expected a character|must be exactly one character|must be a (?:1-character|unicode character)/,
    explain: (context) =>
      `${describeCallee(context)} needs exactly one character here, and this text has a different length. Pass a single character.`,
  },
  {
    title: 'isinstance needs a type',
    lessonId: 'objects-everywhere',
    pattern: /^(isinstance|issubclass)\(\) arg (\d) must be a/,
    explain: ({ marked }, name, position) =>
      `\`${listArguments(marked)[Number(position) - 1] ?? ''}\` is not a type, and \`${name}()\` needs one there. Use a bare class name such as \`int\`, or several in round brackets.`,
  },
  {
    title: 'Function needed',
    lessonId: 'collections',
    pattern: /^first argument must be callable/,
    explain: (context) =>
      `${describeCallee(context)} needs a function that makes the value, not the value itself. Pass a name without brackets, such as \`int\` or \`list\`.`,
  },
  {
    title: 'Percent placeholders mismatch',
    lessonId: 'f-strings',
    pattern:
      /^not (?:all arguments converted|enough arguments for format)|^unsupported format character|^incomplete format|^%\w format: |^format requires a mapping/,
    explain:
      'The `%s` and `%d` placeholders in this text do not match the values after `%`. Give one value of the right type for each, in round brackets, or use an f-string.',
  },
];
