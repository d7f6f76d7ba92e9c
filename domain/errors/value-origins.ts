import type { ErrorVariable } from '@/types/python';

import { findAssignment } from './definitions';
import type { ErrorContext } from './error-context';
import { findEnclosing, isMentioned, listBody } from './statements';
import { getValue } from './values';

/** The groups are the variable and the iterable of a `for` statement or clause. */
const FOR_CLAUSE = /\bfor (\w+) in (.+?)(?= *:$| if | for |[)\]]+$)/g;

/** Lists the `for` clauses of the failing statement and the loops around it, innermost first. */
export function listForClauses({ statement }: ErrorContext): { name: string; source: string }[] {
  const matches = [];
  for (let loop = statement; loop; loop = findEnclosing(loop, 'for'))
    matches.push(...loop.text.matchAll(FOR_CLAUSE));
  return matches.map(([, name = '', source = '']) => ({ name, source }));
}

/** Returns what the enclosing `for` loop with the variable `name` iterates over, or an empty string. */
export function findLoopSource(context: ErrorContext, name: string): string {
  return listForClauses(context).find((clause) => clause.name === name)?.source ?? '';
}

/** Returns the variable of the enclosing `for` loop over `source`, or an empty string. */
export function findLoopVariable(context: ErrorContext, source: string): string {
  return listForClauses(context).find((clause) => clause.source === source)?.name ?? '';
}

/** Returns the source that was last assigned to `expression`, or else `expression` itself. */
export function getOrigin(context: ErrorContext, expression: string): string {
  return findAssignment(context, expression)?.value ?? expression;
}

/** True when `expression` is the unconverted result of `input()`. */
export function isFromInput(context: ErrorContext, expression: string): boolean {
  return /^input *\(/.test(getOrigin(context, expression));
}

/** Lists the variables that the failing function mentions, or all of them at the top level. */
export function listLocalVariables({ error, statement }: ErrorContext): ErrorVariable[] {
  const scope = findEnclosing(statement, 'def');
  if (!scope) return error.variables;
  const statements = [scope, ...listBody(scope)];
  return error.variables.filter(({ name }) => isMentioned(statements, name));
}

/** Returns an expression for an instance of `className` at the failing line. */
export function findInstance(context: ErrorContext, className: string): string | undefined {
  // A comprehension's variable is gone by the time that the runtime reads the variables.
  const item = listForClauses(context).find(
    ({ source }) => getValue(context, source)?.firstItemTypeName === className,
  );
  const variable = listLocalVariables(context).find(({ typeName }) => typeName === className);
  const attributes = getValue(context, 'self')?.attributes;
  const attribute = attributes?.find(({ typeName }) => typeName === className);
  return (item ?? variable)?.name ?? (attribute && `self.${attribute.name}`);
}
