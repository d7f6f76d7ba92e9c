import type { Point, Size } from '@/types/geometry';

import type { Bounds } from './bounds';

const MARGIN = 12;
/** A small picture is enlarged up to this, so that a short line still looks short. */
const MAX_FIT_SCALE = 1.5;
/** In points. Thinner lines of a shrunken picture would fade away. */
export const MIN_STROKE_WIDTH = 0.7;

export interface Viewport {
  /** The visible part of the drawing, in its pixels. */
  region: Bounds;
  /** Points per pixel of the drawing. */
  scale: number;
}

/** Enlarges a view about its centre by `zoom`, then moves it by `x` and `y` points. */
export interface Camera extends Point {
  zoom: number;
}

function getCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

function createViewport({ x, y }: Point, scale: number, size: Size): Viewport {
  const halfWidth = size.width / scale / 2;
  const halfHeight = size.height / scale / 2;
  const region = {
    minX: x - halfWidth,
    minY: y - halfHeight,
    maxX: x + halfWidth,
    maxY: y + halfHeight,
  };
  return { region, scale };
}

export function fitViewport(bounds: Bounds, size: Size): Viewport {
  const scale = Math.min(
    MAX_FIT_SCALE,
    Math.max(1, size.width - 2 * MARGIN) / (bounds.maxX - bounds.minX),
    Math.max(1, size.height - 2 * MARGIN) / (bounds.maxY - bounds.minY),
  );
  return createViewport(getCenter(bounds), scale, size);
}

export function applyCamera(fitted: Viewport, camera: Camera, size: Size): Viewport {
  const scale = fitted.scale * camera.zoom;
  const { x, y } = getCenter(fitted.region);
  return createViewport({ x: x - camera.x / scale, y: y - camera.y / scale }, scale, size);
}
