import { findAssignment, findDefinition, listClassMembers } from '@/domain/errors/definitions';
import type { ErrorRule } from '@/domain/errors/rule';
import { matchDefinition } from '@/domain/errors/rule-builders';
import { countEdits } from '@/domain/errors/spelling';
import { getDecorator } from '@/domain/errors/statements';
import { getOrigin } from '@/domain/errors/value-origins';

/** Errors caused by `self` or by a missing `__init__`. */
export const METHOD_CALL_RULES: ErrorRule[] = [
  {
    title: 'Method is missing self',
    entryId: 'method',
    pattern: /^(\S+)\(\) (?:takes .*positional arguments? but|got multiple values)/,
    explain: matchDefinition(({ statement, parameters, className }) => {
      if (!className || getDecorator(statement) === 'staticmethod') return false;
      if (parameters.includes('self') || parameters.includes('cls')) return false;
      const first = getDecorator(statement) === 'classmethod' ? 'cls' : 'self';
      const header = statement.text.replace('(', `(${first}${parameters.length > 0 ? ', ' : ''}`);
      return `Python passes the ${first === 'cls' ? 'class' : 'object'} itself to a method as an extra first value. Add a parameter for it: \`${header}\`.`;
    }),
  },
  {
    title: 'Method needs an object',
    entryId: 'class',
    pattern: /^(?:\S+\.)?(\w+)\.(\w+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: (context, className, method, parameter) => {
      const { target, error } = context;
      const hasSelf = findDefinition(context, `${className}.${method}`)?.parameters[0] === 'self';
      if (parameter !== 'self' && !(hasSelf && getOrigin(context, target) === className))
        return null;
      if (method === '__init__' || (target === className && method === error.functionName))
        return {
          message: `Called on the class, \`${method}\` does not receive \`self\`. Write \`super().${method}(…)\` instead.`,
          entryId: 'super',
        };
      const line = findAssignment(context, target)?.lineNumber;
      const message = line
        ? `\`${target}\` is the class itself, because line ${line} has no brackets after \`${className}\`. Write \`${target} = ${className}(…)\` to make an object.`
        : `\`${method}\` is called on the class \`${className}\`, but works on one object. Make an object with \`${className}(…)\` and call \`${method}\` on that.`;
      return { message, line };
    },
  },
  {
    title: 'Class has no __init__',
    entryId: 'object-init',
    pattern: /^(\w+)\(\) takes no arguments$/,
    explain: (context, className) => {
      const members = listClassMembers(context, className);
      const attempt = members.find(
        ({ name }) => countEdits(name, 'init') <= 1 || [className, 'constructor'].includes(name),
      );
      if (attempt && attempt.name !== '__init__')
        return {
          message: `Python looks for a method called exactly \`__init__\`, with two underscores on each side. Rename \`${attempt.name}\`.`,
          line: attempt.statement.lineNumber,
        };
      return members.some(({ statement }) => /^\w+ *: *\w/.test(statement.text))
        ? `\`${className}\` lists its fields, but nothing fills them in. Put \`@dataclass\` on the line above the class.`
        : `\`${className}\` is given values, but has no \`__init__\` method to receive them. Add \`def __init__(self, …):\`, indented inside the class.`;
    },
  },
];
