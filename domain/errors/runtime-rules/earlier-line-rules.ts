import { type Assignment, findAssignment, listBindings } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasWord, maskBrackets, splitItems } from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { getValueText, isNumberType, isNumericText } from '@/domain/errors/values';

const MAX_NAME_COUNT = 8;

/** Whole statements whose result is lost; the group is the variable. */
const DISCARDED_CONVERSION = /^(?:int|float|str)\((\w+)\)$/;

const DISCARDED_TEXT_METHOD = /^(\w+)\.(?:replace|split|[lr]?strip(?!\(\)))\(.*\)$/;

const ADJACENT_TEXT_ITEMS = /^[[(](?:.*, *| *)("[^"]*"|'[^']*') +("[^"]*"|'[^']*')/;

/** Applies `explain` to each assigned name in the failing expression, and marks its assignment. */
function matchAssignment(
  explain: (name: string, assignment: Assignment, context: ErrorContext) => string | false,
): ErrorRule['explain'] {
  return (context) => {
    const names = context.marked.match(/\b(?:self\.)?[A-Za-z_]\w*/g) ?? [];
    for (const name of [...new Set(names)].slice(0, MAX_NAME_COUNT)) {
      const assignment = findAssignment(context, name);
      const message = assignment && explain(name, assignment, context);
      if (message) return { message, line: assignment.lineNumber };
    }
    return null;
  };
}

/** Errors whose cause is the way that an earlier line made the value. */
export const EARLIER_LINE_RULES: ErrorRule[] = [
  {
    title: 'Comma makes a tuple',
    entryId: 'tuple-literal',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /tuple|^can't multiply sequence/,
    explain: matchAssignment((name, { value, lineNumber }) => {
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
      (_, { value, lineNumber }) =>
        /^\([\w.]+\)$/.test(value) &&
        `Brackets alone do not make a tuple, so \`${value}\` on line ${lineNumber} is just a number. Write \`${value.replace(')', ',)')}\`.`,
    ),
  },
  {
    title: 'Wrong kind of collection',
    entryId: 'brackets',
    pattern:
      /^list indices must be integers or slices, not str|has no attribute '(?:get|items|keys|values|setdefault)'|^'dict'.*'(?:add|discard|union|intersection)'/,
    explain: matchAssignment((name, { value, lineNumber }, context) => {
      if (name !== context.target || getValueText(context, name) !== value) return false;
      if (value === '[]')
        return `\`[]\` on line ${lineNumber} makes a list, but \`${name}\` is used with keys. For a dictionary, write \`${name} = {}\`.`;
      return (
        value === '{}' &&
        `\`{}\` makes an empty dictionary, not a set. For a set, write \`${name} = set()\`; to fill a dictionary, write \`${name}[key] = value\`.`
      );
    }),
  },
  {
    title: 'Type stored, not called',
    entryId: 'function',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /^descriptor |^unbound method|['"]type['"]|GenericAlias|not a generic class/,
    explain: matchAssignment((name, { value, lineNumber }) => {
      const [typeName, items] = captureGroups(
        value,
        /^(list|dict|set|tuple|int|float|str)(\[.*\])?$/,
      );
      if (!typeName) return false;
      const argument = isNumberType(typeName) || typeName === 'str' ? items.slice(1, -1) : items;
      const instance = typeName === 'list' ? items || '[]' : `${typeName}(${argument})`;
      return `Without round brackets, line ${lineNumber} stores the type \`${typeName}\` itself in \`${name}\`. Write \`${name} = ${instance}\`.`;
    }),
  },
  {
    title: 'Result was not stored',
    entryId: 'type-conversion',
    typePattern: /^(?:Type|Value)Error$/,
    pattern: /\bstr(?:ing)?\b|^can't multiply sequence|^invalid literal|values to unpack/,
    explain: ({ statements, lineNumber, marked, error }) => {
      for (const { text, lineNumber: line } of statements) {
        const name =
          captureGroups(text, DISCARDED_CONVERSION)[0] ||
          (error.typeName === 'ValueError' ? captureGroups(text, DISCARDED_TEXT_METHOD)[0] : '');
        if (line >= lineNumber || !hasWord(marked, name)) continue;
        const message = `\`${text}\` on line ${line} makes a new value, but leaves \`${name}\` as it was. Write \`${name} = ${text}\`.`;
        return { message, line, entryId: text.includes('.') ? 'immutable' : undefined };
      }
      return null;
    },
  },
  {
    title: 'Text repeated, not multiplied',
    entryId: 'type-conversion',
    typePattern: /^TypeError$/,
    pattern: /\bstr\b/,
    explain: matchAssignment((name, { value, lineNumber }, context) => {
      const isAnswer = (factor: string): boolean =>
        listBindings(context, factor).some(({ text }) => /= *input\(/.test(text));
      const answer = value.includes('*') && splitItems(value, '*').find(isAnswer);
      if (!answer || !isNumericText(context, name)) return false;
      return `\`${answer}\` is text from \`input()\`, so \`${value}\` on line ${lineNumber} only repeats it. Use \`int(${answer})\` there.`;
    }),
  },
  {
    title: 'Items joined into one',
    entryId: 'comma',
    pattern: /index out of range|not in list|^not enough values/,
    explain: matchAssignment((_, { value, lineNumber }) => {
      const [first, second] = captureGroups(value, ADJACENT_TEXT_ITEMS);
      if (first)
        return `Without a comma between them, \`${first}\` and \`${second}\` on line ${lineNumber} become one item. Add the comma.`;
      return (
        /^\[["'][^"']+,[^"']+["']\]$/.test(unmaskText(value)) &&
        `\`${value}\` on line ${lineNumber} has only one item, because its commas are inside the quotes. Give each item its own pair of quotes.`
      );
    }),
  },
];
