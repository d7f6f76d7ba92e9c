import type { LessonRowData } from '@/domain/lesson-path/path-rows';

export function describeLessonState(
  { lesson, state, progress }: LessonRowData,
  stepIndex: number,
): string {
  const stepCount = lesson.steps.length;
  switch (state) {
    case 'locked':
      return `Locked · ${stepCount}\u00a0steps`;
    case 'available':
      return `Ready · ${stepCount}\u00a0steps`;
    case 'in_progress':
      return `Step ${stepIndex + 1} of ${stepCount}`;
    case 'completed':
      return progress?.bestScore === 1 ? 'Completed · no mistakes' : 'Completed';
  }
}
