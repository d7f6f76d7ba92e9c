import { splitSourceLines } from './source-lines';
import { getTextRuns, type TextRun } from './text-runs';

export interface IndentedLine {
  indentLength: number;
  /** The text after the indentation. */
  runs: TextRun[];
}

/** The runs that cover the characters from offset `start` up to `end`. */
export function sliceRuns(runs: TextRun[], start: number, end = Infinity): TextRun[] {
  let runStart = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, start - runStart), Math.max(0, end - runStart));
    runStart += run.text.length;
    return text === '' ? [] : [{ ...run, text }];
  });
}

export function splitIndentedLines(code: string): IndentedLine[] {
  return splitSourceLines(code).map((line) => {
    const indentLength = line.text.length - line.text.trimStart().length;
    return { indentLength, runs: sliceRuns(getTextRuns([line]), indentLength) };
  });
}

/** For a screen reader, which skips leading spaces. */
export function describeIndentedLine(line: string): string {
  const indentLength = line.length - line.trimStart().length;
  return indentLength === 0 ? line : `${line.trim()}, indented ${indentLength} spaces`;
}
