import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openPlayground();
  await app.openTab('Shell');
});

test('a typed block and a pasted transcript run', async ({ app, page }) => {
  await app.getShellEntry().pressSequentially('def double(n):\nreturn n * 2\n\n');
  await page.keyboard.insertText(
    '>>> for n in (21, 50):\r\n...     double(n)\r\n...\r\n0\r\n>>> _ + 1',
  );
  await page.keyboard.press('Enter');
  await expect(app.getText('42')).toBeVisible();
  await expect(app.getText('101')).toBeVisible();
});

test('the variables outlast a run that is stopped', async ({ app }) => {
  await app.getShellEntry().pressSequentially('x = 6\n');
  await app.press('Hide keyboard');
  await app.runCode('print("x" in dir())\nwhile True: pass');
  await expect(app.getOutputLine('False')).toBeVisible();
  await app.press('Stop');
  await app.openTab('Shell');
  await app.getShellEntry().pressSequentially('x * 7\n');
  await expect(app.getText('42')).toBeVisible();
});

test("the latest value stays in view above a small phone's keyboard", async ({ app, page }) => {
  await app.getShellEntry().focus();
  await page.setViewportSize({ width: 320, height: 295 });
  await page.keyboard.type('print(*range(100), sep="\\n")\n');
  await expect(app.getText('99')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Enter')).toBeInViewport({ ratio: 1 });
});
