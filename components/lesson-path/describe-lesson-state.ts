import type { LessonRowData } from '@/domain/lesson-path/path-rows';
import { getStepIndex } from '@/domain/progress/lesson-progress';

export function describeLessonState({ lesson, state, progress }: LessonRowData): string {
  const stepCount = lesson.steps.length;
  switch (state) {
    case 'locked':
      return `Locked · ${stepCount}\u00a0steps`;
    case 'available':
      return `Ready · ${stepCount}\u00a0steps`;
    case 'in_progress':
      return `Step ${getStepIndex(lesson, progress?.currentStepId ?? null) + 1} of ${stepCount}`;
    case 'completed':
      return progress?.bestScore === 1 ? 'Completed · no mistakes' : 'Completed';
  }
}
