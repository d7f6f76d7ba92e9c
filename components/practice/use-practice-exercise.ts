import { useExercise, type Exercise } from '@/components/exercise/use-exercise';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectPracticeAttempt } from '@/store/practice-selectors';
import {
  practiceCodeEdited,
  practiceHintRevealed,
  practicePassed,
  practiceSolutionRevealed,
} from '@/store/slices/practice';
import type { ExerciseStep } from '@/types/content';
import type { StepAttempt } from '@/types/learner';

interface PracticeExerciseOptions {
  step: ExerciseStep;
  calculateXp: (attempt: StepAttempt) => number;
  /** Called when the exercise first passes, with the help that it had used by then. */
  onSolved: (attempt: StepAttempt) => void;
}

/** An exercise whose attempt is stored in the `practice` slice. */
export function usePracticeExercise({
  step,
  calculateXp,
  onSolved,
}: PracticeExerciseOptions): Exercise {
  const dispatch = useAppDispatch();
  const exerciseId = step.id;
  const attempt = useAppSelector((state) => selectPracticeAttempt(state, exerciseId));

  function recordGrade(isPassed: boolean, code: string): void {
    if (!isPassed) return;
    dispatch(practicePassed({ exerciseId, code }));
    if (!attempt.passed) onSolved(attempt);
  }

  return useExercise({
    step,
    attempt,
    passedCode: attempt.passedCode,
    calculateXp,
    onChangeCode: (code) => dispatch(practiceCodeEdited({ exerciseId, code })),
    onGraded: recordGrade,
    onRevealHint: (hintCount) => dispatch(practiceHintRevealed({ exerciseId, hintCount })),
    onRevealSolution: () => dispatch(practiceSolutionRevealed({ exerciseId })),
  });
}
