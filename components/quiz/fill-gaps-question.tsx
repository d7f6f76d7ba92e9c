import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OutputPanel } from '@/components/console/output-panel';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { listGapTileIndexes } from '@/domain/quiz/selection';
import { createThemedStyles } from '@/hooks/use-theme';
import type { FillGapsQuiz } from '@/types/content';

import { GapCode } from './gap-code';
import type { QuestionProps } from './question-props';

/** The code, whose gaps `GapTiles` fills. A tap on a filled gap empties it. */
export function FillGapsQuestion({
  quiz,
  selection,
  state,
  answerRef,
  onChange,
}: QuestionProps<FillGapsQuiz>): ReactNode {
  const styles = useStyles();
  const tileIndexes = listGapTileIndexes(quiz, selection);
  const fillers = tileIndexes.map((index) => (index === null ? undefined : quiz.tiles[index]));
  const nextGapIndex = tileIndexes.indexOf(null);

  function clearGap(gapIndex: number): void {
    onChange?.(tileIndexes.map((value, index) => (index === gapIndex ? null : value)));
  }

  function renderGap(gapIndex: number, fillerText: ReactNode): ReactNode {
    return fillerText ? (
      <BevelPressable
        aria-label={`Remove ${fillers[gapIndex]} from gap ${gapIndex + 1}`}
        tone={state}
        disabled={!onChange}
        onPress={() => clearGap(gapIndex)}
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
    <View ref={answerRef} collapsable={false}>
      <GapCode code={quiz.code} fillers={fillers} renderGap={renderGap}>
        <OutputPanel label="Should print" text={quiz.expectedOutput} />
      </GapCode>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, margin: 2 },
  gapFace: { paddingHorizontal: 6 },
  emptyGap: {
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  nextGap: { borderColor: colors.link, backgroundColor: colors.surfaceSelected },
}));
