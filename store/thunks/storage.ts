import type { FileStore } from '@/services/file-store';
import type { AppThunk } from '@/store/create-store';

/** Resolves to whether storage holds every action dispatched so far. The banner reports a failure. */
export function waitUntilStored(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { waitForWrites }) => waitForWrites();
}

export function getFileStore(): AppThunk<FileStore> {
  return (_dispatch, _getState, { fileStore }) => fileStore;
}
