/** @jest-environment ./test/support/time-zone-environment.js */
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';

import { qualifyId } from '@/domain/curriculum';
import { curriculum } from '@/services/curriculum';
import { NewerFormatError } from '@/store/persistence/load-records';
import { openStore } from '@/store/persistence/open-store';
import { selectStats } from '@/store/selectors';
import releasedIds from '@/test/fixtures/storage-format-1-ids.json';
import { entries, expectedData } from '@/test/fixtures/storage-format-1.json';
import { MemoryStorage } from '@/test/support/memory-storage';

import {
  getLearnerData,
  launchApp,
  setUpClock,
  TEST_DEPENDENCIES,
  waitForWrites,
} from './store-driver';

setUpClock();

/** files.test.ts checks the migrated contents. */
function toMigratedProgram({ inputFiles, ...program }) {
  if (!inputFiles) return program;
  return { ...program, files: Object.keys(inputFiles).map((path) => ({ path })) };
}

it('opens every record of format 1', async () => {
  const { store } = await launchApp(entries);
  expect(store.getState().deviceStatus.corruptKeys).toEqual([]);
  expect(getLearnerData(store)).toMatchObject({
    ...expectedData,
    snippets: mapValues(expectedData.snippets, toMigratedProgram),
    drafts: mapValues(expectedData.drafts, toMigratedProgram),
  });
});

it('recomputes the stats of format 1 from its events', async () => {
  const { store } = await launchApp(entries);
  expect(selectStats(store.getState())).toEqual({
    currentStreak: 2,
    longestStreak: 2,
    lastActiveDate: '2027-01-01',
    totalXp: 39,
  });
});

describe('the bundled content keeps', () => {
  const { lessons } = curriculum;

  /** The fixture maps each lesson id to its local ids, separated by spaces. */
  function listQualifiedIds(localIdsByLesson) {
    return Object.keys(localIdsByLesson).flatMap((lessonId) =>
      localIdsByLesson[lessonId].split(' ').map((localId) => qualifyId(lessonId, localId)),
    );
  }

  it('every released lesson id', () => {
    const lessonIds = lessons.map((lesson) => lesson.id);
    expect(difference(Object.keys(releasedIds.steps), lessonIds)).toEqual([]);
  });

  it('every released step id', () => {
    const stepIds = lessons.flatMap((lesson) => lesson.steps.map((step) => step.id));
    expect(difference(listQualifiedIds(releasedIds.steps), stepIds)).toEqual([]);
  });

  it('every released card id', () => {
    const cardIds = lessons.flatMap((lesson) => lesson.cardIds);
    expect(difference(listQualifiedIds(releasedIds.cards), cardIds)).toEqual([]);
  });
});

it('refuses a newer format and writes nothing, even with a removal journal present', async () => {
  const storage = new MemoryStorage({
    ...entries,
    'snakelet:v1:removal-journal': 'snakelet:v1:progress:print:0',
    'snakelet:v10:settings:current:0': '{}',
  });
  await expect(openStore(storage, TEST_DEPENDENCIES)).rejects.toThrow(NewerFormatError);
  await waitForWrites();
  expect(storage.changedKeys).toEqual([]);
});
