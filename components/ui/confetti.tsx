import once from 'lodash/once';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { ACCENT_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/theme';

import { KeyframeView } from './keyframe-view';

const PARTICLE_COUNT = 30;
const PARTICLE_DELAY_MS = 10;
const BURST_DURATION_MS = 1_100;
const RING_COUNT = 5;
const INNER_RING_RADIUS = 90;
const RING_SPACING = 22;
const FALL_DISTANCE = 48;
const PARTICLE_COLORS = Object.values(ACCENT_COLORS);
/** Successive multiples of this angle spread evenly without forming spokes. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function createParticleAnimation(index: number): CSSAnimationProperties {
  const distance = INNER_RING_RADIUS + (index % RING_COUNT) * RING_SPACING;
  const translateX = Math.cos(index * GOLDEN_ANGLE) * distance;
  const translateY = Math.sin(index * GOLDEN_ANGLE) * distance;
  return {
    animationName: css.keyframes({
      '0%': {
        opacity: 1,
        transform: [{ translateX: 0 }, { translateY: 0 }],
        animationTimingFunction: 'ease-out',
      },
      '45%': {
        opacity: 1,
        transform: [{ translateX }, { translateY }],
        animationTimingFunction: 'ease-in',
      },
      '100%': {
        opacity: 0,
        transform: [{ translateX }, { translateY: translateY + FALL_DISTANCE }],
      },
    }),
    animationDuration: BURST_DURATION_MS,
    animationDelay: DURATION_MS.fast + index * PARTICLE_DELAY_MS,
  };
}

const getParticleAnimations = once(() => times(PARTICLE_COUNT, createParticleAnimation));

/** One burst of square pixels from the centre of the parent. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      {getParticleAnimations().map((animation, index) => (
        <KeyframeView
          key={index}
          animation={animation}
          style={[
            styles.particle,
            { backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 9, height: 9, opacity: 0 },
});
