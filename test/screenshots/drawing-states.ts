import { expect } from '@playwright/test';

import type { ScreenState } from './screen-state';

const STAR_PROGRAM = `import turtle
t = turtle.Turtle("turtle")
t.color("purple", "gold")
t.pensize(3)
for point in range(5):
    t.forward(150)
    t.right(144)`;

async function waitForPicture(app) {
  await expect(app.page.getByRole('img', { name: /^A drawing of/ })).toBeVisible();
}

async function runExample(app, title) {
  await app.openTab('Playground');
  await app.press('Examples');
  await app.closeOverlay(title);
  await app.press('Run');
  await waitForPicture(app);
}

async function runDrawing(app, code) {
  await app.openTab('Playground');
  await app.runCode(code);
  await waitForPicture(app);
}

export const DRAWING_STATES: Record<string, ScreenState> = {
  drawing: { performActions: (app) => runExample(app, /^Colour spiral/) },
  'drawing-zoomed': {
    performActions: async (app) => {
      await runExample(app, /^Rainbow rings/);
      await app.press('Full screen', 'Zoom in');
      await waitForPicture(app);
    },
  },
  'drawing-prompt': {
    performActions: (app) =>
      runDrawing(app, `${STAR_PROGRAM}\nturtle.textinput("Star", "Next colour?")`),
    expectedText: /^Next colour/,
  },
  'drawing-step-through': {
    performActions: async (app) => {
      await runDrawing(app, STAR_PROGRAM);
      await app.press('Step', ...Array(13).fill('Next'));
      await waitForPicture(app);
    },
  },
};
