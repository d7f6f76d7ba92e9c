import type { ReactNode } from 'react';

import { QuizView } from '@/components/quiz/quiz-view';
import { StepHeader } from '@/components/step/step-header';
import type { StepHost } from '@/components/step/step-host';
import { Notice } from '@/components/ui/notice';
import {
  countFinishedSteps,
  getAttempt,
  isNextGradedStepDone,
} from '@/domain/progress/lesson-progress';
import { createStepAward } from '@/domain/rewards/awards';
import { useAppDispatch } from '@/hooks/use-store';
import { answerStep } from '@/store/thunks/lessons';
import type { Lesson, Step } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

import { ExampleActions } from './example-actions';
import { LessonExercise } from './lesson-exercise';
import { ReadingView } from './reading-view';
import type { LessonPaging } from './use-lesson-paging';

interface LessonStepProps {
  lesson: Lesson;
  step: Step;
  stepIndex: number;
  progress: LessonProgress;
  isRedirected: LessonPaging['isRedirected'];
  onGoToStep: LessonPaging['goToStep'];
}

export function LessonStep({
  lesson,
  step,
  stepIndex,
  progress,
  isRedirected,
  onGoToStep,
}: LessonStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const stepCount = lesson.steps.length;
  // After Finish has led back to a step, the finished steps that follow it are not shown again.
  const nextStepIndex =
    isRedirected && isNextGradedStepDone(lesson, progress, stepIndex) ? stepCount : stepIndex + 1;
  const host: StepHost = {
    header: (
      <StepHeader
        closeLabel="Close lesson"
        stepIndex={stepIndex}
        stepCount={stepCount}
        finishedCount={countFinishedSteps(lesson, progress, stepIndex)}
        previousFinishedCount={countFinishedSteps(lesson, progress, stepIndex - 1)}
      />
    ),
    notice: isRedirected && (
      <Notice tone="info" message="Nearly there. Finish this step to complete the lesson." />
    ),
    continueLabel: nextStepIndex === stepCount ? 'Finish' : 'Continue',
    onContinue: () => onGoToStep(nextStepIndex),
    onBack: stepIndex > 0 ? () => onGoToStep(stepIndex - 1) : undefined,
  };
  switch (step.kind) {
    case 'text':
    case 'code':
      return (
        <ReadingView step={step} host={host}>
          {step.kind === 'code' && <ExampleActions step={step} />}
        </ReadingView>
      );
    case 'quiz':
      return (
        <QuizView
          step={step}
          attempt={getAttempt(progress, step.id)}
          xp={createStepAward(step, progress).amount}
          host={host}
          onAnswer={(isCorrect) => dispatch(answerStep(step, isCorrect))}
        />
      );
    case 'exercise':
      return <LessonExercise step={step} progress={progress} host={host} />;
  }
}
