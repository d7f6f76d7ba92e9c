import { screen } from '@testing-library/react-native';

import { createAllSolvedLearner, replaceStoredLearner } from '@/dev/sample-learners';
import * as challengeRules from '@/domain/practice/challenges';
import * as content from '@/services/curriculum';
import { MemoryStorage } from '@/test/support/memory-storage';
import { performAction, renderApp } from '@/test/support/render-app';

import {
  enterCode,
  fillField,
  getEditor,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';

const challenge = content.loadChallenge('gift-card-pair');
const PASSING_RUNS = challenge.tests.map(({ expectedStdout }) => ({ stdout: expectedStdout }));

async function openChallenge() {
  await pressButtons('Search');
  await fillField('Search lessons', 'spend the gift card');
  await pressButtons(/^Spend the gift card, .*Challenge · Interview$/);
}

it('loads no challenge content for Home or Courses', async () => {
  const loaders = [
    jest.spyOn(content, 'loadChallenge'),
    jest.spyOn(content, 'loadChallengeSummaries'),
  ];
  await renderApp();
  await openTab('Courses');
  for (const loader of loaders) expect(loader).not.toHaveBeenCalled();
});

describe('the challenge list', () => {
  it('names the missing lesson to a beginner', async () => {
    await renderApp();
    await openTab('Courses');
    await pressButtons(/^Challenges, 0 of/);
    expect(screen.getByText(/^This will be easier after the lesson/)).toBeOnTheScreen();
  });

  it('opens from Home once every lesson is finished, and filters by track', async () => {
    await renderApp({ completedLessonCount: content.curriculum.lessons.length });
    await pressButtons('Solve a challenge');
    await pressByRole('radio', 'Interview');
    expect(screen.getByRole('heading', { name: 'Hashing' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Numbers' })).toBeNull();
  });

  it('says when every challenge is solved', async () => {
    const storage = new MemoryStorage();
    await replaceStoredLearner(storage, createAllSolvedLearner(new Date().toISOString()));
    await renderApp({ storage });
    await pressButtons(/^Challenges/);
    expect(screen.getByText('Every challenge solved!')).toBeOnTheScreen();
  });

  it('updates when the learner returns to it, and not while they type', async () => {
    await renderApp();
    await pressButtons(/^Challenges/, /^Start /);
    const listStatuses = jest.spyOn(challengeRules, 'listChallengeStatuses');
    await enterCode('mine = 1');
    expect(listStatuses).not.toHaveBeenCalled();
    await pressButtons('Back');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('a challenge', () => {
  let services;

  async function checkCode(code, runs = PASSING_RUNS) {
    await enterCode(code);
    services.pythonRunner.enqueueRuns(...runs);
    await pressButtons(/^Check/);
  }

  beforeEach(async () => {
    services = await renderApp();
    await openChallenge();
  });

  it('earns exercise XP once, towards the goal and the streak', async () => {
    await pressButtons('Hint', 'Back to my code');
    await checkCode('mine = 1');
    await checkCode('mine = 2');
    await pressButtons('Back', 'Back');
    expect(screen.getByText('1-day streak!')).toBeOnTheScreen();
    expect(screen.getByText('12 more XP and today’s goal is done.')).toBeOnTheScreen();
  });

  it('keeps the passing code after a restart', async () => {
    await checkCode('mine = 1');
    screen.unmount();
    await renderApp({ storage: services.storage });
    await openChallenge();
    expect(getEditor()).toHaveTextContent('mine = 1');
    expect(screen.getByText('Passed!')).toBeOnTheScreen();
  });

  it('shows the discussion after the pass', async () => {
    await checkCode('mine = 1');
    await pressButtons('Continue');
    expect(screen.getByText(/^Go through the prices once/)).toBeOnTheScreen();
    expect(screen.getByText(/^Twice the items take twice the time/)).toBeOnTheScreen();
    expect(screen.getByText(/^Sort the prices and close in/)).toBeOnTheScreen();
  });

  it('explains the timeout of a large case', async () => {
    await checkCode('mine = 1', [...PASSING_RUNS.slice(0, -1), { status: 'timeout' }]);
    expect(screen.getByLabelText('Explanation')).toHaveTextContent(/over a billion pairs/);
  });

  it('steps through the test code of the selected failed case', async () => {
    await checkCode('mine = 1', PASSING_RUNS.with(1, { stdout: '' }));
    await pressButtons('Step through this test');
    expect(services.pythonRunner.calls.at(-1).options).toMatchObject({
      testCode: expect.stringContaining('find_pair([4, 9, 2], 20)'),
      shouldTrace: true,
    });
  });

  it('stores nothing when a linked lesson is opened', async () => {
    const entries = services.storage.getEntries();
    await pressButtons('Lesson: Sets');
    expect(screen.queryByLabelText('Your code')).toBeNull();
    expect(services.storage.getEntries()).toEqual(entries);
  });

  it('stays unsolved when it is skipped while Python is unavailable', async () => {
    await performAction(() => services.pythonRunner.setState('failed'));
    await pressButtons('Skip for now', 'Back');
    expect(screen.getByRole('button', { name: /^Challenges, \d+ to try/ })).toBeOnTheScreen();
  });
});
