import type { StackFigure } from '@/types/diagram';
import type { Point } from '@/types/geometry';

import { drawRecord, measureRecord } from './record-box';
import {
  createArrow,
  createLabels,
  createNote,
  createTextBox,
  getBottom,
  measureTextBox,
  NOTE_FONT_SIZE,
  type Shape,
} from './shapes';
import { wrapText, wrapToFit } from './wrap-text';

const FRAME_GAP = 8;
const ARROW_WIDTH = 17;
/** From the gap between two frames to each end of an arrow that joins them. */
const ARROW_REACH = 14;

/** A U-shaped path that leaves a frame's side at `start` and returns to that side at `endY`. */
function routeAroundGap(start: Point, outerX: number, endY: number): Point[] {
  return [start, { x: outerX, y: start.y }, { x: outerX, y: endY }, { x: start.x, y: endY }];
}

function drawStack({ frames }: StackFigure, columnCount: number): Shape[] {
  const sizedFrames = frames.map((frame) => ({
    ...frame,
    ...(frame.entries.length > 0
      ? measureRecord(frame.title, frame.entries)
      : measureTextBox(frame.title, 10)),
  }));
  const width = Math.max(...sizedFrames.map((frame) => frame.width));
  const shapes: Shape[] = [];
  let top = 0;
  for (const [index, { title, entries, returnValue, height }] of sizedFrames.reverse().entries()) {
    const rect = { x: 0, y: top, width, height };
    top += height + FRAME_GAP;
    if (entries.length > 0) shapes.push(...drawRecord(title, entries, rect));
    else shapes.push(...createTextBox(title, rect, index === 0 ? 'highlighted' : 'value'));
    if (index === frames.length - 1) break;

    const y = getBottom(rect) + FRAME_GAP / 2;
    shapes.push(
      createArrow(routeAroundGap({ x: 0, y: y + ARROW_REACH }, -ARROW_WIDTH, y - ARROW_REACH)),
      createNote('calls', { x: -ARROW_WIDTH - 5, y }, { anchor: 'end', color: 'link' }),
    );
    if (returnValue === undefined) continue;
    const outerX = width + ARROW_WIDTH;
    shapes.push(
      createArrow(
        routeAroundGap({ x: width, y: y - ARROW_REACH }, outerX, y + ARROW_REACH),
        'successText',
      ),
      ...createLabels(
        wrapText(`returns ${returnValue}`, columnCount - 2),
        { x: outerX + 5, y },
        { anchor: 'start', color: 'successText', fontSize: NOTE_FONT_SIZE },
      ),
    );
  }
  return shapes;
}

/** The innermost call is on top. Calls go up on the left, and return values down on the right. */
export function layOutStack(figure: StackFigure): Shape[] {
  return wrapToFit((columnCount) => drawStack(figure, columnCount));
}
