import { expect, test } from './support/fixtures';

/** The one-based line that the editor's error band covers. */
async function getMarkedLine(app) {
  const band = await app.page.getByTestId('error-line-band').boundingBox();
  const editor = await app.getEditor().boundingBox();
  return Math.floor((band.y - editor.y) / band.height) + 1;
}

test.describe('in the Playground', () => {
  test.beforeEach(({ app }) => app.openPlayground());

  test('a misspelt name is explained under the traceback, with its line marked', async ({
    app,
  }) => {
    await app.runCode('total = 5\n\nprint(totl)');
    await expect(app.getOutput()).toContainText("NameError: name 'totl' is not defined");
    await expect(app.getGroup('Explanation')).toContainText(/totl.*total/);
    expect(await getMarkedLine(app)).toBe(3);
  });

  test('the link opens the reference entry, and Back returns to the error', async ({
    app,
    page,
  }) => {
    await app.runCode('if 1 < 2\n    print("Yes")');
    await expect(app.getGroup('Explanation')).toContainText('colon');
    await page.getByRole('link', { name: 'Reference: colon' }).click();
    await expect(page.getByRole('button', { name: 'Lesson: Deciding with if' })).toBeVisible();
    await app.press('Back');
    await expect(app.getOutput()).toContainText('Error on line 1');
  });

  test('Fix it corrects the program, which then runs', async ({ app }) => {
    await app.runCode('año = "🐍"\nif año = "🐍":\n    print("Sí")');
    await app.press('Fix it', 'Run');
    await expect(app.getOutputLine('Sí')).toBeVisible();
  });

  test('Fix it is in view on a small phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.runCode('for day in range(3):\nprint(day)');
    await expect(app.getButton('Fix it')).toBeInViewport({ ratio: 1 });
  });

  test('exit(input()) is not reported as an error', async ({ app }) => {
    await app.runCode('exit(input("Press Enter"))');
    await app.submitInput('');
    await expect(app.getOutput()).toContainText('Exited');
  });

  test('editing the code removes the line mark', async ({ app, page }) => {
    await app.runCode('print(1 / 0)');
    await expect(page.getByTestId('error-line-band')).toBeVisible();
    await app.typeCode('#');
    await expect(page.getByTestId('error-line-band')).toBeHidden();
  });
});

test.describe('in an exercise', () => {
  const FAULTY_CODE = 'degrees = input()\nprint(degrees - 32)';

  test.beforeEach(async ({ app }) => {
    await app.open('learner=mid-course');
    await app.openStep('powers-and-precedence/oven-temperature');
    await app.checkCode(FAULTY_CODE);
  });

  test('a failed Check explains the error and marks its line', async ({ app }) => {
    await expect(app.getText(/TypeError: unsupported operand/)).toBeVisible();
    await expect(app.getGroup('Explanation')).toContainText('degrees');
    await expect.poll(() => getMarkedLine(app)).toBe(2);
  });

  test('the link opens the reference entry, and Back returns to the code', async ({
    app,
    page,
  }) => {
    await page.getByRole('link', { name: 'Reference: type conversion' }).click();
    await expect(page.getByRole('button', { name: /^Lesson: / })).toBeVisible();
    await app.press('Back');
    await expect(app.getEditor()).toHaveValue(FAULTY_CODE);
  });
});
