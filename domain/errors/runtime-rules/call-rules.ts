import { findAssignment, findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { getReceiver, listArguments, splitTrailer } from '@/domain/errors/expressions';
import { findMethodOwners, MODULE_MEMBERS } from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import { getDefinedName } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isFunctionType,
} from '@/domain/errors/values';
import { BUILTIN_FUNCTIONS, BUILTINS } from '@/domain/syntax/python-names';

const FUNCTION_TYPE =
  /(?:'|"|not |type |non-iterable |, |to )(?:function|method|builtin_function_or_method|type(?=' object is not iterable))\b/;

/** Finds a function or method that the failing line, or a variable on it, names without calling. */
function findUncalledFunction(
  context: ErrorContext,
): { text: string; lineNumber?: number } | undefined {
  const expression =
    context.error.typeName === 'AttributeError' ? getReceiver(context.marked) : context.marked;
  const references =
    `${expression} ${context.line}`.match(
      /(?:\b[A-Za-z_]\w*|\.\w+)(?:\.\w+)*\b(?![.(]| *=[^=])/g,
    ) ?? [];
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
            /^(?:now|today|random|randint|choice|sqrt|time|group|most_common)$/.test(name));
    if (isFunction) return { text };
  }
  return undefined;
}

/** Calling something that is not a function, and not calling something that is. */
export const CALL_RULES: ErrorRule[] = [
  {
    title: 'Square brackets on function',
    lessonId: 'defining-a-function',
    pattern:
      /^(?:'(?:function|method|builtin_function_or_method|type)' object|type '\w+') is not subscriptable/,
    explain: (context) => {
      const [target, index] = splitTrailer(context.marked);
      if (!target || findAssignment(context, target)) return null;
      const isIndexingResult =
        /^-?\d+$/.test(index) &&
        (/\.(?:split|keys|values|items|upper|lower|strip|readlines)$/.test(target) ||
          findDefinition(context, target)?.parameters.length === 0);
      return `\`${target}\` is called with round brackets, not square ones. Write \`${isIndexingResult ? `${target}()[${index}]` : `${target}(${index})`}\`.`;
    },
  },
  {
    title: 'Function must come first',
    lessonId: 'functions-as-values',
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
    title: 'Built-in used as variable',
    lessonId: 'naming-things',
    typePattern: /^(?:Type|Attribute)Error$/,
    pattern: /builtin_function_or_method|['"]type['"]|types\.GenericAlias/,
    explain: (context) => {
      const names =
        context.marked.match(
          /(?:^|[^.\w])(?:sum|max|min|list|str|dict|id|type|all|next|set|tuple|int|float)\b(?! *\()/g,
        ) ?? [];
      const name = names
        .map((text) => text.replace(/^\W/, ''))
        .find((text) => !getValue(context, text));
      return (
        name &&
        `\`${name}\` here is Python's own \`${name}()\`, not a value of yours. Use a variable of your own, created earlier under another name, or call it with round brackets.`
      );
    },
  },
  {
    title: 'Function not called',
    lessonId: 'defining-a-function',
    typePattern: /^(?:Type|Attribute)Error$/,
    pattern: FUNCTION_TYPE,
    explain: (context) => {
      const reference = findUncalledFunction(context);
      if (!reference) return null;
      const { text, lineNumber } = reference;
      if (text === 'print')
        return {
          message:
            '`print` needs round brackets around everything that it shows, as in `print(total)`.',
          lessonId: 'first-program',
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
  {
    title: 'Variable hides a function',
    lessonId: 'naming-things',
    pattern: /^'(.+)' object is not callable/,
    explain: (context, typeName) => {
      const [callee] = splitTrailer(context.marked);
      const definition = findDefinition(context, callee);
      if (definition?.className && callee.includes('.')) {
        const name = getDefinedName(definition.statement);
        return definition.statement.previous?.text.startsWith('@')
          ? null
          : `This object has both an attribute and a method called \`${name}\`, and the attribute hides the method. Rename one of them.`;
      }
      if (getTypeName(context, callee) !== typeName || !(BUILTINS.has(callee) || definition))
        return null;
      const line = findAssignment(context, callee)?.lineNumber;
      return {
        message: `${line ? `Line ${line}` : 'Your program'} uses \`${callee}\` as the name for ${describeType(typeName)}, which hides the function \`${callee}()\`. Give your variable another name.`,
        line,
      };
    },
  },
  {
    title: 'Module called as function',
    lessonId: 'import',
    pattern: /^'module' object is not callable/,
    explain: ({ marked }) => {
      const [name] = splitTrailer(marked);
      const members = MODULE_MEMBERS.get(name) ?? [];
      const member =
        name === 'random' && listArguments(marked).length === 2
          ? 'randint'
          : members.find((candidate) => candidate.toLowerCase() === name);
      return `\`${name}\` is a whole module, not a function. Call something inside it, as in \`${name}.${member ?? members[0] ?? 'name'}(…)\`.`;
    },
  },
  {
    title: 'Missing multiplication sign',
    lessonId: 'numbers-and-arithmetic',
    pattern: /^'(?:int|float)' object is not callable/,
    explain: ({ marked }) => {
      const [callee, argument] = splitTrailer(marked);
      return (
        argument &&
        !/\bkey *=|^(?:map|filter)\(/.test(marked) &&
        `\`${callee}\` is a number, and brackets straight after it mean a call. To multiply, write \`${callee} * (${argument})\`.`
      );
    },
  },
  {
    title: 'Not a function',
    lessonId: 'functions-as-values',
    pattern: /^'(.+)' object is not callable/,
    explain: (context, typeName) => {
      const [callee, argument] = splitTrailer(context.marked);
      if (/\bkey *=|\b(?:map|filter)\(/.test(context.marked))
        return `A function is needed here, but it was given ${describeType(typeName)}. Pass the function's name without brackets, or a \`lambda\`.`;
      if (!callee) return null;
      const cause = `${describeExpression(context, callee, typeName)}, so round brackets cannot call it.`;
      if (!argument)
        return {
          message: `${cause} Leave out the \`()\`.`,
          lessonId: callee.includes('.') ? 'methods' : 'variables',
        };
      if (/^(?:f?["']|[([])/.test(callee))
        return {
          message: `${cause} A comma or an operator is missing before \`(${argument})\`.`,
          lessonId: 'printing-several-things',
        };
      return /^(?:list|tuple|str|Counter)$|dict$/.test(typeName)
        ? {
            message: `${cause} To get an item, use square brackets: \`${callee}[${argument}]\`.`,
            lessonId: typeName === 'dict' ? 'dictionaries' : 'length-and-indexing',
          }
        : `${cause} Call one of its methods instead.`;
    },
  },
  {
    title: 'Class used as object',
    lessonId: 'first-class',
    pattern: /^descriptor '(\w+)' (?:for|requires a|of) '([\w.]+)'|^unbound method (\w+)\.(\w+)/,
    explain: ({ before }, descriptorName, descriptorOwner, owner, name) => {
      const [typeName, method] = [descriptorOwner || owner, descriptorName || name];
      if (typeName === 'super')
        return {
          message: `\`super\` needs its own brackets. Write \`super().${method}(…)\`.`,
          lessonId: 'super',
        };
      return (
        !/\bkey *= *$/.test(before) &&
        `\`${typeName}\` is the name of the type, not one of your values. Put your own variable before \`.${method}()\`, and create it with brackets: \`${typeName}()\`.`
      );
    },
  },
];
