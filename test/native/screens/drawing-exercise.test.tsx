import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { curriculum } from '@/services/curriculum';
import { CORNER_COMMANDS } from '@/test/support/drawing-fixtures';
import { renderApp } from '@/test/support/render-app';

import { openStep, pressButtons } from './learner-actions';

const TARGET_DESCRIPTION = 'A drawing of 4 lines in black, on white.';
const LEARNER_DESCRIPTION = 'A drawing of 2 lines in red, on white.';

let services;

const finishAnimations = () => act(() => jest.advanceTimersByTime(2_100));

async function drawCorner(buttonLabel, stdout) {
  services.pythonRunner.enqueueRuns((run) => {
    run.options.onEvent({ type: 'drawing', commands: CORNER_COMMANDS });
    return { stdout };
  });
  await pressButtons(buttonLabel);
  await finishAnimations();
}

beforeEach(async () => {
  const completedLessonCount = curriculum.lessons.findIndex(({ id }) => id === 'lines-and-turns');
  services = await renderApp({ completedLessonCount });
  await openStep('lines-and-turns/two-stairs');
  await finishAnimations();
});

it('shows the target before any run', () => {
  expect(screen.getByLabelText(TARGET_DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getByText('Tap Run to see your drawing')).toBeOnTheScreen();
});

it('shows the target beside the drawing of a Run', async () => {
  await drawCorner('Run', '');
  expect(screen.getAllByLabelText(TARGET_DESCRIPTION)).toHaveLength(2);
  expect(screen.getAllByLabelText(LEARNER_DESCRIPTION)).toHaveLength(2);
});

it('shows a failed case as a sentence and two pictures, without its stdout', async () => {
  await drawCorner('Check', '{"differences": [{"type": "scale", "isLarger": true}]}\n');
  const results = within(screen.getByLabelText('Test results'));
  expect(results.getByText('The shape is right, but it is too big.')).toBeOnTheScreen();
  expect(results.getByLabelText(TARGET_DESCRIPTION)).toBeOnTheScreen();
  expect(results.getByLabelText(LEARNER_DESCRIPTION)).toBeOnTheScreen();
  expect(screen.queryByText(/differences/)).toBeNull();
});

it('keeps the drawing of a Run while a Check starts', async () => {
  await drawCorner('Run', '');
  services.pythonRunner.enqueueRuns((run) => run.waitForStop());
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Check' }));
  });
  expect(screen.getByLabelText(LEARNER_DESCRIPTION)).toBeOnTheScreen();
});
