import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { installFakeNotificationModules } from '@/test/native/reminders/fake-notification-modules';
import { advanceTime } from '@/test/support/render-app';

import { pressButtons, pressByRole } from './learner-actions';

jest.mock('expo-splash-screen');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// Metro turns each asset into a module id.
jest.mock('@/generated/runtime/worker.bin', () => 1);
jest.mock('@/generated/runtime/interpreter.bin', () => 2);
jest.mock('@/generated/runtime/stdlib.zip', () => 3);
// A read that never ends keeps the interpreter starting, and so its WebView mounted.
jest.mock('@/services/python/read-device-asset', () => ({
  readDeviceAsset: () => new Promise(() => {}),
}));

it('registers an app that runs on the device services', async () => {
  const { system } = installFakeNotificationModules();
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime();
  await pressButtons('Continue', 'Continue');
  await pressByRole('switch', 'Daily reminder');
  await pressButtons('Start learning');

  expect(screen.getByText('Start Python Basics')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.UNSAFE_getAllByType('WebView')).toHaveLength(1);
  expect(system.requests).toHaveLength(7);
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^snakelet:v1:settings/),
  );
});
