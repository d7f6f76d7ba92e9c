import { hasUnsavedChanges } from '@/domain/playground/drafts';
import { useIsStored } from '@/hooks/use-is-stored';
import { useAppSelector } from '@/hooks/use-store';

import type { DraftController } from './use-draft';

export type SaveStatus = 'edited' | 'pending' | 'failed' | 'stored';

/** Null for a blank program or an unedited example. */
export function useSaveStatus(selectDraft: DraftController['selectDraft']): SaveStatus | null {
  const isEdited = useAppSelector((state) => hasUnsavedChanges(selectDraft(state)));
  const matchingSnippet = useAppSelector((state) => {
    const { snippetId, code } = selectDraft(state);
    const snippet = snippetId === null ? undefined : state.snippets[snippetId];
    return snippet?.code === code ? snippet : undefined;
  });
  const isSnippetStored = useIsStored(matchingSnippet);
  const hasWriteFailed = useAppSelector((state) => state.deviceStatus.writeFailure !== null);

  if (isEdited) return 'edited';
  if (!matchingSnippet) return null;
  if (isSnippetStored) return 'stored';
  return hasWriteFailed ? 'failed' : 'pending';
}
