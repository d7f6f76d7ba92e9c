import sortBy from 'lodash/sortBy';

import { mergeActivityMonths } from '@/domain/rewards/activity';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { finishInterruptedRemoval } from './atomic-removal';
import { createEmptyCollections, type Collections, type RecordTypes } from './collections';
import { RECORD_SCHEMAS } from './record-schemas';
import {
  isNewerFormatKey,
  parseStorageKey,
  type CollectionName,
  type RecordAddress,
} from './storage-keys';

export class NewerFormatError extends Error {}

export interface LoadedRecords {
  collections: Collections;
  /** By ascending generation. */
  validEntries: { key: string; address: RecordAddress }[];
  damagedKeys: string[];
}

/** A value can be unreadable at one launch and readable at the next, beside its successor. */
const GENERATION_MERGERS: {
  [Name in CollectionName]?: (
    older: RecordTypes[Name],
    newer: RecordTypes[Name],
  ) => RecordTypes[Name];
} = { activity: mergeActivityMonths };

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

/** Returns false when `json` is not a valid record of that collection. */
function addRecord<Name extends CollectionName>(
  collections: Collections,
  name: Name,
  id: string,
  json: string,
): boolean {
  let record: RecordTypes[Name];
  try {
    record = RECORD_SCHEMAS[name].parse(JSON.parse(json));
  } catch {
    return false;
  }
  const collection: Record<string, RecordTypes[Name]> = collections[name];
  const olderRecord = collection[id];
  const mergeGenerations = GENERATION_MERGERS[name];
  collection[id] = olderRecord && mergeGenerations ? mergeGenerations(olderRecord, record) : record;
  return true;
}

/** Rejects when storage is unavailable or has a newer format. */
export async function loadRecords(storage: KeyValueStorage): Promise<LoadedRecords> {
  await finishInterruptedRemoval(storage);
  const allKeys = await storage.getAllKeys();
  const newerKey = allKeys.find(isNewerFormatKey);
  if (newerKey) throw new NewerFormatError(`Storage key "${newerKey}" has a newer format version`);

  const entries = allKeys.flatMap((key) => {
    const address = parseStorageKey(key);
    return address ? [{ key, address }] : [];
  });
  const storedKeys = entries.map((entry) => entry.key);
  const values = await readValues(storage, storedKeys);
  if (storedKeys.length > 1 && storedKeys.every((key) => !values.get(key))) {
    throw new Error(`None of the ${storedKeys.length} stored values could be read`);
  }

  const loaded: LoadedRecords = {
    collections: createEmptyCollections(),
    validEntries: [],
    damagedKeys: [],
  };
  for (const entry of sortBy(entries, ({ address }) => address.generation)) {
    const { collection, id } = entry.address;
    if (addRecord(loaded.collections, collection, id, values.get(entry.key) ?? '')) {
      loaded.validEntries.push(entry);
    } else {
      loaded.damagedKeys.push(entry.key);
    }
  }
  return loaded;
}
