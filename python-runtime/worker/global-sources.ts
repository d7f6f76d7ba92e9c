import { getRealTimeMs } from '@/python-runtime/real-time';

import { createIncreasingClock } from './increasing-clock';
import type { NondeterministicSources } from './replay-log';

const WALL_CLOCK_TICK_MS = 1;
/** Chromium's tick. WebKit's is 1 ms. */
const MONOTONIC_CLOCK_TICK_MS = 0.1;

export const LIVE_SOURCES: NondeterministicSources = {
  getWallTime: Date.now,
  getMonotonicTime: getRealTimeMs,
  fillRandomBytes: crypto.getRandomValues.bind(crypto),
};

/** Emscripten takes clocks, file times and random bytes from these three globals of the worker. */
export function installGlobalSources(sources: NondeterministicSources): void {
  Date.now = createIncreasingClock(sources.getWallTime, WALL_CLOCK_TICK_MS);
  performance.now = createIncreasingClock(sources.getMonotonicTime, MONOTONIC_CLOCK_TICK_MS);
  Object.assign(crypto, {
    getRandomValues(bytes: Uint8Array<ArrayBuffer>) {
      sources.fillRandomBytes(bytes);
      return bytes;
    },
  });
}
