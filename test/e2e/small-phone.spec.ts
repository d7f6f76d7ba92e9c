import { KEYS } from '@/components/editor/key-bar-layout';

import { getCaretLine } from './support/caret-line';
import { expect, test } from './support/fixtures';

const FULL_VIEWPORT = { width: 360, height: 640 };
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

/** What the learner types at the starter code's caret, relying on auto-indent. */
const KEYSTROKES_BY_STEP_ID = {
  'variables/weekly-pay': 'pay = hours * rate\nprint("Pay:", pay)',
  'length-and-indexing/crossword-clue': 'word = input()\nprint(word[0], word[-1], len(word))',
  'while-loops/lily-pond': 'while area < pond:\narea *= 2\nweeks += 1',
  'and-or-not/sailing-weather':
    'if wind > 20 or degrees < 5:\nprint(day, "off")\nelse:\nprint(day, "on")',
  'slicing-lists/recent-payments': 'def get_latest(payments):\nreturn payments[-3:]',
  'dictionaries/dialling-code': 'print(f"+{codes[country]}")',
  'methods/top-up': 'def add_credit(self, amount):\nself.credit += amount',
  'properties/holiday-left': '@property\ndef remaining(self):\nreturn self.allowed - self.taken',
  'reading-a-file/word-count':
    'with open("speech.txt") as file:\nprint(len(file.read().split()), "words")',
  'tic-tac-toe-board/print-board': 'for i in 0, 3, 6:\nprint("|".join(labels[i:i + 3]))',
};

/** Uses the key bar for every character that it has, and the keyboard for the rest. */
async function pressKey(app, character) {
  const label = KEYS.find((key) => key.symbol === character)?.label;
  if (label) await app.press(label);
  else await app.page.keyboard.type(character);
}

async function expectTypingControlsInViewport(app) {
  await expect(app.page.getByRole('region', { name: 'Task' })).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Check')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => getCaretLine(app))
    .toMatchObject({ isInEditor: true, isInViewport: true });
}

test.use({ viewport: FULL_VIEWPORT });

test('ten exercises are solved with the task, the caret and Check above the keyboard', async ({
  app,
  page,
}, testInfo) => {
  test.slow();
  await app.open('learner=finished');
  for (const [stepId, keystrokes] of Object.entries(KEYSTROKES_BY_STEP_ID)) {
    await test.step(stepId, async () => {
      await app.openStep(stepId);
      await app.getEditor().focus();
      await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
      await expectTypingControlsInViewport(app);
      for (const line of keystrokes.split(/(?<=\n)/)) {
        for (const character of line) await pressKey(app, character);
        await expectTypingControlsInViewport(app);
      }
      await page.screenshot({ path: testInfo.outputPath(`${stepId}.png`) });
      await app.press('Check');
      await page.setViewportSize(FULL_VIEWPORT);
      await expect(app.getText('Passed!')).toBeInViewport();
      await app.press('Close lesson', 'Back');
    });
  }
});
