import { findAssignment, listBindings } from '@/domain/errors/definitions';
import {
  findModulesWith,
  listMemberNames,
  listModuleNames,
  PACKAGE_NAMES,
} from '@/domain/errors/library-names';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { adviseClosestName, matchMessage } from '@/domain/errors/rule-builders';
import { findSimilarName, findSynonym } from '@/domain/errors/spelling';
import { findStatement, regex } from '@/domain/errors/statements';
import { describeType, getTypeName, isFunctionType } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

const MISSING_MODULE = /^No module named '([\w.]+)'/;

const MODULE_SYNONYMS = { re: 'regex', statistics: 'stats', random: 'rand', sys: 'system' };

const MEMBER_SYNONYMS = {
  sleep: 'wait pause delay',
  sqrt: 'squareroot square_root root',
  mean: 'average avg',
  choice: 'pick choose',
  loads: 'parse',
  dumps: 'stringify',
};

function findClosestMember(moduleName: string, name: string): string | undefined {
  const members = listMemberNames(moduleName);
  const isOverlapping = (member: string): boolean =>
    (name.startsWith(member) && member !== moduleName) ||
    member.endsWith(name) ||
    member.startsWith(name);
  return (
    findSimilarName(name, members) ??
    members.find((member) => member === findSynonym(MEMBER_SYNONYMS, name)) ??
    (name.length > 2 ? members.find(isOverlapping) : undefined)
  );
}

