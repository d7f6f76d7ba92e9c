const MAX_LOG_BYTES = 16 * 1024 * 1024;
/** The approximate memory cost of one entry, without its random bytes. */
const BYTES_PER_ENTRY = 64;

/** Consecutive equal readings share an entry: a busy loop reads a clock millions of times. */
interface ClockEntry {
  value: number;
  readCount: number;
}

export interface NondeterministicSources {
  getWallTime(): number;
  getMonotonicTime(): number;
  fillRandomBytes(bytes: Uint8Array<ArrayBuffer>): void;
}

/** Records clock readings and random bytes, so that a replay of a program sees the same ones. */
export class ReplayLog {
  private readonly wallTimes: ClockEntry[] = [];
  private readonly monotonicTimes: ClockEntry[] = [];
  private readonly randomBlocks: Uint8Array[] = [];
  private byteCount = 0;

  constructor(private readonly liveSources: NondeterministicSources) {}

  /** True once a value went unrecorded, after which a replay would diverge. */
  get hasOverflowed(): boolean {
    return this.byteCount > MAX_LOG_BYTES;
  }

  /** Returns sources that replay the log from its start, then read live values and record them. */
  createSources(): NondeterministicSources {
    return {
      getWallTime: this.createClock(this.wallTimes, this.liveSources.getWallTime),
      getMonotonicTime: this.createClock(this.monotonicTimes, this.liveSources.getMonotonicTime),
      fillRandomBytes: this.createRandomSource(),
    };
  }

  private createClock(entries: ClockEntry[], getLiveTime: () => number): () => number {
    const recordedValues = iterateReadings(entries);
    return () => {
      const recordedValue = recordedValues.next();
      if (!recordedValue.done) return recordedValue.value;

      const value = getLiveTime();
      const lastEntry = entries.at(-1);
      if (lastEntry?.value === value) {
        lastEntry.readCount++;
      } else if (this.reserveEntry(0)) {
        entries.push({ value, readCount: 1 });
      }
      return value;
    };
  }

  private createRandomSource(): NondeterministicSources['fillRandomBytes'] {
    let blockIndex = 0;
    return (bytes) => {
      const recordedBlock = this.randomBlocks[blockIndex++];
      if (recordedBlock) {
        bytes.set(recordedBlock.subarray(0, bytes.length));
      } else {
        this.liveSources.fillRandomBytes(bytes);
        if (this.reserveEntry(bytes.length)) this.randomBlocks.push(bytes.slice());
      }
    };
  }

  private reserveEntry(contentByteCount: number): boolean {
    this.byteCount += BYTES_PER_ENTRY + contentByteCount;
    return !this.hasOverflowed;
  }
}

function* iterateReadings(entries: ClockEntry[]): Generator<number, void> {
  for (const { value, readCount } of entries) {
    for (let index = 0; index < readCount; index++) yield value;
  }
}
