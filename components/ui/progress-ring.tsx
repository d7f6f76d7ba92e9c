import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useAnimatedNumber } from '@/hooks/use-animated-number';
import { useTheme } from '@/hooks/use-theme';

import { getProgressAccessibilityProps } from './progress-accessibility';

const RING_SIZE = 100;
const STROKE_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  children: ReactNode;
}

export function ProgressRing({ label, fraction, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedNumber(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
