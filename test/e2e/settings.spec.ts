import { expect, test } from './support/fixtures';

test('the choices made in onboarding are stored as settings', async ({ app, page }) => {
  await app.open('');
  await app.press('Continue');
  await app.getRadio('Keen, 50 XP').click();
  await app.press('Continue');
  await app.getRadio('Dark').click();
  await page.getByLabel('Reminder time').fill('07:30');
  await page.getByRole('switch').click();
  await app.press('Start learning');
  await app.restart();
  await app.openSettings();
  await expect(app.getRadio('50 XP')).toBeChecked();
  await expect(app.getRadio('Dark')).toBeChecked();
  await expect(page.getByLabel('Reminder time')).toHaveValue('07:30');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('the theme follows the system until one is chosen', async ({ app, page }) => {
  await app.open();
  await app.expectTheme('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.expectTheme('dark');
  await app.openSettings();
  await app.getRadio('Light').click();
  await app.expectTheme('light');
});

test('the code size applies to the editor and stops at 12', async ({ app }) => {
  await app.open();
  await app.openSettings();
  await app.press('Smaller code', 'Smaller code', 'Smaller code');
  await expect(app.getButton('Smaller code')).toBeDisabled();
  await app.press('Back');
  await app.openTab('Playground');
  await expect(app.getEditor()).toHaveCSS('font-size', '12px');
});

test('a permission revoked between launches turns the reminder off', async ({ app, page }) => {
  await app.open();
  await app.openSettings();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await app.open('fault=notifications');
  await app.openSettings();
  await expect(app.getText('Allow notifications in system settings.')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a licence can be read', async ({ app, page }) => {
  await app.open();
  await app.openSettings();
  await app.press('Open-source licences');
  await app.getButton(/ MIT$/).first().click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});

test.describe('with progress and a snippet', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPlayground('learner=mid-course');
    await app.saveSnippet('Greeting', 'print("Hello")');
    await app.openSettings();
    await app.getRadio('50 XP').click();
  });

  test('Reset progress clears the XP, achievements, lessons and cards', async ({ app }) => {
    await app.press('Reset progress', 'Reset');
    await app.expectTotalXp(0);
    await expect(app.getButton('First lesson, locked')).toBeVisible();
    await app.openTab('Home');
    await expect(app.getButton('Start Python Basics')).toBeVisible();
    await expect(app.getGroup('Cards due: 0')).toBeVisible();
  });

  test('Reset progress keeps settings and snippets', async ({ app }) => {
    await app.press('Reset progress', 'Reset');
    await app.expectTotalXp(0);
    await app.openTab('Home');
    await expect(app.getProgressBar('Daily goal: 0/50 XP')).toBeVisible();
    await app.openTab('Playground');
    await app.press('My snippets');
    await expect(app.getButton(/^Open Greeting/)).toBeVisible();
  });

  test('Delete all data empties storage and returns to onboarding', async ({ app, page }) => {
    await app.press('Delete all data', 'Delete everything');
    await expect(app.getHeading('Learn Python from zero')).toBeVisible();
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
    await app.press('Continue', 'Continue', 'Start learning');
    await app.openTab('Playground');
    await expect(app.getEditor()).toHaveValue('');
  });
});
