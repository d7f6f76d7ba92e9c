import type { ReactNode } from 'react';

import type { BevelTone } from '@/components/ui/bevel-pressable';
import { Button } from '@/components/ui/button';

import type { StepHost } from './step-host';

export function PreviousStepButton({ onBack }: Pick<StepHost, 'onBack'>): ReactNode {
  return (
    onBack && <Button label="Previous step" icon="arrow-back" isLabelHidden onPress={onBack} />
  );
}

export function ContinueButton({ host, tone }: { host: StepHost; tone: BevelTone }): ReactNode {
  return <Button label={host.continueLabel} tone={tone} isFlexible onPress={host.onContinue} />;
}
