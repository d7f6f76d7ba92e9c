import { createCaptureOptions, parseStoredPicture } from '@/domain/drawing/picture-test';
import { getCaseOptions, splitStdin } from '@/domain/grading/run-options';
import type { ExerciseSource } from '@/scripts/content/exercise-schemas';
import type { TestCase } from '@/types/content';
import type { PythonRunner } from '@/types/python';

import { describeStatus } from './run-program';

/** Sets the `targetPicture` of each drawing case, as the build does, and returns the failures. */
export async function addTargetPictures(
  runner: PythonRunner,
  step: ExerciseSource,
): Promise<string[]> {
  const messages: string[] = [];
  const testCases: TestCase[] = step.tests;
  for (const [index, testCase] of testCases.entries()) {
    if (!testCase.isDrawing) continue;
    const options = { ...getCaseOptions(step, testCase), ...createCaptureOptions(testCase) };
    const result = await runner.run(step.solution, splitStdin(testCase.stdin), options);
    if (result.status === 'completed') testCase.targetPicture = parseStoredPicture(result.stdout);
    else messages.push(`solution draws no target for tests.${index}: ${describeStatus(result)}`);
  }
  return messages;
}
