import type { PathRowData } from '@/domain/lesson-path/path-rows';

/** Rows grow past these with long titles or large text. */
export const MIN_ROW_HEIGHTS: Record<PathRowData['type'], number> = {
  connector: 104,
  module: 64,
  lesson: 80,
  openLesson: 160,
  end: 160,
};

export const CURSOR_SIZE = { width: 96, height: 72 };
