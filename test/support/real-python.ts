import {
  launchHeadlessRunner,
  type HeadlessRunner,
  type HeadlessRunnerOptions,
} from '@/scripts/runtime/headless-runner';
import type { RunTimeouts } from '@/services/python/run-timeouts';

/** No finite test program reaches these, even on a loaded machine. */
export const LONG_TIMEOUTS: RunTimeouts = { runTimeoutMs: 60_000, watchdogTimeoutMs: 61_000 };
/** For a program that is expected to time out. The watchdog cannot precede the worker's report. */
export const SHORT_TIMEOUTS: RunTimeouts = { ...LONG_TIMEOUTS, runTimeoutMs: 500 };

interface PythonFixture extends Pick<HeadlessRunner, 'runner'> {
  /** Applies until the end of the calling test. */
  setTimeouts(timeouts: RunTimeouts): void;
}

/** Starts one interpreter for the calling test file. `runner` is available inside its tests. */
export function setUpPython(launchOptions?: HeadlessRunnerOptions): PythonFixture {
  let python: HeadlessRunner;
  let currentTimeouts = LONG_TIMEOUTS;
  beforeAll(async () => {
    python = await launchHeadlessRunner({ ...launchOptions, getTimeouts: () => currentTimeouts });
  });
  afterEach(() => {
    currentTimeouts = LONG_TIMEOUTS;
  });
  afterAll(() => python?.close());

  return {
    get runner() {
      return python.runner;
    },
    setTimeouts(timeouts) {
      currentTimeouts = timeouts;
    },
  };
}
