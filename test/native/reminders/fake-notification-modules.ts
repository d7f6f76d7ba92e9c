import { Platform } from 'react-native';

// jest-expo simulates Expo Go, where the library skips its push token code on Android.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/**
 * Replaces the native modules under expo-notifications, so that the library's own JavaScript,
 * including its trigger validation, runs in the test. Call it before the library is imported.
 */
export function installFakeNotificationModules() {
  const system = { status: 'undetermined', promptResult: 'granted', channels: {}, requests: [] };
  const nativeModules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: jest.fn(async () => ({ status: system.status })),
      requestPermissionsAsync: jest.fn(async () => {
        const canPrompt = Platform.OS === 'ios' || Object.keys(system.channels).length > 0;
        if (canPrompt && system.status === 'undetermined') system.status = system.promptResult;
        return { status: system.status };
      }),
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (id) => system.channels[id] ?? null,
      // Android keeps the importance of an existing channel.
      setNotificationChannelAsync: async (id, channel) => (system.channels[id] ??= channel),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
        system.requests.push({ content, trigger });
        return identifier;
      }),
      cancelAllScheduledNotificationsAsync: async () => {
        system.requests = [];
      },
    },
    ExpoPushTokenManager: { addListener: jest.fn(), getDevicePushTokenAsync: jest.fn() },
    NotificationsServerRegistrationModule: {
      getRegistrationInfoAsync: async () => null,
      setRegistrationInfoAsync: jest.fn(),
    },
  };

  const modulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = modulesCore;
  jest
    .spyOn(modulesCore, 'requireNativeModule')
    .mockImplementation((name) => nativeModules[name] ?? requireNativeModule(name));
  return { system, nativeModules };
}
