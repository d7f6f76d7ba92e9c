import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { useAnimatedNumber } from '@/hooks/use-animated-number';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Row } from './layout';
import { getProgressAccessibilityProps } from './progress-accessibility';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Where the fill animation starts. */
  initialFraction?: number;
  accentColor?: string;
  /** Shown after the bar. */
  valueText?: string;
}

export function ProgressBar({
  label,
  fraction,
  initialFraction = 0,
  accentColor,
  valueText,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = useAnimatedNumber(fraction * 100, initialFraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <Row>
      <View {...getProgressAccessibilityProps(label, fraction)} style={styles.track}>
        <Animated.View
          style={[styles.fill, accentColor ? { backgroundColor: accentColor } : null, fillStyle]}
        />
      </View>
      {valueText !== undefined && (
        <AppText variant="captionStrong" color="textSecondary" isScaleCapped style={styles.value}>
          {valueText}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.success },
  value: { minWidth: 38, textAlign: 'right' },
}));
