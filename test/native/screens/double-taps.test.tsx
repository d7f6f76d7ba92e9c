import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, performAction, renderApp } from '@/test/support/render-app';

import {
  getEditor,
  openFirstExercise,
  openFirstQuiz,
  openSettings,
  openStep,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';

const DOUBLE_TAP_INTERVAL_MS = 100;

/** The second tap lands on the button `replacementName`, which has replaced the first. */
async function doubleTapButton(name, replacementName = name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButtons(replacementName);
}

it('advances one step on Continue', async () => {
  await renderApp();
  await pressButtons('Start Python Basics');
  await doubleTapButton('Continue');
  expect(screen.getByLabelText(/^Step 2 of/)).toBeOnTheScreen();
});

it('keeps the explanation of a quiz answer on Check', async () => {
  await renderApp();
  await openFirstQuiz();
  await pressByRole('radio', '(Good morning)');
  await doubleTapButton('Check', 'Try again');
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

it('presses nothing in the footer that replaces the key bar', async () => {
  const { pythonRunner } = await renderApp();
  await openFirstExercise();
  await performAction(() => fireEvent(getEditor(), 'focus'));
  fireEvent(getEditor(), 'blur');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButtons('Check');
  expect(pythonRunner.calls).toEqual([]);
});

it('reveals one hint on "Next hint"', async () => {
  await renderApp();
  await openFirstExercise();
  await pressButtons('Hint');
  await doubleTapButton(/^Next hint/);
  expect(screen.getByText('Hint 2 of 3')).toBeOnTheScreen();
});

it('places one line of the line puzzle', async () => {
  await renderApp();
  await openStep('first-program/finish-the-sign');
  await pressButtons(/^Hint/, /^Next hint/, /^Next hint/, 'Order the lines');
  await doubleTapButton(/^Add line: .*lunch/, /^Add line: .*Thanks/);
  expect(screen.getAllByLabelText(/^Remove line/)).toHaveLength(1);
});

it('does not undo Keep', async () => {
  const { pythonRunner } = await renderApp();
  await openTab('Playground');
  const file = { path: 'log.txt', text: 'a', byteCount: 1, base64: 'YQ==' };
  pythonRunner.enqueueRuns({ outputFiles: [file] });
  await pressButtons('Run');
  await doubleTapButton('Keep log.txt', 'Undo keeping log.txt');
  expect(screen.getByText('Kept for the next run')).toBeOnTheScreen();
});

it('grades no card on "Show answer"', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  await doubleTapButton('Show answer', /^Good/);
  expect(screen.getByText('3 left')).toBeOnTheScreen();
});

it('keeps Undo available on a grade', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  await pressButtons('Show answer');
  await doubleTapButton(/^Good/, 'Show answer');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

async function revealLastCard() {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  await pressButtons('Show answer', /^Good/, 'Show answer', /^Good/, 'Show answer');
}

it('keeps the summary on the grade of the last card', async () => {
  await revealLastCard();
  await doubleTapButton(/^Good/, 'Done');
  expect(screen.getByText('Review complete!')).toBeOnTheScreen();
});

it('opens no lesson on the summary’s Done', async () => {
  await revealLastCard();
  await pressButtons(/^Good/);
  await doubleTapButton('Done', 'Continue learning');
  expect(screen.getByText(/^Nothing due/)).toBeOnTheScreen();
});

it('presses nothing on the screen that Back uncovers', async () => {
  await renderApp();
  await pressButtons('Start Python Basics', 'Search');
  await doubleTapButton('Back', 'Close lesson');
  expect(screen.getByRole('button', { name: 'Close lesson' })).toBeOnTheScreen();
});

it('does not confirm "Delete all data"', async () => {
  await renderApp();
  await openSettings();
  await doubleTapButton('Delete all data', 'Delete everything');
  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
});
