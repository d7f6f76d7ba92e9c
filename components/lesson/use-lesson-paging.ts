import { useEffect, useState } from 'react';

import { getStepIndex } from '@/domain/progress/lesson-progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { saveProjectProgram } from '@/store/thunks/exercises';
import { completeLesson, openStep } from '@/store/thunks/lessons';
import type { Lesson } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

export interface LessonPaging {
  stepIndex: number;
  /** True when Finish led here, to a graded step that the learner had jumped over. */
  isRedirected: boolean;
  /** The index after the last step finishes the lesson. */
  goToStep: (stepIndex: number) => void;
}

interface Position {
  stepIndex: number;
  isRedirected?: boolean;
}

export function useLessonPaging(
  lesson: Lesson,
  progress: LessonProgress,
  linkedStepId: string | undefined,
): LessonPaging {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [{ stepIndex, isRedirected = false }, setPosition] = useState<Position>({
    stepIndex: getStepIndex(lesson, linkedStepId ?? progress.currentStepId),
  });
  const stepId = lesson.steps[stepIndex]?.id;

  // Paging from a link, such as a search result, does not move the saved position.
  useEffect(() => {
    if (stepId && !linkedStepId) dispatch(openStep(stepId));
  }, [dispatch, linkedStepId, stepId]);

  function finishLesson(): void {
    // A second tap arrives after the completion screen has replaced this one.
    if (!navigation.isFocused()) return;
    const outcome = dispatch(completeLesson(lesson));
    if ('unfinishedStepId' in outcome) {
      setPosition({
        stepIndex: getStepIndex(lesson, outcome.unfinishedStepId),
        isRedirected: true,
      });
    } else {
      const savedProjectTitle = dispatch(saveProjectProgram(lesson.id));
      navigation.replace('LessonComplete', { ...outcome, savedProjectTitle });
    }
  }

  return {
    stepIndex,
    isRedirected,
    goToStep: (index) =>
      index === lesson.steps.length ? finishLesson() : setPosition({ stepIndex: index }),
  };
}
