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
    performActions: async (app) => {
      await finishFirstCourse(app);
      await app.press('Continue');
      // The lesson's XP can also earn a level, which is celebrated first.
      await app.getButton('Keep going').waitFor();
      if (await app.getText('Course complete!').isHidden()) await app.press('Keep going');
    },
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
