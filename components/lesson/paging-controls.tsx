import type { ReactNode } from 'react';

import type { BevelTone } from '@/components/ui/bevel-pressable';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import type { LessonPaging } from './use-lesson-paging';

interface PagingProps {
  paging: LessonPaging;
}

export function PreviousStepButton({ paging }: PagingProps): ReactNode {
  return (
    paging.stepIndex > 0 && (
      <Button label="Previous step" icon="arrow-back" isLabelHidden onPress={paging.goBack} />
    )
  );
}

export function ContinueButton({ paging, tone }: PagingProps & { tone: BevelTone }): ReactNode {
  const isLastStep = paging.stepIndex === paging.stepCount - 1;
  return (
    <Button
      label={isLastStep ? 'Finish' : 'Continue'}
      tone={tone}
      isFlexible
      onPress={paging.goForward}
    />
  );
}

export function RedirectNotice({ paging }: PagingProps): ReactNode {
  return (
    paging.isRedirected && (
      <Notice tone="info" message="Nearly there. Finish this step to complete the lesson." />
    )
  );
}
