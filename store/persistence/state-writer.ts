import difference from 'lodash/difference';
import pickBy from 'lodash/pickBy';

import type { CollectionName } from '@/domain/storage-keys';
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

  constructor(
    storage: KeyValueStorage,
    private readonly fileStore: FileStore,
    records: LoadedRecords,
  ) {
    this.recordWriter = new RecordWriter(storage, records);
    this.storablePrograms = records.collections;
    const hasCorruptProgram = records.corruptAddresses.some(
      ({ collection }) => collection === 'snippets' || collection === 'drafts',
    );
    this.retainedIds = hasCorruptProgram
      ? fileStore.listUnreferencedIds(listReferences(records.collections))
      : [];
  }

  discardCorruptValues(names: readonly CollectionName[]): void {
    this.recordWriter.discardCorruptValues(names);
    if (names.includes('snippets')) this.retainedIds = [];
  }

  /** Calls must not overlap, and each retries what a rejected one left undone. */
  async write(collections: Collections): Promise<void> {
    const references = listReferences(collections);
    try {
      await this.fileStore.writeContents(references);
    } catch (error) {
      // The other collections are still written, and so are deletions, which can free storage.
      const { snippets, drafts } = this.storablePrograms;
      const storableCollections = {
        ...collections,
        snippets: pickBy(snippets, (_snippet, id) => id in collections.snippets),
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
