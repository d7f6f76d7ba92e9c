import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rewardsGranted } from '@/store/events';
import type { Timestamp } from '@/types/learner';

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}

/** The instant against which selectors compute today's figures and the due cards. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: getCurrentTimestamp,
  reducers: {
    clockTicked: (_now, { payload }: PayloadAction<Timestamp>) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(rewardsGranted, (_now, { payload }) => payload.now);
  },
});

export const { clockTicked } = clockSlice.actions;
