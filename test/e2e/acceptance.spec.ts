import { getCourseLessons } from '@/domain/curriculum';
import { curriculum } from '@/services/curriculum';

import { DAY_MS, MONDAY_MORNING } from './support/dates';
import { expect, test } from './support/fixtures';

// These checks use the app's own start-up and timeouts.
test.use({ defaultQuery: '' });

// The `app` fixture blocks every other origin, which is the preview's airplane mode.
test('acceptance 1: a fresh install onboards offline and reaches Home', async ({ app }) => {
  await app.open('');
  await app.press('Continue', 'Continue', 'Start learning');
  await expect(app.getGroup('Streak 0')).toBeVisible();
  await expect(app.getText('0/20 XP')).toBeVisible();
  await expect(app.getButton('Start Python Basics')).toBeVisible();
});

test('acceptance 2: the Playground shows the output of a program', async ({ app }) => {
  await app.openPlayground();
  await expect(app.getOutput()).toContainText('Python is ready.');
  await app.runCode('print(sum(range(5)))');
  await expect(app.getOutputLine('10')).toBeVisible();
});

test('acceptance 3: input() reads the answer from an inline prompt', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('name=input(); print("hi "+name)');
  await app.submitInput('Ana');
  await expect(app.getOutputLine('hi Ana')).toBeVisible();
});

test('acceptance 4: an endless loop reaches the time limit and the app stays responsive', async ({
  app,
}) => {
  await app.openPlayground();
  await app.runCode('while True: pass');
  await app.openTab('Courses');
  await expect(app.getHeading('Courses')).toBeVisible();
  await app.openTab('Playground');
  await expect(app.getOutputLine('Stopped: time limit')).toBeVisible();
  await app.runCode('print(1)');
  await expect(app.getOutputLine('1')).toBeVisible();
});

test('acceptance 5: an exercise passed after one hint awards 8 XP', async ({ app }) => {
  await app.open();
  await app.openStep('first-program/say-hello');
  await app.press('Hint');
  await expect(app.getText('Hint 1 of 3')).toBeVisible();
  await app.closeOverlay('Back to my code');
  await app.checkCode('print("Hello Python")');
  await expect(app.getText('Passed!')).toBeVisible();
  await expect(app.getText('+8 XP')).toBeVisible();
  await app.expectTotalXp(8);
});

test('acceptance 6: a wrong quiz answer is explained and the retry awards 2 XP', async ({
  app,
}) => {
  await app.open();
  await app.openStep('first-program/predict-greeting');
  await app.answerQuiz(0);
  await expect(app.getText('Not quite')).toBeVisible();
  await expect(app.getText(/^The quotes tell Python where the string starts/)).toBeVisible();
  await app.press('Try again');
  await app.answerQuiz(1);
  await expect(app.getText('+2 XP')).toBeVisible();
  await app.expectTotalXp(2);
});

test('acceptance 7: completing a lesson unlocks the next, adds due cards and raises the percent', async ({
  app,
}) => {
  await app.open();
  await app.finishFirstLesson();
  await app.press('Continue');
  await expect(app.getButton(/^Printing several things, Ready/)).toBeVisible();
  await app.press('Back');
  await app.openTab('Courses');
  const percent = Math.floor(100 / getCourseLessons(curriculum, 'basics').length);
  await expect(app.getButton(new RegExp(`^Python Basics,.* ${percent}% complete`))).toBeVisible();
  await app.openTab('Review');
  await expect(app.getText('3 left')).toBeVisible();
  await expect(app.getText('Python Basics · Your first program')).toBeVisible();
});

test('acceptance 8: Good schedules a new card for 1 day, then for 6 days', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: MONDAY_MORNING });
  await app.open();
  await app.finishFirstLesson();
  await app.press('Continue', 'Back', 'Review');
  await app.gradeCards('Good', 'Good', 'Good');
  await expect(app.getText('Previous card returns in 1 day')).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await app.gradeCards('Good');
  await expect(app.getText('Previous card returns in 6 days')).toBeVisible();
});

test('acceptance 9: XP after a missed day resets a streak of 3 to 1', async ({ app, page }) => {
  await page.clock.install({ time: MONDAY_MORNING });
  await app.open();
  await app.finishFirstLesson();
  await app.press('Continue', 'Back');
  await app.dismissCelebrations();

  async function earnXpAfterDays(dayCount) {
    await page.clock.fastForward(dayCount * DAY_MS);
    await app.openTab('Review');
    await app.gradeCards('Good');
    await app.openTab('Home');
  }

  await earnXpAfterDays(1);
  await earnXpAfterDays(1);
  await expect(app.getGroup('Streak 3')).toBeVisible();
  await earnXpAfterDays(2);
  await expect(app.getGroup('Streak 1')).toBeVisible();
});

test('acceptance 10: a denied permission reverts the reminder toggle', async ({ app, page }) => {
  await app.open('learner=onboarded&fault=notifications');
  await app.openSettings();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(app.getText('Allow notifications in system settings.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('acceptance 11: a snippet survives a force quit and can then be deleted', async ({ app }) => {
  await app.openPlayground();
  await app.saveSnippet('Greeting', 'print("Hello")');
  await app.restart();
  await app.openTab('Playground');
  await app.press('My snippets');
  await expect(app.getButton(/^Open Greeting/)).toBeVisible();
  await app.press('Delete Greeting', 'Delete');
  await expect(app.getHeading('No snippets yet')).toBeVisible();
});

test('acceptance 12: searching "dict" finds Dictionaries and opens the matching step', async ({
  app,
}) => {
  await app.open();
  await app.search('dict');
  await expect(app.getButton(/^Dictionaries, Lesson/)).toBeVisible();
  await app.press(/^Can a dict hold the same key twice\?/);
  await expect(app.getText('len() counts the pairs in a dictionary.')).toBeVisible();
});
