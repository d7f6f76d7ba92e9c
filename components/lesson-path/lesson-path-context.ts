import { createContext, useContext } from 'react';

import type { PathRowData } from '@/domain/lesson-path/path-rows';
import type { Course } from '@/types/content';

import type { PathCursorState } from './use-path-cursor';

interface LessonPathValue {
  course: Course;
  rows: PathRowData[];
  /** The width of every row. */
  width: number;
  cursor: PathCursorState;
}

export const LessonPathContext = createContext<LessonPathValue | null>(null);

export function useLessonPath(): LessonPathValue {
  const value = useContext(LessonPathContext);
  if (!value) throw new Error('useLessonPath was called outside LessonPath');
  return value;
}
