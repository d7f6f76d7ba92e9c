import { FIRST_LESSON_XP } from '@/test/support/bundled-lessons';

import { DAY_MS, MONDAY_MORNING } from './support/dates';
import { expect, test } from './support/fixtures';
import { revealLongCard } from './support/learner-scenarios';

test('with no cards, Review explains where they come from', async ({ app }) => {
  await app.open();
  await app.openTab('Review');
  await expect(app.getHeading('No flashcards yet')).toBeVisible();
  await app.press('Start a lesson');
  await expect(app.getProgressBar(/^Step 1 of/)).toBeVisible();
});

test.describe('with the three cards of the first lesson', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: MONDAY_MORNING });
    await app.open();
    await app.finishFirstLesson();
    await app.press('Continue', 'Back', 'Review');
  });

  test('Undo restores the card, the badge and the XP', async ({ app, page }) => {
    await app.gradeCards('Good');
    await expect(page.getByRole('tab', { name: 'Review, 2 due' })).toBeVisible();
    await app.press('Undo');
    await expect(page.getByRole('tab', { name: 'Review, 3 due' })).toBeVisible();
    await expect(app.getText(/^Which line of Python shows the word/)).toBeVisible();
    await app.expectTotalXp(FIRST_LESSON_XP + 10);
  });

  test('the summary links a missed card to its step', async ({ app }) => {
    await app.gradeCards('Easy', 'Hard', 'Again');
    await expect(app.getGroup('2 recalled')).toBeVisible();
    await expect(app.getGroup('+3 XP earned')).toBeVisible();
    await app.press(/Lesson: Your first program$/);
    await expect(app.getHeading('One line after another')).toBeVisible();
  });

  test('the empty state names the next due time and ends when it arrives', async ({
    app,
    page,
  }) => {
    await app.gradeCards('Good', 'Good', 'Good');
    await app.press('Done');
    await expect(app.getHeading(/^Nothing due — next card at 9:0\d\sAM tomorrow$/)).toBeVisible();
    await page.clock.fastForward(DAY_MS * 0.75);
    await expect(app.getHeading(/^Nothing due — next card at 9:0\d\sAM$/)).toBeVisible();
    await page.clock.fastForward(DAY_MS * 0.25);
    await expect(app.getText('3 left')).toBeVisible();
  });
});

test('tapping the card reveals its answer and ends the previous Undo', async ({ app, page }) => {
  await app.open('learner=mid-course');
  await app.openTab('Review');
  await app.gradeCards('Good');
  await expect(app.getButton('Undo')).toBeVisible();
  await app.getText('Think of your answer, then tap').click();
  await expect(page.getByRole('region', { name: 'Answer' })).toBeVisible();
  await expect(app.getButton('Undo')).toBeHidden();
});

test.describe('at 320x568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the summary keeps Undo and Done in view under a list of missed cards', async ({ app }) => {
    await app.open('learner=mid-course');
    await app.openTab('Review');
    const dueCardCount = Number.parseInt(await app.getText(/^\d+ left$/).textContent());
    await app.gradeCards(...Array(dueCardCount).fill('Again'));
    await expect(app.getButton('Undo')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  });

  test('a whole question fits between the storage banner and Undo', async ({ app }) => {
    await app.open('learner=mid-course');
    await app.openTab('Review');
    await app.setFault('storage');
    await app.gradeCards('Good');
    await expect(app.getButton('Retry')).toBeVisible();
    await expect(app.getText(/^How do you swap the values/)).toBeInViewport({ ratio: 1 });
  });

  test('a long answer leaves the grades in view', async ({ app }) => {
    await revealLongCard(app);
    await expect(app.getButton(/^Good/)).toBeInViewport({ ratio: 1 });
  });
});
