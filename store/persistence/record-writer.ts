import type { KeyValueStorage } from '@/services/key-value-storage';

import { removeKeysAtomically } from './atomic-removal';
import type { Collections } from './collections';
import type { LoadedRecords } from './load-records';
import {
  COLLECTION_NAMES,
  formatStorageKey,
  parseStorageKey,
  type CollectionName,
} from './storage-keys';

interface StoredRecord {
  /** The readable keys of this record, by ascending generation. The last one is written to. */
  keys: string[];
  /** The state value that storage holds, compared by identity. */
  value: unknown;
}

/** Brings storage in line with the state, writing only the records that changed. */
export class RecordWriter {
  private readonly storedRecords = new Map<CollectionName, Map<string, StoredRecord>>();
  private readonly damagedKeys: Set<string>;
  private readonly discardedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    { collections, validEntries, damagedKeys }: LoadedRecords,
  ) {
    this.damagedKeys = new Set(damagedKeys);
    for (const { key, address } of validEntries) {
      const records = this.getStoredRecords(address.collection);
      const keys = [...(records.get(address.id)?.keys ?? []), key];
      records.set(address.id, { keys, value: collections[address.collection][address.id] });
    }
  }

  /** Marks the damaged values of these collections for removal by the next `write`. */
  discardDamagedValues(names: readonly CollectionName[]): void {
    for (const key of this.damagedKeys) {
      if (names.some((name) => name === parseStorageKey(key)?.collection))
        this.discardedKeys.add(key);
    }
  }

  /** Calls must not overlap. After a rejection, the next call continues where this one failed. */
  async write(collections: Collections): Promise<void> {
    // Removals come first, so that they can free a full database.
    await this.removeObsoleteRecords(collections);
    for (const name of COLLECTION_NAMES) {
      const records = this.getStoredRecords(name);
      for (const [id, value] of Object.entries(collections[name])) {
        const record = records.get(id);
        if (record?.value === value) continue;
        const key = record?.keys[record.keys.length - 1] ?? this.allocateKey(name, id);
        await this.storage.setItem(key, JSON.stringify(value));
        records.set(id, { keys: record?.keys ?? [key], value });
      }
    }
  }

  private async removeObsoleteRecords(collections: Collections): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      const records = this.getStoredRecords(name);
      records.forEach((record, id) => {
        if (id in collections[name]) return;
        record.keys.forEach((key) => this.discardedKeys.add(key));
        records.delete(id);
      });
    }
    if (this.discardedKeys.size === 0) return;
    const keys = [...this.discardedKeys];
    await removeKeysAtomically(this.storage, keys);
    for (const key of keys) {
      this.discardedKeys.delete(key);
      this.damagedKeys.delete(key);
    }
  }

  /** The lowest generation above every damaged value of that record. */
  private allocateKey(collection: CollectionName, id: string): string {
    let generation = 0;
    while (this.damagedKeys.has(formatStorageKey({ collection, id, generation }))) generation += 1;
    return formatStorageKey({ collection, id, generation });
  }

  private getStoredRecords(name: CollectionName): Map<string, StoredRecord> {
    const records = this.storedRecords.get(name) ?? new Map<string, StoredRecord>();
    this.storedRecords.set(name, records);
    return records;
  }
}
