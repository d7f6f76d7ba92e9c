import * as fc from 'fast-check';
import moment from 'moment';

import {
  calculateStreaks,
  getDisplayedStreak,
  mergeDayRanges,
  toDayRanges,
} from '@/domain/rewards/streak';

function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

function calculateDateStreaks(dates) {
  return calculateStreaks(toDayRanges(dates));
}

/** The dates lie around 29 February 2028. */
function assertForAnyDates(checkDates) {
  const dateArbitrary = fc.nat(20).map((offset) => addDays('2028-02-20', offset));
  fc.assert(
    fc.property(fc.array(dateArbitrary, { minLength: 1, maxLength: 30, size: 'max' }), checkDates),
    { seed: 2027 },
  );
}

it('shows 0 before any activity', () => {
  expect(getDisplayedStreak([], '2027-01-11')).toBe(0);
});

it.each([
  ['2027-01-08', 0],
  ['2027-01-09', 1],
  ['2027-01-10', 2],
  ['2027-01-13', 3],
  ['2027-01-14', 0],
])('shows 10 to 12 January on %s as a streak of %i', (today, expectedStreak) => {
  const ranges = toDayRanges(['2027-01-10', '2027-01-11', '2027-01-12']);
  expect(getDisplayedStreak(ranges, today)).toBe(expectedStreak);
});

it('merges a range into one that contains it', () => {
  expect(
    mergeDayRanges([
      { firstDay: 3, lastDay: 4 },
      { firstDay: 1, lastDay: 9 },
    ]),
  ).toEqual([{ firstDay: 1, lastDay: 9 }]);
});

it('keeps the longest streak after a gap', () => {
  expect(calculateDateStreaks(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-03'])).toEqual({
    currentStreak: 1,
    longestStreak: 3,
    lastActiveDate: '2027-01-03',
  });
});

it('adds 1 on the day after lastActiveDate', () => {
  assertForAnyDates((dates) => {
    const { currentStreak, lastActiveDate } = calculateDateStreaks(dates);
    expect(calculateDateStreaks([...dates, addDays(lastActiveDate, 1)]).currentStreak).toBe(
      currentStreak + 1,
    );
  });
});

it('restarts at 1 two days after lastActiveDate', () => {
  assertForAnyDates((dates) => {
    const { longestStreak, lastActiveDate } = calculateDateStreaks(dates);
    expect(calculateDateStreaks([...dates, addDays(lastActiveDate, 2)])).toMatchObject({
      currentStreak: 1,
      longestStreak,
    });
  });
});

it('ignores the order and repetition of dates', () => {
  assertForAnyDates((dates) => {
    expect(calculateDateStreaks([...dates, ...dates].reverse())).toEqual(
      calculateDateStreaks(dates),
    );
  });
});
