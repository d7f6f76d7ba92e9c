import type { Point } from '@/types/geometry';

import { getItem, type Connector } from './shapes';

const CORNER_RADIUS = 7;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_HALF_WIDTH = 5;

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function movePoint(start: Point, target: Point, distance: number): Point {
  const ratio = distance / getDistance(start, target);
  return { x: start.x + (target.x - start.x) * ratio, y: start.y + (target.y - start.y) * ratio };
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** SVG path data with rounded corners. An arrow's line stops at the base of its head. */
export function createLinePath({ points, hasArrowhead }: Connector): string {
  const corners = points.slice(1, -1).map((corner, index) => {
    const [entry, exit] = [getItem(points, index), getItem(points, index + 2)].map((neighbor) =>
      formatPoint(
        movePoint(corner, neighbor, Math.min(CORNER_RADIUS, getDistance(corner, neighbor) / 2)),
      ),
    );
    return `L${entry}Q${formatPoint(corner)} ${exit}`;
  });
  const end = movePoint(
    getItem(points, -1),
    getItem(points, -2),
    hasArrowhead ? ARROWHEAD_LENGTH : 0,
  );
  return `M${formatPoint(getItem(points, 0))}${corners.join('')}L${formatPoint(end)}`;
}

export function createArrowheadPath({ points }: Connector): string {
  const tip = getItem(points, -1);
  const base = movePoint(tip, getItem(points, -2), ARROWHEAD_LENGTH);
  const ratio = ARROWHEAD_HALF_WIDTH / ARROWHEAD_LENGTH;
  const corners = [ratio, -ratio].map((side) => ({
    x: base.x + (tip.y - base.y) * side,
    y: base.y - (tip.x - base.x) * side,
  }));
  return `M${[tip, ...corners].map(formatPoint).join('L')}Z`;
}
