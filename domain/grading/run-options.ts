import type { ExerciseStep, TestCase } from '@/types/content';
import type { RunOptions } from '@/types/python';

export type TestedStep = Pick<ExerciseStep, 'inputFiles' | 'tests'>;

/** As in a pipe, a final newline ends the last line: `''` is no lines and `'\n'` one empty line. */
export function splitStdin(stdin = ''): string[] {
  return stdin === '' ? [] : stdin.replace(/\n$/, '').split('\n');
}

export function getCaseOptions(step: TestedStep, testCase: TestCase): RunOptions {
  return {
    inputFiles: { ...step.inputFiles, ...testCase.inputFiles },
    setupCode: testCase.setupCode,
    testCode: testCase.testCode,
  };
}

/**
 * Options for an exercise's interactive Run. The first visible case applies only if it has
 * `testCode`; otherwise its `setupCode` would seed every game that the learner plays alike.
 */
export function getRunOptions(step: TestedStep): RunOptions {
  const visibleCase = step.tests.find((testCase) => !testCase.hidden);
  const options = visibleCase?.testCode
    ? getCaseOptions(step, visibleCase)
    : { inputFiles: step.inputFiles };
  return { ...options, isInteractive: true };
}
