import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('results need two characters', async ({ app, page }) => {
  await app.search('if');
  await expect(app.getHeading('Control Flow & Functions')).toBeVisible();
  await page.getByRole('searchbox').press('Backspace');
  await expect(app.getHeading('What are you looking for?')).toBeVisible();
});

test('Back restores the scroll position', async ({ app, page }) => {
  await app.search('loop');
  await app
    .getButton(/, Lesson · /)
    .first()
    .hover();
  await page.mouse.wheel(0, 2_000);
  await expect(app.getHeading('Reference')).not.toBeInViewport();
  // Recycled rows are in no order, so an index could select one that is out of view.
  const labelHandle = await page.waitForFunction(() =>
    [400, 480]
      .map((y) => document.elementFromPoint(200, y)?.closest('button')?.ariaLabel)
      .find(Boolean),
  );
  const label = await labelHandle.jsonValue();
  await app.press(label, /^(Back|Close)/);
  await expect(app.getButton(label)).toBeInViewport();
});

test('a query without matches is quoted back', async ({ app }) => {
  await app.search('xylophone');
  await expect(app.getHeading("No results for 'xylophone'")).toBeVisible();
});

test('words match in any order and letter case', async ({ app }) => {
  await app.search('PROGRAM first your');
  await expect(app.getButton(/^Your first program, Lesson/)).toBeVisible();
});

test('symbols are matched literally and marked in the results', async ({ app, page }) => {
  await app.press('Search');
  for (const query of ['__init__', '+=', 'f"', '[::-1]']) {
    await page.getByRole('searchbox').fill(query);
    await expect(app.getButton(/ · /).getByText(query, { exact: true }).first()).toBeVisible();
  }
});

test('an example that is open twice shows the newer code on return', async ({ app }) => {
  for (let count = 0; count < 2; count++) {
    await app.search('str.split');
    await app.press(/^text\.split\(\),/, 'Try it');
  }
  await app.getEditor().fill('mine = 2');
  await app.press('Back', 'Back', 'Back');
  await expect(app.getEditor()).toHaveValue('mine = 2');
});
