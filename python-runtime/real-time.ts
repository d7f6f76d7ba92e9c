/** Bound at load, because `performance.now` returns recorded values while a program runs. */
export const getRealTimeMs: () => number = performance.now.bind(performance);
