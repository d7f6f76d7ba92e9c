import range from 'lodash/range';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ACCENT_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/theme';

const PARTICLE_COUNT = 36;
const PARTICLE_DELAY_MS = 18;
const RING_COUNT = 5;
const INNER_RING_RADIUS = 110;
const RING_SPACING = 22;
const PARTICLE_COLORS = Object.values(ACCENT_COLORS);
/** Successive multiples of this angle spread evenly without forming spokes. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** One burst of square pixels from the centre of the parent. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} />
      ))}
    </View>
  );
}

function Particle({ index }: { index: number }): ReactNode {
  const progress = useSharedValue(0);
  const distance = INNER_RING_RADIUS + (index % RING_COUNT) * RING_SPACING;
  const offsetX = Math.cos(index * GOLDEN_ANGLE) * distance;
  const offsetY = Math.sin(index * GOLDEN_ANGLE) * distance;

  useEffect(() => {
    const timing = withTiming(1, { duration: DURATION_MS.slow, easing: Easing.out(Easing.quad) });
    progress.set(withDelay(DURATION_MS.medium + index * PARTICLE_DELAY_MS, timing));
  }, [index, progress]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ translateX: offsetX * progress.get() }, { translateY: offsetY * progress.get() }],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 9, height: 9 },
});
