import type { CommandOfType } from '@/types/drawing';
import type { Point } from '@/types/geometry';

import { measureBounds, type Bounds } from './bounds';
import type { TurtleState } from './turtle-states';

const LINE_HEIGHT_EMS = 1.2;
const DESCENT_EMS = 0.25;
const TEXT_ALIGNMENTS = {
  left: { anchor: 'start', leftFraction: 0 },
  center: { anchor: 'middle', leftFraction: 0.5 },
  right: { anchor: 'end', leftFraction: 1 },
} as const;

export interface PathElement {
  type: 'path';
  pathData: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export interface TextElement extends Point, Pick<CommandOfType<'text'>, 'text' | 'color' | 'font'> {
  type: 'text';
  anchor: 'start' | 'middle' | 'end';
}

export type DrawingElement = PathElement | TextElement;

/** The SVG elements of one stroke, fill, text, stamp or turtle. */
export interface Figure {
  elements: DrawingElement[];
  bounds: Bounds;
  pointCount: number;
}

export interface KeyedFigure extends Figure {
  /** Unique in a frame. A figure reuses the views of the previous frame's figure with this key. */
  key: string;
}

function formatPolygon(points: [x: number, y: number][]): string {
  if (points.length === 0) return '';
  const round = (value: number): number => Math.round(value * 100) / 100;
  return `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join('L')}Z`;
}

export function createFillFigure({ points, color }: CommandOfType<'fill'>): Figure {
  const pathData = formatPolygon(points);
  return {
    elements: [{ type: 'path', pathData, fill: color, stroke: 'none', strokeWidth: 0 }],
    bounds: measureBounds(points),
    pointCount: points.length,
  };
}

/** The bottom edge of the last line is at `position`, as in Tk. */
export function createTextFigure(command: CommandOfType<'text'>, { x, y }: Point): Figure {
  const { color, font, width } = command;
  const { anchor, leftFraction } = TEXT_ALIGNMENTS[command.align];
  const lines = command.text.split('\n');
  const lineHeight = font.size * LINE_HEIGHT_EMS;
  const top = y - lines.length * lineHeight;
  const left = x - width * leftFraction;
  return {
    elements: lines.map((text, index) => {
      const baseline = Math.round(top + (index + 1) * lineHeight - font.size * DESCENT_EMS);
      return { type: 'text', text, x, y: baseline, anchor, color, font };
    }),
    bounds: measureBounds(
      [
        [left, top],
        [left + width, y],
      ],
      font.size / 2,
    ),
    pointCount: command.text.length,
  };
}

export function createTurtleFigure(turtle: TurtleState): KeyedFigure {
  const { id, x, y, heading, shape, radius, colors } = turtle;
  const cosine = Math.cos((heading * Math.PI) / 180);
  const sine = Math.sin((heading * Math.PI) / 180);
  return {
    key: `turtle${id}`,
    elements: shape.polygons.map(({ points, fill, outline }) => ({
      type: 'path',
      pathData: formatPolygon(
        points.map(([ahead, right]) => [
          x + ahead * cosine + right * sine,
          y - ahead * sine + right * cosine,
        ]),
      ),
      fill: fill ?? colors.fill,
      stroke: outline ?? colors.outline,
      strokeWidth: shape.outlineWidth,
    })),
    bounds: measureBounds([[x, y]], radius),
    pointCount: shape.polygons.reduce((count, { points }) => count + points.length, 0),
  };
}
