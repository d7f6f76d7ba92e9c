import type { ErrorContext } from '@/domain/errors/error-context';
import { isName } from '@/domain/errors/expressions';
import { describeCallee, describeOperandOfType, findOperand } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { findLoopVariable, isFromInput } from '@/domain/errors/value-origins';
import { describeType, getValueText, isClassName, isNumberType } from '@/domain/errors/values';

function getIntegerAdvice(context: ErrorContext, typeName: string): string {
  const { calleeName } = context;
  const argument = findOperand(context, typeName) || '…';
  if (calleeName === 'pop' && typeName === 'str' && !isFromInput(context, argument))
    return `To remove an item by its value, use \`.remove(${argument})\`.`;
  if (calleeName === 'insert') return 'The position comes first, as in `.insert(0, item)`.';
  if (calleeName === 'open') return `Name the setting: \`encoding=${argument}\`.`;
  if (calleeName === 'round') return 'It is the number of decimal places, as in `round(price, 2)`.';
  if (calleeName.includes('date'))
    return 'Give the year, month and day as numbers, or read text with `date.fromisoformat()`.';
  if (/split|replace/.test(calleeName))
    return 'That last value is a count, so handle one piece of text per call.';
  if (/^-?\d*\.\d+$/.test(argument))
    return 'Work in whole numbers, and scale the result afterwards if you need decimals.';
  if (typeName === 'float')
    return `Use \`int(${argument})\`, or divide with \`//\` instead of \`/\`.`;
  if (typeName === 'str' && /^(?:'\d+')?$/.test(getValueText(context, argument)))
    return `Convert it with \`int(${argument})\`.`;
  return calleeName === 'range'
    ? `Use \`range(len(${argument}))\` for the positions, or loop over it without \`range\`.`
    : 'Check that it is the value you meant.';
}

