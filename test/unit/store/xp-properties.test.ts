/** @jest-environment ./test/support/time-zone-environment.js */
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { hintRevealed } from '@/store/slices/progress';
import { answerStep, completeLesson } from '@/store/thunks/lessons';
import { undoGrade } from '@/store/thunks/review';
import { changeDailyGoal } from '@/store/thunks/rewards';
import { curriculum } from '@/test/fixtures/curriculum';

import {
  advanceClock,
  createTestStore,
  finishLesson,
  getLearnerData,
  getTotalXp,
  gradeDueCards,
  listXpEvents,
  setLocalTime,
} from './store-driver';

const MS_PER_HOUR = 3_600_000;

const ACTIONS = {
  passQuiz: (store, { steps }) => store.dispatch(answerStep(steps[1], true)),
  failQuiz: (store, { steps }) => store.dispatch(answerStep(steps[1], false)),
  passExercise: (store, { steps }) => store.dispatch(answerStep(steps[2], true)),
  revealHint: (store, { steps }) =>
    store.dispatch(hintRevealed({ stepId: steps[2].id, hintCount: 1 })),
  tapFinish: (store, lesson) => store.dispatch(completeLesson(lesson)),
  finishLesson: (store, { id }) => finishLesson(store, id),
  gradeCard: (store) => gradeDueCards(store, 'again', 1),
  lowerGoal: (store) => store.dispatch(changeDailyGoal(10)),
  raiseGoal: (store) => store.dispatch(changeDailyGoal(50)),
  advanceClock: (store) => advanceClock(store, Date.now() + 25 * MS_PER_HOUR),
  rewindClock: (store) => advanceClock(store, Date.now() - 19 * MS_PER_HOUR),
};

const actionArbitrary = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(2));

function performAction(store, [actionName, lessonIndex]) {
  ACTIONS[actionName](store, curriculum.lessons[lessonIndex]);
}

/** Calls `checkStore(store, nextAction)` after each generated history. */
function assertAfterAnyHistory(checkStore) {
  const property = fc.property(
    fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
    actionArbitrary,
    (history, nextAction) => {
      setLocalTime('2027-01-30T09:00');
      const store = createTestStore();
      for (const action of history) performAction(store, action);
      checkStore(store, nextAction);
    },
  );
  fc.assert(property, { seed: 2027 });
}

it('records each award once', () => {
  assertAfterAnyHistory((store) => {
    const eventIds = listXpEvents(store).map((event) => event.id);
    expect(eventIds).toEqual(uniq(eventIds));
  });
});

it('records only positive whole amounts', () => {
  assertAfterAnyHistory((store) => {
    expect(
      listXpEvents(store).filter(({ amount }) => !Number.isInteger(amount) || amount < 1),
    ).toEqual([]);
  });
});

it('keeps totalXp equal to the sum of the events', () => {
  assertAfterAnyHistory((store) => {
    expect(getTotalXp(store)).toBe(sumBy(listXpEvents(store), 'amount'));
  });
});

it('never changes or drops a recorded event', () => {
  assertAfterAnyHistory((store, nextAction) => {
    const earlierEvents = listXpEvents(store);
    performAction(store, nextAction);
    expect(listXpEvents(store)).toEqual(expect.arrayContaining(earlierEvents));
  });
});

it('restores all learner data when a grade is undone', () => {
  assertAfterAnyHistory((store) => {
    finishLesson(store, 'lists');
    const expectedData = getLearnerData(store);
    gradeDueCards(store, 'easy', 1);
    store.dispatch(undoGrade());
    expect(getLearnerData(store)).toEqual(expectedData);
  });
});
