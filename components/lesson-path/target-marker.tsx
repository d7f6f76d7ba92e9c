import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { MARKER_FRACTION } from '@/domain/lesson-path/cursor-keyframes';
import { useTheme } from '@/hooks/use-theme';

import { useLessonPath } from './lesson-path-context';

/** The fraction of the target's segment at which the cursor starts to cover the marker. */
const CONTACT_FRACTION = 0.22;
const PARTICLE_ANGLES = range(20, 360, 40);
const PARTICLE_RADIUS = 72;

/** Shrinks its marker and emits particles as the cursor arrives. */
export function TargetMarker({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { position, targetIndex } = useLessonPath().cursor;
  const contactRange = [targetIndex + CONTACT_FRACTION, targetIndex + MARKER_FRACTION];

  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(position.get(), contactRange, [1, 0], 'clamp') }],
  }));
  const particlesStyle = useAnimatedStyle(() => {
    const progress = interpolate(position.get(), contactRange, [0, 1], 'clamp');
    return {
      opacity: interpolate(progress, [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
      transform: [{ scale: 0.4 + 0.8 * progress }],
    };
  });

  return (
    <>
      <Animated.View style={[styles.particle, particlesStyle]}>
        {PARTICLE_ANGLES.map((angle, index) => (
          <View
            key={angle}
            style={[
              styles.particle,
              {
                backgroundColor: index % 2 === 0 ? colors.flame : colors.rewardBevel,
                transform: [{ rotate: `${angle}deg` }, { translateY: PARTICLE_RADIUS }],
              },
            ]}
          />
        ))}
      </Animated.View>
      <Animated.View style={markerStyle}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ particle: { position: 'absolute', width: 9, height: 9 } });
