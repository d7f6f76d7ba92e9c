// Facts about the real lessons, so that a test survives an inserted step or a new quiz format.
import sumBy from 'lodash/sumBy';

import { extractLessonId, getById } from '@/domain/curriculum';
import { describeIndentedLine } from '@/domain/syntax/indented-lines';
import { curriculum, loadLessonContent } from '@/services/curriculum';

const FIRST_TRY_XP = { text: 0, code: 0, quiz: 5, exercise: 10 };

export function listSteps(lessonId) {
  return loadLessonContent(lessonId).steps;
}

export function getStep(stepId) {
  return getById(listSteps(extractLessonId(stepId)), stepId);
}

/** The first step of the curriculum that satisfies `predicate`. */
function findStep(predicate) {
  return curriculum.lessons.flatMap(({ id }) => listSteps(id)).find(predicate);
}

export function listStepsBefore(stepId) {
  const steps = listSteps(extractLessonId(stepId));
  return steps.slice(0, steps.indexOf(getStep(stepId)));
}

/** The label of the lesson's progress bar at `stepId`. */
export function getStepLabel(stepId) {
  const stepCount = listSteps(extractLessonId(stepId)).length;
  return `Step ${listStepsBefore(stepId).length + 1} of ${stepCount}`;
}

/** The XP for passing each of `steps` at the first try. */
export function sumStepXp(steps) {
  return sumBy(steps, ({ kind }) => FIRST_TRY_XP[kind]);
}

/** Its steps and its completion. */
export const FIRST_LESSON_XP = sumStepXp(listSteps('first-program')) + 10;

/**
 * The controls to tap for the correct answer. Each is the one at `index`, by default the first,
 * among those with its `role` and `name` inside the element labelled `group`.
 */
export function listAnswerTaps(quiz) {
  const check = { role: 'button', name: 'Check' };
  switch (quiz.format) {
    case 'choice':
      return [{ group: 'Choices', role: 'radio', index: quiz.correctIndex }, check];
    case 'fill-gaps':
      return [...quiz.answers[0].map((tile) => ({ role: 'button', name: `Place ${tile}` })), check];
    case 'order-lines':
      return [
        ...quiz.answers[0].map((line) => ({
          role: 'button',
          name: `Add line: ${describeIndentedLine(line)}`,
        })),
        check,
      ];
    case 'select-line':
      return [{ role: 'radio', name: new RegExp(`^Line ${quiz.corrections[0].line}:`) }, check];
    case 'match-pairs':
      return quiz.pairs.flatMap(({ expression, result }) => [
        { group: 'Code', role: 'radio', name: expression },
        { group: 'Results', role: 'radio', name: result },
      ]);
  }
}

/** A choice quiz whose choices fill a gap that is a whole line, and whose last choice is wrong. */
export function findGapChoiceQuiz() {
  return findStep(
    ({ format, code, choices, correctIndex }) =>
      format === 'choice' && /^____$/m.test(code) && correctIndex < choices.length - 1,
  );
}
