import { createSlice } from '@reduxjs/toolkit';

import {
  allDataDeleted,
  snippetDeleted,
  snippetRenamed,
  snippetSaved,
  snippetsLoaded,
} from '@/store/events';
import type { LearnerData } from '@/types/learner';

const INITIAL_STATE: LearnerData['snippets'] = {};

export const snippetsSlice = createSlice({
  name: 'snippets',
  initialState: INITIAL_STATE,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(snippetsLoaded, (snippets, { payload }) => ({ ...payload, ...snippets }))
      .addCase(snippetSaved, (snippets, { payload: { snippetId, program, now } }) => {
        const createdAt = snippets[snippetId]?.createdAt ?? now;
        snippets[snippetId] = { ...program, id: snippetId, createdAt, updatedAt: now };
      })
      .addCase(snippetRenamed, (snippets, { payload: { snippetId, title, now } }) => {
        const snippet = snippets[snippetId];
        if (snippet) snippets[snippetId] = { ...snippet, title, updatedAt: now };
      })
      .addCase(snippetDeleted, (snippets, { payload }) => {
        delete snippets[payload.snippetId];
      })
      .addCase(allDataDeleted, () => INITIAL_STATE);
  },
});
