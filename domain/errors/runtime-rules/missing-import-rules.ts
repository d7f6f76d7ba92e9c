import { captureGroups } from '@/domain/errors/expressions';
import {
  findMethodOwners,
  findModulesWith,
  listModuleNames,
  PACKAGE_NAMES,
} from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, regex } from '@/domain/errors/statements';
import { getTypeName } from '@/domain/errors/values';

export const MISSING_IMPORT_RULES: ErrorRule[] = [
  {
    title: 'Module not imported',
    entryId: 'import',
    pattern: UNDEFINED_NAME,
    explain: ({ statements, after, error }, name) => {
      const alias = error.variables.find(({ valueText }) => valueText === `<module ${name}>`);
      if (alias)
        return `You imported \`${name}\` under the name \`${alias.name}\`. Write \`${alias.name}\` here.`;
      const moduleName = name.toLowerCase();
      const partialImport = findStatement(statements, regex`^from ${name} import`);
      if (!after.startsWith('.') || !(partialImport || listModuleNames().includes(moduleName)))
        return null;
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
    title: 'Package not available',
    entryId: 'package',
    pattern: UNDEFINED_NAME,
    explain: ({ after }, name) =>
      after.startsWith('.') &&
      PACKAGE_NAMES.includes(name) &&
      `\`${name}\` comes from a package that is not imported, and Snakelet does not include it. Try this program on a computer.`,
  },
  {
    title: 'Module name missing',
    entryId: 'import',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const moduleName = findModulesWith(name).find(
        (candidate) => getTypeName(context, candidate) === 'module',
      );
      return (
        moduleName &&
        `\`${name}\` lives in the \`${moduleName}\` module. Write \`${moduleName}.${name}\`.`
      );
    },
  },
];
