import { expect } from '@playwright/test';

import { listSteps } from '@/test/support/bundled-lessons';

import type { ScreenState } from './screen-state';

const shortProgram = listSteps('basics-program').at(-1);
const longProgram = listSteps('projects-program').at(-1);

async function passWithLiteral(app) {
  await app.openStep('numbers-and-arithmetic/count-seats');
  await app.checkCode('print(414)');
  await expect(app.getButton('Have a go')).toBeVisible();
}

function checkProgram(step, code, performActions = async (_app) => {}): ScreenState {
  return {
    query: 'learner=finished',
    performActions: async (app) => {
      await app.openStep(step.id);
      await app.checkCode(code);
      await expect(app.getText(/ requirements met$/)).toBeVisible();
      await performActions(app);
    },
  };
}

const unfinishedCode = longProgram.solution.replace('Nothing planned', 'No plans');

export const GRADING_STATES: Record<string, ScreenState> = {
  suggestion: { performActions: passWithLiteral },
  'suggestion-typing': {
    performActions: (app) => passWithLiteral(app).then(() => app.press('Have a go')),
  },
  'suggestion-followed': {
    performActions: (app) => passWithLiteral(app).then(() => app.checkCode('print(23 * 18)')),
    expectedText: /^That’s the way/,
  },
  'program-task': {
    performActions: async (app) => {
      await app.openStep(shortProgram.id);
      await app.page.getByRole('region', { name: 'Requirements' }).scrollIntoViewIfNeeded();
    },
  },
  'program-results': checkProgram(longProgram, unfinishedCode),
  'program-typing': checkProgram(longProgram, unfinishedCode, (app) => app.getEditor().focus()),
  'program-typing-whole-task': checkProgram(longProgram, unfinishedCode, async (app) => {
    await app.getEditor().focus();
    await app.press('Show the whole task');
  }),
  'program-passed': checkProgram(shortProgram, shortProgram.solution),
};
