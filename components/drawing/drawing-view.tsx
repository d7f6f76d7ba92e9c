import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import type { Bounds } from '@/domain/drawing/bounds';
import { describeFrame } from '@/domain/drawing/describe-frame';
import { DEFAULT_BACKGROUND } from '@/domain/drawing/scene';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Size } from '@/types/geometry';

import { FrameView } from './frame-view';
import { useDrawingFrame, type DrawingPlayback } from './use-drawing-frame';
import type { Zoom } from './use-zoom';

interface DrawingViewProps extends DrawingPlayback {
  /** The region to show. Defaults to the drawing's own. */
  bounds?: Bounds;
  zoom?: Pick<Zoom, 'camera' | 'style'>;
}

/** A turtle drawing, fitted to the free space. */
export function DrawingView({ bounds, zoom, ...playback }: DrawingViewProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const result = useDrawingFrame(playback);
  return (
    <View
      accessible
      role="img"
      aria-label={result?.isComplete ? describeFrame(result.frame) : 'The turtle is drawing.'}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.canvas, { backgroundColor: result?.frame.background ?? DEFAULT_BACKGROUND }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, zoom?.style]}>
        {result && size.width > 0 && (
          <FrameView
            frame={result.frame}
            bounds={bounds ?? playback.drawing.bounds}
            size={size}
            camera={zoom?.camera}
          />
        )}
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.md },
  outline: {
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
}));
