import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { createDraft, hasUnsavedChanges } from '@/domain/playground/drafts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged } from '@/store/slices/drafts';
import type { CodeStep } from '@/types/content';

export function ExampleActions({ step }: { step: Omit<CodeStep, 'kind' | 'body'> }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasReplaceableDraft = useAppSelector(({ drafts }) => {
    const draft = drafts[step.id];
    return draft !== undefined && !hasUnsavedChanges(draft);
  });

  function openExample(): void {
    const program = { title: step.title, code: step.code, inputFiles: step.inputFiles };
    if (hasReplaceableDraft)
      dispatch(draftChanged({ draftId: step.id, draft: createDraft(program) }));
    navigation.navigate('TryIt', { stepId: step.id, program });
  }

  function openStepThrough(): void {
    navigation.navigate('StepThrough', {
      code: step.code,
      options: { inputFiles: step.inputFiles },
    });
  }

  return (
    <Row gap="sm" shouldWrap>
      <Button label="Try it" icon="terminal" isCompact onPress={openExample} />
      <Button label="Watch it run" icon="footsteps" isCompact onPress={openStepThrough} />
    </Row>
  );
}
