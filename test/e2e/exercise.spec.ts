import { loadLessonContent } from '@/services/curriculum';
import { getStepLabel } from '@/test/support/bundled-lessons';

import { getCaretLine } from './support/caret-line';
import { expect, test } from './support/fixtures';

test.describe('a failed Check', () => {
  test.beforeEach(({ app }) => app.open('learner=finished'));

  test('shows the input, the expected output and the actual output', async ({ app }) => {
    await app.openStep('powers-and-precedence/oven-temperature');
    await app.checkCode('print(input() * 2)');
    await expect(app.getText('0 of 3 tests passed')).toBeVisible();
    await expect(app.getGroup('Input')).toContainText('350');
    await expect(app.getGroup('Expected')).toContainText('177');
    await expect(app.getGroup('Your output')).toContainText('350350');
  });

  test('never shows the expected output of a hidden case', async ({ app, page }) => {
    await app.openStep('powers-and-precedence/oven-temperature');
    await app.checkCode('print(177 if input() == "350" else 100)');
    await expect(app.getText('2 of 3 tests passed')).toBeVisible();
    await expect(app.getGroup('Input')).toContainText('425');
    await expect(app.getGroup('Your output')).toContainText('100');
    await expect(page.getByRole('region', { name: 'Test results' })).not.toContainText('218');
  });

  test('shows the call that failed', async ({ app }) => {
    await app.openStep('slicing-lists/recent-payments');
    await app.checkCode('def get_latest(payments):\n    return payments[2:]');
    await expect(app.getGroup('Test code')).toContainText('get_latest([15, 8])');
  });

  test('ends at the first case that reaches the time limit', async ({ app, page }) => {
    await app.open('runTimeoutMs=200');
    await app.openStep('powers-and-precedence/oven-temperature');
    await app.checkCode('while True: pass');
    await expect(app.getText('Stopped: time limit')).toBeVisible();
    await expect(page.getByRole('tab', { name: /, not run$/ })).toHaveCount(2);
  });

  const NEAR_MISSES = [
    {
      name: 'letter case',
      stepId: 'first-program/say-hello',
      code: 'print("hello python")',
      expectedMessage: /^Only the capital letters differ/,
    },
    {
      name: 'spacing',
      stepId: 'first-program/say-hello',
      code: 'print("Hello ", "Python")',
      expectedMessage: /^Only the spacing differs/,
    },
    {
      name: 'a float for an integer',
      stepId: 'variables/weekly-pay',
      code: 'pay = 32 * 14.0\nprint("Pay:", pay)',
      expectedMessage: /^Your output has 448\.0 instead of 448/,
    },
    {
      name: 'print for return',
      stepId: 'slicing-lists/recent-payments',
      code: 'def get_latest(payments):\n    print(payments[-3:])',
      expectedMessage: /prints the answer instead of returning it/,
    },
  ];

  for (const { name, stepId, code, expectedMessage } of NEAR_MISSES) {
    test(`names a near miss: ${name}`, async ({ app }) => {
      await app.openStep(stepId);
      await app.checkCode(code);
      await expect(app.getText(expectedMessage)).toBeInViewport();
    });
  }
});

test('Run shows the output of a correct answer and awards nothing', async ({ app }) => {
  await app.open();
  await app.openStep('first-program/say-hello');
  await app.getEditor().fill('print("Hello Python")');
  await app.press('Hide keyboard', 'Run');
  await expect(app.getOutputLine('Hello Python')).toBeVisible();
  await app.expectTotalXp(0);
});

test('Run calls a bare function with the first visible case', async ({ app }) => {
  await app.open();
  const step = await app.openStep('guessing-game-one-guess/compare-guess');
  await app.getEditor().fill(step.solution);
  await app.press('Hide keyboard', 'Run');
  await expect(app.getOutputLine('Too low')).toBeVisible();
});

test('a trial print does not fail a correct function', async ({ app }) => {
  await app.open();
  const step = await app.openStep('guessing-game-one-guess/compare-guess');
  await app.checkCode(`${step.solution}\nprint(compare_guess(1, 1))`);
  await expect(app.getText('Passed!')).toBeVisible();
});

test('following the lesson link of an error keeps the saved step', async ({ app, page }) => {
  await app.open();
  await app.press('Start Python Basics');
  await app.advanceToStep('first-program/say-hello');
  await app.checkCode('print(Hello Python)');
  await page.getByRole('link', { name: /^Reference/ }).click();
  await app.press(/^Lesson: /, 'Continue', 'Close preview');
  await app.restart();
  await app.press('Continue');
  await expect(app.getProgressBar(getStepLabel('first-program/say-hello'))).toBeVisible();
});

test('the explanation of a crash is in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('learner=mid-course');
  await app.openStep('dictionaries/restock');
  await app.checkCode('stock = {}\nprint(stock[input()])');
  await expect(app.getGroup('Explanation')).toBeInViewport({ ratio: 1 });
});

test('the input file of an exercise can be read on the step', async ({ app }) => {
  await app.open('learner=finished');
  await app.openStep('reading-a-file/word-count');
  await app.press('Open speech.txt');
  await expect(app.getText(/^Friends, raise your glasses\./)).toBeVisible();
});

test.describe('the last step of a project', () => {
  test.beforeEach(({ app }) => app.open('learner=finished'));

  test('opens with the editor at the line to fill in', async ({ app }) => {
    const step = await app.openStep('guessing-game-rounds/whole-game');
    await expect
      .poll(() => getCaretLine(app))
      .toMatchObject({ caretOffset: step.caretOffset, isInEditor: true });
  });

  test('keeps the program as a snippet when the lesson is finished', async ({ app }) => {
    await app.openStep(loadLessonContent('expense-report-layout').steps[0].id);
    await app.finishLesson('expense-report-layout');
    await app.restart();
    await app.openTab('Playground');
    await app.press('My snippets');
    await expect(app.getButton(/^Open Expense report/)).toBeVisible();
  });

  test('asks before it replaces a snippet that has its title', async ({ app }) => {
    await app.openTab('Playground');
    await app.saveSnippet('Expense report', 'print("mine")');
    await app.openStep(loadLessonContent('expense-report-layout').steps[0].id);
    await app.finishLesson('expense-report-layout');
    await expect(app.getHeading('Replace “Expense report”?')).toBeVisible();
    await app.press('Replace the snippet');
    await expect(app.getText(/^Your program, “Expense report”, is in/)).toBeVisible();
  });

  test('saves the program as a snippet that runs with its input files', async ({ app }) => {
    const step = await app.openStep('expense-report-layout/whole-report');
    await app.checkCode(step.solution);
    await app.press('Save to My snippets');
    await expect(app.getButton('Saved to My snippets')).toBeDisabled();
    await app.press('Close lesson', 'Back');
    await app.openTab('Playground');
    await app.press('My snippets', /^Open Expense report/, 'Run');
    await expect(app.getEditor()).toHaveValue(step.solution);
    await expect(app.getOutput()).toContainText('Finished');
  });
});
