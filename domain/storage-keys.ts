export const FORMAT_VERSION = 1;

/**
 * In write order, which matters when no journal fits. XP precedes progress and cards, so a repeated
 * action finds its event. A snippet precedes the progress record or draft that gives up its code.
 */
export const COLLECTION_NAMES = [
  'activity',
  'snippets',
  'progress',
  'cards',
  'answers',
  'practice',
  'drafts',
  'settings',
  'stats',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The collections that "Reset progress" clears. */
export const PROGRESS_COLLECTION_NAMES: CollectionName[] = [
  'activity',
  'progress',
  'cards',
  'answers',
  'practice',
  'stats',
];

export interface RecordAddress {
  collection: CollectionName;
  id: string;
  /** Rises past a corrupt value, which is never overwritten. */
  generation: number;
}

const VERSION_PATTERN = /^snakelet:v(\d+):/;
const KEY_PATTERN = new RegExp(`^snakelet:v${FORMAT_VERSION}:(\\w+):(.+):(\\d+)$`);
const CHUNK_KEY_PREFIX = `snakelet:v${FORMAT_VERSION}:files:`;

export function formatStorageKey({ collection, id, generation }: RecordAddress): string {
  return `snakelet:v${FORMAT_VERSION}:${collection}:${id}:${generation}`;
}

/** Returns null for a key that this format does not define. */
export function parseStorageKey(key: string): RecordAddress | null {
  const [, name, id, generation] = KEY_PATTERN.exec(key) ?? [];
  const collection = COLLECTION_NAMES.find((candidate) => candidate === name);
  return collection && id ? { collection, id, generation: Number(generation) } : null;
}

export function formatChunkKey(contentId: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${contentId}:${chunkIndex}`;
}

/** Returns null unless `key` is that of a file chunk. */
export function parseContentId(key: string): string | null {
  if (!key.startsWith(CHUNK_KEY_PREFIX)) return null;
  return key.slice(CHUNK_KEY_PREFIX.length, key.lastIndexOf(':'));
}

export function getWriteOrder(key: string): number {
  const collection = parseStorageKey(key)?.collection;
  return COLLECTION_NAMES.findIndex((name) => name === collection);
}

export function isProgressKey(key: string): boolean {
  const address = parseStorageKey(key);
  return address !== null && PROGRESS_COLLECTION_NAMES.includes(address.collection);
}

export function isNewerFormatKey(key: string): boolean {
  return Number(VERSION_PATTERN.exec(key)?.[1]) > FORMAT_VERSION;
}
