import mapValues from 'lodash/mapValues';

import { convertInputFiles } from '@/domain/files/program-files';
import { convertDraftInputFiles, detachMissingSnippets } from '@/domain/playground/drafts';
import { reconcileWithContent } from '@/domain/progress/content-update';
import { rebuildCorruptRecords } from '@/domain/recovery/rebuild-records';
import { inferUnreadableActivity } from '@/domain/rewards/unreadable-activity';
import { formatStorageKey } from '@/domain/storage-keys';
import { FileStore } from '@/services/file-store';
import type { KeyValueStorage } from '@/services/key-value-storage';
import {
  createAppStore,
  type AppState,
  type AppStore,
  type StoreDependencies,
} from '@/store/create-store';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { corruptKeysFound } from '@/store/slices/device-status';

import { SINGLETON_ID, toLearnerData } from './collections';
import { loadRecords, type LoadedRecords } from './load-records';
import { createPersistence } from './persistence-middleware';
import { StateWriter } from './state-writer';

function createInitialState(
  { collections, corruptAddresses }: LoadedRecords,
  { curriculum, generateId }: StoreDependencies,
  { createFile }: FileStore,
): Partial<AppState> {
  const now = getCurrentTimestamp();
  const storedData = rebuildCorruptRecords(toLearnerData(collections), corruptAddresses, now);
  const data = reconcileWithContent(storedData, curriculum, now, generateId);
  const snippets = mapValues(data.snippets, (snippet) => convertInputFiles(snippet, createFile));
  const drafts = mapValues(data.drafts, (draft) => convertDraftInputFiles(draft, createFile));
  const state = { ...data, snippets, drafts: detachMissingSnippets(drafts, snippets) };

  const storedStats = collections.stats[SINGLETON_ID];
  const hasCorruptActivity = corruptAddresses.some(({ collection }) => collection === 'activity');
  if (!hasCorruptActivity || !storedStats) return state;
  return { ...state, unreadableActivity: inferUnreadableActivity(data.activity, storedStats) };
}

/** Loads the learner's records into a store that keeps them saved. Rejects as `loadRecords` does. */
export async function openStore(
  storage: KeyValueStorage,
  dependencies: StoreDependencies,
): Promise<AppStore> {
  const records = await loadRecords(storage);
  const fileStore = new FileStore(storage, dependencies.generateId, records.allKeys);
  const { middleware, waitForWrites } = createPersistence(
    new StateWriter(storage, fileStore, records),
    dependencies.curriculum.contentVersion,
  );
  const state = createInitialState(records, dependencies, fileStore);
  const store = createAppStore({ ...dependencies, fileStore, waitForWrites }, state, [middleware]);
  store.dispatch(corruptKeysFound(records.corruptAddresses.map(formatStorageKey)));
  return store;
}
