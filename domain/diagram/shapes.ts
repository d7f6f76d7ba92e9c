import type { ColorName } from '@/constants/colors';
import { CHARACTER_WIDTH_RATIO, countWidestLineColumns } from '@/domain/syntax/columns';
import type { Point, Rect, Size } from '@/types/geometry';

/** Lengths are in points at scale 1. All text is monospace, so its width needs no measuring. */
export const FONT_SIZE = 14;
export const NOTE_FONT_SIZE = 13;
export const LINE_HEIGHT = 19;
export const PADDING = 8;
/** The width that fits a 320 pt screen at the smallest scale. */
export const MAX_WIDTH = 312;
/** The width that fits a 320 pt screen at scale 1. Optional padding stops here. */
export const PREFERRED_WIDTH = 264;

/** A fill that its box clips. Its position is relative to the box. */
export interface Band extends Rect {
  color: ColorName;
}

export interface Box extends Rect {
  kind: 'box';
  fill: ColorName;
  stroke: ColorName;
  radius: number;
  bands: Band[];
}

export interface Label extends Rect {
  kind: 'label';
  text: string;
  fontSize: number;
  /** `syntax` colours the text as Python. */
  color: ColorName | 'syntax';
}

export interface Connector {
  kind: 'connector';
  points: Point[];
  color: ColorName;
  hasArrowhead: boolean;
  isDashed?: boolean;
}

export type Shape = Box | Label | Connector;

const TONES = {
  value: { fill: 'surfaceSelected', stroke: 'outline', text: 'text' },
  code: { fill: 'codeBackground', stroke: 'outline', text: 'syntax' },
  condition: { fill: 'rewardSurface', stroke: 'outline', text: 'syntax' },
  name: { fill: 'primary', stroke: 'onAccent', text: 'onAccent' },
  highlighted: { fill: 'reward', stroke: 'onAccent', text: 'onAccent' },
  dimmed: { fill: 'surface', stroke: 'divider', text: 'textSecondary' },
} as const;

export type Tone = keyof typeof TONES;

export function measureText(text: string, fontSize = FONT_SIZE): number {
  return Math.ceil(countWidestLineColumns(text) * CHARACTER_WIDTH_RATIO * fontSize);
}

export function measureWidestText(texts: string[], fontSize = FONT_SIZE): number {
  return measureText(texts.join('\n'), fontSize);
}

export function measureTextBox(text: string, padding = PADDING): Size {
  return {
    width: measureText(text) + 2 * padding,
    height: text.split('\n').length * LINE_HEIGHT + 13,
  };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getRight({ x, width }: Rect): number {
  return x + width;
}

export function getBottom({ y, height }: Rect): number {
  return y + height;
}

export function getItem<Item>(items: Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`No index ${index} in ${items.length} items`);
  return item;
}

const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

interface LabelOptions extends Partial<Pick<Label, 'color' | 'fontSize'>> {
  anchor?: keyof typeof ANCHOR_RATIOS;
}

/** One line of text, centred vertically on `y`. */
export function createLabel(
  text: string,
  { x, y }: Point,
  { anchor = 'middle', color = 'text', fontSize = FONT_SIZE }: LabelOptions = {},
): Label {
  const width = measureText(text, fontSize);
  const origin = { x: x - width * ANCHOR_RATIOS[anchor], y: y - LINE_HEIGHT / 2 };
  return { kind: 'label', text, fontSize, color, ...origin, width, height: LINE_HEIGHT };
}

/** A smaller, secondary label. */
export function createNote(text: string, point: Point, options?: LabelOptions): Label {
  return createLabel(text, point, { color: 'textSecondary', fontSize: NOTE_FONT_SIZE, ...options });
}

/** One label for each line of `text`, together centred vertically on `y`. */
export function createLabels(text: string, { x, y }: Point, options?: LabelOptions): Label[] {
  const lines = text.split('\n');
  return lines.map((line, index) =>
    createLabel(line, { x, y: y + (index - (lines.length - 1) / 2) * LINE_HEIGHT }, options),
  );
}

export function createBox({ x, y, width, height }: Rect, tone: Tone, radius = 8): Box {
  const { fill, stroke } = TONES[tone];
  return { kind: 'box', x, y, width, height, fill, stroke, radius, bands: [] };
}

/** A box with a centred block of left-aligned lines. */
export function createTextBox(text: string, rect: Rect, tone: Tone, radius?: number): Shape[] {
  const { x, y } = getCenter(rect);
  const start = { x: x - measureText(text) / 2, y };
  return [
    createBox(rect, tone, radius),
    ...createLabels(text, start, { anchor: 'start', color: TONES[tone].text }),
  ];
}

export function createLine(points: Point[], color: ColorName = 'textSecondary'): Connector {
  return { kind: 'connector', points, color, hasArrowhead: false };
}

export function createArrow(points: Point[], color: ColorName = 'link'): Connector {
  return { ...createLine(points, color), hasArrowhead: true };
}

export function getBounds(shapes: Shape[]): Rect {
  const corners = shapes.flatMap((shape) =>
    shape.kind === 'connector'
      ? shape.points
      : [shape, { x: getRight(shape), y: getBottom(shape) }],
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Translates `shapes` so that the top left corner of their bounds is at `origin`. */
export function moveShapes(shapes: Shape[], origin: Point): Shape[] {
  const bounds = getBounds(shapes);
  function translatePoint({ x, y }: Point): Point {
    return { x: x - bounds.x + origin.x, y: y - bounds.y + origin.y };
  }
  return shapes.map((shape) =>
    shape.kind === 'connector'
      ? { ...shape, points: shape.points.map(translatePoint) }
      : { ...shape, ...translatePoint(shape) },
  );
}
