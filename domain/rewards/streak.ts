import { toDayNumber } from '@/domain/dates';
import type { LocalDate, Stats } from '@/types/learner';

type StreakStats = Omit<Stats, 'totalXp'>;

/** Depends only on the set of dates, so travelling west cannot move `lastActiveDate` backwards. */
export function calculateStreaks(activeDates: LocalDate[]): StreakStats {
  const sortedDates = [...new Set(activeDates)].sort();
  let currentStreak = 0;
  let longestStreak = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of sortedDates.map(toDayNumber)) {
    currentStreak = dayNumber === previousDayNumber + 1 ? currentStreak + 1 : 1;
    longestStreak = Math.max(longestStreak, currentStreak);
    previousDayNumber = dayNumber;
  }
  return { currentStreak, longestStreak, lastActiveDate: sortedDates.pop() ?? null };
}

/** The streak shows 0 once a whole day has been missed. */
export function getDisplayedStreak(
  { currentStreak, lastActiveDate }: StreakStats,
  today: LocalDate,
): number {
  if (lastActiveDate === null) return 0;
  return toDayNumber(today) - toDayNumber(lastActiveDate) <= 1 ? currentStreak : 0;
}
