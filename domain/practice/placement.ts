import chunk from 'lodash/chunk';
import sampleSize from 'lodash/sampleSize';

import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { getCourse, getCourseLessons } from '@/domain/curriculum';
import type { Course, CurriculumOutline } from '@/types/content';

const ITEMS_PER_COURSE = 2;

/** One drill item from each half of every course that teaches concepts, in curriculum order. */
export function drawPlacementItemIds(curriculum: CurriculumOutline): string[] {
  return curriculum.courses
    .filter(({ id }) => id !== PROJECTS_COURSE_ID)
    .map(({ id }) => getCourseLessons(curriculum, id).flatMap((lesson) => lesson.drillItemIds))
    .flatMap((itemIds) => chunk(itemIds, Math.ceil(itemIds.length / ITEMS_PER_COURSE)))
    .flatMap((itemIds) => sampleSize(itemIds, 1));
}

/** Every two correct answers move the recommendation on by one course. */
export function recommendCourse(curriculum: CurriculumOutline, correctCount: number): Course {
  const courseIndex = Math.floor(correctCount / ITEMS_PER_COURSE);
  return curriculum.courses[courseIndex] ?? getCourse(curriculum, PROJECTS_COURSE_ID);
}
