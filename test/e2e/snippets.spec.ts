import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openPlayground());

test('a blank title becomes "Untitled"', async ({ app }) => {
  await app.saveSnippet('   ', 'print(1)');
  await app.press('My snippets');
  await expect(app.getButton(/^Open Untitled/)).toBeVisible();
});

test('a title is limited to 60 characters after trimming', async ({ app, page }) => {
  await app.press('Save snippet');
  await page.getByRole('textbox', { name: 'Title' }).fill('a'.repeat(61));
  await expect(app.getText('A title can have up to 60 characters. This one has 61.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await app.submitTitle(`  ${'a'.repeat(60)}  `);
  await app.press('My snippets');
  await expect(app.getButton(/^Open a{60}\b/)).toBeVisible();
});

test('renaming updates the list and the open document', async ({ app }) => {
  await app.saveSnippet('Draft', 'print(1)');
  await app.press('My snippets', 'Rename Draft');
  await app.submitTitle('Final');
  await expect(app.getButton(/^Open Final/)).toBeVisible();
  await app.closeOverlay();
  await expect(app.getText('Final')).toBeVisible();
});

test('"Replace" overwrites the open snippet', async ({ app }) => {
  await app.saveSnippet('Counter', 'print(1)');
  await app.getEditor().fill('print(2)');
  await app.press('Hide keyboard', 'Save snippet');
  await app.closeOverlay('Replace “Counter”');
  await app.press('My snippets', 'New program', 'My snippets');
  await expect(app.getHeading('1 snippet')).toBeVisible();
  await app.closeOverlay(/^Open Counter/);
  await expect(app.getEditor()).toHaveValue('print(2)');
});

test('reopening an edited snippet with "Replace" shows the new code', async ({ app }) => {
  await app.saveSnippet('Counter', 'print(1)');
  await app.getEditor().fill('print(2)');
  await app.press('Hide keyboard', 'My snippets', /^Open Counter/);
  await app.closeOverlay('Replace “Counter”');
  await expect(app.getEditor()).toHaveValue('print(2)');
});

test('dragging the sheet down closes it', async ({ app, page }) => {
  await app.press('My snippets');
  await app.getHeading('My snippets').hover();
  await page.mouse.down();
  await page.mouse.move(150, 600, { steps: 10 });
  await page.mouse.up();
  await expect(app.getHeading('My snippets')).toBeHidden();
});

test('cancelling the confirmation keeps the snippet', async ({ app }) => {
  await app.saveSnippet('Counter', 'print(1)');
  await app.press('My snippets', 'Delete Counter', 'Cancel');
  await expect(app.getHeading('Delete this snippet?')).toBeHidden();
  await expect(app.getButton(/^Open Counter/)).toBeVisible();
});

test.describe('opening an example over unsaved code', () => {
  test.beforeEach(async ({ app }) => {
    await app.getEditor().fill('print("unsaved")');
    await app.press('Hide keyboard', 'Examples', /^Starry night/);
    await expect(app.getHeading('Save your code first?')).toBeVisible();
  });

  test('keeps the code on Cancel', async ({ app }) => {
    await app.closeOverlay('Cancel');
    await expect(app.getEditor()).toHaveValue('print("unsaved")');
  });

  test('replaces the code on "Discard and open"', async ({ app }) => {
    await app.closeOverlay('Discard and open');
    await expect(app.getEditor()).toHaveValue(/random/);
  });

  test('stores the code as a snippet on "Save and open"', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Title' }).fill('Mine');
    await app.closeOverlay('Save and open');
    await expect(app.getEditor()).toHaveValue(/random/);
    await app.press('My snippets', /^Open Mine/);
    await expect(app.getEditor()).toHaveValue('print("unsaved")');
  });
});
