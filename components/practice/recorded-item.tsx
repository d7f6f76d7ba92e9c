import type { ReactNode } from 'react';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { QuizView } from '@/components/quiz/quiz-view';
import { calculatePracticeXp } from '@/domain/rewards/awards';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTodayActivity } from '@/store/selectors';
import { answerPracticeItem } from '@/store/thunks/practice';
import type { ExerciseStep } from '@/types/content';

import type { SessionItemProps } from './practice-session';
import { usePracticeExercise } from './use-practice-exercise';

const MIN_DISPLAYED_CONSECUTIVE_COUNT = 3;

/** An item whose first try counts towards XP, skills and the mistakes list. */
export function RecordedItem({
  step,
  host,
  result,
  consecutiveCorrectCount,
  onResult,
}: SessionItemProps): ReactNode {
  const dispatch = useAppDispatch();

  function recordFirstTry(isCorrect: boolean): void {
    if (result) return;
    onResult({ itemId: step.id, isCorrect, xp: dispatch(answerPracticeItem(step.id, isCorrect)) });
  }

  return step.kind === 'quiz' ? (
    <QuizView
      step={step}
      attempt={{ passed: false }}
      xp={result?.xp ?? 0}
      host={host}
      correctTitle={
        consecutiveCorrectCount >= MIN_DISPLAYED_CONSECUTIVE_COUNT
          ? `${consecutiveCorrectCount} in a row!`
          : undefined
      }
      onAnswer={recordFirstTry}
    />
  ) : (
    <RepeatedExercise step={step} host={host} result={result} onAnswer={recordFirstTry} />
  );
}

interface RepeatedExerciseProps extends Pick<
  SessionItemProps<ExerciseStep>,
  'step' | 'host' | 'result'
> {
  onAnswer: (isCorrect: boolean) => void;
}

function RepeatedExercise({ step, host, result, onAnswer }: RepeatedExerciseProps): ReactNode {
  const availableXp = calculatePracticeXp(useAppSelector(selectTodayActivity));
  const exercise = usePracticeExercise({
    step,
    calculateXp: ({ hasUsedSolution }) => result?.xp ?? (hasUsedSolution ? 0 : availableXp),
    onSolved: ({ hasUsedSolution }) => onAnswer(!hasUsedSolution),
  });
  return <ExerciseView exercise={exercise} host={host} onSkip={host.onContinue} />;
}
