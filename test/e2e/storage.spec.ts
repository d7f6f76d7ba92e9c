import { expect, test } from './support/fixtures';

test('a failed write keeps the state in memory, and Retry stores it', async ({ app }) => {
  await app.open();
  await app.setFault('storage');
  await app.press('Start Python Basics');
  await app.advanceToStep('first-program/predict-greeting');
  await app.answerQuiz(1);
  await expect(app.getText('+5 XP')).toBeVisible();
  await expect(app.getText(/^Your latest changes couldn’t be saved/)).toBeVisible();
  await app.setFault(null);
  await app.press('Retry');
  await expect(app.getButton('Retry')).toBeHidden();
  await app.expectTotalXp(5);
});

test('a corrupt record is reported and preserved while the rest loads', async ({ app, page }) => {
  const corruptKey = 'snakelet:v1:snippets:corrupt:0';
  await app.open('learner=mid-course');
  await page.evaluate((key) => localStorage.setItem(key, '{'), corruptKey);
  await app.restart();
  await expect(app.getText(/^Snakelet couldn’t read 1 snippet/)).toBeVisible();
  await expect(app.getText('Dictionaries')).toBeVisible();
  await app.press('OK');
  expect(await page.evaluate((key) => localStorage.getItem(key), corruptKey)).toBe('{');
});

test('the banner is above the tab bar', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => localStorage.setItem('snakelet:v1:snippets:corrupt:0', '{'));
  await app.restart();
  const buttonBox = await app.getButton('OK').boundingBox();
  const tabBox = await page.getByRole('tab', { name: 'Home' }).boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBox.y);
});

test('a reset that storage rejects removes nothing', async ({ app }) => {
  await app.open('learner=mid-course');
  await app.setFault('storage');
  await app.openTab('Profile');
  await app.press('Settings', 'Reset progress', 'Reset');
  await expect(app.getText(/^Your data couldn’t be removed/)).toBeVisible();
  await app.restart();
  await expect(app.getText('Dictionaries')).toBeVisible();
});
