import times from 'lodash/times';

import { MAX_EDITABLE_FILE_BYTES } from '@/constants/limits';
import { countBytes } from '@/domain/files/file-text';
import { formatChunkKey, parseContentId } from '@/domain/storage-keys';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { ContentReference, ProgramFile } from '@/types/files';
import type { FileContent } from '@/types/python';

/** At three UTF-8 bytes per code unit, a chunk stays below the 2 MB that Android can read. */
const CHUNK_LENGTH = 500_000;

function getPayload(content: FileContent): string {
  return typeof content === 'string' ? content : content.base64;
}

/** The contents of program files. A content is never modified: a change adds a new one. */
export class FileStore {
  /** Contents that are not stored yet, and small ones that have been used. */
  private readonly cache = new WeakMap<ContentReference, FileContent>();
  /** By content id, every key that may be in storage. */
  private readonly chunkKeys = new Map<string, Set<string>>();
  private readonly storedIds: Set<string>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly generateId: () => string,
    storageKeys: readonly string[] = [],
  ) {
    for (const key of storageKeys) this.registerKey(key);
    this.storedIds = new Set(this.chunkKeys.keys());
  }

  /** Holds `content` in memory. It is stored once a snippet or draft has the returned reference. */
  createContent = (content: FileContent): ContentReference => {
    const reference: ContentReference = {
      id: this.generateId(),
      encoding: typeof content === 'string' ? 'text' : 'base64',
      byteCount: countBytes(content),
      chunkCount: Math.ceil(getPayload(content).length / CHUNK_LENGTH),
    };
    this.cache.set(reference, content);
    return reference;
  };

  createFile = (path: string, content: FileContent): ProgramFile => {
    const reference = this.createContent(content);
    return { id: reference.id, path, content: reference, isFollowingRuns: false };
  };

  getCachedContent(reference: ContentReference): FileContent | undefined {
    return this.cache.get(reference);
  }

  isContentStored(reference: ContentReference): boolean {
    return reference.chunkCount === 0 || this.storedIds.has(reference.id);
  }

  /** Rejects when a chunk is missing or unreadable. */
  async readContent(reference: ContentReference): Promise<FileContent> {
    const cachedContent = this.cache.get(reference);
    if (cachedContent !== undefined) return cachedContent;

    let payload = '';
    for (const key of times(reference.chunkCount, (index) => formatChunkKey(reference.id, index))) {
      const chunk = await this.storage.getItem(key);
      if (chunk === null) throw new Error(`Missing file chunk "${key}"`);
      payload += reference.encoding === 'text' ? JSON.parse(chunk) : chunk;
    }
    const content = reference.encoding === 'text' ? payload : { base64: payload };
    if (reference.byteCount <= MAX_EDITABLE_FILE_BYTES) this.cache.set(reference, content);
    return content;
  }

  /** Stores those of `references` that storage lacks. A later call retries a rejected one. */
  async writeContents(references: ContentReference[]): Promise<void> {
    for (const reference of references) {
      const content = this.isContentStored(reference) ? undefined : this.cache.get(reference);
      if (content === undefined) continue;
      for (let index = 0; index < reference.chunkCount; index++) {
        const key = formatChunkKey(reference.id, index);
        const chunk = getPayload(content).slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
        this.registerKey(key);
        // As JSON, a leading byte-order mark and a split surrogate pair survive native decoding.
        await this.storage.setItem(
          key,
          typeof content === 'string' ? JSON.stringify(chunk) : chunk,
        );
      }
      this.storedIds.add(reference.id);
      if (reference.byteCount > MAX_EDITABLE_FILE_BYTES) this.cache.delete(reference);
    }
  }

  /** The ids in storage that none of `references` has. */
  listUnreferencedIds(references: ContentReference[]): string[] {
    const referencedIds = new Set(references.map(({ id }) => id));
    return [...this.chunkKeys.keys()].filter((id) => !referencedIds.has(id));
  }

  async removeContents(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) this.storedIds.delete(id);
    await this.storage.multiRemove(ids.flatMap((id) => [...(this.chunkKeys.get(id) ?? [])]));
    for (const id of ids) this.chunkKeys.delete(id);
  }

  private registerKey(key: string): void {
    const id = parseContentId(key);
    if (id) this.chunkKeys.set(id, (this.chunkKeys.get(id) ?? new Set<string>()).add(key));
  }
}
