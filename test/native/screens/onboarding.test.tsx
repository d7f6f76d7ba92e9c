import { screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/test/support/memory-storage';
import { renderApp } from '@/test/support/render-app';

import { pressButtons, pressByRole } from './learner-actions';
import { selectReminderTime } from './system-events';

it('leads from a fresh install to Home with the chosen goal', async () => {
  await renderApp({ storage: new MemoryStorage() });
  await pressButtons('Continue');
  await pressByRole('radio', 'Keen, 50 XP');
  await pressButtons('Continue', 'Start learning');
  expect(screen.getByLabelText('Daily goal: 0/50 XP')).toBeOnTheScreen();
});

it('requests no permission when the reminder is left off', async () => {
  const { reminders } = await renderApp({ storage: new MemoryStorage() });
  jest.spyOn(reminders, 'requestPermission');
  await pressButtons('Continue', 'Continue', 'Start learning');
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

it('schedules the reminder at the time selected in the system picker', async () => {
  const { reminders } = await renderApp({ storage: new MemoryStorage() });
  await pressButtons('Continue', 'Continue');
  await selectReminderTime('07:30');
  await pressByRole('switch', 'Daily reminder');
  expect(reminders.scheduled).toEqual({ time: '07:30', shouldSkipToday: false });
});
