import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

// A device without a vibration motor can reject these calls, which needs no handling.

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    // There selectionAsync runs the motor for 50 ms, whatever the touch feedback setting.
    Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick).catch(noop);
  } else {
    Haptics.selectionAsync().catch(noop);
  }
}

export function playAnswerHaptic(isCorrect: boolean): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isCorrect ? Success : Failure).catch(noop);
}
