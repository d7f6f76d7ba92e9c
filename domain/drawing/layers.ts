// A phone draws each Svg into one bitmap, and redraws all of it after any change. Marks are
// therefore split into layers: a small top one that changes often, and a few large ones below it.
import type { CommandOfType } from '@/types/drawing';

import { uniteBounds, type Bounds } from './bounds';
import { eraseFromMark, type Mark } from './marks';

/** Costs are in points of a path. */
const COST_PER_ELEMENT = 15;
const MAX_TOP_LAYER_COST = 1_000;
const FIRST_LAYER_CAPACITY = 4_000;
/** Keeps the largest drawing within 20 bitmaps. */
const CAPACITY_GROWTH = 1.25;

export interface Layer {
  marks: Mark[];
  /** May include the area of erased marks. */
  bounds: Bounds;
  cost: number;
  /** No mark was drawn by a later command. */
  lastCommandIndex: number;
}

function calculateCost(mark: Mark): number {
  return mark.pointCount + mark.elements.length * COST_PER_ELEMENT;
}

function createLayer(mark: Mark): Layer {
  const lastCommandIndex = Math.max(...mark.commandIndexes);
  return { marks: [mark], bounds: mark.bounds, cost: calculateCost(mark), lastCommandIndex };
}

function mergeLayers(lower: Layer, upper: Layer): Layer {
  return {
    marks: lower.marks.concat(upper.marks),
    bounds: uniteBounds(lower.bounds, upper.bounds),
    cost: lower.cost + upper.cost,
    lastCommandIndex: Math.max(lower.lastCommandIndex, upper.lastCommandIndex),
  };
}

/** Puts `mark` above all others. Unchanged layers keep their identity, here and below. */
export function appendMark(layers: Layer[], mark: Mark): Layer[] {
  const newLayer = createLayer(mark);
  const top = layers[layers.length - 1];
  if (top && top.cost < MAX_TOP_LAYER_COST)
    return layers.slice(0, -1).concat(mergeLayers(top, newLayer));
  const below = layers[layers.length - 2];
  const capacity = FIRST_LAYER_CAPACITY * CAPACITY_GROWTH ** (layers.length - 2);
  if (!top || !below || below.cost >= capacity) return layers.concat(newLayer);
  return layers.slice(0, -2).concat(mergeLayers(below, top), newLayer);
}

/** Puts `mark` where its `orderIndex` belongs. */
export function insertMark(layers: Layer[], mark: Mark): Layer[] {
  const isAbove = (other?: Mark): boolean =>
    other !== undefined && other.orderIndex >= mark.orderIndex;
  const target = layers.find(({ marks }) => isAbove(marks[marks.length - 1]));
  if (!target) return appendMark(layers, mark);
  const marks = target.marks.slice();
  marks.splice(marks.findIndex(isAbove), 0, mark);
  const changedLayer = { ...mergeLayers(target, createLayer(mark)), marks };
  return layers.map((layer) => (layer === target ? changedLayer : layer));
}

export function eraseMarks(layers: Layer[], erasure: CommandOfType<'erase'>): Layer[] {
  return layers.flatMap((layer) => {
    if (layer.lastCommandIndex < erasure.startIndex) return layer;
    const remainders = layer.marks.map((mark) => eraseFromMark(mark, erasure));
    if (remainders.every((mark, index) => mark === layer.marks[index])) return layer;
    const marks = remainders.filter((mark) => mark !== null);
    const cost = marks.reduce((total, mark) => total + calculateCost(mark), 0);
    return marks.length > 0 ? { ...layer, marks, cost } : [];
  });
}
