import { useState } from 'react';

import { useRunnerTask } from '@/components/console/use-runner-task';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { checkExercise, type CheckResult } from '@/domain/grading/check-exercise';
import { useServices } from '@/hooks/use-services';
import { playAnswerHaptic } from '@/services/haptics';
import type { ExerciseStep } from '@/types/content';

export interface CheckReport {
  code: string;
  result: CheckResult;
}

export interface ExerciseCheck {
  isActive: boolean;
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
  const [state, setState] = useState<CheckReport | 'active' | null>(null);
  const task = useRunnerTask();

  async function start(code: string): Promise<CheckResult | null> {
    setState('active');
    const result = await task.execute(() =>
      checkExercise(createRepairingRunner(pythonRunner), step, code),
    );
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

  return { isActive: state === 'active', report: state === 'active' ? null : state, start, clear };
}
