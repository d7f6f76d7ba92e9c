import { isName } from '@/domain/errors/expressions';
import { describeOperand, matchOperands, parseOperation } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { getDefinedName, getFirstWord } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

const COLLECTION = /^(?:list|tuple|set|dict|range|dict_\w+)$/;
const ANY_TYPE = /./;

const OPERATOR_METHODS = new Map(
  Object.entries({
    '+': 'add',
    '-': 'sub',
    '*': 'mul',
    '/': 'truediv',
    '//': 'floordiv',
    '%': 'mod',
    '**': 'pow',
    '<': 'lt',
    '>': 'gt',
    '<=': 'le',
    '>=': 'ge',
  }),
);

const OPERATOR_METHOD_NAME = /^_*(?:[lg][te]|eq|ne|[ri]?(?:add|sub|mul|mod|pow)|and|int|get)_*$/;

/** True when `name` is `__method__`, or a misspelling that is not another special method. */
function isAttemptAtMethod(name: string, method: string): boolean {
  const maxEditCount = OPERATOR_METHOD_NAME.test(name) ? 0 : 1;
  return name.startsWith('_') && countEdits(name, method) <= maxEditCount;
}

/** Operators applied to dates, collections and objects. */
export const OPERAND_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Dates need date values',
    entryId: 'datetime-timedelta',
    explain: matchOperands(/^datetime\./, ANY_TYPE, (context, date, other, operator) => {
      const cause = `\`${operator}\` cannot combine ${describeType(date.typeName)} with ${describeType(other.typeName)}.`;
      if (other.typeName === 'str')
        return `${cause} Turn text into a date with \`date.fromisoformat()\`, or a date into text with \`str()\`.`;
      if (isNumberType(other.typeName))
        return `${cause} Give the number a unit, as in \`timedelta(days=${other.text || 1})\`, or work with a part such as \`.${date.typeName.endsWith('delta') ? 'days' : 'year'}\`.`;
      return `${cause} Compare or subtract two dates of the same type, and add only a \`timedelta\`.`;
    }),
  },
  {
    title: 'Adding to a collection',
    entryId: 'addition',
    explain: (context) => {
      const operation = parseOperation(context);
      if (operation?.operator !== '+') return null;
      const [left, right] = operation.operands;
      const cause = `${describeOperand(context, left)}, and \`+\``;
      if (left.typeName === 'set')
        return {
          message: `${cause} does not work on sets. Use \`.add()\` for one item, or \`|\` to combine two sets.`,
          entryId: 'intersection',
        };
      if (left.typeName === 'dict' && right.typeName === 'dict')
        return {
          message: '`+` does not work on dictionaries. Combine them with `|` or `.update()`.',
          entryId: 'dictionary',
        };
      if (!/^(?:list|tuple)$/.test(left.typeName) || !right.text) return null;
      const reason = `${cause} can only join it to another ${left.typeName}.`;
      if (COLLECTION.test(right.typeName))
        return `${reason} Write \`${left.typeName}(${right.text})\`.`;
      return left.typeName === 'list'
        ? `${reason} Use \`.append(${right.text})\` to add an item, or pick out one item to work with.`
        : {
            message: `${reason} Pick out one item to work with, or make a one-item tuple with a comma: \`(${right.text.replace(/^\((.*)\)$/, '$1')},)\`.`,
            entryId: 'tuple-literal',
          };
    },
  },
  {
    title: 'Text plus another type',
    entryId: 'str',
    explain: matchOperands(
      /^str$/,
      ANY_TYPE,
      (context, _, other, operator) =>
        operator === '+' &&
        !other.typeName.endsWith('Path') &&
        `${describeOperand(context, other)}, and \`+\` only joins text to other text. Pick out the text that you need from it, or write \`${other.typeName === 'list' && getValue(context, other.text)?.firstItemTypeName === 'str' ? '" ".join' : 'str'}(${other.text})\`.`,
    ),
  },
  {
    title: 'Whole collection, not item',
    entryId: 'type-error',
    explain: matchOperands(COLLECTION, ANY_TYPE, (context, collection, other, operator) => {
      const cause = `${describeOperand(context, collection)}, and \`${operator}\` does not work between that and ${describeType(other.typeName)}.`;
      if (
        collection.text.startsWith('range(') &&
        other.typeName === 'int' &&
        /^[-+]$/.test(operator)
      )
        return `${cause} Move it inside the brackets: \`${collection.text.slice(0, -1)} ${operator} ${other.text})\`.`;
      const isRemoval = other.typeName === 'str' || /^(?:min|max)\(/.test(other.text);
      if (collection.typeName === 'list' && isRemoval && operator === '-')
        return `${cause} To take an item out, write \`${collection.text}.remove(${other.text})\`.`;
      if (collection.typeName === 'dict' && isNumberType(other.typeName))
        return `${cause} Pick one value by its key, as in \`${collection.text}[key]\`.`;
      return COLLECTION.test(other.typeName)
        ? `${cause} Work on the items one by one in a loop${/^[-&|^]$/.test(operator) ? ', or turn both into sets with `set()`' : ''}.`
        : `${cause} Use one item, loop over the items, or use \`len(${collection.text})\` if you meant how many there are.`;
    }),
  },
  {
    title: 'Class lacks this operator',
    entryId: 'dunder-method',
    explain: matchOperands(/^[A-Z]\w*$/, ANY_TYPE, (context, object, other, operator) => {
      const method = OPERATOR_METHODS.get(operator);
      const isComparison = /^[<>]/.test(operator);
      const isReflected =
        !isComparison && parseOperation(context)?.operands[0].typeName !== object.typeName;
      const attempt = context.statements.find((statement) =>
        isAttemptAtMethod(getDefinedName(statement), method ?? ''),
      );
      if (
        attempt &&
        (getDefinedName(attempt) !== `__${method}__` || getFirstWord(attempt.parent) !== 'class')
      ) {
        return {
          message: `\`${operator}\` does not find the method on line ${attempt.lineNumber}. It must be called exactly \`__${method}__\` and be indented directly inside the class.`,
          line: attempt.lineNumber,
        };
      }
      const isSameClass = isName(object.text) && getTypeName(context, 'self') === object.typeName;
      if (isSameClass && /^self\.\w+$/.test(other.text))
        return `\`${object.text}\` is a whole \`${object.typeName}\` object, but \`${other.text}\` is one attribute. Write \`${other.text.replace('self', object.text)}\`.`;
      if (object.typeName.endsWith('Path'))
        return {
          message:
            'Parts of a path are joined with `/`, as in `folder / "notes.txt"`. To use a path as text, wrap it in `str()`.',
          entryId: 'pathlib',
        };
      return (
        method && {
          message: `Python does not know what \`${operator}\` means for ${other.typeName === object.typeName ? `two \`${object.typeName}\` objects` : `${describeType(object.typeName)} and ${describeType(other.typeName)}`}. Use one of its attributes instead, or give the class a \`__${isReflected ? 'r' : ''}${method}__\` method.`,
          entryId: isComparison ? 'dunder-lt' : undefined,
        }
      );
    }),
  },
  {
    title: 'Types do not combine',
    entryId: 'type-error',
    explain: matchOperands(
      ANY_TYPE,
      ANY_TYPE,
      (context, left, right, operator) =>
        `${describeOperand(context, left)} and \`${right.text}\` is ${describeType(right.typeName)}, and \`${operator}\` does not work between them. Convert one to a type that fits the other.`,
    ),
  },
  {
    title: 'Sign before a non-number',
    entryId: 'type-error',
    pattern: /^bad operand type for unary ([-+]): '(.+)'/,
    explain: (context, operator, typeName) => {
      const { before, marked } = context;
      if (/[^=]=$/.test(before))
        return `\`=${operator}\` is the wrong way round. Write \`${operator}=\`.`;
      if (/, *$/.test(before) && operator === '+')
        return 'There is both a comma and a `+` between these values. Keep only one of them.';
      return `${describeExpression(context, marked.slice(1).trim(), typeName)}, and a \`${operator}\` with nothing on its left only works on a number. Remove the \`${operator}\`, or convert the value.`;
    },
  },
];
