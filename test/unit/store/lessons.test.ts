/** @jest-environment ./test/support/time-zone-environment.js */
import { selectDueCards } from '@/store/selectors';
import { exerciseSkipped, hintRevealed, solutionRevealed } from '@/store/slices/progress';
import { answerStep, completeLesson, openStep } from '@/store/thunks/lessons';
import { curriculum } from '@/test/fixtures/curriculum';

import {
  createTestStore,
  earnXp,
  finishLesson,
  getMilestoneName,
  getTotalXp,
  gradeDueCards,
  listCelebrations,
  listXpEvents,
  setLocalTime,
  setUpClock,
} from './store-driver';

setUpClock();

const [lesson] = curriculum.lessons;
const [, quiz, exercise] = lesson.steps;

let store;
beforeEach(() => {
  store = createTestStore();
});

describe('a step', () => {
  it('starts the lesson when it opens', () => {
    store.dispatch(openStep('print/text'));
    expect(store.getState().progress.print).toMatchObject({
      state: 'in_progress',
      currentStepId: 'print/text',
    });
  });

  it('awards nothing for a wrong answer', () => {
    store.dispatch(answerStep(quiz, false));
    expect(listXpEvents(store)).toEqual([]);
  });

  it('awards 2 XP for a quiz answered correctly after a wrong answer', () => {
    store.dispatch(answerStep(quiz, false));
    store.dispatch(answerStep(quiz, true));
    expect(listXpEvents(store)).toEqual([
      { id: 'step:print/quiz:0', amount: 2, source: 'quiz', at: '2027-01-11T09:00:00.000Z' },
    ]);
  });

  it('awards 8 XP for an exercise passed after one hint, however often it was opened', () => {
    store.dispatch(hintRevealed({ stepId: exercise.id, hintCount: 1 }));
    store.dispatch(hintRevealed({ stepId: exercise.id, hintCount: 1 }));
    store.dispatch(answerStep(exercise, true));
    expect(getTotalXp(store)).toBe(8);
  });

  it('awards XP once per lesson attempt, even on a later day', () => {
    store.dispatch(answerStep(quiz, true));
    setLocalTime('2027-02-01T09:00');
    store.dispatch(answerStep(quiz, true));
    expect(getTotalXp(store)).toBe(5);
  });

  it('keeps its passed attempt through later hints, the solution and a failed check', () => {
    store.dispatch(answerStep(exercise, true));
    store.dispatch(hintRevealed({ stepId: exercise.id, hintCount: 1 }));
    store.dispatch(solutionRevealed({ stepId: exercise.id }));
    store.dispatch(answerStep(exercise, false));
    expect(store.getState().progress.print.attempts[exercise.id]).toMatchObject({
      passed: true,
      attempts: 1,
      hintsUsed: 0,
      hasUsedSolution: false,
    });
    expect(getTotalXp(store)).toBe(10);
  });
});

describe('completion', () => {
  it('names the first unfinished graded step and changes nothing', () => {
    store.dispatch(answerStep(exercise, true));
    const state = store.getState();
    expect(store.dispatch(completeLesson(lesson))).toEqual({ unfinishedStepId: 'print/quiz' });
    expect(store.getState()).toBe(state);
  });

  it('reports the XP of the lesson attempt and the new cards', () => {
    expect(finishLesson(store, 'print')).toMatchObject({
      isReplay: false,
      earnedXp: 25,
      newCardCount: 2,
    });
  });

  it('reports the share of graded steps that passed at the first try', () => {
    store.dispatch(answerStep({ id: 'print/quiz', kind: 'quiz' }, false));
    expect(finishLesson(store, 'print').firstTryShare).toBe(0.5);
  });

  it('returns its milestones instead of queueing them', () => {
    const { milestones } = finishLesson(store, 'print');
    expect(milestones.map(getMilestoneName)).toEqual(['goal', 'lessons-1']);
    expect(listCelebrations(store)).toEqual([]);
  });

  it('also returns and dequeues a milestone whose toast has not finished', () => {
    earnXp(store, 20);
    const { milestones } = finishLesson(store, 'print');
    expect(milestones.map(getMilestoneName)).toEqual(['goal', 'lessons-1']);
    expect(listCelebrations(store)).toEqual([]);
  });

  it('makes the next lesson available', () => {
    finishLesson(store, 'print');
    expect(store.getState().progress).toMatchObject({
      print: { state: 'completed' },
      variables: { state: 'available' },
    });
  });

  it('makes the cards of the lesson due at once', () => {
    setLocalTime('2027-01-11T09:05');
    finishLesson(store, 'print');
    expect(selectDueCards(store.getState()).map((card) => card.cardId)).toEqual([
      'print/first-card',
      'print/second-card',
    ]);
  });

  it('ignores a double tap', () => {
    finishLesson(store, 'print');
    store.dispatch(completeLesson(lesson));
    expect(getTotalXp(store)).toBe(35);
  });

  it.each([
    ['an exercise', exercise, 0.5],
    ['a whole program', { ...exercise, requirements: [] }, 1],
  ])('scores the first tries when %s failed a Check', (_, step, expectedShare) => {
    store.dispatch(answerStep(step, false));
    expect(finishLesson(store, 'print').firstTryShare).toBe(expectedShare);
  });

  it('accepts a skipped exercise, for no XP', () => {
    store.dispatch(answerStep(quiz, true));
    store.dispatch(exerciseSkipped({ stepId: exercise.id }));
    expect(store.dispatch(completeLesson(lesson)).earnedXp).toBe(15);
  });
});

describe('a replay', () => {
  beforeEach(() => {
    finishLesson(store, 'print');
  });

  it('awards 20% each time', () => {
    finishLesson(store, 'print');
    expect(finishLesson(store, 'print')).toMatchObject({
      isReplay: true,
      earnedXp: 5,
      newCardCount: 0,
    });
    expect(getTotalXp(store)).toBe(45);
  });

  it('creates no event for an award that rounds to 0', () => {
    const { activity } = store.getState();
    store.dispatch(answerStep(quiz, false));
    store.dispatch(answerStep(quiz, true));
    expect(store.getState().activity).toBe(activity);
  });

  it('keeps the lesson completed', () => {
    store.dispatch(answerStep(quiz, false));
    expect(store.getState().progress.print.state).toBe('completed');
  });

  it('resets no card', () => {
    gradeDueCards(store, 'good');
    finishLesson(store, 'print');
    expect(store.getState().cards['print/first-card']).toMatchObject({
      repetitions: 1,
      dueAt: '2027-01-12T09:00:00.000Z',
    });
  });
});
