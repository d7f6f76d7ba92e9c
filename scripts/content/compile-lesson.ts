import omit from 'lodash/omit';

import { qualifyId } from '@/domain/curriculum';
import type { LessonContent, Step } from '@/types/content';

import { prepareStarter } from './prepare-starter';
import type { LessonSource, StepSource } from './schemas';

function compileStep(lessonId: string, step: StepSource): Step {
  const id = qualifyId(lessonId, step.id);
  switch (step.kind) {
    case 'text':
    case 'code':
      return { ...step, id };
    case 'quiz':
      return { ...omit(step, 'stdin', 'isOutputPrediction'), id };
    case 'exercise':
      return {
        ...omit(step, 'basedOn', 'incorrectSolutions'),
        id,
        ...prepareStarter(step.starterCode, step.solution),
      };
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
