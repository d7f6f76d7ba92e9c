import { expect, test } from './support/fixtures';

test.describe('in the Playground', () => {
  test.beforeEach(({ app }) => app.openPlayground());

  test('a countdown rewrites one line', async ({ app }) => {
    await app.runCode('for count in (3, 2, 1):\n    print(f"\\rStarting in {count}", end="")');
    await expect(app.getOutputLine('Starting in 1')).toBeVisible();
  });

  test('os.system("clear") clears the console', async ({ app }) => {
    await app.runCode('import os\nprint("old")\nos.system("clear")\nprint("new")');
    await expect(app.getOutputLine('new')).toBeVisible();
    await expect(app.getOutput()).not.toContainText('old');
  });

  test('getpass() hides the answer and does not echo it', async ({ app, page }) => {
    await app.runCode('from getpass import getpass\nprint(len(getpass("PIN: ")), "digits")');
    await expect(page.getByLabel('Your answer')).toHaveAttribute('type', 'password');
    await app.submitInput('2580');
    await expect(app.getOutput()).toContainText(/PIN:\s*4 digits/);
  });

  test('a long file scrolls to its last line', async ({ app, page }) => {
    await app.runCode('print(*range(2000), "end", sep="\\n", file=open("log.txt", "w"))');
    await app.press(/^Open log\.txt/);
    await page.getByTestId('line-viewport').hover();
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByTestId('line-viewport').getByText('end')).toBeInViewport();
  });

  test('a small phone shows the start of the explanation after a crash', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.runCode('print("line\\n" * 30)\nage = "31"\nprint(age + 1)');
    const title = app.getGroup('Explanation').getByText(/./).first();
    await expect(title).toBeVisible();
    await app.waitUntilSettled();
    await expect(title).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in an exercise', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('learner=finished');
    await app.openStep('reading-a-file/word-count');
  });

  test('a half-typed answer survives a tap on the editor', async ({ app, page }) => {
    await app.getEditor().fill('input()');
    await app.press('Hide keyboard', 'Run');
    await page.getByLabel('Your answer').fill('An');
    await app.getEditor().click();
    await app.press('Hide keyboard');
    await expect(page.getByLabel('Your answer')).toHaveValue('An');
  });

  test('a run lists the written file and the input file', async ({ app }) => {
    await app.getEditor().fill('open("count.txt", "w").write("9")');
    await app.press('Hide keyboard', 'Run');
    await expect(app.getOutput()).toContainText(/count\.txt.*speech\.txt/);
  });
});
