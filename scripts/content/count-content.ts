import type { LessonSource } from './schemas';

export function countLessonItems(
  lessons: LessonSource[],
): Record<'lessons' | 'exercises' | 'quizzes' | 'cards' | 'projects', number> {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  const exercises = steps.filter((step) => step.kind === 'exercise');
  return {
    lessons: lessons.length,
    exercises: exercises.length,
    quizzes: steps.filter((step) => step.kind === 'quiz').length,
    cards: lessons.flatMap((lesson) => lesson.cards).length,
    projects: exercises.filter((exercise) => exercise.snippetTitle !== undefined).length,
  };
}
