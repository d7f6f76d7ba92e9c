import range from 'lodash/range';
import moment from 'moment';

import type { LocalDate, Timestamp } from '@/types/learner';

const DATE_FORMAT = 'YYYY-MM-DD';
export const STORED_TIME_FORMAT = 'HH:mm';
// U+00A0, the no-break space, keeps a time or a day and month on one line.
const DISPLAY_TIME_FORMAT = 'h:mm\u00a0A';
const DAYS_PER_WEEK = 7;
export const MS_PER_DAY = 86_400_000;

export function toLocalDate(timestamp: Timestamp): LocalDate {
  return moment(timestamp).format(DATE_FORMAT);
}

/** Days since 1970-01-01. A date-only string parses as UTC, so clock changes cannot skew it. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, DATE_FORMAT.length);
}

/** Keeps the local time of day across a clock change. */
export function addCalendarDays(timestamp: Timestamp, dayCount: number): Timestamp {
  return moment(timestamp).add(dayCount, 'days').toISOString();
}

export function getNextMidnight(now: Timestamp): Timestamp {
  return moment(now).add(1, 'day').startOf('day').toISOString();
}

/** Monday to Sunday of the week that contains `now`. */
export function listWeekDates(now: Timestamp): LocalDate[] {
  const monday = moment(now).startOf('isoWeek').toISOString();
  return range(DAYS_PER_WEEK).map((dayCount) => toLocalDate(addCalendarDays(monday, dayCount)));
}

/** "6:40 PM" for today; otherwise the day follows, as in "6:40 PM tomorrow". */
export function formatDueTime(dueAt: Timestamp, now: Timestamp): string {
  const dateFormat = moment(dueAt).isSame(now, 'year') ? 'D\u00a0MMMM' : 'D\u00a0MMMM YYYY';
  return moment(dueAt).calendar(now, {
    sameDay: DISPLAY_TIME_FORMAT,
    nextDay: `${DISPLAY_TIME_FORMAT} [tomorrow]`,
    nextWeek: `${DISPLAY_TIME_FORMAT} [on] dddd`,
    sameElse: `${DISPLAY_TIME_FORMAT} [on] ${dateFormat}`,
  });
}

/** Formats a stored HH:mm time for display. */
export function formatTimeOfDay(time: string): string {
  return moment.utc(time, STORED_TIME_FORMAT).format(DISPLAY_TIME_FORMAT);
}

export function formatDate(timestamp: Timestamp): string {
  return moment(timestamp).format('D\u00a0MMM YYYY');
}

export function formatWeekday(date: LocalDate): string {
  return moment(date, DATE_FORMAT).format('dddd');
}
