import { DAY_MS, MONDAY_MORNING } from './support/dates';
import { expect, test } from './support/fixtures';

test.describe('after meeting a goal of 10 XP on Monday', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: MONDAY_MORNING });
    await app.open('');
    await app.press('Continue');
    await app.getRadio('Relaxed, 10 XP').click();
    await app.press('Continue', 'Start learning');
    await app.openStep('first-program/say-hello');
    await app.checkCode('print("Hello Python")');
    await expect(app.getText('Passed!')).toBeVisible();
  });

  test('the day stays met when the goal is raised', async ({ app, page }) => {
    await app.press('Close lesson', 'Back');
    await app.openSettings();
    await app.getRadio('50 XP').click();
    await app.press('Back');
    await expect(app.getText('Goal 50 XP')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Monday: 10 XP, goal met' })).toBeVisible();
  });

  test('Home resets the goal at midnight', async ({ app, page }) => {
    await app.press('Close lesson', 'Back');
    await expect(app.getProgressBar('Goal met: 10 XP')).toBeVisible();
    await page.clock.fastForward('15:00:00');
    await expect(app.getProgressBar('Daily goal: 0/10 XP')).toBeVisible();
  });

  test('Home resets the streak after a missed day', async ({ app, page }) => {
    await app.press('Close lesson', 'Back');
    await page.clock.fastForward(DAY_MS);
    await expect(app.getGroup('Streak 1')).toBeVisible();
    await page.clock.fastForward(DAY_MS);
    await expect(app.getGroup('Streak 0')).toBeVisible();
  });
});

test('a locked achievement shows its rule and progress', async ({ app }) => {
  await app.open();
  await app.openTab('Profile');
  await app.press('10 lessons, locked');
  await expect(app.getText('Complete 10 lessons.')).toBeVisible();
  await expect(app.getText('0 of 10')).toBeVisible();
});
