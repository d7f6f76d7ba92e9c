import type { ReactNode } from 'react';

import { BLANK_PROGRAM, PLAYGROUND_DRAFT_ID } from '@/domain/playground/drafts';
import type { ScreenProps } from '@/types/navigation';

import { useDraft } from './use-draft';
import { Workspace } from './workspace';

export function PlaygroundScreen(): ReactNode {
  return <Workspace draftController={useDraft(PLAYGROUND_DRAFT_ID, BLANK_PROGRAM)} />;
}

/** The Playground over a lesson. Its own draft leaves the tab's text untouched. */
export function TryItScreen({ route }: ScreenProps<'TryIt'>): ReactNode {
  const { stepId, program } = route.params;
  return <Workspace draftController={useDraft(stepId, program)} lessonExample={program} />;
}
