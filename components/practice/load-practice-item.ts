import { extractLessonId, getById, getLesson } from '@/domain/curriculum';
import { curriculum, loadDrillItem, loadLessonContent } from '@/services/curriculum';
import type { ExerciseStep, Lesson, QuizStep } from '@/types/content';

export interface PracticeItem {
  step: QuizStep | ExerciseStep;
  lesson: Lesson;
  moduleTitle: string;
}

function loadGradedSteps(lessonId: string): PracticeItem['step'][] {
  return loadLessonContent(lessonId).steps.filter(
    (step) => step.kind === 'quiz' || step.kind === 'exercise',
  );
}

/** `itemId` names a drill item, or a quiz or exercise of a lesson. */
export function loadPracticeItem(itemId: string): PracticeItem {
  const lesson = getLesson(curriculum, extractLessonId(itemId));
  const step = lesson.drillItemIds.includes(itemId)
    ? loadDrillItem(itemId)
    : getById(loadGradedSteps(lesson.id), itemId);
  const moduleTitle = getById(curriculum.modules, lesson.moduleId).title;
  return { step, lesson, moduleTitle };
}
