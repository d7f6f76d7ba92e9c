import type { PythonRunner } from '@/types/python';

/** Ignores the start that the app requests at launch, so that the first run starts `runner`. */
export function createLazyRunner(runner: PythonRunner): PythonRunner {
  return {
    ...runner,
    start: () => (runner.getState() === 'idle' ? new Promise(() => {}) : runner.start()),
  };
}
