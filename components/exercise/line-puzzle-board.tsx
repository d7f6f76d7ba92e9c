import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CodeLineText } from '@/components/code/code-line-text';
import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { assembleProgram, type LinePuzzle } from '@/domain/exercise/line-puzzle';
import { playSelectionHaptic } from '@/services/haptics';

const CONTEXT_LINE_COUNT = 3;

interface LinePuzzleBoardProps {
  puzzle: LinePuzzle;
  onSubmit: (code: string) => void;
}

export function LinePuzzleBoard({ puzzle, onSubmit }: LinePuzzleBoardProps): ReactNode {
  const [orderedIndexes, setOrderedIndexes] = useState<number[]>([]);
  const remainingIndexes = [...puzzle.shuffledLines.keys()].filter(
    (index) => !orderedIndexes.includes(index),
  );

  function renderLine(lineIndex: number): ReactNode {
    const line = puzzle.shuffledLines[lineIndex] ?? '';
    const isOrdered = orderedIndexes.includes(lineIndex);
    return (
      <BevelPressable
        key={lineIndex}
        aria-label={`${isOrdered ? 'Remove' : 'Add'} line: ${line.trim()}`}
        faceStyle={styles.line}
        onPress={() => {
          playSelectionHaptic();
          setOrderedIndexes(
            isOrdered
              ? orderedIndexes.filter((index) => index !== lineIndex)
              : [...orderedIndexes, lineIndex],
          );
        }}
      >
        <Column isFlexible>
          <CodeLineText code={line} />
        </Column>
      </BevelPressable>
    );
  }

  return (
    <>
      <Card color="surfaceSelected" style={styles.program}>
        <ContextLines lines={puzzle.leadingLines.slice(-CONTEXT_LINE_COUNT)} />
        {orderedIndexes.map(renderLine)}
        {remainingIndexes.length > 0 && (
          <Card color="surfaceSelected" style={styles.emptySlot}>
            <AppText variant="caption" color="textSecondary" isCentered>
              Tap the line that comes {orderedIndexes.length === 0 ? 'first' : 'next'}
            </AppText>
          </Card>
        )}
        <ContextLines lines={puzzle.trailingLines.slice(0, CONTEXT_LINE_COUNT)} />
      </Card>
      {remainingIndexes.length > 0 ? (
        <Column gap="sm">{remainingIndexes.map(renderLine)}</Column>
      ) : (
        <Button
          label="Check this order"
          tone="primary"
          onPress={() => onSubmit(assembleProgram(puzzle, orderedIndexes))}
        />
      )}
    </>
  );
}

function ContextLines({ lines }: { lines: string[] }): ReactNode {
  return (
    lines.length > 0 && (
      <AppText variant="codeSmall" color="textSecondary" style={styles.context}>
        {lines.join('\n').trimEnd()}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  program: { gap: 6, padding: 6 },
  line: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  emptySlot: { padding: 10, borderStyle: 'dashed' },
  context: { paddingHorizontal: 10 },
});
