import escapeRegExp from 'lodash/escapeRegExp';

import type { ErrorContext } from './error-context';
import { captureGroups, splitItems } from './expressions';
import { MAX_TEXT_LENGTH, type ProgramToken, type ScannedProgram } from './scan-program';

/** A logical line. */
export interface Statement {
  /** Masked, with continuation lines joined. */
  text: string;
  lineNumber: number;
  indent: number;
  tokens: ProgramToken[];
  /** The nearest earlier statement with less indentation. */
  parent: Statement | undefined;
  previous: Statement | undefined;
  next: Statement | undefined;
}

export interface Definition {
  statement: Statement;
  /** Parameter names, including `self`. */
  parameters: string[];
  body: Statement[];
  /** Empty unless the function is a method. */
  className: string;
}

export function listStatements({ lines, tokens }: ScannedProgram): Statement[] {
  const statements: Statement[] = [];
  for (const token of tokens) {
    const previous = statements[statements.length - 1];
    const { lineNumber, start: indent } = token;
    if (previous && token.previous) {
      previous.tokens.push(token);
      if (token.previous.lineNumber !== lineNumber && previous.text.length < MAX_TEXT_LENGTH) {
        previous.text += ` ${lines[lineNumber - 1]?.trim()}`;
      }
      continue;
    }
    let parent = previous;
    while (parent && parent.indent >= indent) parent = parent.parent;
    const text = lines[lineNumber - 1]?.trim() ?? '';
    const statement = {
      text,
      lineNumber,
      indent,
      tokens: [token],
      parent,
      previous,
      next: undefined,
    };
    if (previous) previous.next = statement;
    statements.push(statement);
  }
  return statements;
}

export function getFirstWord(statement: Statement | undefined): string {
  return captureGroups(statement?.text ?? '', /^(?:async )?(\w+)/)[0];
}

/** Returns the name that a `def` or `class` statement defines, or an empty string. */
export function getDefinedName(statement: Statement | undefined): string {
  return captureGroups(statement?.text ?? '', /^(?:async )?(?:def|class) +(\w+)/)[0];
}

export function hasBody(statement: Statement | undefined): boolean {
  return statement !== undefined && statement.next?.parent === statement;
}

export function listBody(header: Statement): Statement[] {
  const body: Statement[] = [];
  for (let next = header.next; next && next.indent > header.indent; next = next.next)
    body.push(next);
  return body;
}

/** Returns the innermost block header around `statement` that starts with one of `keywords`. */
export function findEnclosing(
  statement: Statement | undefined,
  ...keywords: string[]
): Statement | undefined {
  let header = statement?.parent;
  while (header && !keywords.includes(getFirstWord(header))) header = header.parent;
  return header;
}

/** Returns the nearest earlier statement that is indented no further than `statement`. */
export function findPreviousSibling(statement: Statement | undefined): Statement | undefined {
  let sibling = statement?.previous;
  while (statement && sibling && sibling.indent > statement.indent) sibling = sibling.previous;
  return sibling;
}

/** Builds a pattern from `template` with the word `NAME` replaced by the literal text `name`. */
export function createNamePattern(template: RegExp, name: string): RegExp {
  return new RegExp(template.source.split('NAME').join(escapeRegExp(name)));
}

/** Returns the first statement that matches `template`; see `createNamePattern`. */
export function findStatement(
  statements: Statement[],
  template: RegExp,
  name = '',
): Statement | undefined {
  const pattern = createNamePattern(template, name);
  return statements.find(({ text }) => text.includes(name) && pattern.test(text));
}

/** Finds a function by its name or its qualified name, such as `Dog.bark`. */
export function findDefinition(
  { statements }: ErrorContext,
  qualifiedName: string,
): Definition | undefined {
  const [name, ownerName] = qualifiedName.split('.').reverse();
  const candidates = statements.filter(
    (statement) => name && getFirstWord(statement) === 'def' && getDefinedName(statement) === name,
  );
  const statement =
    candidates.find(({ parent }) => getDefinedName(parent) === ownerName) ?? candidates.pop();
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
  const pattern = createNamePattern(/^NAME *=(?!=) *(.+)/, name);
  const scope = findEnclosing(context.statement, 'def');
  const candidates = context.statements.filter(({ text }) => name && pattern.test(text));
  const local = candidates.filter((candidate) => findEnclosing(candidate, 'def') === scope);
  const isParameter = scope && findStatement([scope], /[(, *]NAME\b/, name);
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
