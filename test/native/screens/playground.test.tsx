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

it('keeps a dialog visible when its keyboard opens during a prompt', async () => {
  pythonRunner.enqueueRuns(askForName);
  await pressButtons('Run', 'Add a file or arguments', /^New module/);
  await setKeyboardVisible(true);
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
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

it('shows coloured output in its colour', async () => {
  pythonRunner.enqueueRuns({ stdout: '\x1b[32mPassed\x1b[0m\n' });
  await pressButtons('Run');
  expect(screen.getByText('Passed')).toHaveStyle({ color: '#52D273' });
});

it('shows bold output in the bold font', async () => {
  pythonRunner.enqueueRuns({ stdout: '\x1b[1mTotal\n' });
  await pressButtons('Run');
  expect(screen.getByText('Total')).toHaveStyle({ fontFamily: 'IBMPlexMono_700Bold' });
});

it('announces the text that the console shows, without escape sequences', async () => {
  pythonRunner.enqueueRuns({ stdout: '50%\r\x1b[32mDone\n' });
  await pressButtons('Run');
  expect(getAnnouncements()).toEqual(['Finished. Done\n']);
});

it('hides the answer to a secret prompt', async () => {
  pythonRunner.enqueueRuns((run) => {
    run.options.onEvent({ type: 'needInput', isSecret: true });
    return run.waitForStop();
  });
  await pressButtons('Run');
  expect(screen.getByLabelText('Your answer')).toHaveProp('secureTextEntry', true);
});

it('keeps a half-typed answer while the editor has the focus', async () => {
  pythonRunner.enqueueRuns(askForName);
  await pressButtons('Run');
  await fillField('Your answer', 'An');
  await enterCode('greet(1)');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('An');
});

it('starts a new run without the half-typed answer of the last', async () => {
  pythonRunner.enqueueRuns(askForName, askForName);
  await pressButtons('Run');
  await fillField('Your answer', 'An');
  await pressButtons('Stop', 'Run');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

it('says that Python is ready once Retry succeeds after a failed run', async () => {
  pythonRunner.startResult = 'failed';
  await performAction(() => pythonRunner.setState('failed'));
  await pressButtons('Run');
  pythonRunner.startResult = 'ready';
  await pressButtons('Retry');
  expect(screen.getByText(/^Python is ready/)).toBeOnTheScreen();
});

it('lists the written file and the input file after a run', async () => {
  pythonRunner.enqueueRuns({ outputFiles: [{ path: 'top.txt', byteCount: 1, text: 'a' }] });
  await pressButtons('Examples', /^Favourite words/, 'Discard and open', 'Run');
  expect(screen.getAllByText(/^(diary|top)\.txt$/)).toHaveLength(2);
});

it('shows a long file in several Texts', async () => {
  const file = { path: 'log.txt', byteCount: 3_000, text: 'entry\n'.repeat(500) };
  pythonRunner.enqueueRuns({ outputFiles: [file] });
  await pressButtons('Run', /^Open log\.txt/);
  expect(screen.getAllByText(/^entry/)[0].children[0].split('\n').length).toBeLessThan(25);
});
