import { eastAsianWidth } from 'get-east-asian-width';

import type { CharacterStyle } from './character-style';

/** Consecutive text in one style. */
export interface Segment {
  text: string;
  style: CharacterStyle;
}

/** A segment of one column. The second column of a double-width character has empty text. */
export type Cell = Segment;

export const BLANK_CELL: Cell = { text: ' ', style: { stream: 'stdout' } };

/** Outside Latin, Greek, Cyrillic, box drawing and block elements, which take one column each. */
const IRREGULAR_CHARACTER = /[^ -~\u00a0-\u02ff\u0370-\u0482\u2500-\u259f]/;
/** Includes the preceding character, which may be the base of a combining mark. */
const IRREGULAR_RUNS = new RegExp(`[^]?${IRREGULAR_CHARACTER.source}+`, 'g');
/** A code point with its combining marks, variation selectors, skin tone and joined emoji. */
const GRAPHEME =
  /[^](?:[\u0300-\u036f\u20d0-\u20ff\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

/** Returns the text of each column that `text` takes. */
export function splitColumns(text: string): string[] {
  if (!IRREGULAR_CHARACTER.test(text)) return text.split('');
  return (text.match(GRAPHEME) ?? []).flatMap((grapheme) =>
    eastAsianWidth(grapheme.codePointAt(0) ?? 0) === 2 ? [grapheme, ''] : grapheme,
  );
}

/** The length of `splitColumns(text)`, for which only the irregular runs are split. */
export function countCells(text: string): number {
  if (!IRREGULAR_CHARACTER.test(text)) return text.length;
  const runs: string[] = text.match(IRREGULAR_RUNS) ?? [];
  return runs.reduce((count, run) => count - run.length + splitColumns(run).length, text.length);
}

/** Modifies `segments`, but none of its elements. */
export function appendText(segments: Segment[], text: string, style: CharacterStyle): void {
  const lastIndex = segments.length - 1;
  const lastSegment = lastIndex < 0 ? undefined : segments[lastIndex];
  if (lastSegment?.style === style) segments[lastIndex] = { text: lastSegment.text + text, style };
  else segments.push({ text, style });
}

export function splitCells(segments: Segment[]): Cell[] {
  return segments.flatMap(({ text, style }) =>
    splitColumns(text).map((cellText) => ({ text: cellText, style })),
  );
}

export function joinCells(cells: Cell[]): Segment[] {
  const segments: Segment[] = [];
  cells.forEach(({ text, style }) => appendText(segments, text, style));
  return segments;
}

/** Pads `cells` up to `column`, and blanks the other half of a double-width character there. */
export function setCell(cells: Cell[], column: number, cell: Cell): void {
  while (cells.length < column) cells.push(BLANK_CELL);
  if (cells[column]?.text === '') cells[column - 1] = BLANK_CELL;
  if (cells[column + 1]?.text === '') cells[column + 1] = BLANK_CELL;
  cells[column] = cell;
}
