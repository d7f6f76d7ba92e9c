import { captureGroups, listArguments, maskBrackets } from '@/domain/errors/expressions';
import {
  findMethodOwners,
  findModulesWith,
  MODULE_MEMBERS,
  MODULE_NAMES,
  TYPE_MEMBERS,
} from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { createNamePattern, findEnclosing, findStatement } from '@/domain/errors/statements';
import { getValue } from '@/domain/errors/values';
import {
  BUILTIN_EXCEPTIONS,
  BUILTIN_FUNCTIONS,
  BUILTINS,
  splitWords,
} from '@/domain/syntax/python-names';

const PYTHON_EQUIVALENTS = new Map(
  Object.entries({
    null: 'None',
    nil: 'None',
    undefined: 'None',
    this: 'self',
    raw_input: 'input()',
    xrange: 'range()',
    unicode: 'str()',
    basestring: 'str',
    unichr: 'chr()',
    printf: 'print()',
    println: 'print()',
    echo: 'print()',
    puts: 'print()',
    alert: 'print()',
    cout: 'print()',
    console: 'print()',
    system: 'print()',
    scanf: 'input()',
    strlen: 'len()',
    parseint: 'int()',
    parsefloat: 'float()',
    tostring: 'str()',
    typeof: 'type()',
    boolean: 'bool',
  }),
);

/** These are also ordinary variable names, so they count only in a call or a type test. */
const CALLED_EQUIVALENTS = new Map(
  Object.entries({
    length: 'len',
    lenght: 'len',
    size: 'len',
    string: 'str',
    integer: 'int',
    long: 'int',
    prompt: 'input',
    sort: 'sorted',
    reverse: 'reversed',
    maximum: 'max',
    minimum: 'min',
    dictionary: 'dict',
    absolute: 'abs',
  }),
);

