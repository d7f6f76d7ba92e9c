import { useState } from 'react';

import { useRunnerTask } from '@/components/console/use-runner-task';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { checkExercise, type CheckResult } from '@/domain/grading/check-exercise';
import { QUICK_WORK_TIMEOUT_MS } from '@/hooks/use-delayed-flag';
import { useServices } from '@/hooks/use-services';
import { playAnswerHaptic } from '@/services/haptics';
import type { ExerciseStep } from '@/types/content';

export interface CheckReport {
  code: string;
  result: CheckResult;
}

export interface ExerciseCheck {
  /** True once a check has lasted a moment. A quick one renders nothing until its report. */
  isSlow: boolean;
  report: CheckReport | null;
  /** Resolves to null when the check is cancelled. */
  start: (code: string) => Promise<CheckResult | null>;
  /** Stops an active check, without counting an attempt, and discards the report. */
  clear: () => void;
}

export function useExerciseCheck(
  step: ExerciseStep,
  onGraded: (isPassed: boolean, code: string) => void,
): ExerciseCheck {
  const { pythonRunner } = useServices();
  const [state, setState] = useState<CheckReport | 'slow' | null>(null);
  const report = state === 'slow' ? null : state;
  const task = useRunnerTask();

  async function start(code: string): Promise<CheckResult | null> {
    // An identical report would give no sign that the code was checked again.
    if (code === report?.code) setState(null);
    const result = await task.execute((isCurrent) => {
      setTimeout(() => isCurrent() && setState('slow'), QUICK_WORK_TIMEOUT_MS);
      return checkExercise(createRepairingRunner(pythonRunner), step, code);
    });
    if (!result) return null;
    setState({ code, result });
    if (result.status === 'not_graded') return result;
    playAnswerHaptic(result.status === 'passed');
    onGraded(result.status === 'passed', code);
    return result;
  }

  function clear(): void {
    task.cancel();
    setState(null);
  }

  return { isSlow: state === 'slow', report, start, clear };
}
