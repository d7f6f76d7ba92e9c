import type { GraphFigure } from '@/types/diagram';
import type { Point, Rect } from '@/types/geometry';

import {
  createArrow,
  createLine,
  createTextBox,
  getCenter,
  getItem,
  MAX_WIDTH,
  measureTextBox,
  type Shape,
} from './shapes';

const ROW_PITCH = 62;
const MIN_NODE_WIDTH = 36;
const MIN_NODE_GAP = 16;
const MAX_NODE_GAP = 56;

/** The point at which the line from the centre of `rect` to `target` leaves `rect`. */
function getExitPoint(rect: Rect, target: Point): Point {
  const { x, y } = getCenter(rect);
  const ratio = Math.min(
    rect.width / 2 / Math.abs(target.x - x),
    rect.height / 2 / Math.abs(target.y - y),
  );
  return { x: x + (target.x - x) * ratio, y: y + (target.y - y) * ratio };
}

export function layOutGraph({ nodes, edges }: GraphFigure): Shape[] {
  const hasDirectedEdge = edges.some(({ isDirected }) => isDirected);
  const rects = nodes.map((node) => {
    const row = nodes.filter(({ rowIndex }) => rowIndex === node.rowIndex);
    const width = Math.max(MIN_NODE_WIDTH, ...row.map(({ text }) => measureTextBox(text).width));
    const fittingGap = Math.floor((MAX_WIDTH - row.length * width) / Math.max(1, row.length - 1));
    const pitch = width + Math.max(MIN_NODE_GAP, Math.min(MAX_NODE_GAP, fittingGap));
    const x = (row.indexOf(node) - (row.length - 1) / 2) * pitch - width / 2;
    return { ...measureTextBox(node.text), x, y: node.rowIndex * ROW_PITCH, width };
  });
  return [
    ...nodes.flatMap(({ text, isHighlighted }, index) =>
      createTextBox(text, getItem(rects, index), isHighlighted ? 'highlighted' : 'value'),
    ),
    ...edges.flatMap(({ sourceIndex, targetIndex, isDirected }) => {
      const source = getItem(rects, sourceIndex);
      const target = getItem(rects, targetIndex);
      const points = [
        getExitPoint(source, getCenter(target)),
        getExitPoint(target, getCenter(source)),
      ];
      if (!hasDirectedEdge) return createLine(points);
      const routes = isDirected ? [points] : [points, [...points].reverse()];
      return routes.map((route) => createArrow(route, 'textSecondary'));
    }),
  ];
}
