import { fireEvent, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { performAction } from '@/test/support/render-app';

import { pressButtons } from './learner-actions';

const appStateListeners = new Set<(appState: string) => void>();
const keyboardListeners = new Set<() => void>();
let isKeyboardVisible = false;

function subscribeToKeyboard(listener) {
  keyboardListeners.add(listener);
  return () => keyboardListeners.delete(listener);
}

function useFakeKeyboardState(selector) {
  return useSyncExternalStore(subscribeToKeyboard, () =>
    selector({ isVisible: isKeyboardVisible }),
  );
}

// The libraries' own mocks never emit an event.
beforeEach(() => {
  isKeyboardVisible = false;
  useKeyboardState.mockImplementation(useFakeKeyboardState);
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function changeAppState(appState) {
  return performAction(() => appStateListeners.forEach((listener) => listener(appState)));
}

export function setKeyboardVisible(isVisible) {
  isKeyboardVisible = isVisible;
  return performAction(() => keyboardListeners.forEach((listener) => listener()));
}

/** Android sends Back to the topmost modal window, or else to BackHandler. */
export function pressAndroidBack() {
  const modal = screen.root.findAllByType('Modal').at(-1);
  return performAction(() =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Sends what the platform's time picker sends for `time`, given as HH:mm. */
export async function selectReminderTime(time) {
  const selection = { timestamp: Date.parse(`2027-01-11T${time}Z`), utcOffset: 0 };
  if (Platform.OS === 'android') {
    NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
      action: 'timeSetAction',
      ...selection,
    });
    await pressButtons(/^Reminder time/);
  } else {
    const picker = screen.getByLabelText('Reminder time');
    await performAction(() => fireEvent(picker, 'change', { nativeEvent: selection }));
  }
}

/** Everything that the screen reader has been asked to speak, in order. */
export function getAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const { mock } =
    Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  return mock.calls.map(([message]) => message);
}
