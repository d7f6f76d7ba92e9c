import { useState } from 'react';

import { createDraft } from '@/domain/playground/drafts';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged } from '@/store/slices/drafts';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program } from '@/types/learner';

export interface DraftController {
  draft: Draft;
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
  return {
    draft,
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
