/** @jest-environment ./test/support/time-zone-environment.js */
import { createFakeReminders } from '@/dev/fake-reminders';
import { allDataDeleted } from '@/store/events';
import { settingsChanged } from '@/store/slices/settings';
import { enableReminder, syncReminder } from '@/store/thunks/reminders';

import { advanceClock, createTestStore, earnXp, setUpClock } from './store-driver';

setUpClock();

const FAILED_STATE = { settings: { reminderOn: false }, deviceStatus: { hasReminderFailed: true } };

let store;
let reminders;
beforeEach(() => {
  store = createTestStore();
  reminders = createFakeReminders();
});

async function enableAndSync() {
  await store.dispatch(enableReminder(reminders));
  await store.dispatch(syncReminder(reminders));
}

describe('turning the reminder on', () => {
  it('schedules it at the chosen time', async () => {
    store.dispatch(settingsChanged({ reminderTime: '07:30' }));
    await enableAndSync();
    expect(reminders.scheduled).toEqual({ time: '07:30', shouldSkipToday: false });
  });

  it.each([
    ['permission is denied', { permission: 'denied' }],
    [
      'the permission request rejects',
      { requestPermission: () => Promise.reject(new Error('Unavailable')) },
    ],
    ['scheduling rejects', { shouldFailToSchedule: true }],
  ])('fails when %s', async (_name, faults) => {
    Object.assign(reminders, faults);
    await enableAndSync();
    expect(store.getState()).toMatchObject(FAILED_STATE);
    expect(reminders.scheduled).toBeNull();
  });

  it('clears an earlier failure', async () => {
    reminders.permission = 'denied';
    await enableAndSync();
    reminders.permission = 'granted';
    await enableAndSync();
    expect(store.getState().deviceStatus.hasReminderFailed).toBe(false);
  });
});

describe('a scheduled reminder', () => {
  beforeEach(enableAndSync);

  it('turns off when permission is revoked later', async () => {
    reminders.permission = 'denied';
    await store.dispatch(syncReminder(reminders));
    expect(store.getState()).toMatchObject(FAILED_STATE);
  });

  it('withdraws the message about a revoked permission when it is turned on again', async () => {
    reminders.permission = 'denied';
    await store.dispatch(syncReminder(reminders));
    reminders.permission = 'granted';
    await enableAndSync();
    expect(store.getState().settings.hasUnseenReminderFailure).toBe(false);
  });

  it('skips today once the goal is met', async () => {
    earnXp(store, 20);
    await store.dispatch(syncReminder(reminders));
    expect(reminders.scheduled).toEqual({ time: '19:00', shouldSkipToday: true });
  });

  it('does not skip the day after the goal was met', async () => {
    earnXp(store, 20);
    advanceClock(store, '2027-01-12T00:00');
    await store.dispatch(syncReminder(reminders));
    expect(reminders.scheduled.shouldSkipToday).toBe(false);
  });

  it('is cancelled by deleting all data', async () => {
    store.dispatch(allDataDeleted());
    await store.dispatch(syncReminder(reminders));
    expect(reminders.scheduled).toBeNull();
  });

  it('is cancelled even when the permission cannot be read', async () => {
    reminders.getPermission = () => Promise.reject(new Error('Unavailable'));
    store.dispatch(settingsChanged({ reminderOn: false }));
    await store.dispatch(syncReminder(reminders));
    expect(reminders.scheduled).toBeNull();
  });

  it('is cancelled by a sync that started before it was turned off', async () => {
    const pendingSync = store.dispatch(syncReminder(reminders));
    store.dispatch(settingsChanged({ reminderOn: false }));
    await pendingSync;
    expect(reminders.scheduled).toBeNull();
  });
});
