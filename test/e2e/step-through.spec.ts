import { expect, test } from './support/fixtures';

async function recordProgram(app, code) {
  await app.openPlayground();
  await app.getEditor().fill(code);
  await app.press('Hide keyboard', 'Step');
}

async function dragSliderToEnd(page) {
  await page.getByRole('slider').hover();
  const { y, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

function getOutputSoFar(page) {
  return page.getByRole('region', { name: 'Output so far' });
}

const COUNT_PROGRAM = 'count = 41\ncount += 1\nprint(count)';

test('Next runs one line and marks the variable that it changed', async ({ app }) => {
  await recordProgram(app, COUNT_PROGRAM);
  await app.press('Next', 'Next');
  await expect(app.getText('Line 3 is about to run')).toBeVisible();
  await expect(app.getGroup('count: 42, changed')).toBeVisible();
});

test('Back removes the output of the last line', async ({ app, page }) => {
  await recordProgram(app, COUNT_PROGRAM);
  await app.press('Next', 'Next', 'Next');
  await expect(getOutputSoFar(page)).toContainText('42');
  await app.press('Back');
  await expect(getOutputSoFar(page)).not.toContainText('42');
});

test('dragging the slider reaches the end of the run', async ({ app, page }) => {
  await recordProgram(app, 'for number in range(20):\n    pass');
  await dragSliderToEnd(page);
  await expect(app.getText('The program has ended')).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
});

test('names that share one object are grouped, and a copy is not', async ({ app, page }) => {
  await recordProgram(app, 'cart = [1]\nalias = cart\ncopy = cart[:]\npass');
  await dragSliderToEnd(page);
  await expect(app.getGroup('cart and alias: 1')).toBeVisible();
  await expect(app.getGroup('copy: 1')).toBeVisible();
});

test('a return step shows the value', async ({ app }) => {
  await recordProgram(app, 'def double(number):\n    return number * 2\ndouble(21)');
  await app.press('Next', 'Next', 'Next');
  await expect(app.getText('double returns 42')).toBeVisible();
});

test('recursion shows one frame per call, innermost first', async ({ app }) => {
  await recordProgram(app, 'def count(n):\n    return n and count(n - 1)\ncount(2)');
  await app.press('Next', 'Next', 'Next', 'Next');
  await expect(app.getGroup('Call to count')).toContainText(['0', '1', '2']);
});

test('an instance shows its attributes', async ({ app, page }) => {
  await recordProgram(
    app,
    'class Dog:\n    def __init__(self, name):\n        self.name = name\npet = Dog("Rex")',
  );
  await dragSliderToEnd(page);
  await expect(app.getGroup(/^pet: .*name.*'Rex'/)).toBeVisible();
});

test('input() is asked once while recording', async ({ app, page }) => {
  await recordProgram(app, 'name = input("Name: ")\nprint("hi", name)');
  await app.submitInput('Ana');
  await app.press('Next', 'Next');
  await expect(app.getGroup("name: 'Ana'")).toBeVisible();
  await expect(getOutputSoFar(page)).toContainText(/Name: Ana\s*hi Ana/);
});

test('a run that ends in an error can be stepped up to its explanation', async ({ app, page }) => {
  await recordProgram(app, 'guests = 0\nprint(10 / guests)');
  await dragSliderToEnd(page);
  await expect(app.getGroup('Explanation')).toContainText('guests');
  await app.press('Back');
  await expect(app.getText(/^Line 2 raised ZeroDivisionError/)).toBeVisible();
});

test('the recording says that it stops at 2,000 steps', async ({ app, page }) => {
  await recordProgram(app, 'for number in range(5000):\n    pass');
  await dragSliderToEnd(page);
  await expect(app.getText(/^The recording stops here, at its limit of 2,000 steps/)).toBeVisible();
});

test('a changed item beyond the first 20 is shown and marked', async ({ app }) => {
  await recordProgram(app, 'days = list(range(1, 32))\ndays[30] = 0');
  await app.press('Next', 'Next');
  await expect(app.getGroup(/\+10 more, \[30\] = 0, changed$/)).toBeVisible();
});

test('the code follows a jump of 1,000 lines', async ({ app, page }) => {
  await recordProgram(app, `first = 1${'\n'.repeat(1_000)}distant = 2`);
  await app.press('Next');
  await expect(page.locator('svg').getByText('distant')).toBeInViewport();
});
