import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { MAX_CONTENT_WIDTH, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { describeDiagram } from '@/domain/diagram/describe-diagram';
import { calculateScale, layOutDiagram } from '@/domain/diagram/diagram-layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Diagram } from '@/types/diagram';

import { BoxView, ConnectorLayer, LabelText } from './shape-views';

/** Scales the diagram to the card. With large system text it grows and scrolls sideways. */
export function DiagramCard({ diagram }: { diagram: Diagram }): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [cardWidth, onLayout] = useLayoutSize(
    'width',
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
  );
  const { shapes, width, height } = layOutDiagram(diagram);
  const scale = calculateScale(width, cardWidth - 2 * (OUTLINE_WIDTH + SPACING.sm), fontScale);
  const connectors = shapes.filter((shape) => shape.kind === 'connector');
  return (
    <Card isFlush onLayout={onLayout}>
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="always"
        tabIndex={0}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
      >
        <View
          accessible
          role="img"
          aria-label={describeDiagram(diagram)}
          style={{ width: Math.floor(width * scale), height: height * scale }}
        >
          {shapes.map((shape, index) => {
            if (shape.kind === 'box') return <BoxView key={index} box={shape} scale={scale} />;
            return shape.kind === 'label' && <LabelText key={index} label={shape} scale={scale} />;
          })}
          {connectors.length > 0 && <ConnectorLayer connectors={connectors} scale={scale} />}
        </View>
      </ScrollView>
      {diagram.caption !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.caption}>
          {diagram.caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  caption: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
