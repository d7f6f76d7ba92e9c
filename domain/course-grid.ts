import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

/** Fits the longest word of a course title at the default text size. */
const MIN_CARD_WIDTH = 150;

export interface CourseGrid {
  columnCount: 1 | 2;
  cardWidth: number;
  /** From the edge of the list to the nearest card. */
  margin: number;
}

export function calculateCourseGrid(listWidth: number, fontScale: number): CourseGrid {
  const contentWidth = Math.min(listWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const halfWidth = (contentWidth - SPACING.md) / 2;
  const margin = (listWidth - contentWidth) / 2;
  return halfWidth >= MIN_CARD_WIDTH * Math.max(1, fontScale)
    ? { columnCount: 2, cardWidth: halfWidth, margin }
    : { columnCount: 1, cardWidth: contentWidth, margin };
}
