import omit from 'lodash/omit';

import { qualifyId } from '@/domain/curriculum';
import type { ExerciseStep, LessonContent, QuizStep, Step } from '@/types/content';

import type { ExerciseSource } from './exercise-schemas';
import { prepareStarter } from './prepare-starter';
import type { QuizSource } from './quiz-schemas';
import type { LessonSource, StepSource } from './schemas';

export function compileQuiz(quiz: QuizSource, id: string): QuizStep {
  return { ...(omit(quiz, 'stdin') as QuizStep), id };
}

export function compileExercise(exercise: ExerciseSource, id: string): ExerciseStep {
  return {
    ...omit(exercise, 'otherSolutions', 'incorrectSolutions'),
    id,
    ...prepareStarter(exercise.starterCode, exercise.solution),
  };
}

function compileStep(lessonId: string, step: StepSource): Step {
  const id = qualifyId(lessonId, step.id);
  switch (step.kind) {
    case 'text':
    case 'code':
      return { ...step, id };
    case 'quiz':
      return compileQuiz(step, id);
    case 'exercise':
      return compileExercise(step, id);
  }
}

export function compileLesson(lesson: LessonSource): LessonContent {
  return {
    steps: lesson.steps.map((step) => compileStep(lesson.id, step)),
    cards: lesson.cards.map((card) => ({
      ...card,
      id: qualifyId(lesson.id, card.id),
      lessonId: lesson.id,
      stepId: qualifyId(lesson.id, card.stepId),
    })),
  };
}
