import type { TestCase } from '@/types/content';
import type { PythonRunner, RunResult } from '@/types/python';

import { getCaseOptions, splitStdin, type TestedStep } from './run-options';
import { trimOutput } from './trim-output';

export interface CaseResult {
  testCase: TestCase;
  runResult: RunResult;
  isPassed: boolean;
}

/** `caseResults` is in the order of `step.tests`, and shorter when the check ended early. */
export type CheckResult =
  | { status: 'passed' | 'failed'; caseResults: CaseResult[] }
  | {
      status: 'not_graded';
      reason: 'stopped' | 'crashed' | 'unavailable';
      caseResults: CaseResult[];
    };

export async function checkExercise(
  runner: Pick<PythonRunner, 'run'>,
  step: TestedStep,
  code: string,
): Promise<CheckResult> {
  const caseResults: CaseResult[] = [];

  for (const testCase of step.tests) {
    const stdin = splitStdin(testCase.stdin);
    const runResult = await runner.run(code, stdin, getCaseOptions(step, testCase));
    const { status, stdout } = runResult;
    if (status === 'stopped' || status === 'crashed' || status === 'unavailable') {
      return { status: 'not_graded', reason: status, caseResults };
    }

    const isPassed =
      status === 'completed' && trimOutput(stdout) === trimOutput(testCase.expectedStdout);
    caseResults.push({ testCase, runResult, isPassed });
    if (status === 'timeout') break;
  }

  const isPassed = caseResults.every((caseResult) => caseResult.isPassed);
  return { status: isPassed ? 'passed' : 'failed', caseResults };
}
