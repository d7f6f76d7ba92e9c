import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getReceiver,
  maskBrackets,
  splitItems,
  splitTrailer,
} from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findStatement, regex } from '@/domain/errors/statements';
import { getValue, isNumberType, isNumericText } from '@/domain/errors/values';

const MAX_NAME_COUNT = 8;

/** Whole statements whose result is lost; the group is the variable. */
const DISCARDED_CONVERSION = /^(?:int|float|str)\((\w+)\)$/;
const DISCARDED_TEXT_METHOD = /^(\w+)\.(?:replace|split|[lr]?strip(?!\(\)))\(.*\)$/;

interface AssignedOperand {
  name: string;
  /** The right side of the last assignment to `name`. */
  value: string;
  lineNumber: number;
}

/** Applies `explain` to each assigned name in the failing expression, and marks its assignment. */
function matchAssignment(
  explain: (operand: AssignedOperand, context: ErrorContext) => string | false,
): ErrorRule['explain'] {
  return (context) => {
    const names = context.marked.match(/\b(?:self\.)?[A-Za-z_]\w*/g) ?? [];
    for (const name of [...new Set(names)].slice(0, MAX_NAME_COUNT)) {
      const assignment = findAssignment(context, name);
      const message = assignment && explain({ name, ...assignment }, context);
      if (message) return { message, line: assignment.lineNumber };
    }
    return null;
  };
}

