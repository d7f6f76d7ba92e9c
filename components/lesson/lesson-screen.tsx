import type { ReactNode } from 'react';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { Screen } from '@/components/ui/screen';
import { getLesson } from '@/domain/curriculum';
import { getLessonState } from '@/domain/progress/unlocking';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import { selectLessonProgress } from '@/store/selectors';
import type { Lesson } from '@/types/content';
import type { ScreenProps } from '@/types/navigation';

import { LockedPreview } from './locked-preview';
import { QuizView } from './quiz-view';
import { ReadingView } from './reading-view';
import { useLessonPaging } from './use-lesson-paging';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { lessonId, stepId } = route.params;
  const lesson = getLesson(curriculum, lessonId);
  const isLocked = useAppSelector(
    (state) => getLessonState(curriculum, state.progress, lesson) === 'locked',
  );
  return (
    <Screen>
      {isLocked ? (
        <LockedPreview lesson={lesson} stepId={stepId} />
      ) : (
        <CurrentStep lesson={lesson} stepId={stepId} />
      )}
    </Screen>
  );
}

function CurrentStep({ lesson, stepId }: { lesson: Lesson; stepId?: string }): ReactNode {
  const progress = useAppSelector((state) => selectLessonProgress(state, lesson.id));
  const paging = useLessonPaging(lesson, progress, stepId);
  const step = loadLessonContent(lesson.id).steps[paging.stepIndex];
  switch (step?.kind) {
    case 'text':
    case 'code':
      return <ReadingView key={step.id} step={step} paging={paging} />;
    case 'quiz':
      return <QuizView key={step.id} step={step} progress={progress} paging={paging} />;
    case 'exercise':
      return <ExerciseView key={step.id} step={step} progress={progress} paging={paging} />;
    default:
      throw new Error(`No step at stepIndex ${paging.stepIndex} of lessonId "${lesson.id}"`);
  }
}
