import maxBy from 'lodash/maxBy';

import { findAdjacentLesson } from '@/domain/curriculum';
import type { CurriculumOutline, Lesson } from '@/types/content';
import type { LearnerData, LessonState } from '@/types/learner';

type Progress = LearnerData['progress'];

export interface Completion {
  completedCount: number;
  totalCount: number;
  /** Rounded down, so that 100 means every lesson. */
  percent: number;
}

function isCompleted(progress: Progress, lesson: Lesson): boolean {
  return progress[lesson.id]?.state === 'completed';
}

/** A stored record always wins over position, so a content update cannot lock a lesson again. */
export function getLessonState(
  curriculum: CurriculumOutline,
  progress: Progress,
  lesson: Lesson,
): LessonState {
  const storedState = progress[lesson.id]?.state;
  if (storedState) return storedState;
  const previousLesson = findAdjacentLesson(curriculum, lesson, -1);
  return !previousLesson || isCompleted(progress, previousLesson) ? 'available' : 'locked';
}

export function calculateCompletion(lessons: Lesson[], progress: Progress): Completion {
  const completedCount = lessons.filter((lesson) => isCompleted(progress, lesson)).length;
  return {
    completedCount,
    totalCount: lessons.length,
    percent: Math.floor((100 * completedCount) / lessons.length),
  };
}

function findFirstUnfinishedLesson(lessons: Lesson[], progress: Progress): Lesson | undefined {
  return lessons.find((lesson) => !isCompleted(progress, lesson));
}

/** The lesson last worked on, else the next in its course, else the first unfinished one. */
export function findLessonToContinue(
  curriculum: CurriculumOutline,
  progress: Progress,
): Lesson | undefined {
  const lastLesson = maxBy(curriculum.lessons, (lesson) => progress[lesson.id]?.lastOpenedAt);
  const preferredLessons = curriculum.lessons.filter(
    (lesson) => lesson.courseId === lastLesson?.courseId && lesson.order >= lastLesson.order,
  );
  return findFirstUnfinishedLesson([...preferredLessons, ...curriculum.lessons], progress);
}
