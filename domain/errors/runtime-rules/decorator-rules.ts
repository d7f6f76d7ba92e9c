import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { NOT_CALLABLE } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { matchDefinition } from '@/domain/errors/rule-builders';
import { findStatement, getDecorator, getDefinedName, regex } from '@/domain/errors/statements';
import { describeType, getTypeName } from '@/domain/errors/values';

export const DECORATOR_RULES: ErrorRule[] = [
  {
    title: 'Decorator returns no function',
    entryId: 'decorator',
    pattern: NOT_CALLABLE,
    explain: (context, typeName) => {
      const header = context.statements
        .filter(getDecorator)
        .find((statement) => getTypeName(context, getDefinedName(statement)) === typeName);
      return (
        header &&
        `\`@${getDecorator(header)}\` replaced \`${getDefinedName(header)}\` with ${describeType(typeName)}. A decorator must end by returning its inner function, without brackets: \`return wrapper\`.`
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
      const decorator = outerName || getDecorator(findDefinition(context, wrappedName)?.statement);
      const body = findDefinition(context, decorator)?.body ?? [];
      const wrapper = findStatement(body, regex`^def (?=\w)${innerName}(?!.*\*\*)`);
      if (!wrapper || !context.statements.map(getDecorator).includes(decorator)) return null;
      const message = `The call goes to \`${getDefinedName(wrapper)}\` inside \`${decorator}\`, which does not accept these values. Give it \`*args, **kwargs\`, and pass both on to the function.`;
      return { message, line: wrapper.lineNumber };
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
    explain: matchDefinition(({ statement, parameters }) => {
      if (parameters[0] === 'cls' && getDecorator(statement) !== 'classmethod')
        return `Python only fills in \`cls\` for a class method. Put \`@classmethod\` above \`${getDefinedName(statement)}\`.`;
      return (
        parameters[0] === 'self' &&
        getDecorator(statement) === 'staticmethod' &&
        'A static method is not given the object. Remove either `self` or `@staticmethod`.'
      );
    }),
  },
];
