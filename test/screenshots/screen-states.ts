import { expect } from '@playwright/test';

import type { AppDriver } from '@/test/e2e/support/app-driver';

import { CHALLENGE_STATES } from './challenge-states';
import { CONSOLE_STATES } from './console-states';
import { COURSE_STATES } from './course-states';
import { DIAGRAM_STATES } from './diagram-states';
import { DRAWING_STATES } from './drawing-states';
import { FAILURE_STATES } from './failure-states';
import { FILE_STATES } from './file-states';
import { GRADING_STATES } from './grading-states';
import { LESSON_STATES } from './lesson-states';
import { PLAYGROUND_STATES } from './playground-states';
import { PRACTICE_STATES } from './practice-states';
import { REWARD_STATES } from './reward-states';
import { navigateFromTab, type ScreenState } from './screen-state';
import { SHELL_STATES } from './shell-states';

async function reviewAllCards(app) {
  await app.openTab('Review');
  const dueCardCount = Number.parseInt(await app.getText(/^\d+ left$/).textContent());
  for (let index = 0; index < dueCardCount; index += 1) {
    await app.gradeCards(index < 2 ? 'Again' : 'Good');
  }
}

async function reloadWithValue(app, key, value) {
  await app.page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  await app.open('');
}

const NAVIGATION_STATES: Record<string, ScreenState> = {
  'onboarding-welcome': { query: 'learner=new' },
  'onboarding-goal': { query: 'learner=new', performActions: (app) => app.press('Continue') },
  'onboarding-reminder-denied': {
    query: 'learner=new&fault=notifications',
    performActions: async (app) => {
      await app.press('Continue', 'Continue');
      await app.page.getByRole('switch').click();
    },
  },
  reference: { performActions: navigateFromTab('Courses', /^Reference,/) },
  'reference-topic': { performActions: navigateFromTab('Courses', /^Reference,/, /^Strings,/) },
  'reference-entry': {
    performActions: (app) => app.search('str.split').then(() => app.press(/^text\.split\(\),/)),
  },
  'reference-entry-long-signature': {
    performActions: (app) => app.search('print').then(() => app.press(/^print\(\),/)),
  },
  'search-empty': { performActions: (app) => app.press('Search') },
  'search-results': { performActions: (app) => app.search('dict'), expectedText: /^Lesson · / },
  'search-no-results': {
    performActions: (app) => app.search('xylophone'),
    expectedText: /^No results/,
  },
  profile: { performActions: navigateFromTab('Profile') },
  'profile-new': { query: 'learner=onboarded', performActions: navigateFromTab('Profile') },
  'achievement-locked': { performActions: navigateFromTab('Profile', 'Well organised, locked') },
  settings: { performActions: navigateFromTab('Profile', 'Settings') },
  'settings-delete': { performActions: navigateFromTab('Profile', 'Settings', 'Delete all data') },
  privacy: { performActions: navigateFromTab('Profile', 'Settings', 'Privacy') },
  licenses: { performActions: navigateFromTab('Profile', 'Settings', 'Open-source licences') },
  'storage-write-failure': {
    performActions: async (app) => {
      await app.open('fault=storage');
      await app.press('Continue');
    },
  },
  'storage-corrupt-record': {
    performActions: (app) => reloadWithValue(app, 'snakelet:v1:snippets:a:0', '{'),
  },
  'storage-newer-format': {
    performActions: (app) => reloadWithValue(app, 'snakelet:v2:settings', '{}'),
  },
};

const REVIEW_STATES: Record<string, ScreenState> = {
  'review-no-cards': { query: 'learner=onboarded', performActions: navigateFromTab('Review') },
  'review-answer': { performActions: navigateFromTab('Review', 'Show answer') },
  'review-question': { performActions: navigateFromTab('Review', 'Show answer', /^Good/) },
  'review-summary': { performActions: reviewAllCards },
  'review-forgotten-cards': {
    performActions: (app) => reviewAllCards(app).then(() => app.press(/^Go over/, 'Show answer')),
  },
  'review-nothing-due': {
    performActions: (app) => reviewAllCards(app).then(() => app.press('Done')),
  },
};

/** Every screen and state, for screenshots and the accessibility audit. */
export const SCREEN_STATES = {
  ...NAVIGATION_STATES,
  ...COURSE_STATES,
  ...FAILURE_STATES,
  ...LESSON_STATES,
  ...DIAGRAM_STATES,
  ...GRADING_STATES,
  ...CHALLENGE_STATES,
  ...PLAYGROUND_STATES,
  ...FILE_STATES,
  ...DRAWING_STATES,
  ...CONSOLE_STATES,
  ...SHELL_STATES,
  ...PRACTICE_STATES,
  ...REVIEW_STATES,
  ...REWARD_STATES,
};

/** Runs in the page, so that a drill draws the same items at every visit. */
function seedRandom() {
  let state = 2027;
  Math.random = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export async function openScreenState(
  app: AppDriver,
  { query = 'learner=mid-course', performActions, expectedText }: ScreenState,
) {
  await app.page.addInitScript(seedRandom);
  await app.open(query);
  await performActions?.(app);
  if (expectedText) await expect(app.getText(expectedText).first()).toBeVisible();
  await app.waitUntilSettled();
}
