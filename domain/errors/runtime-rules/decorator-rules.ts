import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import { describeType, getTypeName } from '@/domain/errors/values';

export const DECORATOR_RULES: ErrorRule[] = [
  {
    title: 'Decorator returns no function',
    entryId: 'decorator',
    pattern: /^'(.+)' object is not callable/,
    explain: (context, typeName) => {
      const header = context.statements.find(
        (statement) =>
          statement.previous?.text.startsWith('@') &&
          getTypeName(context, getDefinedName(statement)) === typeName,
      );
      return (
        header &&
        `\`${header.previous?.text}\` replaced \`${getDefinedName(header)}\` with ${describeType(typeName)}. A decorator must end by returning its inner function, without brackets: \`return wrapper\`.`
      );
    },
  },
  {
    title: 'Wrapper must pass values',
    entryId: 'decorator',
    pattern:
      /^(\w+)\.<locals>\.(\w+)\(\) (?:takes|got an unexpected)|^(\w+)\(\) (?:takes 0|got an unexpected)/,
    explain: (context, outerName, innerName, wrappedName) => {
      // With functools.wraps, the message names the wrapped function instead of the wrapper.
      const decoratorName =
        outerName ||
        captureGroups(
          findDefinition(context, wrappedName)?.statement.previous?.text ?? '',
          /^@(\w+)$/,
        )[0];
      const wrapper = findStatement(
        findDefinition(context, decoratorName)?.body ?? [],
        regex`^def ${innerName}(?!.*\*\*)`,
      );
      return (
        wrapper &&
        findStatement(context.statements, regex`^@${decoratorName}\b`) && {
          message: `The call goes to \`${getDefinedName(wrapper)}\` inside \`${decoratorName}\`, which does not accept these values. Give it \`*args, **kwargs\`, and pass both on to the function.`,
          line: wrapper.lineNumber,
        }
      );
    },
  },
  {
    title: 'Setter without its property',
    entryId: 'property-setter',
    pattern: /^name '\w+' is not defined|no attribute 'set(?:ter)?'/,
    explain: ({ line, statement }) => {
      if (/^@(?:(?:property\.)?setter|\w+\.set)$/.test(line))
        return `A setter is marked with the name of its property. Write \`@${getDefinedName(statement?.next)}.setter\`.`;
      const [name] = captureGroups(line, /^@(\w+)\.setter/);
      return (
        name &&
        `\`${line}\` needs a property called \`${name}\` above it. First write \`def ${name}(self):\` with \`@property\` on the line before.`
      );
    },
  },
  {
    title: 'Decorator does not fit',
    entryId: 'classmethod',
    pattern: /^(\S+)\(\) missing \d+ required positional/,
    explain: (context, name) => {
      const { statement, parameters = [] } = findDefinition(context, name) ?? {};
      const decorator = statement?.previous?.text;
      const line = statement?.lineNumber;
      if (parameters[0] === 'cls' && decorator !== '@classmethod')
        return {
          message: `Python only fills in \`cls\` for a class method. Put \`@classmethod\` above \`${getDefinedName(statement)}\`.`,
          line,
        };
      return (
        parameters[0] === 'self' &&
        decorator === '@staticmethod' && {
          message:
            'A static method is not given the object. Remove either `self` or `@staticmethod`.',
          line,
        }
      );
    },
  },
];
