import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { KeyframeView } from './keyframe-view';

const POSE_IMAGES = {
  idle: require('@/assets/images/mascot-idle.png'),
  happy: require('@/assets/images/mascot-happy.png'),
  thinking: require('@/assets/images/mascot-thinking.png'),
  coding: require('@/assets/images/mascot-coding.png'),
  sleeping: require('@/assets/images/mascot-sleeping.png'),
  worried: require('@/assets/images/mascot-worried.png'),
};

const IDLE_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    to: { transform: [{ scaleX: 1.015 }, { scaleY: 0.965 }] },
  }),
  animationDuration: 1_300,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const HOP_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    '0%': { transform: [{ translateY: '0%' }, { scaleY: 1 }] },
    '20%': { transform: [{ translateY: '0%' }, { scaleY: 0.88 }] },
    '55%': { transform: [{ translateY: '-12%' }, { scaleY: 1.04 }] },
    '85%': { transform: [{ translateY: '0%' }, { scaleY: 0.95 }] },
    '100%': { transform: [{ translateY: '0%' }, { scaleY: 1 }] },
  }),
  animationDuration: 520,
  animationIterationCount: 2,
  animationTimingFunction: 'ease-in-out',
};

export type MascotPose = keyof typeof POSE_IMAGES;

interface MascotProps {
  pose: MascotPose;
  /** Multiples of the 48-pixel sprite, which keep its pixels square. */
  size: 48 | 96 | 144 | 192;
}

/** Idles in every pose, and hops twice when `pose` becomes `happy`. */
export function Mascot({ pose, size }: MascotProps): ReactNode {
  const frameStyle = [styles.frame, { width: size, height: size }];
  return (
    <KeyframeView
      aria-hidden
      animation={pose === 'happy' ? HOP_ANIMATION : null}
      style={frameStyle}
    >
      <KeyframeView animation={IDLE_ANIMATION} style={frameStyle}>
        <Image source={POSE_IMAGES[pose]} fadeDuration={0} style={{ width: size, height: size }} />
      </KeyframeView>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({ frame: { transformOrigin: 'bottom', pointerEvents: 'none' } });
