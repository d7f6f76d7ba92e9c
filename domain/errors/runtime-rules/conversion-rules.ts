import { captureGroups, getFirstArgument, isName } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, regex } from '@/domain/errors/statements';
import { isFromInput } from '@/domain/errors/value-origins';
import { describeExpression, formatValue, getValue, isNumberType } from '@/domain/errors/values';

const SEVERAL_NUMBERS = /^-?[\d.]+(?:,? +-?[\d.]+)+|^\d+(?:,\d{1,2}){2,}$/;

const INVALID_NUMBER =
  /^(?:invalid literal for (int)\(\) with base 10|could not convert string to float): (.+)/;

/** A condition that tests only the truth or the type of `CALL`. */
const CONVERSION_TEST =
  /^(?:if|elif|while) (?:.* (?:and|or) )?(?:not )?(?:CALL(?: == (?:True|False))? *(?::|and |or )|(?:type|isinstance)\(CALL)/;

/** Converting text to numbers, and formatting numbers as text. */
export const CONVERSION_RULES: ErrorRule[] = [
  {
    title: 'Conversion used as test',
    entryId: 'str-isdigit',
    pattern: INVALID_NUMBER,
    explain: ({ before, marked, after }, name, text) => {
      const argument = getFirstArgument(marked);
      return (
        name &&
        isName(argument) &&
        CONVERSION_TEST.test(`${before}CALL${after}`) &&
        `\`int()\` does not answer yes or no: it stops with an error on \`${formatValue(text)}\`. To test for digits, use \`${argument}.isdigit()\`.`
      );
    },
  },
  {
    title: 'Empty text as number',
    entryId: 'value-error',
    pattern: INVALID_NUMBER,
    explain: (_, name, text) =>
      /^'(?: |\\[nt])*'$/.test(text) &&
      `\`${name || 'float'}()\` was given blank text, such as an empty answer, an empty line or a space. Check that there is something in the text before you convert it.`,
  },
  {
    title: 'Decimal text in int()',
    entryId: 'int',
    pattern: INVALID_NUMBER,
    explain: (_, name, text) =>
      /^' *-?\d*\.\d+(?: |\\n)*'$/.test(text) &&
      `\`${name}()\` only reads whole numbers, and \`${formatValue(text)}\` has a decimal point. Use \`float()\` instead.`,
  },
  {
    title: 'Text is not numeric',
    entryId: 'value-error',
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
      if (isLiteral && !/\d/.test(content) && context.line.includes('+'))
        return `${cause} To join it to a number, leave out \`${name}()\` and convert the number with \`str()\`.`;
      if (SEVERAL_NUMBERS.test(content))
        return {
          message: `${cause} It holds several numbers, so \`.split()\` it and convert each part.`,
          entryId: 'str-split',
        };
      if (/^\d+,[\d,.]+$/.test(content))
        return `${cause} A number cannot contain a comma, so remove it, swap it for a dot, or split the text there.`;
      const question = findStatement(
        context.statements,
        regex`^${getFirstArgument(context.marked)} *= *\(["']`,
      );
      if (question)
        return {
          message: `${cause} Line ${question.lineNumber} stores the question itself, so put \`input\` before its brackets.`,
          line: question.lineNumber,
        };
      if (/^\d+e\d+$/i.test(content))
        return `${cause} Use \`float()\` for a number with an exponent.`;
      if (/\d/.test(content))
        return `${cause} Remove everything that is not part of the number first, for example with \`.replace()\` or \`.split()\`.`;
      const isAnswer = isFromInput(context, getFirstArgument(context.marked));
      const answerAdvice = context.isTestRun
        ? 'The test supplies this input, so your program must handle it. Check the answer before you convert it.'
        : 'Answer with digits, or check the answer before you convert it.';
      return {
        message: `${cause} ${isAnswer ? answerAdvice : 'Check that this is the value you meant, and skip any heading or other text.'}`,
        entryId: isAnswer ? 'input' : undefined,
      };
    },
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
      const [expression] = captureGroups(context.marked, /^\{(.+):/);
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
      `Python cannot read the format in \`${marked}\`. After the colon come alignment, width, comma and decimals, in that order: \`{price:>8,.2f}\`.`,
  },
];
