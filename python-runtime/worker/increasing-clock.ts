const MAX_READINGS_PER_TICK = 1_000;

/**
 * Browsers round their clocks to a tick, so a short piece of work would take exactly 0 seconds.
 * Returns a clock that spreads equal readings of `getTimeMs` over `minTickMs`, so that no two of
 * its own are equal.
 */
export function createIncreasingClock(getTimeMs: () => number, minTickMs: number): () => number {
  let lastTimeMs: number | undefined;
  let readingCount = 0;
  return () => {
    let timeMs = getTimeMs();
    // Waiting for the next tick keeps the clock from running ahead of real time.
    while (timeMs === lastTimeMs && readingCount === MAX_READINGS_PER_TICK) timeMs = getTimeMs();
    readingCount = timeMs === lastTimeMs ? readingCount + 1 : 1;
    lastTimeMs = timeMs;
    // The middle of each step stays distinct when Python truncates it to microseconds.
    return timeMs + ((readingCount - 0.5) * minTickMs) / MAX_READINGS_PER_TICK;
  };
}
