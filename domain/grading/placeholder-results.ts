import type { ExerciseStep } from '@/types/content';
import type { RunResult } from '@/types/python';

import type { CaseResult } from './check-exercise';

const WRONG_OUTPUT_RESULT: RunResult = {
  status: 'completed',
  stdout: '…',
  stderr: '',
  traceback: null,
  error: null,
  outputFiles: [],
  trace: null,
  durationMs: 0,
  hasRecentSleep: false,
};

/**
 * Results to render hidden before a Check, which then updates their views instead of mounting them.
 * Null for a whole program or a drawing, whose real results would reuse few of those views.
 */
export function createPlaceholderResults(step: ExerciseStep): CaseResult[] | null {
  if (step.requirements || step.tests.some(({ isDrawing }) => isDrawing)) return null;
  return step.tests.map((testCase) => ({
    testCase,
    runResult: WRONG_OUTPUT_RESULT,
    isPassed: false,
  }));
}
