import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import type { KeyValueStorage } from '@/services/key-value-storage';

import type { Collections } from './collections';
import type { LoadedRecords } from './load-records';
import { removeKeysAtomically } from './removal-journal';
import {
  COLLECTION_NAMES,
  formatStorageKey,
  type CollectionName,
  type RecordAddress,
} from './storage-keys';

interface StoredRecord {
  /** The generations that hold a valid value. */
  generations: number[];
  /** The state value that storage holds; undefined when unknown. */
  value: unknown;
}

/** Brings storage in line with the state, writing only the records that changed. */
export class RecordWriter {
  private readonly storedRecords = new Map<CollectionName, Map<string, StoredRecord>>();
  private damagedAddresses: RecordAddress[];
  private readonly discardedKeys: Set<string>;
  /** A journal left in storage would remove, at the next launch, records written after it. */
  private hasStoredJournal: boolean;

  constructor(
    private readonly storage: KeyValueStorage,
    { collections, validAddresses, damagedAddresses, journaledKeys }: LoadedRecords,
  ) {
    this.damagedAddresses = damagedAddresses;
    this.discardedKeys = new Set(journaledKeys);
    this.hasStoredJournal = journaledKeys !== null;
    for (const address of validAddresses) {
      this.markStored(address, collections[address.collection][address.id]);
    }
  }

  /** Marks the damaged values of these collections for removal by the next `write`. */
  discardDamagedValues(names: readonly CollectionName[]): void {
    for (const address of this.damagedAddresses) {
      if (names.includes(address.collection)) this.discardedKeys.add(formatStorageKey(address));
    }
  }

  /** Calls must not overlap. After a rejection, the next call continues where this one failed. */
  async write(collections: Collections): Promise<void> {
    // Removals come first, so that they can free a full database.
    this.discardObsoleteRecords(collections);
    await this.removeDiscardedKeys();
    for (const collection of COLLECTION_NAMES) {
      const records = this.getStoredRecords(collection);
      for (const [id, value] of Object.entries(collections[collection])) {
        if (isEqual(records.get(id)?.value, value)) continue;
        const address = { collection, id, generation: this.chooseGeneration(collection, id) };
        // On iOS a rejected value stays in the in-memory manifest, and a later write persists it.
        this.markStored(address, undefined);
        await this.storage.setItem(formatStorageKey(address), JSON.stringify(value));
        this.markStored(address, value);
      }
    }
  }

  private discardObsoleteRecords(collections: Collections): void {
    for (const collection of COLLECTION_NAMES) {
      const records = this.getStoredRecords(collection);
      records.forEach(({ generations }, id) => {
        if (id in collections[collection]) return;
        for (const generation of generations) {
          this.discardedKeys.add(formatStorageKey({ collection, id, generation }));
        }
        records.delete(id);
      });
    }
  }

  private async removeDiscardedKeys(): Promise<void> {
    if (this.discardedKeys.size === 0 && !this.hasStoredJournal) return;
    // A copy, because `discardDamagedValues` can add keys during the removal.
    const keys = [...this.discardedKeys];
    await removeKeysAtomically(this.storage, keys);
    this.hasStoredJournal = false;
    for (const key of keys) this.discardedKeys.delete(key);
    this.damagedAddresses = this.damagedAddresses.filter(
      (address) => !keys.includes(formatStorageKey(address)),
    );
  }

  /** The record's highest generation, or the next one when that value is damaged. */
  private chooseGeneration(collection: CollectionName, id: string): number {
    const validGenerations = this.getStoredRecords(collection).get(id)?.generations ?? [];
    const successorGenerations = this.damagedAddresses
      .filter((address) => address.collection === collection && address.id === id)
      .map((address) => address.generation + 1);
    return Math.max(0, ...validGenerations, ...successorGenerations);
  }

  private markStored({ collection, id, generation }: RecordAddress, value: unknown): void {
    const records = this.getStoredRecords(collection);
    records.set(id, { generations: union(records.get(id)?.generations, [generation]), value });
  }

  private getStoredRecords(name: CollectionName): Map<string, StoredRecord> {
    const records = this.storedRecords.get(name) ?? new Map<string, StoredRecord>();
    this.storedRecords.set(name, records);
    return records;
  }
}
