import type { ErrorContext } from './error-context';
import { captureGroups } from './expressions';
import { findEnclosing, findStatement, getDefinedName, listBody, regex } from './statements';
import { getValue } from './values';

/** The groups are the variable and the iterable. */
const FOR_CLAUSE = /\bfor (\w+) in (\w+)/;

/** Lists the variables that the failing function mentions, or all of them at the top level. */
export function listLocalVariables({
  error,
  statement,
}: ErrorContext): ErrorContext['error']['variables'] {
  const scope = findEnclosing(statement, 'def');
  if (!scope) return error.variables;
  const statements = [scope, ...listBody(scope)];
  return error.variables.filter(({ name }) => findStatement(statements, regex`\b${name}\b`));
}

/** Returns an expression for an instance of `className` at the failing line, or an empty string. */
export function findInstance(context: ErrorContext, className: string): string {
  // A comprehension's variable is gone by the time that the runtime reads the variables.
  const [itemName, iterable] = captureGroups(context.statement?.text ?? '', FOR_CLAUSE);
  if (getValue(context, iterable)?.valueText.startsWith(`[${className}(`)) return itemName;

  const owner = findEnclosing(context.statement, 'class');
  const isSubclass = owner?.text.includes(`(${className})`);
  const variable = listLocalVariables(context).find(
    ({ name, typeName }) =>
      typeName === className ||
      (name === 'self' && (isSubclass || getDefinedName(owner) === className)),
  );
  if (variable) return variable.name;

  const assignment = owner && findStatement(listBody(owner), regex`^self\.\w+ *= *${className}\(`);
  return captureGroups(assignment?.text ?? '', /^(self\.\w+)/)[0];
}

/** Lists `owner.name` and `owner["name"]` for the local variables with that attribute or key. */
export function listMemberExpressions(context: ErrorContext, name: string): string[] {
  return listLocalVariables(context).flatMap((variable) => {
    if (variable.attributes?.some((attribute) => attribute.name === name))
      return `${variable.name}.${name}`;
    return variable.keys?.includes(`'${name}'`) ? `${variable.name}["${name}"]` : [];
  });
}
