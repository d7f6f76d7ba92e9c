import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';

import { gradeUndone, isProgressCleared, rewardsGranted } from '@/store/events';
import type { Milestone } from '@/types/achievement';

interface CelebrationsState {
  /** Milestones that have not been shown yet, oldest first. */
  queue: Milestone[];
  /** The milestones of the latest award. */
  latest: Milestone[];
  /** Shown before their grade was undone. The corrected grade earns them again, silently. */
  suppressed: Milestone[];
  /** The milestone of the latest toast, which the screen reader has announced. */
  toastMilestone: Milestone | null;
  /** True while a major milestone fills the screen. */
  isFullScreenOpen: boolean;
}

const INITIAL_STATE: CelebrationsState = {
  queue: [],
  latest: [],
  suppressed: [],
  toastMilestone: null,
  isFullScreenOpen: false,
};

function excludeMilestones(milestones: Milestone[], excluded: Milestone[]): Milestone[] {
  return differenceWith(milestones, excluded, isEqual);
}

export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: INITIAL_STATE,
  reducers: {
    celebrationsShown(state, { payload }: PayloadAction<Milestone[]>) {
      state.queue = excludeMilestones(state.queue, payload);
    },
    toastOpened(state, { payload }: PayloadAction<Milestone>) {
      state.toastMilestone = payload;
    },
    fullScreenToggled(state, { payload }: PayloadAction<boolean>) {
      state.isFullScreenOpen = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(rewardsGranted, (state, { payload }) => {
        state.queue.push(...excludeMilestones(payload.celebrations, state.suppressed));
        state.latest = payload.celebrations;
        state.suppressed = [];
      })
      .addCase(gradeUndone, (state) => {
        state.suppressed = excludeMilestones(state.latest, state.queue);
        state.queue = excludeMilestones(state.queue, state.latest);
      })
      .addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});

export const { celebrationsShown, toastOpened, fullScreenToggled } = celebrationsSlice.actions;
