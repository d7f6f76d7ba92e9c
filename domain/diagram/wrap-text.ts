import { countColumns } from '@/domain/syntax/columns';

import { getBounds, MAX_WIDTH, type Shape } from './shapes';

const MAX_COLUMN_COUNT = 36;
const MIN_COLUMN_COUNT = 10;

/** A run without spaces, except inside a string literal, with the spaces before it. */
const WORD = / *(?:"[^"]*"|\S)+/g;

/** Breaks lines at spaces outside string literals. A continuation line starts with `indent`. */
export function wrapText(text: string, columnCount: number, indent = ''): string {
  const lines: string[] = [];
  for (const sourceLine of text.split('\n')) {
    let line = '';
    for (const word of sourceLine.match(WORD) ?? []) {
      if (line === '' || countColumns(line + word) <= columnCount) {
        line += word;
      } else {
        lines.push(line);
        line = indent + word.trimStart();
      }
    }
    lines.push(line);
  }
  return lines.join('\n');
}

/** Returns the layout with the longest lines that fits `MAX_WIDTH`, or else the narrowest. */
export function wrapToFit(layOut: (columnCount: number) => Shape[]): Shape[] {
  for (let columnCount = MAX_COLUMN_COUNT; columnCount > MIN_COLUMN_COUNT; columnCount--) {
    const shapes = layOut(columnCount);
    if (getBounds(shapes).width <= MAX_WIDTH) return shapes;
  }
  return layOut(MIN_COLUMN_COUNT);
}
