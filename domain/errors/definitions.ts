import type { ErrorContext } from './error-context';
import { captureGroups, isName, splitItems } from './expressions';
import { isAbbreviation } from './spelling';
import {
  findEnclosing,
  findStatement,
  getDefinedName,
  getFirstWord,
  listBody,
  regex,
  type Statement,
} from './statements';

const MAX_INHERITANCE_DEPTH = 10;

export interface Definition {
  statement: Statement;
  /** Parameter names, including `self`. */
  parameters: string[];
  body: Statement[];
  /** Empty unless the function is a method. */
  className: string;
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
    className: getFirstWord(statement.parent) === 'class' ? getDefinedName(statement.parent) : '',
  };
}

/**
 * Returns the last `name = value` at or above the failing line in its own function, or else the
 * last one that the function can see. A parameter without such an assignment gives undefined.
 */
export function findAssignment(
  context: ErrorContext,
  name: string,
): { value: string; lineNumber: number } | undefined {
  const pattern = regex`^${name} *=(?!=) *(.+)`;
  const scope = findEnclosing(context.statement, 'def');
  const candidates = context.statements.filter(({ text }) => name && pattern.test(text));
  const local = candidates.filter((candidate) => findEnclosing(candidate, 'def') === scope);
  const isParameter = scope && findStatement([scope], regex`[(, *]${name}\b`);
  const visible = candidates.filter(
    (candidate) => !isParameter && (name.includes('.') || !findEnclosing(candidate, 'def')),
  );
  // In a loop, an assignment on or below the failing line may have run in an earlier iteration.
  const loop = findEnclosing(context.statement, 'for', 'while');
  const lastLineNumber = (loop && listBody(loop).pop()?.lineNumber) ?? context.lineNumber - 1;
  const statement =
    local.filter(({ lineNumber }) => lineNumber <= lastLineNumber).pop() ??
    (scope && visible.pop());
  return (
    statement && {
      value: captureGroups(statement.text, pattern)[0],
      lineNumber: statement.lineNumber,
    }
  );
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

/** Lists the statements of the class `className`, followed by those of its first ancestors. */
export function listInheritedBody({ statements }: ErrorContext, className: string): Statement[] {
  const body: Statement[] = [];
  let header = findStatement(statements, regex`^class ${className}\b`);
  for (let depth = 0; header && depth < MAX_INHERITANCE_DEPTH; depth += 1) {
    body.push(...listBody(header));
    const [parentName] = captureGroups(header.text, /\((\w+)/);
    header = parentName ? findStatement(statements, regex`^class ${parentName}\b`) : undefined;
  }
  return body;
}

/**
 * Finds a variable that shares a word, a prefix or an abbreviation with `name`, or else an unused
 * loop variable or parameter.
 */
export function findRelatedName(context: ErrorContext, name: string): string | undefined {
  const words = name.split('_').filter((word) => word.length > 2);
  const variable = context.error.variables.find((candidate) => {
    const hasSharedPrefix =
      Math.min(name.length, candidate.name.length) > 2 &&
      (candidate.name.startsWith(name) || name.startsWith(candidate.name));
    return (
      !candidate.valueText.startsWith('<') &&
      (hasSharedPrefix ||
        isAbbreviation(name, candidate.name) ||
        isAbbreviation(candidate.name, name) ||
        candidate.name.split('_').some((word) => words.includes(word)))
    );
  });
  const definition = findDefinition(
    context,
    getDefinedName(findEnclosing(context.statement, 'def')),
  );
  const loop = findEnclosing(context.statement, 'for');
  const loopName =
    loop &&
    listBoundNames(loop)
      .filter(
        (candidate) => candidate !== '_' && !findStatement(listBody(loop), regex`\b${candidate}\b`),
      )
      .pop();
  const isCounterLoop = loop?.text.includes(' range(');
  return (
    variable?.name ??
    (isCounterLoop ? undefined : loopName) ??
    definition?.parameters.find(
      (parameter) =>
        parameter !== 'self' &&
        isName(parameter) &&
        !findStatement(definition.body, regex`\b${parameter}\b`),
    )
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
