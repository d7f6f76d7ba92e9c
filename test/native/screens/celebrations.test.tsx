import { screen } from '@testing-library/react-native';

import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';
import { recordAward } from '@/domain/rewards/activity';
import { FIRST_LESSON_XP, listSteps } from '@/test/support/bundled-lessons';
import { MemoryStorage } from '@/test/support/memory-storage';
import { advanceTime, renderApp } from '@/test/support/render-app';

import {
  answerQuiz,
  completeSteps,
  openFirstQuiz,
  openStep,
  openTab,
  passStep,
  pressButtons,
} from './learner-actions';
import { getAnnouncements, setKeyboardVisible } from './system-events';

const TOAST_DURATION_MS = 3_000;

/** Earns the default goal of 20 XP with the two exercises of the first lesson. */
async function meetDailyGoal(pythonRunner) {
  await passStep(await openStep('first-program/say-hello'), pythonRunner);
  await pressButtons('Close lesson', 'Back');
  await passStep(await openStep('first-program/finish-the-sign'), pythonRunner);
}

/** Leaves the Lesson complete screen too. */
async function finishFirstLesson(pythonRunner) {
  await pressButtons('Start Python Basics');
  await completeSteps(listSteps('first-program'), pythonRunner);
  await pressButtons('Continue');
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

it('is not repeated by more XP after a restart', async () => {
  const { pythonRunner, storage } = await renderApp();
  await meetDailyGoal(pythonRunner);
  screen.unmount();
  await renderApp({ pythonRunner, storage });
  await passStep(await openStep('guessing-game-one-guess/compare-guess'), pythonRunner);
  expect(getAnnouncements().filter((text) => text.startsWith('Daily goal met'))).toHaveLength(1);
});

it('announces each milestone of a lesson once', async () => {
  const { pythonRunner } = await renderApp();
  await finishFirstLesson(pythonRunner);
  await advanceTime(TOAST_DURATION_MS);
  expect(getAnnouncements().filter((text) => /^(Daily goal|Achievement)/.test(text))).toEqual([
    expect.stringMatching(/^Daily goal met\. 20 XP/),
    expect.stringMatching(/^Achievement unlocked\. First lesson/),
  ]);
});

async function renderAppWithXp(amount) {
  const now = new Date().toISOString();
  const activity = recordAward(
    {},
    { id: 'earlier', amount, source: 'lesson' },
    '2027-01-04T12:00:00.000Z',
  );
  const storage = new MemoryStorage();
  await replaceStoredLearner(storage, { ...createSampleLearner(0, now), activity });
  return renderApp({ storage });
}

async function earnLevelInQuiz() {
  await renderAppWithXp(95);
  await openFirstQuiz();
  await answerQuiz('Good morning');
}

it('does not cover the feedback of a quiz with a new level', async () => {
  await earnLevelInQuiz();
  expect(screen.queryByText('You reached level 2')).not.toBeOnTheScreen();
});

it('shows a new level once the lesson is closed', async () => {
  await earnLevelInQuiz();
  await pressButtons('Close lesson');
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
});

it('delays a toast until a full-screen celebration has closed', async () => {
  const { pythonRunner } = await renderAppWithXp(85);
  await meetDailyGoal(pythonRunner);
  await pressButtons('Close lesson', 'Back');
  expect(screen.queryByText('Daily goal met')).not.toBeOnTheScreen();
  await advanceTime(TOAST_DURATION_MS);
  await pressButtons('Keep going');
  expect(screen.getByText('Daily goal met')).toBeOnTheScreen();
});

it.each([
  ['a step', 95],
  ['the completion', 100 - FIRST_LESSON_XP],
])('shows a level that %s earned between the results and the course', async (_source, xp) => {
  const { pythonRunner } = await renderAppWithXp(xp);
  await finishFirstLesson(pythonRunner);
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  await pressButtons('Keep going');
  expect(screen.getByRole('button', { name: /^Your first program, Completed/ })).toBeOnTheScreen();
});

async function earnStreakInReview() {
  await renderApp({ completedLessonCount: 2 });
  await openTab('Review');
  await pressButtons('Show answer', /^Good/);
}

it('does not interrupt a review with a streak milestone', async () => {
  await earnStreakInReview();
  expect(screen.queryByText('3 days in a row!')).not.toBeOnTheScreen();
});

it('shows a streak milestone after the last card', async () => {
  await earnStreakInReview();
  while (screen.queryByText('Show answer')) await pressButtons('Show answer', /^Good/);
  expect(screen.getByText('3 days in a row!')).toBeOnTheScreen();
});
