import clamp from 'lodash/clamp';

import {
  appendText,
  BLANK_CELL,
  countCells,
  joinCells,
  setCell,
  splitCells,
  splitColumns,
  type Cell,
  type Segment,
} from './cells';
import type { CharacterStyle } from './character-style';

/** A longer line wraps to a further row, which bounds the size of each `Text` in the list. */
const MAX_ROW_COLUMN_COUNT = 1_000;
/** Cursor moves reach this many of the last rows; the earlier ones are scrollback. */
const SCREEN_ROW_COUNT = 100;
const SCREEN_COLUMN_COUNT = 200;
export const TAB_COLUMN_COUNT = 8;

export interface ConsoleRow {
  segments: Segment[];
  columnCount: number;
  /** True when the line continues on the next row. */
  isWrapped: boolean;
}

const EMPTY_ROW: ConsoleRow = { segments: [], columnCount: 0, isWrapped: false };

/** A terminal's rows and its zero-based cursor. */
export class ScreenBuffer {
  rowIndex = 0;
  column = 0;
  private readonly rows = [EMPTY_ROW];
  /** The rows overwritten since the last `getRows`, as cells that take constant time to replace. */
  private readonly editedRows = new Map<number, Cell[]>();
  /** A row that `getRows` has not returned yet, so that it may be extended without a copy. */
  private mutableRow: ConsoleRow | null = null;

  /** The index of the screen's top row. */
  get homeRowIndex(): number {
    return Math.max(0, this.rows.length - SCREEN_ROW_COUNT);
  }

  /** Returns a new array. Unchanged rows keep their identity, so they do not render again. */
  getRows(): ConsoleRow[] {
    this.editedRows.forEach((cells, index) => {
      const isWrapped = this.rows[index]?.isWrapped ?? false;
      this.rows[index] = { segments: joinCells(cells), columnCount: cells.length, isWrapped };
    });
    this.editedRows.clear();
    this.mutableRow = null;
    let rowCount = this.rows.length;
    while (rowCount > this.rowIndex && this.rows[rowCount - 1]?.segments.length === 0) rowCount--;
    return this.rows.slice(0, rowCount);
  }

  /** `text` must hold no control character. */
  writeText(text: string, style: CharacterStyle): void {
    const endColumn = this.column + countCells(text);
    // Most rows are written from left to right, so they are never split into cells.
    if (this.isPastRowEnd() && endColumn <= MAX_ROW_COLUMN_COUNT) {
      const row = this.getMutableRow();
      if (this.column > row.columnCount) {
        appendText(row.segments, ' '.repeat(this.column - row.columnCount), BLANK_CELL.style);
      }
      appendText(row.segments, text, style);
      row.columnCount = this.column = endColumn;
      return;
    }
    let cells = this.editCursorRow();
    splitColumns(text).forEach((cellText) => {
      if (this.column >= MAX_ROW_COLUMN_COUNT && cellText !== '') cells = this.wrapRow();
      setCell(cells, this.column++, { text: cellText, style });
    });
  }

  moveToNextLine(): void {
    this.column = 0;
    if (++this.rowIndex === this.rows.length) this.rows.push(EMPTY_ROW);
  }

  moveToNextTabStop(): void {
    const tabStop = this.column - (this.column % TAB_COLUMN_COUNT) + TAB_COLUMN_COUNT;
    this.column = Math.min(tabStop, MAX_ROW_COLUMN_COUNT);
  }

  /** Stops at the edges of the screen, so the cost does not depend on the distance. */
  moveCursor(rowIndex: number, column: number): void {
    this.rowIndex = clamp(rowIndex, this.homeRowIndex, this.homeRowIndex + SCREEN_ROW_COUNT - 1);
    this.column = clamp(column, 0, Math.max(this.column, SCREEN_COLUMN_COUNT - 1));
    while (this.rows.length <= this.rowIndex) this.rows.push(EMPTY_ROW);
  }

  eraseRowEnd(): void {
    if (this.isPastRowEnd()) return;
    const cells = this.editCursorRow();
    if (cells.length <= this.column) return;
    setCell(cells, this.column, BLANK_CELL);
    cells.length = this.column;
  }

  eraseRowStart(): void {
    const cells = this.editCursorRow();
    const endColumn = Math.min(this.column + 1, cells.length);
    for (let column = 0; column < endColumn; column++) setCell(cells, column, BLANK_CELL);
  }

  /** `endIndex` is exclusive. */
  eraseRows(startIndex: number, endIndex: number = this.rows.length): void {
    for (let index = startIndex; index < endIndex; index++) this.editedRows.delete(index);
    this.rows.fill(EMPTY_ROW, startIndex, endIndex);
  }

  /** Also moves the cursor home: the blank rows above it would fill a phone's small console. */
  clear(): void {
    this.editedRows.clear();
    this.rows.splice(0, this.rows.length, EMPTY_ROW);
    this.moveCursor(0, 0);
  }

  private getCursorRow(): ConsoleRow {
    return this.rows[this.rowIndex] ?? EMPTY_ROW;
  }

  private isPastRowEnd(): boolean {
    return !this.editedRows.has(this.rowIndex) && this.column >= this.getCursorRow().columnCount;
  }

  private getMutableRow(): ConsoleRow {
    const row = this.getCursorRow();
    if (row === this.mutableRow) return row;
    const { segments, columnCount, isWrapped } = row;
    this.mutableRow = { segments: segments.slice(), columnCount, isWrapped };
    this.rows[this.rowIndex] = this.mutableRow;
    return this.mutableRow;
  }

  private editCursorRow(): Cell[] {
    let cells = this.editedRows.get(this.rowIndex);
    if (!cells) {
      cells = splitCells(this.getCursorRow().segments);
      this.editedRows.set(this.rowIndex, cells);
    }
    return cells;
  }

  /** Returns the cells of the next row. */
  private wrapRow(): Cell[] {
    this.rows[this.rowIndex] = { ...EMPTY_ROW, isWrapped: true };
    this.moveToNextLine();
    return this.editCursorRow();
  }
}
