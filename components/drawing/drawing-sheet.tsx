import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { Chip, IconButton } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';

import { DrawingView } from './drawing-view';
import type { AnimationControls } from './use-animation-controls';
import { MAX_ZOOM, useZoom } from './use-zoom';

const ZOOM_STEP = 2;

interface DrawingSheetProps {
  controls: AnimationControls;
  isVisible: boolean;
  onClose: () => void;
}

/** The drawing at the full height of the screen, with zoom. */
export function DrawingSheet({ controls, isVisible, onClose }: DrawingSheetProps): ReactNode {
  return (
    <Sheet hasList title="Your drawing" isVisible={isVisible} onClose={onClose}>
      <ZoomableDrawing {...controls} />
    </Sheet>
  );
}

function ZoomableDrawing({ playback, viewKey, action }: AnimationControls): ReactNode {
  const { camera, style, gesture, onLayout, multiplyZoom } = useZoom();
  return (
    <Column isFlexible style={styles.content}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.canvas}>
          <DrawingView key={viewKey} {...playback} zoom={{ camera, style }} />
        </View>
      </GestureDetector>
      <Row gap="xs" isJustified shouldWrap>
        <Row gap="none">
          <IconButton
            label="Zoom out"
            icon="remove"
            isDisabled={camera.zoom === 1}
            onPress={() => multiplyZoom(1 / ZOOM_STEP)}
          />
          <AppText variant="captionStrong" isCentered isScaleCapped style={styles.zoomLevel}>
            {`${Math.round(camera.zoom * 100)}%`}
          </AppText>
          <IconButton
            label="Zoom in"
            icon="add"
            isDisabled={camera.zoom === MAX_ZOOM}
            onPress={() => multiplyZoom(ZOOM_STEP)}
          />
        </Row>
        {action && <Chip {...action} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  canvas: { flex: 1 },
  zoomLevel: { minWidth: 60 },
});
