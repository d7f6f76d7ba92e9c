import minBy from 'lodash/minBy';

import {
  findRelatedName,
  listBindings,
  listBoundNames,
  listClassMembers,
} from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasWord, splitItems } from '@/domain/errors/expressions';
import { MISSING_NAME, UNBOUND_NAME } from '@/domain/errors/message-patterns';
import { adviseSameName, createFamily } from '@/domain/errors/rule-builders';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import {
  findEnclosing,
  findPreviousSibling,
  findStatement,
  getDecorator,
  getDefinedName,
  getFirstWord,
  isMentioned,
  listBody,
  regex,
  type Statement,
} from '@/domain/errors/statements';
import { findInstance, findLoopVariable } from '@/domain/errors/value-origins';
import { getTypeName, getValue, isFunctionType, listDataNames } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Lists the statements that bind `name` where the failing line can see it. */
function listVisibleBindings(context: ErrorContext, name: string): Statement[] {
  const scope = findEnclosing(context.statement, 'def', 'class');
  return listBindings(context, name).filter((binding) => {
    const bindingScope = findEnclosing(binding, 'def', 'class');
    if (bindingScope === scope) return true;
    return (
      context.error.typeName === 'NameError' &&
      (!bindingScope || bindingScope === findEnclosing(scope, 'def'))
    );
  });
}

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

