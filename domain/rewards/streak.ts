import { fromDayNumber, toDayNumber } from '@/domain/dates';
import type { LocalDate, Stats } from '@/types/learner';

type StreakStats = Omit<Stats, 'totalXp'>;

/** Consecutive days, as inclusive day numbers. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

function countDays({ firstDay, lastDay }: DayRange): number {
  return lastDay - firstDay + 1;
}

/** Sorts `ranges`, and joins those that overlap or are adjacent. */
export function mergeDayRanges(ranges: DayRange[]): DayRange[] {
  const mergedRanges: DayRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.firstDay - second.firstDay)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.firstDay <= lastRange.lastDay + 1) {
      lastRange.lastDay = Math.max(lastRange.lastDay, range.lastDay);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Depends only on the set of dates, so travelling west cannot move the last day backwards. */
export function toDayRanges(dates: LocalDate[]): DayRange[] {
  return mergeDayRanges(dates.map(toDayNumber).map((day) => ({ firstDay: day, lastDay: day })));
}

/** `activeRanges` must be merged. */
export function calculateStreaks(activeRanges: DayRange[]): StreakStats {
  const lastRange = activeRanges[activeRanges.length - 1];
  if (!lastRange) return { currentStreak: 0, longestStreak: 0, lastActiveDate: null };
  return {
    currentStreak: countDays(lastRange),
    longestStreak: Math.max(...activeRanges.map(countDays)),
    lastActiveDate: fromDayNumber(lastRange.lastDay),
  };
}

/**
 * The streak shows 0 once a whole day has been missed. Tomorrow counts, because travelling west
 * leaves XP there. Later dates come from a wrong clock and do not count yet.
 */
export function getDisplayedStreak(activeRanges: DayRange[], today: LocalDate): number {
  const todayNumber = toDayNumber(today);
  const range = activeRanges.filter(({ firstDay }) => firstDay <= todayNumber + 1).pop();
  if (!range || range.lastDay < todayNumber - 1) return 0;
  return countDays({ ...range, lastDay: Math.min(range.lastDay, todayNumber + 1) });
}
