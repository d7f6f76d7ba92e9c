import type { AccessibilityProps } from 'react-native';

/** `fraction` is from 0 to 1. */
export function getProgressAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
