import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each VoiceOver announcement cuts off the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` when it appears, and when it or `repeatKey` changes. */
export function useAnnouncement(message: string | null, repeatKey?: object): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message, repeatKey]);
}
