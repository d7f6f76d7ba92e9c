import type { KeyValueStorage } from '@/services/key-value-storage';

const MEGABYTE = 1024 * 1024;
const MAX_READ_BYTES = 2 * MEGABYTE;
/** Android's cap without the Gradle property `AsyncStorage_db_size_in_MB`. */
const DEFAULT_CAPACITY_BYTES = 6 * MEGABYTE;

function measureRow(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** AsyncStorage with Android's size limits and the non-atomic `multiRemove` of iOS. */
export class MemoryStorage implements KeyValueStorage {
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  usedBytes = 0;
  /** While true, every write and removal rejects. */
  shouldFailWrites = false;
  /** Simulates process death: after this many keys are written or removed, the rest reject. */
  remainingWriteCount = Infinity;
  /** Reads of these keys reject, as those of a value above 2 MB do. */
  readonly unreadableKeys = new Set<string>();
  /** Every key written or removed so far, in order. */
  readonly changedKeys: string[] = [];
  private readonly values = new Map<string, string>();

  constructor(entries: Record<string, string> = {}) {
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.usedBytes += measureRow(key, value);
    }
  }

  /** The raw contents. Pass them to a new MemoryStorage to restart without the faults. */
  getEntries(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeValue(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.writeValue(key, undefined);
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key);
    if (this.unreadableKeys.has(key) || measureRow(key, value) > MAX_READ_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value ?? null;
  }

  /** An undefined `value` removes the key. */
  private writeValue(key: string, value: string | undefined): void {
    if (this.shouldFailWrites || this.remainingWriteCount === 0) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    const addedBytes = measureRow(key, value) - measureRow(key, this.values.get(key));
    if (addedBytes > 0 && this.usedBytes + addedBytes > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
    this.usedBytes += addedBytes;
    this.remainingWriteCount -= 1;
    this.changedKeys.push(key);
  }
}
