import { screen } from '@testing-library/react-native';

import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';
import { recordAward } from '@/domain/rewards/activity';
import { MemoryStorage } from '@/test/support/memory-storage';
import { advanceTime, renderApp } from '@/test/support/render-app';

import { answerQuiz, openFirstExercise, openFirstQuiz, pressButtons } from './learner-actions';
import { getAnnouncements, setKeyboardVisible } from './system-events';

const TOAST_DURATION_MS = 3_000;

/** Earns the default goal of 20 XP in the first lesson. */
async function meetDailyGoal(pythonRunner) {
  pythonRunner.enqueueRuns({ stdout: 'Hello Python\n' });
  await openFirstExercise();
  await pressButtons('Check', 'Continue', 'Continue');
  await answerQuiz('print("Welcome")');
}

it('waits until the keyboard closes', async () => {
  const { pythonRunner } = await renderApp();
  await setKeyboardVisible(true);
  await meetDailyGoal(pythonRunner);
  expect(screen.queryByText('Daily goal met')).not.toBeOnTheScreen();
  await advanceTime(TOAST_DURATION_MS);
  await setKeyboardVisible(false);
  expect(screen.getByText('Daily goal met')).toBeOnTheScreen();
});

it('disappears without a tap', async () => {
  const { pythonRunner } = await renderApp();
  await meetDailyGoal(pythonRunner);
  expect(screen.getByText('Daily goal met')).toBeOnTheScreen();
  await advanceTime(TOAST_DURATION_MS);
  expect(screen.queryByText('Daily goal met')).not.toBeOnTheScreen();
});

it('announces each milestone of a lesson once', async () => {
  const { pythonRunner } = await renderApp();
  await meetDailyGoal(pythonRunner);
  pythonRunner.enqueueRuns({ stdout: 'Gone to lunch\nBack at two\nThanks\n' });
  await pressButtons('Continue', 'Check', 'Finish', 'Continue');
  await advanceTime(TOAST_DURATION_MS);
  expect(getAnnouncements().filter((text) => /^(Daily goal|Achievement)/.test(text))).toEqual([
    expect.stringMatching(/^Daily goal met\. 20 XP/),
    expect.stringMatching(/^Achievement unlocked\. First lesson/),
  ]);
});

it('shows a new level at the quiz that earned it', async () => {
  const now = new Date().toISOString();
  const activity = recordAward(
    {},
    { id: 'earlier', amount: 95, source: 'lesson' },
    '2027-01-04T12:00:00.000Z',
  );
  const storage = new MemoryStorage();
  await replaceStoredLearner(storage, { ...createSampleLearner(0, now), activity });
  await renderApp({ storage });
  await openFirstQuiz();
  await answerQuiz('Good morning');
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
});