/** Names that the program never binds. */
export const NAME_RULES: ErrorRule[] = [
  {
    title: 'Capital letters matter',
    lessonId: 'naming-things',
    pattern: UNDEFINED_NAME,
    explain: ({ error, after }, name) => {
      const knownNames = [
        ...error.variables.map((variable) => variable.name),
        ...splitWords('True False None break continue pass return not'),
        ...(/^ *\(|Error$/.test(after || name) ? BUILTINS : []),
      ];
      const knownName = knownNames.find(
        (candidate) => candidate !== name && candidate.toLowerCase() === name.toLowerCase(),
      );
      const isClass = error.variables.some(
        (variable) => variable.name === knownName && variable.typeName === 'type',
      );
      if (isClass && after.startsWith('.'))
        return `There is a class \`${knownName}\`, but nothing called \`${name}\`. Use \`${knownName}\` for the class, or first make an object with \`${name} = ${knownName}(…)\`.`;
      return (
        knownName &&
        `To Python, \`${name}\` and \`${knownName}\` are different words. Write \`${knownName}\`.`
      );
    },
  },
  {
    title: 'Double == when storing',
    lessonId: 'variables',
    pattern: UNDEFINED_NAME,
    explain: ({ before, after, line }) =>
      before === '' &&
      /^ *==/.test(after) &&
      `Two equals signs compare, and one stores a value. Write \`${line.replace('==', '=')}\`.`,
  },
  {
    title: 'Missing dot or space',
    lessonId: 'reading-an-error',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const [keyword, value] = captureGroups(name, /^(return|print|not|del)(\w+)$/);
      if (getValue(context, value) || /^(?:True|False|None)$/.test(value))
        return `\`${name}\` runs two words together. Write \`${keyword === 'print' ? `print(${value})` : `${keyword} ${value}`}\`.`;
      for (const variable of context.error.variables) {
        const member = name.startsWith(variable.name)
          ? name.slice(variable.name.length).replace(/^_/, '')
          : '';
        const isMethod =
          context.after.startsWith('(') &&
          (TYPE_MEMBERS.get(variable.typeName) ?? MODULE_MEMBERS.get(variable.name))?.includes(
            member,
          );
        const isAttribute =
          variable.name === 'self' &&
          member &&
          findStatement(context.statements, /\bself\.NAME\b/, member);
        if (isMethod || isAttribute)
          return `\`${name}\` needs a dot between its two parts. Write \`${variable.name}.${member}\`.`;
      }
      return null;
    },
  },
  {
    title: 'Misspelt name',
    lessonId: 'naming-things',
    pattern: UNDEFINED_NAME,
    explain: ({ error, after, statement }, name) => {
      const candidates = error.variables.filter(
        ({ valueText }) => !after.startsWith('(') || valueText.startsWith('<'),
      );
      const knownName = findSimilarName(
        name,
        candidates.map((variable) => variable.name),
      );
      const loopText = `${statement?.text} ${findEnclosing(statement, 'for')?.text}`;
      const [loopName] = captureGroups(loopText, createNamePattern(/\bfor (\w+) in NAMEs\b/, name));
      if (loopName && loopName !== name)
        return `Nothing is called \`${name}\`: the loop calls each item \`${loopName}\`. Use the same name in both places.`;
      return (
        knownName &&
        `Nothing is called \`${name}\`, but your program has \`${knownName}\`. If you meant that, spell it the same way in both places.`
      );
    },
  },
  {
    title: 'Python uses another word',
    lessonId: 'reading-an-error',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before }, name) => {
      const isCalled =
        after.startsWith('(') || /isinstance\(.*, *$|type\(.*(?:==|is) *$/.test(before);
      const equivalent =
        PYTHON_EQUIVALENTS.get(name.toLowerCase()) ??
        (isCalled && CALLED_EQUIVALENTS.get(name.toLowerCase()));
      return equivalent && `Python has nothing called \`${name}\`. Use \`${equivalent}\` instead.`;
    },
  },
  {
    title: 'Method used as function',
    lessonId: 'cleaning-up-text',
    pattern: UNDEFINED_NAME,
    explain: ({ after }, name) => {
      const [owner] = findMethodOwners(name);
      if (!owner || !after.startsWith('(')) return null;
      const [receiver = 'value', ...rest] = listArguments(
        name + after.slice(0, maskBrackets(after).indexOf(')') + 1),
      );
      if (name === 'join')
        return {
          message: `\`join\` is a method of the separator. Try \`" ".join(${receiver})\`.`,
          lessonId: 'split-and-join',
        };
      return {
        message: `\`${name}\` is a method, so it goes after a value and a dot. Try \`${receiver}.${name}(${rest.join(', ')})\`.`,
        lessonId: owner === 'str' ? undefined : 'changing-a-list',
      };
    },
  },
  {
    title: 'Name needs an import',
    lessonId: 'import',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before }, name) => {
      const [moduleName] = findModulesWith(name);
      const isLibraryUse =
        after.startsWith('(') || before === '@' || /^(?:[A-Z]|pi$|ascii_)/.test(name);
      const isCommonWord = /^(?:search|match|sub|product|load|log|connect|rename|path|time)$/.test(
        name,
      );
      return (
        moduleName &&
        isLibraryUse &&
        !isCommonWord &&
        `\`${name}\` comes from the \`${moduleName}\` module. Add \`from ${moduleName} import ${name}\` at the top of your program.`
      );
    },
  },
  {
    title: 'Misspelt Python word',
    lessonId: 'reading-an-error',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before, line }, name) => {
      const knownName =
        findSimilarName(name, [
          ...(/^ *\(/.test(after) || before === '@' ? [...BUILTIN_FUNCTIONS, 'return'] : []),
          ...(line === name ? ['break', 'continue', 'pass', 'return'] : []),
          ...(after.startsWith('.')
            ? MODULE_NAMES.filter((moduleName) => moduleName.length > 3)
            : []),
          ...(/^[A-Z]/.test(name)
            ? ['True', 'False', 'None'].filter((word) => word[0] === name[0])
            : []),
          ...(name.startsWith('_') ? ['__name__'] : []),
          ...BUILTIN_EXCEPTIONS,
        ]) ??
        BUILTIN_EXCEPTIONS.find(
          (exceptionName) => /^(?:except|raise)\b/.test(line) && exceptionName.startsWith(name),
        );
      return (
        knownName &&
        `Python does not know \`${name}\`. It looks like a misspelling of \`${knownName}\`.`
      );
    },
  },
];
