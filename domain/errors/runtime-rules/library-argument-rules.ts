import { describeArgument, describeCallee, findArgument } from '@/domain/errors/call-arguments';
import { getFirstArgument, listArguments } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  describeExpression,
  describeType,
  getTypeName,
  isNumberType,
} from '@/domain/errors/values';

/** Library functions and text methods that receive a value of the wrong type. */
export const LIBRARY_ARGUMENT_RULES: ErrorRule[] = [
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
      `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs the name of a file. Give it text, such as \`"notes.txt"\`.`,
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
      `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs a number. ${typeName === 'str' ? `Convert it with \`float(${findArgument(context, typeName)})\`.` : 'Give it one number at a time, and write decimals with a dot.'}`,
  },
  {
    title: 'Searching text for non-text',
    entryId: 'in',
    pattern: /^'in <string>' requires string as left operand, not (\S+)/,
    explain: (context, typeName) => {
      const item = context.operands[0].text;
      return `${describeExpression(context, item, typeName)}, but \`in\` can only look for text inside text. ${isNumberType(typeName) ? `Write \`str(${item})\`.` : 'Test one item at a time, or swap the two sides.'}`;
    },
  },
  {
    title: 'Text needed',
    entryId: 'str',
    typePattern: /^TypeError$/,
    pattern:
      /must be (?:str|string|None or a string|str or None|str or a tuple of str|a unicode character), not '?(\w+)|^expected string or bytes-like object, got '(\w+)|expected string of length 1, but (\w+) found|strip arg must be/,
    explain: (context, ...typeNames) => {
      const typeName =
        typeNames.find(Boolean) ?? getTypeName(context, getFirstArgument(context.marked));
      if (typeName === 'dict' && context.marked.includes('.write('))
        return {
          message:
            '`write()` needs text, not a dictionary. Save it with `json.dump(data, file)`, or write one value at a time.',
          entryId: 'json',
        };
      const advice = /^(?:list|tuple|set)$/.test(typeName)
        ? 'Pass one item at a time, or `join` the items first.'
        : `Convert it with \`str(${findArgument(context, typeName)})\`.`;
      return `${describeArgument(context, typeName)}, but ${describeCallee(context)} needs text. ${advice}`;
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
    explain: (context, name, position) => {
      const [first = '', second = ''] = listArguments(context.marked);
      if (
        name === 'isinstance' &&
        (getTypeName(context, first) === 'type' || /^(?:int|float|str|list|dict)$/.test(first))
      )
        return `The value comes first and the type second. Write \`isinstance(${second}, ${first})\`.`;
      return `\`${position === '1' ? first : second}\` is not a type, and \`${name}()\` needs one there. Use a bare class name such as \`int\`, or several in round brackets.`;
    },
  },
  {
    title: 'Function needed',
    entryId: 'collections-defaultdict',
    pattern: /^first argument must be callable/,
    explain: (context) =>
      `${describeCallee(context)} needs a function that makes the value, not the value itself. Pass a name without brackets, such as \`int\` or \`list\`.`,
  },
  {
    title: 'Percent placeholders mismatch',
    entryId: 'f-string',
    pattern:
      /^not (?:all arguments converted|enough arguments for format)|^unsupported format character|^incomplete format|^%\w format: |^format requires a mapping/,
    explain:
      'The `%s` and `%d` placeholders in this text do not match the values after `%`. Give one value of the right type for each, in round brackets, or use an f-string.',
  },
];
