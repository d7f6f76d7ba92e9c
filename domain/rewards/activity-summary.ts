import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Activity, ActivityMonth, LocalDate, Stats, XpEvent } from '@/types/learner';

import { calculateStreaks, mergeDayRanges, toDayRanges, type DayRange } from './streak';

interface MonthSummary {
  activeRanges: DayRange[];
  nonAchievementXp: number;
  goalDayCount: number;
  achievementEvents: XpEvent[];
}

/** What is still known of the XP events that could not be read at launch. */
export interface UnreadableActivity {
  xp: number;
  longestStreak: number;
  activeDates: LocalDate[];
  achievementEvents: XpEvent[];
}

export const NO_UNREADABLE_ACTIVITY: UnreadableActivity = {
  xp: 0,
  longestStreak: 0,
  activeDates: [],
  achievementEvents: [],
};

/** What is stored beside the XP events, so that a corrupt month costs none of it. */
export interface StoredSummary extends Stats {
  achievementEvents: XpEvent[];
}

export interface XpHistory {
  activity: Activity;
  unreadableActivity?: UnreadableActivity;
}

export interface ActivitySummary {
  stats: Stats;
  activeRanges: DayRange[];
  goalDayCount: number;
  achievementEvents: XpEvent[];
}

// Months are immutable, so an award rescans its own month and not years of history.
const monthSummaryCache = new WeakMap<ActivityMonth, MonthSummary>();

function summarizeMonth(month: ActivityMonth): MonthSummary {
  const cachedSummary = monthSummaryCache.get(month);
  if (cachedSummary) return cachedSummary;

  const summary: MonthSummary = {
    activeRanges: toDayRanges(Object.keys(month)),
    nonAchievementXp: 0,
    goalDayCount: 0,
    achievementEvents: [],
  };
  for (const day of Object.values(month)) {
    if (day.isGoalMet) summary.goalDayCount += 1;
    for (const event of day.events) {
      if (event.source === 'achievement') summary.achievementEvents.push(event);
      else summary.nonAchievementXp += event.amount;
    }
  }
  monthSummaryCache.set(month, summary);
  return summary;
}

export function summarizeActivity(
  activity: Activity,
  unreadableActivity = NO_UNREADABLE_ACTIVITY,
): ActivitySummary {
  const months = Object.values(activity).map(summarizeMonth);
  const activeRanges = mergeDayRanges([
    ...months.flatMap((month) => month.activeRanges),
    ...toDayRanges(unreadableActivity.activeDates),
  ]);
  const streaks = calculateStreaks(activeRanges);
  // `unreadableActivity` lists every achievement's event, including those that `activity` holds.
  const achievementEvents = uniqBy(
    [...months, unreadableActivity].flatMap((period) => period.achievementEvents),
    'id',
  );
  const readableXp = sumBy(months, 'nonAchievementXp') + sumBy(achievementEvents, 'amount');
  return {
    stats: {
      ...streaks,
      longestStreak: Math.max(streaks.longestStreak, unreadableActivity.longestStreak),
      totalXp: readableXp + unreadableActivity.xp,
    },
    activeRanges,
    goalDayCount: sumBy(months, 'goalDayCount'),
    achievementEvents,
  };
}
