import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, listArguments, maskBrackets } from '@/domain/errors/expressions';
import {
  findMethodOwners,
  findModulesWith,
  MODULE_NAMES,
  PACKAGE_NAMES,
} from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { findEnclosing, findStatement } from '@/domain/errors/statements';
import { formatNames, getTypeName } from '@/domain/errors/values';
import {
  BUILTIN_EXCEPTIONS,
  BUILTIN_FUNCTIONS,
  BUILTINS,
  splitWords,
} from '@/domain/syntax/python-names';

const UNDEFINED_NAME = /^name '(.+?)' is not defined/;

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
  }),
);

function isModuleImported(context: ErrorContext, moduleName: string): boolean {
  return getTypeName(context, moduleName) === 'module';
}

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
    title: 'Module not imported',
    lessonId: 'import',
    pattern: UNDEFINED_NAME,
    explain: ({ statements, after, error }, name) => {
      const alias = error.variables.find(({ valueText }) => valueText === `<module ${name}>`);
      if (alias)
        return `You imported \`${name}\` under the name \`${alias.name}\`. Write \`${alias.name}\` here.`;
      const moduleName = name.toLowerCase();
      if (!after.startsWith('.') || !MODULE_NAMES.includes(moduleName)) return null;
      if (name !== moduleName)
        return `The module is called \`${moduleName}\`, in small letters, and needs \`import ${moduleName}\` at the top of your program.`;
      const [member] = captureGroups(after, /^\.(\w+)/);
      if (name === 'string' && findMethodOwners(member).includes('str')) return null;
      return findStatement(statements, /^from NAME import/, name)
        ? `\`from ${name} import …\` brings in single names, not \`${name}\` itself. Leave out \`${name}.\` here, or add \`import ${name}\`.`
        : `\`${name}\` is a module, which has to be imported before you use it. Add \`import ${name}\` at the top of your program.`;
    },
  },
  {
    title: 'Package not available',
    lessonId: 'moving-to-a-computer',
    pattern: UNDEFINED_NAME,
    explain: ({ after }, name) =>
      after.startsWith('.') &&
      [...PACKAGE_NAMES, 'turtle'].includes(name) &&
      `\`${name}\` comes from a package that is not imported, and Snakelet does not include it. Try this program on a computer.`,
  },
  {
    title: 'Module name missing',
    lessonId: 'import',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const moduleName = findModulesWith(name).find((candidate) =>
        isModuleImported(context, candidate),
      );
      return (
        moduleName &&
        `\`${name}\` lives in the \`${moduleName}\` module. Write \`${moduleName}.${name}\`.`
      );
    },
  },
  {
    title: 'Misspelt name',
    lessonId: 'naming-things',
    pattern: UNDEFINED_NAME,
    explain: ({ error, after }, name) => {
      const candidates = error.variables.filter(
        ({ valueText }) => !after.startsWith('(') || valueText.startsWith('<'),
      );
      const knownName = findSimilarName(
        name,
        candidates.map((variable) => variable.name),
      );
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
  {
    title: 'Unknown exception type',
    lessonId: 'custom-exceptions',
    pattern: UNDEFINED_NAME,
    explain: ({ before, statement }, name) => {
      const handler = findEnclosing(statement, 'except');
      if (handler && /^(?:e|err|error|exc?)$/.test(name) && !handler.text.includes(' as ')) {
        return {
          message: `The exception has not been given the name \`${name}\`. Write \`${handler.text.replace(/^except *:/, 'except Exception:').replace(/ *:$/, ` as ${name}:`)}\`.`,
          lessonId: 'try-and-except',
        };
      }
      return (
        /^(?:except|raise)\b[\w (,]*$/.test(before) &&
        !/\w\(/.test(before) &&
        `There is no exception called \`${name}\`. Use the exact name from the error report, such as \`ValueError\`, or define it with \`class ${name}(Exception):\`.`
      );
    },
  },
  {
    title: 'Function never defined',
    lessonId: 'defining-a-function',
    pattern: UNDEFINED_NAME,
    explain: ({ after, error }, name) => {
      const definedNames = error.variables
        .filter(
          (variable) =>
            /^(?:function|type)$/.test(variable.typeName) && variable.name !== error.functionName,
        )
        .map((variable) => variable.name);
      const advice =
        definedNames.length > 0
          ? `use a name that you did define: ${formatNames(definedNames.slice(0, 3))}`
          : 'check its spelling';
      return (
        after.startsWith('(') &&
        `\`${name}\` is called here, but is not defined or imported anywhere. Create it with \`${/^[A-Z]/.test(name) ? 'class' : 'def'}\`, or ${advice}.`
      );
    },
  },
  {
    title: 'Name has no value',
    lessonId: 'variables',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const { before, after, statement, error } = context;
      const cause = `Python reads \`${name}\` as a variable, but nothing has that name.`;
      const isWholeValue =
        /(?:[=([{,:+]|return|\bin) *$/.test(before) && /^ *(?:$|[)\]},:+])/.test(after);
      const isInFString = /["'][^"']*\{$/.test(before) && /\bf["']/.test(before);
      if (statement?.text === `self.${name} = ${name}`)
        return `${cause} Add \`${name}\` to the parameters of \`${error.functionName}\`.`;
      if (before === '' && /^ *[-:] /.test(after))
        return `${cause} To store a value, write \`${name} = ${after.replace(/^ *[-:] /, '')}\`.`;
      const related = error.variables.find(
        (variable) =>
          !variable.valueText.startsWith('<') &&
          Math.min(name.length, variable.name.length) > 2 &&
          (variable.name.includes(name) || name.includes(variable.name)),
      );
      if (related)
        return `${cause} If you meant \`${related.name}\`, use that name; if not, give \`${name}\` a value first.`;
      if (
        isWholeValue &&
        !isInFString &&
        !/\b(?:len|range|int|float|sum|max|min|sorted)\($|^for /.test(before)
      ) {
        return `${cause} If it is text, put it in quotes: \`"${name}"\`. If it is a variable, give it a value first.`;
      }
      return `${cause} Give it a value with \`${name} = …\` before this line${error.functionName ? ', or make it a parameter' : ''}.`;
    },
  },
];
