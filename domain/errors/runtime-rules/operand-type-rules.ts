import { isName } from '@/domain/errors/expressions';
import {
  ANY_TYPE,
  describeOperand,
  describeOperandOfType,
  matchOperands,
  parseOperation,
} from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { getDefinedName, isClassMember } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';

const COLLECTION = /^(?:list|tuple|set|dict|range|dict_\w+)$/;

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

/** Operators applied to dates, collections and objects, directly or by a built-in function. */
export const OPERAND_TYPE_RULES: ErrorRule[] = [
  {
    title: 'Items cannot be added',
    entryId: 'sum',
    pattern:
      /^(?:unsupported operand type\(s\) for \+: '(?:int|float)' and '|sum\(\) can't sum (?=str))(str|[\w.]+)/,
    explain: (context, typeName) => {
      const { callee, argument } = context;
      if (callee !== 'sum' || !argument) return null;
      if (getTypeName(context, argument) === 'dict')
        return `\`sum(${argument})\` goes through the dictionary's keys. To add its values, write \`sum(${argument}.values())\`.`;
      const cause = `\`sum()\` adds numbers, but an item of \`${argument}\` is ${describeType(typeName)}.`;
      if (typeName !== 'str') return `${cause} Pick out the number from each item first.`;
      return `${cause} Convert each item with \`int()\` or \`float()\` first, or use \`"".join()\` to join text.`;
    },
  },
  {
    title: 'Items cannot be compared',
    entryId: 'sorted',
    pattern: /^'[<>]' not supported between instances of '(.+)' and '(.+)'/,
    explain: ({ calleeName }, firstType, secondType) =>
      /^(?:sorted|sort|max|min)$/.test(calleeName) &&
      (firstType === secondType
        ? `\`${calleeName}()\` does not know how to compare ${describeType(firstType)} with another. Tell it what to compare with \`key=\`, as in \`key=lambda item: …\`.`
        : `\`${calleeName}()\` met both ${describeType(firstType)} and ${describeType(secondType)}, and cannot tell which is bigger. Convert all the values to one type first.`),
  },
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
        return `${cause} does not work on sets. Use \`.add()\` for one item, or \`|\` to combine two sets.`;
      if (left.typeName === 'dict' && right.typeName === 'dict')
        return '`+` does not work on dictionaries. Combine them with `|` or `.update()`.';
      if (!/^(?:list|tuple)$/.test(left.typeName) || !right.text) return null;
      const reason = `${cause} can only join it to another ${left.typeName}.`;
      if (COLLECTION.test(right.typeName))
        return `${reason} Write \`${left.typeName}(${right.text})\`.`;
      return left.typeName === 'list'
        ? `${reason} Use \`.append(${right.text})\` to add an item, or pick out one item to work with.`
        : `${reason} Pick out one item to work with, or make a one-item tuple with a comma: \`(${right.text},)\`.`;
    },
  },
  {
    title: 'Path needs a slash',
    entryId: 'pathlib-path',
    pattern: /^(?:unsupported operand type\(s\) for \+|can only concatenate).*Path['"]/,
    explain:
      'Parts of a path are joined with `/`, as in `folder / "notes.txt"`. To use a path as text, wrap it in `str()`.',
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
    explain: matchOperands(COLLECTION, ANY_TYPE, (context, { text, typeName }, other, operator) => {
      const cause = `${describeExpression(context, text, typeName)}, and \`${operator}\` does not work between that and ${describeType(other.typeName)}.`;
      if (text.startsWith('range(') && other.typeName === 'int' && /^[-+]$/.test(operator))
        return `${cause} Move it inside the brackets: \`${text.slice(0, -1)} ${operator} ${other.text})\`.`;
      const isRemoval = other.typeName === 'str' || /^(?:min|max)\(/.test(other.text);
      if (typeName === 'list' && isRemoval && operator === '-')
        return `${cause} To take an item out, write \`${text}.remove(${other.text})\`.`;
      if (typeName === 'dict' && isNumberType(other.typeName))
        return `${cause} Pick one value by its key, as in \`${text}[key]\`.`;
      return COLLECTION.test(other.typeName)
        ? `${cause} Work on the items one by one in a loop${/^[-&|^]$/.test(operator) ? ', or turn both into sets with `set()`' : ''}.`
        : `${cause} Use one item, loop over the items, or use \`len(${text})\` if you meant how many there are.`;
    }),
  },
  {
    title: 'Class lacks this operator',
    entryId: 'dunder-method',
    explain: matchOperands(/^[A-Z]\w*$/, ANY_TYPE, (context, object, other, operator) => {
      const method = OPERATOR_METHODS.get(operator);
      if (!method) return null;
      const attempt = context.statements.find((statement) =>
        isAttemptAtMethod(getDefinedName(statement), method),
      );
      if (attempt && (getDefinedName(attempt) !== `__${method}__` || !isClassMember(attempt)))
        return {
          message: `\`${operator}\` does not find the method on line ${attempt.lineNumber}. It must be called exactly \`__${method}__\` and be indented directly inside the class.`,
          line: attempt.lineNumber,
        };
      const isSameClass = isName(object.text) && getTypeName(context, 'self') === object.typeName;
      if (isSameClass && /^self\.\w+$/.test(other.text))
        return `\`${object.text}\` is a whole \`${object.typeName}\` object, but \`${other.text}\` is one attribute. Write \`${other.text.replace('self', object.text)}\`.`;
      const isReflected = !/^[<>]/.test(operator) && context.operands[0]?.text !== object.text;
      return `Python does not know what \`${operator}\` means for ${other.typeName === object.typeName ? `two \`${object.typeName}\` objects` : `${describeType(object.typeName)} and ${describeType(other.typeName)}`}. Use one of its attributes instead, or give the class a \`__${isReflected ? 'r' : ''}${method}__\` method.`;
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
    explain: (context, sign, typeName) => {
      if (/[^=]=$/.test(context.before))
        return `\`=${sign}\` is the wrong way round. Write \`${sign}=\`.`;
      if (/, *$/.test(context.before) && sign === '+')
        return 'There is both a comma and a `+` between these values. Keep only one of them.';
      return `${describeOperandOfType(context, typeName)}, and a \`${sign}\` with nothing on its left only works on a number. Remove the \`${sign}\`, or convert the value.`;
    },
  },
];
