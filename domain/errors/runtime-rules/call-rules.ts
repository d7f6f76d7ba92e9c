import { findAssignment, findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { isName, splitTrailer } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { NOT_CALLABLE, TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { getDecorator, regex } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isFunctionType,
  isNumberType,
} from '@/domain/errors/values';
import { BUILTIN_FUNCTIONS, BUILTINS } from '@/domain/syntax/python-names';

/** An uncalled built-in whose name is a popular variable name. */
const BUILTIN_AS_VARIABLE =
  /(?:^|[^.\w])(?:sum|max|min|list|str|dict|id|type|all|next|set|tuple|int|float)\b(?! *\()/g;

/** A plain or dotted name that is neither called nor assigned. */
const UNCALLED_REFERENCE = /(?:\b[A-Za-z_]\w*|\.\w+)(?:\.\w+)*\b(?![.(]| *=[^=])/g;

/** An error message that names a function where a value was expected. */
const FUNCTION_TYPE =
  /(?:'|"|not |type |non-iterable |, |to )(?:function|method|builtin_function_or_method|type(?=' object is not iterable))\b/;

const LIBRARY_FUNCTION =
  /^(?:now|today|random|randint|choice|sqrt|time|group|most_common|weekday)$/;

function isFunction(context: ErrorContext, reference: string): boolean {
  const typeName = getTypeName(context, reference);
  if (typeName) return isFunctionType(typeName);
  if (isName(reference)) return BUILTIN_FUNCTIONS.includes(reference);
  const name = reference.replace(/.*\./, '');
  const isLibraryFunction = findMethodOwners(name).length > 0 || LIBRARY_FUNCTION.test(name);
  return isLibraryFunction || findDefinition(context, name) !== undefined;
}

/** Functions that are used without being called, and calls of something that is not a function. */
export const CALL_RULES: ErrorRule[] = [
  {
    title: 'Square brackets on function',
    entryId: 'brackets',
    pattern:
      /^(?:'(?:function|method|builtin_function_or_method|type)' object|type '\w+') is not subscriptable/,
    explain: (context) => {
      const { target, argument: index } = context;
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
    title: 'Function in wrong position',
    entryId: 'map',
    pattern:
      /^'(?:function|type|builtin_\w+)' object is not iterable|^'[<>]' not supported between instances of '\w*function/,
    explain: ({ callee, operands: [items, callback] }) => {
      if (!items || !callback) return null;
      if (/^(?:max|min)$/.test(callee) && /^(?:list|dict|set|tuple|)$/.test(items.typeName))
        return {
          message: `Without \`key=\`, \`${callee}()\` treats the function as one more value to compare. Write \`${callee}(${items.text}, key=${callback.text})\`.`,
          entryId: callee,
        };
      const isFunctionFirst = items.text.startsWith('lambda') || BUILTINS.has(items.text);
      if (isFunctionFirst || callback.text.includes('.') || !/^(?:map|filter)$/.test(callee))
        return null;
      return `\`${callee}()\` takes the function first and the items second. Write \`${callee}(${callback.text}, ${items.text})\`.`;
    },
  },
  {
    title: 'Built-in used as variable',
    entryId: 'shadowing',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /builtin_function_or_method|['"]type['"]|types\.GenericAlias/,
    explain: (context) => {
      const names = context.marked
        .match(BUILTIN_AS_VARIABLE)
        ?.map((text) => text.replace(/^\W/, ''));
      const name = names?.find((text) => !getValue(context, text));
      if (!name) return null;
      return regex`^${name} *[-+*]?=`.test(context.line)
        ? `\`${name}\` has no starting value, so here it is still Python's own \`${name}()\`. Give it one earlier, preferably under another name, such as \`total = 0\`.`
        : `\`${name}\` here is Python's own \`${name}()\`, not a value of yours. Use a variable of your own, created earlier under another name, or call it with round brackets.`;
    },
  },
  {
    title: 'Function not called',
    entryId: 'function',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: FUNCTION_TYPE,
    explain: (context) => {
      const { error, target, marked, line } = context;
      const source = `${error.typeName === 'AttributeError' ? target : marked} ${line}`;
      const reference = source.match(UNCALLED_REFERENCE)?.find((text) => isFunction(context, text));
      if (!reference) return null;
      if (reference === 'print')
        return '`print` needs round brackets around everything that it shows, as in `print(total)`.';
      const assignment = findAssignment(context, reference);
      const alias = /^(?!lambda).*\w$/.test(assignment?.value ?? '') ? assignment : undefined;
      const name = alias?.value ?? reference;
      const definition = findDefinition(context, name);
      const hasParameters = definition
        ? definition.parameters.length > (definition.className ? 1 : 0)
        : BUILTINS.has(name) && name !== 'input';
      const message = `Without brackets, \`${name}\`${alias ? ` on line ${alias.lineNumber}` : ''} is the function itself, not its result. Call it: \`${name}(${hasParameters ? '…' : ''})\`.`;
      return { message, line: alias?.lineNumber };
    },
  },
  {
    title: 'Variable hides a function',
    entryId: 'shadowing',
    pattern: NOT_CALLABLE,
    explain: (context, typeName) => {
      const { callee, calleeName, target } = context;
      const definition = findDefinition(context, callee);
      if (target && definition?.className && !getDecorator(definition.statement))
        return `This object has both an attribute and a method called \`${calleeName}\`, and the attribute hides the method. Rename one of them.`;
      const isFunctionName = !target && (BUILTINS.has(callee) || definition);
      if (!isFunctionName || getTypeName(context, callee) !== typeName) return null;
      const line = findAssignment(context, callee)?.lineNumber;
      const message = `${line ? `Line ${line}` : 'Your program'} uses \`${callee}\` as the name for ${describeType(typeName)}, which hides the function \`${callee}()\`. Give your variable another name.`;
      return { message, line };
    },
  },
  {
    title: 'Not a function',
    entryId: 'brackets',
    pattern: NOT_CALLABLE,
    explain: (context, typeName) => {
      const { callee, marked } = context;
      if (/\bkey *=|\b(?:map|filter)\(/.test(marked))
        return `A function is needed here, but it was given ${describeType(typeName)}. Pass the function's name without brackets, or a \`lambda\`.`;
      if (!callee) return null;
      // Unlike `callee`, `factor` keeps the brackets of `(a + b)(c)`.
      const [factor, argumentList] = splitTrailer(marked);
      const cause = `${describeExpression(context, callee, typeName)}, so round brackets cannot call it.`;
      if (!argumentList) return `${cause} Leave out the \`()\`.`;
      if (isNumberType(typeName))
        return `${cause} To multiply, write \`${factor} * (${argumentList})\`.`;
      if (/^(?:f?["']|[([])/.test(factor))
        return `${cause} A comma or an operator is missing before \`(${argumentList})\`.`;
      return /^(?:list|tuple|str|Counter)$|dict$/.test(typeName)
        ? `${cause} To get an item, use square brackets: \`${callee}[${argumentList}]\`.`
        : `${cause} Call one of its methods instead.`;
    },
  },
  {
    title: 'Class used as object',
    entryId: 'class',
    pattern: /^descriptor '(\w+)' (?:for|requires a|of) '([\w.]+)'|^unbound method (\w+)\.(\w+)/,
    explain: ({ before }, descriptor, descriptorOwner, owner, method) =>
      !/\bkey *= *$/.test(before) &&
      `\`${descriptorOwner || owner}\` is the name of the type, not one of your values. Put your own variable before \`.${descriptor || method}()\`, and create it with brackets: \`${descriptorOwner || owner}()\`.`,
  },
];
