import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const EXPECTED_CALLS = {
  ios: { selectionCalls: [[]], androidCalls: [] },
  android: { selectionCalls: [], androidCalls: [['clock-tick']] },
};

it('plays the system’s own tick for a selection', () => {
  playSelectionHaptic();
  expect({
    selectionCalls: selectionAsync.mock.calls,
    androidCalls: performAndroidHapticsAsync.mock.calls,
  }).toEqual(EXPECTED_CALLS[Platform.OS]);
});
