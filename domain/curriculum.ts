import type { Course, CurriculumOutline, Lesson } from '@/types/content';

/** Throws for an unknown id: stored records are reconciled with the content before any lookup. */
export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`Unknown content id "${id}"`);
  return item;
}

export function getLesson(curriculum: CurriculumOutline, lessonId: string): Lesson {
  return getById(curriculum.lessons, lessonId);
}

export function getCourse(curriculum: CurriculumOutline, courseId: string): Course {
  return getById(curriculum.courses, courseId);
}

export function getCourseLessons(curriculum: CurriculumOutline, courseId: string): Lesson[] {
  return curriculum.lessons.filter((lesson) => lesson.courseId === courseId);
}

export function getModuleLessons(curriculum: CurriculumOutline, moduleId: string): Lesson[] {
  return curriculum.lessons.filter((lesson) => lesson.moduleId === moduleId);
}

/** The lesson before (-1) or after (1) `lesson` in its course. */
export function findAdjacentLesson(
  curriculum: CurriculumOutline,
  lesson: Lesson,
  offset: -1 | 1,
): Lesson | undefined {
  return curriculum.lessons.find(
    ({ courseId, order }) => courseId === lesson.courseId && order === lesson.order + offset,
  );
}

/** Step and card ids have the form `<lesson id>/<local id>`. */
export function qualifyId(lessonId: string, localId: string): string {
  return `${lessonId}/${localId}`;
}

export function extractLessonId(stepOrCardId: string): string {
  return stepOrCardId.slice(0, stepOrCardId.indexOf('/'));
}
