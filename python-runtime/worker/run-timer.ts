import { getRealTimeMs } from '@/python-runtime/real-time';

/** Measures a run in intervals, each with its own `timeoutMs`: from its start, and from each answer. */
export class RunTimer {
  /** The sum of the finished intervals. */
  durationMs = 0;
  /** True when the program slept in the second half of the latest interval's `timeoutMs`. */
  hasRecentSleep = false;
  private startTimeMs: number | null = null;

  constructor(private readonly timeoutMs: number) {}

  get hasExpired(): boolean {
    return this.getElapsedMs() >= this.timeoutMs;
  }

  startInterval(): void {
    this.startTimeMs = getRealTimeMs();
    this.hasRecentSleep = false;
  }

  finishInterval(): void {
    this.durationMs += this.getElapsedMs();
    this.startTimeMs = null;
  }

  recordSleep(): void {
    this.hasRecentSleep = this.getElapsedMs() >= this.timeoutMs / 2;
  }

  private getElapsedMs(): number {
    return this.startTimeMs === null ? 0 : getRealTimeMs() - this.startTimeMs;
  }
}
