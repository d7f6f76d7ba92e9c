import type { FigureObject, ObjectsFigure } from '@/types/diagram';
import type { Rect } from '@/types/geometry';

import { drawRecord, getReferencePoint, measureRecord } from './record-box';
import { routeLanes, type LaneEdge } from './route-lanes';
import {
  createArrow,
  createTextBox,
  getBounds,
  getItem,
  getRight,
  MAX_WIDTH,
  measureTextBox,
  type Shape,
} from './shapes';

const NAME_PITCH = 38;
const NAME_ARROW_LENGTH = 34;
const ARROWHEAD_PITCH = 11;
const TITLE_CENTER_Y = 14;
const OBJECT_GAP = 12;
const LINKED_OBJECT_GAP = 20;

/** Names point at the title of an object with keys, so that they do not seem to mean one entry. */
function getNameOffset({ entries }: FigureObject, objectHeight: number): number {
  return entries.some(({ key }) => key !== '') ? TITLE_CENTER_Y : objectHeight / 2;
}

function drawNames(object: FigureObject, objectRect: Rect): Shape[] {
  const { names } = object;
  const centerY = objectRect.y + getNameOffset(object, objectRect.height);
  return names.flatMap(({ text, isHighlighted }, index) => {
    const offset = index - (names.length - 1) / 2;
    const size = measureTextBox(text, 11);
    const start = { x: -NAME_ARROW_LENGTH, y: centerY + offset * NAME_PITCH };
    const end = { x: 0, y: centerY + offset * ARROWHEAD_PITCH };
    const rect = { ...size, x: start.x - size.width, y: start.y - size.height / 2 };
    return [
      ...createTextBox(text, rect, isHighlighted ? 'highlighted' : 'name', size.height / 2),
      createArrow([start, end]),
    ];
  });
}

function isLinkedToNext({ entries }: FigureObject, objectIndex: number): boolean {
  return entries.at(-1)?.targetIndex === objectIndex + 1;
}

function placeObjects(objects: FigureObject[]): Rect[] {
  const sizes = objects.map(({ typeName, entries }) => measureRecord(typeName, entries));
  const width = Math.max(...sizes.map((size) => size.width));
  let objectTop = 0;
  let nameTop = -Infinity;
  return objects.map((object, index) => {
    const { height } = getItem(sizes, index);
    const nameOffset = getNameOffset(object, height);
    const namesHeight = object.names.length * NAME_PITCH;
    const y = Math.max(objectTop, nameTop + namesHeight / 2 - nameOffset);
    nameTop = y + nameOffset + namesHeight / 2;
    objectTop = y + height + (isLinkedToNext(object, index) ? LINKED_OBJECT_GAP : OBJECT_GAP);
    return { x: 0, y, width, height };
  });
}

function drawObjects(objects: FigureObject[]): Shape[] {
  const rects = placeObjects(objects);
  const shapes: Shape[] = [];
  const laneEdges: LaneEdge[] = [];
  for (const [index, object] of objects.entries()) {
    const rect = getItem(rects, index);
    shapes.push(...drawRecord(object.typeName, object.entries, rect), ...drawNames(object, rect));
    for (const [entryIndex, { targetIndex }] of object.entries.entries()) {
      if (targetIndex === undefined) continue;
      const start = getReferencePoint(rect, entryIndex);
      const target = getItem(rects, targetIndex);
      if (entryIndex === object.entries.length - 1 && isLinkedToNext(object, index)) {
        shapes.push(createArrow([start, { x: start.x, y: target.y }]));
      } else {
        laneEdges.push({ start, end: { x: getRight(target), y: target.y + TITLE_CENTER_Y } });
      }
    }
  }
  return [...shapes, ...routeLanes(laneEdges, rects).map(({ points }) => createArrow(points))];
}

function collapseObject(object: FigureObject): FigureObject {
  const { text } = object;
  return text === undefined ? object : { ...object, entries: [{ key: '', text }] };
}

/** Flat collections take one line each if they all fit and no item is highlighted. */
export function layOutObjects({ objects }: ObjectsFigure): Shape[] {
  const hasHighlightedItem = objects.some(
    ({ text, entries }) => text !== undefined && entries.some((entry) => entry.isHighlighted),
  );
  const collapsedShapes = drawObjects(objects.map(collapseObject));
  if (!hasHighlightedItem && getBounds(collapsedShapes).width <= MAX_WIDTH) return collapsedShapes;
  return drawObjects(
    objects.map((object) => (object.entries.length === 0 ? collapseObject(object) : object)),
  );
}
