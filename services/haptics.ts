import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

// A device without a vibration motor can reject these calls, which needs no handling.

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

export function playAnswerHaptic(isCorrect: boolean): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isCorrect ? Success : Failure).catch(noop);
}
