import type { ReactNode } from 'react';

import { ContinueButton, PreviousStepButton } from '@/components/step/host-buttons';
import { StepContent } from '@/components/step/step-content';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { createDraft, hasUnsavedCode } from '@/domain/playground/drafts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged } from '@/store/slices/drafts';
import type { CodeStep, TextStep } from '@/types/content';

export function ReadingView({
  step,
  host,
}: {
  step: TextStep | CodeStep;
  host: StepHost;
}): ReactNode {
  return (
    <>
      {host.header}
      <ScreenBody>
        <StepContent step={step}>{step.kind === 'code' && <TryItButton step={step} />}</StepContent>
      </ScreenBody>
      <Footer>
        <Row gap="sm">
          <PreviousStepButton host={host} />
          <ContinueButton host={host} tone="primary" />
        </Row>
      </Footer>
    </>
  );
}

function TryItButton({ step }: { step: CodeStep }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasReplaceableDraft = useAppSelector(({ drafts }) => {
    const draft = drafts[step.id];
    return draft !== undefined && !hasUnsavedCode(draft);
  });

  function openExample(): void {
    const program = { title: step.title, code: step.code, inputFiles: step.inputFiles };
    if (hasReplaceableDraft)
      dispatch(draftChanged({ draftId: step.id, draft: createDraft(program) }));
    navigation.navigate('TryIt', { stepId: step.id, program });
  }

  return (
    <Row>
      <Button label="Try it" icon="terminal" isCompact onPress={openExample} />
    </Row>
  );
}
