import { useState } from 'react';

import { createDraft, hasUnsavedCode } from '@/domain/playground/drafts';
import { useIsStored } from '@/hooks/use-is-stored';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged } from '@/store/slices/drafts';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program } from '@/types/learner';

export type SaveStatus = 'edited' | 'pending' | 'failed' | 'stored';

export interface DraftController {
  draft: Draft;
  /** Null for a blank program or an unedited example. */
  saveStatus: SaveStatus | null;
  /** Changes whenever another document is opened. */
  documentKey: number;
  changeCode: (code: string) => void;
  openDraft: (draft: Draft) => void;
  /** A null `snippetId` creates a snippet. */
  saveDraft: (title: string, snippetId: string | null) => void;
}

/** The stored draft `draftId`, which is `initialProgram` until the learner changes it. */
export function useDraft(draftId: string, initialProgram: Program): DraftController {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts[draftId]) ?? createDraft(initialProgram);
  const [documentKey, setDocumentKey] = useState(0);
  const snippet = useAppSelector((state) => draft.snippetId && state.snippets[draft.snippetId]);
  const isSnippetStored = useIsStored(snippet);
  const hasWriteFailed = useAppSelector((state) => state.deviceStatus.writeFailure !== null);

  function getSaveStatus(): SaveStatus | null {
    if (hasUnsavedCode(draft)) return 'edited';
    if (!snippet || draft.code !== snippet.code) return null;
    if (isSnippetStored) return 'stored';
    return hasWriteFailed ? 'failed' : 'pending';
  }

  return {
    draft,
    saveStatus: getSaveStatus(),
    documentKey,
    changeCode: (code) => dispatch(draftChanged({ draftId, draft: { ...draft, code } })),
    openDraft: (nextDraft) => {
      dispatch(draftChanged({ draftId, draft: nextDraft }));
      setDocumentKey(documentKey + 1);
    },
    saveDraft: (title, snippetId) =>
      dispatch(saveSnippet({ ...draft, title }, { snippetId, draftId })),
  };
}
