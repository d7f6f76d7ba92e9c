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

/** Outside Latin, Greek, Cyrillic, box drawing and block elements. */
const IRREGULAR_CHARACTER = /[^ -~\u00a0-\u02ff\u0370-\u0482\u2500-\u259f]/;
/** A code point with its combining marks, variation selectors, skin tone and joined emoji. */
const GRAPHEME =
  /[^](?:[\u0300-\u036f\u20d0-\u20ff\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

/** True when each UTF-16 unit of `text` is a printable character of one column. */
export function isSingleWidthText(text: string): boolean {
  return !IRREGULAR_CHARACTER.test(text);
}

/** Returns the text of each column that `text` takes. */
export function splitColumns(text: string): string[] {
  if (isSingleWidthText(text)) return text.split('');
  return (text.match(GRAPHEME) ?? []).flatMap((grapheme) =>
    eastAsianWidth(grapheme.codePointAt(0) ?? 0) === 2 ? [grapheme, ''] : grapheme,
  );
}

export function splitCells(segments: Segment[]): Cell[] {
  return segments.flatMap(({ text, style }) =>
    splitColumns(text).map((cellText) => ({ text: cellText, style })),
  );
}

export function joinCells(cells: Cell[]): Segment[] {
  const segments: Segment[] = [];
  cells.forEach(({ text, style }) => {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.style === style) lastSegment.text += text;
    else segments.push({ text, style });
  });
  return segments;
}

/** Pads `cells` up to `column`, and blanks the other half of a double-width character there. */
export function setCell(cells: Cell[], column: number, cell: Cell): void {
  while (cells.length < column) cells.push(BLANK_CELL);
  if (cells[column]?.text === '') cells[column - 1] = BLANK_CELL;
  if (cells[column + 1]?.text === '') cells[column + 1] = BLANK_CELL;
  cells[column] = cell;
}
