import { diffChars } from 'diff';
import sumBy from 'lodash/sumBy';

import { qualifyId } from '@/domain/curriculum';
import { joinSpanText } from '@/domain/inline-spans';
import type { QuizSource } from '@/scripts/content/quiz-schemas';
import type { LessonSource } from '@/scripts/content/schemas';

const MIN_QUIZ_SAMPLE_SIZE = 15;

/** A way to answer without reading the question: pick the choice with the highest rating. */
interface GuessStrategy {
  name: string;
  /** Exclusive. A random guess among four or three choices scores 25% or 33%. */
  limitPercent: number;
  isForProseOnly?: boolean;
  rateChoice: (choice: string, index: number, choices: string[]) => number;
}

/** From 0 to 1: the share of both texts that is in their longest common subsequence. */
function calculateSimilarity(first: string, second: string): number {
  const commonParts = diffChars(first, second).filter(({ added, removed }) => !added && !removed);
  return (2 * sumBy(commonParts, ({ value }) => value.length)) / (first.length + second.length);
}

const GUESS_STRATEGIES: GuessStrategy[] = [
  ...[0, 1, 2, 3].map((guessIndex): GuessStrategy => ({
    name: `the choice at index ${guessIndex}`,
    limitPercent: 40,
    rateChoice: (_choice, index) => Number(index === guessIndex),
  })),
  { name: 'the longest choice', limitPercent: 40, rateChoice: (choice) => choice.length },
  { name: 'the shortest choice', limitPercent: 40, rateChoice: (choice) => -choice.length },
  {
    name: 'the longest prose choice',
    limitPercent: 33,
    isForProseOnly: true,
    rateChoice: (choice) => choice.length,
  },
  {
    name: 'the choice most like the others',
    limitPercent: 33,
    // Rounded, so that equal sums tie whatever the order of their terms.
    rateChoice: (choice, _index, choices) =>
      sumBy(choices, (other) => Math.round(1000 * calculateSimilarity(choice, other))),
  },
];

function hasProseChoices({ choices }: QuizSource<'choice'>): boolean {
  return choices.flat().some(({ text, style }) => style !== 'code' && /[a-z]/i.test(text));
}

/** The probability of a correct guess, when a tie is broken at random. */
function scoreGuess(quiz: QuizSource<'choice'>, { rateChoice }: GuessStrategy): number {
  const ratings = quiz.choices.map(joinSpanText).map(rateChoice);
  const maxRating = Math.max(...ratings);
  const tieCount = ratings.filter((rating) => rating === maxRating).length;
  return ratings[quiz.correctIndex] === maxRating ? 1 / tieCount : 0;
}

export function checkAnswerBias(lessons: LessonSource[]): string[] {
  const quizzes = lessons.flatMap((lesson) =>
    lesson.steps
      .filter((step) => step.kind === 'quiz' && step.format === 'choice')
      .map((quiz) => ({ ...quiz, id: qualifyId(lesson.id, quiz.id) })),
  );

  return GUESS_STRATEGIES.flatMap((strategy) => {
    const sample = strategy.isForProseOnly ? quizzes.filter(hasProseChoices) : quizzes;
    if (sample.length < MIN_QUIZ_SAMPLE_SIZE) return [];
    const guesses = sample.map((quiz) => ({ id: quiz.id, score: scoreGuess(quiz, strategy) }));
    const percent = (100 * sumBy(guesses, 'score')) / sample.length;
    if (percent < strategy.limitPercent) return [];
    const wonIds = guesses
      .filter(({ score }) => score > 0)
      .map(({ id, score }) => (score === 1 ? id : `${id} (tie of ${Math.round(1 / score)})`));
    return `Picking ${strategy.name} scores ${percent.toFixed(1)}% on ${sample.length} quizzes; expected under ${strategy.limitPercent}%. It wins ${wonIds.join(', ')}`;
  });
}
