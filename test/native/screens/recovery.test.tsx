import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { MemoryStorage } from '@/test/support/memory-storage';
import { createLearnerStorage, renderApp } from '@/test/support/render-app';

import { openFirstExercise, pressButtons } from './learner-actions';
import { changeAppState, getAnnouncements } from './system-events';

jest.mock('expo-splash-screen');

function FailingCodeInput() {
  throw new Error('Simulated render error');
}

it('recovers from a render error with the progress intact', async () => {
  await renderApp({ CodeInput: FailingCodeInput });
  await openFirstExercise();
  // React logs each error that a boundary catches.
  console.error.mockClear();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButtons('Try again');
  expect(screen.getByLabelText('Daily goal: 5/20 XP')).toBeOnTheScreen();
});

describe('when storage cannot be opened', () => {
  beforeEach(async () => {
    const storage = await createLearnerStorage(1);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp({ storage });
  });

  it('replaces the splash screen with a message', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
  });

  it('loads the data on "Try again"', async () => {
    await pressButtons('Try again');
    expect(screen.getByLabelText('Streak 1')).toBeOnTheScreen();
  });
});

it('asks for an update and writes nothing when the data has a newer format', async () => {
  const storage = new MemoryStorage({ 'snakelet:v2:settings': '{}' });
  await renderApp({ storage });
  await changeAppState('background');
  expect(screen.getByText('Please update Snakelet')).toBeOnTheScreen();
  expect(storage.changedKeys).toEqual([]);
});

it('announces full storage, and clears the message once Retry succeeds', async () => {
  const { storage } = await renderApp();
  storage.capacityBytes = storage.usedBytes;
  await pressButtons('Start Python Basics');
  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Storage is full/));
  storage.capacityBytes = Infinity;
  await pressButtons('Retry');
  expect(screen.queryByText(/^Storage is full/)).not.toBeOnTheScreen();
});
