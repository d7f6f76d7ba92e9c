import chunk from 'lodash/chunk';
import intersection from 'lodash/intersection';
import sampleSize from 'lodash/sampleSize';

import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { getCourse, getCourseLessons } from '@/domain/curriculum';
import type { Course, CurriculumOutline } from '@/types/content';

const ITEMS_PER_COURSE = 2;

function listItemIds(curriculum: CurriculumOutline, courseId: string): string[] {
  return getCourseLessons(curriculum, courseId).flatMap((lesson) => lesson.drillItemIds);
}

/** One drill item from each half of every course that teaches concepts, in curriculum order. */
export function drawPlacementItemIds(curriculum: CurriculumOutline): string[] {
  return curriculum.courses
    .filter(({ id }) => id !== PROJECTS_COURSE_ID)
    .map(({ id }) => listItemIds(curriculum, id))
    .flatMap((itemIds) => chunk(itemIds, Math.ceil(itemIds.length / ITEMS_PER_COURSE)))
    .flatMap((itemIds) => sampleSize(itemIds, 1));
}

/**
 * The first course with a missed item. One miss is forgiven when the next course has none, so a
 * single slip does not hold the learner back, and a few lucky guesses do not move them on.
 */
export function recommendCourse(curriculum: CurriculumOutline, correctItemIds: string[]): Course {
  const missCounts = curriculum.courses.map(
    ({ id }) => ITEMS_PER_COURSE - intersection(listItemIds(curriculum, id), correctItemIds).length,
  );
  const courseIndex = missCounts.findIndex(
    (missCount, index) => missCount > (missCounts[index + 1] === 0 ? 1 : 0),
  );
  return curriculum.courses[courseIndex] ?? getCourse(curriculum, PROJECTS_COURSE_ID);
}
