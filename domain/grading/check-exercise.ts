import type { Drawing } from '@/domain/drawing/recorder';
import type { TestCase } from '@/types/content';
import type { PythonRunner, RunResult } from '@/types/python';

import { DrawingRunner } from './drawing-runner';
import { getCaseOptions, splitStdin, type TestedStep } from './run-options';
import { trimOutput } from './trim-output';

export interface CaseResult {
  testCase: TestCase;
  runResult: RunResult;
  isPassed: boolean;
  /** What the program drew in a drawing case. */
  drawing?: Drawing;
}

/** `caseResults` is in the order of `step.tests`, and shorter when the check ended early. */
export type CheckResult =
  | { status: 'passed' | 'failed'; caseResults: CaseResult[] }
  | {
      status: 'not_graded';
      reason: 'stopped' | 'crashed' | 'unavailable';
      caseResults: CaseResult[];
    };

/** Makes `if __name__ == "__main__":` false, as it is in an imported file. */
const IMPORT_SETUP_CODE = `__name__ = "main"
__import__("sys").modules["main"] = __import__("__main__")`;

/**
 * A program that runs out of input before `testCode` gets a second run as an imported file, which
 * skips a demonstration under its main guard. The first run is still needed, because `testCode` may
 * inspect what the guarded code did.
 */
async function runCase(
  runner: Pick<PythonRunner, 'run'>,
  step: TestedStep,
  testCase: TestCase,
  code: string,
): Promise<RunResult> {
  const stdin = splitStdin(testCase.stdin);
  const options = getCaseOptions(step, testCase);
  const result = await runner.run(code, stdin, options);
  const isOutOfInput = result.error?.typeName === 'EOFError';
  if (!isOutOfInput || !testCase.testCode || !code.includes('__main__')) return result;
  const setupCode = `${IMPORT_SETUP_CODE}\n${testCase.setupCode ?? ''}`;
  return runner.run(code, stdin, { ...options, setupCode });
}

export async function checkExercise(
  runner: Pick<PythonRunner, 'run'>,
  step: TestedStep,
  code: string,
): Promise<CheckResult> {
  const caseResults: CaseResult[] = [];

  for (const testCase of step.tests) {
    const drawingRunner =
      testCase.targetPicture && new DrawingRunner(runner, testCase.targetPicture);
    const runResult = await runCase(drawingRunner ?? runner, step, testCase, code);
    const { status, stdout } = runResult;
    if (status === 'stopped' || status === 'crashed' || status === 'unavailable') {
      return { status: 'not_graded', reason: status, caseResults };
    }

    const isPassed =
      status === 'completed' && trimOutput(stdout) === trimOutput(testCase.expectedStdout);
    caseResults.push({ testCase, runResult, isPassed, drawing: drawingRunner?.drawing });
    if (status === 'timeout') break;
  }

  const isPassed = caseResults.every((caseResult) => caseResult.isPassed);
  return { status: isPassed ? 'passed' : 'failed', caseResults };
}
