import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './card';

interface SpeechBubbleProps {
  /** The side on which the mascot stands. */
  tailSide: 'left' | 'right';
  children: ReactNode;
}

export function SpeechBubble({ tailSide, children }: SpeechBubbleProps): ReactNode {
  return <Card style={[styles.bubble, styles[tailSide]]}>{children}</Card>;
}

const styles = StyleSheet.create({
  bubble: { flex: 1, gap: 2, padding: SPACING.md },
  left: { borderBottomLeftRadius: 2 },
  right: { borderBottomRightRadius: 2 },
});
