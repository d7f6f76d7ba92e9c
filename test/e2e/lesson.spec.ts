import {
  FIRST_LESSON_XP,
  getStepLabel,
  listAnswerTaps,
  listSteps,
} from '@/test/support/bundled-lessons';

import { expect, test } from './support/fixtures';

const ACHIEVEMENT_XP = 10;
const REPLAY_XP = FIRST_LESSON_XP / 5;

test('Lesson complete lists the XP, the new cards and the achievement', async ({ app }) => {
  await app.open();
  await app.finishFirstLesson();
  await expect(app.getGroup(`+${FIRST_LESSON_XP} XP earned`)).toBeVisible();
  await expect(app.getGroup('3 new cards')).toBeVisible();
  await expect(app.getText('First lesson')).toBeVisible();
  await app.expectTotalXp(FIRST_LESSON_XP + ACHIEVEMENT_XP);
});

test('a replay awards 20% of the XP and adds no cards', async ({ app }) => {
  await app.open();
  await app.finishFirstLesson();
  await app.press('Continue', /^Your first program, Completed/);
  await app.finishLesson('first-program');
  await expect(app.getGroup(`+${REPLAY_XP} replay XP`)).toBeVisible();
  await expect(app.getGroup('0 new cards')).toBeVisible();
  await app.expectTotalXp(FIRST_LESSON_XP + ACHIEVEMENT_XP + REPLAY_XP);
});

test('paging back and passing an exercise again awards nothing more', async ({ app }) => {
  await app.open();
  await app.openStep('first-program/say-hello');
  await app.checkCode('print("Hello Python")');
  await app.press('Continue', 'Previous step');
  await app.checkCode('print("Hello", "Python")');
  await expect(app.getText('1 of 1 test passed')).toBeVisible();
  await app.expectTotalXp(10);
});

test('a wrong quiz attempt survives a restart', async ({ app }) => {
  await app.open();
  await app.press('Start Python Basics');
  await app.advanceToStep('first-program/predict-greeting');
  await app.answerQuiz(0);
  await app.restart();
  await app.press('Continue');
  await app.answerQuiz(1);
  await expect(app.getText('+2 XP')).toBeVisible();
});

test('opening the last step from Search skips no graded step', async ({ app }) => {
  await app.open();
  const step = await app.openStep('first-program/finish-the-sign');
  await app.checkCode(step.solution);
  await app.press('Finish');
  await expect(app.getText('Nearly there. Finish this step to complete the lesson.')).toBeVisible();
  await expect(app.getProgressBar(getStepLabel('first-program/predict-greeting'))).toBeVisible();
});

test('a step of a locked lesson is a read-only preview that says what unlocks it', async ({
  app,
  page,
}) => {
  await app.open();
  const quiz = listSteps('printing-several-things').find(({ kind }) => kind === 'quiz');
  const [{ role, name }] = listAnswerTaps(quiz);
  await app.openStep(quiz.id);
  await expect(app.getText(/^To unlock .* complete “Your first program”/)).toBeVisible();
  await expect(page.getByRole(role, { name }).first()).toBeDisabled();
  await expect(app.getButton('Check')).toBeHidden();
});

test.describe('Try it', () => {
  test('runs the example over the lesson, and Back returns to the step', async ({ app }) => {
    await app.open();
    await app.press('Start Python Basics', 'Continue', 'Try it', 'Run');
    await expect(app.getOutputLine('The kettle is on')).toBeVisible();
    await app.press('Back');
    await expect(app.getHeading('How print works')).toBeVisible();
  });

  test('keeps the changes to the example after Back', async ({ app }) => {
    await app.open();
    await app.press('Start Python Basics', 'Continue', 'Try it');
    await app.getEditor().fill('print("Tea is ready")');
    await app.press('Hide keyboard', 'Back', 'Try it');
    await expect(app.getEditor()).toHaveValue('print("Tea is ready")');
  });

  test('passes the input files on to a snippet', async ({ app }) => {
    await app.open('learner=finished');
    await app.openStep('reading-a-file/open-and-read');
    await app.press('Try it', 'Save snippet');
    await app.submitTitle('Note reader');
    await app.restart();
    await app.openTab('Playground');
    await app.press('My snippets', /^Open Note reader/, 'Run');
    await expect(app.getOutputLine('Soup is in the fridge.')).toBeVisible();
  });
});
