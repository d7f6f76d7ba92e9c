/** @jest-environment ./test/support/time-zone-environment.js */
import {
  addCalendarDays,
  formatDate,
  formatDueTime,
  formatTimeOfDay,
  formatWeekday,
  getNextMidnight,
  listWeekDates,
  toLocalDate,
} from '@/domain/dates';

it.each([
  ['Pacific/Honolulu', '2027-01-11'],
  ['Asia/Tokyo', '2027-01-12'],
])('dates one instant in %s as %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toLocalDate('2027-01-12T08:00:00.000Z')).toBe(expectedDate);
});

it.each([
  ['2027-03-13T14:00:00.000Z', '2027-03-14T13:00:00.000Z'],
  ['2027-11-06T13:00:00.000Z', '2027-11-07T14:00:00.000Z'],
])('keeps 09:00 in New York across the clock change after %s', (timestamp, expectedTimestamp) => {
  setTimeZone('America/New_York');
  expect(addCalendarDays(timestamp, 1)).toBe(expectedTimestamp);
});

it.each([
  ['Asia/Kolkata', '2027-01-11T18:30:00.000Z', '2027-01-12T18:30:00.000Z'],
  ['America/New_York', '2027-03-14T05:30:00.000Z', '2027-03-15T04:00:00.000Z'],
  // The clocks skip from 00:00 to 01:00 on that night.
  ['America/Sao_Paulo', '2018-11-03T15:00:00.000Z', '2018-11-04T03:00:00.000Z'],
])('finds the next midnight in %s after %s', (timeZone, now, expectedTimestamp) => {
  setTimeZone(timeZone);
  expect(getNextMidnight(now)).toBe(expectedTimestamp);
});

describe('formatting in Los Angeles', () => {
  beforeEach(() => setTimeZone('America/Los_Angeles'));

  it.each([
    ['2027-01-12T02:40:00.000Z', '6:40\u00a0PM'],
    ['2027-01-12T08:05:00.000Z', '12:05\u00a0AM tomorrow'],
    ['2027-01-17T17:00:00.000Z', '9:00\u00a0AM on Sunday'],
    ['2027-01-18T17:00:00.000Z', '9:00\u00a0AM on 18\u00a0January'],
    ['2028-01-03T17:00:00.000Z', '9:00\u00a0AM on 3\u00a0January 2028'],
  ])('shows the due time %s on Monday 11 January as "%s"', (dueAt, expectedText) => {
    expect(formatDueTime(dueAt, '2027-01-11T17:00:00.000Z')).toBe(expectedText);
  });

  it('shows a stored time of day', () => {
    expect(formatTimeOfDay('19:05')).toBe('7:05\u00a0PM');
  });

  it('shows the local date of an instant', () => {
    expect(formatDate('2027-01-12T02:40:00.000Z')).toBe('11\u00a0Jan 2027');
  });

  it('shows the weekday of a local date', () => {
    expect(formatWeekday('2027-01-11')).toBe('Monday');
  });
});

it('ends the week on Sunday', () => {
  expect(listWeekDates(new Date(2027, 0, 3, 23, 59).toISOString())).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
