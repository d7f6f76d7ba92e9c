import type { Size } from '@/types/geometry';

import { sampleSegment, type PathSegment } from './geometry';

/** Parallel arrays with one entry for each equidistant point of a movement. */
export interface CursorKeyframes {
  /** A row's index plus the fraction of its segment that has been passed. */
  positions: number[];
  xValues: number[];
  yValues: number[];
}

/** The fraction of a segment that precedes its marker. */
export const MARKER_FRACTION = 0.5;

/** The movement from the marker of the first of `rows`, at `startIndex`, to that of the last. */
export function createCursorKeyframes(
  startIndex: number,
  rows: { segment: PathSegment; size: Size }[],
): CursorKeyframes {
  const keyframes: CursorKeyframes = { positions: [], xValues: [], yValues: [] };
  let rowTop = 0;
  rows.forEach(({ segment, size }, rowOffset) => {
    const points = sampleSegment(segment, size);
    points.forEach(({ x, y }, pointIndex) => {
      const offset = rowOffset + pointIndex / (points.length - 1);
      if (offset < MARKER_FRACTION || offset > rows.length - 1 + MARKER_FRACTION) return;
      // A row's first point repeats the previous row's last.
      if (pointIndex === 0) return;
      keyframes.positions.push(startIndex + offset);
      keyframes.xValues.push(x);
      keyframes.yValues.push(rowTop + y);
    });
    rowTop += size.height;
  });
  return keyframes;
}
