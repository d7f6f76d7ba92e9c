import { useEffect, useState } from 'react';

import { getStepIndex } from '@/domain/progress/lesson-progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { completeLesson, openStep } from '@/store/thunks/lessons';
import { saveProjectProgram } from '@/store/thunks/snippets';
import type { Lesson } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

export interface LessonPaging {
  stepIndex: number;
  stepCount: number;
  /** True when Finish led here, to a graded step that the learner had jumped over. */
  isRedirected: boolean;
  goBack: () => void;
  goForward: () => void;
}

interface Position {
  stepIndex: number;
  origin: 'link' | 'paging' | 'redirect';
}

export function useLessonPaging(
  lesson: Lesson,
  progress: LessonProgress,
  linkedStepId: string | undefined,
): LessonPaging {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [{ stepIndex, origin }, setPosition] = useState<Position>({
    stepIndex: getStepIndex(lesson, linkedStepId ?? progress.currentStepId),
    origin: linkedStepId ? 'link' : 'paging',
  });
  const stepId = lesson.steps[stepIndex]?.id;

  // Looking a step up, from Search for example, does not move the saved position.
  useEffect(() => {
    if (stepId && origin !== 'link') dispatch(openStep(stepId));
  }, [dispatch, origin, stepId]);

  function finishLesson(): void {
    // A second tap arrives after the completion screen has replaced this one.
    if (!navigation.isFocused()) return;
    const outcome = dispatch(completeLesson(lesson));
    if ('unfinishedStepId' in outcome) {
      setPosition({
        stepIndex: getStepIndex(lesson, outcome.unfinishedStepId),
        origin: 'redirect',
      });
    } else {
      const savedProjectTitle = dispatch(saveProjectProgram(lesson.id, progress));
      navigation.replace('LessonComplete', { ...outcome, savedProjectTitle });
    }
  }

  const stepCount = lesson.steps.length;
  return {
    stepIndex,
    stepCount,
    isRedirected: origin === 'redirect',
    goBack: () => setPosition({ stepIndex: stepIndex - 1, origin: 'paging' }),
    goForward:
      stepIndex === stepCount - 1
        ? finishLesson
        : () => setPosition({ stepIndex: stepIndex + 1, origin: 'paging' }),
  };
}
