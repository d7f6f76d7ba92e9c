import moment from 'moment';

import { STORED_TIME_FORMAT } from '@/domain/dates';
import type { Timestamp } from '@/types/learner';

/** `weekday` is 1 for Sunday to 7 for Saturday, as in both platforms' calendars. */
export type ReminderTrigger =
  | { kind: 'weekly'; weekday: number; hour: number; minute: number }
  | { kind: 'once'; at: Timestamp };

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ONE_OFF_WEEK_COUNT = 8;

/**
 * Returns the triggers for a daily reminder at `time` (local HH:mm).
 *
 * A repeating trigger cannot omit one occurrence. To skip today, today's weekly trigger is replaced
 * by one-off triggers for the following weeks, and the next plan restores it.
 */
export function planReminders(
  time: string,
  now: Timestamp,
  shouldSkipToday: boolean,
): ReminderTrigger[] {
  const { hours: hour, minutes: minute } = moment.utc(time, STORED_TIME_FORMAT).toObject();
  const weeklyTriggers = WEEKDAYS.map(
    (weekday) => ({ kind: 'weekly', weekday, hour, minute }) as const,
  );
  const hasTimePassed = moment(now).startOf('day').set({ hour, minute }).isBefore(now);
  if (!shouldSkipToday || hasTimePassed) return weeklyTriggers;

  const skippedWeekday = moment(now).day() + 1;
  const oneOffTriggers = Array.from({ length: ONE_OFF_WEEK_COUNT }, (_, index) => {
    const day = moment(now).add(index + 1, 'weeks');
    return { kind: 'once', at: day.startOf('day').set({ hour, minute }).toISOString() } as const;
  });
  return [...weeklyTriggers.filter(({ weekday }) => weekday !== skippedWeekday), ...oneOffTriggers];
}
