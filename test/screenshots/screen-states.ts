import { expect } from '@playwright/test';

import type { AppDriver } from '@/test/e2e/support/app-driver';

import { LESSON_STATES } from './lesson-states';
import { PLAYGROUND_STATES } from './playground-states';
import { navigateFromTab, type ScreenState } from './screen-state';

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
  'onboarding-goal': { query: 'learner=new', reach: (app) => app.press('Continue') },
  'onboarding-reminder-denied': {
    query: 'learner=new&fault=notifications',
    reach: async (app) => {
      await app.press('Continue', 'Continue');
      await app.page.getByRole('switch').click();
    },
  },
  'home-new': { query: 'learner=onboarded' },
  home: {},
  'home-finished': { query: 'learner=finished' },
  courses: { reach: navigateFromTab('Courses') },
  'course-detail': { reach: navigateFromTab('Courses', /^Data Structures/) },
  'course-detail-unstarted': { reach: navigateFromTab('Courses', /^Object-Oriented/) },
  'search-empty': { reach: (app) => app.press('Search') },
  'search-results': { reach: (app) => app.search('dict'), expectedText: /^Lesson · / },
  'search-no-results': { reach: (app) => app.search('xylophone'), expectedText: /^No results/ },
  profile: { reach: navigateFromTab('Profile') },
  'profile-new': { query: 'learner=onboarded', reach: navigateFromTab('Profile') },
  'achievement-locked': { reach: navigateFromTab('Profile', 'Well organised, locked') },
  settings: { reach: navigateFromTab('Profile', 'Settings') },
  'settings-delete': { reach: navigateFromTab('Profile', 'Settings', 'Delete all data') },
  licenses: { reach: navigateFromTab('Profile', 'Settings', 'Open-source licences') },
  'storage-write-failure': {
    reach: async (app) => {
      await app.open('fault=storage');
      await app.press('Continue');
    },
  },
  'storage-damaged-record': {
    reach: (app) => reloadWithValue(app, 'snakelet:v1:snippets:a:0', '{'),
  },
  'storage-newer-format': { reach: (app) => reloadWithValue(app, 'snakelet:v2:settings', '{}') },
};

const REVIEW_STATES: Record<string, ScreenState> = {
  'review-no-cards': { query: 'learner=onboarded', reach: navigateFromTab('Review') },
  'review-answer': { reach: navigateFromTab('Review', 'Show answer') },
  'review-question': { reach: navigateFromTab('Review', 'Show answer', /^Good/) },
  'review-summary': { reach: reviewAllCards },
  'review-nothing-due': { reach: (app) => reviewAllCards(app).then(() => app.press('Done')) },
};

/** Every screen and state, for screenshots and the accessibility audit. */
export const SCREEN_STATES = {
  ...NAVIGATION_STATES,
  ...LESSON_STATES,
  ...PLAYGROUND_STATES,
  ...REVIEW_STATES,
};

const ANIMATION_SETTLE_MS = 600;

export async function openScreenState(
  app: AppDriver,
  { query = 'learner=mid-course', reach, expectedText }: ScreenState,
) {
  await app.open(query);
  await reach?.(app);
  if (expectedText) await expect(app.getText(expectedText).first()).toBeVisible();
  await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
}
