import { findAssignment, findDefinition } from '@/domain/errors/definitions';
import { listArguments, splitTrailer } from '@/domain/errors/expressions';
import { listMemberNames } from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import { getDefinedName } from '@/domain/errors/statements';
import { describeExpression, describeType, getTypeName } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Calling something that is not a function. */
export const NOT_CALLABLE_RULES: ErrorRule[] = [
  {
    title: 'Variable hides a function',
    entryId: 'shadowing',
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
    entryId: 'import',
    pattern: /^'module' object is not callable/,
    explain: ({ marked }) => {
      const [name] = splitTrailer(marked);
      const members = listMemberNames(name);
      const member =
        name === 'random' && listArguments(marked).length === 2
          ? 'randint'
          : members.find((candidate) => candidate.toLowerCase() === name);
      return `\`${name}\` is a whole module, not a function. Call something inside it, as in \`${name}.${member ?? members[0] ?? 'name'}(…)\`.`;
    },
  },
  {
    title: 'Missing multiplication sign',
    entryId: 'multiplication',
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
    entryId: 'function',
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
          entryId: callee.includes('.') ? 'method' : 'assignment',
        };
      if (/^(?:f?["']|[([])/.test(callee))
        return {
          message: `${cause} A comma or an operator is missing before \`(${argument})\`.`,
          entryId: 'comma',
        };
      return /^(?:list|tuple|str|Counter)$|dict$/.test(typeName)
        ? {
            message: `${cause} To get an item, use square brackets: \`${callee}[${argument}]\`.`,
            entryId: typeName === 'dict' ? 'dictionary' : 'index',
          }
        : `${cause} Call one of its methods instead.`;
    },
  },
  {
    title: 'Class used as object',
    entryId: 'class',
    pattern: /^descriptor '(\w+)' (?:for|requires a|of) '([\w.]+)'|^unbound method (\w+)\.(\w+)/,
    explain: ({ before }, descriptorName, descriptorOwner, owner, name) => {
      const [typeName, method] = [descriptorOwner || owner, descriptorName || name];

      return (
        !/\bkey *= *$/.test(before) &&
        `\`${typeName}\` is the name of the type, not one of your values. Put your own variable before \`.${method}()\`, and create it with brackets: \`${typeName}()\`.`
      );
    },
  },
];
