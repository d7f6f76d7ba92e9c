import {
  COURSE_APPEARANCES,
  type CourseAppearance,
  type CourseTheme,
} from '@/constants/course-appearances';

import { useTheme } from './use-theme';

/** The appearance of `courseId`, merged with its values for the active colour scheme. */
export function useCourseAppearance(courseId: string): CourseAppearance & CourseTheme {
  const { isDark } = useTheme();
  const appearance = COURSE_APPEARANCES[courseId];
  if (!appearance) throw new Error(`COURSE_APPEARANCES has no entry for courseId "${courseId}"`);
  return { ...appearance, ...(isDark ? appearance.dark : appearance.light) };
}
