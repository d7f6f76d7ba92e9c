import { findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  splitTrailer,
} from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE, TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import { matchOperands, NUMBER_TYPE, parseOperation, TEXT_TYPE } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, regex } from '@/domain/errors/statements';
import { findLoopSource, findLoopVariable } from '@/domain/errors/value-origins';
import { getTypeName, getValue, isNumberType, isNumericText } from '@/domain/errors/values';

const PAIR_NAMES = new Map(Object.entries({ enumerate: 'position, item', zip: 'first, second' }));

const INDEX_NAME = /^(?:[ijn]|idx|index|pos|position|num|number|place|rank)$/;

/** Returns the list that the failing expression treats as a single item, or an empty string. */
function findMisusedList(context: ErrorContext): string {
  const { error, marked, line } = context;
  if (/^list indices .* not str|^(?:int|float)\(\) argument .* 'list'/.test(error.message))
    return marked.endsWith(']') ? splitTrailer(marked)[0] : getFirstArgument(marked);
  if (error.message.startsWith("'list' object has no attribute")) return getReceiver(marked);
  const list = parseOperation(context)?.operands.find(({ typeName }) => typeName === 'list');
  return list && !line.startsWith(list.text) ? list.text : '';
}

/** Loop variables that hold something other than what the learner expects. */
export const LOOP_VARIABLE_RULES: ErrorRule[] = [
  {
    title: 'Loop gives pairs',
    entryId: 'enumerate',
    pattern: /tuple|^can't multiply sequence|^\(.+, /,
    explain: (context) => {
      const [name, source] = captureGroups(
        findEnclosing(context.statement, 'for')?.text ?? '',
        /^for (\w+) in ((?:enumerate|zip)\(.+\)|.+\.items\(\)):$/,
      );
      const isUsedWhole = name && regex`\b${name}\b(?!\[)`.test(context.marked);
      const names = PAIR_NAMES.get(splitTrailer(source)[0]) ?? 'key, value';
      return (
        isUsedWhole &&
        `\`${source}\` gives pairs, so \`${name}\` holds two values at once. Give the loop two names: \`for ${names} in ${source}:\`.`
      );
    },
  },
  {
    title: 'Whole list, not item',
    entryId: 'for',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    explain: (context) => {
      const list = findMisusedList(context);
      const item = findLoopVariable(context, list);
      const [, member] = captureGroups(context.error.message, MISSING_ATTRIBUTE);
      const isItemMember =
        findMethodOwners(member).includes(getTypeName(context, item)) ||
        getValue(context, item)?.attributes?.some(({ name }) => name === member) ||
        getValue(context, list)?.valueText.includes(`${member} = `) ||
        findDefinition(context, member)?.className;
      if (!item || context.marked.split(/\W/).includes(item) || (member && !isItemMember))
        return null;
      const alternative = parseOperation(context)
        ? `, or \`len(${list})\` for how many there are`
        : '';
      return `\`${list}\` is the whole list, and the loop calls each of its items \`${item}\`. Use \`${item}\` here${alternative}.`;
    },
  },
  {
    title: 'Whole list, not row',
    entryId: 'grid',
    pattern: /^list index out of range/,
    explain: (context) => {
      const [rows, index] = splitTrailer(context.marked);
      const row = findLoopVariable(context, rows);
      return (
        /^(?:list|tuple)$/.test(getTypeName(context, row)) &&
        /^\d+$/.test(index) &&
        Number(index) < (getValue(context, row)?.length ?? 0) &&
        `\`${rows}\` is the whole list, and the loop calls each of its rows \`${row}\`. Write \`${row}[${index}]\`.`
      );
    },
  },
  {
    title: 'Loop names swapped',
    entryId: 'enumerate',
    explain: matchOperands(TEXT_TYPE, NUMBER_TYPE, (context, { text }, _, operator) => {
      const loop = findEnclosing(context.statement, 'for');
      const [key, value] = captureGroups(loop?.text ?? '', /^for (\w+), *(\w+) in .+\.items\(\):/);
      if (
        text === key &&
        operator !== '+' &&
        isNumberType(getTypeName(context, value)) &&
        !isNumericText(context, key)
      )
        return {
          message: `\`.items()\` gives the key first and the value second, so \`${key}\` is text and \`${value}\` is the number. Swap the two names in the \`for\` line, or use \`${value}\` here.`,
          entryId: 'dict-items',
        };
      const [first, second] = captureGroups(loop?.text ?? '', /^for (\w+), *(\w+) in enumerate\(/);
      return (
        text === second &&
        INDEX_NAME.test(second) &&
        !INDEX_NAME.test(first) && {
          message: `\`enumerate()\` gives the position first and the item second, so \`${second}\` holds the item. Write \`for ${second}, ${first} in …\`.`,
          line: loop?.lineNumber,
        }
      );
    }),
  },
  {
    title: 'Loop gives only keys',
    entryId: 'dict-items',
    explain: matchOperands(TEXT_TYPE, NUMBER_TYPE, (context, { text }, number, operator) => {
      const source = findLoopSource(context, text);
      const isJoining = operator === '+' && !context.marked.startsWith(number.text);
      return (
        getTypeName(context, source) === 'dict' &&
        !isJoining &&
        `Looping over \`${source}\` gives its keys, so \`${text}\` is text. Use \`${source}[${text}]\` for the value, or loop over \`${source}.values()\`.`
      );
    }),
  },
  {
    title: 'Item used as position',
    entryId: 'enumerate',
    explain: matchOperands(TEXT_TYPE, /^int$/, (context, { text }) => {
      const source = findLoopSource(context, text);
      const [indexedName] = captureGroups(context.line, regex`\b(\w+)\[${text}\b`);
      return (
        source &&
        /^(?:list|tuple|str)$/.test(getTypeName(context, indexedName)) && {
          message: `\`for ${text} in ${source}\` gives you the items themselves, not their positions. For the positions, write \`for ${text} in range(len(${source})):\`.`,
          line: findEnclosing(context.statement, 'for')?.lineNumber,
        }
      );
    }),
  },
  {
    title: 'Position used as item',
    entryId: 'enumerate',
    pattern: /^'int' object (?:is not subscriptable|has no attribute)/,
    explain: (context) => {
      const [name] = captureGroups(context.marked, /^(\w+)(?:\[[^[]*\]|\.\w+)$/);
      const [items] = captureGroups(findLoopSource(context, name), /^range\(.*\blen\(([\w.]+)\)/);
      return (
        items &&
        `\`${name}\` is a position in \`${items}\`, not the item there. Write \`${items}[${name}]${context.marked.slice(name.length)}\`.`
      );
    },
  },
];
