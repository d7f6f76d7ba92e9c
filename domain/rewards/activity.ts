import unionBy from 'lodash/unionBy';

import { toLocalDate } from '@/domain/dates';
import type {
  Activity,
  ActivityDay,
  ActivityMonth,
  LocalDate,
  Timestamp,
  XpAward,
  XpEvent,
} from '@/types/learner';

const INACTIVE_DAY: ActivityDay = { events: [], isGoalMet: false };

function toMonth(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getActivityDay(activity: Activity, date: LocalDate): ActivityDay {
  return activity[toMonth(date)]?.[date] ?? INACTIVE_DAY;
}

export function sumDayXp(day: ActivityDay): number {
  return day.events.reduce((total, event) => total + event.amount, 0);
}

function updateDay(activity: Activity, date: LocalDate, changes: Partial<ActivityDay>): Activity {
  const month = toMonth(date);
  const day = { ...getActivityDay(activity, date), ...changes };
  return { ...activity, [month]: { ...activity[month], [date]: day } };
}

function listDays(activity: Activity): ActivityDay[] {
  return Object.values(activity).flatMap((month) => Object.values(month));
}

export function listEvents(activity: Activity): XpEvent[] {
  return listDays(activity).flatMap((day) => day.events);
}

export function hasEvent(activity: Activity, eventId: string): boolean {
  return listDays(activity).some((day) => day.events.some((event) => event.id === eventId));
}

/** An award of 0 XP, or one whose id is already recorded, changes nothing. */
export function recordAward(activity: Activity, award: XpAward, now: Timestamp): Activity {
  if (award.amount === 0 || hasEvent(activity, award.id)) return activity;
  const date = toLocalDate(now);
  const events = [...getActivityDay(activity, date).events, { ...award, at: now }];
  return updateDay(activity, date, { events });
}

export function markGoalMet(activity: Activity, date: LocalDate): Activity {
  return updateDay(activity, date, { isGoalMet: true });
}

/** The union of two records of one month, each event once. */
export function mergeActivityMonths(older: ActivityMonth, newer: ActivityMonth): ActivityMonth {
  const merged = { ...older };
  for (const [date, newerDay] of Object.entries(newer)) {
    const olderDay = older[date] ?? INACTIVE_DAY;
    merged[date] = {
      events: unionBy(olderDay.events, newerDay.events, 'id'),
      isGoalMet: olderDay.isGoalMet || newerDay.isGoalMet,
    };
  }
  return merged;
}
