import { splitColumns } from './cells';
import { TAB_COLUMN_COUNT } from './screen-buffer';

/** Everything at which a phone's text layout starts a new line. */
const LINE_BREAK = /\r\n|[\n-\r\x85\u2028\u2029]/;

export interface TextRow {
  text: string;
  columnCount: number;
}

function splitLine(line: string, maxColumnCount: number): TextRow[] {
  let row = { text: '', columnCount: 0 };
  const rows = [row];
  splitColumns(line).forEach((text) => {
    if (row.columnCount >= maxColumnCount && text !== '') {
      row = { text: '', columnCount: 0 };
      rows.push(row);
    }
    const columnCount = text === '\t' ? TAB_COLUMN_COUNT - (row.columnCount % TAB_COLUMN_COUNT) : 1;
    row.text += text === '\t' ? ' '.repeat(columnCount) : text;
    row.columnCount += columnCount;
  });
  return rows;
}

/** Splits plain text into rows, with tabs expanded and lines wrapped at `maxColumnCount`. */
export function splitTextRows(text: string, maxColumnCount: number): TextRow[] {
  return text.split(LINE_BREAK).flatMap((line) => splitLine(line, maxColumnCount));
}
