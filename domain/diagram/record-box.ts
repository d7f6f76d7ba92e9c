// A box with a title above rows of keys and values: an object, or a frame of the call stack.
import type { FigureEntry } from '@/types/diagram';
import type { Point, Rect, Size } from '@/types/geometry';

import {
  createBox,
  createLabel,
  createNote,
  getRight,
  measureText,
  measureWidestText,
  NOTE_FONT_SIZE,
  type Band,
  type Shape,
} from './shapes';

const TITLE_HEIGHT = 24;
const ROW_HEIGHT = 26;
const INSET = 10;
const DOT_SIZE = 10;

function measureKeyColumn(entries: FigureEntry[]): number {
  const width = measureWidestText(
    entries.map(({ key }) => key),
    NOTE_FONT_SIZE,
  );
  return width === 0 ? 0 : width + INSET;
}

export function measureRecord(title: string, entries: FigureEntry[]): Size {
  const valueWidth = Math.max(2 * DOT_SIZE, measureWidestText(entries.map(({ text }) => text)));
  const titleWidth = measureText(title, NOTE_FONT_SIZE);
  return {
    width: Math.max(titleWidth, measureKeyColumn(entries) + valueWidth) + 2 * INSET,
    height: TITLE_HEIGHT + entries.length * ROW_HEIGHT + 2,
  };
}

/** The centre of the dot from which an entry's arrow starts. */
export function getReferencePoint(rect: Rect, entryIndex: number): Point {
  return {
    x: getRight(rect) - INSET - DOT_SIZE,
    y: rect.y + TITLE_HEIGHT + (entryIndex + 0.5) * ROW_HEIGHT,
  };
}

export function drawRecord(title: string, entries: FigureEntry[], rect: Rect): Shape[] {
  const { width } = rect;
  const keyX = rect.x + INSET;
  const valueX = keyX + measureKeyColumn(entries);
  const bands: Band[] = [{ x: 0, y: 0, width, height: TITLE_HEIGHT, color: 'surfaceSelected' }];
  const titleStart = { x: keyX, y: rect.y + TITLE_HEIGHT / 2 + 1 };
  const shapes: Shape[] = [createNote(title, titleStart, { anchor: 'start', color: 'text' })];

  for (const [index, { key, text, targetIndex, isHighlighted }] of entries.entries()) {
    const row = { x: 0, y: TITLE_HEIGHT + index * ROW_HEIGHT, width };
    if (isHighlighted) bands.push({ ...row, height: ROW_HEIGHT, color: 'reward' });
    else if (index > 0) bands.push({ ...row, height: 1, color: 'divider' });

    const { x, y } = getReferencePoint(rect, index);
    const keyColor = isHighlighted ? 'onAccent' : 'textSecondary';
    const color = isHighlighted ? 'onAccent' : 'syntax';
    if (key) shapes.push(createNote(key, { x: keyX, y }, { anchor: 'start', color: keyColor }));
    if (targetIndex === undefined) {
      shapes.push(createLabel(text, { x: valueX, y }, { anchor: 'start', color }));
    } else {
      const dot = { x: x - DOT_SIZE / 2, y: y - DOT_SIZE / 2, width: DOT_SIZE, height: DOT_SIZE };
      shapes.push({
        ...createBox(dot, 'name'),
        fill: 'link',
        stroke: isHighlighted ? 'onAccent' : 'link',
      });
    }
  }
  return [{ ...createBox(rect, 'code'), bands }, ...shapes];
}
