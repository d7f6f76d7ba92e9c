import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  createDraft,
  detachMissingSnippets,
  detachSnippet,
  followSnippet,
} from '@/domain/playground/drafts';
import {
  allDataDeleted,
  snippetDeleted,
  snippetRenamed,
  snippetSaved,
  snippetsLoaded,
} from '@/store/events';
import type { Draft, LearnerData } from '@/types/learner';

const INITIAL_STATE: LearnerData['drafts'] = {};

function findSnippetDrafts(drafts: LearnerData['drafts'], snippetId: string): Draft[] {
  return Object.values(drafts).filter((draft) => draft.snippetId === snippetId);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: INITIAL_STATE,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<{ draftId: string; draft: Draft }>) {
      drafts[payload.draftId] = payload.draft;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(snippetsLoaded, (drafts, { payload }) => detachMissingSnippets(drafts, payload))
      .addCase(snippetSaved, (drafts, { payload: { snippetId, program, draftId } }) => {
        for (const draft of findSnippetDrafts(drafts, snippetId)) {
          Object.assign(draft, followSnippet(draft, program));
        }
        if (draftId) drafts[draftId] = createDraft(program, snippetId);
      })
      .addCase(snippetRenamed, (drafts, { payload: { snippetId, title } }) => {
        for (const draft of findSnippetDrafts(drafts, snippetId)) draft.title = title;
      })
      .addCase(snippetDeleted, (drafts, { payload }) => {
        for (const draft of findSnippetDrafts(drafts, payload.snippetId)) {
          Object.assign(draft, detachSnippet(draft));
        }
      })
      .addCase(allDataDeleted, () => INITIAL_STATE);
  },
});

export const { draftChanged } = draftsSlice.actions;
