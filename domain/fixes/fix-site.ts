import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { MAX_TEXT_LENGTH, scanProgram } from '@/domain/errors/scan-program';
import { findPreviousSibling, listStatements, type Statement } from '@/domain/errors/statements';
import type { CandidateEdit } from '@/types/fixes';

const MAX_STATEMENT_LINES = 40;
const NAME = /[\p{L}_][\p{L}\d_]*/gu;
const LEADING_CLOSING_BRACKET = /^\s*[)\]}]/;
/** The end of a line that the next line continues. */
const OPEN_ENDING = /[,([{]$/;

export interface SiteLine {
  lineNumber: number;
  statementLineNumber: number;
  text: string;
  /** Without its comment, and with the contents of strings masked. */
  maskedText: string;
}

/** The statement with the mistake, and what surrounds it. */
export interface FixSite {
  programLines: string[];
  statements: Statement[];
  /** The statement as scanned, which an unclosed bracket extends to the end of the program. */
  statement: Statement | undefined;
  failingLine: SiteLine;
  /** The lines that belong to the statement, judged by their layout. */
  lines: SiteLine[];
  /** The names on all other lines. */
  knownNames: string[];
}

/** Without its opening bracket, the later lines of a statement scan as statements of their own. */
function findFirstLineNumber(statement: Statement): number {
  const { text, previous, parent } = statement;
  if (LEADING_CLOSING_BRACKET.test(text)) {
    const sibling = findPreviousSibling(statement);
    if (sibling) return findFirstLineNumber(sibling);
  }
  const isItem = text.endsWith(',') || previous?.text.endsWith(',');
  return isItem && parent && !parent.text.endsWith(':')
    ? findFirstLineNumber(parent)
    : statement.lineNumber;
}

function findLastLineNumber(maskedLines: string[], firstLineNumber: number): number {
  const indent = maskedLines[firstLineNumber - 1]?.search(/\S/) ?? 0;
  let lineNumber = firstLineNumber;
  for (; lineNumber < maskedLines.length; lineNumber += 1) {
    const [line = '', nextLine = ''] = maskedLines.slice(lineNumber - 1, lineNumber + 1);
    const isContinued =
      OPEN_ENDING.test(line) ||
      LEADING_CLOSING_BRACKET.test(nextLine) ||
      (nextLine.search(/\S/) > indent && !line.endsWith(':'));
    if (!isContinued) break;
  }
  return lineNumber;
}

export function createFixSite(programLines: string[], failingLineNumber: number): FixSite {
  const program = scanProgram(programLines.join('\n'));
  const statements = listStatements(program);
  const statement = statements.filter(({ lineNumber }) => lineNumber <= failingLineNumber).pop();
  // A statement that is an unclosed triple-quoted string has the line number of its end.
  const isInStatement = statement?.tokens.some(({ lineNumber }) => lineNumber >= failingLineNumber);
  const first = statement && isInStatement ? findFirstLineNumber(statement) : failingLineNumber;
  const last = Math.max(findLastLineNumber(program.lines, first), failingLineNumber);
  const createLine = (lineNumber: number): SiteLine => ({
    lineNumber,
    statementLineNumber: first,
    text: programLines[lineNumber - 1] ?? '',
    maskedText: program.lines[lineNumber - 1] ?? '',
  });
  const otherLines = [...program.lines.slice(0, first - 1), ...program.lines.slice(last)];
  return {
    programLines,
    statements,
    statement,
    failingLine: createLine(failingLineNumber),
    lines: range(Math.max(first, last - MAX_STATEMENT_LINES), last + 1).map(createLine),
    knownNames: uniq(otherLines.join('\n').match(NAME) ?? []),
  };
}

/** Returns the offsets in `text` at which the global `pattern` matches. */
export function findOffsets(text: string, pattern: RegExp): number[] {
  if (text.length >= MAX_TEXT_LENGTH) return [];
  return Array.from(text.matchAll(pattern), ({ index }) => index);
}

/** Returns the candidate that replaces the offsets from `start` to `end` of `line` by `newText`. */
export function replaceRange(
  { lineNumber, statementLineNumber, text }: Omit<SiteLine, 'maskedText'>,
  [start, end]: [start: number, end: number],
  newText: string,
  cost: number,
): CandidateEdit {
  return {
    lineNumber,
    statementLineNumber,
    text: text.slice(0, start) + newText + text.slice(end),
    cost,
  };
}

export function insertText(
  line: SiteLine,
  offset: number,
  text: string,
  cost: number,
): CandidateEdit {
  return replaceRange(line, [offset, offset], text, cost);
}

/** A character that is typed twice is the likeliest to be extra, then one that ends the line. */
export function deleteCharacter(line: SiteLine, offset: number): CandidateEdit[] {
  const [previous = '', character, next = ''] = [-1, 0, 1].map((step) => line.text[offset + step]);
  // Deleting it would join two words.
  if (/\w\w/.test(previous + next)) return [];
  const cost = offset === line.maskedText.length - 1 ? 1 : 2;
  return [replaceRange(line, [offset, offset + 1], '', character === previous ? -1 : cost)];
}
