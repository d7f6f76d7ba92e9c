import { trimOutput } from '@/domain/grading/trim-output';
import { joinSpanText } from '@/domain/inline-spans';
import type { ExerciseSource, QuizSource, StepSource } from '@/scripts/content/schemas';

import { checkLineWidths, checkUniqueness } from './shared-rules';

const MIN_DISTINCT_RESULT_COUNT = 3;

function checkQuiz(quiz: QuizSource): string[] {
  const { choices, correctIndex, choiceExplanations } = quiz;
  const messages = checkUniqueness('choice', choices.map(joinSpanText));
  if (correctIndex >= choices.length) {
    messages.push(`correctIndex ${correctIndex} is out of range for ${choices.length} choices`);
  }
  const isParallel =
    choiceExplanations.length === choices.length &&
    choiceExplanations.every((spans, index) => (spans.length === 0) === (index === correctIndex));
  if (!isParallel) {
    messages.push('choiceExplanations needs one entry per choice, empty only at correctIndex');
  }
  if (quiz.isOutputPrediction && quiz.code === undefined) {
    messages.push('isOutputPrediction requires code');
  }
  return messages;
}

function checkTestCases({ tests }: ExerciseSource, shouldVaryCases: boolean): string[] {
  const messages = tests.flatMap(({ testCode = '' }, index) =>
    checkLineWidths({ fieldName: `tests.${index}.testCode`, code: testCode }),
  );
  if (tests.every((testCase) => testCase.hidden)) messages.push('tests needs a visible case');
  if (!shouldVaryCases) return messages;

  if (!tests.some((testCase) => testCase.hidden)) messages.push('tests needs a hidden case');
  const resultCount = new Set(tests.map((testCase) => trimOutput(testCase.expectedStdout))).size;
  if (resultCount < MIN_DISTINCT_RESULT_COUNT) {
    messages.push(
      `tests needs ${MIN_DISTINCT_RESULT_COUNT} different expectedStdout values, but has ${resultCount}`,
    );
  }
  return messages;
}

/** `shouldVaryCases` is false while programs take no input and so have one possible result. */
export function checkStep(step: StepSource, shouldVaryCases: boolean): string[] {
  const tipCount = step.body.filter((block) => block.kind === 'tip').length;
  const messages = tipCount > 1 ? [`body has ${tipCount} tips; the maximum is 1`] : [];
  if (step.kind === 'quiz') messages.push(...checkQuiz(step));
  if (step.kind === 'exercise') messages.push(...checkTestCases(step, shouldVaryCases));
  return messages;
}
