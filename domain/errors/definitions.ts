import type { ErrorContext } from './error-context';
import { captureGroups, isName, splitItems } from './expressions';
import { isRelatedName } from './spelling';
import {
  findEnclosing,
  findRepeatingLoop,
  findStatement,
  getDefinedName,
  getFirstWord,
  isClassMember,
  isMentioned,
  listBody,
  regex,
  type Statement,
} from './statements';
import { listDataNames } from './values';

const MAX_INHERITANCE_DEPTH = 10;

export interface Definition {
  statement: Statement;
  /** Parameter names, including `self`. */
  parameters: string[];
  body: Statement[];
  /** Empty unless the function is a method. */
  className: string;
}

export interface Assignment {
  /** The source on the right of the `=`. */
  value: string;
  lineNumber: number;
}

interface ClassMember {
  name: string;
  kind: 'method' | 'classAttribute' | 'instanceAttribute';
  statement: Statement;
}

/** Finds the last definition of a function by its name or its qualified name, such as `Dog.bark`. */
export function findDefinition(
  { statements }: ErrorContext,
  qualifiedName: string,
): Definition | undefined {
  const [name, ownerName] = qualifiedName.split('.').reverse();
  const candidates = statements.filter(
    (statement) => name && getFirstWord(statement) === 'def' && getDefinedName(statement) === name,
  );
  const statement =
    candidates.filter(({ parent }) => getDefinedName(parent) === ownerName).pop() ??
    candidates.pop();
  if (!statement) return undefined;
  const [parameterList] = captureGroups(statement.text, /\((.*)\)/);
  return {
    statement,
    parameters: splitItems(parameterList).map((item) => item.replace(/ *[:=].*/, '')),
    body: listBody(statement),
    className: isClassMember(statement) ? getDefinedName(statement.parent) : '',
  };
}

/**
 * Returns the last `name = value` at or above the failing line in its own function, or else the
 * last one that the function can see. A parameter without such an assignment gives undefined.
 */
export function findAssignment(context: ErrorContext, name: string): Assignment | undefined {
  const pattern = regex`^${name} *=(?!=) *(.+)`;
  const scope = findEnclosing(context.statement, 'def');
  const candidates = context.statements.filter(({ text }) => name && pattern.test(text));
  const local = candidates.filter((candidate) => findEnclosing(candidate, 'def') === scope);
  const isParameter = scope && isMentioned([scope], name);
  const visible = candidates.filter(
    (candidate) => !isParameter && (name.includes('.') || !findEnclosing(candidate, 'def')),
  );
  // In a loop, an assignment on or below the failing line may have run in an earlier iteration.
  const loop = findRepeatingLoop(context.statement);
  const lastLineNumber = (loop && listBody(loop).pop()?.lineNumber) ?? context.lineNumber - 1;
  const statement =
    local.filter(({ lineNumber }) => lineNumber <= lastLineNumber).pop() ??
    (scope && visible.pop());
  if (!statement) return undefined;
  return { value: captureGroups(statement.text, pattern)[0], lineNumber: statement.lineNumber };
}

/** Lists the names that `statement` assigns, defines or imports, without its parameters. */
export function listBoundNames({ text }: Statement): string[] {
  const targets = [
    /^(?:async )?(?:def|class) +(\w+)/,
    /^for ([\w, ()]+?) in\b/,
    /^([\w, *]+)(?::[^=]+)?=(?!=)/,
    /^(?:from \S+ )?import ([\w, ]+)$/,
    / as (\w+)/,
  ].map((pattern) => captureGroups(text, pattern)[0].replace(/\w+ as /g, ''));
  return targets.join(' ').match(/\w+/g) ?? [];
}

export function findClass({ statements }: ErrorContext, name: string): Statement | undefined {
  return findStatement(statements, regex`^class ${name} *[(:]`);
}

/** Lists the statements of the class `className`, followed by those of its first ancestors. */
export function listInheritedBody(context: ErrorContext, className: string): Statement[] {
  const body: Statement[] = [];
  let header = findClass(context, className);
  for (let depth = 0; header && depth < MAX_INHERITANCE_DEPTH; depth += 1) {
    body.push(...listBody(header));
    header = findClass(context, captureGroups(header.text, /\((\w+)/)[0]);
  }
  return body;
}

export function listClassMembers(context: ErrorContext, className: string): ClassMember[] {
  return listInheritedBody(context, className).flatMap((statement): ClassMember[] => {
    const attributePattern = isClassMember(statement) ? /^(\w+) *:/ : /^self\.(\w+) *[:=]/;
    const [attribute] = captureGroups(statement.text, attributePattern);
    if (attribute) return [{ name: attribute, kind: 'instanceAttribute', statement }];
    if (!isClassMember(statement)) return [];
    const kind = getFirstWord(statement) === 'def' ? 'method' : 'classAttribute';
    return listBoundNames(statement).map((name) => ({ name, kind, statement }));
  });
}

/** Finds a variable whose name is related to `name`, or else an unused loop variable or parameter. */
export function findRelatedName(context: ErrorContext, name: string): string | undefined {
  const loop = findEnclosing(context.statement, 'for');
  const loopNames = loop && !loop.text.includes(' range(') ? listBoundNames(loop).reverse() : [];
  const { parameters = [], body = [] } =
    findDefinition(context, context.error.functionName ?? '') ?? {};
  return (
    listDataNames(context).find((other) => isRelatedName(name, other)) ??
    loopNames.find((other) => loop && other !== '_' && !isMentioned(listBody(loop), other)) ??
    parameters.find((other) => other !== 'self' && isName(other) && !isMentioned(body, other))
  );
}

export function listBindings({ statements }: ErrorContext, name: string): Statement[] {
  return statements.filter(
    (statement) => statement.text.includes(name) && listBoundNames(statement).includes(name),
  );
}

/** True when `name` appears outside the failing statement. */
export function isUsedElsewhere({ statements, statement }: ErrorContext, name: string): boolean {
  return statements.some(
    (other) => other !== statement && other.tokens.some(({ text }) => text === name),
  );
}
