import sortBy from 'lodash/sortBy';

import { FORMAT_VERSION, getWriteOrder } from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { isValueTooLarge } from './value-size';

/** The new JSON of each storage key, or null to remove the key. */
export type StorageChanges = Map<string, string | null>;

/** One change per line: a key to remove, or a key, a tab and the JSON to write. */
export const JOURNAL_KEY = `snakelet:v${FORMAT_VERSION}:removal-journal`;

/** An unreadable or truncated journal lists no changes, so the stored records are kept. */
export async function readJournal(storage: KeyValueStorage): Promise<StorageChanges> {
  const changes: StorageChanges = new Map();
  try {
    for (const line of (await storage.getItem(JOURNAL_KEY))?.split('\n') ?? []) {
      const [key, json = null] = line.split('\t');
      if (json !== null) JSON.parse(json);
      if (key) changes.set(key, json);
    }
  } catch {
    changes.clear();
  }
  return changes;
}

/** Resolves to whether the journal is stored. */
async function writeJournal(storage: KeyValueStorage, changes: StorageChanges): Promise<boolean> {
  const journal = [...changes].map(([key, json]) => (json ? `${key}\t${json}` : key)).join('\n');
  if (isValueTooLarge(journal)) return false;
  return storage.setItem(JOURNAL_KEY, journal).then(
    () => true,
    () => false,
  );
}

/** Removals come first, so that they can free a full database. */
export async function applyChanges(
  storage: KeyValueStorage,
  changes: StorageChanges,
): Promise<void> {
  const removedKeys = [...changes.keys()].filter((key) => changes.get(key) === null);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  for (const [key, json] of sortBy([...changes], ([key]) => getWriteOrder(key))) {
    if (json !== null) await storage.setItem(key, json);
  }
}

/** multiSet and multiRemove are not atomic on iOS, so a journal lets the next launch finish. */
export async function applyChangesAtomically(
  storage: KeyValueStorage,
  changes: StorageChanges,
): Promise<void> {
  if (await writeJournal(storage, changes)) {
    await applyChanges(storage, changes);
    await storage.multiRemove([JOURNAL_KEY]);
  } else {
    // A full database rejects the journal, and must still allow the removal that frees it.
    // The journal of an earlier failure would overwrite these changes at the next launch.
    await storage.multiRemove([JOURNAL_KEY]);
    await applyChanges(storage, changes);
  }
}
