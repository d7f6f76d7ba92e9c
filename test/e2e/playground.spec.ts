import type { Route } from '@playwright/test';

import { expect, test } from './support/fixtures';

test.describe('after Stop', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPlayground();
    await app.runCode('print("started")\nwhile True: pass');
    await expect(app.getOutputLine('started')).toBeVisible();
    await app.press('Stop');
    await expect(app.getOutputLine('Stopped')).toBeVisible();
  });

  test('the output stays', async ({ app }) => {
    await expect(app.getOutputLine('started')).toBeVisible();
  });

  test('another program runs', async ({ app }) => {
    await app.runCode('print("again")');
    await expect(app.getOutputLine('again')).toBeVisible();
  });
});

test('waiting an hour at a prompt does not reach the time limit', async ({ app, page }) => {
  await page.clock.install();
  await app.openPlayground();
  await app.runCode('print("hi", input("Name: "))');
  await expect(app.getOutputLine('Name:')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await app.submitInput('Ana');
  await expect(app.getOutputLine('hi Ana')).toBeVisible();
});

test('endless printing reaches the output limit and allows another run', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('while True: print("x")');
  await expect(app.getOutputLine('Stopped: output limit')).toBeInViewport();
  await app.runCode('print("again")');
  await expect(app.getOutputLine('again')).toBeInViewport();
});

test('10,000 lines finish with the last one in view', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('for number in range(1, 10001):\n    print("line", number)');
  await expect(app.getOutput()).toContainText('Finished');
  await expect(app.getOutputLine('line 10000')).toBeInViewport();
});

test('stderr appears beside stdout', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('import sys\nprint("result")\nprint("warning", file=sys.stderr)');
  await expect(app.getOutputLine('result')).toBeVisible();
  await expect(app.getOutputLine('warning')).toBeVisible();
});

test('a file that the program wrote can be opened', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('with open("total.txt", "w") as file:\n    print("Total", 6 * 7, file=file)');
  await app.press(/^Open total\.txt/);
  await expect(app.getText('Total 42')).toBeVisible();
});

test('the draft survives a force quit during typing', async ({ app }) => {
  await app.openPlayground();
  await app.typeCode('total = 1 +');
  await app.restart();
  await app.openTab('Playground');
  await expect(app.getEditor()).toHaveValue('total = 1 +');
});

test('an example keeps its input files in the draft across a restart', async ({ app }) => {
  await app.openPlayground();
  await app.press('Examples');
  await app.getButton(/^Colour spiral/).hover();
  // The gallery mounts only the tiles near its viewport.
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    expect(await app.getButton(/^Favourite words/).count()).toBe(1);
  }).toPass();
  await app.press(/^Favourite words/);
  await app.restart();
  await app.openTab('Playground');
  await expect(app.getEditor()).toHaveValue(/open\("diary\.txt"/);
  await app.press('Run');
  await expect(app.getOutput()).toContainText('Finished');
});

test('Retry starts Python after a failed start', async ({ app }) => {
  await app.openPlayground('learner=onboarded&fault=python');
  await expect(app.getText('Python could not start. Restart the app.')).toBeVisible();
  await app.setFault(null);
  await app.press('Retry');
  await expect(app.getOutput()).toContainText('Python is ready.');
});

test("a failed start's details are in view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPlayground('learner=onboarded&fault=python');
  await app.press('Details');
  await expect(app.getText(/Snakelet \d+\.\d+/)).toBeInViewport({ ratio: 1 });
});

test('a run waits behind "Starting Python…" until the interpreter is ready', async ({
  app,
  page,
}) => {
  const assetRoute = new Promise<Route>((resolve) => page.route(/stdlib.*\.zip/, resolve));
  await app.openPlayground();
  await app.runCode('print("first run")');
  await expect(app.getOutputLine('Starting Python…')).toBeVisible();
  await (await assetRoute).continue();
  await expect(app.getOutputLine('first run')).toBeVisible();
});

test('a Check in a lesson stops a Playground run that waits for input', async ({ app }) => {
  await app.openPlayground();
  await app.runCode('input("Name: ")');
  await expect(app.getOutput()).toContainText('Waiting for you');
  await app.openStep('first-program/say-hello');
  await app.checkCode('print("Hello Python")');
  await expect(app.getText('Passed!')).toBeVisible();
  await app.press('Close lesson', 'Back');
  await expect(app.getOutputLine('Stopped')).toBeVisible();
  await expect(app.getOutput()).not.toContainText('Hello Python');
});
