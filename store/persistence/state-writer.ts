import difference from 'lodash/difference';
import pickBy from 'lodash/pickBy';

import type { CollectionName, RecordAddress } from '@/domain/storage-keys';
import type { FileStore } from '@/services/file-store';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { ContentReference } from '@/types/files';

import type { Collections } from './collections';
import type { LoadedRecords } from './load-records';
import { RecordWriter } from './record-writer';

type Programs = Pick<Collections, 'snippets' | 'drafts'>;

function listReferences({ snippets, drafts }: Programs): ContentReference[] {
  return [...Object.values(snippets), ...Object.values(drafts)]
    .flatMap(({ files }) => files ?? [])
    .map(({ content }) => content);
}

/** Compares the file lists by identity, which an edit of a program's code preserves. */
function hasSameFiles(first: Programs[keyof Programs], second: Programs[keyof Programs]): boolean {
  if (first === second) return true;
  const isUnchanged = (id: string): boolean => first[id]?.files === second[id]?.files;
  return Object.keys(first).every(isUnchanged) && Object.keys(second).every(isUnchanged);
}

function isProgramAddress({ collection }: RecordAddress): boolean {
  return collection === 'snippets' || collection === 'drafts';
}

/** An unreadable program can load at a later launch, and may share a content with any other. */
function listRetainedIds(fileStore: FileStore, records: LoadedRecords): string[] {
  if (records.unreadableAddresses.some(isProgramAddress)) return fileStore.listUnreferencedIds([]);
  if (!records.corruptAddresses.some(isProgramAddress)) return [];
  return fileStore.listUnreferencedIds(listReferences(records.collections));
}

/**
 * Writes new file contents, then the records, and then removes the contents that no record refers
 * to. An interruption therefore leaves each file either old or new.
 */
export class StateWriter {
  private readonly recordWriter: RecordWriter;
  /** The latest programs whose contents are all stored. */
  private storablePrograms: Programs;
  /** Contents that a corrupt snippet or draft may refer to. */
  private retainedIds: string[];
  /** True while storage holds only the contents of `storablePrograms` and `retainedIds`. */
  private areContentsSynced = false;

  constructor(
    storage: KeyValueStorage,
    private readonly fileStore: FileStore,
    records: LoadedRecords,
  ) {
    this.recordWriter = new RecordWriter(storage, records);
    this.storablePrograms = records.collections;
    this.retainedIds = listRetainedIds(fileStore, records);
  }

  discardCorruptValues(names: readonly CollectionName[]): void {
    this.recordWriter.discardCorruptValues(names);
    if (names.includes('snippets')) this.retainedIds = [];
    this.areContentsSynced = false;
  }

  /** Calls must not overlap, and each retries what a rejected one left undone. */
  async write(collections: Collections): Promise<void> {
    this.areContentsSynced &&=
      hasSameFiles(this.storablePrograms.snippets, collections.snippets) &&
      hasSameFiles(this.storablePrograms.drafts, collections.drafts);
    if (this.areContentsSynced) {
      this.storablePrograms = collections;
      await this.recordWriter.write(collections);
    } else {
      await this.writeWithContents(collections);
      this.areContentsSynced = true;
    }
  }

  private async writeWithContents(collections: Collections): Promise<void> {
    const references = listReferences(collections);
    try {
      await this.fileStore.writeContents(references);
    } catch (error) {
      // The other collections are still written, and so are deletions, which can free storage.
      const { snippets, drafts } = this.storablePrograms;
      const completeSnippets = pickBy(collections.snippets, ({ files = [] }) =>
        files.every(({ content }) => this.fileStore.isContentStored(content)),
      );
      const storableCollections = {
        ...collections,
        snippets: {
          ...pickBy(snippets, (_snippet, id) => id in collections.snippets),
          ...completeSnippets,
        },
        // A stored draft can hold the only copy of the code of a snippet that is held back.
        drafts: pickBy(drafts, (_draft, id) => id in collections.drafts),
      };
      references.push(...listReferences(storableCollections));
      await this.writeRecords(storableCollections, references);
      throw error;
    }
    await this.writeRecords(collections, references);
  }

  private async writeRecords(
    collections: Collections,
    references: ContentReference[],
  ): Promise<void> {
    this.storablePrograms = collections;
    await this.recordWriter.write(collections);
    const unreferencedIds = this.fileStore.listUnreferencedIds(references);
    await this.fileStore.removeContents(difference(unreferencedIds, this.retainedIds));
  }
}