export const IMPORT_RULES: ErrorRule[] = [
  {
    title: 'File hides a module',
    entryId: 'shadowing',
    pattern: /\(consider renaming '([^']+)' since .* module named '(\w+)'/,
    explain: (_, path, name) =>
      `Your file \`${path}\` has the same name as Python's \`${name}\` module, so it was imported instead. Give your file another name.`,
  },
  {
    title: 'Package not available',
    entryId: 'package',
    pattern: /^(?:No module named|name) '(\w+)'/,
    explain: (context, name) =>
      PACKAGE_NAMES.includes(name) &&
      (context.error.typeName !== 'NameError' ||
        (context.after.startsWith('.') && listBindings(context, name).length === 0)) &&
      `\`${name}\` is an extra package, and Snakelet has only Python's standard library. Solve this without it, or install it with \`pip\` on a computer.`,
  },
  {
    title: 'Not available in Snakelet',
    entryId: 'limits',
    explain: matchMessage(
      [
        /^(?:No module named '|import of )_?(tkinter|Tkinter|curses|multiprocessing|ctypes|ssl|webbrowser|winsound|msvcrt|readline|venv|tzdata|dbm)\b|^module '(?:hashlib|signal|time)' has no attribute '(scrypt|alarm|thread_time)'/,
        '`$1$2` needs parts of a computer that programs in Snakelet cannot use. Try this program on a computer.',
      ],
      [/can't start new thread/, 'Programs here cannot start threads. Try this on a computer.'],
      [/not support processes/, 'Programs here cannot start others. Try this on a computer.'],
      [/No time zone found/, 'Programs here cannot look up time zones. Try this on a computer.'],
      [
        /Network is unreachable|urlopen error/,
        'Programs here cannot use the internet. Try this on a computer.',
      ],
      [
        /^Currency formatting is not possible/,
        'Python in Snakelet has no regional settings. Format the amount yourself, as in `f"{amount:,.2f}"`.',
      ],
    ),
  },
  {
    title: 'Not a module',
    entryId: 'from',
    pattern: /^No module named '([\w.]+)\.(\w+)'/,
    explain: (_, moduleName, name) =>
      name === 'py'
        ? `Leave out \`.py\` when you import. Write \`import ${moduleName}\`.`
        : `\`${name}\` is not a module inside \`${moduleName}\`. To get one name from it, write \`from ${moduleName} import ${findSimilarName(name, listMemberNames(moduleName)) ?? name}\`.`,
  },
  {
    title: 'Module not found',
    entryId: 'module-not-found-error',
    pattern: MISSING_MODULE,
    explain: (_, name) => {
      const [owner] = findModulesWith(name);
      if (owner)
        return `\`${name}\` is not a module, but a name inside \`${owner}\`. Write \`from ${owner} import ${name}\`.`;
      const match = findSimilarName(name, listModuleNames()) ?? findSynonym(MODULE_SYNONYMS, name);
      return match
        ? adviseRewrite(`There is no module called \`${name}\`.`, name, match)
        : `Snakelet has no module called \`${name}\`, and there is no file \`${name}.py\`. Check the spelling; extra packages cannot be installed here.`;
    },
  },
  {
    title: 'datetime module or class',
    entryId: 'datetime-datetime',
    pattern:
      /^module 'datetime' has no attribute '(now|today|strptime|strftime|fromisoformat)'|^type object 'datetime.datetime' has no attribute '(datetime|timedelta)'|^'method_descriptor' object has no attribute '(today)'/,
    explain: (_, method, member) =>
      method
        ? `Here \`datetime\` is the module, and \`${method}\` belongs to a class inside it. Write \`datetime.datetime.${method}(…)\`.`
        : `After \`from datetime import datetime\`, that name is the class, not the module. Leave out the first \`datetime.\`${member === 'datetime' ? '' : `, and import \`${member || 'date'}\` in the same way`}.`,
  },
  {
    title: 'Name not in module',
    entryId: 'import',
    pattern:
      /^module '([\w.]+)' has no attribute '(\w+)'|^cannot import name '(\w+)' from '([\w.]+)'/,
    explain: ({ error }, owner, attribute, importedName, source) => {
      const moduleName = (owner || source).replace('posixpath', 'os.path');
      const name = attribute || importedName;
      const cause = `The \`${moduleName}\` module has nothing called \`${name}\`.`;
      if (BUILTINS.has(name) && moduleName === 'math')
        return `${cause} It is built in, so write \`${name}()\` on its own.`;
      const [otherModule] = findModulesWith(name);
      const member = findClosestMember(moduleName, name) ?? (!otherModule && error.suggestion);
      if (member) return adviseClosestName(cause, name, member);
      if (otherModule) return `${cause} It is in the \`${otherModule}\` module.`;
      return `${cause} Check the name: \`print(dir(${moduleName}))\` lists what the module has.`;
    },
  },
  {
    title: 'Module name was reused',
    entryId: 'shadowing',
    pattern: /^'(\w+)' object has no attribute/,
    explain: (context, typeName) => {
      const { target: name, statements } = context;
      if (!listModuleNames().includes(name) || getTypeName(context, name) !== typeName) return null;
      if (isFunctionType(typeName) && findStatement(statements, regex`^from ${name} import`))
        return `After \`from ${name} import …\`, \`${name}\` is one function, not the module. Write \`import ${name}\` instead.`;
      if (!statements.some(({ text }) => text === `import ${name}`)) return null;
      const message = `Your program also uses \`${name}\` as the name for ${describeType(typeName)}, which hides the module. Give that another name.`;
      return { message, line: findAssignment(context, name)?.lineNumber };
    },
  },
  {
    title: 'Module called as function',
    entryId: 'import',
    pattern: /^'module' object is not callable/,
    explain: ({ callee, operands }) => {
      if (!callee) return null;
      const members = listMemberNames(callee);
      const member =
        callee === 'random' && operands.length === 2
          ? 'randint'
          : members.find((candidate) => candidate.toLowerCase() === callee);
      return `\`${callee}\` is a whole module, not a function. Call something inside it, as in \`${callee}.${member ?? members[0] ?? 'name'}(…)\`.`;
    },
  },
  {
    title: 'Dot before module name',
    entryId: 'module',
    pattern: /^attempted relative import/,
    explain:
      'A dot before a module name only works inside a package. Leave it out, as in `import helpers`.',
  },
];
