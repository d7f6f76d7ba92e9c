import times from 'lodash/times';
import Papa from 'papaparse';

import { countColumns } from '@/domain/syntax/columns';
import type { FileContent } from '@/types/python';

import { decodePages, type Page } from './file-text';

export const MAX_TABLE_COLUMNS = 30;
const MAX_COLUMN_LENGTH = 40;
const DELIMITERS = ['\t', ';', '|', ','];
/** Excel's "sep=;" line, and titles, would mislead the detection of the delimiter. */
const LINES_BEFORE_TABLE = /^(?:sep=.\r?\n)?(?:[^\t;|,\n]*\n)*/;
const NUMBER = /^[-+−(\s$€£]*\d+(?:[.,'\s]\d{3})*(?:[.,]\d+)?\s*[-)%$€£]?$/;

export type TableRow = string[];

export interface TableColumn {
  characterCount: number;
  isNumeric: boolean;
}

export interface Table {
  /** The text of the rows above the header. */
  title: string;
  header: TableRow;
  rows: TableRow[];
  columns: TableColumn[];
  hasHiddenColumns: boolean;
}

function detectFormat(text: string): Papa.ParseResult<TableRow> {
  return Papa.parse<TableRow>(text.replace(LINES_BEFORE_TABLE, ''), {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: 10,
  });
}

/** True when the first rows of `content` have the same number of cells, and more than one. */
export function isDelimited(content: FileContent): boolean {
  const [page] = decodePages(content);
  const { data, errors } = detectFormat(page?.value ?? '');
  return (
    errors.length === 0 && data.length > 1 && data.every((row) => row.length === data[0]?.length)
  );
}

function countFilledCells(row: TableRow): number {
  return row.filter((cell) => cell.trim() !== '').length;
}

/** The rows of a delimited file that are not empty, a page at a time. */
export function* readRowPages(content: FileContent): Generator<Page<TableRow[]>> {
  let delimiter: string | undefined;
  let unfinishedText = '';
  for (const { value, isLast } of decodePages(content)) {
    const text = (unfinishedText + value).replace(/\r\n?/g, '\n');
    delimiter ??= detectFormat(text).meta.delimiter;
    const rows: TableRow[] = [];
    const rowEndOffsets: number[] = [];
    Papa.parse<TableRow>(text, {
      delimiter,
      newline: '\n',
      step: ({ data, meta }) => {
        rows.push(data);
        rowEndOffsets.push(meta.cursor);
      },
    });
    // The next page may continue the last row, unless an unclosed quote has made it a page long.
    const lastRowOffset = rowEndOffsets[rows.length - 2];
    const isLastRowDeferred = !isLast && lastRowOffset !== undefined;
    unfinishedText = isLastRowDeferred ? text.slice(lastRowOffset) : '';
    if (isLastRowDeferred) rows.pop();
    yield { value: rows.filter((row) => countFilledCells(row) > 0), isLast };
  }
}

function measureColumn(heading: string, cells: string[]): TableColumn {
  const length = cells.reduce(
    (maximum, cell) => Math.max(maximum, countColumns(cell)),
    countColumns(heading),
  );
  return {
    characterCount: Math.min(length, MAX_COLUMN_LENGTH),
    isNumeric: cells.every((cell) => cell === '' || NUMBER.test(cell)),
  };
}

/** The header is the first row that has several filled cells. */
export function createTable(allRows: TableRow[]): Table {
  const headerIndex = Math.max(
    0,
    allRows.slice(0, 10).findIndex((row) => countFilledCells(row) > 1),
  );
  const [header = [], ...rows] = allRows.slice(headerIndex);
  const columnCount = rows.reduce((maximum, row) => Math.max(maximum, row.length), header.length);
  return {
    title: allRows.slice(0, headerIndex).flat().filter(Boolean).join(' · '),
    header,
    rows,
    columns: times(Math.min(columnCount, MAX_TABLE_COLUMNS), (index) =>
      measureColumn(
        header[index] ?? '',
        rows.map((row) => row[index] ?? ''),
      ),
    ),
    hasHiddenColumns: columnCount > MAX_TABLE_COLUMNS,
  };
}
