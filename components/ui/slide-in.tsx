import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { css } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

import { KeyframeView } from './keyframe-view';

const SLIDE_DISTANCE = 32;

const KEYFRAMES = {
  top: css.keyframes({
    from: { transform: [{ translateY: -SLIDE_DISTANCE }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  bottom: css.keyframes({
    from: { transform: [{ translateY: SLIDE_DISTANCE }] },
    to: { transform: [{ translateY: 0 }] },
  }),
};

/** Slides its children into position when it mounts. */
export function SlideIn({
  from,
  ...viewProps
}: ViewProps & { from: keyof typeof KEYFRAMES }): ReactNode {
  return (
    <KeyframeView
      animation={{ animationName: KEYFRAMES[from], animationDuration: DURATION_MS.fast }}
      {...viewProps}
    />
  );
}
