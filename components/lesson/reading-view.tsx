import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CodeStep, TextStep } from '@/types/content';

import { LessonHeader } from './lesson-header';
import { ContinueButton, PreviousStepButton } from './paging-controls';
import { StepContent } from './step-content';
import type { LessonPaging } from './use-lesson-paging';

export function ReadingView({
  step,
  paging,
}: {
  step: TextStep | CodeStep;
  paging: LessonPaging;
}): ReactNode {
  return (
    <>
      <LessonHeader paging={paging} />
      <ScreenBody>
        <StepContent step={step}>{step.kind === 'code' && <TryItButton step={step} />}</StepContent>
      </ScreenBody>
      <Footer>
        <Row gap="sm">
          <PreviousStepButton paging={paging} />
          <ContinueButton paging={paging} tone="primary" />
        </Row>
      </Footer>
    </>
  );
}

function TryItButton({ step: { id, title, code, inputFiles } }: { step: CodeStep }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        label="Try it"
        icon="terminal"
        isCompact
        onPress={() =>
          navigation.navigate('TryIt', { stepId: id, program: { title, code, inputFiles } })
        }
      />
    </Row>
  );
}
