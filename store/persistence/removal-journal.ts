import noop from 'lodash/noop';

import type { KeyValueStorage } from '@/services/key-value-storage';

import { FORMAT_VERSION } from './storage-keys';

/** Holds the keys being removed, one per line. */
export const REMOVAL_JOURNAL_KEY = `snakelet:v${FORMAT_VERSION}:removal-journal`;

/** multiRemove is not atomic on iOS, so a journal lets the next launch finish a partial reset. */
export async function removeKeysAtomically(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  // A full database rejects the journal, and must still allow the removal that frees it.
  await storage.setItem(REMOVAL_JOURNAL_KEY, keys.join('\n')).catch(noop);
  await storage.multiRemove(keys);
  await storage.multiRemove([REMOVAL_JOURNAL_KEY]);
}

/** An unreadable journal lists no keys, so whatever its removal left is kept. */
export async function readRemovalJournal(storage: KeyValueStorage): Promise<string[]> {
  const journal = await storage.getItem(REMOVAL_JOURNAL_KEY).catch(() => null);
  return journal ? journal.split('\n') : [];
}
