import type { ReactNode } from 'react';

import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { HeaderBar } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';

interface LessonHeaderProps {
  stepIndex: number;
  stepCount: number;
}

export function LessonHeader({ stepIndex, stepCount }: LessonHeaderProps): ReactNode {
  const stepNumber = stepIndex + 1;
  return (
    <HeaderBar>
      <CloseButton label="Close lesson" />
      <Column isFlexible>
        <ProgressBar
          label={`Step ${stepNumber} of ${stepCount}`}
          initialFraction={stepIndex / stepCount}
          fraction={stepNumber / stepCount}
          valueText={`${stepNumber}/${stepCount}`}
        />
      </Column>
      <SearchButton />
    </HeaderBar>
  );
}
