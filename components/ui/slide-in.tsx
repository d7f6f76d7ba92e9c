import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

const SLIDE_DISTANCE = 32;

/** Slides its children into position when it mounts. */
export function SlideIn({
  from,
  style,
  ...viewProps
}: ViewProps & { from: 'top' | 'bottom' }): ReactNode {
  const offset = useSharedValue(from === 'top' ? -SLIDE_DISTANCE : SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS.fast }));
  }, [offset]);
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, motionStyle]} {...viewProps} />;
}
