import type { TreeFigure, TreeNode } from '@/types/diagram';
import type { Point, Rect, Size } from '@/types/geometry';

import {
  createBox,
  createLabel,
  createLine,
  createNote,
  getBottom,
  getBounds,
  getCenter,
  getItem,
  LINE_HEIGHT,
  MAX_WIDTH,
  measureText,
  measureWidestText,
  NOTE_FONT_SIZE,
  type Shape,
} from './shapes';

const MIN_NODE_WIDTH = 34;
const LEVEL_GAP = 22;
const INDENT_WIDTH = 30;
const ROW_GAP = 6;

interface Spacing {
  padding: number;
  siblingGap: number;
}

const WIDE_SPACING = { padding: 11, siblingGap: 18 };
const NARROW_SPACING = { padding: 6, siblingGap: 5 };

/** The horizontal extent of one level of a subtree, relative to the centre of its root. */
interface Extent {
  left: number;
  right: number;
}

function measureNode({ text, details }: TreeNode, { padding }: Spacing): Size {
  const textWidth = Math.max(measureText(text), measureWidestText(details, NOTE_FONT_SIZE));
  return {
    width: Math.max(MIN_NODE_WIDTH, textWidth + 2 * padding),
    height: (1 + details.length) * LINE_HEIGHT + 12,
  };
}

function drawNode({ text, details, isHighlighted }: TreeNode, rect: Rect): Shape[] {
  const { x } = getCenter(rect);
  const y = rect.y + 6 + LINE_HEIGHT / 2;
  const options = isHighlighted ? ({ color: 'onAccent' } as const) : {};
  return [
    createBox(rect, isHighlighted ? 'highlighted' : 'value'),
    createLabel(text, { x, y }, options),
    ...details.map((detail, index) =>
      createNote(detail, { x, y: y + (index + 1) * LINE_HEIGHT }, options),
    ),
  ];
}

/** Packs the subtrees as closely as their levels allow, and centres `node` above them. */
function packSubtree(
  node: TreeNode | null,
  spacing: Spacing,
): { extents: Extent[]; childOffsets: number[] } {
  const halfWidth = (node ? measureNode(node, spacing).width : MIN_NODE_WIDTH) / 2;
  const levels: Extent[] = [];
  const offsets = (node?.children ?? []).map((child) => {
    const { extents } = packSubtree(child, spacing);
    const offset = Math.max(
      0,
      ...extents.map(
        ({ left }, depth) => (levels[depth]?.right ?? -Infinity) + spacing.siblingGap - left,
      ),
    );
    for (const [depth, { left, right }] of extents.entries()) {
      levels[depth] = { left: levels[depth]?.left ?? left + offset, right: right + offset };
    }
    return offset;
  });
  const center = (offsets.at(-1) ?? 0) / 2;
  return {
    extents: [
      { left: -halfWidth, right: halfWidth },
      ...levels.map(({ left, right }) => ({ left: left - center, right: right - center })),
    ],
    childOffsets: offsets.map((offset) => offset - center),
  };
}

function drawTopDown(root: TreeNode, spacing: Spacing): Shape[] {
  const shapes: Shape[] = [];
  let level = [{ node: root, x: 0 }];
  let y = 0;
  while (level.length > 0) {
    const nextLevel: typeof level = [];
    const nextY =
      y + Math.max(...level.map(({ node }) => measureNode(node, spacing).height)) + LEVEL_GAP;
    for (const { node, x } of level) {
      const size = measureNode(node, spacing);
      shapes.push(...drawNode(node, { ...size, x: x - size.width / 2, y }));
      const { childOffsets } = packSubtree(node, spacing);
      for (const [index, child] of node.children.entries()) {
        if (!child) continue;
        const start = { x, y: y + size.height };
        const end = { x: x + getItem(childOffsets, index), y: nextY };
        shapes.push(createLine([start, end]));
        nextLevel.push({ node: child, x: end.x });
      }
    }
    level = nextLevel;
    y = nextY;
  }
  return shapes;
}

function drawIndented(node: TreeNode, origin: Point): Shape[] {
  const rect = { ...origin, ...measureNode(node, WIDE_SPACING) };
  const start = { x: rect.x + INDENT_WIDTH / 2, y: getBottom(rect) };
  const shapes = drawNode(node, rect);
  for (const child of node.children) {
    if (!child) continue;
    const childOrigin = { x: rect.x + INDENT_WIDTH, y: getBottom(getBounds(shapes)) + ROW_GAP };
    const y = childOrigin.y + measureNode(child, WIDE_SPACING).height / 2;
    shapes.push(
      createLine([start, { x: start.x, y }, { x: childOrigin.x, y }]),
      ...drawIndented(child, childOrigin),
    );
  }
  return shapes;
}

export function layOutTree({ root, isIndented }: TreeFigure): Shape[] {
  if (isIndented) return drawIndented(root, { x: 0, y: 0 });
  const shapes = drawTopDown(root, WIDE_SPACING);
  return getBounds(shapes).width <= MAX_WIDTH ? shapes : drawTopDown(root, NARROW_SPACING);
}
