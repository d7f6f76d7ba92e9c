import type { ReactNode } from 'react';

import { ContinueButton, PreviousStepButton } from '@/components/step/host-buttons';
import { StepContent } from '@/components/step/step-content';
import type { StepHost } from '@/components/step/step-host';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import type { Step } from '@/types/content';

interface ReadingViewProps {
  step: Step;
  host: StepHost;
  children?: ReactNode;
}

/** A step that asks for no answer. */
export function ReadingView({ step, host, children }: ReadingViewProps): ReactNode {
  return (
    <>
      {host.header}
      <ScreenBody>
        {host.notice}
        <StepContent step={step}>{children}</StepContent>
      </ScreenBody>
      <Footer>
        <Row gap="sm">
          <PreviousStepButton onBack={host.onBack} />
          <ContinueButton host={host} tone="primary" />
        </Row>
      </Footer>
    </>
  );
}
