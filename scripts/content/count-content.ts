import type { LessonSource } from './schemas';

export function countLessonItems(
  lessons: LessonSource[],
): Record<'lessons' | 'exercises' | 'quizzes' | 'cards' | 'projects' | 'programs', number> {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  const exercises = steps.filter((step) => step.kind === 'exercise');
  return {
    lessons: lessons.length,
    exercises: exercises.length,
    quizzes: steps.filter((step) => step.kind === 'quiz').length,
    cards: lessons.flatMap((lesson) => lesson.cards).length,
    projects: exercises.filter((step) => step.snippetTitle && !step.requirements).length,
    programs: exercises.filter((step) => step.requirements).length,
  };
}
