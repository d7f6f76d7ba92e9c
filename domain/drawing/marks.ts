import type { CommandOfType } from '@/types/drawing';
import type { Point } from '@/types/geometry';

import { createEmptyBounds, extendBounds } from './bounds';
import type { KeyedFigure } from './figures';

/** A figure that a turtle left on the canvas. */
export interface Mark extends KeyedFigure {
  kind: 'line' | 'dot' | 'fill' | 'stamp' | 'text';
  turtleId: number;
  /** Marks are stacked in the order of this command index. */
  orderIndex: number;
  /** The commands that drew it: one for each line or dot of a stroke, otherwise one in all. */
  commandIndexes: number[];
}

/** Collects consecutive lines or dots of one style into one path. */
export class StrokeBuilder {
  private readonly commandIndexes: number[] = [];
  private readonly bounds = createEmptyBounds();
  private kind: Mark['kind'] = 'line';
  private pathData = '';
  private end: Point | null = null;

  constructor(readonly style: CommandOfType<'stroke'>) {}

  get segmentCount(): number {
    return this.commandIndexes.length;
  }

  addLine(commandIndex: number, start: Point, end: Point): void {
    if (this.end?.x !== start.x || this.end.y !== start.y) this.startSubpath(start);
    this.pathData += `L${end.x} ${end.y}`;
    this.end = end;
    extendBounds(this.bounds, end, this.style.width / 2);
    this.commandIndexes.push(commandIndex);
  }

  /** A dot is the round caps of a very short line. */
  addDot(commandIndex: number, center: Point): void {
    this.kind = 'dot';
    this.startSubpath(center);
    this.pathData += 'l0.01 0';
    this.commandIndexes.push(commandIndex);
  }

  createMark(key = `${this.commandIndexes[0]}`): Mark {
    const { id, color, width } = this.style;
    const { kind, pathData, commandIndexes } = this;
    return {
      key,
      kind,
      turtleId: id,
      orderIndex: commandIndexes[0] ?? 0,
      commandIndexes: commandIndexes.slice(),
      elements: [{ type: 'path', pathData, fill: 'none', stroke: color, strokeWidth: width }],
      bounds: { ...this.bounds },
      pointCount: commandIndexes.length,
    };
  }

  private startSubpath(start: Point): void {
    this.pathData += `M${start.x} ${start.y}`;
    extendBounds(this.bounds, start, this.style.width / 2);
  }
}

/** Returns what `erasure` leaves of `mark`: the same object, the start of a stroke, or null. */
export function eraseFromMark(mark: Mark, erasure: CommandOfType<'erase'>): Mark | null {
  if (mark.turtleId !== erasure.id) return mark;
  if ((mark.commandIndexes[mark.commandIndexes.length - 1] ?? 0) < erasure.startIndex) return mark;
  const keptCount = mark.commandIndexes.findIndex(
    (index) => index >= erasure.startIndex && index < erasure.endIndex,
  );
  if (keptCount === -1) return mark;
  if (keptCount === 0) return null;
  const elements = mark.elements.map((element) => {
    if (element.type !== 'path') return element;
    const parts = element.pathData.split(/(?=l)/i, keptCount + 1);
    return { ...element, pathData: parts.join('') };
  });
  const commandIndexes = mark.commandIndexes.slice(0, keptCount);
  return { ...mark, elements, commandIndexes, pointCount: keptCount };
}
