import type { ReactNode } from 'react';

import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { HeaderBar } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { countFinishedSteps } from '@/domain/progress/lesson-progress';
import type { Lesson } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

interface LessonHeaderProps {
  lesson: Lesson;
  progress: LessonProgress;
  stepIndex: number;
}

export function LessonHeader({ lesson, progress, stepIndex }: LessonHeaderProps): ReactNode {
  const stepCount = lesson.steps.length;
  const stepNumber = stepIndex + 1;
  return (
    <HeaderBar>
      <CloseButton label="Close lesson" />
      <Column isFlexible>
        <ProgressBar
          label={`Step ${stepNumber} of ${stepCount}`}
          initialFraction={countFinishedSteps(lesson, progress, stepIndex - 1) / stepCount}
          fraction={countFinishedSteps(lesson, progress, stepIndex) / stepCount}
          valueText={`${stepNumber}/${stepCount}`}
        />
      </Column>
      <SearchButton />
    </HeaderBar>
  );
}
