import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';

import { isGradedStep } from '@/domain/progress/lesson-progress';
import { FIRST_LESSON_XP, getStepLabel, listSteps } from '@/test/support/bundled-lessons';
import { renderApp } from '@/test/support/render-app';

import {
  answerQuiz,
  completeSteps,
  enterCode,
  getEditor,
  openFirstExercise,
  openFirstQuiz,
  openStep,
  openTab,
  passStep,
  pressButtons,
} from './learner-actions';
import { getAnnouncements } from './system-events';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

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
});

it('announces Lesson complete', async () => {
  const { pythonRunner } = await renderApp();
  await pressButtons('Start Python Basics');
  await completeSteps(listSteps('first-program'), pythonRunner);
  expect(screen.getByText('Lesson complete!')).toBeOnTheScreen();
  expect(getAnnouncements()).toContain(`Lesson complete. ${FIRST_LESSON_XP} XP earned.`);
});

describe('an example', () => {
  let pythonRunner;

  beforeEach(async () => {
    ({ pythonRunner } = await renderApp());
    await pressButtons('Start Python Basics', 'Continue');
  });

  it('as the second step, shows one as finished', () => {
    const now = Math.round(100 / listSteps('first-program').length);
    expect(screen.getByLabelText(/^Step 2 of/)).toHaveAccessibilityValue({ now });
  });

  it('is traced by "Watch it run"', async () => {
    await pressButtons('Watch it run');
    expect(pythonRunner.calls).toMatchObject([
      { code: 'print("The kettle is on")', options: { shouldTrace: true } },
    ]);
  });

  it('is copied to the clipboard', async () => {
    await pressButtons('Copy code');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('print("The kettle is on")');
  });
});

describe('looking up', () => {
  it('a step of the open lesson keeps the saved step', async () => {
    await renderApp();
    await openFirstExercise();
    await openStep('first-program/parts-of-print');
    await pressButtons('Continue', /^Close (lesson|preview)/, 'Back', 'Close lesson', 'Continue');
    expect(screen.getByLabelText(getStepLabel('first-program/say-hello'))).toBeOnTheScreen();
  });

  it('a step of the open lesson shows a preview that leads back to it', async () => {
    await renderApp();
    await openFirstExercise();
    await openStep('first-program/parts-of-print');
    await pressButtons('Back to the lesson');
    expect(screen.getByLabelText(getStepLabel('first-program/say-hello'))).toBeOnTheScreen();
  });

  it('a completed lesson of another course keeps the Continue card', async () => {
    await renderApp({ completedLessonCount: 1 });
    await openStep('guessing-game-one-guess/compare-guess');
    await pressButtons('Check', 'Close lesson', 'Back');
    await openStep('first-program/parts-of-print');
    await pressButtons('Continue', 'Close lesson', 'Back');
    expect(screen.getByText('Planning a guessing game')).toBeOnTheScreen();
  });

  it('a locked lesson returns from its course to the results', async () => {
    await renderApp();
    await openTab('Courses');
    await pressButtons(/^Python Basics,/, /^Your first program,/);
    await openStep('powers-and-precedence/oven-temperature');
    await pressButtons('See the course', 'Back');
    expect(screen.getByLabelText('Search lessons')).toBeOnTheScreen();
  });

  it('a locked lesson pages over its quizzes and exercises', async () => {
    await renderApp();
    await openStep('dictionaries/restock');
    await pressButtons('Previous step');
    expect(screen.getByText('Example')).toBeOnTheScreen();
  });
});

it('keeps one copy of a lesson that is resumed above itself', async () => {
  await renderApp();
  await pressButtons('Start Python Basics');
  await openStep('powers-and-precedence/oven-temperature');
  await pressButtons('See the course', /^Your first program,/, 'Close lesson', 'Back', 'Back');
  expect(screen.getByLabelText('Home')).toBeSelected();
});

it('offers Finish again at the only step that was jumped over', async () => {
  const { pythonRunner } = await renderApp();
  const steps = listSteps('first-program');
  const jumpedStep = steps.slice(0, -1).findLast(isGradedStep);
  await pressButtons('Start Python Basics');
  await completeSteps(steps.slice(0, steps.indexOf(jumpedStep)), pythonRunner);
  await pressButtons('Close lesson');
  await completeSteps([await openStep(steps.at(-1).id)], pythonRunner);
  await passStep(jumpedStep, pythonRunner);
  await pressButtons('Finish');
  expect(screen.getByText('Lesson complete!')).toBeOnTheScreen();
});
