import { createSlice } from '@reduxjs/toolkit';

import { gradeUndone, isProgressCleared, rewardsGranted } from '@/store/events';
import type { Milestone } from '@/types/achievement';

interface CelebrationsState {
  /** Milestones that have not been shown yet, oldest first. */
  queue: Milestone[];
  /** How many of them the latest award added. */
  latestCount: number;
}

const INITIAL_STATE: CelebrationsState = { queue: [], latestCount: 0 };

export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: INITIAL_STATE,
  reducers: {
    celebrationShown(state) {
      state.queue.shift();
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(rewardsGranted, (state, { payload }) => {
        state.queue.push(...payload.celebrations);
        state.latestCount = payload.celebrations.length;
      })
      .addCase(gradeUndone, (state) => {
        state.queue.splice(Math.max(0, state.queue.length - state.latestCount));
      })
      .addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});

export const { celebrationShown } = celebrationsSlice.actions;
