import type { Diagram, DiagramPanel, Figure } from '@/types/diagram';
import type { Size } from '@/types/geometry';

import { layOutCells } from './cells-layout';
import { layOutFlow } from './flow-layout';
import { layOutGraph } from './graph-layout';
import { layOutObjects } from './objects-layout';
import {
  createLabels,
  createLine,
  FONT_SIZE,
  getBottom,
  getBounds,
  getRight,
  moveShapes,
  NOTE_FONT_SIZE,
  type Shape,
} from './shapes';
import { layOutStack } from './stack-layout';
import { layOutTable } from './table-layout';
import { layOutTree } from './tree-layout';

/** Values are never smaller than 12 pt, and notes never smaller than 11 pt. */
const MIN_SCALE = 12 / FONT_SIZE;
const MAX_SCALE = 15 / FONT_SIZE;
const PANEL_GAP = 16;
const TITLE_GAP = 6;

export interface DiagramLayout extends Size {
  shapes: Shape[];
}

function layOutFigure(figure: Figure): Shape[] {
  switch (figure.kind) {
    case 'cells':
      return layOutCells(figure);
    case 'objects':
      return layOutObjects(figure);
    case 'table':
      return layOutTable(figure);
    case 'flow':
      return layOutFlow(figure);
    case 'stack':
      return layOutStack(figure);
    case 'tree':
      return layOutTree(figure);
    case 'graph':
      return layOutGraph(figure);
  }
}

function isUpright({ figure }: DiagramPanel): boolean {
  return figure.kind === 'cells' && figure.direction === 'up';
}

function joinVertically(groups: Shape[][], gap: number): Shape[] {
  let y = 0;
  return groups.flatMap((group) => {
    const shapes = moveShapes(group, { x: 0, y });
    y = getBottom(getBounds(shapes)) + gap;
    return shapes;
  });
}

/** Aligns the bottoms of the groups. */
function joinHorizontally(groups: Shape[][], gap: number): Shape[] {
  let x = 0;
  return groups.flatMap((group) => {
    const shapes = moveShapes(group, { x, y: -getBounds(group).height });
    x = getRight(getBounds(shapes)) + gap;
    return shapes;
  });
}

function layOutPanel(panel: DiagramPanel): Shape[] {
  const shapes = layOutFigure(panel.figure);
  if (!panel.title) return shapes;
  const title = createLabels(
    panel.title,
    { x: 0, y: 0 },
    { anchor: 'start', fontSize: NOTE_FONT_SIZE },
  );
  return joinVertically(isUpright(panel) ? [shapes, title] : [title, shapes], TITLE_GAP);
}

function joinWithDividers(groups: Shape[][], gap: number): Shape[] {
  const width = Math.max(...groups.map((group) => getBounds(group).width));
  const divider = createLine(
    [
      { x: 0, y: 0 },
      { x: width, y: 0 },
    ],
    'divider',
  );
  const parts = groups.flatMap((group, index) => (index === 0 ? [group] : [[divider], group]));
  return joinVertically(parts, gap / 2);
}

/** Upright stacks of cells stand side by side. All other panels are one below another. */
export function layOutDiagram({ panels }: Diagram): DiagramLayout {
  const joinPanels = panels.every(isUpright) ? joinHorizontally : joinWithDividers;
  const shapes = moveShapes(joinPanels(panels.map(layOutPanel), PANEL_GAP), { x: 0, y: 0 });
  const { width, height } = getBounds(shapes);
  return { shapes, width, height };
}

/** Fits `availableWidth` within the legible range, which grows with the system's `fontScale`. */
export function calculateScale(width: number, availableWidth: number, fontScale: number): number {
  return Math.max(MIN_SCALE * fontScale, Math.min(MAX_SCALE * fontScale, availableWidth / width));
}
