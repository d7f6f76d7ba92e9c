import range from 'lodash/range';

import { fromDayNumber, toDayNumber } from '@/domain/dates';
import type { Activity } from '@/types/learner';

import {
  NO_UNREADABLE_ACTIVITY,
  summarizeActivity,
  type StoredSummary,
  type UnreadableActivity,
} from './activity-summary';

/** The stored stats were written with the whole history, of which `activity` is the readable part. */
export function inferUnreadableActivity(
  activity: Activity,
  { totalXp, longestStreak, currentStreak, lastActiveDate, achievementEvents }: StoredSummary,
): UnreadableActivity {
  const { stats } = summarizeActivity(activity, { ...NO_UNREADABLE_ACTIVITY, achievementEvents });
  return {
    xp: Math.max(0, totalXp - stats.totalXp),
    longestStreak,
    achievementEvents,
    activeDates: lastActiveDate
      ? range(currentStreak).map((offset) => fromDayNumber(toDayNumber(lastActiveDate) - offset))
      : [],
  };
}
