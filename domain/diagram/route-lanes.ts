import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Point, Rect } from '@/types/geometry';

import { getBottom, getRight } from './shapes';

/** Leaves room for a corner and an arrowhead. */
const BOX_CLEARANCE = 18;
const LANE_GAP = 10;

export interface LaneEdge {
  start: Point;
  end: Point;
  /** The length that the first segment needs for its label. */
  labelWidth?: number;
}

/**
 * Routes each edge through a vertical lane to the right of `obstacles`. Edges with the same end
 * share a lane, and shorter lanes lie further in, so that nested edges do not cross.
 */
export function routeLanes<Edge extends LaneEdge>(
  edges: Edge[],
  obstacles: Rect[],
): (Edge & { points: Point[] })[] {
  const lanes = Object.values(groupBy(edges, ({ end }) => end.y)).map((laneEdges) => {
    const ys = laneEdges.flatMap(({ start, end }) => [start.y, end.y]);
    return { laneEdges, top: Math.min(...ys), bottom: Math.max(...ys), x: -Infinity };
  });
  for (const lane of sortBy(lanes, ({ top, bottom }) => bottom - top)) {
    lane.x = Math.max(
      ...lane.laneEdges.map(({ start, labelWidth = 0 }) => start.x + labelWidth),
      ...obstacles
        .filter((rect) => rect.y <= lane.bottom && getBottom(rect) >= lane.top)
        .map((rect) => getRight(rect) + BOX_CLEARANCE),
      ...lanes
        .filter(({ top, bottom }) => top <= lane.bottom && bottom >= lane.top)
        .map(({ x }) => x + LANE_GAP),
    );
  }
  return lanes.flatMap(({ laneEdges, x }) =>
    laneEdges.map((edge) => ({
      ...edge,
      points: [edge.start, { x, y: edge.start.y }, { x, y: edge.end.y }, edge.end],
    })),
  );
}
