import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SectionHeader } from '@/components/ui/section-header';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { TileRow } from '@/components/ui/tile-row';
import type { PixelIconName } from '@/constants/pixel-icons';
import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { loadExamplePrograms } from '@/services/curriculum';
import type { Program } from '@/types/learner';

const MIN_TILE_WIDTH = 130;

/** Keyed by example id. */
const SUGGESTION_ICONS: Partial<Record<string, PixelIconName>> = {
  'colour-spiral': 'turtle',
  'dice-roller': 'dice',
  'sales-chart': 'briefcase',
  'secret-message': 'chest',
};

/** Programs to start from, shown below an empty editor. */
export function SuggestedExamples({
  onSelect,
}: {
  onSelect: (program: Program) => void;
}): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {isShortWindow ? (
        <SectionHeader title="Or start from an example" />
      ) : (
        <Row gap="sm">
          <Mascot pose="idle" size={96} />
          <SpeechBubble tailSide="left">
            <AppText role="heading" variant="strong">
              Need an idea?
            </AppText>
            <AppText variant="bodySmall">Run one of these, then make it your own.</AppText>
          </SpeechBubble>
        </Row>
      )}
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        {loadExamplePrograms().map((example) => {
          const icon = SUGGESTION_ICONS[example.id];
          return (
            icon && (
              <BevelPressable
                key={example.id}
                aria-label={`Start from ${example.title}. ${example.summary}`}
                onPress={() => onSelect(example)}
                style={styles.tile}
                faceStyle={styles.tileFace}
              >
                <PixelIcon name={icon} size={isShortWindow ? 36 : 48} />
                <AppText variant="captionStrong" isScaleCapped style={styles.tileTitle}>
                  {example.title}
                </AppText>
              </BevelPressable>
            )
          );
        })}
      </TileRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  tile: { flexGrow: 1 },
  tileFace: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  tileTitle: { flex: 1 },
});
