import sum from 'lodash/sum';
import unzip from 'lodash/unzip';

import type { TableFigure } from '@/types/diagram';

import {
  createBox,
  createLabels,
  createNote,
  getCenter,
  LINE_HEIGHT,
  measureWidestText,
  NOTE_FONT_SIZE,
  PADDING,
  PREFERRED_WIDTH,
  type Band,
  type Label,
  type Shape,
} from './shapes';
import { wrapText, wrapToFit } from './wrap-text';

const MIN_CELL_PADDING = 7;
const MAX_CELL_PADDING = 16;
const ROW_PADDING = 5;
const INDEX_COLUMN_WIDTH = 24;

/** With both rows and columns highlighted, only their intersections get the strong colour. */
function getCellFill(
  { highlightRows, highlightColumns }: TableFigure,
  rowIndex: number,
  columnIndex: number,
): Band['color'] | undefined {
  if (rowIndex < 0) return 'surfaceSelected';
  const isInRow = highlightRows.includes(rowIndex);
  const isInColumn = highlightColumns.includes(columnIndex);
  if (!isInRow && !isInColumn) return undefined;
  const hasIntersections = highlightRows.length > 0 && highlightColumns.length > 0;
  return hasIntersections && isInRow !== isInColumn ? 'rewardSurface' : 'reward';
}

function drawTable(figure: TableFigure, columnCount: number): Shape[] {
  const { columns, hasIndexes, isCode } = figure;
  const headerRows = columns.length > 0 ? [columns] : [];
  const rows = [...headerRows, ...figure.rows].map((row) =>
    row.map((text) => wrapText(text, columnCount)),
  );
  const textWidths = unzip(rows).map((texts) => measureWidestText(texts));
  const freeWidth = PREFERRED_WIDTH - sum(textWidths) - (hasIndexes ? INDEX_COLUMN_WIDTH : 0);
  const fittingPadding = Math.floor(freeWidth / textWidths.length / 2);
  const padding = Math.max(MIN_CELL_PADDING, Math.min(MAX_CELL_PADDING, fittingPadding));
  const widths = textWidths.map((textWidth) => textWidth + 2 * padding);
  const heights = rows.map(
    (row) =>
      Math.max(...row.map((text) => text.split('\n').length)) * LINE_HEIGHT + 2 * ROW_PADDING,
  );
  const frame = { x: 0, y: 0, width: sum(widths), height: sum(heights) + 2 };

  const fills: Band[] = [];
  const dividers: Band[] = [];
  const labels: Label[] = [];
  for (const [index, height] of heights.entries()) {
    const rowIndex = index - headerRows.length;
    const y = sum(heights.slice(0, index)) + 1;
    if (index > 0) dividers.push({ ...frame, y, height: 1, color: 'divider' });
    if (hasIndexes && rowIndex >= 0) {
      labels.push(
        createNote(String(rowIndex), { x: -PADDING, y: y + height / 2 }, { anchor: 'end' }),
      );
    }
    for (const [columnIndex, width] of widths.entries()) {
      const cell = { x: sum(widths.slice(0, columnIndex)), y, width, height };
      const center = getCenter(cell);
      if (index === 0 && columnIndex > 0)
        dividers.push({ ...frame, x: cell.x, width: 1, color: 'divider' });
      if (index === 0 && hasIndexes)
        labels.push(createNote(String(columnIndex), { x: center.x, y: -13 }));

      const fill = getCellFill(figure, rowIndex, columnIndex);
      if (fill) fills.push({ ...cell, color: fill });
      const plainColor = isCode && rowIndex >= 0 ? 'syntax' : 'text';
      labels.push(
        ...createLabels(
          rows[index]?.[columnIndex] ?? '',
          hasIndexes ? center : { x: cell.x + padding, y: center.y },
          {
            anchor: hasIndexes ? 'middle' : 'start',
            color: fill === 'reward' ? 'onAccent' : plainColor,
            fontSize: rowIndex < 0 ? NOTE_FONT_SIZE : undefined,
          },
        ),
      );
    }
  }
  return [{ ...createBox(frame, 'code'), bands: [...fills, ...dividers] }, ...labels];
}

export function layOutTable(figure: TableFigure): Shape[] {
  return wrapToFit((columnCount) => drawTable(figure, columnCount));
}