/** Names that the program binds, but that have no value at the failing line. */
export const SCOPE_RULES = createFamily({ pattern: MISSING_NAME }, [
  {
    title: 'Variable hides a function',
    entryId: 'shadowing',
    pattern: UNBOUND_NAME,
    explain: (context, name) =>
      context.after.startsWith('(') &&
      (BUILTINS.has(name) || isFunctionType(getTypeName(context, name))) &&
      `This function has a variable called \`${name}\`, which hides the function \`${name}()\`. Give the variable another name.`,
  },
  {
    title: 'Changing an outside variable',
    entryId: 'unbound-local-error',
    typePattern: /^UnboundLocalError$/,
    explain: (context, name) => {
      const scope = findEnclosing(context.statement, 'def');
      const outerScope = findEnclosing(scope, 'def');
      const scopes = listBindings(context, name).map((binding) => findEnclosing(binding, 'def'));
      const isNonlocal =
        outerScope && (isMentioned([outerScope], name) || scopes.includes(outerScope));
      return (
        (isNonlocal || getValue(context, name)) &&
        `\`${getDefinedName(scope) || 'This function'}\` assigns to \`${name}\`, so it gets its own \`${name}\`, which has no value yet. Pass the value in and return the new one, or start the function with \`${isNonlocal ? 'nonlocal' : 'global'} ${name}\`.`
      );
    },
  },
  {
    title: 'No self here',
    entryId: 'self',
    pattern: /^name '(self|cls)' is not defined/,
    explain: (context, name) => {
      const method = findEnclosing(context.statement, 'def');
      const methodName = getDefinedName(method);
      if (!method || !methodName)
        return `\`${name}\` only exists inside a method. Indent this line into one, or use the name of your object instead.`;
      const [parameter] = captureGroups(method.text, /\( *(\w+)/);
      if (parameter === 'cls')
        return `\`${methodName}\` is a class method, so it receives the class as \`cls\` and has no \`self\`. Write \`cls\` here.`;
      if (findEnclosing(method, 'class'))
        return `\`${methodName}\` uses \`${name}\`, but has no parameter with that name. Make \`${name}\` its first parameter on line ${method.lineNumber}.`;
      const item = findLoopVariable(context, parameter);
      const candidate = item ? `the loop's item, \`${item}\`` : `its parameter, \`${parameter}\``;
      return `\`${methodName}\` is a plain function outside any class, so it has no \`${name}\`. ${parameter ? `Use ${candidate}, if that is the object` : 'Pass the object in as a parameter'}, or make the function a method.`;
    },
  },
  {
    title: 'Name was deleted',
    entryId: 'del',
    explain: ({ statements, lineNumber }, name) => {
      const statement = findStatement(statements, regex`^del ${name}$|^except .* as ${name}:`);
      if (!statement || statement.lineNumber >= lineNumber) return null;
      return getFirstWord(statement) === 'del'
        ? `\`${name}\` was removed by \`del\` on line ${statement.lineNumber}. Use it before that line, or give it a new value.`
        : `\`${name}\` only exists inside the \`except\` block on line ${statement.lineNumber}. Use it there, or copy it to another variable.`;
    },
  },
  {
    title: 'Missing self before name',
    entryId: 'self',
    explain: (context, name) => {
      const method = findEnclosing(context.statement, 'def');
      const className = getDefinedName(findEnclosing(method, 'class'));
      const member = listClassMembers(context, className).find((other) => other.name === name);
      if (!member || member.statement === context.statement) return null;
      const decorator = getDecorator(method);
      const hasSelf = decorator !== 'classmethod' && decorator !== 'staticmethod';
      if (hasSelf && member.kind !== 'classAttribute')
        return `\`${name}\` belongs to the object, so a method cannot use it by its bare name. Write \`self.${name}\`.`;
      const message =
        member.kind === 'instanceAttribute'
          ? `\`${name}\` belongs to each object, and a method under \`@${decorator}\` has no object. Give \`${name}\` a value in this method, or make it a parameter.`
          : `\`${name}\` belongs to the class, so a method cannot use it by its bare name. Write \`${decorator === 'classmethod' ? 'cls' : className}.${name}\`.`;
      return { message, entryId: hasSelf ? 'class-attribute' : decorator };
    },
  },
  {
    title: 'Assignment never ran',
    entryId: 'name-error',
    explain: (context, name) => {
      const bindings = listVisibleBindings(context, name).filter(
        ({ lineNumber }) => lineNumber < context.lineNumber,
      );
      // None of them ran, so the least nested one has the most general reason.
      const binding = minBy(bindings.reverse(), ({ indent }) => indent);
      if (binding && getFirstWord(binding) === 'for')
        return `The loop on line ${binding.lineNumber} had nothing to go through, so \`${name}\` never got a value. Handle the empty case before you use \`${name}\`.`;
      const keyword = getFirstWord(binding?.parent);
      if (!binding?.parent || /^(?:def|class|)$/.test(keyword)) return null;
      const reason =
        keyword === 'try'
          ? 'an error ended the `try` block first'
          : `the \`${keyword}\` block on line ${binding.parent.lineNumber} did not run`;
      return `\`${name}\` would get its value on line ${binding.lineNumber}, but ${reason}. Give \`${name}\` a value in every case, for example before that block.`;
    },
  },
  {
    title: 'No starting value',
    entryId: 'augmented-assignment',
    explain: (context, name) => {
      const isUpdate = regex`(?:^|: *)${name} *(?:[-+*/%]+=|=(?!=))`.test(context.line);
      if (!isUpdate || /^[.(]/.test(context.after)) return null;
      const unusedNames = listDataNames(context).filter(
        (candidate) => candidate !== `${name}s` && !hasWord(context.line, candidate),
      );
      const similarName = findSimilarName(name, unusedNames);
      if (!similarName)
        return `This line works out a new \`${name}\` from the old one, but there is no old one yet. Give it a starting value earlier, such as \`${name} = 0\` for a number or \`${name} = ""\` for text.`;
      const cause = `This line changes \`${name}\`, but the variable with a starting value is \`${similarName}\`.`;
      return adviseSameName(cause, name, similarName);
    },
  },
  {
    title: 'Used before it exists',
    entryId: 'name-error',
    explain: (context, name) => {
      const bindings = listVisibleBindings(context, name);
      const binding = bindings.find((other) => other !== context.statement);
      if (!binding)
        return (
          UNBOUND_NAME.test(context.error.message) &&
          `This line reads \`${name}\` before the function has given it a value. Set \`${name}\` first, or check that it is the name you meant.`
        );
      return getDefinedName(binding)
        ? `Python runs from top to bottom, and \`${name}\` is not defined until line ${binding.lineNumber}. Move the code that uses it below the end of that definition.`
        : `Python runs from top to bottom, and \`${name}\` only gets its value on line ${binding.lineNumber}, which has not run yet. Give it a value before it is used.`;
    },
  },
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
]);
