import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openPlayground());

test('typed curly quotes are straightened', async ({ app }) => {
  await app.typeCode('print(“It’s”)');
  await expect(app.getEditor()).toHaveValue(`print("It's")`);
  await app.press('Run');
  await expect(app.getOutputLine("It's")).toBeVisible();
});

const PASTED_PROGRAMS = [
  { name: 'curly delimiters', code: 'print(“hi”)', expectedOutput: 'hi' },
  { name: 'a curly quote inside a string', code: 'print("it’s")', expectedOutput: 'it’s' },
  {
    name: 'a byte-order mark, CRLF, and a tab and no-break spaces as indentation',
    code: '\ufeffif True:\r\n\ttotal = 40\r\n\u00a0\u00a0\u00a0\u00a0print(total + 2)\r\n',
    expectedOutput: '42',
  },
];

for (const { name, code, expectedOutput } of PASTED_PROGRAMS) {
  test(`pasted code with ${name} prints ${expectedOutput}`, async ({ app }) => {
    await app.pasteCode(code);
    await app.press('Run');
    await expect(app.getOutputLine(expectedOutput)).toBeVisible();
  });
}

test('a backspace inside a composed word keeps the text and the caret', async ({
  app,
  context,
}) => {
  // A keyboard with suggestions sends each word as an IME composition.
  const session = await context.newCDPSession(app.page);
  await app.getEditor().focus();
  for (const text of ['p', 'pr', 'pri', 'prin', 'prinr', 'prin', 'print']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: 'print' });
  await app.typeCode('(1)');
  await expect(app.getEditor()).toHaveValue('print(1)');
  await expect(app.getEditor()).toHaveJSProperty('selectionStart', 8);
});

test('the texts of an exercise and the Playground survive "Try it" and a force quit', async ({
  app,
}) => {
  await app.typeCode('playground_text');
  await app.press('Hide keyboard');
  await app.openStep('first-program/finish-the-sign');
  await app.getEditor().fill('exercise_text');
  await app.press('Hide keyboard', 'Previous step', 'Previous step', 'Try it');
  await expect(app.getEditor()).toHaveValue(/Boil the water/);
  await app.restart();
  await app.openTab('Playground');
  await expect(app.getEditor()).toHaveValue('playground_text');
  await app.openStep('first-program/finish-the-sign');
  await expect(app.getEditor()).toHaveValue('exercise_text');
});

test('an edit beyond 50,000 characters is refused with a message', async ({ app, page }) => {
  const fullCode = 'total = 1\n'.repeat(5_000);
  await app.pasteCode(fullCode);
  await app.typeCode('x');
  await expect(page.getByRole('alert')).toContainText('up to 50,000 characters');
  await expect(app.getEditor()).toHaveValue(fullCode);
});

test('Return indents after a colon, and backspace removes the level', async ({ app, page }) => {
  await app.typeCode('if True:\n');
  await expect(app.getEditor()).toHaveValue('if True:\n    ');
  await page.keyboard.press('Backspace');
  await expect(app.getEditor()).toHaveValue('if True:\n');
});

test.describe('the key bar', () => {
  test('writes and runs a program with a chip and paired symbols', async ({ app }) => {
    await app.typeCode('pr');
    await app.press(/^Insert print/, 'Double quote');
    await app.typeCode('hi');
    await app.press('Double quote', 'Closing round bracket');
    await expect(app.getEditor()).toHaveValue('print("hi")');
    await app.press('Run');
    await expect(app.getOutputLine('hi')).toBeVisible();
  });

  test('completes a name that the learner defined', async ({ app }) => {
    await app.typeCode('ticket_price = 4\ntotal = ti');
    await app.press('Insert ticket_price');
    await expect(app.getEditor()).toHaveValue('ticket_price = 4\ntotal = ticket_price');
  });

  test('moves the caret', async ({ app }) => {
    await app.typeCode('ab\ncd');
    await app.press('Move up', 'Move left', 'Underscore', 'Move down', 'Colon');
    await expect(app.getEditor()).toHaveValue('a_b\ncd:');
  });

  test('indents and outdents the line', async ({ app }) => {
    await app.typeCode('pass');
    await app.press('Indent', 'Indent', 'Outdent');
    await expect(app.getEditor()).toHaveValue('    pass');
  });

  test('undoes and redoes an edit', async ({ app }) => {
    await app.typeCode('total');
    await app.pasteCode(' = 100');
    await app.press('Undo');
    await expect(app.getEditor()).toHaveValue('total');
    await app.press('Redo');
    await expect(app.getEditor()).toHaveValue('total = 100');
  });
});
