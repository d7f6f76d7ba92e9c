import { createAction, type Middleware } from '@reduxjs/toolkit';

import { COLLECTION_NAMES, PROGRESS_COLLECTION_NAMES } from '@/domain/storage-keys';
import type { AppState } from '@/store/create-store';
import { allDataDeleted, progressReset } from '@/store/events';
import { writeSettled, type WriteFailure } from '@/store/slices/device-status';

import { toCollections } from './collections';
import { RecordTooLargeError } from './record-writer';
import type { StateWriter } from './state-writer';

/** Changes no state. Like every action, it writes whatever storage does not hold yet. */
export const flushRequested = createAction('flushRequested');

/** SQLITE_FULL on Android, NSFileWriteOutOfSpaceError (640) and ENOSPC on iOS. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|Code=640|out of space|no space left/i;

function classifyWriteError(error: unknown): WriteFailure {
  if (error instanceof RecordTooLargeError) return 'record_too_large';
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'other';
}

interface Persistence {
  middleware: Middleware<object, AppState>;
  waitForWrites: () => Promise<boolean>;
  /** The next action also writes the changes of all earlier ones. */
  startWriting: (writer: StateWriter) => void;
}

/**
 * Writes in a microtask after every action, so the actions of one thunk or event handler share a
 * write. Actions during a write share the next one.
 */
export function createPersistence(contentVersion: string): Persistence {
  let activeWriter: StateWriter | null = null;
  let lastWrite = Promise.resolve(true);
  let isWriteQueued = false;

  const middleware: Persistence['middleware'] = ({ dispatch, getState }) => {
    async function writeState(writer: StateWriter): Promise<boolean> {
      isWriteQueued = false;
      try {
        await writer.write(toCollections(getState(), contentVersion));
      } catch (error) {
        dispatch(writeSettled(classifyWriteError(error)));
        return false;
      }
      const { writeFailure, isDeletionPending } = getState().deviceStatus;
      if ((writeFailure || isDeletionPending) && !isWriteQueued) dispatch(writeSettled(null));
      return true;
    }

    return (next) => (action) => {
      const writer = activeWriter;
      if (!writer) return next(action);
      if (progressReset.match(action)) writer.discardCorruptValues(PROGRESS_COLLECTION_NAMES);
      if (allDataDeleted.match(action)) writer.discardCorruptValues(COLLECTION_NAMES);
      if (!isWriteQueued && !writeSettled.match(action)) {
        isWriteQueued = true;
        lastWrite = lastWrite.then(() => writeState(writer));
      }
      return next(action);
    };
  };
  return {
    middleware,
    waitForWrites: () => lastWrite,
    startWriting: (writer) => (activeWriter = writer),
  };
}
