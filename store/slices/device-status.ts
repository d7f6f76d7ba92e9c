import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isProgressKey } from '@/domain/storage-keys';
import { allDataDeleted, progressReset, reminderFailed } from '@/store/events';

import { settingsChanged } from './settings';

export type WriteFailure = 'storage_full' | 'record_too_large' | 'other';

interface DeviceStatus {
  writeFailure: WriteFailure | null;
  /** "Reset progress" or "Delete all data" has not reached storage yet. */
  isDeletionPending: boolean;
  /** Storage keys whose values were unreadable or invalid at launch. */
  corruptKeys: string[];
  hasReminderFailed: boolean;
}

const INITIAL_STATE: DeviceStatus = {
  writeFailure: null,
  isDeletionPending: false,
  corruptKeys: [],
  hasReminderFailed: false,
};

/** Failures of storage and notifications that the learner needs to see. */
export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: INITIAL_STATE,
  reducers: {
    writeSettled(status, { payload }: PayloadAction<WriteFailure | null>) {
      status.writeFailure = payload;
      // An oversized record is reported after every other change is stored.
      if (payload === null || payload === 'record_too_large') status.isDeletionPending = false;
    },
    corruptKeysFound(status, { payload }: PayloadAction<string[]>) {
      status.corruptKeys = payload;
    },
  },
  selectors: { selectIsDeletionPending: (status) => status.isDeletionPending },
  extraReducers: (builder) => {
    builder
      .addCase(reminderFailed, (status) => {
        status.hasReminderFailed = true;
      })
      .addCase(settingsChanged, (status, { payload }) => {
        if (payload.reminderOn) status.hasReminderFailed = false;
      })
      .addCase(progressReset, (status) => {
        status.isDeletionPending = true;
        status.corruptKeys = status.corruptKeys.filter((key) => !isProgressKey(key));
      })
      .addCase(allDataDeleted, () => ({ ...INITIAL_STATE, isDeletionPending: true }));
  },
});

export const { writeSettled, corruptKeysFound } = deviceStatusSlice.actions;
export const { selectIsDeletionPending } = deviceStatusSlice.selectors;
