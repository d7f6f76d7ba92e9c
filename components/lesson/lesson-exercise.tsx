import type { ReactNode } from 'react';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { useExercise } from '@/components/exercise/use-exercise';
import type { StepHost } from '@/components/step/step-host';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { calculateExerciseXp, scaleForReplay } from '@/domain/rewards/awards';
import { useAppDispatch } from '@/hooks/use-store';
import {
  exerciseCodeEdited,
  exerciseSkipped,
  hintRevealed,
  solutionRevealed,
} from '@/store/slices/progress';
import { answerStep } from '@/store/thunks/lessons';
import type { ExerciseStep } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

interface LessonExerciseProps {
  step: ExerciseStep;
  progress: LessonProgress;
  host: StepHost;
}

/** An exercise whose attempt is stored in its lesson's progress. */
export function LessonExercise({ step, progress, host }: LessonExerciseProps): ReactNode {
  const dispatch = useAppDispatch();
  const stepId = step.id;
  const exercise = useExercise({
    step,
    attempt: getAttempt(progress, stepId),
    calculateXp: (attempt) => scaleForReplay(calculateExerciseXp(attempt), progress),
    onChangeCode: (code) => dispatch(exerciseCodeEdited({ stepId, code })),
    onGraded: (isPassed) => dispatch(answerStep(step, isPassed)),
    onRevealHint: (hintCount) => dispatch(hintRevealed({ stepId, hintCount })),
    onRevealSolution: () => dispatch(solutionRevealed({ stepId })),
  });

  function skipExercise(): void {
    dispatch(exerciseSkipped({ stepId }));
    host.onContinue();
  }

  return <ExerciseView exercise={exercise} host={host} onSkip={skipExercise} />;
}
