import { captureGroups, getQuotedName } from '@/domain/errors/expressions';
import { CONDITION_SIGN } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import {
  matchOperands,
  NUMBER_TYPE,
  parseOperation,
  SCALAR_TYPE,
  TEXT_TYPE,
} from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { describeType, getTypeName, getValue, isNumberType } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** `"-" * count` at the end of an expression; the groups are the text and the count. */
const TRAILING_REPETITION = /("[^"]*"|'[^']*'|\b\w+) *\* *(\w+(?:\(\w+\))?)$/;

/** A single calculation in square or curly brackets, such as `[a + b]`. */
const BRACKETED_CALCULATION = /^[[{](\w[^,"'[\]]*[-+*/][^,"'[\]]+)[\]}]$/;

const NUMERIC_FUNCTION = /^(?:round|abs|range|max|min|divmod|math\.\w+)$/;

/** Valid expressions whose brackets, quotes or symbols mean something other than was intended. */
export const MISREAD_EXPRESSION_RULES: ErrorRule[] = [
  {
    title: 'Calculation needs brackets',
    entryId: 'precedence',
    explain: matchOperands(TEXT_TYPE, /^int$/, ({ marked }, text, number, operator) => {
      const [repeatedText, count] = captureGroups(text.text, TRAILING_REPETITION);
      return (
        /^[-+/]+$/.test(operator) &&
        count &&
        marked.startsWith(text.text) &&
        `Python repeats the text first, and then tries \`${operator} ${number.text}\` on the result. Put the count in brackets: \`${repeatedText} * (${count} ${operator} ${number.text})\`.`
      );
    }),
  },
  {
    title: 'Calculation needs brackets',
    entryId: 'datetime',
    pattern: /^'datetime\.date(?:time)?' object has no attribute 'days'/,
    explain: matchLine([
      /^.*?([\w.]+ *- *[\w.]+)\.days\b.*$/,
      '`.days` belongs to the gap between two dates, not to one date. Write `($1).days`.',
    ]),
  },
  {
    title: 'Bracket closes too late',
    entryId: 'brackets',
    explain: matchOperands(/^(?:str|list|tuple)$/, NUMBER_TYPE, (context, value, number, sign) => {
      const callStart = value.typeName === 'str' ? /\b(len|int|float)\($/ : /\b(len|sum)\($/;
      const [name] = captureGroups(context.before, callStart);
      return (
        name &&
        context.marked.startsWith(value.text) &&
        context.after.startsWith(')') &&
        `\`${sign} ${number.text}\` is inside the brackets, so it happens before \`${name}()\` runs. Write \`${name}(${value.text}) ${sign} ${number.text}\`.`
      );
    }),
  },
  {
    title: 'Collection made by accident',
    entryId: 'brackets',
    explain: matchOperands(/^(?:list|set|tuple)$/, NUMBER_TYPE, (_, { text, typeName }) => {
      if (/^\d+(?:,\d+)+$/.test(text))
        return {
          message: `The comma makes \`${text}\` a group of separate numbers. Use a dot for decimals, and nothing between thousands.`,
          entryId: 'number-literal',
        };
      const [calculation] = captureGroups(text, BRACKETED_CALCULATION);
      if (!calculation || calculation.includes(' for ')) return null;
      return `The brackets in \`${text}\` make ${describeType(typeName)}. Only round ones group a calculation: \`(${calculation})\`.`;
    }),
  },
  {
    title: 'Dot instead of brackets',
    entryId: 'brackets',
    typePattern: /^AttributeError$/,
    explain: (context) => {
      const [name, argument] = captureGroups(context.marked, /^(\w+)\.(\w+)$/);
      return (
        BUILTINS.has(name) &&
        !getValue(context, name) &&
        (argument === 'input' || getValue(context, argument)) &&
        `\`${name}\` takes its value in round brackets, not after a dot. Write \`${name}(${argument === 'input' ? 'input(…)' : argument})\`.`
      );
    },
  },
  {
    title: 'Number in quotes',
    entryId: 'number-literal',
    typePattern: /^TypeError$/,
    pattern: /indices must be|^'str' object cannot be interpreted|unary -: 'str'/,
    explain: ({ marked }) => {
      const [literal, digits] = captureGroups(unmaskText(marked), /(["'](-?\d+)["'])[^([]*$/);
      return (
        literal &&
        `The quotes make \`${literal}\` text, and a number is needed here. Write \`${digits}\` without them.`
      );
    },
  },
  {
    title: 'Variable in quotes',
    entryId: 'variable',
    typePattern: /^TypeError$/,
    pattern: /\bstr\b|^can't multiply sequence/,
    explain: (context) => {
      const operator = parseOperation(context)?.operator;
      if (operator === '+' || !(operator || NUMERIC_FUNCTION.test(context.callee))) return null;
      const quotedNames = context.operands.map(({ text }) => getQuotedName(text));
      const name = quotedNames.find((candidate) => isNumberType(getTypeName(context, candidate)));
      if (!name) return null;
      return `The quotes make \`"${name}"\` text. To use the variable, leave them out: \`${name}\`.`;
    },
  },
  {
    title: 'Format needs a colon',
    entryId: 'format-spec',
    typePattern: /^TypeError$/,
    explain: ({ before, marked, after }) => {
      const [value, format] = captureGroups(marked, /^([\w.]+) *([<>^]\d+)$/);
      return (
        before.endsWith('{') &&
        after.startsWith('}') &&
        value &&
        `In an f-string, a colon comes before the format. Write \`{${value}:${format}}\`.`
      );
    },
  },
  {
    title: 'Symbol means something else',
    entryId: 'power',
    explain: matchOperands(SCALAR_TYPE, SCALAR_TYPE, ({ line }, left, right, operator) => {
      if (operator === '^')
        return 'In Python, `^` does not mean "to the power of". Use `**`, as in `side ** 2`.';
      const hasText = left.typeName === 'str' || right.typeName === 'str';
      if (operator === '&' && hasText && !CONDITION_SIGN.test(line))
        return {
          message: `Python joins text with \`+\`, not \`&\`. Write \`${[left, right].map(({ text, typeName }) => (typeName === 'str' ? text : `str(${text})`)).join(' + ')}\`.`,
          entryId: 'addition',
        };
      const keyword = operator === '&' ? 'and' : 'or';
      const message = `\`${operator}\` works on the bits of whole numbers, before any comparison. To join conditions, write \`${keyword}\`.`;
      return /^[&|]$/.test(operator) && { message, entryId: keyword };
    }),
  },
];
