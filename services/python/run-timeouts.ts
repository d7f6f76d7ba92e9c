import { RUN_TIMEOUT_MS } from '@/constants/limits';

export interface RunTimeouts {
  /** The worker's deadline, whose report includes the line that was running. */
  runTimeoutMs: number;
  /** The app's later deadline, for a worker that is stuck in one C call. */
  watchdogTimeoutMs: number;
}

export const DEFAULT_RUN_TIMEOUTS: RunTimeouts = {
  runTimeoutMs: RUN_TIMEOUT_MS,
  watchdogTimeoutMs: RUN_TIMEOUT_MS + 1_000,
};
