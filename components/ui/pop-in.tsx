import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { css } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

import { KeyframeView } from './keyframe-view';

const STAGGER_DELAY_MS = 70;

const POP_KEYFRAMES = css.keyframes({
  '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
  '55%': { opacity: 1, transform: [{ scale: 1.15 }] },
  '100%': { opacity: 1, transform: [{ scale: 1 }] },
});

interface PopInProps extends ViewProps {
  /** Delays the animation, so that siblings appear one after another. */
  staggerIndex?: number;
}

/** Scales its children up, with an overshoot, when it mounts. A new `key` plays it again. */
export function PopIn({ staggerIndex = 0, ...viewProps }: PopInProps): ReactNode {
  return (
    <KeyframeView
      animation={{
        animationName: POP_KEYFRAMES,
        animationDuration: DURATION_MS.slow,
        animationDelay: staggerIndex * STAGGER_DELAY_MS,
        animationTimingFunction: 'ease-out',
        animationFillMode: 'backwards',
      }}
      {...viewProps}
    />
  );
}
