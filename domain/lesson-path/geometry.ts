import clamp from 'lodash/clamp';
import range from 'lodash/range';

import type { Point, Size } from '@/types/geometry';

export type PathSide = 'left' | 'right';

/** Where the path crosses the edge between two rows. Both rows share it, whatever their heights. */
export interface PathJoint {
  side: PathSide;
  /** From 0 (the outer edge of the side's lane) to 1 (its inner edge). */
  inset: number;
  /** Whether `inset` is decreasing, constant or increasing. */
  direction: -1 | 0 | 1;
}

/** The part of the path in one row. */
export interface PathSegment {
  entry: PathJoint;
  exit: PathJoint;
}

export const MAX_PATH_COLUMN_WIDTH = 600;

const LANE_MARGIN = 64;
const MIN_LANE_WIDTH = 20;
const MAX_LANE_WIDTH = 72;
/** The width that margins, a marker and its label need beside the lane. */
const RESERVED_WIDTH = 340;
/** Limits the vertical distance from a joint to its control point, to keep tall rows in the lane. */
const MAX_HANDLE_LENGTH = 56;
/** The change of `inset` per point of height at a slanted joint, which approximates a sine wave. */
const JOINT_SLOPE = 0.01;
const BEZIER_STEP_COUNT = 48;
const DOT_SPACING = 20;
const POINTS_PER_DOT = 4;
const CHECKER_SIZE = 40;

function calculateLaneX(side: PathSide, inset: number, width: number): number {
  const columnWidth = Math.min(width, MAX_PATH_COLUMN_WIDTH);
  const laneWidth = clamp(columnWidth - RESERVED_WIDTH, MIN_LANE_WIDTH, MAX_LANE_WIDTH);
  const edgeDistance = (width - columnWidth) / 2 + LANE_MARGIN + inset * laneWidth;
  return side === 'left' ? edgeDistance : width - edgeDistance;
}

/** One coordinate of a cubic Bézier curve with the control values `a` to `d`. */
function createCubic(a: number, b: number, c: number, d: number): (t: number) => number {
  return (t) => {
    const u = 1 - t;
    return u * u * u * a + 3 * u * u * t * b + 3 * u * t * t * c + t * t * t * d;
  };
}

/** The segment as a cubic Bézier curve, for `t` from 0 to 1. */
function createCurve({ entry, exit }: PathSegment, { width, height }: Size): (t: number) => Point {
  const handleLength = entry.side === exit.side ? Math.min(height / 3, MAX_HANDLE_LENGTH) : height;
  const handleInset = handleLength * JOINT_SLOPE;
  const getX = createCubic(
    calculateLaneX(entry.side, entry.inset, width),
    calculateLaneX(entry.side, entry.inset + entry.direction * handleInset, width),
    calculateLaneX(exit.side, exit.inset - exit.direction * handleInset, width),
    calculateLaneX(exit.side, exit.inset, width),
  );
  const getY = createCubic(0, handleLength, height - handleLength, height);
  return (t) => ({ x: getX(t), y: getY(t) });
}

/** The path's `x` at half of the row's height, where the marker is centred. */
export function calculateMarkerX(segment: PathSegment, size: Size): number {
  return createCurve(segment, size)(0.5).x;
}

/** Equidistant points from entry to exit, spanning a whole number of dots. */
export function sampleSegment(segment: PathSegment, size: Size): Point[] {
  const getPoint = createCurve(segment, size);
  const stepLengths = range(BEZIER_STEP_COUNT).map((stepIndex) => {
    const start = getPoint(stepIndex / BEZIER_STEP_COUNT);
    const end = getPoint((stepIndex + 1) / BEZIER_STEP_COUNT);
    return Math.hypot(end.x - start.x, end.y - start.y);
  });
  const totalLength = stepLengths.reduce((sum, length) => sum + length);
  const intervalCount = Math.max(1, Math.round(totalLength / DOT_SPACING)) * POINTS_PER_DOT;
  const spacing = totalLength / intervalCount;

  const points: Point[] = [];
  let stepStart = 0;
  stepLengths.forEach((stepLength, stepIndex) => {
    while (points.length < intervalCount && points.length * spacing < stepStart + stepLength) {
      const stepFraction = (points.length * spacing - stepStart) / stepLength;
      points.push(getPoint((stepIndex + stepFraction) / BEZIER_STEP_COUNT));
    }
    stepStart += stepLength;
  });
  return [...points, getPoint(1)];
}

function formatPoints(points: Point[], fraction: number): string[] {
  'worklet';
  const pointCount = fraction > 0 ? Math.floor(fraction * (points.length - 1)) + 1 : 0;
  return points
    .slice(0, pointCount)
    .map(({ x, y }) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`);
}

/** SVG path data for a line through the first `fraction` of `points`. */
export function createLineData(points: Point[], fraction: number): string {
  'worklet';
  return formatPoints(points, fraction)
    .map((point, index) => `${index === 0 ? 'M' : 'L'}${point}`)
    .join('');
}

/** SVG path data for round-capped dots on that line, half a spacing clear of each row edge. */
export function createDotData(points: Point[], fraction: number): string {
  'worklet';
  return formatPoints(points, fraction)
    .filter((_point, index) => index % POINTS_PER_DOT === POINTS_PER_DOT / 2)
    .map((point) => `M${point}h0.1`)
    .join('');
}

/** SVG path data for alternate squares. The row count is even, so stacked patterns alternate too. */
export function createCheckerData({ width, height }: Size): string {
  const rowCount = 2 * Math.max(1, Math.round(height / (2 * CHECKER_SIZE)));
  const rowHeight = height / rowCount;
  return range(rowCount)
    .flatMap((rowIndex) =>
      range((rowIndex % 2) * CHECKER_SIZE, width, 2 * CHECKER_SIZE).map(
        (x) => `M${x} ${rowIndex * rowHeight}h${CHECKER_SIZE}v${rowHeight}H${x}z`,
      ),
    )
    .join('');
}
