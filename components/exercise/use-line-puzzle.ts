import { useState } from 'react';

import { assembleProgram, createLinePuzzle, type LinePuzzle } from '@/domain/exercise/line-puzzle';
import { isSolution } from '@/domain/exercise/project';
import { describeNearMiss } from '@/domain/grading/near-miss';
import { summarizeResults } from '@/domain/grading/result-labels';
import { playSelectionHaptic } from '@/services/haptics';

import type { Exercise } from './use-exercise';

export interface LinePuzzleController {
  puzzle: LinePuzzle;
  orderedIndexes: number[];
  /** Why the current order failed its Check. */
  failureMessage: string | null;
  isChecking: boolean;
  changeOrder: (orderedIndexes: number[]) => void;
  checkOrder: () => Promise<void>;
}

/** Only a correct order reaches the editor. Null when the exercise has no puzzle. */
export function useLinePuzzle(exercise: Exercise, onDone: () => void): LinePuzzleController | null {
  const { step, check } = exercise;
  const [orderedIndexes, setOrderedIndexes] = useState<number[]>([]);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const puzzle = createLinePuzzle(step.starterCode, step.solution);
  if (!puzzle) return null;

  async function checkProgram(code: string): Promise<void> {
    setIsChecking(true);
    const result = await exercise.checkCode(code);
    setIsChecking(false);
    if (!result) return;
    if (result.status === 'failed' && !isSolution(step, code)) {
      const failedCase = result.caseResults.find((caseResult) => !caseResult.isPassed);
      const nearMiss = failedCase && describeNearMiss(failedCase, code);
      check.clear();
      setFailureMessage(nearMiss ?? `${summarizeResults(result.caseResults, step.tests.length)}.`);
      return;
    }
    if (result.status !== 'not_graded')
      exercise.replaceCode(code, 'The ordered lines replaced your code.');
    onDone();
  }

  return {
    puzzle,
    orderedIndexes,
    failureMessage,
    isChecking,
    changeOrder: (indexes) => {
      playSelectionHaptic();
      setOrderedIndexes(indexes);
      setFailureMessage(null);
    },
    checkOrder: () => checkProgram(assembleProgram(puzzle, orderedIndexes)),
  };
}
