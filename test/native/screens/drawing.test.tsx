import { act, fireEvent, screen } from '@testing-library/react-native';

import { CORNER_COMMANDS } from '@/test/support/drawing-fixtures';
import { renderApp } from '@/test/support/render-app';

import { enterCode, openTab, pressButtons } from './learner-actions';

const DESCRIPTION = 'A drawing of 2 lines in red, on white.';
const IN_PROGRESS = 'The turtle is drawing.';

async function runDrawing(finishRun = () => ({})) {
  const { pythonRunner } = await renderApp();
  await openTab('Playground');
  await enterCode('draw()');
  pythonRunner.enqueueRuns((run) => {
    run.options.onEvent({ type: 'drawing', commands: CORNER_COMMANDS });
    return finishRun(run);
  });
  await pressButtons('Run');
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

it('animates a drawing, and then shows and describes the whole picture', async () => {
  await runDrawing();
  const layout = { width: 300, height: 200 };
  fireEvent(screen.getByLabelText(IN_PROGRESS), 'layout', { nativeEvent: { layout } });
  await advanceTime(2_100);
  const paths = screen.getByLabelText(DESCRIPTION).findAllByType('RNSVGPath');
  expect(paths.map(({ props }) => props.d)).toEqual(['M0 0L100 0L100 100']);
});

it('skips to the finished picture', async () => {
  await runDrawing();
  await pressButtons('Skip ahead');
  await advanceTime(50);
  expect(screen.getByLabelText(DESCRIPTION)).toBeOnTheScreen();
});

it('replays a finished drawing', async () => {
  await runDrawing();
  await advanceTime(2_100);
  await pressButtons('Replay');
  await advanceTime(50);
  expect(screen.getByLabelText(IN_PROGRESS)).toBeOnTheScreen();
});

it('keeps the drawing in view after a timeout, and says why it stopped', async () => {
  await runDrawing(() => ({ status: 'timeout' }));
  expect(screen.getByLabelText(IN_PROGRESS)).toBeOnTheScreen();
  expect(screen.getByText('Stopped: time limit')).toBeOnTheScreen();
});

it('shows the output after an error', async () => {
  await runDrawing(() => ({ status: 'error', traceback: 'ValueError: no' }));
  expect(screen.getByText('ValueError: no')).toBeOnTheScreen();
});

it('asks a question below the drawing', async () => {
  await runDrawing((run) => run.requestInput('Sides? '));
  expect(screen.getByLabelText(IN_PROGRESS)).toBeOnTheScreen();
  expect(screen.getByText('Sides?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});
