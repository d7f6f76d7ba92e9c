import { findRelatedName, listBoundNames } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, splitItems } from '@/domain/errors/expressions';
import { findMethodOwners, findModulesWith, listModuleNames } from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import { createFamily } from '@/domain/errors/rule-builders';
import { countEdits } from '@/domain/errors/spelling';
import {
  findEnclosing,
  findPreviousSibling,
  findStatement,
  getDefinedName,
  getFirstWord,
  isMentioned,
  listBody,
  regex,
  type Statement,
} from '@/domain/errors/statements';
import { findInstance } from '@/domain/errors/value-origins';
import { getTypeName } from '@/domain/errors/values';

/** A one-parameter lambda that is still open; the groups are the parameter and the body so far. */
const LAMBDA_START = /\blambda (\w+) *:([^,)]*)$/;

/** Explains the use of `name` outside the function `owner`, which binds it. */
function explainLocalName(context: ErrorContext, name: string, owner: Statement): string {
  const { statement } = context;
  const ownerName = getDefinedName(owner);
  const body = listBody(owner);
  if (findStatement(body, regex`^global .*\b${name}\b`))
    return `\`${name}\` is only created when \`${ownerName}\` runs, and that has not happened yet. Call it first.`;
  if (findPreviousSibling(statement) === owner && !statement?.text.includes(`${ownerName}(`))
    return `\`${name}\` only exists inside \`${ownerName}\`, and this line is outside it. Indent the line if it belongs there; if not, call \`${ownerName}\` and use what it returns.`;
  const scope = findEnclosing(statement, 'def');
  if (scope && getDefinedName(scope) && !isMentioned(listBody(scope), ownerName)) {
    const relatedName = findRelatedName(context, name);
    return `\`${name}\` only exists inside \`${ownerName}\`, so \`${getDefinedName(scope)}\` cannot see it. Pass it in as a parameter${relatedName ? `, or use \`${relatedName}\` if you meant that` : ', or create it here'}.`;
  }
  if (isMentioned([owner], name))
    return `\`${name}\` is a parameter of \`${ownerName}\`, so it only exists inside that function. Here, use a real value or a variable of your own.`;
  const isReturned = body.some(({ text }) => text === `return ${name}`);
  return `\`${name}\` is created inside \`${ownerName}\`, so it only exists there. ${isReturned ? 'Store' : 'Return it, and store'} the result of the call: \`${name} = ${ownerName}(${owner.text.includes('()') ? '' : '…'})\`.`;
}

/** Names that are bound only in a scope or a module that the failing line cannot see. */
export const HIDDEN_NAME_RULES = createFamily({ pattern: UNDEFINED_NAME }, [
  {
    title: 'Lambda uses another name',
    entryId: 'lambda',
    explain: ({ before, after }, name) => {
      const [parameter, bodyStart] = captureGroups(before, LAMBDA_START);
      if (!parameter || after.startsWith('(')) return null;
      const [body = ''] = splitItems(bodyStart + name + after);
      const isIgnored = parameter !== '_' && !body.split(/\W/).includes(parameter);
      return (
        isIgnored &&
        `This \`lambda\` calls its value \`${parameter}\`, but then uses \`${name}\`. After the colon, work with \`${parameter}\` instead.`
      );
    },
  },
  {
    title: 'Name lives somewhere else',
    entryId: 'scope',
    explain: (context, name) => {
      const { statements, statement, error } = context;
      if (error.variables.some((variable) => countEdits(name, variable.name) === 0)) return null;
      const others = statements.filter((other) => other !== statement);
      const binding = others.find((other) => listBoundNames(other).includes(name));
      const owner =
        findEnclosing(findStatement(others, regex`^self\.${name} *=`), 'class') ??
        findEnclosing(binding, 'def', 'class') ??
        findStatement(others, regex`^def \w+ *\((?:.*[ ,*])?${name} *[,:=)]`);
      const ownerName = getDefinedName(owner);
      if (!owner || !ownerName || owner === statement) return null;
      if (getFirstWord(owner) === 'def') return explainLocalName(context, name, owner);
      const message = `\`${name}\` belongs to the class \`${ownerName}\`, so it needs an object and a dot in front. Write \`${findInstance(context, ownerName) ?? ownerName}.${name}\`.`;
      return { message, entryId: 'attribute' };
    },
  },
  {
    title: 'Name only inside comprehension',
    entryId: 'list-comprehension',
    explain: ({ statements, statement }, name) => {
      const comprehension = findStatement(statements, regex`. for ${name} in `);
      if (comprehension && comprehension === statement)
        return `\`${name}\` is used outside the reach of its \`for\`. In a comprehension, write the \`for\` parts in the same order as nested loops.`;
      return (
        comprehension &&
        `\`${name}\` only exists inside the comprehension on line ${comprehension.lineNumber}. Use the result of the comprehension instead.`
      );
    },
  },
  {
    title: 'Module not imported',
    entryId: 'import',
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
    title: 'Module name missing',
    entryId: 'import',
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
]);
