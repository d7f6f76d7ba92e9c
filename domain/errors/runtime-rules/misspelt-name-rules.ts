import difference from 'lodash/difference';

import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, isName, maskBrackets, splitItems } from '@/domain/errors/expressions';
import {
  findMethodOwners,
  findModulesWith,
  listMemberNames,
  listModuleNames,
} from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import { adviseRewrite } from '@/domain/errors/rule';
import { adviseSameName, createFamily } from '@/domain/errors/rule-builders';
import { findSimilarName, findSynonym } from '@/domain/errors/spelling';
import { findStatement, regex } from '@/domain/errors/statements';
import { findLoopVariable } from '@/domain/errors/value-origins';
import { getTypeName, getValue, isNumberType, listDataNames } from '@/domain/errors/values';
import {
  BUILTIN_EXCEPTIONS,
  BUILTIN_FUNCTIONS,
  BUILTINS,
  splitWords,
} from '@/domain/syntax/python-names';

/** Each Python name, with the words that other languages use for it. */
const FOREIGN_WORDS = {
  None: 'null nil undefined',
  self: 'this',
  input: 'raw_input scanf',
  range: 'xrange',
  str: 'unicode basestring tostring',
  chr: 'unichr',
  print: 'printf println echo puts alert cout console system',
  len: 'strlen',
  int: 'parseint',
  float: 'parsefloat',
  type: 'typeof',
  bool: 'boolean',
};

/** These count only as a whole line. */
const FOREIGN_STATEMENTS = { break: 'stop', continue: 'skip' };

/** These are also ordinary variable names, so they count only in a call or in `TYPE_POSITION`. */
const FOREIGN_FUNCTIONS = {
  len: 'length lenght size',
  str: 'string',
  int: 'integer long',
  input: 'prompt',
  sorted: 'sort',
  reversed: 'reverse',
  max: 'maximum',
  min: 'minimum',
  dict: 'dictionary',
  abs: 'absolute',
  float: 'decimal',
  pow: 'power',
  'sum(items) / len(items)': 'average',
  'math.ceil': 'roundup',
  'math.floor': 'rounddown',
};

