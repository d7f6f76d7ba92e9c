import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Toggle } from '@/components/ui/toggle';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import { enableReminder } from '@/store/thunks/reminders';

import { SettingRow } from './setting-row';

export function ReminderSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const { reminders, TimePicker } = useServices();
  const { reminderOn, reminderTime, hasUnseenReminderFailure } = useAppSelector(selectSettings);
  const hasFailed = useAppSelector((state) => state.deviceStatus.hasReminderFailed);

  function toggleReminder(isOn: boolean): void {
    if (isOn) dispatch(enableReminder(reminders));
    else dispatch(settingsChanged({ reminderOn: false }));
  }

  return (
    <SettingRow
      title="Reminder"
      controls={
        <>
          <TimePicker
            label="Reminder time"
            time={reminderTime}
            onChangeTime={(time) => dispatch(settingsChanged({ reminderTime: time }))}
          />
          <Toggle label="Daily reminder" isOn={reminderOn} onChange={toggleReminder} />
        </>
      }
    >
      {(hasFailed || hasUnseenReminderFailure) && (
        <Notice
          tone="error"
          message="Allow notifications in system settings."
          action={{ label: 'Open settings', onPress: () => reminders.openSystemSettings() }}
        />
      )}
    </SettingRow>
  );
}
