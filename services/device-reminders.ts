import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { planReminders, type ReminderTrigger } from '@/domain/reminders/reminder-plan';

import type { NotificationPermission, Reminders } from './reminders';

const CHANNEL_ID = 'daily-reminder';

const CONTENT: Notifications.NotificationContentInput = {
  body: 'Keep your streak going — a 5-minute lesson is waiting.',
  sound: true,
};

// Without a handler, a reminder that fires while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let queueTail: Promise<void> = Promise.resolve();

/** Serialises updates: each takes several native calls, and interleaving would merge schedules. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  queueTail = queueTail.then(update, update);
  return queueTail;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android 13 and later, `status` reflects the app's notification switch; `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the permission prompt only after a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

function toTriggerInput(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.kind === 'once') {
    return { type: DATE, date: new Date(trigger.at), channelId: CHANNEL_ID };
  }
  const { weekday, hour, minute } = trigger;
  return { type: WEEKLY, weekday, hour, minute, channelId: CHANNEL_ID };
}

async function replaceSchedule(time: string, shouldSkipToday: boolean): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  try {
    for (const trigger of planReminders(time, new Date().toISOString(), shouldSkipToday)) {
      await Notifications.scheduleNotificationAsync({
        content: CONTENT,
        trigger: toTriggerInput(trigger),
      });
    }
  } catch (error) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    throw error;
  }
}

export const deviceReminders: Reminders = {
  getPermission,
  requestPermission,
  schedule: (time, options) =>
    enqueueUpdate(() => replaceSchedule(time, options?.shouldSkipToday ?? false)),
  cancel: () => enqueueUpdate(Notifications.cancelAllScheduledNotificationsAsync),
  openSystemSettings: () => Linking.openSettings(),
};
