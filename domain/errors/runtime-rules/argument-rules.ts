import { getReceiver } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import {
  type Definition,
  findAssignment,
  findDefinition,
  findEnclosing,
  findStatement,
  getDefinedName,
  listBody,
} from '@/domain/errors/statements';
import { formatNames, getValue } from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

/** Returns the name that a call uses: `Dog` for `Dog.__init__`, `bark` for `Dog.bark`. */
function getCallName(qualifiedName: string): string {
  return qualifiedName.replace(/\.__(?:init|new)__$/, '').replace(/.*\./, '');
}

function listOwnParameters(definition: Definition | undefined): string[] {
  return (definition?.parameters ?? []).filter((name) => !/^(?:self|cls|[*/])$/.test(name));
}

const BUILTIN_ADVICE = new Map(
  Object.entries({
    input: 'Join the question into one piece of text, for example with an f-string.',
    append: 'Give it exactly one item, or use `.extend([…])` for several.',
    add: 'Give it exactly one item, or use `.update([…])` for several.',
    insert: 'Give the position and then the item, as in `.insert(0, item)`.',
    replace: 'Give the old text and the new text, as in `.replace("a", "b")`.',
    join: 'Put the separator first and one list in the brackets, as in `", ".join(words)`.',
    write: 'Join the pieces into one text, for example with an f-string.',
    sum: 'Give it one list, as in `sum([1, 2, 3])`.',
    len: 'Put one value in the brackets, as in `len(items)`.',
    range: 'Use `range(stop)`, `range(start, stop)` or `range(start, stop, step)`.',
    sort: 'Its options need their names, as in `.sort(reverse=True)` or `.sort(key=len)`.',
    sorted: 'Give it one list, and name any options, as in `sorted(items, key=len)`.',
    list: 'To list the items directly, use square brackets: `[1, 2, 3]`.',
    set: 'To list the items directly, use curly brackets: `{1, 2, 3}`.',
    tuple: 'To list the items directly, write `(1, 2, 3)`.',
    choice: 'Give it one list, as in `choice(["a", "b"])`.',
    randint: 'Give the lowest and the highest number, as in `randint(1, 6)`.',
    writerow: 'Give it one list, as in `writerow([name, age])`.',
  }),
);

