import moment from 'moment';
import { Linking, Platform } from 'react-native';

import { installFakeNotificationModules } from './fake-notification-modules';

const { system, nativeModules } = installFakeNotificationModules();
const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;
const fetchMock = jest.fn();
Object.defineProperty(globalThis, 'fetch', { value: fetchMock });

const { AndroidImportance } = jest.requireActual('expo-notifications');
const { deviceReminders } = jest.requireActual('@/services/device-reminders');

const MONDAY_MORNING = new Date(2027, 0, 11, 9, 0);

/** Expands the pending native requests into their firing times, from today for `dayCount` days. */
function listFiringTimes(dayCount) {
  const days = Array.from({ length: dayCount }, (_, index) => moment().add(index, 'days'));
  return days
    .flatMap((day) =>
      system.requests.flatMap(({ trigger: { type, timestamp, weekday, hour, minute } }) => {
        if (type === 'date') return day.isSame(timestamp, 'day') ? [moment(timestamp)] : [];
        return weekday === day.day() + 1 ? [day.clone().set({ hour, minute })] : [];
      }),
    )
    .filter((firingTime) => firingTime.isAfter())
    .map((firingTime) => firingTime.format('ddd D MMM HH:mm'));
}

function failSecondRequest() {
  scheduleNotificationAsync
    .mockImplementationOnce(scheduleNotificationAsync.getMockImplementation())
    .mockRejectedValueOnce(new Error('Failed to schedule'));
}

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  Object.assign(system, {
    status: 'undetermined',
    promptResult: 'granted',
    channels: {},
    requests: [],
  });
});

describe('permission', () => {
  it('is granted when the learner accepts the prompt', async () => {
    expect(await deviceReminders.requestPermission()).toBe('granted');
  });

  it('is denied when the learner declines the prompt', async () => {
    system.promptResult = 'denied';
    expect(await deviceReminders.requestPermission()).toBe('denied');
  });

  it('is read without a prompt', async () => {
    expect(await deviceReminders.getPermission()).toBe('denied');
    expect(system.status).toBe('undetermined');
  });

  it('is denied after it is revoked in system settings', async () => {
    await deviceReminders.requestPermission();
    system.status = 'denied';
    expect(await deviceReminders.getPermission()).toBe('denied');
  });

  it('opens system settings', async () => {
    await deviceReminders.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  it('fires once a day at the chosen time', async () => {
    await deviceReminders.schedule('19:30');
    expect(listFiringTimes(2)).toEqual(['Mon 11 Jan 19:30', 'Tue 12 Jan 19:30']);
    expect(listFiringTimes(365)).toHaveLength(365);
  });

  it('uses the specified text', async () => {
    await deviceReminders.schedule('19:00');
    expect(system.requests[0].content.body).toBe(
      'Keep your streak going — a 5-minute lesson is waiting.',
    );
  });

  it('skips Monday after the goal is met at 09:00, and fires on each following day', async () => {
    await deviceReminders.schedule('19:00');
    await deviceReminders.schedule('19:00', { shouldSkipToday: true });
    expect(listFiringTimes(9)).toEqual([
      'Tue 12 Jan 19:00',
      'Wed 13 Jan 19:00',
      'Thu 14 Jan 19:00',
      'Fri 15 Jan 19:00',
      'Sat 16 Jan 19:00',
      'Sun 17 Jan 19:00',
      'Mon 18 Jan 19:00',
      'Tue 19 Jan 19:00',
    ]);
  });

  it('fires on all 62 days after a skipped day without another call', async () => {
    await deviceReminders.schedule('19:00', { shouldSkipToday: true });
    expect(new Set(listFiringTimes(63)).size).toBe(62);
  });

  it('keeps only the later of two overlapping calls', async () => {
    await Promise.all([deviceReminders.schedule('19:00'), deviceReminders.schedule('20:15')]);
    expect(listFiringTimes(2)).toEqual(['Mon 11 Jan 20:15', 'Tue 12 Jan 20:15']);
  });

  it('is cleared by an overlapping cancel', async () => {
    await Promise.all([deviceReminders.schedule('19:00'), deviceReminders.cancel()]);
    expect(system.requests).toEqual([]);
  });

  it('rejects and leaves no request when one request fails', async () => {
    await deviceReminders.schedule('08:00');
    failSecondRequest();
    await expect(deviceReminders.schedule('19:00')).rejects.toThrow('Failed to schedule');
    expect(system.requests).toEqual([]);
  });

  it('runs the call that is queued behind a failure', async () => {
    failSecondRequest();
    await Promise.allSettled([
      deviceReminders.schedule('19:00'),
      deviceReminders.schedule('21:00'),
    ]);
    expect(listFiringTimes(1)).toEqual(['Mon 11 Jan 21:00']);
  });
});

it('makes no network call and registers no push token, on import or in use', async () => {
  await deviceReminders.requestPermission();
  await deviceReminders.schedule('19:00');
  await jest.runAllTimersAsync();
  const { ExpoPushTokenManager, NotificationsServerRegistrationModule } = nativeModules;
  expect(fetchMock).not.toHaveBeenCalled();
  expect(ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(NotificationsServerRegistrationModule.setRegistrationInfoAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  describe('notification channel', () => {
    it('is set on every trigger', async () => {
      await deviceReminders.schedule('19:00', { shouldSkipToday: true });
      const channelIds = new Set(system.requests.map(({ trigger }) => trigger.channelId));
      expect([...channelIds]).toEqual(['daily-reminder']);
      expect(system.channels['daily-reminder'].name).toBe('Daily reminder');
    });

    it('counts as a denied permission when the learner blocks it', async () => {
      system.channels['daily-reminder'] = { importance: AndroidImportance.NONE };
      expect(await deviceReminders.requestPermission()).toBe('denied');
    });
  });
}
