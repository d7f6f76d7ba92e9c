import type { ReactNode } from 'react';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { useExercise } from '@/components/exercise/use-exercise';
import type { StepHost } from '@/components/step/step-host';
import { applyLearnerBase, findProjectBase } from '@/domain/exercise/project';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { calculateExerciseXp, scaleForReplay } from '@/domain/rewards/awards';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { loadLessonContent } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import {
  exerciseCodeEdited,
  exerciseSkipped,
  hintRevealed,
  projectBaseSwitched,
  solutionRevealed,
} from '@/store/slices/progress';
import { gradeExercise } from '@/store/thunks/exercises';
import type { ExerciseStep } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

import {
  EarlierCodeNotice,
  ProjectBaseSwitch,
  ReplaceSnippetDialog,
  SaveProjectChip,
} from './project-controls';
import { useProjectSnippet } from './use-project-snippet';

interface LessonExerciseProps {
  step: ExerciseStep;
  progress: LessonProgress;
  host: StepHost;
}

/** An exercise whose attempt is stored in its lesson's progress. */
export function LessonExercise(props: LessonExerciseProps): ReactNode {
  const { isUsingReference } = getAttempt(props.progress, props.step.id);
  // Each version of a project has its own editor, so that Undo cannot write one over the other.
  return <ExerciseVersion key={String(isUsingReference)} {...props} />;
}

function ExerciseVersion({ step, progress, host }: LessonExerciseProps): ReactNode {
  const dispatch = useAppDispatch();
  const stepId = step.id;
  const attempt = getAttempt(progress, stepId);
  const { isUsingReference } = attempt;
  const progressOverview = useAppSelector(selectProgressOverview);
  const base = findProjectBase(step, { progress: progressOverview, loadLessonContent });
  const hasTwoVersions = base?.learnerCode !== base?.referenceCode || attempt.inactiveCode !== null;
  const snippet = useProjectSnippet(step);
  const exercise = useExercise({
    step: isUsingReference ? step : applyLearnerBase(step, base),
    attempt,
    passedCode: progress.passedCode[stepId] ?? null,
    calculateXp: (helpedAttempt) => scaleForReplay(calculateExerciseXp(helpedAttempt), progress),
    onChangeCode: (code) => dispatch(exerciseCodeEdited({ stepId, code })),
    onGraded: (isPassed, code) => dispatch(gradeExercise(step, isPassed, code)),
    onRevealHint: (hintCount) => dispatch(hintRevealed({ stepId, hintCount })),
    onRevealSolution: () => dispatch(solutionRevealed({ stepId })),
  });

  function switchBase(): void {
    if (base) dispatch(projectBaseSwitched({ stepId, base }));
  }

  function skipExercise(): void {
    dispatch(exerciseSkipped({ stepId }));
    host.onContinue();
  }

  function continueLesson(): void {
    if (snippet?.status === 'conflict') snippet.dialog.open('continue');
    else host.onContinue();
  }

  return (
    <>
      <ExerciseView
        exercise={exercise}
        host={{ ...host, onContinue: continueLesson }}
        onSkip={skipExercise}
        editorHeader={
          base &&
          hasTwoVersions && (
            <ProjectBaseSwitch isUsingReference={isUsingReference} onSwitch={switchBase} />
          )
        }
        resultsHeader={
          base &&
          !isUsingReference && (
            <EarlierCodeNotice exercise={exercise} base={base} onUseReference={switchBase} />
          )
        }
        extraTools={snippet && attempt.passed && <SaveProjectChip snippet={snippet} />}
      />
      {snippet && <ReplaceSnippetDialog snippet={snippet} onContinue={host.onContinue} />}
    </>
  );
}
