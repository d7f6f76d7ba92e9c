import type { ErrorContext } from '@/domain/errors/error-context';
import { isName } from '@/domain/errors/expressions';
import { findOperand } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, regex } from '@/domain/errors/statements';
import { isFromInput } from '@/domain/errors/value-origins';
import { describeExpression, formatValue, getValue, isNumberType } from '@/domain/errors/values';

const SEVERAL_NUMBERS = /^-?[\d.]+(?:,? +-?[\d.]+)+|^\d+(?:,\d{1,2}){2,}$/;

const INVALID_NUMBER =
  /^(?:invalid literal for (int)\(\) with base 10|could not convert string to float): (.+)/;

/** What surrounds a call in a condition that tests only the truth, or the type, of its result. */
const CONDITION_START = /^(?:if|elif|while) (?:.* (?:and|or) )?(?:not )?((?:type|isinstance)\()?$/;
const CONDITION_END = /^(?: == (?:True|False))? *(?::|and |or )/;

/** Advises on `text`, the `repr` of a string that the function `name` could not convert. */
function getConversionAdvice(context: ErrorContext, name: string, text: string): string {
  const content = text.slice(1, -1);
  const isLiteral = /^["']/.test(context.argument);
  if (isLiteral && isName(content) && getValue(context, content))
    return `To convert the variable, leave out the quotes: \`${name}(${content})\`.`;
  if (isLiteral && (/[a-z].*[:?] *$/.test(content) || context.before.endsWith('input(')))
    return `Ask first and convert the answer: \`${name}(input(${formatValue(text)}))\`.`;
  if (isLiteral && !/\d/.test(content) && context.line.includes('+'))
    return `To join it to a number, leave out \`${name}()\` and convert the number with \`str()\`.`;
  if (/^(?: |\\[nt])*$/.test(content))
    return 'It is blank, like an empty answer or line, so check that there is something in it first.';
  if (/^ *-?(?:\d*\.|\d+e)\d+(?: |\\n)*$/i.test(content))
    return 'It only reads whole numbers in plain digits, so use `float()` instead.';
  if (SEVERAL_NUMBERS.test(content))
    return 'It holds several numbers, so `.split()` it and convert each part.';
  if (/^\d+,[\d,.]+$/.test(content))
    return 'A number cannot contain a comma, so remove it, swap it for a dot, or split the text there.';
  if (/\d/.test(content))
    return 'Remove everything that is not part of the number first, for example with `.replace()` or `.split()`.';
  if (!isFromInput(context, context.argument))
    return 'Check that this is the value you meant, and skip any heading or other text.';
  return context.isTestRun
    ? 'The test supplies this input, so your program must handle it. Check the answer before you convert it.'
    : 'Answer with digits, or check the answer before you convert it.';
}

/** Converting text to numbers, and formatting values as text. */
export const CONVERSION_RULES: ErrorRule[] = [
  {
    title: 'Conversion used as test',
    entryId: 'str-isdigit',
    pattern: INVALID_NUMBER,
    explain: ({ before, argument, after }, intName, text) => {
      const [start, typeTest] = CONDITION_START.exec(before) ?? [];
      if (!intName || !isName(argument) || !start || !(typeTest || CONDITION_END.test(after)))
        return null;
      return `\`int()\` does not answer yes or no: it stops with an error on \`${formatValue(text)}\`. To test for digits, use \`${argument}.isdigit()\`.`;
    },
  },
  {
    title: 'Text is not numeric',
    entryId: 'value-error',
    pattern: INVALID_NUMBER,
    explain: (context, intName, text) => {
      const name = intName || 'float';
      const cause = `\`${name}()\` cannot turn the text \`${formatValue(text)}\` into a number.`;
      const question = findStatement(context.statements, regex`^${context.argument} *= *\(["']`);
      if (!question) return `${cause} ${getConversionAdvice(context, name, text)}`;
      const message = `${cause} Line ${question.lineNumber} stores the question itself, so put \`input\` before its brackets.`;
      return { message, line: question.lineNumber };
    },
  },
  {
    title: 'Text is not numeric',
    entryId: 'value-error',
    pattern: /decimal\.ConversionSyntax/,
    explain:
      '`Decimal()` was given text that is not a plain number. Remove any commas, currency signs or words first.',
  },
  {
    title: 'Wrong digit for base',
    entryId: 'int',
    pattern: /^invalid literal for int\(\) with base (\d+): (.+)/,
    explain: (_, base, text) =>
      `The second value of \`int()\` is a number base, and \`${formatValue(text)}\` is not a number in base ${base}. For an ordinary number, leave the base out.`,
  },
  {
    title: 'Format does not fit',
    entryId: 'format-spec',
    pattern:
      /^Unknown format code '(.)' for object of type '(\w+)'|^unsupported format string passed to (\w+)|^Cannot specify ',' with 's'|in string format specifier/,
    explain: (context, letter, codeType, otherType) => {
      const typeName = codeType || otherType || 'str';
      const expression = findOperand(context, typeName);
      const cause = `${describeExpression(context, expression, typeName)}, which ${letter ? `the format \`${letter}\`` : 'this format'} does not fit.`;
      if (typeName === 'str')
        return `${cause} Turn it into a number first with \`float(${expression})\` or \`int(${expression})\`.`;
      return `${cause} ${isNumberType(typeName) ? 'Use a format such as `.0f` or `.2f`.' : 'Format one number or one piece of text at a time.'}`;
    },
  },
  {
    title: 'Format written incorrectly',
    entryId: 'format-spec',
    pattern:
      /^Invalid format specifier|^Format specifier missing precision|^Precision not allowed|^Cannot specify|^Single '[{}]' encountered|before end of string|^unmatched '\{' in format/,
    explain: ({ marked }) =>
      marked &&
      `Python cannot read the format in \`${marked}\`. After the colon come alignment, width, comma and decimals, in that order: \`{price:>8,.2f}\`.`,
  },
  {
    title: 'Percent placeholders mismatch',
    entryId: 'f-string',
    pattern:
      /^not (?:all arguments converted|enough arguments for format)|^unsupported format character|^incomplete format|^%\w format: |^format requires a mapping/,
    explain:
      'The `%s` and `%d` placeholders in this text do not match the values after `%`. Give one value of the right type for each, in round brackets, or use an f-string.',
  },
  {
    title: 'Placeholder has no value',
    entryId: 'str-format',
    typePattern: /^(?:Index|Key)Error$/,
    explain: ({ calleeName, error }) =>
      calleeName === 'format' &&
      (error.typeName === 'KeyError'
        ? `The placeholder \`{${error.message.slice(1, -1)}}\` needs a value with that name in \`.format()\`. Pass \`${error.message.slice(1, -1)}=…\`, or use an f-string.`
        : 'This text has more `{}` placeholders than `.format()` has values. Give one value for each, counting from `0`.'),
  },
];
