/** @jest-environment ./test/support/time-zone-environment.js */
import { NewerFormatError } from '@/store/persistence/load-records';
import { openStore } from '@/store/persistence/open-store';
import { selectStats } from '@/store/selectors';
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

it('opens every record of format 1', async () => {
  const { store } = await launchApp(entries);
  expect(store.getState().deviceStatus.corruptKeys).toEqual([]);
  expect(getLearnerData(store)).toMatchObject(expectedData);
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
