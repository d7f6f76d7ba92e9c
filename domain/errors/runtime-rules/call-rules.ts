import { findAssignment, findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { getReceiver, listArguments, splitTrailer } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { regex } from '@/domain/errors/statements';
import { getTypeName, getValue, isFunctionType } from '@/domain/errors/values';
import { BUILTIN_FUNCTIONS, BUILTINS } from '@/domain/syntax/python-names';

/** An uncalled built-in whose name is a popular variable name. */
const BUILTIN_AS_VARIABLE =
  /(?:^|[^.\w])(?:sum|max|min|list|str|dict|id|type|all|next|set|tuple|int|float)\b(?! *\()/g;

/** A plain or dotted name that is neither called nor assigned. */
const UNCALLED_REFERENCE = /(?:\b[A-Za-z_]\w*|\.\w+)(?:\.\w+)*\b(?![.(]| *=[^=])/g;

/** An error message that names a function where a value was expected. */
const FUNCTION_TYPE =
  /(?:'|"|not |type |non-iterable |, |to )(?:function|method|builtin_function_or_method|type(?=' object is not iterable))\b/;

/** Finds a function or method that the failing line, or a variable on it, names without calling. */
function findUncalledFunction(
  context: ErrorContext,
): { text: string; lineNumber?: number } | undefined {
  const expression =
    context.error.typeName === 'AttributeError' ? getReceiver(context.marked) : context.marked;
  const references = `${expression} ${context.line}`.match(UNCALLED_REFERENCE) ?? [];
  for (const text of references) {
    const name = text.replace(/.*\./, '');
    const typeName = getTypeName(context, text);
    const assignment = isFunctionType(typeName) && findAssignment(context, text);
    if (assignment && /^(?!lambda).*\w$/.test(assignment.value))
      return { text: assignment.value, lineNumber: assignment.lineNumber };
    const isFunction =
      name === text
        ? isFunctionType(typeName) || (!typeName && BUILTIN_FUNCTIONS.includes(name))
        : !typeName &&
          (findDefinition(context, name) ||
            findMethodOwners(name).length > 0 ||
            /^(?:now|today|random|randint|choice|sqrt|time|group|most_common|weekday)$/.test(name));
    if (isFunction) return { text };
  }
  return undefined;
}

/** Functions that are used without being called. */
export const CALL_RULES: ErrorRule[] = [
  {
    title: 'Square brackets on function',
    entryId: 'brackets',
    pattern:
      /^(?:'(?:function|method|builtin_function_or_method|type)' object|type '\w+') is not subscriptable/,
    explain: (context) => {
      const [target, index] = splitTrailer(context.marked);
      if (!target || findAssignment(context, target)) return null;
      const isIndexingResult =
        index.includes(':') ||
        (/^-?\d+$/.test(index) &&
          (/\.(?:split|keys|values|items|upper|lower|strip|readlines)$/.test(target) ||
            findDefinition(context, target)?.parameters.length === 0));
      return `\`${target}\` is called with round brackets, not square ones. Write \`${isIndexingResult ? `${target}()[${index}]` : `${target}(${index})`}\`.`;
    },
  },
  {
    title: 'Function must come first',
    entryId: 'map',
    pattern: /^'(?:function|type|builtin_function_or_method)' object is not iterable/,
    explain: ({ marked }) => {
      const [name] = splitTrailer(marked);
      const [items, callback = ''] = listArguments(marked);
      const isSwapped =
        /^(?:map|filter)$/.test(name) &&
        !items?.startsWith('lambda') &&
        !BUILTINS.has(items ?? '') &&
        !callback.includes('.');
      return (
        isSwapped &&
        `\`${name}()\` takes the function first and the items second. Write \`${name}(${callback}, ${items})\`.`
      );
    },
  },
  {
    title: 'Function needs key=',
    entryId: 'sorted',
    pattern:
      /^'[<>]' not supported between instances of '(?:builtin_)?function\w*' and '(?:list|dict|set|tuple)/,
    explain: ({ marked }) => {
      const [name] = splitTrailer(marked);
      const [items, callback] = listArguments(marked);
      return (
        /^(?:max|min)$/.test(name) &&
        `Without \`key=\`, \`${name}()\` treats the function as one more value to compare. Write \`${name}(${items}, key=${callback})\`.`
      );
    },
  },
  {
    title: 'Built-in used as variable',
    entryId: 'shadowing',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /builtin_function_or_method|['"]type['"]|types\.GenericAlias/,
    explain: (context) => {
      const names = context.marked.match(BUILTIN_AS_VARIABLE) ?? [];
      const name = names
        .map((text) => text.replace(/^\W/, ''))
        .find((text) => !getValue(context, text));
      if (name && regex`^${name} *[-+*]?=`.test(context.line))
        return `\`${name}\` has no starting value, so here it is still Python's own \`${name}()\`. Give it one earlier, preferably under another name, such as \`total = 0\`.`;
      return (
        name &&
        `\`${name}\` here is Python's own \`${name}()\`, not a value of yours. Use a variable of your own, created earlier under another name, or call it with round brackets.`
      );
    },
  },
  {
    title: 'Function not called',
    entryId: 'function',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: FUNCTION_TYPE,
    explain: (context) => {
      const reference = findUncalledFunction(context);
      if (!reference) return null;
      const { text, lineNumber } = reference;
      if (text === 'print')
        return {
          message:
            '`print` needs round brackets around everything that it shows, as in `print(total)`.',
          entryId: 'print',
        };
      const definition = findDefinition(context, text);
      const hasParameters = definition
        ? definition.parameters.length > (definition.className ? 1 : 0)
        : BUILTINS.has(text) && text !== 'input';
      return {
        message: `Without brackets, \`${text}\`${lineNumber ? ` on line ${lineNumber}` : ''} is the function itself, not its result. Call it: \`${text}(${hasParameters ? '…' : ''})\`.`,
        line: lineNumber,
      };
    },
  },
];
