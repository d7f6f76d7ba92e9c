import type { AppThunk } from '@/store/create-store';
import { draftChanged } from '@/store/slices/drafts';
import type { Draft, ProgramEdit } from '@/types/learner';

/** Applies `edit` to the current draft, so an edit that follows an `await` undoes no typing. */
export function editDraft(draftId: string, initialDraft: Draft, edit: ProgramEdit): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().drafts[draftId] ?? initialDraft;
    dispatch(draftChanged({ draftId, draft: { ...draft, ...edit(draft) } }));
  };
}
