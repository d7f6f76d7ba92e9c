import type { Rect } from '@/types/geometry';

import type { DiagramLayout } from './diagram-layout';
import { getBottom, getItem, getRight, MAX_WIDTH, type Connector } from './shapes';

/** About the height of a 320×568 screen below its header. */
const MAX_HEIGHT = 480;
/** A label's rectangle is taller than its glyphs by this much on each side. */
const LEADING = 3;

function isOverlapping(label: Rect, other: Rect): boolean {
  return (
    other.x < getRight(label) &&
    getRight(other) > label.x &&
    other.y < getBottom(label) - LEADING &&
    getBottom(other) > label.y + LEADING
  );
}

/** Empty rectangles, about one point apart, along the connector. */
function sampleConnector({ points }: Connector): Rect[] {
  return points.slice(1).flatMap((end, index) => {
    const { x, y } = getItem(points, index);
    const length = Math.ceil(Math.hypot(end.x - x, end.y - y));
    return Array.from({ length }, (_, step) => ({
      x: x + ((end.x - x) * step) / length,
      y: y + ((end.y - y) * step) / length,
      width: 0,
      height: 0,
    }));
  });
}

/** Returns the reasons why the layout is not legible on a 320 pt screen. */
export function checkLayout({ shapes, width, height }: DiagramLayout): string[] {
  const messages: string[] = [];
  if (width > MAX_WIDTH) messages.push(`width is ${Math.ceil(width)}; the maximum is ${MAX_WIDTH}`);
  if (height > MAX_HEIGHT)
    messages.push(`height is ${Math.ceil(height)}; the maximum is ${MAX_HEIGHT}`);

  const labels = shapes.filter((shape) => shape.kind === 'label');
  const linePoints = shapes.filter((shape) => shape.kind === 'connector').flatMap(sampleConnector);
  for (const [index, label] of labels.entries()) {
    const otherLabel = labels.slice(index + 1).find((other) => isOverlapping(label, other));
    if (otherLabel) messages.push(`label "${label.text}" overlaps label "${otherLabel.text}"`);
    if (linePoints.some((point) => isOverlapping(label, point))) {
      messages.push(`a line crosses label "${label.text}"`);
    }
  }
  return messages;
}
