import uniq from 'lodash/uniq';

import { formatCount } from '@/domain/format-count';
import { formatList } from '@/domain/format-list';
import { COLLECTION_NAMES, parseStorageKey, type CollectionName } from '@/domain/storage-keys';
import type { WriteFailure } from '@/store/slices/device-status';

const WRITE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  storage_full:
    'Storage is full, so your latest changes aren’t saved. Free some space, then retry.',
  record_too_large:
    'A program is too large to save. Shorten its code or files. Everything else is saved.',
  other: 'Your latest changes couldn’t be saved. They’re still here while the app is open.',
};

export function describeWriteFailure(failure: WriteFailure, isDeletionPending: boolean): string {
  return isDeletionPending
    ? 'Your data couldn’t be removed. It’s still on this phone.'
    : WRITE_FAILURE_MESSAGES[failure];
}

/** Null where a corrupt record costs the learner nothing. */
const COLLECTION_DESCRIBERS: Record<CollectionName, ((recordCount: number) => string) | null> = {
  activity: () => 'part of your XP history',
  snippets: (recordCount) => formatCount(recordCount, 'snippet'),
  progress: (recordCount) => `your answers in ${formatCount(recordCount, 'lesson')}`,
  cards: (recordCount) => `the schedule of ${formatCount(recordCount, 'flashcard')}`,
  answers: () => 'part of your practice history',
  practice: (recordCount) => `your code for ${formatCount(recordCount, 'practice exercise')}`,
  drafts: (recordCount) => formatCount(recordCount, 'Playground draft'),
  settings: () => 'your settings',
  stats: null,
};

/** Names what the values of `corruptKeys` held, or returns null when nothing is affected. */
export function describeCorruptRecords(corruptKeys: string[]): string | null {
  const addresses = corruptKeys.flatMap((key) => parseStorageKey(key) ?? []);
  const descriptions = COLLECTION_NAMES.flatMap((name) => {
    const ids = uniq(addresses.filter(({ collection }) => collection === name).map(({ id }) => id));
    const describeRecords = COLLECTION_DESCRIBERS[name];
    return ids.length > 0 && describeRecords ? describeRecords(ids.length) : [];
  });
  if (descriptions.length === 0) return null;
  return `Snakelet couldn’t read ${formatList(descriptions)}. Everything else has loaded.`;
}
