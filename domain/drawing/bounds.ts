import type { Point } from '@/types/geometry';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function createEmptyBounds(): Bounds {
  return { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
}

/** Mutates `bounds`, because it runs for every segment of a drawing. */
export function extendBounds(bounds: Bounds, { x, y }: Point, radius = 0): void {
  if (x - radius < bounds.minX) bounds.minX = x - radius;
  if (x + radius > bounds.maxX) bounds.maxX = x + radius;
  if (y - radius < bounds.minY) bounds.minY = y - radius;
  if (y + radius > bounds.maxY) bounds.maxY = y + radius;
}

export function measureBounds(points: [x: number, y: number][], radius = 0): Bounds {
  const bounds = createEmptyBounds();
  for (const [x, y] of points) extendBounds(bounds, { x, y }, radius);
  return bounds;
}

export function uniteBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

/** Null when the two share no area. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const bounds = {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
  return bounds.minX < bounds.maxX && bounds.minY < bounds.maxY ? bounds : null;
}
