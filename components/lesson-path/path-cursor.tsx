import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  css,
  interpolate,
  useAnimatedStyle,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { KeyframeView } from '@/components/ui/keyframe-view';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { MARKER_FRACTION } from '@/domain/lesson-path/cursor-keyframes';

import { CURSOR_SIZE } from './dimensions';
import { useLessonPath } from './lesson-path-context';

const CURSOR_IMAGE = require('@/assets/images/mascot-head.png');

const IDLE_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    '0%': { transform: [{ rotate: '0deg' }] },
    '25%': { transform: [{ rotate: '-4deg' }] },
    '75%': { transform: [{ rotate: '4deg' }] },
    '100%': { transform: [{ rotate: '0deg' }] },
  }),
  animationDuration: 3_600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The mascot's head, at the end of the filled path. It grows as it reaches the target's marker. */
export function PathCursor({ hasAward }: { hasAward: boolean }): ReactNode {
  const { rowIndex, targetIndex, position, keyframes } = useLessonPath().cursor;

  const movementStyle = useAnimatedStyle(() => {
    const frames = keyframes.get();
    const getOffset = (axis: 'xValues' | 'yValues'): number =>
      frames
        ? interpolate(position.get(), frames.positions, frames[axis], 'clamp') -
          interpolate(rowIndex + MARKER_FRACTION, frames.positions, frames[axis], 'clamp')
        : 0;
    const targetFraction = position.get() - targetIndex;
    return {
      transform: [
        { translateX: getOffset('xValues') },
        { translateY: getOffset('yValues') },
        { scale: interpolate(targetFraction, [0.1, 0.38, MARKER_FRACTION], [1, 1.22, 1], 'clamp') },
      ],
    };
  });

  return (
    <Animated.View testID="path-cursor" style={[styles.cursor, movementStyle]}>
      <KeyframeView animation={rowIndex === targetIndex ? IDLE_ANIMATION : null}>
        <Image source={CURSOR_IMAGE} fadeDuration={0} style={CURSOR_SIZE} />
        {hasAward && (
          <View style={styles.award}>
            <PixelIcon name="crown" size={48} />
          </View>
        )}
      </KeyframeView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', ...CURSOR_SIZE },
  award: { position: 'absolute', top: -32, alignSelf: 'center' },
});
