import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { WrappedCode } from '@/components/code/wrapped-code';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Row } from '@/components/ui/layout';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { listGapTileIndexes } from '@/domain/quiz/selection';
import { announceMessage } from '@/hooks/use-announcement';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles } from '@/hooks/use-theme';
import type { FillGapsQuiz } from '@/types/content';

import type { QuestionProps } from './question-props';

/** Only large text makes the tiles this tall. */
const MAX_TRAY_HEIGHT_RATIO = 0.3;

type GapTilesProps = Pick<QuestionProps<FillGapsQuiz>, 'quiz' | 'selection' | 'onChange'>;

/** A tap moves a tile into the first empty gap. With every gap filled, it replaces the last. */
export function GapTiles({ quiz, selection, onChange }: GapTilesProps): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const tileIndexes = listGapTileIndexes(quiz, selection);

  function placeTile(tileIndex: number): void {
    const gapIndex = tileIndexes.includes(null)
      ? tileIndexes.indexOf(null)
      : tileIndexes.length - 1;
    onChange?.(tileIndexes.map((value, index) => (index === gapIndex ? tileIndex : value)));
    announceMessage(`${quiz.tiles[tileIndex]} in gap ${gapIndex + 1}`);
  }

  return (
    <Row role="group" aria-label="Tiles" gap="sm" shouldWrap style={styles.tiles}>
      {quiz.tiles.map((tile, index) => {
        const isPlaced = tileIndexes.includes(index);
        // A placed tile stays as an invisible spacer, so that the others do not move.
        return (
          <View key={index} aria-hidden={isPlaced} style={styles.tileSlot}>
            <BevelPressable
              aria-label={`Place ${tile}`}
              disabled={!onChange || isPlaced}
              onPress={() => placeTile(index)}
              style={[
                isShortWindow ? styles.compactTile : styles.tile,
                isPlaced && styles.placedTile,
              ]}
              faceStyle={isShortWindow ? styles.compactTileFace : styles.tileFace}
            >
              <WrappedCode code={tile} variant={isShortWindow ? 'codeSmall' : 'code'} />
            </BevelPressable>
          </View>
        );
      })}
    </Row>
  );
}

/** Keeps the tiles in view under a scrolling body, however long the code is. */
export function GapTileTray(props: GapTilesProps): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_TRAY_HEIGHT_RATIO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.tray, { maxHeight }]}
      contentContainerStyle={styles.trayContent}
    >
      <GapTiles {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { flexGrow: 0, flexShrink: 0 },
  trayContent: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  tiles: { justifyContent: 'center' },
  tileSlot: { maxWidth: '100%', borderRadius: RADIUS.md, backgroundColor: colors.track },
  tile: { minWidth: 68, minHeight: 50 },
  tileFace: { paddingHorizontal: SPACING.md },
  compactTile: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  compactTileFace: { paddingHorizontal: SPACING.sm },
  placedTile: { opacity: 0 },
}));
