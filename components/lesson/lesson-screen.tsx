import type { ReactNode } from 'react';

import { QuizView } from '@/components/quiz/quiz-view';
import type { StepHost } from '@/components/step/step-host';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { getLesson } from '@/domain/curriculum';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { getLessonState } from '@/domain/progress/unlocking';
import { createStepAward } from '@/domain/rewards/awards';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import { selectLessonProgress } from '@/store/selectors';
import { answerStep } from '@/store/thunks/lessons';
import type { Lesson } from '@/types/content';
import type { ScreenProps } from '@/types/navigation';

import { ExampleActions } from './example-actions';
import { LessonExercise } from './lesson-exercise';
import { LessonHeader } from './lesson-header';
import { LessonPreview } from './lesson-preview';
import { LockedLessonNotice, OpenLessonNotice } from './preview-notices';
import { ReadingView } from './reading-view';
import { useLessonPaging } from './use-lesson-paging';
import { useOpenLessonDepth } from './use-open-lesson-depth';

export function LessonScreen(props: ScreenProps<'Lesson'>): ReactNode {
  const { lessonId, stepId } = props.route.params;
  const lesson = getLesson(curriculum, lessonId);
  const isLocked = useAppSelector(
    (state) => getLessonState(curriculum, state.progress, lesson) === 'locked',
  );
  const openLessonDepth = useOpenLessonDepth(props);
  return (
    <Screen>
      {isLocked || openLessonDepth > 0 ? (
        <LessonPreview
          lesson={lesson}
          stepId={stepId}
          notice={
            isLocked ? (
              <LockedLessonNotice lesson={lesson} />
            ) : (
              <OpenLessonNotice depth={openLessonDepth} />
            )
          }
        />
      ) : (
        <CurrentStep lesson={lesson} stepId={stepId} />
      )}
    </Screen>
  );
}

function CurrentStep({ lesson, stepId }: { lesson: Lesson; stepId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const progress = useAppSelector((state) => selectLessonProgress(state, lesson.id));
  const paging = useLessonPaging(lesson, progress, stepId);
  const step = loadLessonContent(lesson.id).steps[paging.stepIndex];
  if (!step) throw new Error(`No step at stepIndex ${paging.stepIndex} of lessonId "${lesson.id}"`);

  const host: StepHost = {
    header: <LessonHeader lesson={lesson} progress={progress} stepIndex={paging.stepIndex} />,
    notice: paging.isRedirected && (
      <Notice tone="info" message="Nearly there. Finish this step to complete the lesson." />
    ),
    continueLabel: paging.stepIndex === paging.stepCount - 1 ? 'Finish' : 'Continue',
    onContinue: paging.goForward,
    onBack: paging.stepIndex > 0 ? paging.goBack : undefined,
  };
  switch (step.kind) {
    case 'text':
    case 'code':
      return (
        <ReadingView key={step.id} step={step} host={host}>
          {step.kind === 'code' && <ExampleActions step={step} />}
        </ReadingView>
      );
    case 'quiz':
      return (
        <QuizView
          key={step.id}
          step={step}
          attempt={getAttempt(progress, step.id)}
          xp={createStepAward(step, progress).amount}
          host={host}
          onAnswer={(isCorrect) => dispatch(answerStep(step, isCorrect))}
        />
      );
    case 'exercise':
      return <LessonExercise key={step.id} step={step} progress={progress} host={host} />;
  }
}
