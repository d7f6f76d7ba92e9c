import { randomUUID } from 'node:crypto';

import pick from 'lodash/pick';

import { getLesson } from '@/domain/curriculum';
import { getGradedSteps } from '@/domain/progress/lesson-progress';
import { FileStore } from '@/services/file-store';
import { createAppStore } from '@/store/create-store';
import { createEmptyCollections, toLearnerData } from '@/store/persistence/collections';
import { openStore } from '@/store/persistence/open-store';
import { selectDueCards, selectStats } from '@/store/selectors';
import { refreshClock } from '@/store/thunks/clock';
import { answerStep, completeLesson } from '@/store/thunks/lessons';
import { gradeCard } from '@/store/thunks/review';
import { grantRewards } from '@/store/thunks/rewards';
import { curriculum, loadLessonContent } from '@/test/fixtures/curriculum';
import { MemoryStorage } from '@/test/support/memory-storage';

export const TEST_DEPENDENCIES = { curriculum, loadLessonContent, generateId: randomUUID };

/** A store without storage, on the fixture curriculum unless `dependencies` has another. */
export function createTestStore(data = {}, dependencies = {}) {
  const fileStore = new FileStore(new MemoryStorage(), randomUUID);
  return createAppStore(
    { ...TEST_DEPENDENCIES, fileStore, waitForWrites: async () => true, ...dependencies },
    data,
  );
}

/** Freezes the clock at `localTime`, given as YYYY-MM-DDTHH:mm in the current time zone. */
export function setLocalTime(localTime) {
  jest.useFakeTimers({ now: new Date(localTime), doNotFake: ['setImmediate', 'nextTick'] });
}

/** Starts each test of the file on Monday 11 January 2027 at 09:00. */
export function setUpClock() {
  beforeEach(() => setLocalTime('2027-01-11T09:00'));
}

export function advanceClock(store, localTime) {
  setLocalTime(localTime);
  store.dispatch(refreshClock());
}

export function earnXp(store, amount) {
  const id = `test:${listXpEvents(store).length}`;
  return store.dispatch(grantRewards({ id, amount, source: 'quiz' }));
}

/** Passes every graded step at the first attempt and returns the lesson's summary. */
export function finishLesson(store, lessonId) {
  const lesson = store.dispatch((_dispatch, _getState, context) =>
    getLesson(context.curriculum, lessonId),
  );
  for (const step of getGradedSteps(lesson)) store.dispatch(answerStep(step, true));
  return store.dispatch(completeLesson(lesson));
}

export function gradeDueCards(store, grade, cardCount = Infinity) {
  for (const { cardId } of selectDueCards(store.getState()).slice(0, cardCount)) {
    store.dispatch(gradeCard(cardId, grade));
  }
}

export function getTotalXp(store) {
  return selectStats(store.getState()).totalXp;
}

export function listXpEvents(store) {
  return Object.values(store.getState().activity)
    .flatMap(Object.values)
    .flatMap((day) => day.events);
}

/** An achievement's id, `goal` or `level`. */
export function getMilestoneName(milestone) {
  return milestone.achievement?.id ?? milestone.kind;
}

export function listCelebrations(store) {
  return store.getState().celebrations.queue.map(getMilestoneName);
}

export function getLearnerData(store) {
  return pick(store.getState(), Object.keys(toLearnerData(createEmptyCollections())));
}

/** MemoryStorage settles in microtasks, which all run before the next macrotask. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Opens the app on a new storage that holds `entries`, and waits for its launch writes. */
export async function launchApp(entries = {}, storageFaults = {}, dependencies = {}) {
  const storage = Object.assign(new MemoryStorage(entries), storageFaults);
  const { store, finishLoading } = await openStore(storage, {
    ...TEST_DEPENDENCIES,
    ...dependencies,
  });
  finishLoading();
  await waitForWrites();
  return { storage, store };
}

export async function restartApp(storage, storageFaults = {}, dependencies = {}) {
  await waitForWrites();
  return launchApp(storage.getEntries(), storageFaults, dependencies);
}
