import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Activity, ActivityMonth, LocalDate, Stats, XpEvent } from '@/types/learner';

import { calculateStreaks } from './streak';

interface MonthSummary {
  activeDates: LocalDate[];
  nonAchievementXp: number;
  goalDayCount: number;
  achievementEvents: XpEvent[];
}

export interface ActivitySummary {
  stats: Stats;
  goalDayCount: number;
  achievementEvents: XpEvent[];
}

// Months are immutable, so an award rescans its own month and not years of history.
const monthSummaryCache = new WeakMap<ActivityMonth, MonthSummary>();

function summarizeMonth(month: ActivityMonth): MonthSummary {
  const cachedSummary = monthSummaryCache.get(month);
  if (cachedSummary) return cachedSummary;

  const summary: MonthSummary = {
    activeDates: Object.keys(month),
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

export function summarizeActivity(activity: Activity): ActivitySummary {
  const months = Object.values(activity).map(summarizeMonth);
  const streaks = calculateStreaks(months.flatMap((month) => month.activeDates));
  // An achievement is awarded again while the month that holds its event is unreadable.
  const achievementEvents = uniqBy(
    months.flatMap((month) => month.achievementEvents),
    'id',
  );
  const totalXp = sumBy(months, 'nonAchievementXp') + sumBy(achievementEvents, 'amount');
  return {
    stats: { ...streaks, totalXp },
    goalDayCount: sumBy(months, 'goalDayCount'),
    achievementEvents,
  };
}
