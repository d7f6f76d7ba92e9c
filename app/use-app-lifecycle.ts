import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { flushRequested } from '@/store/persistence/persistence-middleware';
import { selectSettings, selectTodayActivity } from '@/store/selectors';
import { refreshClock } from '@/store/thunks/clock';
import { syncReminder } from '@/store/thunks/reminders';

/** Keeps the clock, the reminder schedule and storage current as the app opens and closes. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const { reminderOn, reminderTime } = useAppSelector(selectSettings);
  const isGoalMet = useAppSelector((state) => selectTodayActivity(state).isGoalMet);

  useEffect(() => {
    dispatch(syncReminder(reminders));
  }, [dispatch, reminders, reminderOn, reminderTime, isGoalMet]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(refreshClock());
        dispatch(syncReminder(reminders));
      } else {
        dispatch(flushRequested());
      }
    });
    return () => subscription.remove();
  }, [dispatch, reminders]);
}
