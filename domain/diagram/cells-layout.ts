import sum from 'lodash/sum';

import type { CellsFigure } from '@/types/diagram';
import type { Rect } from '@/types/geometry';

import {
  createArrow,
  createLabel,
  createLine,
  createNote,
  createTextBox,
  getBottom,
  getBounds,
  getCenter,
  getItem,
  getRight,
  LINE_HEIGHT,
  MAX_WIDTH,
  measureText,
  measureWidestText,
  NOTE_FONT_SIZE,
  PADDING,
  PREFERRED_WIDTH,
  type Shape,
} from './shapes';

const CELL_SIZE = 40;
const STACKED_CELL_HEIGHT = 32;
const CELL_GAP = 3;
const CELL_RADIUS = 6;
const MIN_CELL_PADDING = 5;
const POINTER_LENGTH = 18;
const BRACKET_DEPTH = 9;

function listIndexTexts({ indexes, cells }: CellsFigure, index: number): string[] {
  const positive = String(index);
  const negative = String(index - cells.length);
  return { positive: [positive], negative: [negative], both: [positive, negative], none: [] }[
    indexes
  ];
}

/** Equal widths where they fit. Otherwise each cell is as wide as its own text. */
function calculateCellWidths(figure: CellsFigure): number[] {
  const { cells } = figure;
  const minWidths = cells.map(({ text }, index) =>
    Math.max(
      measureText(text) + 2 * MIN_CELL_PADDING,
      measureWidestText(listIndexTexts(figure, index), NOTE_FONT_SIZE) + 1,
    ),
  );
  const widestWidth = Math.max(...minWidths);
  if ((widestWidth + CELL_GAP) * cells.length - CELL_GAP > MAX_WIDTH) return minWidths;
  // Wider cells keep the names of neighbouring pointers apart.
  const rowWidth = cells.some(({ pointers }) => pointers.length > 0) ? MAX_WIDTH : PREFERRED_WIDTH;
  const availableWidth = Math.floor((rowWidth + CELL_GAP) / cells.length) - CELL_GAP;
  const paddedWidth = Math.max(CELL_SIZE, widestWidth + PADDING);
  return cells.map(() => Math.max(widestWidth, Math.min(availableWidth, paddedWidth)));
}

function drawCells({ cells }: CellsFigure, rects: Rect[]): Shape[] {
  return cells.flatMap(({ text, emphasis }, index) =>
    createTextBox(text, getItem(rects, index), emphasis ?? 'value', CELL_RADIUS),
  );
}

/** A pointer whose name would touch an earlier name gets a longer arrow. */
function drawRowPointers({ cells }: CellsFigure, rects: Rect[], top: number): Shape[] {
  const shapes: Shape[] = [];
  const nameRects: Rect[] = [];
  for (const [index, { pointers }] of cells.entries()) {
    if (pointers.length === 0) continue;
    const { x } = getCenter(getItem(rects, index));
    const left = x - measureWidestText(pointers) / 2;
    const touchedRects = nameRects.filter((rect) => getRight(rect) + CELL_GAP >= left);
    const y = Math.max(top + POINTER_LENGTH, ...touchedRects.map(getBottom));
    const labels = pointers.map((name, lineIndex) =>
      createLabel(name, { x, y: y + (lineIndex + 0.5) * LINE_HEIGHT + 2 }, { color: 'link' }),
    );
    shapes.push(
      createArrow([
        { x, y },
        { x, y: top },
      ]),
      ...labels,
    );
    if (touchedRects.length === 0) nameRects.push(getBounds(labels));
  }
  return shapes;
}

function layOutRow(figure: CellsFigure): Shape[] {
  const widths = calculateCellWidths(figure);
  const rects = widths.map((width, index) => {
    const x = sum(widths.slice(0, index)) + index * CELL_GAP;
    return { x, y: 0, width, height: CELL_SIZE };
  });
  const indexLabels = rects.flatMap((rect, index) =>
    listIndexTexts(figure, index).map((text, lineIndex) =>
      createNote(text, { x: getCenter(rect).x, y: lineIndex === 0 ? -13 : CELL_SIZE + 13 }),
    ),
  );
  const shapes = [...drawCells(figure, rects), ...indexLabels];
  shapes.push(...drawRowPointers(figure, rects, getBottom(getBounds(shapes)) + CELL_GAP));
  if (!figure.selection) return shapes;

  const { label, firstIndex, lastIndex } = figure.selection;
  const left = getItem(rects, firstIndex).x + 1;
  const right = getRight(getItem(rects, lastIndex)) - 1;
  const top = getBottom(getBounds(shapes)) + 6;
  const bottom = top + BRACKET_DEPTH;
  const halfWidth = measureText(label) / 2;
  const x = Math.max(
    halfWidth,
    Math.min((left + right) / 2, getRight(getItem(rects, -1)) - halfWidth),
  );
  return [
    ...shapes,
    createLine(
      [
        { x: left, y: top },
        { x: left, y: bottom },
        { x: right, y: bottom },
        { x: right, y: top },
      ],
      'link',
    ),
    createLabel(label, { x, y: bottom + 15 }, { color: 'link' }),
  ];
}

function layOutColumn(figure: CellsFigure): Shape[] {
  const { cells, direction, selection } = figure;
  const width = Math.max(CELL_SIZE, measureWidestText(cells.map(({ text }) => text)) + 2 * PADDING);
  const rects = cells.map((_, index) => {
    const y = (direction === 'up' ? -index : index) * (STACKED_CELL_HEIGHT + CELL_GAP);
    return { x: 0, y, width, height: STACKED_CELL_HEIGHT };
  });
  const shapes = drawCells(figure, rects);
  const indexColumnWidth = measureText(String(-cells.length), NOTE_FONT_SIZE) + PADDING;
  for (const [index, { pointers }] of cells.entries()) {
    const { y } = getCenter(getItem(rects, index));
    for (const [columnIndex, text] of listIndexTexts(figure, index).reverse().entries()) {
      const x = -PADDING - columnIndex * indexColumnWidth;
      shapes.push(createNote(text, { x, y }, { anchor: 'end' }));
    }
    if (pointers.length === 0) continue;
    const x = width + CELL_GAP + POINTER_LENGTH;
    shapes.push(
      createArrow([
        { x, y },
        { x: width + CELL_GAP, y },
      ]),
      createLabel(pointers.join(', '), { x: x + 5, y }, { anchor: 'start', color: 'link' }),
    );
  }
  if (!selection) return shapes;

  const selectedRects = rects.slice(selection.firstIndex, selection.lastIndex + 1);
  const top = Math.min(...selectedRects.map(({ y }) => y)) + 1;
  const bottom = Math.max(...selectedRects.map(getBottom)) - 1;
  const left = getRight(getBounds(shapes)) + 6;
  const right = left + BRACKET_DEPTH;
  const labelStart = { x: right + PADDING, y: (top + bottom) / 2 };
  return [
    ...shapes,
    createLine(
      [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ],
      'link',
    ),
    createLabel(selection.label, labelStart, { anchor: 'start', color: 'link' }),
  ];
}

export function layOutCells(figure: CellsFigure): Shape[] {
  if (figure.cells.length === 0) {
    return createTextBox('empty', { x: 0, y: 0, width: 64, height: STACKED_CELL_HEIGHT }, 'dimmed');
  }
  return figure.direction === 'right' ? layOutRow(figure) : layOutColumn(figure);
}
