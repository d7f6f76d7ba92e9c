import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { renderApp } from '@/test/support/render-app';

import {
  answerQuiz,
  enterCode,
  getEditor,
  openFirstExercise,
  openFirstQuiz,
  pressButtons,
} from './learner-actions';
import { getAnnouncements } from './system-events';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

describe('a quiz', () => {
  beforeEach(async () => {
    await renderApp();
    await openFirstQuiz();
  });

  it('is announced, like each step before it', () => {
    expect(getAnnouncements()).toEqual([
      'Learn: One line is enough',
      'Example: How print works',
      'Quiz: What does this print?',
    ]);
  });

  it('plays the error haptic for a wrong answer and the success haptic for a right one', async () => {
    await answerQuiz('(Good morning)');
    await answerQuiz('Good morning');
    expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['success']]);
  });

  it('is graded on a device whose haptics reject', async () => {
    Haptics.notificationAsync.mockRejectedValueOnce(new Error('No vibrator'));
    await answerQuiz('Good morning');
    expect(screen.getByText('+5 XP')).toBeOnTheScreen();
  });

  it('announces the result, the XP and the explanation', async () => {
    await answerQuiz('Good morning');
    expect(getAnnouncements().at(-1)).toMatch(/^Correct! 5 XP\. Python shows only what is between/);
  });
});

describe('an exercise', () => {
  let pythonRunner;

  beforeEach(async () => {
    ({ pythonRunner } = await renderApp());
    await openFirstExercise();
    await enterCode('print(greeting)');
    Haptics.notificationAsync.mockClear();
  });

  it('checks the text of the native input', async () => {
    await pressButtons('Check');
    expect(pythonRunner.calls).toMatchObject([{ code: 'print(greeting)' }]);
  });

  it('plays the error haptic for a failure and the success haptic for a pass', async () => {
    pythonRunner.enqueueRuns({ stdout: 'Goodbye\n' }, { stdout: 'Hello Python\n' });
    await pressButtons('Check', 'Check');
    expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['success']]);
  });

  it('announces the result of every Check, even an unchanged one', async () => {
    pythonRunner.defaultScript = { stdout: 'Goodbye\n' };
    await pressButtons('Check', 'Check');
    expect(getAnnouncements().filter((text) => text === '0 of 1 test passed')).toHaveLength(2);
  });

  it('keeps the code and grades nothing when the interpreter crashes', async () => {
    pythonRunner.enqueueRuns({ status: 'crashed' });
    await pressButtons('Check');
    expect(screen.getByText(/^Python was interrupted, so this didn’t count/)).toBeOnTheScreen();
    expect(getEditor()).toHaveTextContent('print(greeting)');
  });

  it('stops a running Check when the lesson is closed', async () => {
    pythonRunner.enqueueRuns((run) => run.waitForStop());
    await pressButtons('Check');
    jest.spyOn(pythonRunner, 'stop');
    await pressButtons('Close lesson');
    expect(pythonRunner.stop).toHaveBeenCalledTimes(1);
  });

  it('leads on to Lesson complete, which is announced', async () => {
    pythonRunner.enqueueRuns(
      { stdout: 'Hello Python\n' },
      { stdout: 'Gone to lunch\nBack at two\nThanks\n' },
    );
    await pressButtons('Check', 'Continue', 'Continue');
    await answerQuiz('print("Welcome")');
    await pressButtons('Continue', 'Check', 'Finish');
    expect(screen.getByText('Lesson complete!')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Lesson complete. 40 XP earned.');
  });
});
