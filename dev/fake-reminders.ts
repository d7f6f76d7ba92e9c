import type { NotificationPermission, Reminders } from '@/services/reminders';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  shouldFailToSchedule: boolean;
  scheduled: { time: string; shouldSkipToday: boolean } | null;
}

/** Records the schedule in memory and delivers no notification. */
export function createFakeReminders({
  permission = 'granted',
}: { permission?: NotificationPermission } = {}): FakeReminders {
  const reminders: FakeReminders = {
    permission,
    shouldFailToSchedule: false,
    scheduled: null,
    getPermission: async () => reminders.permission,
    requestPermission: async () => reminders.permission,
    async schedule(time, options) {
      reminders.scheduled = null;
      if (reminders.shouldFailToSchedule) {
        throw new Error(`Cannot schedule time "${time}": shouldFailToSchedule is true`);
      }
      reminders.scheduled = { time, shouldSkipToday: options?.shouldSkipToday ?? false };
    },
    async cancel() {
      reminders.scheduled = null;
    },
    async openSystemSettings() {},
  };
  return reminders;
}
