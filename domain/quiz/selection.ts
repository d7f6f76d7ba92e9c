import isEqual from 'lodash/isEqual';
import shuffle from 'lodash/shuffle';
import times from 'lodash/times';

import type { ArrangementQuiz, FillGapsQuiz, QuizStep } from '@/types/content';

import { countGaps } from './quiz-program';

/**
 * What the learner has tapped. Null is an open position.
 * - `choice`: the index of the choice
 * - `fill-gaps`: a tile index for each gap
 * - `order-lines`: tile indexes, in program order
 * - `select-line`: the one-based line
 * - `match-pairs`: for each expression, the index of the pair whose result was chosen
 */
export type QuizSelection = (number | null)[];

export type QuizGrade = 'incomplete' | 'correct' | 'incorrect';

function isAcceptedArrangement(quiz: ArrangementQuiz, tiles: (string | undefined)[]): boolean {
  return quiz.answers.some((answer) => isEqual(answer, tiles));
}

/** Pads `selection` to one entry for each gap. */
export function listGapTileIndexes(quiz: FillGapsQuiz, selection: QuizSelection): QuizSelection {
  return times(countGaps(quiz.code), (gapIndex) => selection[gapIndex] ?? null);
}

export function getCorrectSelection(quiz: QuizStep): number[] {
  switch (quiz.format) {
    case 'choice':
      return [quiz.correctIndex];
    case 'fill-gaps':
    case 'order-lines': {
      const tileIndexes: number[] = [];
      for (const text of quiz.answers[0] ?? []) {
        tileIndexes.push(
          quiz.tiles.findIndex((tile, index) => tile === text && !tileIndexes.includes(index)),
        );
      }
      return tileIndexes;
    }
    case 'select-line':
      return quiz.corrections.slice(0, 1).map(({ line }) => line);
    case 'match-pairs':
      return [...quiz.pairs.keys()];
  }
}

function isCorrect(quiz: QuizStep, values: number[]): boolean {
  switch (quiz.format) {
    case 'choice':
    case 'match-pairs':
      return isEqual(values, getCorrectSelection(quiz));
    case 'fill-gaps':
    case 'order-lines':
      return isAcceptedArrangement(
        quiz,
        values.map((index) => quiz.tiles[index]),
      );
    case 'select-line':
      return quiz.corrections.some(({ line }) => line === values[0]);
  }
}

/** One wrong pair is incorrect at once; the other formats are graded when they are complete. */
export function gradeSelection(quiz: QuizStep, selection: QuizSelection): QuizGrade {
  if (quiz.format === 'match-pairs' && !isEqual(selection, getRetrySelection(quiz, selection))) {
    return 'incorrect';
  }
  const values = selection.filter((value) => value !== null);
  if (values.length < getCorrectSelection(quiz).length) return 'incomplete';
  return isCorrect(quiz, values) ? 'correct' : 'incorrect';
}

/** What remains of an incorrect `selection` for the next try: the correct pairs, if any. */
export function getRetrySelection(quiz: QuizStep, selection: QuizSelection): QuizSelection {
  if (quiz.format !== 'match-pairs') return [];
  return selection.map((value, index) => (value === index ? value : null));
}

/** Shuffles until `isSolved` is false, so some order of `items` must be unsolved. */
export function shuffleUnsolved<Item>(items: Item[], isSolved: (order: Item[]) => boolean): Item[] {
  let order = shuffle(items);
  while (isSolved(order)) order = shuffle(items);
  return order;
}

export function shuffleTiles(quiz: QuizStep): QuizStep {
  if (quiz.format !== 'fill-gaps' && quiz.format !== 'order-lines') return quiz;
  const tiles = shuffleUnsolved(quiz.tiles, (order) => isAcceptedArrangement(quiz, order));
  return { ...quiz, tiles };
}
