import sumBy from 'lodash/sumBy';

import type { Activity, ActivityMonth, LocalDate, Stats, XpEvent } from '@/types/learner';

import { calculateStreaks } from './streak';

interface MonthSummary {
  activeDates: LocalDate[];
  xp: number;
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
    xp: 0,
    goalDayCount: 0,
    achievementEvents: [],
  };
  for (const day of Object.values(month)) {
    if (day.isGoalMet) summary.goalDayCount += 1;
    for (const event of day.events) {
      summary.xp += event.amount;
      if (event.source === 'achievement') summary.achievementEvents.push(event);
    }
  }
  monthSummaryCache.set(month, summary);
  return summary;
}

export function summarizeActivity(activity: Activity): ActivitySummary {
  const months = Object.values(activity).map(summarizeMonth);
  const streaks = calculateStreaks(months.flatMap((month) => month.activeDates));
  return {
    stats: { ...streaks, totalXp: sumBy(months, 'xp') },
    goalDayCount: sumBy(months, 'goalDayCount'),
    achievementEvents: months.flatMap((month) => month.achievementEvents),
  };
}
