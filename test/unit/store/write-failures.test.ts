/** @jest-environment ./test/support/time-zone-environment.js */
import { allDataDeleted, progressReset, snippetDeleted } from '@/store/events';
import { flushRequested } from '@/store/persistence/persistence-middleware';
import { draftChanged } from '@/store/slices/drafts';
import { settingsChanged } from '@/store/slices/settings';
import { openStep } from '@/store/thunks/lessons';
import { waitUntilStored } from '@/store/thunks/storage';

import {
  earnXp,
  getLearnerData,
  getTotalXp,
  launchApp,
  restartApp,
  setUpClock,
  waitForWrites,
} from './store-driver';
import { entries, expectedData } from './stored-records';

setUpClock();

const JOURNAL_KEY = 'snakelet:v1:removal-journal';

let store;
let storage;
beforeEach(async () => {
  ({ store, storage } = await launchApp(entries));
});

describe('waitUntilStored', () => {
  it('resolves to true only once storage holds the action', async () => {
    store.dispatch(openStep('lists/text'));
    expect(await store.dispatch(waitUntilStored())).toBe(true);
    expect(storage.changedKeys).toEqual(['snakelet:v1:progress:lists:0']);
  });

  it('resolves to false when the write fails', async () => {
    storage.shouldFailWrites = true;
    store.dispatch(openStep('lists/text'));
    expect(await store.dispatch(waitUntilStored())).toBe(false);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    storage.shouldFailWrites = true;
    earnXp(store, 5);
    await waitForWrites();
  });

  it('is reported, and keeps the state in memory and the stored records', () => {
    expect(store.getState().deviceStatus.writeFailure).toBe('other');
    expect(getTotalXp(store)).toBe(44);
    expect(storage.getEntries()).toEqual(entries);
  });

  it('is saved by a retry, which clears the report', async () => {
    storage.shouldFailWrites = false;
    store.dispatch(flushRequested());
    expect(getTotalXp((await restartApp(storage)).store)).toBe(44);
    expect(store.getState().deviceStatus.writeFailure).toBeNull();
  });

  it('of a reset is retried without removing the XP earned after it', async () => {
    store.dispatch(progressReset());
    await waitForWrites();
    storage.shouldFailWrites = false;
    earnXp(store, 3);
    expect(getTotalXp((await restartApp(storage)).store)).toBe(3);
  });
});

it('deletes a record that was stored although its write rejected', async () => {
  const setItem = storage.setItem.bind(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    throw new Error('Failed to write manifest file.');
  });
  store.dispatch(openStep('lists/text'));
  await waitForWrites();
  store.dispatch(allDataDeleted());
  await waitForWrites();
  expect(storage.getEntries()).toEqual({});
});

describe('full storage', () => {
  beforeEach(async () => {
    storage.capacityBytes = storage.usedBytes;
    earnXp(store, 5);
    await waitForWrites();
  });

  it('is reported as such and keeps the stored records', () => {
    expect(store.getState().deviceStatus.writeFailure).toBe('storage_full');
    expect(storage.getEntries()).toEqual(entries);
  });

  it('takes the pending changes once a snippet is deleted', async () => {
    store.dispatch(snippetDeleted({ snippetId: Object.keys(expectedData.snippets)[0] }));
    expect(getTotalXp((await restartApp(storage)).store)).toBe(44);
  });

  it('is emptied by Delete all data', async () => {
    store.dispatch(allDataDeleted());
    await waitForWrites();
    expect(storage.getEntries()).toEqual({});
  });
});

describe('a record above the 2 MB that Android can read', () => {
  const DRAFT_KEY = 'snakelet:v1:drafts:playground:0';

  function setCode(code) {
    const draft = { ...store.getState().drafts.playground, code };
    store.dispatch(draftChanged({ draftId: 'playground', draft }));
    return store.dispatch(waitUntilStored());
  }

  // Three bytes per character in UTF-8.
  beforeEach(() => setCode('語'.repeat(700_000)));

  it('is refused, and its stored value stays', () => {
    expect(store.getState().deviceStatus.writeFailure).toBe('record_too_large');
    expect(storage.changedKeys).toEqual([]);
  });

  it('does not block other records', async () => {
    store.dispatch(settingsChanged({ fontSize: 12 }));
    expect((await restartApp(storage)).store.getState().settings.fontSize).toBe(12);
  });

  it('is stored once it is small enough', async () => {
    expect(await setCode('x'.repeat(1_900_000))).toBe(true);
    expect(storage.changedKeys).toEqual([DRAFT_KEY]);
  });

  it('is no longer reported after Delete all data', async () => {
    store.dispatch(allDataDeleted());
    expect(await store.dispatch(waitUntilStored())).toBe(true);
  });
});

it('does not replay the journal of a failed write over a later write whose journal did not fit', async () => {
  storage.remainingWriteCount = 1;
  earnXp(store, 5);
  await waitForWrites();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  storage.remainingWriteCount = 2;
  earnXp(store, 1);
  expect(getTotalXp((await restartApp(storage)).store)).toBe(45);
});

describe('a journal found at launch', () => {
  const journaledEntries = {
    ...entries,
    [JOURNAL_KEY]: 'snakelet:v1:activity:2026-12:0\nsnakelet:v1:activity:2027-01:0',
  };

  it('hides its records even while they cannot be removed', async () => {
    const app = await launchApp(journaledEntries, { shouldFailWrites: true });
    expect(app.store.getState()).toMatchObject({ deviceStatus: { writeFailure: 'other' } });
    expect(getTotalXp(app.store)).toBe(0);
  });

  it('does not remove a record that is written again later', async () => {
    const app = await launchApp(journaledEntries);
    earnXp(app.store, 5);
    expect(Object.keys((await restartApp(app.storage)).store.getState().activity)).toEqual([
      '2027-01',
    ]);
  });

  it('is dropped, and removes no record, when it is unreadable', async () => {
    const app = await launchApp(journaledEntries, { unreadableKeys: new Set([JOURNAL_KEY]) });
    expect(getLearnerData(app.store)).toMatchObject(expectedData);
    expect(app.storage.getEntries()).toEqual(entries);
  });

  it('supplies its values even while they cannot be written', async () => {
    storage.remainingWriteCount = 1;
    earnXp(store, 5);
    expect(getTotalXp((await restartApp(storage, { shouldFailWrites: true })).store)).toBe(44);
  });

  it.each(['', '{corrupt', 'snakelet:v1:progress:print:0\t{"state":"comp'])(
    'is dropped, and removes no record, when it holds %j',
    async (value) => {
      const app = await launchApp({ ...entries, [JOURNAL_KEY]: value });
      expect(app.storage.getEntries()).toEqual(entries);
    },
  );
});