export const ARGUMENT_RULES: ErrorRule[] = [
  {
    title: 'Method is missing self',
    lessonId: 'init-and-self',
    pattern: /^(\S+)\(\) (?:takes .*positional arguments? but|got multiple values)/,
    explain: (context, name) => {
      const definition = findDefinition(context, name);
      if (!definition?.className || /^(?:self|cls)$/.test(definition.parameters[0] ?? ''))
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
    title: 'Method needs an object',
    lessonId: 'methods',
    pattern: /^(?:\S+\.)?(\w+)\.(\w+)\(\) missing \d+ required positional arguments?: '(\w+)'/,
    explain: (context, className, method, parameter) => {
      const receiver = getReceiver(context.marked);
      const isOnClass =
        getValue(context, receiver)?.valueText.startsWith('<class') &&
        findDefinition(context, `${className}.${method}`)?.parameters[0] === 'self';
      if (parameter !== 'self' && !isOnClass) return null;
      if (method === '__init__')
        return {
          message: `Called on the class, \`__init__\` does not receive \`self\`. Write \`super().__init__(…)\` instead.`,
          lessonId: 'super',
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
    title: 'Too few values given',
    lessonId: 'parameters',
    pattern: /^(\S+)\(\) missing \d+ required (positional|keyword-only) arguments?: (.+)/,
    explain: (context, qualifiedName, kind, quotedNames) => {
      const name = getCallName(qualifiedName);
      const names = quotedNames.replace(/'/g, '`');
      const definition = findDefinition(context, qualifiedName);
      if (context.lineNumber === 0)
        return {
          message: `The check calls \`${name}\` without a value for ${names}. Give it exactly the parameters that the task describes, with any defaults.`,
          line: definition?.statement.lineNumber,
        };
      const advice =
        kind === 'positional'
          ? 'Add what is missing between the brackets of the call.'
          : 'Pass it by name, in the form `name=value`.';
      return `\`${name}\` needs a value for ${names}, but this call does not give one. ${(!definition && BUILTIN_ADVICE.get(name)) || advice}`;
    },
  },
  {
    title: 'Too many values given',
    lessonId: 'parameters',
    pattern: /^(\S+)\(\) takes (?:from \d+ to )?(\d+) positional arguments? but (\d+)/,
    explain: (context, qualifiedName, maxCount, givenCount) => {
      const name = getCallName(qualifiedName);
      const definition = findDefinition(context, qualifiedName);
      const isStatic = definition?.statement.previous?.text === '@staticmethod';
      const selfCount = /\w\.\w+$/.test(qualifiedName) && !isStatic ? 1 : 0;
      const cause = `\`${name}\` takes ${formatCount(Number(maxCount) - selfCount, 'value')}, but ${context.lineNumber ? 'this call' : 'the check'} gives it ${Number(givenCount) - selfCount}.`;
      const isDataclass = findStatement(
        context.statements,
        /^class NAME\b/,
        name,
      )?.previous?.text.includes('dataclass');
      if (isDataclass)
        return {
          message: `${cause} In a dataclass, every field needs a type, as in \`name: str\`.`,
          lessonId: 'dataclasses',
        };
      if (context.lineNumber === 0)
        return {
          message: `${cause} Give it the parameters that the task describes.`,
          line: definition?.statement.lineNumber,
        };
      return `${cause} ${definition ? `Remove what is extra, or add a parameter on line ${definition.statement.lineNumber}.` : (BUILTIN_ADVICE.get(name) ?? 'Remove what is extra.')}`;
    },
  },
  {
    title: 'Class has no __init__',
    lessonId: 'init-and-self',
    pattern: /^(\w+)\(\) takes no arguments$/,
    explain: ({ statements }, className) => {
      const header = findStatement(statements, /^class NAME\b/, className);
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
          lessonId: 'dataclasses',
        };
      return `\`${className}\` is given values, but has no \`__init__\` method to receive them. Add \`def __init__(self, …):\`, indented inside the class.`;
    },
  },
  {
    title: 'No parent class',
    lessonId: 'super',
    pattern: /^object\.__init__\(\) takes exactly one/,
    explain: ({ statement }) =>
      `\`super().__init__\` is given values, but no parent class has an \`__init__\` for them. Name the parent, as in \`class ${getDefinedName(findEnclosing(statement, 'class'))}(Parent):\`, and check its \`__init__\`.`,
  },
  {
    title: 'Unknown parameter name',
    lessonId: 'defaults-and-keywords',
    pattern: /^(\S+)\(\) got an unexpected keyword argument '(\w+)'(?:\. Did you mean '(\w+)')?/,
    explain: (context, qualifiedName, keyword, suggestion) => {
      const name = getCallName(qualifiedName);
      const cause = `\`${name}\` has no parameter called \`${keyword}\`.`;
      const parameters = listOwnParameters(findDefinition(context, qualifiedName));
      if (context.lineNumber === 0)
        return `${cause} The check uses that name, so name your parameters as the task does.`;
      if (suggestion) return `${cause} Write \`${suggestion}=\` instead.`;
      if (name === 'print')
        return `${cause} To show a value, leave out \`${keyword}=\`; to change the spacing, use \`sep=\` or \`end=\`.`;
      return `${cause} ${parameters.length > 0 ? `It has ${formatNames(parameters)}.` : 'Check the name, or leave it out.'}`;
    },
  },
  {
    title: 'Value given twice',
    lessonId: 'defaults-and-keywords',
    pattern: /^(\S+)\(\) got multiple values for (?:keyword )?argument '(\w+)'/,
    explain: (_, name, parameter) =>
      `\`${getCallName(name)}\` gets \`${parameter}\` twice: once by its position and once as \`${parameter}=\`. Remove one, or check the order of the values.`,
  },
  {
    title: 'Names not accepted here',
    lessonId: 'defaults-and-keywords',
    pattern: /^(\S+)\(\) (?:takes no keyword arguments|got some positional-only)/,
    explain: (_, name) =>
      `\`${getCallName(name)}()\` takes its values by position only. Leave out the \`name=\` part and pass just the value.`,
  },
  {
    title: 'Wrong number of values',
    lessonId: 'parameters',
    typePattern: /^TypeError$/,
    pattern:
      /^([\w.]+)(?:\(\))? (?:takes|expected|must have) ((?:exactly |at least |at most )?(?:no|one|two|\d+))(?: positional)? arguments?(?:, got (\d+)| \((\d+) given\))?/,
    explain: (_, qualifiedName, count, gotCount, givenCount) => {
      const name = getCallName(qualifiedName);
      const advice =
        BUILTIN_ADVICE.get(name) ??
        (count === 'no'
          ? 'Leave its brackets empty.'
          : 'Check the commas and brackets in the call.');
      const given = gotCount || givenCount;
      return `\`${name}()\` takes ${count} ${given ? '' : 'unnamed '}${/\b(?:one|1)$/.test(count) ? 'value' : 'values'}${given ? `, but was given ${given}` : ''}. ${advice}`;
    },
  },
  {
    title: 'Too few values given',
    lessonId: 'parameters',
    pattern: /missing required argument '(\w+)'|^type\(\) takes 1 or 3/,
    explain: ({ marked }, parameter) =>
      parameter
        ? `\`${marked}\` has no value for \`${parameter}\`. Add it between the brackets.`
        : '`type()` looks at one value at a time. Put exactly one value in its brackets.',
  },
];
