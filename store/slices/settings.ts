import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import remove from 'lodash/remove';

import { DEFAULT_CODE_FONT_SIZE } from '@/constants/limits';
import { isProgressKey } from '@/domain/storage-keys';
import { allDataDeleted, progressReset, reminderFailed } from '@/store/events';
import type { Settings } from '@/types/learner';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  dailyGoalXp: 20,
  reminderOn: false,
  reminderTime: '19:00',
  hasUnseenReminderFailure: false,
  fontSize: DEFAULT_CODE_FONT_SIZE,
  onboarded: false,
  recommendedCourseId: null,
  acknowledgedDamagedKeys: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(reminderFailed, (settings) => {
        // A refused request to turn the reminder on is reported beside its toggle instead.
        if (settings.reminderOn) settings.hasUnseenReminderFailure = true;
        settings.reminderOn = false;
      })
      .addCase(progressReset, (settings) => {
        remove(settings.acknowledgedDamagedKeys, isProgressKey);
        settings.recommendedCourseId = null;
      })
      .addCase(allDataDeleted, () => DEFAULT_SETTINGS);
  },
});

export const { settingsChanged } = settingsSlice.actions;
