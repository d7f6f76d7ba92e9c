import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';
import { addSampleAnswers } from '@/dev/sample-practice';
import { installFakeNotificationModules } from '@/test/native/reminders/fake-notification-modules';
import { advanceTime } from '@/test/support/render-app';

import { pressButtons, pressByRole } from './learner-actions';

jest.mock('expo-splash-screen');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// Metro turns each asset into a module id.
jest.mock('@/generated/runtime/worker.bin', () => 1);
jest.mock('@/generated/runtime/interpreter.bin', () => 2);
jest.mock('@/generated/runtime/stdlib.zip', () => 3);
jest.mock('@/generated/runtime/bootstrap.zip', () => 4);
// A read that never ends keeps the interpreter starting, and so its WebView mounted.
jest.mock('@/services/python/read-device-asset', () => ({
  readDeviceAsset: () => new Promise(() => {}),
}));

// Jest calls a factory when the module is first required, as Metro does.
const mockLoadedFileNames = [];
jest.mock('@/generated/content/drills.json', () => mockLoadedFileNames.push('drills'));
jest.mock('@/generated/content/challenges.json', () => mockLoadedFileNames.push('challenges'));
jest.mock('@/generated/content/challenge-summaries.json', () =>
  mockLoadedFileNames.push('challenge-summaries'),
);
jest.mock('@/generated/content/search.json', () => mockLoadedFileNames.push('search'));

const { system } = installFakeNotificationModules();
let RootComponent;

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  await AsyncStorage.clear();
  render(<RootComponent />);
  await advanceTime();
});

it('opens onboarding on a fresh install', () => {
  expect(screen.getByText('Learn Python from zero')).toBeOnTheScreen();
});

it('hides the splash screen', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('starts Python in one WebView', () => {
  expect(screen.UNSAFE_getAllByType('WebView')).toHaveLength(1);
});

it('schedules the reminder with the system', async () => {
  await pressButtons('Continue', 'Continue');
  await pressByRole('switch', 'Daily reminder');
  expect(system.requests).toHaveLength(7);
});

it('stores the settings in AsyncStorage', async () => {
  await pressButtons('Continue', 'Continue', 'Start learning');
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^snakelet:v1:settings/),
  );
});

it('shows Home without loading a drill item or a challenge', async () => {
  screen.unmount();
  const now = new Date().toISOString();
  await replaceStoredLearner(AsyncStorage, addSampleAnswers(createSampleLearner(1, now), now));
  render(<RootComponent />);
  await advanceTime();

  expect(screen.getByLabelText('Mistakes, 6 to fix')).toBeOnTheScreen();
  expect(mockLoadedFileNames).toEqual([]);
});
