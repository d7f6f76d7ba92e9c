import type { ReactNode } from 'react';

import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { HeaderBar } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';

interface StepHeaderProps {
  closeLabel: string;
  stepIndex: number;
  stepCount: number;
  finishedCount: number;
  /** Where the bar's animation starts. */
  previousFinishedCount: number;
}

export function StepHeader({
  closeLabel,
  stepIndex,
  stepCount,
  finishedCount,
  previousFinishedCount,
}: StepHeaderProps): ReactNode {
  const stepNumber = stepIndex + 1;
  return (
    <HeaderBar>
      <CloseButton label={closeLabel} />
      <Column isFlexible>
        <ProgressBar
          label={`Step ${stepNumber} of ${stepCount}`}
          initialFraction={previousFinishedCount / stepCount}
          fraction={finishedCount / stepCount}
          valueText={`${stepNumber}/${stepCount}`}
        />
      </Column>
      <SearchButton />
    </HeaderBar>
  );
}
