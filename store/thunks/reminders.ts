import type { Reminders } from '@/services/reminders';
import type { AppThunk } from '@/store/create-store';
import { reminderFailed } from '@/store/events';
import { selectTodayActivity } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';

/** Asks for permission and turns the setting on; `syncReminder` then schedules it. */
export function enableReminder(reminders: Reminders): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const permission = await reminders.requestPermission().catch(() => 'denied');
    dispatch(
      permission === 'granted'
        ? settingsChanged({ reminderOn: true, hasUnseenReminderFailure: false })
        : reminderFailed(),
    );
  };
}

/** Makes the system's schedule match the settings and today's goal. */
export function syncReminder(reminders: Reminders): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const permission = await reminders.getPermission().catch(() => 'denied');
      // Read after the await, so that overlapping calls all apply the latest settings.
      const { reminderOn, reminderTime } = getState().settings;
      if (!reminderOn) {
        await reminders.cancel();
      } else if (permission === 'granted') {
        const shouldSkipToday = selectTodayActivity(getState()).isGoalMet;
        await reminders.schedule(reminderTime, { shouldSkipToday });
      } else {
        dispatch(reminderFailed());
      }
    } catch {
      // A failed cancel is repeated at the next sync and needs nothing from the learner.
      if (getState().settings.reminderOn) dispatch(reminderFailed());
    }
  };
}
