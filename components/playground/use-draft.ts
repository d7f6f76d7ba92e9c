import { useState } from 'react';

import { convertDraftInputFiles, createDraft, hasUnsavedChanges } from '@/domain/playground/drafts';
import { useFileStore } from '@/hooks/use-file-store';
import { useIsStored } from '@/hooks/use-is-stored';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged } from '@/store/slices/drafts';
import { editDraft } from '@/store/thunks/drafts';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program, ProgramEdit } from '@/types/learner';

export type SaveStatus = 'edited' | 'pending' | 'failed' | 'stored';

export interface DraftController {
  draft: Draft;
  /** Null for a blank program or an unedited example. */
  saveStatus: SaveStatus | null;
  /** Changes whenever another document is opened. */
  documentKey: number;
  editProgram: (edit: ProgramEdit) => void;
  openDraft: (draft: Draft) => void;
  /** A null `snippetId` creates a snippet. */
  saveDraft: (title: string, snippetId: string | null) => void;
}

/** The stored draft `draftId`, which is `initialProgram` until the learner changes it. */
export function useDraft(draftId: string, initialProgram: Program): DraftController {
  const dispatch = useAppDispatch();
  const { createFile } = useFileStore();
  const [initialDraft] = useState(() =>
    convertDraftInputFiles(createDraft(initialProgram), createFile),
  );
  const draft = useAppSelector((state) => state.drafts[draftId]) ?? initialDraft;
  const [documentKey, setDocumentKey] = useState(0);
  const snippet = useAppSelector((state) => draft.snippetId && state.snippets[draft.snippetId]);
  const isSnippetStored = useIsStored(snippet);
  const hasWriteFailed = useAppSelector((state) => state.deviceStatus.writeFailure !== null);

  function getSaveStatus(): SaveStatus | null {
    if (hasUnsavedChanges(draft)) return 'edited';
    if (!snippet || draft.code !== snippet.code) return null;
    if (isSnippetStored) return 'stored';
    return hasWriteFailed ? 'failed' : 'pending';
  }

  return {
    draft,
    saveStatus: getSaveStatus(),
    documentKey,
    editProgram: (edit) => dispatch(editDraft(draftId, initialDraft, edit)),
    openDraft: (nextDraft) => {
      dispatch(draftChanged({ draftId, draft: convertDraftInputFiles(nextDraft, createFile) }));
      setDocumentKey(documentKey + 1);
    },
    saveDraft: (title, snippetId) =>
      dispatch(saveSnippet({ ...draft, title }, { snippetId, draftId })),
  };
}
