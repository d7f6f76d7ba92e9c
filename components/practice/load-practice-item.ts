import { extractLessonId, getById, getLesson } from '@/domain/curriculum';
import { curriculum, loadDrillItems, loadLessonContent } from '@/services/curriculum';
import type { ExerciseStep, Lesson, QuizStep } from '@/types/content';

export interface PracticeItem {
  step: QuizStep | ExerciseStep;
  lesson: Lesson;
  moduleTitle: string;
}

/** `itemId` names a drill item, or a quiz or exercise of a lesson. */
export function loadPracticeItem(itemId: string): PracticeItem {
  const lesson = getLesson(curriculum, extractLessonId(itemId));
  const steps = lesson.drillItemIds.includes(itemId)
    ? loadDrillItems()
    : loadLessonContent(lesson.id).steps.filter(
        (step) => step.kind === 'quiz' || step.kind === 'exercise',
      );
  const moduleTitle = getById(curriculum.modules, lesson.moduleId).title;
  return { step: getById(steps, itemId), lesson, moduleTitle };
}
