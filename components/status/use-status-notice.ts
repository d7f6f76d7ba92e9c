import difference from 'lodash/difference';

import type { NoticeProps } from '@/components/ui/notice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { flushRequested } from '@/store/persistence/persistence-middleware';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';

import { describeCorruptRecords, describeWriteFailure } from './storage-messages';

/** The most urgent storage or reminder problem that the learner has not dismissed. */
export function useStatusNotice(): NoticeProps | null {
  const dispatch = useAppDispatch();
  const { writeFailure, isDeletionPending, corruptKeys } = useAppSelector(
    (state) => state.deviceStatus,
  );
  const { acknowledgedDamagedKeys, hasUnseenReminderFailure } = useAppSelector(selectSettings);

  if (writeFailure) {
    const retryAction = { label: 'Retry', onPress: () => dispatch(flushRequested()) };
    return {
      tone: 'error',
      message: describeWriteFailure(writeFailure, isDeletionPending),
      action: writeFailure === 'record_too_large' ? undefined : retryAction,
    };
  }

  const corruptionMessage = describeCorruptRecords(
    difference(corruptKeys, acknowledgedDamagedKeys),
  );
  if (corruptionMessage) {
    return {
      tone: 'info',
      message: corruptionMessage,
      action: {
        label: 'OK',
        onPress: () => dispatch(settingsChanged({ acknowledgedDamagedKeys: corruptKeys })),
      },
    };
  }

  if (!hasUnseenReminderFailure) return null;
  return {
    tone: 'info',
    icon: 'notifications-off',
    message:
      'Your daily reminder is off. Allow notifications in system settings, then turn it on again.',
    action: {
      label: 'OK',
      onPress: () => dispatch(settingsChanged({ hasUnseenReminderFailure: false })),
    },
  };
}
