import { KEYWORDS } from '@/domain/syntax/python-names';

import { listBoundNames } from './definitions';
import type { ErrorContext } from './error-context';
import { captureGroups, splitItems } from './expressions';
import type { ErrorRule } from './rule';
import { findStatement, listBody, regex, type Statement } from './statements';
import { getTypeName } from './values';

/** A plain or dotted name that is not called, or the receiver of a method call. */
const VARIABLE_REFERENCE = /\b[A-Za-z_][\w.]*\b(?![\w.]*\()|\b[A-Za-z_]\w*(?=\.\w+\()/g;

export interface Loop {
  header: Statement;
  body: Statement[];
  /** Empty for a `for` loop. */
  condition: string;
}

const MAX_LOOP_COUNT = 20;
const PURE_CALL = /\b(?:len|abs|int|str|float|sum|min|max|lower|upper|strip|isdigit)\(/g;

function isLoopHeader(statement: Statement): boolean {
  return /^(?:while|for)\b/.test(statement.text);
}

function listLoopHeaders({ statement, statements, error }: ErrorContext): Statement[] {
  const headers: Statement[] = [];
  for (let block = statement; block; block = block.parent) {
    if (isLoopHeader(block)) headers.push(block);
  }
  if (headers.length > 0 || (statement && !error.functionName)) return headers;
  const pattern = statement ? regex`\b${error.functionName ?? ''}\(` : /\bprint\(|\byield\b/;
  return statements.filter(
    (header) => isLoopHeader(header) && findStatement([header, ...listBody(header)], pattern),
  );
}

/**
 * Lists the loops around the running line, innermost first, or else the loops that call its
 * function. When the running line is unknown, lists the loops that print or yield.
 */
export function listRunningLoops(context: ErrorContext): Loop[] {
  return listLoopHeaders(context).map((header) => {
    const [head = '', ...inlineBody] = splitItems(header.text, ':');
    const body =
      inlineBody.length > 0 ? [{ ...header, text: inlineBody.join(':') }] : listBody(header);
    return {
      header,
      body,
      condition: captureGroups(head, /^while\b *(.+)/)[0].replace(/^\(([^()]*)\)$/, '$1'),
    };
  });
}

export function listConditionNames({ condition }: Loop): string[] {
  const names = condition.match(VARIABLE_REFERENCE) ?? [];
  return [...new Set(names)].filter((name) => !KEYWORDS.has(name));
}

/** Lists the statements of `loop` that may change `name`, by assignment, mutation or a call. */
export function listUpdates(context: ErrorContext, { body }: Loop, name: string): Statement[] {
  const isImmutable = /^(?:int|float|str|bool)$/.test(getTypeName(context, name));
  const isShared =
    name.includes('.') ||
    findStatement(context.statements, regex`^(?:global|nonlocal) .*\b${name}\b`);
  const assignment = regex`(?:^|[:;(] *)${name}(?:\[.*\])? *[-+*/%:]*=(?!=)`;
  const mutation = regex`\b${name}\.\w+\(|^del ${name}\b|^(?!print\().*\w\(.*\b${name}\b`;
  return body.filter(
    (statement) =>
      listBoundNames(statement).includes(name) ||
      assignment.test(statement.text) ||
      (!isImmutable && mutation.test(statement.text.replace(PURE_CALL, ' ('))) ||
      (isShared && /\b(?!print\()\w+\(/.test(statement.text)),
  );
}

/** True when evaluating `code` twice may give different results. */
export function hasSideEffect(code: string): boolean {
  return /\w\(|:=/.test(code.replace(PURE_CALL, ' ('));
}

/** Applies `explain` to each running loop, and marks the header of the first one that it explains. */
export function matchLoop(
  explain: (context: ErrorContext, loop: Loop) => string | false | undefined,
): ErrorRule['explain'] {
  return (context) => {
    for (const loop of listRunningLoops(context).slice(0, MAX_LOOP_COUNT)) {
      const message = explain(context, loop);
      if (message) return { message, line: loop.header.lineNumber };
    }
    return null;
  };
}
