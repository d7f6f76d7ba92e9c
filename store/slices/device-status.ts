import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted, progressReset, reminderFailed } from '@/store/events';
import { isProgressKey } from '@/store/persistence/storage-keys';

import { settingsChanged } from './settings';

interface DeviceStatus {
  writeFailure: 'storage_full' | 'other' | null;
  /** Storage keys whose values were unreadable or invalid at launch. */
  damagedKeys: string[];
  hasReminderFailed: boolean;
}

const INITIAL_STATE: DeviceStatus = {
  writeFailure: null,
  damagedKeys: [],
  hasReminderFailed: false,
};

/** Failures of storage and notifications that the learner needs to see. */
export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: INITIAL_STATE,
  reducers: {
    writeSettled(status, { payload }: PayloadAction<DeviceStatus['writeFailure']>) {
      status.writeFailure = payload;
    },
    damagedKeysFound(status, { payload }: PayloadAction<string[]>) {
      status.damagedKeys = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(reminderFailed, (status) => {
        status.hasReminderFailed = true;
      })
      .addCase(settingsChanged, (status, { payload }) => {
        if (payload.reminderOn) status.hasReminderFailed = false;
      })
      .addCase(progressReset, (status) => {
        status.damagedKeys = status.damagedKeys.filter((key) => !isProgressKey(key));
      })
      .addCase(allDataDeleted, () => INITIAL_STATE);
  },
});

export const { writeSettled, damagedKeysFound } = deviceStatusSlice.actions;
