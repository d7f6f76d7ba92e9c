/** @jest-environment ./test/support/time-zone-environment.js */
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';

import { createReviewCard } from '@/domain/review/scheduling';
import { progressReset } from '@/store/events';
import { selectDueCards, selectStreak } from '@/store/selectors';
import { answerRevealed } from '@/store/slices/review-session';
import { answerStep } from '@/store/thunks/lessons';
import { gradeCard, undoGrade } from '@/store/thunks/review';
import { changeDailyGoal, grantRewards } from '@/store/thunks/rewards';
import { createCompletedProgress } from '@/test/fixtures/learner-records';

import {
  advanceClock,
  createTestStore,
  earnXp,
  getLearnerData,
  getTotalXp,
  gradeDueCards,
  listCelebrations,
  setUpClock,
} from './store-driver';

setUpClock();

function createReviewStore(cardCount, progress = {}) {
  const cards = times(cardCount, (index) =>
    createReviewCard(`print/${index}`, '2027-01-11T08:00:00.000Z'),
  );
  return createTestStore({ cards: keyBy(cards, 'cardId'), progress });
}

describe('grading', () => {
  it('schedules Good for 1 day later, and Good on that day for 6 days later', () => {
    const store = createReviewStore(1);
    gradeDueCards(store, 'good');
    advanceClock(store, '2027-01-12T09:00');
    gradeDueCards(store, 'good');
    expect(store.getState().cards['print/0'].dueAt).toBe('2027-01-18T09:00:00.000Z');
  });

  it('does not list a card before its due time', () => {
    const store = createReviewStore(1);
    gradeDueCards(store, 'good');
    advanceClock(store, '2027-01-12T08:59');
    expect(selectDueCards(store.getState())).toEqual([]);
  });

  it('ignores a double tap', () => {
    const store = createReviewStore(1);
    times(2, () => store.dispatch(gradeCard('print/0', 'good')));
    expect(store.getState().cards['print/0'].repetitions).toBe(1);
    expect(getTotalXp(store)).toBe(1);
  });

  it('reschedules the cards beyond the daily cap of 30 XP', () => {
    const store = createReviewStore(32);
    gradeDueCards(store, 'again');
    expect(getTotalXp(store)).toBe(30);
    expect(selectDueCards(store.getState())).toEqual([]);
  });

  it('restarts the cap at local midnight', () => {
    setTimeZone('Asia/Tokyo');
    const store = createReviewStore(32);
    gradeDueCards(store, 'good', 31);
    advanceClock(store, '2027-01-12T00:00');
    gradeDueCards(store, 'good');
    expect(getTotalXp(store)).toBe(31);
  });
});

describe('a card graded while the clock was a year ahead', () => {
  let store;
  beforeEach(() => {
    store = createReviewStore(1);
    advanceClock(store, '2028-01-11T09:00');
    gradeDueCards(store, 'good');
    advanceClock(store, '2027-01-11T10:00');
  });

  it('is due, with its stored schedule unchanged', () => {
    expect(selectDueCards(store.getState())).toMatchObject([{ dueAt: '2028-01-12T09:00:00.000Z' }]);
  });

  it('is scheduled from today by its next grade', () => {
    store.dispatch(gradeCard('print/0', 'good'));
    expect(store.getState().cards['print/0'].dueAt).toBe('2027-01-17T10:00:00.000Z');
  });
});

it('does not list a card that was just graded before a day of 25 hours', () => {
  setTimeZone('America/New_York');
  const store = createReviewStore(1);
  advanceClock(store, '2027-11-06T09:00');
  gradeDueCards(store, 'good');
  expect(selectDueCards(store.getState())).toEqual([]);
});

describe('a session', () => {
  it('counts two cards graded at 23:59 and one at 00:00', () => {
    const store = createReviewStore(3);
    advanceClock(store, '2027-01-11T23:59');
    gradeDueCards(store, 'good', 2);
    advanceClock(store, '2027-01-12T00:00');
    gradeDueCards(store, 'good');
    expect(store.getState().reviewSession.results).toHaveLength(3);
  });

  it('that ran past midnight has ended by the morning', () => {
    const store = createReviewStore(3);
    for (const localTime of ['2027-01-11T23:59', '2027-01-12T00:00']) {
      advanceClock(store, localTime);
      gradeDueCards(store, 'good', 1);
    }
    advanceClock(store, '2027-01-12T07:00');
    expect(store.getState().reviewSession.results).toEqual([]);
  });

  it('counts no XP for a grade whose XP is already recorded', () => {
    const store = createReviewStore(1);
    store.dispatch(grantRewards({ id: 'review:print/0:0', amount: 1, source: 'review' }));
    gradeDueCards(store, 'good');
    expect(store.getState().reviewSession.results).toMatchObject([{ xp: 0 }]);
  });
});

describe('undo', () => {
  it('restores the card, the XP, the streak and the achievements', () => {
    const store = createReviewStore(10, { print: createCompletedProgress() });
    gradeDueCards(store, 'good', 9);
    advanceClock(store, '2027-01-12T07:00');
    const expectedData = getLearnerData(store);

    gradeDueCards(store, 'again');
    expect([getTotalXp(store), selectStreak(store.getState())]).toEqual([30, 2]);

    store.dispatch(undoGrade());
    expect([getTotalXp(store), selectStreak(store.getState())]).toEqual([19, 1]);
    expect(getLearnerData(store)).toEqual(expectedData);
  });

  it('withdraws only the celebrations of that grade', () => {
    const store = createReviewStore(1);
    earnXp(store, 99);
    gradeDueCards(store, 'good');
    expect(listCelebrations(store)).toEqual(['goal', 'level']);
    store.dispatch(undoGrade());
    expect(listCelebrations(store)).toEqual(['goal']);
  });

  it('goes back one grade only, and shows that card next', () => {
    const store = createReviewStore(3);
    gradeDueCards(store, 'good', 2);
    times(2, () => store.dispatch(undoGrade()));
    expect(selectDueCards(store.getState()).map((card) => card.cardId)).toEqual([
      'print/1',
      'print/2',
    ]);
    expect(store.getState().reviewSession.results).toHaveLength(1);
  });

  it.each([
    ['the next answer is revealed', (store) => store.dispatch(answerRevealed())],
    [
      'a quiz is answered',
      (store) => store.dispatch(answerStep({ id: 'print/quiz', kind: 'quiz' }, true)),
    ],
    ['the goal changes', (store) => store.dispatch(changeDailyGoal(10))],
    ['progress is reset', (store) => store.dispatch(progressReset())],
    ['the day ends', (store) => advanceClock(store, '2027-01-12T00:00')],
  ])('expires when %s', (_name, performAction) => {
    const store = createReviewStore(2);
    gradeDueCards(store, 'good', 1);
    performAction(store);
    const state = store.getState();
    store.dispatch(undoGrade());
    expect(store.getState()).toBe(state);
  });
});
