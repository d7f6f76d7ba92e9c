import omit from 'lodash/omit';

import { qualifyId } from '@/domain/curriculum';
import type { LessonContent, Step } from '@/types/content';

import type { LessonSource, StepSource } from './schemas';

function isBlank(line: string | undefined): boolean {
  return line?.trim() === '';
}

function isComment(line: string | undefined): boolean {
  return line?.trimStart().startsWith('#') ?? false;
}

/**
 * Returns the end of the gap (comment lines, then at most one blank line) at which `starterCode`
 * first differs from `solution`, or the end of `starterCode` when it differs at a line of code.
 */
export function findCaretOffset(starterCode: string, solution: string): number {
  const lines = starterCode.split('\n');
  const solutionLines = solution.split('\n');
  const gapStart = lines.findIndex((line, index) => line !== solutionLines[index]);

  let gapEnd = gapStart;
  while (isComment(lines[gapEnd])) gapEnd += 1;
  if (isBlank(lines[gapEnd])) gapEnd += 1;

  return gapEnd === gapStart ? starterCode.length : lines.slice(0, gapEnd).join('\n').length;
}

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
        caretOffset: findCaretOffset(step.starterCode, step.solution),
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
