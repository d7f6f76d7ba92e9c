import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WrappedCode } from '@/components/code/wrapped-code';
import { OutputPanel } from '@/components/console/output-panel';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Row } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { countGaps } from '@/domain/quiz/quiz-program';
import { createThemedStyles } from '@/hooks/use-theme';
import type { FillGapsQuiz } from '@/types/content';

import { GapCode } from './gap-code';
import type { QuestionProps } from './question-props';

/** A tap moves a tile into the first empty gap, or back out of its gap. */
export function FillGapsQuestion({
  quiz,
  selection,
  state,
  answerRef,
  onChange,
}: QuestionProps<FillGapsQuiz>): ReactNode {
  const styles = useStyles();
  const tileIndexes = range(countGaps(quiz.code)).map((gapIndex) => selection[gapIndex] ?? null);
  const fillers = tileIndexes.map((index) => (index === null ? undefined : quiz.tiles[index]));
  const nextGapIndex = tileIndexes.indexOf(null);

  function setGap(gapIndex: number, tileIndex: number | null): void {
    onChange?.(tileIndexes.map((value, index) => (index === gapIndex ? tileIndex : value)));
  }

  function renderGap(gapIndex: number, fillerText: ReactNode): ReactNode {
    return fillerText ? (
      <BevelPressable
        aria-label={`Remove ${fillers[gapIndex]} from gap ${gapIndex + 1}`}
        tone={state}
        disabled={!onChange}
        onPress={() => setGap(gapIndex, null)}
        style={styles.gap}
        faceStyle={styles.gapFace}
      >
        {fillerText}
      </BevelPressable>
    ) : (
      <View
        accessible
        role="img"
        aria-label={`Gap ${gapIndex + 1}, empty`}
        style={[styles.gap, styles.emptyGap, gapIndex === nextGapIndex && styles.nextGap]}
      />
    );
  }

  return (
    <>
      <View ref={answerRef} collapsable={false}>
        <GapCode code={quiz.code} fillers={fillers} renderGap={renderGap}>
          <OutputPanel text={quiz.expectedOutput} />
        </GapCode>
      </View>
      <Row role="group" aria-label="Tiles" gap="sm" shouldWrap style={styles.tiles}>
        {quiz.tiles.map((tile, index) => {
          const isPlaced = tileIndexes.includes(index);
          // A placed tile stays as an invisible spacer, so that the others do not move.
          return (
            <View key={index} aria-hidden={isPlaced} style={styles.tileSlot}>
              <BevelPressable
                aria-label={`Place ${tile}`}
                disabled={!onChange || isPlaced}
                // With every gap filled, the tile replaces the last one.
                onPress={() =>
                  setGap(nextGapIndex === -1 ? fillers.length - 1 : nextGapIndex, index)
                }
                style={[styles.tile, isPlaced && styles.placedTile]}
                faceStyle={styles.tileFace}
              >
                <WrappedCode code={tile} variant="code" />
              </BevelPressable>
            </View>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: { minWidth: 48, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, marginVertical: 2 },
  gapFace: { paddingHorizontal: 6 },
  emptyGap: {
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  nextGap: { borderColor: colors.link, backgroundColor: colors.surfaceSelected },
  tiles: { justifyContent: 'center', marginTop: 'auto' },
  tileSlot: { maxWidth: '100%', borderRadius: RADIUS.md, backgroundColor: colors.track },
  tile: { minWidth: 68, minHeight: 50 },
  tileFace: { paddingHorizontal: SPACING.md },
  placedTile: { opacity: 0 },
}));
