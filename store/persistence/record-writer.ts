import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import union from 'lodash/union';

import {
  COLLECTION_NAMES,
  formatStorageKey,
  type CollectionName,
  type RecordAddress,
} from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';

import type { Collections } from './collections';
import { applyChanges, applyChangesAtomically, type StorageChanges } from './journal';
import type { LoadedRecords } from './load-records';
import { isValueTooLarge, MAX_VALUE_BYTES } from './value-size';

export class RecordTooLargeError extends Error {}

/** Identifies a record across its generations. */
function formatRecordName(collection: CollectionName, id: string): string {
  return `${collection}:${id}`;
}

/** Brings storage in line with the state, writing only the records that changed. */
export class RecordWriter {
  /** What storage holds once `pendingChanges` are applied, apart from `oversizedRecordNames`. */
  private stagedCollections: Collections;
  private readonly pendingChanges: StorageChanges;
  private readonly oversizedRecordNames = new Set<string>();
  /** For each record name, the generations that hold a valid value. */
  private readonly validGenerations = new Map<string, number[]>();
  private corruptAddresses: RecordAddress[];
  /** The collections whose corrupt values the next `write` removes. */
  private clearedCollectionNames: CollectionName[] = [];
  /** A journal left in storage would overwrite, at the next launch, records written after it. */
  private hasLaunchJournal: boolean;

  constructor(
    private readonly storage: KeyValueStorage,
    { collections, validAddresses, corruptAddresses, journal }: LoadedRecords,
  ) {
    this.stagedCollections = collections;
    this.pendingChanges = new Map(journal);
    this.hasLaunchJournal = journal !== null;
    this.corruptAddresses = corruptAddresses;
    for (const address of validAddresses) this.addValidGeneration(address);
  }

  discardCorruptValues(names: readonly CollectionName[]): void {
    this.clearedCollectionNames.push(...names);
  }

  /**
   * Stores every change since the previous call, or none. Calls must not overlap, and each retries
   * the changes of a rejected one. An oversized record is left out, and rejects after the rest.
   */
  async write(collections: Collections): Promise<void> {
    this.stageCorruptValueRemovals();
    for (const name of COLLECTION_NAMES) this.stageCollection(name, collections[name]);
    this.stagedCollections = collections;

    const isJournalNeeded = this.pendingChanges.size > 1 || this.hasLaunchJournal;
    if (isJournalNeeded) await applyChangesAtomically(this.storage, this.pendingChanges);
    else await applyChanges(this.storage, this.pendingChanges);
    this.pendingChanges.clear();
    this.hasLaunchJournal = false;

    const [oversizedName] = this.oversizedRecordNames;
    if (oversizedName) {
      throw new RecordTooLargeError(`Record "${oversizedName}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
  }

  private stageCorruptValueRemovals(): void {
    const [removedAddresses, keptAddresses] = partition(this.corruptAddresses, ({ collection }) =>
      this.clearedCollectionNames.includes(collection),
    );
    for (const address of removedAddresses)
      this.pendingChanges.set(formatStorageKey(address), null);
    this.corruptAddresses = keptAddresses;
    this.clearedCollectionNames = [];
  }

  private stageCollection(collection: CollectionName, records: Record<string, unknown>): void {
    const previousRecords = this.stagedCollections[collection];
    if (records === previousRecords) return;
    for (const id of Object.keys(previousRecords)) {
      if (!(id in records)) this.stageRemoval(collection, id);
    }
    for (const id of Object.keys(records)) {
      const hasChanged =
        records[id] !== previousRecords[id] && !isEqual(records[id], previousRecords[id]);
      if (hasChanged) this.stageRecord(collection, id, records[id]);
    }
  }

  private stageRemoval(collection: CollectionName, id: string): void {
    const recordName = formatRecordName(collection, id);
    for (const generation of this.validGenerations.get(recordName) ?? []) {
      this.pendingChanges.set(formatStorageKey({ collection, id, generation }), null);
    }
    this.validGenerations.delete(recordName);
    this.oversizedRecordNames.delete(recordName);
  }

  private stageRecord(collection: CollectionName, id: string, record: unknown): void {
    const recordName = formatRecordName(collection, id);
    const json = JSON.stringify(record);
    if (isValueTooLarge(json)) {
      this.oversizedRecordNames.add(recordName);
      return;
    }
    const address = { collection, id, generation: this.chooseGeneration(collection, id) };
    this.pendingChanges.set(formatStorageKey(address), json);
    this.addValidGeneration(address);
    this.oversizedRecordNames.delete(recordName);
  }

  /** The record's highest generation, or the next one when that value is corrupt. */
  private chooseGeneration(collection: CollectionName, id: string): number {
    const validGenerations = this.validGenerations.get(formatRecordName(collection, id)) ?? [];
    const successorGenerations = this.corruptAddresses
      .filter((address) => address.collection === collection && address.id === id)
      .map((address) => address.generation + 1);
    return Math.max(0, ...validGenerations, ...successorGenerations);
  }

  private addValidGeneration({ collection, id, generation }: RecordAddress): void {
    const recordName = formatRecordName(collection, id);
    this.validGenerations.set(
      recordName,
      union(this.validGenerations.get(recordName), [generation]),
    );
  }
}
