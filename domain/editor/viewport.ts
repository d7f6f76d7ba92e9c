import type { LineRange } from '@/domain/syntax/text-runs';
import type { Size } from '@/types/geometry';

/** The coloured range moves in steps of this many lines, so that scrolling seldom changes it. */
const LINE_BLOCK_SIZE = 20;

/** Returns the scroll offset nearest to `scrollOffset` that shows `start` to `end` on one axis. */
export function getRevealingOffset(
  scrollOffset: number,
  viewportSize: number,
  start: number,
  end: number,
): number {
  if (end - start > viewportSize) return Math.max(0, (start + end - viewportSize) / 2);
  return Math.max(0, end - viewportSize, Math.min(scrollOffset, start));
}

export function getLineBlockIndex(lineIndex: number): number {
  return Math.max(0, Math.floor(lineIndex / LINE_BLOCK_SIZE));
}

/** Returns the lines in a viewport that starts in `blockIndex`, with a block on either side. */
export function getLinesNearViewport(
  blockIndex: number,
  visibleLineCount: number,
  lineCount: number,
): LineRange {
  const blockStart = Math.min(blockIndex, getLineBlockIndex(lineCount)) * LINE_BLOCK_SIZE;
  return {
    startIndex: Math.max(0, blockStart - LINE_BLOCK_SIZE),
    endIndex: Math.min(lineCount, blockStart + visibleLineCount + 2 * LINE_BLOCK_SIZE),
  };
}

/**
 * An input is as large as its `content`, up to `maxArea`. Beyond that it is as tall as the viewport
 * and scrolls itself, and lines that are still too long wrap.
 */
export function getInputSize(content: Size, viewportHeight: number, maxArea: number): Size {
  if (content.width * content.height <= maxArea) return content;
  const height = Math.min(content.height, viewportHeight);
  return { width: Math.min(content.width, Math.floor(maxArea / height)), height };
}
