import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, renderApp } from '@/test/support/render-app';

import { enterCode, fillField, getEditor, openTab, pressButtons } from './learner-actions';
import { getAnnouncements, setKeyboardVisible } from './system-events';

let pythonRunner;

beforeEach(async () => {
  ({ pythonRunner } = await renderApp());
  await openTab('Playground');
  await enterCode('greet()');
});

async function askForName(run) {
  return { stdout: `hi ${await run.requestInput('Name: ')}\n` };
}

it('shows and announces the output of a run', async () => {
  pythonRunner.enqueueRuns({ stdout: 'Hello\n' });
  await pressButtons('Run');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual(['Finished. Hello\n']);
});

it('announces the time limit', async () => {
  pythonRunner.enqueueRuns({ status: 'timeout' });
  await pressButtons('Run');
  expect(getAnnouncements()).toEqual(['Stopped: time limit']);
});

it("sends the answer to input() with the keyboard's return key", async () => {
  pythonRunner.enqueueRuns(askForName);
  await pressButtons('Run');
  await fillField('Your answer', 'Ana');
  await performAction(() => fireEvent(screen.getByLabelText('Your answer'), 'submitEditing'));
  expect(screen.getByText('hi Ana')).toBeOnTheScreen();
});

it('hides the editor while the keyboard is open for a prompt', async () => {
  pythonRunner.enqueueRuns(askForName);
  await pressButtons('Run');
  const editor = getEditor();
  await setKeyboardVisible(true);
  expect(editor).not.toBeVisible();
  await setKeyboardVisible(false);
  expect(editor).toBeVisible();
});

it('keeps the editor text while a crashed interpreter restarts, then runs it', async () => {
  pythonRunner.enqueueRuns({ status: 'crashed' }, ({ code }) => ({ stdout: `Ran ${code}\n` }));
  await pressButtons('Run');
  await performAction(() => pythonRunner.setState('starting'));
  expect(screen.getByText('Starting Python…')).toBeOnTheScreen();
  expect(getEditor()).toHaveTextContent('greet()');
  await pressButtons('Run');
  expect(screen.getByText('Ran greet()')).toBeOnTheScreen();
});

it('does not announce a run as finished when Python cannot start', async () => {
  pythonRunner.startResult = 'failed';
  await performAction(() => pythonRunner.setState('failed'));
  await pressButtons('Run');
  expect(new Set(getAnnouncements())).toEqual(
    new Set(['Python could not start. Restart the app.']),
  );
});

it('loads an example into the native input', async () => {
  await pressButtons('Examples', /^Dice roller/, 'Discard and open');
  expect(getEditor()).toHaveTextContent(/import random/);
});

it('lets a screen reader move the step-through slider, and announces each step', async () => {
  const frames = [{ functionName: null, variables: [] }];
  const steps = ['line', 'end'].map((event) => ({ event, line: 1, frames, outputLength: 0 }));
  pythonRunner.enqueueRuns({ trace: { steps, isTruncated: false } });
  await pressButtons('Step');
  await performAction(() =>
    fireEvent(screen.getByLabelText('Position in the run'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
  expect(getAnnouncements()).toEqual(['Line 1 is about to run', 'The program has ended']);
});
