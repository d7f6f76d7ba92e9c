import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

import {
  openFirstExercise,
  openSettings,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';
import { changeAppState, selectReminderTime } from './system-events';

let reminders;
let pythonRunner;
let storage;

function toggleReminder() {
  return pressByRole('switch', 'Daily reminder');
}

function expectReminderRefused() {
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Allow notifications in system settings.')).toBeOnTheScreen();
  expect(reminders.scheduled).toBeNull();
}

beforeEach(async () => {
  ({ reminders, pythonRunner, storage } = await renderApp());
  await openSettings();
});

it('offers the system settings after a denial', async () => {
  reminders.permission = 'denied';
  jest.spyOn(reminders, 'openSystemSettings');
  await toggleReminder();
  await pressButtons('Open settings');
  expect(reminders.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('treats a failed schedule as a denial', async () => {
  reminders.shouldFailToSchedule = true;
  await toggleReminder();
  expectReminderRefused();
});

describe('an enabled reminder', () => {
  beforeEach(toggleReminder);

  it('follows a new time', async () => {
    await selectReminderTime('06:15');
    expect(reminders.scheduled).toEqual({ time: '06:15', shouldSkipToday: false });
  });

  it('is cancelled by the toggle', async () => {
    await toggleReminder();
    expect(reminders.scheduled).toBeNull();
  });

  it('is cancelled by Delete all data', async () => {
    await pressButtons('Delete all data', 'Delete everything');
    expect(reminders.scheduled).toBeNull();
  });

  it('turns off when the permission is revoked in the background', async () => {
    await changeAppState('background');
    reminders.permission = 'denied';
    await changeAppState('active');
    expectReminderRefused();
  });

  describe('whose permission is revoked while the app is closed', () => {
    const MESSAGE_PATTERN = /^Your daily reminder is off/;

    async function restartApp() {
      screen.unmount();
      await renderApp({ reminders, storage });
    }

    beforeEach(async () => {
      reminders.permission = 'denied';
      await restartApp();
    });

    it('is still reported on Home after another restart', async () => {
      await restartApp();
      expect(screen.getByText(MESSAGE_PATTERN)).toBeOnTheScreen();
    });

    it('is not reported again after OK', async () => {
      await pressButtons('OK');
      await restartApp();
      expect(screen.queryByText(MESSAGE_PATTERN)).not.toBeOnTheScreen();
    });
  });

  it('skips only the day on which the goal is met', async () => {
    pythonRunner.enqueueRuns({ stdout: 'Hello Python\n' });
    await pressByRole('radio', '10 XP');
    await pressButtons('Back');
    await openTab('Home');
    await openFirstExercise();
    await pressButtons('Check');
    expect(reminders.scheduled).toEqual({ time: '19:00', shouldSkipToday: true });
    jest.setSystemTime(new Date(2027, 0, 12, 9, 0));
    await changeAppState('active');
    expect(reminders.scheduled).toEqual({ time: '19:00', shouldSkipToday: false });
  });
});
