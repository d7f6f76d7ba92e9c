import { findDefinition, findRelatedName, listBindings } from '@/domain/errors/definitions';
import { captureGroups, splitItems } from '@/domain/errors/expressions';
import { findInstance } from '@/domain/errors/instances';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import {
  findEnclosing,
  findPreviousSibling,
  findStatement,
  getDefinedName,
  getFirstWord,
  listBody,
  regex,
} from '@/domain/errors/statements';

/** A one-parameter lambda that is still open; the groups are the parameter and the body so far. */
const LAMBDA_START = /\blambda (\w+) *:([^,)]*)$/;

/** Names that are bound only in a scope that the failing line cannot see. */
export const HIDDEN_NAME_RULES: ErrorRule[] = [
  {
    title: 'Lambda uses another name',
    entryId: 'lambda',
    pattern: UNDEFINED_NAME,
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
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const { statements, statement, error } = context;
      const [binding] = listBindings(context, name).filter((candidate) => candidate !== statement);
      const attribute = findStatement(statements, regex`^self\.${name} *=`);
      const owner =
        findEnclosing(attribute === statement ? undefined : attribute, 'class') ??
        findEnclosing(binding, 'def', 'class') ??
        findStatement(statements, regex`^def \w+ *\((?:.*[ ,*])?${name} *[,:=)]`);
      const ownerName = getDefinedName(owner);
      if (
        !owner ||
        owner === statement ||
        error.variables.some((variable) => countEdits(name, variable.name) === 0)
      )
        return null;
      if (getFirstWord(owner) === 'class') {
        const objectName = findInstance(context, ownerName) || ownerName;
        return {
          message: `\`${name}\` belongs to the class \`${ownerName}\`, so it needs an object and a dot in front. Write \`${objectName}.${name}\`.`,
          entryId: 'method',
        };
      }
      if (findStatement(listBody(owner), regex`^global .*\b${name}\b`))
        return `\`${name}\` is only created when \`${ownerName}\` runs, and that has not happened yet. Call it first.`;
      const isJustAfterBody =
        findPreviousSibling(statement) === owner && !statement?.text.includes(`${ownerName}(`);
      if (isJustAfterBody)
        return `\`${name}\` only exists inside \`${ownerName}\`, and this line is outside it. Indent the line if it belongs there; if not, call \`${ownerName}\` and use what it returns.`;
      const functionName = getDefinedName(findEnclosing(statement, 'def'));
      if (
        functionName &&
        !findStatement(findDefinition(context, functionName)?.body ?? [], regex`\b${ownerName}\(`)
      ) {
        const relatedName = findRelatedName(context, name);
        return `\`${name}\` only exists inside \`${ownerName}\`, so \`${functionName}\` cannot see it. Pass it in as a parameter${relatedName ? `, or use \`${relatedName}\` if you meant that` : ', or create it here'}.`;
      }
      if (!binding)
        return `\`${name}\` is a parameter of \`${ownerName}\`, so it only exists inside that function. Here, use a real value or a variable of your own.`;
      const isReturned = findStatement(listBody(owner), regex`^return ${name}$`);
      return `\`${name}\` is created inside \`${ownerName}\`, so it only exists there. ${isReturned ? 'Store' : 'Return it, and store'} the result of the call: \`${name} = ${ownerName}(${owner.text.includes('()') ? '' : '…'})\`.`;
    },
  },
  {
    title: 'Name only inside comprehension',
    entryId: 'list-comprehension',
    pattern: UNDEFINED_NAME,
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
];
