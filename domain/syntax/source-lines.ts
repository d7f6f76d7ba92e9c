import { countColumns } from './columns';
import { getStateAfterLineBreak, scanLine } from './scan-line';
import type { LexerState, Token } from './token';

/** A line keeps its object identity across edits while its text and `startState` are unchanged. */
export interface SourceLine {
  text: string;
  columnCount: number;
  startState: LexerState;
  endState: LexerState;
}

/** Caches `compute` for as long as the line is part of a document. */
export function memoizeByLine<Result>(
  compute: (line: SourceLine) => Result,
): (line: SourceLine) => Result {
  const cache = new WeakMap<SourceLine, Result>();
  return (line) => {
    const cachedResult = cache.get(line);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(line);
    cache.set(line, result);
    return result;
  };
}

/** Tokens are computed on demand, so lines that are never shown are never scanned. */
export const getLineTokens: (line: SourceLine) => readonly Token[] = memoizeByLine(
  (line) => scanLine(line.text, line.startState).tokens,
);

function areLexerStatesEqual(first: LexerState, second: LexerState): boolean {
  if (first === second) return true;
  if (!first || !second) return false;
  return (
    first.kind === second.kind &&
    first.quote === second.quote &&
    first.isRaw === second.isRaw &&
    first.isInterpolated === second.isInterpolated &&
    areLexerStatesEqual(first.parent, second.parent)
  );
}

function getEndState(text: string, startState: LexerState): LexerState {
  const canChangeState =
    (startState !== null && (startState.isInterpolated || startState.quote.length === 1)) ||
    text.includes('"""') ||
    text.includes("'''") ||
    text.includes('{') ||
    text[text.length - 1] === '\\';
  return canChangeState
    ? getStateAfterLineBreak(text, scanLine(text, startState).state)
    : startState;
}

/** Splits `code` into lines, reusing those of `previousLines` that an edit left unchanged. */
export function splitSourceLines(
  code: string,
  previousLines: readonly SourceLine[] = [],
): SourceLine[] {
  const texts = code.split('\n');
  const removedLineCount = previousLines.length - texts.length;
  let indexShift = 0;
  let startState: LexerState = null;

  return texts.map((text, index) => {
    // Lines below the edit are aligned from the end of the document.
    if (previousLines[index + indexShift]?.text !== text) indexShift = removedLineCount;
    let line = previousLines[index + indexShift];
    if (line?.text !== text || !areLexerStatesEqual(line.startState, startState)) {
      const columnCount = line?.text === text ? line.columnCount : countColumns(text);
      line = { text, columnCount, startState, endState: getEndState(text, startState) };
    }
    startState = line.endState;
    return line;
  });
}

export function getMaxColumnCount(lines: readonly SourceLine[]): number {
  return lines.reduce((maximum, line) => Math.max(maximum, line.columnCount), 0);
}
