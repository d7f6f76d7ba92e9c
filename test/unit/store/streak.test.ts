/** @jest-environment ./test/support/time-zone-environment.js */
import range from 'lodash/range';

import { selectStats, selectStreak } from '@/store/selectors';

import { advanceClock, createTestStore, earnXp, setLocalTime, setUpClock } from './store-driver';

setUpClock();

let store;
beforeEach(() => {
  store = createTestStore();
});

function earnXpAt(timeZone, localTimes) {
  setTimeZone(timeZone);
  for (const localTime of localTimes) {
    setLocalTime(localTime);
    earnXp(store, 1);
  }
}

it.each([
  ['America/Los_Angeles', ['2027-01-11T09:00', '2027-01-12T20:00'], 2],
  ['America/Los_Angeles', ['2027-01-11T09:00', '2027-01-11T20:00'], 1],
  ['America/New_York', ['2027-03-14T00:30', '2027-03-15T00:15'], 2],
  ['America/New_York', ['2027-11-07T00:00', '2027-11-08T23:59'], 2],
  ['Asia/Kolkata', ['2027-12-31T23:59', '2028-01-01T00:00'], 2],
  ['Pacific/Auckland', ['2028-02-28T09:00', '2028-03-01T09:00'], 1],
])('in %s, XP at %j gives a streak of %i', (timeZone, localTimes, expectedStreak) => {
  earnXpAt(timeZone, localTimes);
  expect(selectStreak(store.getState())).toBe(expectedStreak);
});

it('keeps the streak and lastActiveDate after travelling west across the date line', () => {
  earnXpAt(
    'Asia/Tokyo',
    ['08', '09', '10', '11', '12'].map((day) => `2027-01-${day}T08:00`),
  );
  earnXpAt('Pacific/Honolulu', ['2027-01-11T22:00']);
  expect(store.getState().clock).toBe('2027-01-12T08:00:00.000Z');
  expect(selectStreak(store.getState())).toBe(5);
  expect(selectStats(store.getState()).lastActiveDate).toBe('2027-01-12');
});

it('counts 15 days in a row despite XP earned while the clock was a year ahead', () => {
  const listTimes = (days) => days.map((day) => `2027-01-${day}T09:00`);
  earnXpAt('UTC', [...listTimes(range(11, 21)), '2028-01-20T09:00', ...listTimes(range(21, 26))]);
  expect(selectStreak(store.getState())).toBe(15);
});

it('reaches a streak milestone despite XP earned while the clock was a year ahead', () => {
  earnXpAt('UTC', ['2027-01-11T09:00', '2028-01-11T09:00', '2027-01-12T09:00']);
  setLocalTime('2027-01-13T09:00');
  expect(earnXp(store, 1)).toEqual([{ kind: 'streak', dayCount: 3 }]);
});

describe('a streak of 3', () => {
  beforeEach(() =>
    earnXpAt('Europe/Berlin', ['2027-01-11T09:00', '2027-01-12T09:00', '2027-01-13T09:00']),
  );

  it('still shows at the end of the next day', () => {
    advanceClock(store, '2027-01-14T23:59');
    expect(selectStreak(store.getState())).toBe(3);
  });

  it('shows 0 once a whole day has been missed', () => {
    advanceClock(store, '2027-01-15T00:00');
    expect(selectStreak(store.getState())).toBe(0);
  });

  it('restarts at 1 with XP two days after the last activity', () => {
    earnXpAt('Europe/Berlin', ['2027-01-15T09:00']);
    expect(selectStats(store.getState())).toMatchObject({ currentStreak: 1, longestStreak: 3 });
  });
});
