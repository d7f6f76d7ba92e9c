import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WrappedCode } from '@/components/code/wrapped-code';
import { AppText } from '@/components/ui/app-text';
import { BevelPressable, type BevelTone } from '@/components/ui/bevel-pressable';
import { Card } from '@/components/ui/card';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Column } from '@/components/ui/layout';
import { OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import type { LinePuzzle } from '@/domain/exercise/line-puzzle';
import { describeIndentedLine } from '@/domain/syntax/indented-lines';

interface LineOrderBoardProps {
  puzzle: LinePuzzle;
  /** Indexes into `puzzle.shuffledLines`, in the learner's order. */
  orderedIndexes: number[];
  /** The tone of the ordered lines. */
  tone?: BevelTone;
  /** Without it the board is disabled. */
  onChange?: (orderedIndexes: number[]) => void;
}

/** A tap moves a line to the end of the program, or back out of it. */
export function LineOrderBoard({
  puzzle,
  orderedIndexes,
  tone,
  onChange,
}: LineOrderBoardProps): ReactNode {
  const remainingIndexes = [...puzzle.shuffledLines.keys()].filter(
    (index) => !orderedIndexes.includes(index),
  );
  const tileName = puzzle.shuffledLines.some((line) => line.includes('\n')) ? 'part' : 'line';

  function renderLine(lineIndex: number): ReactNode {
    const line = puzzle.shuffledLines[lineIndex] ?? '';
    const isOrdered = orderedIndexes.includes(lineIndex);
    // The label of a multi-line part holds its visible text unbroken, as voice control requires.
    const description = describeIndentedLine(line.replaceAll(/\n\s*/g, '; '));
    return (
      <BevelPressable
        key={lineIndex}
        aria-label={`${isOrdered ? 'Remove' : 'Add'} line: ${description}`}
        tone={isOrdered ? tone : 'neutral'}
        disabled={!onChange}
        faceStyle={styles.line}
        onPress={() => onChange?.(xor(orderedIndexes, [lineIndex]))}
      >
        <WrappedCode code={line} />
      </BevelPressable>
    );
  }

  return (
    <DoubleTapGuard key={orderedIndexes.length}>
      <Card color="surfaceSelected" style={styles.program}>
        <FixedLines lines={puzzle.leadingLines} />
        {orderedIndexes.map(renderLine)}
        {remainingIndexes.length > 0 && (
          <Card color="surfaceSelected" style={styles.emptySlot}>
            <AppText variant="caption" color="textSecondary" isCentered>
              Tap the {tileName} that comes {orderedIndexes.length === 0 ? 'first' : 'next'}
            </AppText>
          </Card>
        )}
        <FixedLines lines={puzzle.trailingLines} />
      </Card>
      {remainingIndexes.length > 0 && <Column gap="sm">{remainingIndexes.map(renderLine)}</Column>}
    </DoubleTapGuard>
  );
}

function FixedLines({ lines }: { lines: string[] }): ReactNode {
  const code = lines.join('\n').trimEnd();
  return (
    code !== '' && (
      <View style={styles.fixedLines}>
        <WrappedCode code={code} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  program: { gap: 6, padding: 6 },
  line: { justifyContent: 'flex-start', paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  emptySlot: { padding: 10, borderStyle: 'dashed' },
  fixedLines: { paddingHorizontal: SPACING.sm + OUTLINE_WIDTH },
});
