/** @jest-environment ./test/support/time-zone-environment.js */
import { selectDueCards, selectProgressOverview } from '@/store/selectors';
import { exerciseCodeEdited } from '@/store/slices/progress';
import { openStep } from '@/store/thunks/lessons';

import { advanceClock, createTestStore, finishLesson, setUpClock } from './store-driver';

setUpClock();

it('keeps the progress overview identical while the learner types', () => {
  const store = createTestStore();
  store.dispatch(openStep('print/exercise'));
  const overview = selectProgressOverview(store.getState());
  store.dispatch(exerciseCodeEdited({ stepId: 'print/exercise', code: 'p' }));
  expect(selectProgressOverview(store.getState())).toBe(overview);
});

it('keeps the progress overview identical while the learner pages', () => {
  const store = createTestStore();
  store.dispatch(openStep('print/quiz'));
  const overview = selectProgressOverview(store.getState());
  store.dispatch(openStep('print/exercise'));
  expect(selectProgressOverview(store.getState())).toBe(overview);
});

it('updates the progress overview when a lesson completes', () => {
  const store = createTestStore();
  selectProgressOverview(store.getState());
  finishLesson(store, 'print');
  expect(selectProgressOverview(store.getState()).print.state).toBe('completed');
});

it('retains no cached result for an earlier clock value', () => {
  const store = createTestStore();
  const results = ['2027-01-11T10:00', '2027-01-11T11:00', '2027-01-11T10:00'].map((localTime) => {
    advanceClock(store, localTime);
    return selectDueCards(store.getState());
  });
  expect(results[2]).not.toBe(results[0]);
});
