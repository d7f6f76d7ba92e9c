import { listSteps, sumStepXp } from '@/test/support/bundled-lessons';

import { expect, test } from './support/fixtures';

const ALL_HINT_BUTTONS = ['Hint', /^Next hint/, /^Next hint/];
const CORRECT_CODE = 'print("Gone to lunch\\nBack at two\\nThanks")';

test.describe('with a working interpreter', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.openStep('first-program/finish-the-sign');
  });

  test('revealed hints survive a restart', async ({ app }) => {
    await app.press('Hint', /^Next hint/);
    await app.restart();
    await app.openStep('first-program/finish-the-sign');
    await expect(app.getText('6 XP')).toBeVisible();
    await app.press('Hint');
    await expect(app.getText('Hint 2 of 3')).toBeVisible();
  });

  test('the solution is offered only after the last hint', async ({ app }) => {
    await app.press('Hint', /^Next hint/);
    await expect(app.getButton('Show solution')).toBeHidden();
    await app.press(/^Next hint/);
    await expect(app.getButton('Show solution')).toBeVisible();
  });

  test('ordering the lines correctly awards 4 XP', async ({ app }) => {
    await app.press(...ALL_HINT_BUTTONS, 'Order the lines');
    await app.press(/^Add line: .*lunch/, /^Add line: .*two/, /^Add line: .*Thanks/);
    await app.press('Check this order');
    await expect(app.getText('+4 XP')).toBeVisible();
  });

  test('a wrong order of the lines fails the Check', async ({ app }) => {
    await app.press(...ALL_HINT_BUTTONS, 'Order the lines');
    await app.press(/^Add line: .*Thanks/, /^Add line: .*two/, /^Add line: .*lunch/);
    await app.press('Check this order');
    await expect(
      app.getText(/^You have all the right lines, but in the wrong order\./),
    ).toBeVisible();
  });

  test('using the solution awards 4 XP', async ({ app }) => {
    await app.press(...ALL_HINT_BUTTONS, 'Show solution', 'Use this solution');
    await expect(app.getText('Passed!')).toBeVisible();
    await app.expectTotalXp(4);
  });

  test('comparing with the solution after a pass leaves the award unchanged', async ({
    app,
    page,
  }) => {
    await app.checkCode(CORRECT_CODE);
    await app.press('Compare with the solution');
    await expect(page.getByRole('img', { name: 'print("Back at two")' })).toBeVisible();
    await expect(page.getByRole('img', { name: CORRECT_CODE })).toBeVisible();
    await app.expectTotalXp(10);
  });

  test('Start over restores the starter code, and Undo reverts that', async ({ app }) => {
    await app.checkCode('print("Closed")');
    await app.press('Start over');
    await expect(app.getEditor()).toHaveValue('print("Gone to lunch")\n');
    await app.press('Undo');
    await expect(app.getEditor()).toHaveValue('print("Closed")');
  });
});

test.describe('while Python cannot start', () => {
  test.beforeEach(({ app }) => app.open('learner=onboarded&fault=python'));

  test('skipping the exercises completes the lesson without their XP', async ({ app }) => {
    await app.press('Start Python Basics');
    const steps = listSteps('first-program');
    for (const step of steps) {
      await (step.kind === 'exercise' ? app.press('Skip for now') : app.completeSteps([step]));
    }
    const quizXp = sumStepXp(steps.filter(({ kind }) => kind === 'quiz'));
    await expect(app.getGroup(`+${quizXp + 10} XP earned`)).toBeVisible();
  });

  test('a successful Retry makes the exercise gradable', async ({ app }) => {
    await app.openStep('first-program/finish-the-sign');
    await expect(app.getText('Python could not start. Restart the app.')).toBeVisible();
    await app.setFault(null);
    await app.press('Retry');
    await app.checkCode(CORRECT_CODE);
    await expect(app.getText('+10 XP')).toBeVisible();
  });
});
