import truncate from 'lodash/truncate';

import { getConsoleText } from '@/domain/console/terminal';
import type { DrawingElement } from '@/domain/drawing/figures';
import { createPicture, formatSvg } from '@/domain/drawing/format-svg';
import type { ExamplePreview } from '@/types/content';
import type { DrawingCommand } from '@/types/drawing';
import type { OutputChunk } from '@/types/python';

const SVG_SIZE = { width: 210, height: 140 };
const MAX_LINE_LENGTH = 33;
const MAX_PROSE_LINES = 10;
const MAX_ART_LINES = 30;
/** Output with a smaller share of letters and digits is a picture made of characters. */
const MIN_PROSE_FRACTION = 0.4;

/** Joins the strokes of each style into one path, so that a tile mounts few native views. */
function mergeStrokes(elements: DrawingElement[]): DrawingElement[] {
  const mergedElements = new Map<string | number, DrawingElement>();
  elements.forEach((element, index) => {
    const isStroke = element.type === 'path' && element.fill === 'none';
    const key = isStroke ? `${element.stroke} ${Math.round(element.strokeWidth)}` : index;
    const earlier = mergedElements.get(key);
    mergedElements.set(
      key,
      isStroke && earlier?.type === 'path'
        ? { ...earlier, pathData: earlier.pathData + element.pathData }
        : element,
    );
  });
  return [...mergedElements.values()];
}

export function createDrawingPreview(commands: DrawingCommand[]): ExamplePreview {
  const picture = createPicture(commands);
  const svg = formatSvg({ ...picture, elements: mergeStrokes(picture.elements) }, SVG_SIZE);
  return { type: 'drawing', background: picture.background, svg };
}

export function createTextPreview(chunks: OutputChunk[]): ExamplePreview {
  const text = getConsoleText(chunks);
  const proseFraction = text.replace(/[^a-z\d]/gi, '').length / text.replace(/\s/g, '').length;
  const lines = text
    .split('\n')
    .map((line) => truncate(line.trimEnd(), { length: MAX_LINE_LENGTH, omission: '…' }))
    .filter((line) => line !== '');
  const maxLineCount = proseFraction < MIN_PROSE_FRACTION ? MAX_ART_LINES : MAX_PROSE_LINES;
  return { type: 'text', lines: lines.slice(0, maxLineCount) };
}
