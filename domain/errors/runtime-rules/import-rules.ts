import { findAssignment } from '@/domain/errors/definitions';
import { getReceiver } from '@/domain/errors/expressions';
import {
  findModulesWith,
  listMemberNames,
  listModuleNames,
  PACKAGE_NAMES,
} from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { findStatement, regex } from '@/domain/errors/statements';
import { describeType, getTypeName, isFunctionType } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

const MISSING_MODULE = /^No module named '([\w.]+)'/;
const MISSING_MEMBER =
  /^module '([\w.]+)' has no attribute '(\w+)'|^cannot import name '(\w+)' from '([\w.]+)'/;

const MODULE_ALIASES = new Map(
  Object.entries({ regex: 're', stats: 'statistics', rand: 'random', system: 'sys' }),
);

const MEMBER_ALIASES = new Map(
  Object.entries({
    wait: 'sleep',
    pause: 'sleep',
    delay: 'sleep',
    squareroot: 'sqrt',
    root: 'sqrt',
    average: 'mean',
    avg: 'mean',
    pick: 'choice',
    choose: 'choice',
    parse: 'loads',
    stringify: 'dumps',
  }),
);

function explainMissingMember(internalName: string, name: string, suggestion?: string): string {
  const moduleName = internalName.replace('posixpath', 'os.path');
  const cause = `The \`${moduleName}\` module has nothing called \`${name}\`.`;
  const members = listMemberNames(moduleName);
  const [otherModule] = findModulesWith(name);
  if (BUILTINS.has(name) && moduleName === 'math')
    return `${cause} It is built in, so write \`${name}()\` on its own.`;
  const member =
    findSimilarName(name, members) ??
    members.find((candidate) => candidate === MEMBER_ALIASES.get(name.replace('_', ''))) ??
    members.find(
      (candidate) =>
        name.length > 2 &&
        ((name.startsWith(candidate) && candidate !== moduleName) ||
          candidate.endsWith(name) ||
          candidate.startsWith(name)),
    );
  if (otherModule && !member) return `${cause} It is in the \`${otherModule}\` module.`;
  const closestName = member ?? suggestion;
  return `${cause} ${closestName ? `The closest name is \`${closestName}\`.` : `Check the name: \`print(dir(${moduleName}))\` lists what the module has.`}`;
}

export const IMPORT_RULES: ErrorRule[] = [
  {
    title: 'Package not available',
    entryId: 'package',
    pattern: MISSING_MODULE,
    explain: (_, name) =>
      PACKAGE_NAMES.includes(name) &&
      `\`${name}\` is an extra package, and Snakelet has only Python's standard library. Solve this without it, or install it with \`pip\` on a computer.`,
  },
  {
    title: 'Not available in Snakelet',
    entryId: 'limits',
    pattern:
      /^(?:No module named '|import of )_?(tkinter|Tkinter|curses|multiprocessing|ctypes|ssl|webbrowser|winsound|msvcrt|readline|venv|tzdata|dbm)\b|^module '(?:hashlib|signal|time)' has no attribute '(scrypt|alarm|thread_time)'/,
    explain: (_, moduleName, functionName) =>
      `\`${moduleName || functionName}\` needs parts of a computer that programs in Snakelet cannot use. Try this program on a computer.`,
  },
  {
    title: 'Not available in Snakelet',
    entryId: 'limits',
    pattern:
      /(can't start new thread)|(does not support processes)|(No time zone found)|Network is unreachable|urlopen error/,
    explain: (_, thread, process, timeZone) => {
      const action =
        (thread && 'start threads') ||
        (process && 'start other programs') ||
        (timeZone && 'look up time zones') ||
        'use the internet';
      return `Programs in Snakelet cannot ${action}. Try this one on a computer.`;
    },
  },
  {
    title: 'Not available in Snakelet',
    entryId: 'limits',
    pattern: /^Currency formatting is not possible/,
    explain:
      'Python in Snakelet has no regional settings. Format the amount yourself, as in `f"{amount:,.2f}"`.',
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
      const moduleName = findSimilarName(name, listModuleNames()) ?? MODULE_ALIASES.get(name);
      return moduleName
        ? `There is no module called \`${name}\`. Write \`${moduleName}\`.`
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
    pattern: MISSING_MEMBER,
    explain: ({ error }, moduleName, attribute, importedName, sourceModule) =>
      explainMissingMember(moduleName || sourceModule, attribute || importedName, error.suggestion),
  },
  {
    title: 'Module name was reused',
    entryId: 'shadowing',
    pattern: /^'(\w+)' object has no attribute/,
    explain: (context, typeName) => {
      const name = getReceiver(context.marked);
      if (!listModuleNames().includes(name) || getTypeName(context, name) !== typeName) return null;
      if (
        isFunctionType(typeName) &&
        findStatement(context.statements, regex`^from ${name} import`)
      )
        return `After \`from ${name} import …\`, \`${name}\` is one function, not the module. Write \`import ${name}\` instead.`;
      return (
        findStatement(context.statements, regex`^import ${name}$`) && {
          message: `Your program also uses \`${name}\` as the name for ${describeType(typeName)}, which hides the module. Give that another name.`,
          line: findAssignment(context, name)?.lineNumber,
        }
      );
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
