import { trimOutput } from '@/domain/grading/trim-output';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ExerciseSource } from '@/scripts/content/exercise-schemas';
import type { StepSource } from '@/scripts/content/schemas';

import { listCodeSamples, type ContentPart } from './content-parts';
import { checkQuiz } from './quiz-rules';
import { checkRequirements } from './requirement-rules';
import { checkLineWidths } from './shared-rules';

const MIN_DISTINCT_RESULT_COUNT = 3;

function checkTestCases({ tests }: ExerciseSource, shouldVaryCases: boolean): string[] {
  const messages = tests.flatMap(({ testCode = '' }, index) =>
    checkLineWidths({ fieldName: `tests.${index}.testCode`, code: testCode }),
  );
  if (tests.every((testCase) => testCase.hidden)) messages.push('tests needs a visible case');
  // Printing cannot imitate a picture, so a drawing needs no hidden or varied cases.
  if (!shouldVaryCases || tests.some((testCase) => testCase.isDrawing)) return messages;

  if (!tests.some((testCase) => testCase.hidden)) messages.push('tests needs a hidden case');
  const resultCount = new Set(tests.map((testCase) => trimOutput(testCase.expectedStdout))).size;
  if (resultCount < MIN_DISTINCT_RESULT_COUNT) {
    messages.push(
      `tests needs ${MIN_DISTINCT_RESULT_COUNT} different expectedStdout values, but has ${resultCount}`,
    );
  }
  return messages;
}

function checkStep(step: StepSource, shouldVaryCases: boolean): string[] {
  const tipCount = step.body.filter((block) => block.kind === 'tip').length;
  const messages = tipCount > 1 ? [`body has ${tipCount} tips; the maximum is 1`] : [];
  if (step.kind === 'quiz') messages.push(...checkQuiz(step));
  if (step.kind === 'exercise') {
    messages.push(...checkTestCases(step, shouldVaryCases), ...checkRequirements(step));
  }
  return messages;
}

/** `shouldVaryCases` is false while programs take no input and so have one possible result. */
export function checkPart(part: ContentPart, shouldVaryCases = true): ContentIssue[] {
  return createIssues(part, [
    ...listCodeSamples(part).flatMap(checkLineWidths),
    ...(part.step ? checkStep(part.step, shouldVaryCases) : []),
  ]);
}
