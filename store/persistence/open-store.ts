import { detachMissingSnippets } from '@/domain/playground/drafts';
import { reconcileWithContent } from '@/domain/progress/content-update';
import { formatStorageKey } from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createAppStore, type AppStore, type StoreDependencies } from '@/store/create-store';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { corruptKeysFound } from '@/store/slices/device-status';

import { toLearnerData } from './collections';
import { loadRecords } from './load-records';
import { createPersistence } from './persistence-middleware';
import { RecordWriter } from './record-writer';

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
  store.dispatch(corruptKeysFound(records.corruptAddresses.map(formatStorageKey)));
  return store;
}
