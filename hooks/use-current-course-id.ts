import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { selectLessonToContinue } from '@/store/selectors';

import { useAppSelector } from './use-store';

/** The course of the lesson to continue, or the last course once every lesson is completed. */
export function useCurrentCourseId(): string {
  return useAppSelector(selectLessonToContinue)?.courseId ?? PROJECTS_COURSE_ID;
}
