import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { matchOperands, TEXT_TYPE } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { describeType, getValue } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** `"-" * count` at the end of an expression; the groups are the text and the count. */
const TRAILING_REPETITION = /("[^"]*"|'[^']*'|\b\w+) *\* *(\w+(?:\(\w+\))?)$/;
/** A single calculation in square or curly brackets, such as `[a + b]`. */
const BRACKETED_CALCULATION = /^[[{](\w[^,"'[\]]*[-+*/][^,"'[\]]+)[\]}]$/;

/** Brackets that are missing, misplaced or of the wrong shape in a valid expression. */
export const GROUPING_RULES: ErrorRule[] = [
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
    explain: matchOperands(
      /^(?:str|list|tuple)$/,
      /^(?:int|float)$/,
      (context, value, number, operator) => {
        const { before, marked, after } = context;
        const [name] = captureGroups(
          before,
          value.typeName === 'str' ? /\b(len|int|float)\($/ : /\b(len|sum)\($/,
        );
        return (
          name &&
          marked.startsWith(value.text) &&
          after.startsWith(')') &&
          `\`${operator} ${number.text}\` is inside the brackets, so it happens before \`${name}()\` runs. Write \`${name}(${value.text}) ${operator} ${number.text}\`.`
        );
      },
    ),
  },
  {
    title: 'Maths needs round brackets',
    entryId: 'brackets',
    explain: matchOperands(/^(?:list|set)$/, /^(?:int|float)$/, (_, { text, typeName }) => {
      const [calculation] = captureGroups(text, BRACKETED_CALCULATION);
      return (
        calculation &&
        !calculation.includes(' for ') &&
        `The brackets in \`${text}\` make ${describeType(typeName)}. Only round ones group a calculation: \`(${calculation})\`.`
      );
    }),
  },
  {
    title: 'Comma makes a tuple',
    entryId: 'number-literal',
    explain: matchOperands(
      /^tuple$/,
      /^(?:int|float)$/,
      (_, { text }) =>
        /^\d+(?:,\d+)+$/.test(text) &&
        `The comma makes \`${text}\` a group of separate numbers. Use a dot for decimals, and nothing between thousands.`,
    ),
  },
  {
    title: 'Question converted, not answer',
    entryId: 'input',
    typePattern: /^ValueError$/,
    explain: matchLine([
      /^.*\binput\((int|float)\(([^()]*)\)\).*$/,
      '`$1()` is given the question here, before anything is asked. Ask first and convert the answer: `$1(input($2))`.',
    ]),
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
];
