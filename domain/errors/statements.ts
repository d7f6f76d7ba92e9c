import escapeRegExp from 'lodash/escapeRegExp';

import { captureGroups, hasWord } from './expressions';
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

export function listStatements({ lines, tokens }: ScannedProgram): Statement[] {
  const statements: Statement[] = [];
  for (const token of tokens) {
    const previous = statements[statements.length - 1];
    const { lineNumber, start: indent } = token;
    if (previous && token.previous) {
      previous.tokens.push(token);
      if (token.previous.lineNumber !== lineNumber && previous.text.length < MAX_TEXT_LENGTH) {
        const isBesideBracket = token.previous === token.opener || ')]}'.includes(token.text);
        previous.text += `${isBesideBracket ? '' : ' '}${lines[lineNumber - 1]?.trim()}`;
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

/** Returns the name in the decorator on the line above `header`, or an empty string. */
export function getDecorator(header: Statement | undefined): string {
  return captureGroups(header?.previous?.text ?? '', /^@([\w.]+)/)[0];
}

export function isClassMember({ parent }: Statement): boolean {
  return getFirstWord(parent) === 'class';
}

export function isMentioned(statements: Statement[], name: string): boolean {
  return statements.some(({ text }) => hasWord(text, name));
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

/** Returns the innermost loop that repeats `statement`. A `while` line repeats with its body. */
export function findRepeatingLoop(statement: Statement | undefined): Statement | undefined {
  return getFirstWord(statement) === 'while' ? statement : findEnclosing(statement, 'for', 'while');
}

/** Returns the nearest earlier statement that is indented no further than `statement`. */
export function findPreviousSibling(statement: Statement | undefined): Statement | undefined {
  let sibling = statement?.previous;
  while (statement && sibling && sibling.indent > statement.indent) sibling = sibling.previous;
  return sibling;
}

/** A template tag for a regular expression. A string matches literally; an array, any of its items. */
export function regex(template: TemplateStringsArray, ...values: (string | string[])[]): RegExp {
  const sources = values.map((value) =>
    Array.isArray(value) ? `(?:${value.map(escapeRegExp).join('|')})` : escapeRegExp(value),
  );
  return new RegExp(String.raw(template, ...sources));
}

export function findStatement(statements: Statement[], pattern: RegExp): Statement | undefined {
  return statements.find(({ text }) => pattern.test(text));
}
