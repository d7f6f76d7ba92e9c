import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function listLoopPlayStates(page) {
  return page.evaluate(() =>
    document
      .getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations === Infinity)
      .map((animation) => animation.playState),
  );
}

test('the mascot idles on the focused screen', async ({ app, page }) => {
  await app.open('learner=onboarded');
  await expect.poll(() => listLoopPlayStates(page)).toContain('running');
});

test('the mascot stops when its screen loses focus', async ({ app, page }) => {
  await app.open('learner=onboarded');
  await app.openTab('Profile');
  await app.press('Settings');
  await expect.poll(() => listLoopPlayStates(page)).not.toContain('running');
});

test('nothing loops under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('learner=onboarded');
  await expect(app.getButton('Start Python Basics')).toBeVisible();
  expect(await listLoopPlayStates(page)).toEqual([]);
});

test('the cursor skips its movement under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('learner=onboarded');
  await app.finishFirstLesson();
  await app.press('Continue');
  const cursorRow = page.getByTestId(/^lesson:/).filter({ has: page.getByTestId('path-cursor') });
  expect(await cursorRow.getAttribute('data-testid')).toBe('lesson:printing-several-things');
});