/** The code before a type: in `isinstance()`, after `type(…) ==`, or in a function's type hints. */
const TYPE_POSITION = /(?:isinstance\(.*,|type\(.*(?:==|is)|^def .*(?:\w:|->)) *$/;

/** Methods that need an argument besides their receiver. */
const SEARCH_METHOD = /^(?:find|index|count|startswith|endswith)$/;

/** Module members that are as likely to be the name of a learner's own function. */
const COMMON_WORDS = splitWords(`
  add circle color connect count done dot home join left load log main match month mul path product
  rename right search shape speed stamp sub time wrap write
`);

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

/** Lists Python's own words that fit where the undefined `name` stands. */
function listFittingWords({ before, after, line }: ErrorContext, name: string): string[] {
  return [
    ...(/^ *\(/.test(after) || before === '@' ? [...BUILTIN_FUNCTIONS, 'return'] : []),
    ...(line === name ? ['break', 'continue', 'pass', 'return'] : []),
    ...(after.startsWith('.') ? listModuleNames().filter(({ length }) => length > 3) : []),
    ...['True', 'False', 'None', '__name__'].filter((word) => word[0] === name[0]),
    ...BUILTIN_EXCEPTIONS,
  ];
}

/** Undefined names that stand for one of the program's names, or for one of Python's. */
export const MISSPELT_NAME_RULES = createFamily({ pattern: UNDEFINED_NAME }, [
  {
    title: 'Module not imported',
    entryId: 'import',
    explain: (context, name) => {
      const { statements, after, error } = context;
      const alias = error.variables.find(({ valueText }) => valueText === `<module ${name}>`);
      if (alias)
        return `You imported \`${name}\` under the name \`${alias.name}\`. Write \`${alias.name}\` here.`;
      const moduleName = name.toLowerCase();
      const partialImport = findStatement(statements, regex`^from ${name} import`);
      if (!after.startsWith('.') || !(partialImport || listModuleNames().includes(moduleName)))
        return null;
      if (getTypeName(context, moduleName) === 'module') return null;
      if (name !== moduleName)
        return `The module is called \`${moduleName}\`, in small letters. Write it that way, with \`import ${moduleName}\` at the top of your program.`;
      const [member] = captureGroups(after, /^\.(\w+)/);
      if (name === 'string' && findMethodOwners(member).includes('str')) return null;
      return partialImport
        ? `\`from ${name} import …\` brings in single names, not \`${name}\` itself. Leave out \`${name}.\` here, or add \`import ${name}\`.`
        : `\`${name}\` is a module, which has to be imported before you use it. Add \`import ${name}\` at the top of your program.`;
    },
  },
  {
    title: 'Capital letters matter',
    entryId: 'name-error',
    explain: (context, name) => {
      const { error, after, line } = context;
      const mayBeBuiltin = /^ *\(/.test(after) || /error$/i.test(name) || line === name;
      const knownName = [
        ...error.variables.map((variable) => variable.name),
        ...splitWords('True False None break continue pass return not'),
        ...(mayBeBuiltin ? BUILTINS : []),
      ].find((candidate) => candidate !== name && candidate.toLowerCase() === name.toLowerCase());
      if (!knownName) return null;
      if (getTypeName(context, knownName) === 'type' && after.startsWith('.'))
        return `There is a class \`${knownName}\`, but nothing called \`${name}\`. Use \`${knownName}\` for the class, or first make an object with \`${name} = ${knownName}(…)\`.`;
      const cause = `To Python, \`${name}\` and \`${knownName}\` are different words.`;
      return adviseRewrite(cause, name, knownName);
    },
  },
  {
    title: 'Module name missing',
    entryId: 'import',
    explain: (context, name) => {
      const owner = findModulesWith(name).find((other) => getTypeName(context, other) === 'module');
      const cause = `\`${name}\` lives in the \`${owner}\` module.`;
      return owner && adviseRewrite(cause, name, `${owner}.${name}`);
    },
  },
  {
    title: 'Missing dot or space',
    entryId: 'name-error',
    explain: (context, name) => {
      const [keyword, value] = captureGroups(name, /^(return|print|not|del)(\w+)$/);
      const separated = keyword === 'print' ? `print(${value})` : `${keyword} ${value}`;
      if (getValue(context, value) || /^(?:True|False|None|\d+)$/.test(value))
        return adviseRewrite(`\`${name}\` runs two words together.`, name, separated);
      for (const { name: owner, typeName, attributes = [] } of context.error.variables) {
        const member = name.startsWith(owner) ? name.slice(owner.length).replace(/^_/, '') : '';
        const isMember = context.after.startsWith('(')
          ? listMemberNames(typeName === 'module' ? owner : typeName).includes(member)
          : attributes.some((attribute) => attribute.name === member);
        const cause = `\`${name}\` needs a dot between its two parts.`;
        if (isMember) return adviseRewrite(cause, name, `${owner}.${member}`);
      }
      return null;
    },
  },
  {
    title: 'Misspelt name',
    entryId: 'name-error',
    explain: (context, name) => {
      const item = findLoopVariable(context, `${name}s`);
      const cause = `Nothing is called \`${name}\``;
      if (item && item !== name)
        return adviseSameName(`${cause}: the loop calls each item \`${item}\`.`, name, item);
      const names = context.error.variables.map((variable) => variable.name);
      const uncallableNames = context.after.startsWith('(') ? listDataNames(context) : [];
      const match = findSimilarName(name, difference(names, uncallableNames));
      return match && adviseSameName(`${cause}, but your program has \`${match}\`.`, name, match);
    },
  },
  {
    title: 'Python uses another word',
    entryId: 'name-error',
    explain: ({ after, before, line }, name) => {
      const isCalled = after.startsWith('(') || TYPE_POSITION.test(before);
      const newText =
        findSynonym(FOREIGN_WORDS, name) ??
        findSynonym(FOREIGN_STATEMENTS, line) ??
        (isCalled && findSynonym(FOREIGN_FUNCTIONS, name));
      if (!newText) return null;
      const message = `Python has nothing called \`${name}\`. Use \`${newText}\` instead.`;
      const oldText = /^(?:console\.log|System\.out\.println)\b/.exec(name + after)?.[0] ?? name;
      const isSwap = newText === 'self' || oldText !== name || !/^(?:\.| *<<)/.test(after);
      return isSwap && isName(newText) ? { message, correction: { oldText, newText } } : message;
    },
  },
  {
    title: 'Method used as function',
    entryId: 'dot-notation',
    explain: (context, name) => {
      const { after } = context;
      const [owner] = findMethodOwners(name);
      if (!owner || !after.startsWith('(')) return null;
      const argumentTexts = splitItems(after.slice(1, maskBrackets(after).indexOf(')')));
      const [firstArgument = ''] = argumentTexts;
      if (isNumberType(getTypeName(context, firstArgument)) && owner === 'set') return null;
      if (name === 'count' && argumentTexts.length === 1 && isName(firstArgument))
        return `Python has no \`count()\` function. To count everything in it, write \`len(${firstArgument})\`.`;
      const receiver = findReceiver(context, name, argumentTexts);
      const call = `${receiver}.${name}(${argumentTexts.filter((text) => text !== receiver).join(', ')})`;
      return `\`${name}\` is a method, so it goes after ${name === 'join' ? 'the separator' : 'a value'} and a dot. Try \`${call}\`.`;
    },
  },
  {
    title: 'Name needs an import',
    entryId: 'import',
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
    explain: (context, name) => {
      const isExceptionName = /^(?:except|raise)\b/.test(context.line);
      const newText =
        findSimilarName(name, listFittingWords(context, name)) ??
        (isExceptionName && BUILTIN_EXCEPTIONS.find((candidate) => candidate.startsWith(name)));
      const message = `Python does not know \`${name}\`. It looks like a misspelling of \`${newText}\`.`;
      return newText && { message, correction: { oldText: name, newText } };
    },
  },
]);
