import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { chooseFurthestProgress } from '@/domain/progress/lesson-progress';
import { mergeActivityMonths } from '@/domain/rewards/activity';
import {
  formatStorageKey,
  isNewerFormatKey,
  parseStorageKey,
  type CollectionName,
  type RecordAddress,
} from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { createEmptyCollections, type Collections, type RecordTypes } from './collections';
import { JOURNAL_KEY, readJournal, type StorageChanges } from './journal';
import { extractValidActivity, RECORD_SCHEMAS } from './record-schemas';

export class NewerFormatError extends Error {}

export interface LoadedRecords {
  allKeys: readonly string[];
  collections: Collections;
  validAddresses: RecordAddress[];
  /** Values that are unreadable or invalid. */
  corruptAddresses: RecordAddress[];
  /** Those of `corruptAddresses` that a later launch may be able to read. */
  unreadableAddresses: RecordAddress[];
  /** The changes of an interrupted write, which `collections` includes. */
  journal: StorageChanges | null;
}

interface PartlyLoadedRecords {
  records: LoadedRecords;
  /** Adds the snippets, and the addresses of their values, to `records`. Call it once. */
  parseSnippets: () => void;
}

/**
 * A value can be unreadable at one launch and readable at the next, beside its successor.
 * In the other collections the newer generation wins.
 */
const GENERATION_MERGERS: {
  [Name in CollectionName]?: (
    older: RecordTypes[Name],
    newer: RecordTypes[Name],
  ) => RecordTypes[Name];
} = {
  activity: mergeActivityMonths,
  progress: chooseFurthestProgress,
  cards: (older, newer) => (older.reviewCount >= newer.reviewCount ? older : newer),
  stats: (older, newer) => (older.totalXp > newer.totalXp ? older : newer),
};

/** An unreadable key maps to null. */
async function readValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, string | null>> {
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // On Android one unreadable row rejects the whole multiGet.
    const values = new Map<string, string | null>();
    for (const key of keys) values.set(key, await storage.getItem(key).catch(() => null));
    return values;
  }
}

/** Returns undefined, which no schema accepts, when `json` is malformed. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function addRecord<Name extends CollectionName>(
  collections: Collections,
  name: Name,
  id: string,
  record: RecordTypes[Name],
): void {
  const collection: Record<string, RecordTypes[Name]> = collections[name];
  const olderRecord = collection[id];
  const mergeGenerations = GENERATION_MERGERS[name];
  collection[id] = olderRecord && mergeGenerations ? mergeGenerations(olderRecord, record) : record;
}

/** `json` is null when the value is unreadable. */
function addValue(records: LoadedRecords, address: RecordAddress, json?: string | null): void {
  const value = parseJson(json ?? '');
  const { data: record } = RECORD_SCHEMAS[address.collection].safeParse(value);
  if (record) {
    records.validAddresses.push(address);
    addRecord(records.collections, address.collection, address.id, record);
    return;
  }
  records.corruptAddresses.push(address);
  if (json === null) records.unreadableAddresses.push(address);
  if (address.collection === 'activity') {
    addRecord(records.collections, 'activity', address.id, extractValidActivity(value));
  }
}

/** Writes nothing. Rejects when storage is unavailable or has a newer format. */
export async function loadRecords(storage: KeyValueStorage): Promise<PartlyLoadedRecords> {
  const allKeys = await storage.getAllKeys();
  const newerKey = allKeys.find(isNewerFormatKey);
  if (newerKey) throw new NewerFormatError(`Storage key "${newerKey}" has a newer format version`);

  const journal = allKeys.includes(JOURNAL_KEY) ? await readJournal(storage) : null;
  const addresses = union(allKeys, [...(journal?.keys() ?? [])])
    .filter((key) => journal?.get(key) !== null)
    .flatMap((key) => parseStorageKey(key) ?? []);
  const keys = addresses.map(formatStorageKey).filter((key) => !journal?.has(key));
  const values = await readValues(storage, keys);
  if (keys.length > 1 && keys.every((key) => typeof values.get(key) !== 'string')) {
    throw new Error(`None of the ${keys.length} stored values could be read`);
  }

  const records: LoadedRecords = {
    allKeys,
    collections: createEmptyCollections(),
    validAddresses: [],
    corruptAddresses: [],
    unreadableAddresses: [],
    journal,
  };

  function parseValues(selectedAddresses: RecordAddress[]): void {
    for (const address of sortBy(selectedAddresses, 'generation')) {
      const key = formatStorageKey(address);
      addValue(records, address, journal?.get(key) ?? values.get(key));
    }
  }

  parseValues(addresses.filter(({ collection }) => collection !== 'snippets'));
  return {
    records,
    parseSnippets: () =>
      parseValues(addresses.filter(({ collection }) => collection === 'snippets')),
  };
}
