import { countColumns } from './columns';
import { getLineTokens, type SourceLine } from './source-lines';
import type { TokenKind } from './token';

export type Highlight = 'plain' | 'keyword' | 'builtin' | 'number' | 'string' | 'comment';

/** Consecutive characters of one colour. */
export interface TextRun {
  highlight: Highlight;
  text: string;
}

export interface PositionedRun extends TextRun {
  column: number;
}

/** Zero-based; `endIndex` is exclusive. */
export interface LineRange {
  startIndex: number;
  endIndex: number;
}

const HIGHLIGHTS: Record<TokenKind, Highlight> = {
  keyword: 'keyword',
  fieldDelimiter: 'keyword',
  builtin: 'builtin',
  decorator: 'builtin',
  number: 'number',
  string: 'string',
  comment: 'comment',
  name: 'plain',
  operator: 'plain',
  whitespace: 'plain',
  invalid: 'plain',
};

/** Whitespace, Latin text, or text that may come from a fallback font of another width. */
const SEGMENT = /\s+|[!-~\u00a1-\u036f]+|[^\s!-~]+/g;

function appendRun(runs: TextRun[], highlight: Highlight, text: string): void {
  const lastRun = runs[runs.length - 1];
  if (lastRun?.highlight === highlight) lastRun.text += text;
  else if (text) runs.push({ highlight, text });
}

function joinLines(lines: readonly SourceLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Returns runs that cover the text of all `lines`. Lines outside `range` are plain. */
export function getTextRuns(
  lines: readonly SourceLine[],
  range: LineRange = { startIndex: 0, endIndex: lines.length },
): TextRun[] {
  const runs: TextRun[] = [];
  appendRun(runs, 'plain', joinLines(lines.slice(0, range.startIndex)));
  lines.slice(range.startIndex, range.endIndex).forEach((line, index) => {
    if (range.startIndex + index > 0) appendRun(runs, 'plain', '\n');
    getLineTokens(line).forEach((token) => appendRun(runs, HIGHLIGHTS[token.kind], token.text));
  });
  if (range.endIndex < lines.length) {
    appendRun(runs, 'plain', `\n${joinLines(lines.slice(range.endIndex))}`);
  }
  return runs;
}

/** Returns runs without whitespace, which SVG collapses in browsers and keeps on phones. */
export function getPositionedRuns(line: SourceLine): PositionedRun[] {
  const positionedRuns: PositionedRun[] = [];
  let column = 0;
  for (const run of getTextRuns([line])) {
    for (const text of run.text.match(SEGMENT) ?? []) {
      if (text.trim()) positionedRuns.push({ highlight: run.highlight, text, column });
      column += countColumns(text);
    }
  }
  return positionedRuns;
}
