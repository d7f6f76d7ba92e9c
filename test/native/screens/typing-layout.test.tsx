import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { advanceTime, performAction, renderApp } from '@/test/support/render-app';

import { getEditor, openStep, openTab } from './learner-actions';

let pythonRunner;

function queryKeyBar() {
  return screen.queryByLabelText('Coding keys');
}

/** Advances no timer after the press. */
async function pressWhileTyping(buttonName, script) {
  pythonRunner.enqueueRuns(script);
  await performAction(() => fireEvent(getEditor(), 'focus'));
  const button = screen.getByRole('button', { name: buttonName });
  await act(async () => {
    fireEvent.press(button);
    fireEvent(getEditor(), 'blur');
  });
}

const runForever = (run) => run.waitForStop();
const openPlayground = () => openTab('Playground');
const openExercise = () => openStep('first-program/finish-the-sign');

beforeEach(async () => {
  ({ pythonRunner } = await renderApp());
});

describe.each([
  ['Run', 'the Playground', openPlayground],
  ['Check', 'an exercise', openExercise],
])('%s in the key bar of %s', (buttonName, _screenName, openScreen) => {
  beforeEach(openScreen);

  it('ends typing with the result', async () => {
    await pressWhileTyping(buttonName, {});
    expect(queryKeyBar()).not.toBeOnTheScreen();
  });

  it('closes the keyboard before it ends typing', async () => {
    await pressWhileTyping(buttonName, runForever);
    expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
    expect(queryKeyBar()).toBeOnTheScreen();
  });

  it('offers Stop when the program is slow', async () => {
    await pressWhileTyping(buttonName, runForever);
    await advanceTime(300);
    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
  });
});

it('ends typing with the first prompt', async () => {
  await openPlayground();
  await pressWhileTyping('Run', (run) => run.requestInput('Name: '));
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

it('continues typing when the editor regains focus before the result', async () => {
  await openPlayground();
  await pressWhileTyping('Run', runForever);
  await performAction(() => fireEvent(getEditor(), 'focus'));
  expect(queryKeyBar()).toBeOnTheScreen();
});
