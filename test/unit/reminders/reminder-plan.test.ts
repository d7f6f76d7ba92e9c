/** @jest-environment ./test/support/time-zone-environment.js */
import * as fc from 'fast-check';
import moment from 'moment';

import { planReminders } from '@/domain/reminders/reminder-plan';

const MONDAY_MORNING = moment('2027-01-11T09:00').toISOString();
const MONDAY_NIGHT = moment('2027-01-11T21:00').toISOString();

function listWeekdays(triggers) {
  return triggers.filter(({ kind }) => kind === 'weekly').map(({ weekday }) => weekday);
}

function listOneOffTimestamps(triggers) {
  return triggers.filter(({ kind }) => kind === 'once').map(({ at }) => at);
}

it('has one weekly trigger per weekday at the chosen time', () => {
  expect(planReminders('07:05', MONDAY_MORNING, false)).toEqual(
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ kind: 'weekly', weekday, hour: 7, minute: 5 })),
  );
});

it('omits the weekly trigger of a skipped day', () => {
  expect(listWeekdays(planReminders('19:00', MONDAY_MORNING, true))).toEqual([1, 3, 4, 5, 6, 7]);
});

it('covers the skipped weekday with one-off triggers for eight weeks', () => {
  const timestamps = listOneOffTimestamps(planReminders('19:00', MONDAY_MORNING, true));
  expect(timestamps.map((timestamp) => moment(timestamp).format('D MMM HH:mm'))).toEqual([
    '18 Jan 19:00',
    '25 Jan 19:00',
    '1 Feb 19:00',
    '8 Feb 19:00',
    '15 Feb 19:00',
    '22 Feb 19:00',
    '1 Mar 19:00',
    '8 Mar 19:00',
  ]);
});

it('uses only weekly triggers when the goal is met after the reminder time', () => {
  const triggers = planReminders('19:00', MONDAY_NIGHT, true);
  expect(triggers.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('keeps the local time of one-off triggers across a clock change', () => {
  setTimeZone('America/New_York');
  const triggers = planReminders('19:00', '2027-03-01T14:00:00.000Z', true);
  expect(listOneOffTimestamps(triggers).slice(0, 2)).toEqual([
    '2027-03-09T00:00:00.000Z',
    '2027-03-15T23:00:00.000Z',
  ]);
});

it('never leaves a trigger in the rest of a skipped day', () => {
  const dates = fc.date({ min: new Date(2026, 0), max: new Date(2036, 0), noInvalidDate: true });
  const property = fc.property(dates, dates, (now, timeOfDay) => {
    const triggers = planReminders(moment(timeOfDay).format('HH:mm'), now.toISOString(), true);
    const firingTimes = triggers.map(({ at, weekday, hour, minute }) =>
      at
        ? moment(at)
        : moment(now)
            .startOf('day')
            .set({ day: weekday - 1, hour, minute }),
    );
    const endOfDay = moment(now).endOf('day');
    expect(firingTimes.filter((firingTime) => firingTime.isBetween(now, endOfDay))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
