import { findAssignment, findDefinition } from '@/domain/errors/definitions';
import { getReceiver } from '@/domain/errors/expressions';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { findStatement, getDefinedName, listBody, regex } from '@/domain/errors/statements';
import { getValue } from '@/domain/errors/values';

/** Errors caused by `self` or by a missing `__init__`. */
export const METHOD_CALL_RULES: ErrorRule[] = [
  {
    title: 'Method is missing self',
    entryId: 'method',
    pattern: /^(\S+)\(\) (?:takes .*positional arguments? but|got multiple values)/,
    explain: (context, name) => {
      const definition = findDefinition(context, name);
      if (
        !definition?.className ||
        definition.parameters.some((parameter) => /^(?:self|cls)$/.test(parameter))
      )
        return null;
      const { text, lineNumber, previous } = definition.statement;
      const first = previous?.text === '@classmethod' ? 'cls' : 'self';
      const header = text.replace(
        '(',
        definition.parameters.length > 0 ? `(${first}, ` : `(${first}`,
      );
      return (
        previous?.text !== '@staticmethod' && {
          message: `Python passes the ${first === 'cls' ? 'class' : 'object'} itself to a method as an extra first value. Add a parameter for it: \`${header}\`.`,
          line: lineNumber,
        }
      );
    },
  },
  {
    title: 'Parameter needs no self',
    entryId: 'parameter',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, className, name) =>
      context.marked === `self.${name}` &&
      context.before !== '' &&
      context.error.functionName !== '__init__' &&
      findDefinition(context, `${className}.${context.error.functionName}`)?.parameters.includes(
        name,
      ) &&
      !findStatement(context.statements, regex`^(?:self\.)?${name} *=`) &&
      `\`${name}\` is a parameter of this method, not an attribute of the object. Write \`${name}\` without \`self.\`.`,
  },
  {
    title: 'Method needs an object',
    entryId: 'method',
    pattern: /^(?:\S+\.)?(\w+)\.(\w+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: (context, className, method, parameter) => {
      const receiver = getReceiver(context.marked);
      const isOnClass =
        (getValue(context, receiver)?.valueText.startsWith('<class') ||
          findAssignment(context, receiver)?.value === className) &&
        findDefinition(context, `${className}.${method}`)?.parameters[0] === 'self';
      if (parameter !== 'self' && !isOnClass) return null;
      if (
        method === '__init__' ||
        (receiver === className && method === context.error.functionName)
      )
        return {
          message: `Called on the class, \`${method}\` does not receive \`self\`. Write \`super().${method}(…)\` instead.`,
          entryId: 'super',
        };
      const line = findAssignment(context, receiver)?.lineNumber;
      return line
        ? {
            message: `\`${receiver}\` is the class itself, because line ${line} has no brackets after \`${className}\`. Write \`${receiver} = ${className}(…)\` to make an object.`,
            line,
          }
        : `\`${method}\` is called on the class \`${className}\`, but works on one object. Make an object with \`${className}(…)\` and call \`${method}\` on that.`;
    },
  },
  {
    title: 'Class has no __init__',
    entryId: 'object-init',
    pattern: /^(\w+)\(\) takes no arguments$/,
    explain: ({ statements }, className) => {
      const header = findStatement(statements, regex`^class ${className}\b`);
      const body = header ? listBody(header) : [];
      const method = body.find(
        (statement) =>
          countEdits(getDefinedName(statement), 'init') <= 1 ||
          [className, 'constructor'].includes(getDefinedName(statement)),
      );
      if (method && getDefinedName(method) !== '__init__')
        return {
          message: `Python looks for a method called exactly \`__init__\`, with two underscores on each side. Rename \`${getDefinedName(method)}\`.`,
          line: method.lineNumber,
        };
      if (findStatement(body, /^\w+ *: *\w/))
        return {
          message: `\`${className}\` lists its fields, but nothing fills them in. Put \`@dataclass\` on the line above the class.`,
          entryId: 'dataclasses-dataclass',
        };
      return `\`${className}\` is given values, but has no \`__init__\` method to receive them. Add \`def __init__(self, …):\`, indented inside the class.`;
    },
  },
];
