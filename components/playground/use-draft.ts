import { useState } from 'react';

import { convertDraftInputFiles, createDraft } from '@/domain/playground/drafts';
import { useFileStore } from '@/hooks/use-file-store';
import { useAppDispatch, useAppStore } from '@/hooks/use-store';
import type { AppState } from '@/store/create-store';
import { draftChanged } from '@/store/slices/drafts';
import { editDraft } from '@/store/thunks/drafts';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program, ProgramEdit } from '@/types/learner';

/** Each keystroke changes the draft, so a component selects only the part that it shows. */
export interface DraftController {
  selectDraft: (state: AppState) => Draft;
  /** For event handlers. */
  getDraft: () => Draft;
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
  const store = useAppStore();
  const { createFile } = useFileStore();
  const [initialDraft] = useState(() =>
    convertDraftInputFiles(createDraft(initialProgram), createFile),
  );
  const [documentKey, setDocumentKey] = useState(0);
  const selectDraft = (state: AppState): Draft => state.drafts[draftId] ?? initialDraft;
  const getDraft = (): Draft => selectDraft(store.getState());
  return {
    selectDraft,
    getDraft,
    documentKey,
    editProgram: (edit) => dispatch(editDraft(draftId, initialDraft, edit)),
    openDraft: (nextDraft) => {
      dispatch(draftChanged({ draftId, draft: convertDraftInputFiles(nextDraft, createFile) }));
      setDocumentKey(documentKey + 1);
    },
    saveDraft: (title, snippetId) =>
      dispatch(saveSnippet({ ...getDraft(), title }, { snippetId, draftId })),
  };
}
