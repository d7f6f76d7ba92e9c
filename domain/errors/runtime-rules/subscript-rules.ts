import type { ErrorContext } from '@/domain/errors/error-context';
import { getQuotedName, isName, splitItems } from '@/domain/errors/expressions';
import { describeOperandOfType, NUMBER_TYPE } from '@/domain/errors/operations';
import type { ErrorRule, RuleResult } from '@/domain/errors/rule';
import { findLoopSource, getOrigin } from '@/domain/errors/value-origins';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  getValueText,
  isClassName,
  isNumericText,
} from '@/domain/errors/values';

/** Explains `target["text"]` on a sequence of the type `typeName`. */
function explainTextIndex(context: ErrorContext, typeName: string): RuleResult {
  const { target, argument: index } = context;
  const [targetText, indexText] = [getValueText(context, target), getValueText(context, index)];
  const cause = `${describeExpression(context, index, 'str')}, but a position must be a whole number.`;
  if (/^.-?\d+.$/.test(indexText) || index.startsWith('input('))
    return `${cause} Write \`${target}[int(${index})]\`.`;
  if (isName(index) && indexText && typeName !== 'str' && targetText.includes(indexText))
    return `${cause} To find where that item is, write \`${target}.index(${index})\`.`;
  if (/^(?:csv\.)?reader\(/.test(getOrigin(context, findLoopSource(context, target))))
    return {
      message: `\`csv.reader\` gives each row as a list, so \`${target}\` has no column names. Use \`csv.DictReader\` instead, or a position such as \`[0]\`.`,
      entryId: 'csv-dict-reader',
    };
  return `${describeExpression(context, target, typeName)}, which has numbered positions, not keys like a dictionary. Use a position such as \`[0]\`${typeName === 'str' ? ', or check that this is the value you meant' : ' to get an item first'}.`;
}

/** Indexing and slicing with a container or an index of the wrong type. */
export const SUBSCRIPT_RULES: ErrorRule[] = [
  {
    title: 'Comma and square brackets',
    entryId: 'grid',
    pattern: /indices must be integers.*not '?tuple/,
    explain: (context) => {
      const { target, argument } = context;
      const parts = splitItems(argument);
      const [slice, nestedItem] = [':', ']['].map((joint) => `${target}[${parts.join(joint)}]`);
      if (target.startsWith('['))
        return `A comma is missing between \`${target}\` and \`[${argument}]\`. Add one so that they are two separate lists.`;
      if (parts.length < 2) return null;
      if (getValue(context, target)?.firstItemTypeName === 'list')
        return `Each position needs its own square brackets. Write \`${nestedItem}\`.`;
      const message = `A slice has a colon between its positions, not a comma. Write \`${slice}\`${getTypeName(context, target) === 'str' ? '' : `, or \`${nestedItem}\` for an item inside an item`}.`;
      return { message, entryId: 'slicing' };
    },
  },
  {
    title: 'JSON is still text',
    entryId: 'json-loads',
    pattern: /^string indices must be integers, not 'str'|^'str' object does not support item/,
    explain: (context) =>
      /^'[[{]/.test(getValueText(context, context.target)) &&
      `\`${context.target}\` looks like JSON, but it is still plain text, which has no keys. Turn it into data first with \`json.loads(${context.target})\`.`,
  },
  {
    title: 'Position must be whole',
    entryId: 'index',
    pattern: /^(list|tuple|str|range)(?:ing)? indices must be integers.*not '?(\w+)/,
    explain: (context, containerType, indexType) => {
      if (indexType === 'str') return explainTextIndex(context, containerType);
      return `${describeExpression(context, context.argument, indexType)}, but a position must be a whole number. ${indexType === 'float' ? 'Divide with `//` instead of `/`, or use `int()`.' : 'Check what is between the square brackets.'}`;
    },
  },
  {
    title: 'Slice needs whole numbers',
    entryId: 'slicing',
    pattern: /^slice indices must be integers/,
    explain: (context) => {
      const { marked, callee, target, argument } = context;
      if (!target) return null;
      if (callee)
        return `In \`${marked}\`, any value after the first is read as a position. Look for one thing at a time.`;
      const bound = splitItems(argument, ':').find((text) => getTypeName(context, text) === 'str');
      if (!bound)
        return `The positions in \`${marked}\` must be whole numbers. Divide with \`//\` instead of \`/\`, and convert text with \`int()\`.`;
      const cause = `${describeExpression(context, bound, 'str')}, but a slice needs positions.`;
      if (isNumericText(context, bound)) return `${cause} Convert it with \`int(${bound})\`.`;
      return `${cause} Get its position with \`${target}.index(${bound})\`.`;
    },
  },
  {
    title: 'Value cannot be changed',
    entryId: 'immutable',
    pattern: /^'(str|tuple|range)' object (?:does not|doesn't) support item/,
    explain: (context, typeName) => {
      const cause = `${describeOperandOfType(context, typeName)}, and ${describeType(typeName)} cannot be changed once it is made.`;
      return typeName === 'str' && !context.callee
        ? `${cause} Build new text instead, with slices and \`+\` or with \`.replace()\`.`
        : `${cause} Use a list if the items need to change.`;
    },
  },
  {
    title: 'Value has no positions',
    entryId: 'index',
    pattern: /^'(.+)' object (?:is not subscriptable|(?:does not|doesn't) support (item))/,
    explain: (context, typeName, isAssignment) => {
      const target = context.callee ? context.argument : context.target;
      const cause = `${describeExpression(context, target, typeName)}, which has no positions to pick from.`;
      if (NUMBER_TYPE.test(typeName)) {
        if (target.endsWith(']')) return `${cause} There is one pair of square brackets too many.`;
        return `${cause} Check whether it should be a list${isAssignment ? '' : `, or use \`str(${target})\` to get at its digits`}.`;
      }
      if (typeName === 'DictReader' || !(isClassName(typeName) || typeName === 'module'))
        return `${cause} Turn it into a list first with \`list(${target})\`${typeName === 'set' ? ', or write `{key: value}` if it should be a dictionary' : ''}.`;
      const attribute = getQuotedName(context.argument);
      const message = attribute
        ? `\`${target}\` is ${describeType(typeName)}, not a dictionary, so it takes a dot. Write \`${target}.${attribute}\`.`
        : `${cause} Use a dot for an attribute${isClassName(typeName) ? `, or give the class a \`__${isAssignment ? 'set' : 'get'}item__\` method` : ''}.`;
      return { message, entryId: 'dot-notation' };
    },
  },
];
