import { fromDayNumber, toDayNumber } from '@/domain/dates';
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

/**
 * The streak shows 0 once a whole day has been missed. Tomorrow counts, because travelling west
 * leaves XP there. Later dates come from a wrong clock and do not count yet.
 */
export function getDisplayedStreak(activeDates: LocalDate[], today: LocalDate): number {
  const tomorrow = fromDayNumber(toDayNumber(today) + 1);
  const { currentStreak, lastActiveDate } = calculateStreaks(
    activeDates.filter((date) => date <= tomorrow),
  );
  if (lastActiveDate === null) return 0;
  return toDayNumber(today) - toDayNumber(lastActiveDate) <= 1 ? currentStreak : 0;
}
