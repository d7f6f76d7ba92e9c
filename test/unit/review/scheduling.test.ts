/** @jest-environment ./test/support/time-zone-environment.js */
import * as fc from 'fast-check';
import moment from 'moment';

import { createReviewCard, scheduleCard } from '@/domain/review/scheduling';

const NOW = '2027-01-11T20:00:00.000Z';
const GRADES = ['again', 'hard', 'good', 'easy'];
const NEW_CARD = createReviewCard('print/first-card', NOW);

/** Grades a new card each time that it falls due. */
function applyGrades(grades) {
  return grades.reduce((card, grade) => scheduleCard(card, grade, card.dueAt), NEW_CARD);
}

it('creates a card that is due at once, with ease 2.5', () => {
  expect(NEW_CARD).toMatchObject({ dueAt: NOW, ease: 2.5, repetitions: 0, lapses: 0 });
});

it.each([
  ['again', 1.96],
  ['hard', 2.36],
  ['good', 2.5],
  ['easy', 2.6],
])('gives a new card graded %s one day and ease %d', (grade, ease) => {
  expect(applyGrades([grade])).toMatchObject({
    ease,
    intervalDays: 1,
    dueAt: '2027-01-12T20:00:00.000Z',
  });
});

it.each([
  [['good', 'good'], 6],
  [['good', 'easy'], 8],
  [['good', 'good', 'good'], 15],
  [['good', 'good', 'easy'], 20],
  [['good', 'good', 'good', 'good'], 38],
  [['good', 'good', 'again', 'good'], 1],
])('gives %j an interval of %i days', (grades, expectedDays) => {
  expect(applyGrades(grades).intervalDays).toBe(expectedDays);
});

it('multiplies by the ease from before the grade', () => {
  expect(applyGrades(['good', 'good', 'hard'])).toMatchObject({ intervalDays: 15, ease: 2.36 });
});

it('resets the repetitions and counts a lapse on Again', () => {
  expect(applyGrades(['good', 'good', 'again'])).toMatchObject({
    intervalDays: 1,
    repetitions: 0,
    lapses: 1,
    reviewCount: 3,
  });
});

it('rounds 25 days × 2.3 up to 58', () => {
  const card = { ...NEW_CARD, repetitions: 3, intervalDays: 25, ease: 2.3 };
  expect(scheduleCard(card, 'good', NOW).intervalDays).toBe(58);
});

describe('after any grades', () => {
  function assertForAnyCard(checkCard) {
    const gradesArbitrary = fc.array(fc.constantFrom(...GRADES), { maxLength: 8 });
    fc.assert(
      fc.property(gradesArbitrary, (grades) => checkCard(applyGrades(grades))),
      { seed: 2027, numRuns: 300 },
    );
  }

  it('the ease is at least 1.3', () => {
    assertForAnyCard((card) => expect(card.ease).toBeGreaterThanOrEqual(1.3));
  });

  it('a better grade never gives a shorter interval', () => {
    assertForAnyCard((card) => {
      const intervals = GRADES.map((grade) => scheduleCard(card, grade, NOW).intervalDays);
      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    });
  });

  it('consecutive passes lengthen the interval', () => {
    assertForAnyCard((card) => {
      const passedCard = scheduleCard(card, 'hard', NOW);
      expect(scheduleCard(passedCard, 'hard', NOW).intervalDays).toBeGreaterThan(
        passedCard.intervalDays,
      );
    });
  });

  it.each([
    ['America/New_York', '15:00'],
    ['Australia/Lord_Howe', '07:00'],
  ])('a card in %s stays due at %s', (timeZone, expectedTime) => {
    setTimeZone(timeZone);
    assertForAnyCard((card) => expect(moment(card.dueAt).format('HH:mm')).toBe(expectedTime));
  });
});