/** Built-in and library functions that receive a value of the wrong type. */
export const ARGUMENT_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Whole number needed',
    entryId: 'type-error',
    pattern: /^'(.+)' object cannot be interpreted as an integer/,
    explain: (context, typeName) =>
      `${describeOperandOfType(context, typeName)}, but ${describeCallee(context)} needs a whole number there. ${getIntegerAdvice(context, typeName)}`,
  },
  {
    title: 'Converting a whole collection',
    entryId: 'type-conversion',
    pattern: /^(int|float)\(\) argument must be .*not '(.+)'/,
    explain: (context, name, typeName) => {
      const advice = /^(?:list|tuple|set|map|generator)$/.test(typeName)
        ? `Convert each item: \`[${name}(item) for item in ${findOperand(context, typeName) || 'items'}]\`.`
        : 'Pick out the part that holds the number.';
      return `${describeOperandOfType(context, typeName)}, but \`${name}()\` converts one piece of text or one number. ${advice}`;
    },
  },
  {
    title: 'Converting two values',
    entryId: 'type-conversion',
    pattern:
      /^int\(\) (?:can't convert non-string with explicit base|base must be)|^str\(\) argument 'encoding'|^decoding (?:str is not|to str)/,
    explain: (context) =>
      `${describeCallee(context)} converts one value at a time, and reads a second one as a setting. Convert each value in a call of its own.`,
  },
  {
    title: 'join needs text items',
    entryId: 'str-join',
    pattern: /^sequence item (\d+): expected str instance, (\S+) found/,
    explain: (context, index, typeName) => {
      const items = context.argument;
      const cause = `\`join()\` only joins text, but the item at position ${index} is ${describeType(typeName)}.`;
      return typeName === 'list'
        ? `${cause} Join one inner list at a time in a loop: \`.join(${findLoopVariable(context, items) || 'row'})\`.`
        : `${cause} Convert the items: \`.join(str(item) for item in ${isName(items) ? items : 'items'})\`.`;
    },
  },
  {
    title: 'A list is needed',
    entryId: 'iterable',
    pattern: /^can only join an iterable|^iterable expected, not |^Population must be a sequence/,
    explain: (context) =>
      context.argument &&
      `${describeCallee(context)} needs a list, and \`${context.argument}\` does not give it one. ${/\.(?:sort|reverse)\(/.test(context.argument) ? 'That method changes the list and gives `None`, so call it on the line before.' : 'Check what it holds, and use square brackets or `list()`.'}`,
  },
  {
    title: 'Value has no length',
    entryId: 'len',
    pattern: /^object of type '(.+)' has no len/,
    explain: (context, typeName) => {
      const cause = `${describeOperandOfType(context, typeName)}, which has no length.`;
      if (isNumberType(typeName))
        return `${cause} Use the number as it is, or count its digits with \`len(str(${context.argument}))\`.`;
      if (typeName === 'bool')
        return `${cause} Close the brackets of \`len()\` before the comparison.`;
      return isClassName(typeName)
        ? `${cause} Give the class a \`__len__\` method, or measure one of its attributes.`
        : `${cause} Collect its items first: \`len(list(${context.argument}))\`.`;
    },
  },
  {
    title: 'Wrong json function',
    entryId: 'json-loads',
    pattern: /^the JSON object must be str, bytes or bytearray, not (\w+)/,
    explain: (_, typeName) =>
      `\`json.loads()\` reads text, but was given ${describeType(typeName)}. ${typeName === 'TextIOWrapper' ? 'For a file, use `json.load()` without the s.' : 'To turn data into JSON text, use `json.dumps()`.'}`,
  },
  {
    title: 'File name needed',
    entryId: 'open',
    pattern: /^expected str, bytes or os.PathLike object, not (\S+)/,
    explain: (context, typeName) =>
      `${describeOperandOfType(context, typeName)}, but ${describeCallee(context)} needs the name of a file. Give it text, such as \`"notes.txt"\`.`,
  },
  {
    title: 'Text and bytes mixed',
    entryId: 'encoding',
    pattern:
      /^a bytes-like object is required, not 'str'|must be str, not bytes|^can't concat str to bytes|^Strings must be encoded/,
    explain:
      'Text and raw bytes cannot be mixed. Convert with `.encode()` or `.decode()`, or leave the `b` out of the mode if this is a text file.',
  },
  {
    title: 'Number needed',
    entryId: 'type-conversion',
    pattern:
      /^(?:must be real number, not |bad operand type for abs\(\): '|type (?=\S+ doesn't define __))(\w+)/,
    explain: (context, typeName) =>
      `${describeOperandOfType(context, typeName)}, but ${describeCallee(context)} needs a number. ${typeName === 'str' ? `Convert it with \`float(${findOperand(context, typeName)})\`.` : 'Give it one number at a time, and write decimals with a dot.'}`,
  },
  {
    title: 'Text needed',
    entryId: 'type-conversion',
    typePattern: /^TypeError$/,
    pattern:
      /(?:must be (?:str|string|None or a string|str or None|str or a tuple of str|a unicode character), not '?|^expected string or bytes-like object, got '|expected string of length 1, but )(\w+)|strip arg must be/,
    explain: (context, reportedTypeName) => {
      const typeName = reportedTypeName || context.operands[0]?.typeName;
      if (!typeName) return null;
      const cause = `${describeOperandOfType(context, typeName)}, but ${describeCallee(context)} needs text.`;
      if (typeName === 'dict' && context.calleeName === 'write')
        return `${cause} Save it with \`json.dump(data, file)\`, or write one value at a time.`;
      return /^(?:list|tuple|set)$/.test(typeName)
        ? `${cause} Pass one item at a time, or \`join\` the items first.`
        : `${cause} Convert it with \`str(${findOperand(context, typeName)})\`.`;
    },
  },
  {
    title: 'One character needed',
    entryId: 'ord',
    pattern:
      /^ord\(\) expected a character|must be exactly one character|must be a (?:1-character|unicode character)/,
    explain: (context) =>
      `${describeCallee(context)} needs exactly one character here, and this text has a different length. Pass a single character.`,
  },
  {
    title: 'isinstance needs a type',
    entryId: 'isinstance',
    pattern: /^(isinstance|issubclass)\(\) arg (\d) must be a/,
    explain: ({ operands: [first, second] }, name, position) => {
      if (!first || !second) return null;
      const isType = first.typeName === 'type' || /^(?:int|float|str|list|dict)$/.test(first.text);
      return name === 'isinstance' && isType
        ? `The value comes first and the type second. Write \`isinstance(${second.text}, ${first.text})\`.`
        : `\`${position === '1' ? first.text : second.text}\` is not a type, and \`${name}()\` needs one there. Use a bare class name such as \`int\`, or several in round brackets.`;
    },
  },
  {
    title: 'Function needed',
    entryId: 'collections-defaultdict',
    pattern: /^first argument must be callable/,
    explain: (context) =>
      `${describeCallee(context)} needs a function that makes the value, not the value itself. Pass a name without brackets, such as \`int\` or \`list\`.`,
  },
];
