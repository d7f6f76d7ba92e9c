import type { ReactNode } from 'react';

import { StepHeader } from '@/components/step/step-header';
import { countFinishedSteps } from '@/domain/progress/lesson-progress';
import type { Lesson } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

interface LessonHeaderProps {
  lesson: Lesson;
  progress: LessonProgress;
  stepIndex: number;
}

export function LessonHeader({ lesson, progress, stepIndex }: LessonHeaderProps): ReactNode {
  return (
    <StepHeader
      closeLabel="Close lesson"
      stepIndex={stepIndex}
      stepCount={lesson.steps.length}
      finishedCount={countFinishedSteps(lesson, progress, stepIndex)}
      previousFinishedCount={countFinishedSteps(lesson, progress, stepIndex - 1)}
    />
  );
}
