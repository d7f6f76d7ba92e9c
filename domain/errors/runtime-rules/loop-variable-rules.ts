import { listClassMembers } from '@/domain/errors/definitions';
import { captureGroups, hasWord, splitTrailer } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import {
  findOperand,
  matchOperands,
  NUMBER_TYPE,
  parseOperation,
  TEXT_TYPE,
} from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { matchForClause } from '@/domain/errors/rule-builders';
import { findEnclosing, findStatement, listBody, regex } from '@/domain/errors/statements';
import { getOrigin } from '@/domain/errors/value-origins';
import {
  getTypeName,
  getValue,
  getValueText,
  isNumberType,
  isNumericText,
} from '@/domain/errors/values';

const PAIR_NAMES = new Map(Object.entries({ enumerate: 'position, item', zip: 'first, second' }));

const INDEX_NAME = /^(?:[ijn]|idx|index|pos|position|num|number|place|rank)$/;

/** Loop variables that hold something other than what the learner expects. */
export const LOOP_VARIABLE_RULES: ErrorRule[] = [
  {
    title: 'Loop gives pairs',
    entryId: 'unpacking',
    pattern: /tuple|^can't multiply sequence|^\(.+, /,
    explain: matchForClause(
      ({ marked }, name, source) =>
        /^(?:enumerate|zip)\(.+\)$|\.items\(\)$/.test(source) &&
        regex`\b${name}\b(?!\[)`.test(marked) &&
        `\`${source}\` gives pairs, so \`${name}\` holds two values at once. Give the loop two names: \`for ${PAIR_NAMES.get(splitTrailer(source)[0]) ?? 'key, value'} in ${source}:\`.`,
    ),
  },
  {
    title: 'Whole list, not item',
    entryId: 'for',
    pattern: /\blist\b/,
    explain: matchForClause((context, item, list) => {
      const { error, marked, line, argument } = context;
      if (findOperand(context, 'list') !== list || hasWord(marked, item)) return false;
      const cause = `\`${list}\` is the whole list, and the loop calls each of its items \`${item}\`.`;
      const { typeName = '', length = 0, attributes } = getValue(context, item) ?? {};
      if (error.typeName === 'IndexError')
        return (
          /^(?:list|tuple)$/.test(typeName) &&
          Number(argument) < length &&
          `${cause} Write \`${item}[${argument}]\`.`
        );
      if (parseOperation(context) && !line.startsWith(list))
        return `${cause} Use \`${item}\` here, or \`len(${list})\` for how many there are.`;
      const [, member] = captureGroups(error.message, MISSING_ATTRIBUTE);
      const itemType = getValue(context, list)?.firstItemTypeName ?? '';
      const members = [...(attributes ?? []), ...listClassMembers(context, itemType)];
      const isItemUse = member
        ? findMethodOwners(member).includes(itemType) || members.some(({ name }) => name === member)
        : /^list indices .* not str|^(?:int|float)\(\) argument/.test(error.message);
      return isItemUse && `${cause} Use \`${item}\` here.`;
    }),
  },
  {
    title: 'Loop names swapped',
    entryId: 'unpacking',
    explain: matchOperands(TEXT_TYPE, NUMBER_TYPE, (context, { text }, _, operator) => {
      const loop = findEnclosing(context.statement, 'for');
      const [first, second, source] = captureGroups(
        loop?.text ?? '',
        /^for (\w+), *(\w+) in (.+):/,
      );
      const isKey = source.endsWith('.items()') && text === first && !isNumericText(context, text);
      if (isKey && operator !== '+' && isNumberType(getTypeName(context, second)))
        return `\`.items()\` gives the key first and the value second, so \`${first}\` is text and \`${second}\` is the number. Swap the two names in the \`for\` line, or use \`${second}\` here.`;
      const isItem = source.startsWith('enumerate(') && text === second;
      if (!isItem || !INDEX_NAME.test(second) || INDEX_NAME.test(first)) return null;
      const message = `\`enumerate()\` gives the position first and the item second, so \`${second}\` holds the item. Write \`for ${second}, ${first} in …\`.`;
      return { message, line: loop?.lineNumber };
    }),
  },
  {
    title: 'Loop gives only keys',
    entryId: 'dict-items',
    typePattern: /^TypeError$/,
    explain: matchForClause((context, name, source) => {
      const { operator, operands } = parseOperation(context) ?? {};
      const isUsedAsValue = operands
        ? findOperand(context, 'str') === name &&
          operands.some(({ typeName }) => NUMBER_TYPE.test(typeName)) &&
          !(operator === '+' && operands[0].text === name)
        : context.target === name && context.error.message.startsWith('string indices');
      if (!isUsedAsValue || getTypeName(context, source) !== 'dict') return false;
      return `Looping over \`${source}\` gives its keys, so \`${name}\` is text. Use \`${source}[${name}]\` for the value, or loop over \`${source}.values()\`.`;
    }),
  },
  {
    title: 'Item used as position',
    entryId: 'enumerate',
    pattern: /indices must be integers|index out of range|\bstr\b.*\bint\b/,
    explain: matchForClause(
      ({ line, target }, name, source) =>
        (!target || target === source) &&
        regex`\b${source}\[${name}(?: *[-+] *\d+)?\]`.test(line) &&
        `\`for ${name} in ${source}\` gives you the items themselves, not their positions. Use \`${name}\` on its own for the item, or get the positions with \`for ${name} in range(len(${source})):\`.`,
    ),
  },
  {
    title: 'Position used as item',
    entryId: 'enumerate',
    pattern: /^'int' object (?:is not subscriptable|has no attribute)/,
    explain: matchForClause(({ target, marked }, name, source) => {
      const [items] = captureGroups(source, /^range\(.*\blen\(([\w.]+)\)/);
      if (!items || target !== name) return false;
      return `\`${name}\` is a position in \`${items}\`, not the item there. Write \`${items}[${name}]${marked.slice(name.length)}\`.`;
    }),
  },
  {
    title: 'Nothing to split',
    entryId: 'str-split',
    pattern: /^not enough values to unpack|^list index out of range/,
    explain: matchForClause((context, name, source) => {
      const loop = findEnclosing(context.statement, 'for');
      if (!loop || !findStatement(listBody(loop), regex`\b${name}(?:\.\w+\(\))*\.split\(`))
        return false;
      if (source.endsWith('.read()') || getTypeName(context, source) === 'str')
        return {
          message: `\`${source}\` is one piece of text, so \`${name}\` holds one character at a time. For whole lines, loop over the open file itself, or use \`.splitlines()\` on its text.`,
          entryId: 'str-splitlines',
          line: loop.lineNumber,
        };
      if (!/^' *(?:\\n)?'$/.test(getValueText(context, name))) return false;
      return `\`${name}\` is blank this time round, so splitting it gives too few parts. Start the loop with \`if not ${name}.strip(): continue\` to skip it.`;
    }),
  },
  {
    title: 'Open file needed',
    entryId: 'csv-reader',
    typePattern: /^(?:Key|Index|Value)Error$/,
    explain: matchForClause((context, _, source) => {
      const [callee, argument] = splitTrailer(getOrigin(context, source));
      if (!/^csv\.(?:reader|DictReader)$/.test(callee) || getTypeName(context, argument) !== 'str')
        return false;
      const message = `\`${argument}\` is text, so \`${callee}()\` reads each of its characters as a row. Open the file with \`open()\`, and pass what that gives back.`;
      return { message, line: findEnclosing(context.statement, 'for')?.lineNumber };
    }),
  },
];
