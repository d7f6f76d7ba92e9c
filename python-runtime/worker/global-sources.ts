import { getRealTimeMs } from '@/python-runtime/real-time';

import type { NondeterministicSources } from './replay-log';

export const LIVE_SOURCES: NondeterministicSources = {
  getWallTime: Date.now,
  getMonotonicTime: getRealTimeMs,
  fillRandomBytes: crypto.getRandomValues.bind(crypto),
};

/** Emscripten takes clocks, file times and random bytes from these three globals of the worker. */
export function installGlobalSources(sources: NondeterministicSources): void {
  Date.now = sources.getWallTime;
  performance.now = sources.getMonotonicTime;
  Object.assign(crypto, {
    getRandomValues(bytes: Uint8Array<ArrayBuffer>) {
      sources.fillRandomBytes(bytes);
      return bytes;
    },
  });
}
