import { expect } from '@playwright/test';

import { findGapChoiceQuiz, getStep } from '@/test/support/bundled-lessons';

import type { ScreenState } from './screen-state';

const gapQuiz = findGapChoiceQuiz();
const predictionQuiz = getStep('first-program/predict-greeting');

function openQuiz({ id }, performActions = async (_app) => {}): ScreenState {
  return {
    query: 'learner=finished',
    performActions: (app) => app.openStep(id).then(() => performActions(app)),
  };
}

async function revealAllHints(app) {
  await app.openStep('dictionaries/restock');
  await app.press('Hint', /^Next hint/, /^Next hint/);
}

async function passExercise(app) {
  const step = await app.openStep('dictionaries/restock');
  await app.checkCode(step.solution);
  await expect(app.getText('Passed!')).toBeVisible();
}

async function passProjectExercise(app, stepId, firstLine = '# Written by me') {
  const step = await app.openStep(stepId);
  await app.checkCode(`${firstLine}\n${step.solution}`);
  await expect(app.getText('Passed!')).toBeVisible();
}

export const LESSON_STATES: Record<string, ScreenState> = {
  'lesson-text': { performActions: (app) => app.press('Continue') },
  'lesson-example': { performActions: (app) => app.openStep('dictionaries/look-up') },
  'lesson-try-it': {
    performActions: (app) => app.openStep('dictionaries/look-up').then(() => app.press('Try it')),
  },
  'lesson-locked-preview': {
    query: 'learner=onboarded',
    performActions: (app) => app.openStep('dictionaries/look-up'),
  },
  'lesson-open-preview': {
    performActions: (app) => app.press('Continue').then(() => app.openStep('dictionaries/look-up')),
  },
  'quiz-gap': openQuiz(gapQuiz),
  'quiz-last-choice-incorrect': openQuiz(gapQuiz, (app) => app.answerQuiz(-1)),
  'quiz-selected': openQuiz(gapQuiz, (app) => app.page.getByRole('radio').nth(1).click()),
  'quiz-incorrect': openQuiz(predictionQuiz, (app) => app.answerQuiz(0)),
  'quiz-correct': openQuiz(predictionQuiz, (app) => app.answerQuizCorrectly(predictionQuiz)),
  exercise: { performActions: (app) => app.openStep('dictionaries/restock') },
  'exercise-typing': {
    performActions: async (app) => {
      await app.openStep('dictionaries/dialling-code');
      await app.getEditor().press('Control+End');
      await app.page.keyboard.type('print(co');
    },
  },
  'exercise-failed': {
    performActions: async (app) => {
      await app.openStep('dictionaries/restock');
      await app.press('Check');
    },
    expectedText: '0 of 3 tests passed',
  },
  'exercise-near-miss': {
    performActions: async (app) => {
      await app.openStep('first-program/say-hello');
      await app.checkCode('print("hello python")');
    },
    expectedText: '0 of 1 test passed',
  },
  'exercise-error': {
    performActions: async (app) => {
      await app.openStep('first-program/say-hello');
      await app.checkCode('Print("Hello Python")');
    },
    expectedText: '0 of 1 test passed',
  },
  'exercise-fix': {
    performActions: async (app) => {
      await app.openStep('first-program/say-hello');
      await app.checkCode('print("Hello Python"))');
    },
    expectedText: 'Change line 1',
  },
  'exercise-running': {
    performActions: async (app) => {
      await app.openStep('dictionaries/restock');
      await app.press('Run');
      await app.submitInput('pen');
    },
  },
  'exercise-passed': { performActions: passExercise },
  'exercise-outdated': {
    performActions: (app) => passExercise(app).then(() => app.press('Start over')),
  },
  'exercise-timeout': {
    query: 'learner=mid-course&runTimeoutMs=200',
    performActions: (app) =>
      app.openStep('dictionaries/restock').then(() => app.checkCode('while True: pass')),
    expectedText: '0 passed, 1 failed, 2 not run',
  },
  'project-own-program': {
    performActions: async (app) => {
      await passProjectExercise(app, 'guessing-game-one-guess/compare-guess');
      await app.press('Close lesson', 'Back');
      await app.openStep('guessing-game-one-guess/parse-guess');
    },
  },
  'project-trial-call': {
    performActions: async (app) => {
      await passProjectExercise(app, 'guessing-game-one-guess/compare-guess', 'print("Trying")');
      await app.press('Close lesson', 'Back');
      await app.openStep('guessing-game-one-guess/parse-guess');
      await app.press('Check');
    },
    expectedText: /^Line 1 is left from an earlier exercise/,
  },
  'project-replace-snippet': {
    query: 'learner=finished',
    performActions: async (app) => {
      await app.openTab('Playground');
      await app.saveSnippet('Guessing game', 'print("Guess")');
      await passProjectExercise(app, 'guessing-game-rounds/whole-game');
      await app.press('Finish');
    },
  },
  'exercise-comparison': {
    performActions: (app) => passExercise(app).then(() => app.press('Compare with the solution')),
  },
  'exercise-hints': { performActions: revealAllHints },
  'exercise-line-puzzle': {
    performActions: (app) =>
      revealAllHints(app).then(() => app.press('Order the lines', /^Add line: amount/)),
  },
  'exercise-line-puzzle-failed': {
    performActions: async (app) => {
      await revealAllHints(app);
      await app.press('Order the lines', /^Add line: amount/, /^Add line: print/, /^Add line/);
      await app.press('Check this order');
    },
    expectedText: /Tap a line to move it\.$/,
  },
  'exercise-solution': {
    performActions: (app) => revealAllHints(app).then(() => app.press('Show solution')),
  },
  'exercise-python-failed': {
    query: 'learner=mid-course&fault=python',
    expectedText: /^Python could not start/,
    performActions: (app) => app.openStep('dictionaries/restock'),
  },
  'goal-celebration': {
    performActions: async (app) => {
      const step = await app.openStep('dictionaries/dialling-code');
      await app.checkCode(step.solution);
      await app.press('Continue', 'Close lesson', 'Back');
      await passExercise(app);
    },
  },
  'lesson-complete': {
    query: 'learner=onboarded',
    performActions: (app) => app.finishFirstLesson(),
    expectedText: 'Lesson complete!',
  },
};
