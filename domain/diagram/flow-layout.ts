// Nodes are stacked and indented like their source lines, because two statements do not fit side
// by side on a phone. An edge that cannot run straight down takes a lane on the right.
import findLastIndex from 'lodash/findLastIndex';

import type { ColorName } from '@/constants/colors';
import type { FlowEdge, FlowFigure, FlowNode } from '@/types/diagram';
import type { Point, Rect } from '@/types/geometry';

import { routeLanes, type LaneEdge } from './route-lanes';
import {
  createArrow,
  createNote,
  createTextBox,
  getBottom,
  getCenter,
  getItem,
  getRight,
  measureText,
  measureTextBox,
  NOTE_FONT_SIZE,
  type Shape,
} from './shapes';
import { wrapText, wrapToFit } from './wrap-text';

const INDENT_WIDTH = 36;
/** From a node's left side to the edge that skips its block. */
const EXIT_OFFSET = 18;
const LABEL_MARGIN = 6;
const NODE_GAP = 18;
const LABELLED_NODE_GAP = 27;
/** Separates an incoming lane edge from an outgoing one on the same node. */
const PORT_OFFSET = 6;

/** `nextOffset` is from a node's left side to the edge that leads to the next node. */
const ROLE_STYLES = {
  statements: { tone: 'code', radius: 8, padding: 9, minWidth: 68, nextOffset: EXIT_OFFSET },
  condition: { tone: 'condition', radius: 16, padding: 12, minWidth: 108, nextOffset: 88 },
  keyword: { tone: 'value', radius: 16, padding: 12, minWidth: 72, nextOffset: 54 },
} as const;

type PlacedNode = FlowNode & Rect;

/** An edge that skips the rest of a keyword's block, as in `try`, has the left margin to itself. */
function isBlockEscape(
  { sourceIndex, targetIndex }: FlowEdge,
  { nodes, edges }: FlowFigure,
): boolean {
  const { depth } = getItem(nodes, targetIndex);
  const headerIndex = findLastIndex(nodes.slice(0, targetIndex), (node) => node.depth <= depth);
  return (
    headerIndex < sourceIndex &&
    sourceIndex < targetIndex &&
    nodes[headerIndex]?.role === 'keyword' &&
    getItem(nodes, sourceIndex).depth === depth + 1 &&
    !edges.some((edge) => edge.sourceIndex === targetIndex - 1 && edge.targetIndex === targetIndex)
  );
}

function placeNodes(figure: FlowFigure, columnCount: number): PlacedNode[] {
  const labelledGapIndexes = figure.edges
    .filter(({ label }) => label !== '')
    .map((edge) => (isBlockEscape(edge, figure) ? edge.targetIndex - 1 : edge.sourceIndex));
  let y = 0;
  return figure.nodes.map((node, index) => {
    const { padding, minWidth } = ROLE_STYLES[node.role];
    const text = wrapText(node.text, columnCount - 4 * node.depth, '  ');
    const { width, height } = measureTextBox(text, padding);
    const rect = { x: node.depth * INDENT_WIDTH, y, width: Math.max(width, minWidth), height };
    y += height + (labelledGapIndexes.includes(index) ? LABELLED_NODE_GAP : NODE_GAP);
    return { ...node, ...rect, text };
  });
}

/** Returns null if the edge goes up, or if a node is in its way. */
function routeDownwards(
  { sourceIndex, targetIndex }: FlowEdge,
  nodes: PlacedNode[],
): Point[] | null {
  if (targetIndex <= sourceIndex) return null;
  const source = getItem(nodes, sourceIndex);
  const target = getItem(nodes, targetIndex);
  const nodesBetween = nodes.slice(sourceIndex + 1, targetIndex);
  if (nodesBetween.some(({ depth }) => depth <= source.depth)) return null;

  const x =
    source.x + (nodesBetween.length === 0 ? ROLE_STYLES[source.role].nextOffset : EXIT_OFFSET);
  const start = { x, y: getBottom(source) };
  if (x > getRight(target) - 12) return null;
  if (x > target.x) return [start, { x, y: target.y }];
  const { y } = getCenter(target);
  return [start, { x, y }, { x: target.x, y }];
}

function routeBlockEscape({ sourceIndex, targetIndex }: FlowEdge, nodes: PlacedNode[]): Point[] {
  const source = getItem(nodes, sourceIndex);
  const target = getItem(nodes, targetIndex);
  const corner = { x: target.x + EXIT_OFFSET, y: getCenter(source).y };
  return [{ ...corner, x: source.x }, corner, { ...corner, y: target.y }];
}

function attachLaneEdges(edges: FlowEdge[], nodes: PlacedNode[]): (FlowEdge & LaneEdge)[] {
  function getPort(nodeIndex: number, isOutgoing: boolean): Point {
    const node = getItem(nodes, nodeIndex);
    const port = { x: getRight(node), y: getCenter(node).y };
    const outgoingEdge = edges.find(({ sourceIndex }) => sourceIndex === nodeIndex);
    if (!outgoingEdge || edges.every(({ targetIndex }) => targetIndex !== nodeIndex)) return port;
    const isOutgoingAbove = outgoingEdge.targetIndex < nodeIndex;
    return { ...port, y: port.y + (isOutgoing === isOutgoingAbove ? -PORT_OFFSET : PORT_OFFSET) };
  }
  return edges.map((edge) => ({
    ...edge,
    start: getPort(edge.sourceIndex, true),
    end: getPort(edge.targetIndex, false),
    labelWidth: measureText(edge.label, NOTE_FONT_SIZE) + 2 * LABEL_MARGIN,
  }));
}

function drawEdge({ label, isTaken, points }: FlowEdge & { points: Point[] }): Shape[] {
  const color: ColorName = isTaken ? 'successText' : 'textSecondary';
  const arrow = { ...createArrow(points, color), isDashed: isTaken === false };
  if (label === '') return [arrow];
  // An edge that starts leftwards has room for its label only at its end.
  const deltaX = getItem(points, 1).x - getItem(points, 0).x;
  const { x, y } = getItem(points, deltaX < 0 ? -1 : 0);
  const labelStart = { x: x + LABEL_MARGIN, y: deltaX === 0 ? y + 11 : y - 13 };
  return [arrow, createNote(label, labelStart, { anchor: 'start', color })];
}

function drawFlow(figure: FlowFigure, columnCount: number): Shape[] {
  const nodes = placeNodes(figure, columnCount);
  const directEdges: (FlowEdge & { points: Point[] })[] = [];
  const laneEdges: FlowEdge[] = [];
  for (const edge of figure.edges) {
    const points = isBlockEscape(edge, figure)
      ? routeBlockEscape(edge, nodes)
      : routeDownwards(edge, nodes);
    if (points) directEdges.push({ ...edge, points });
    else laneEdges.push(edge);
  }
  const edges = [...directEdges, ...routeLanes(attachLaneEdges(laneEdges, nodes), nodes)];
  return [
    ...nodes.flatMap((node) => {
      const { tone, radius } = ROLE_STYLES[node.role];
      return createTextBox(node.text, node, node.isSkipped ? 'dimmed' : tone, radius);
    }),
    // Taken edges come last, so that they cover the others in a shared lane.
    ...edges.filter(({ isTaken }) => !isTaken).flatMap(drawEdge),
    ...edges.filter(({ isTaken }) => isTaken).flatMap(drawEdge),
  ];
}

export function layOutFlow(figure: FlowFigure): Shape[] {
  return wrapToFit((columnCount) => drawFlow(figure, columnCount));
}
