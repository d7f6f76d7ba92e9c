import range from 'lodash/range';

import { fromDayNumber, toDayNumber } from '@/domain/dates';
import type { Activity, Stats } from '@/types/learner';

import { summarizeActivity, type UnreadableActivity } from './activity-summary';

/** The stored stats were written with the whole history, of which `activity` is the readable part. */
export function inferUnreadableActivity(
  activity: Activity,
  { totalXp, longestStreak, currentStreak, lastActiveDate }: Stats,
): UnreadableActivity {
  return {
    xp: Math.max(0, totalXp - summarizeActivity(activity).stats.totalXp),
    longestStreak,
    activeDates: lastActiveDate
      ? range(currentStreak).map((offset) => fromDayNumber(toDayNumber(lastActiveDate) - offset))
      : [],
  };
}
