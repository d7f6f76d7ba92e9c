import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';

interface KeyframeViewProps extends ViewProps {
  /** The view must look right without it, which is how Reduce Motion shows it. */
  animation: CSSAnimationProperties | null;
}

/** Plays `animation` on the UI thread, and pauses it while its screen is not focused. */
export function KeyframeView({ animation, style, ...viewProps }: KeyframeViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useIsScreenFocused() ? 'running' : 'paused';
  const isAnimated = animation !== null && !isMotionReduced;
  return (
    <Animated.View
      style={[style, isAnimated && { ...animation, animationPlayState }]}
      {...viewProps}
    />
  );
}
