import { createAction, type Middleware } from '@reduxjs/toolkit';

import { detachMissingSnippets } from '@/domain/playground/drafts';
import { reconcileWithContent } from '@/domain/progress/content-update';
import type { KeyValueStorage } from '@/services/key-value-storage';
import {
  createAppStore,
  type AppState,
  type AppStore,
  type StoreDependencies,
} from '@/store/create-store';
import { allDataDeleted, progressReset } from '@/store/events';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { damagedKeysFound, writeSettled } from '@/store/slices/device-status';

import { toCollections, toLearnerData } from './collections';
import { loadRecords } from './load-records';
import { RecordWriter } from './record-writer';
import { COLLECTION_NAMES, formatStorageKey, PROGRESS_COLLECTION_NAMES } from './storage-keys';

/** Changes no state. Like every action, it writes whatever storage does not hold yet. */
export const flushRequested = createAction('flushRequested');

/** SQLITE_FULL on Android, NSFileWriteOutOfSpaceError (640) and ENOSPC on iOS. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|Code=640|out of space|no space left/i;

interface Persistence {
  middleware: Middleware<object, AppState>;
  waitForWrites: () => Promise<void>;
}

/** Writes after every action, with no delay. Actions during a write share the next one. */
function createPersistence(writer: RecordWriter, contentVersion: string): Persistence {
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  const middleware: Persistence['middleware'] = ({ dispatch, getState }) => {
    async function writeState(): Promise<void> {
      isWriteQueued = false;
      try {
        await writer.write(toCollections(getState(), contentVersion));
        if (getState().deviceStatus.writeFailure) dispatch(writeSettled(null));
      } catch (error) {
        dispatch(writeSettled(STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'other'));
      }
    }

    return (next) => (action) => {
      if (progressReset.match(action)) writer.discardDamagedValues(PROGRESS_COLLECTION_NAMES);
      if (allDataDeleted.match(action)) writer.discardDamagedValues(COLLECTION_NAMES);
      if (!isWriteQueued && !writeSettled.match(action)) {
        isWriteQueued = true;
        lastWrite = lastWrite.then(writeState);
      }
      return next(action);
    };
  };
  return { middleware, waitForWrites: () => lastWrite };
}

/** Loads the learner's records into a store that keeps them saved. Rejects as `loadRecords` does. */
export async function openStore(
  storage: KeyValueStorage,
  dependencies: StoreDependencies,
): Promise<AppStore> {
  const { curriculum } = dependencies;
  const records = await loadRecords(storage);
  const data = reconcileWithContent(
    toLearnerData(records.collections),
    curriculum,
    getCurrentTimestamp(),
  );
  const drafts = detachMissingSnippets(data.drafts, data.snippets);
  const { middleware, waitForWrites } = createPersistence(
    new RecordWriter(storage, records),
    curriculum.contentVersion,
  );
  const store = createAppStore({ ...dependencies, waitForWrites }, { ...data, drafts }, [
    middleware,
  ]);
  store.dispatch(damagedKeysFound(records.damagedAddresses.map(formatStorageKey)));
  return store;
}
