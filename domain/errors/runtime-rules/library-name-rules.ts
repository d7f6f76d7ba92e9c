import type { ErrorContext } from '@/domain/errors/error-context';
import { isName, listArguments, maskBrackets } from '@/domain/errors/expressions';
import { findMethodOwners, findModulesWith, listModuleNames } from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { getTypeName, isNumberType } from '@/domain/errors/values';
import { BUILTIN_EXCEPTIONS, BUILTIN_FUNCTIONS, splitWords } from '@/domain/syntax/python-names';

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

/** These count only as a whole line. */
const STATEMENT_EQUIVALENTS = new Map(Object.entries({ stop: 'break', skip: 'continue' }));

/** The code before a type: in `isinstance()`, after `type(…) ==`, or in a function's type hints. */
const TYPE_POSITION = /(?:isinstance\(.*,|type\(.*(?:==|is)|^def .*(?:\w:|->)) *$/;

/** These are also ordinary variable names, so they count only in a call or in `TYPE_POSITION`. */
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
    decimal: 'float',
    power: 'pow',
    average: 'sum(items) / len(items)',
    roundup: 'math.ceil',
    rounddown: 'math.floor',
  }),
);

/** Methods that need an argument besides their receiver. */
const SEARCH_METHOD = /^(?:find|index|count|startswith|endswith)$/;

/** Returns the value on which the method `name`, called as a function, should have been called. */
function findReceiver(context: ErrorContext, name: string, argumentTexts: string[]): string {
  const owners = findMethodOwners(name);
  if (owners[0] === '_io.TextIOWrapper') {
    const file = context.error.variables.find(({ typeName }) => typeName.endsWith('TextIOWrapper'));
    return file?.name ?? 'file';
  }
  const candidates = argumentTexts.filter((text) => owners.includes(getTypeName(context, text)));
  if (name === 'join') return candidates[0] ?? '" "';
  const isOwnArgument = argumentTexts.length === 1 && SEARCH_METHOD.test(name);
  if (isOwnArgument) return 'value';
  return candidates.find(isName) ?? argumentTexts[0] ?? 'value';
}

/** Undefined names that stand for one of Python's own functions, methods or modules. */
/** Module members that are as likely to be the name of a learner's own function. */
const COMMON_WORDS = splitWords(`
  add circle color connect count done dot home join left load log main match month mul path product
  rename right search shape speed stamp sub time wrap write
`);

export const LIBRARY_NAME_RULES: ErrorRule[] = [
  {
    title: 'Python uses another word',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before, line }, name) => {
      const isCalled = after.startsWith('(') || TYPE_POSITION.test(before);
      const equivalent =
        PYTHON_EQUIVALENTS.get(name.toLowerCase()) ??
        STATEMENT_EQUIVALENTS.get(line) ??
        (isCalled && CALLED_EQUIVALENTS.get(name.toLowerCase()));
      return equivalent && `Python has nothing called \`${name}\`. Use \`${equivalent}\` instead.`;
    },
  },
  {
    title: 'Method used as function',
    entryId: 'dot-notation',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const { after } = context;
      const [owner] = findMethodOwners(name);
      if (!owner || !after.startsWith('(')) return null;
      const argumentTexts = listArguments(
        name + after.slice(0, maskBrackets(after).indexOf(')') + 1),
      );
      const [firstArgument = ''] = argumentTexts;
      if (isNumberType(getTypeName(context, firstArgument)) && owner === 'set') return null;
      if (name === 'count' && argumentTexts.length === 1 && isName(firstArgument))
        return {
          message: `Python has no \`count()\` function. To count everything in it, write \`len(${firstArgument})\`.`,
          entryId: 'index',
        };
      const receiver = findReceiver(context, name, argumentTexts);
      const call = `${receiver}.${name}(${argumentTexts.filter((text) => text !== receiver).join(', ')})`;
      if (name === 'join')
        return {
          message: `\`join\` is a method of the separator. Try \`${call}\`.`,
          entryId: 'str-split',
        };
      return {
        message: `\`${name}\` is a method, so it goes after a value and a dot. Try \`${call}\`.`,
      };
    },
  },
  {
    title: 'Name needs an import',
    entryId: 'import',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before }, name) => {
      const [moduleName] = findModulesWith(name);
      const isLibraryUse =
        after.startsWith('(') || before === '@' || /^(?:[A-Z]|pi$|ascii_)/.test(name);
      return (
        moduleName &&
        isLibraryUse &&
        !COMMON_WORDS.includes(name) &&
        `\`${name}\` comes from the \`${moduleName}\` module. Add \`from ${moduleName} import ${name}\` at the top of your program.`
      );
    },
  },
  {
    title: 'Misspelt Python word',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: ({ after, before, line }, name) => {
      const knownName =
        findSimilarName(name, [
          ...(/^ *\(/.test(after) || before === '@' ? [...BUILTIN_FUNCTIONS, 'return'] : []),
          ...(line === name ? ['break', 'continue', 'pass', 'return'] : []),
          ...(after.startsWith('.')
            ? listModuleNames().filter((moduleName) => moduleName.length > 3)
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
