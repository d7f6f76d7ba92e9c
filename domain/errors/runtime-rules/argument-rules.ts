import difference from 'lodash/difference';

import { BUILTIN_ADVICE } from '@/domain/errors/call-advice';
import {
  findAssignment,
  findClass,
  findDefinition,
  listClassMembers,
} from '@/domain/errors/definitions';
import { captureGroups, isName } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { adviseClosestName, matchDefinition } from '@/domain/errors/rule-builders';
import { countEdits } from '@/domain/errors/spelling';
import { findEnclosing, getDecorator, regex } from '@/domain/errors/statements';
import { getOrigin } from '@/domain/errors/value-origins';
import { formatNames, getValue } from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

/** Returns the name that a call uses: `Dog` for `Dog.__init__`, `bark` for `Dog.bark`. */
function getCallName(qualifiedName: string): string {
  return qualifiedName.replace(/\.__(?:init|new)__$/, '').replace(/.*\./, '');
}

/** Calls with too few, too many or wrongly named arguments, including `self`. */
export const ARGUMENT_RULES: ErrorRule[] = [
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
  {
    title: 'Colon instead of =',
    entryId: 'default-parameter',
    pattern: /^(\S+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: matchDefinition(({ statement }, name) => {
      const pattern = regex`\b${name} *: *(\d[\d.]*|"[^"]*"|'[^']*'|True|False) *[,)]`;
      const [value] = captureGroups(statement.text, pattern);
      if (!value) return false;
      return `A colon gives \`${name}\` a type hint, not a default value. Write \`${name}=${value}\`.`;
    }),
  },
  {
    title: 'Function called too early',
    entryId: 'lambda',
    pattern: /missing \d+ required|got 0$|\(0 given\)|needs an argument/,
    explain: ({ before, marked }) =>
      /(?:\bkey *= *|\b(?:map|filter)\(|^@)$/.test(before) &&
      marked.endsWith('()') &&
      `The function itself is needed here, and brackets run it straight away. Write \`${marked.slice(0, -2)}\` without them.`,
  },
  {
    title: 'Too few values given',
    entryId: 'argument',
    pattern: /^(?:(\S+)\(\)|function) missing (?:\d+ )?required (\S*) ?arguments?:? ('.+')/,
    explain: (context, qualifiedName, kind, quotedNames) => {
      const { marked, argument, operands } = context;
      const name = getCallName(qualifiedName || context.callee);
      const names = quotedNames.replace(/'/g, '`');
      const definition = findDefinition(context, qualifiedName);
      if (!name) return null;
      if (context.lineNumber === 0)
        return {
          message: `The check calls \`${name}\` without a value for ${names}. Give it exactly the parameters that the task describes, with any defaults.`,
          line: definition?.statement.lineNumber,
        };
      if (/\bkey *=|^(?:map|filter)\(/.test(marked) && !marked.startsWith(name))
        return `This function is given one item at a time, so nothing is left for ${names}. Give it exactly one parameter.`;
      if (operands.length === 1 && /^\(.*,.*\)$/.test(argument))
        return `The inner brackets make \`${argument}\` one value, so nothing is left for ${names}. Write \`${name}${argument}\`.`;
      if (
        isName(argument) &&
        findEnclosing(context.statement, 'def')?.text.includes(`(*${argument}`)
      )
        return `\`${argument}\` passes all its values as one tuple, so nothing is left for ${names}. Write \`*${argument}\` to spread them out.`;
      const cause = `\`${name}\` needs a value for ${names}, but this call does not give one.`;
      if (kind === 'keyword-only') return `${cause} Pass it by name, in the form \`name=value\`.`;
      return `${cause} ${(!definition && BUILTIN_ADVICE.get(name)) || 'Add what is missing between the brackets of the call.'}`;
    },
  },
  {
    title: 'Too many values given',
    entryId: 'argument',
    pattern: /^(\S+)\(\) takes (?:from \d+ to )?(\d+) positional arguments? but (\d+)/,
    explain: (context, qualifiedName, maxCount, givenCount) => {
      const { argument, target, lineNumber } = context;
      const name = getCallName(qualifiedName);
      const definition = findDefinition(context, qualifiedName);
      const line = definition?.statement.lineNumber;
      const isStatic = getDecorator(definition?.statement) === 'staticmethod';
      const selfCount = /\w\.\w+$/.test(qualifiedName) && !isStatic ? 1 : 0;
      const cause = `\`${name}\` takes ${formatCount(Number(maxCount) - selfCount, 'value')}, but ${lineNumber ? 'this call' : 'the check'} gives it ${Number(givenCount) - selfCount}.`;
      if (getDecorator(findClass(context, name)).endsWith('dataclass'))
        return `${cause} In a dataclass, every field needs a type, as in \`name: str\`.`;
      if (definition?.parameters.includes('*'))
        return `${cause} Pass the values after \`*\` by name, in the form \`name=value\`.`;
      if (selfCount && argument && ['self', target].includes(argument))
        return `Python passes the object to a method by itself, so here it arrives twice. Leave \`${argument}\` out of the brackets.`;
      if (lineNumber === 0)
        return { message: `${cause} Give it the parameters that the task describes.`, line };
      if (line) return `${cause} Remove what is extra, or add a parameter on line ${line}.`;
      return `${cause} ${BUILTIN_ADVICE.get(name) ?? 'Remove what is extra.'}`;
    },
  },
  {
    title: 'Unknown parameter name',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) got an unexpected keyword argument '(\w+)'(?:\. Did you mean '(\w+)')?/,
    explain: (context, qualifiedName, keyword, suggestion) => {
      const name = getCallName((qualifiedName.startsWith('__') && context.callee) || qualifiedName);
      const cause = `\`${name}\` has no parameter called \`${keyword}\`.`;
      const allParameters = findDefinition(context, qualifiedName)?.parameters;
      const parameters = difference(allParameters, ['self', 'cls', '*', '/']);
      const starred = parameters.find((parameter) => /^\*\w/.test(parameter));
      if (starred && parameters.length === 1)
        return `${cause} \`${starred}\` only collects unnamed values; for named ones, write \`*${starred}\`.`;
      if (context.lineNumber === 0)
        return `${cause} The check uses that name, so name your parameters as the task does.`;
      if (name === 'print' && getValue(context, keyword))
        return `In a call, one \`=\` names a parameter, and \`print\` has none called \`${keyword}\`. Write \`==\` to compare, or change \`${keyword}\` on a line of its own.`;
      if (suggestion) return adviseClosestName(cause, keyword, suggestion);
      if (name === 'print')
        return `${cause} To show a value, leave out \`${keyword}=\`; to change the spacing, use \`sep=\` or \`end=\`.`;
      if (parameters.length > 0) return `${cause} It has ${formatNames(parameters)}.`;
      return `${cause} ${BUILTIN_ADVICE.get(name) ?? 'Check the name, or leave it out.'}`;
    },
  },
  {
    title: 'Value given twice',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) got multiple values for (?:keyword )?argument '(\w+)'/,
    explain: (_, name, parameter) =>
      `\`${getCallName(name)}\` gets \`${parameter}\` twice: once by its position and once as \`${parameter}=\`. Remove one, or check the order of the values.`,
  },
  {
    title: 'Names not accepted here',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) (?:takes no keyword arguments|got some positional-only)/,
    explain: (_, name) =>
      `\`${getCallName(name)}()\` takes its values by position only. Leave out the \`name=\` part and pass just the value.`,
  },
  {
    title: 'Wrong number of values',
    entryId: 'argument',
    typePattern: /^TypeError$/,
    pattern:
      /^([\w.]+)(?:\(\))? (?:takes|expected|must have) ((?:exactly |at least |at most )?(?:no|one|two|\d+))(?: or 3| positional)? arguments?(?:(?:, got | \()(\d+))?/,
    explain: (_, qualifiedName, count, givenCount) => {
      const name = getCallName(qualifiedName);
      const cause = `\`${name}()\` takes ${count} ${givenCount ? '' : 'unnamed '}${/\b(?:one|1)$/.test(count) ? 'value' : 'values'}${givenCount && `, but was given ${givenCount}`}.`;
      const advice = BUILTIN_ADVICE.get(qualifiedName) ?? BUILTIN_ADVICE.get(name);
      if (advice) return `${cause} ${advice}`;
      return `${cause} ${count === 'no' ? 'Leave its brackets empty.' : 'Check the commas and brackets in the call.'}`;
    },
  },
];
