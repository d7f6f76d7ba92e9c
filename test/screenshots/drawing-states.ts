import { expect } from '@playwright/test';

import type { ScreenState } from './screen-state';

const STAR_PROGRAM = `import turtle
t = turtle.Turtle("turtle")
t.color("purple", "gold")
t.pensize(3)
for point in range(5):
    t.forward(150)
    t.right(144)`;

const JOINED_EQUALS_SIGN = `import turtle
turtle.color("teal")
turtle.pensize(10)
turtle.forward(100)
turtle.goto(0, 40)
turtle.forward(100)`;

async function waitForPictures(app, count) {
  await expect(app.page.getByRole('img', { name: /^A drawing of/ })).toHaveCount(count);
}

async function openDrawingStep(app, stepId) {
  const step = await app.openStep(stepId);
  await waitForPicture(app);
  return step;
}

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
  'drawing-example': {
    performActions: (app) => openDrawingStep(app, 'drawing-with-loops/circles-and-dots'),
  },
  'drawing-quiz': { performActions: (app) => openDrawingStep(app, 'lines-and-turns/which-turn') },
  'drawing-exercise': {
    performActions: (app) => openDrawingStep(app, 'drawing-with-loops/sun-rays'),
  },
  'drawing-exercise-typing': {
    performActions: async (app) => {
      await openDrawingStep(app, 'drawing-with-loops/stop-sign');
      await app.getEditor().press('Control+End');
      await waitForPicture(app);
    },
  },
  'drawing-exercise-run': {
    performActions: async (app) => {
      await openDrawingStep(app, 'lines-and-turns/equals-sign');
      await app.getEditor().fill(JOINED_EQUALS_SIGN);
      await app.press('Hide keyboard', 'Run');
      await waitForPictures(app, 4);
    },
  },
  'drawing-exercise-failed': {
    performActions: async (app) => {
      await openDrawingStep(app, 'lines-and-turns/equals-sign');
      await app.checkCode(JOINED_EQUALS_SIGN);
      await waitForPictures(app, 4);
    },
    expectedText: /lines where the target has none/,
  },
  'drawing-exercise-passed': {
    query: 'learner=finished',
    performActions: async (app) => {
      const step = await openDrawingStep(app, 'travel-poster-finish/draw-poster');
      await app.checkCode(step.solution);
      await waitForPictures(app, 4);
    },
    expectedText: 'Passed!',
  },
  'drawing-empty': {
    performActions: (app) =>
      app.openTab('Playground').then(() => app.runCode('import turtle\npen = turtle.Turtle()')),
    expectedText: 'Drawing',
  },
  'drawing-time-limit': {
    query: 'learner=mid-course&runTimeoutMs=5000',
    performActions: (app) => runDrawing(app, `${STAR_PROGRAM}\nimport time\ntime.sleep(60)`),
    expectedText: 'Stopped: time limit',
  },
};
