import { joinSpanText } from '@/domain/inline-spans';
import { countGaps } from '@/domain/quiz/quiz-program';
import type { QuizSource } from '@/scripts/content/quiz-schemas';

import { checkUniqueness } from './shared-rules';

/** The characters that fit in two tiles side by side in a 320 pt window. */
const MAX_PAIR_ROW_LENGTH = 31;

function checkChoices(quiz: QuizSource<'choice'>): string[] {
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

function checkGaps({ code, answers: [answer = []] }: QuizSource<'fill-gaps'>): string[] {
  const gapCount = countGaps(code);
  return gapCount === answer.length
    ? []
    : [`code has ${gapCount} gaps, but answer has ${answer.length} tiles`];
}

function checkOutputs({ actualOutput, expectedOutput }: QuizSource<'select-line'>): string[] {
  return actualOutput === expectedOutput ? ['actualOutput equals expectedOutput'] : [];
}

function checkPairs({ pairs }: QuizSource<'match-pairs'>): string[] {
  const results = pairs.map(({ result }) => result);
  const messages = checkUniqueness('result', results);
  const rowLength =
    Math.max(...pairs.map(({ expression }) => expression.length)) +
    Math.max(...results.map((result) => result.length));
  if (rowLength > MAX_PAIR_ROW_LENGTH) {
    messages.push(
      `The longest expression and result total ${rowLength} characters; the maximum is ${MAX_PAIR_ROW_LENGTH}`,
    );
  }
  return messages;
}

export function checkQuiz(quiz: QuizSource): string[] {
  switch (quiz.format) {
    case 'choice':
      return checkChoices(quiz);
    case 'fill-gaps':
      return checkGaps(quiz);
    case 'order-lines':
      return [];
    case 'select-line':
      return checkOutputs(quiz);
    case 'match-pairs':
      return checkPairs(quiz);
  }
}
