import isEqual from 'lodash/isEqual';

import type { PythonRunner, RunResult } from '@/types/python';

import { findRepair } from './find-repair';

/** Returns a runner whose failed results have their `repair`. Create one for each Run or Check. */
export function createRepairingRunner(
  runner: Pick<PythonRunner, 'run' | 'checkEdits'>,
): Pick<PythonRunner, 'run'> {
  let previousResult: RunResult | undefined;
  return {
    run: async (code, stdin, options) => {
      const result = await runner.run(code, stdin, options);
      if (result.status !== 'error') return result;
      // A syntax error fails every test case alike.
      const repair = isEqual(result.error, previousResult?.error)
        ? previousResult?.repair
        : await findRepair(runner, result, code);
      // Otherwise a stopped Check would go on to its next test case.
      if (repair === 'stopped') return { ...result, status: repair, error: null, traceback: null };
      previousResult = repair ? { ...result, repair } : result;
      return previousResult;
    },
  };
}
