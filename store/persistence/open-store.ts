import mapValues from 'lodash/mapValues';
import once from 'lodash/once';

import { convertInputFiles } from '@/domain/files/program-files';
import { convertDraftInputFiles } from '@/domain/playground/drafts';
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
import { snippetsLoaded } from '@/store/events';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { corruptKeysFound } from '@/store/slices/device-status';

import { SINGLETON_ID, toLearnerData } from './collections';
import { loadRecords, type LoadedRecords } from './load-records';
import { createPersistence } from './persistence-middleware';
import { StateWriter } from './state-writer';

export interface OpenedStore {
  /** Lacks the stored snippets, which the first screen does not show, until `finishLoading`. */
  store: AppStore;
  /** Adds the snippets, reports corrupt records and starts saving. */
  finishLoading: () => void;
}

function createInitialState(
  { collections, corruptAddresses }: LoadedRecords,
  { curriculum, generateId }: StoreDependencies,
  { createFile }: FileStore,
): Partial<AppState> {
  const now = getCurrentTimestamp();
  const storedData = rebuildCorruptRecords(toLearnerData(collections), corruptAddresses, now);
  const data = reconcileWithContent(storedData, curriculum, now, generateId);
  const drafts = mapValues(data.drafts, (draft) => convertDraftInputFiles(draft, createFile));
  const state = { ...data, drafts };

  const storedStats = collections.stats[SINGLETON_ID];
  const hasCorruptActivity = corruptAddresses.some(({ collection }) => collection === 'activity');
  if (!hasCorruptActivity || !storedStats) return state;
  return { ...state, unreadableActivity: inferUnreadableActivity(data.activity, storedStats) };
}

/** Loads the learner's records into a store that keeps them saved. Rejects as `loadRecords` does. */
export async function openStore(
  storage: KeyValueStorage,
  dependencies: StoreDependencies,
): Promise<OpenedStore> {
  const { records, parseSnippets } = await loadRecords(storage);
  const fileStore = new FileStore(storage, dependencies.generateId, records.allKeys);
  const { middleware, waitForWrites, startWriting } = createPersistence(
    dependencies.curriculum.contentVersion,
  );
  const state = createInitialState(records, dependencies, fileStore);
  const store = createAppStore({ ...dependencies, fileStore, waitForWrites }, state, [middleware]);

  function finishLoading(): void {
    parseSnippets();
    const snippets = mapValues(records.collections.snippets, (snippet) =>
      convertInputFiles(snippet, fileStore.createFile),
    );
    store.dispatch(snippetsLoaded(snippets));
    // An earlier write would remove the snippets and file contents that the state lacked.
    startWriting(new StateWriter(storage, fileStore, records));
    store.dispatch(corruptKeysFound(records.corruptAddresses.map(formatStorageKey)));
  }

  return { store, finishLoading: once(finishLoading) };
}