/** Errors whose cause is the way that an earlier line made the value. */
export const EARLIER_LINE_RULES: ErrorRule[] = [
  {
    title: 'Missing comma between rows',
    entryId: 'comma',
    pattern: /^'tuple' object is not callable|^list indices must be/,
    explain: ({ tokens }) => {
      const row = tokens.find(
        ({ text, previous, lineNumber }) =>
          /^(?:\)\(|\]\[)$/.test(`${previous?.text}${text}`) && previous?.lineNumber !== lineNumber,
      );
      const line = row?.previous?.lineNumber;
      return (
        row && {
          message: `Python reads two rows as one, because nothing separates them. Add a comma at the end of line ${line}.`,
          line,
        }
      );
    },
  },
  {
    title: 'Comma makes a tuple',
    entryId: 'tuple-literal',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /tuple|^can't multiply sequence/,
    explain: matchAssignment(({ name, value, lineNumber }) => {
      const isOneComma = splitItems(value).length === 2 && /\b\d+,\d/.test(maskBrackets(value));
      if (isOneComma || /^\d{1,3}(?:,\d{3})+(?:\.\d+)?$/.test(value))
        return `The comma in \`${value}\` on line ${lineNumber} makes \`${name}\` a group of separate numbers. Use a dot for decimals, and nothing between thousands.`;
      return (
        value.endsWith(',') &&
        `The comma at the end of line ${lineNumber} turns \`${name}\` into a tuple. Remove it.`
      );
    }),
  },
  {
    title: 'Tuple needs a comma',
    entryId: 'tuple-literal',
    pattern: /^'(?:int|float)' object is not (?:subscriptable|iterable)|'(?:int|float)' has no len/,
    explain: matchAssignment(
      ({ value, lineNumber }) =>
        /^\([\w.]+\)$/.test(value) &&
        `Brackets alone do not make a tuple, so \`${value}\` on line ${lineNumber} is just a number. Write \`${value.replace(')', ',)')}\`.`,
    ),
  },
  {
    title: 'Empty set needs set()',
    entryId: 'set',
    pattern: /^'dict' object has no attribute '(?:add|discard|union|intersection)'/,
    explain: matchAssignment(
      ({ name, value }) =>
        value === '{}' &&
        `\`{}\` makes an empty dictionary, not a set. For a set, write \`${name} = set()\`; to fill a dictionary, write \`${name}[key] = value\`.`,
    ),
  },
  {
    title: 'List used as dictionary',
    entryId: 'dictionary',
    pattern:
      /^list indices must be integers or slices, not str|^'list' object has no attribute '(?:get|items|keys|values|setdefault)'/,
    explain: (context) => {
      const name = getReceiver(context.marked) || splitTrailer(context.marked)[0];
      const assignment = findAssignment(context, name);
      return (
        assignment?.value === '[]' &&
        getValue(context, name)?.valueText === '[]' && {
          message: `\`[]\` on line ${assignment.lineNumber} makes a list, but \`${name}\` is used with keys. For a dictionary, write \`${name} = {}\`.`,
          line: assignment.lineNumber,
        }
      );
    },
  },
  {
    title: 'Type stored, not called',
    entryId: 'type-conversion',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /^descriptor |^unbound method|['"]type['"]|GenericAlias|not a generic class/,
    explain: matchAssignment(({ name, value, lineNumber }) => {
      const [typeName, items] = captureGroups(
        value,
        /^(list|dict|set|tuple|int|float|str)(\[.*\])?$/,
      );
      return (
        typeName !== '' &&
        `Without round brackets, line ${lineNumber} stores the type \`${typeName}\` itself in \`${name}\`. Write \`${name} = ${typeName === 'list' ? items || '[]' : `${typeName}(${isNumberType(typeName) || typeName === 'str' ? items.slice(1, -1) : items})`}\`.`
      );
    }),
  },
  {
    title: 'Result was not stored',
    entryId: 'type-conversion',
    typePattern: /^(?:Type|Value)Error$/,
    pattern: /\bstr(?:ing)?\b|^can't multiply sequence|^invalid literal|values to unpack/,
    explain: ({ statements, lineNumber, marked, error }) => {
      const names: string[] = marked.match(/\w+/g) ?? [];
      for (const { text, lineNumber: line } of statements) {
        const name =
          captureGroups(text, DISCARDED_CONVERSION)[0] ||
          (error.typeName === 'ValueError' ? captureGroups(text, DISCARDED_TEXT_METHOD)[0] : '');
        if (line < lineNumber && names.includes(name))
          return {
            message: `\`${text}\` on line ${line} makes a new value, but leaves \`${name}\` as it was. Write \`${name} = ${text}\`.`,
            line,
          };
      }
      return null;
    },
  },
  {
    title: 'Text repeated, not multiplied',
    entryId: 'type-conversion',
    typePattern: /^TypeError$/,
    pattern: /\bstr\b/,
    explain: matchAssignment(({ name, value, lineNumber }, context) => {
      const factors = splitItems(value, '*');
      const answer = factors.find((factor) =>
        findStatement(context.statements, regex`^${factor} *= *input\(`),
      );
      return (
        factors.length > 1 &&
        answer !== undefined &&
        isNumericText(context, name) &&
        `\`${answer}\` is text from \`input()\`, so \`${value}\` on line ${lineNumber} only repeats it. Use \`int(${answer})\` there.`
      );
    }),
  },
  {
    title: 'Items share their quotes',
    entryId: 'list-literal',
    pattern: /^list index out of range|not in list/,
    explain: matchAssignment(
      ({ value, lineNumber }) =>
        /^\[["'][^"']+,[^"']+["']\]$/.test(unmaskText(value)) &&
        `\`${value}\` on line ${lineNumber} has only one item, because its commas are inside the quotes. Give each item its own pair of quotes.`,
    ),
  },
  {
    title: 'Missing comma joins items',
    entryId: 'comma',
    pattern: /index out of range|not in list|^not enough values/,
    explain: matchAssignment(({ value, lineNumber }) => {
      const [first, second] = captureGroups(
        value,
        /^[[(](?:.*, *| *)("[^"]*"|'[^']*') +("[^"]*"|'[^']*')/,
      );
      return (
        first !== '' &&
        `Without a comma between them, \`${first}\` and \`${second}\` on line ${lineNumber} become one item. Add the comma.`
      );
    }),
  },
];
