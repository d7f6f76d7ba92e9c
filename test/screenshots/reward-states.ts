import {
  earnSecondLevel,
  earnThreeDayStreak,
  finishFirstCourse,
  revealLongCard,
} from '@/test/e2e/support/learner-scenarios';

import { navigateFromTab, type ScreenState } from './screen-state';

export const REWARD_STATES: Record<string, ScreenState> = {
  'celebration-streak': { performActions: earnThreeDayStreak },
  'celebration-level': { performActions: earnSecondLevel },
  'celebration-course': {
    performActions: (app) => finishFirstCourse(app).then(() => app.press('Continue', 'Keep going')),
    expectedText: 'Course complete!',
  },
  'review-long-answer': { performActions: revealLongCard },
  'review-storage-failure': {
    performActions: async (app) => {
      await app.openTab('Review');
      await app.setFault('storage');
      await app.gradeCards('Good');
    },
  },
  'achievement-grid': {
    performActions: async (app) => {
      await app.openTab('Profile');
      await app.getButton('Well organised, locked').scrollIntoViewIfNeeded();
    },
  },
  'achievement-unlocked': { performActions: navigateFromTab('Profile', '30-day streak, unlocked') },
};
