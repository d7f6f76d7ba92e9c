import { useState, type ReactNode } from 'react';

import { LineOrderBoard } from '@/components/step/line-order-board';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { assembleProgram, type LinePuzzle } from '@/domain/exercise/line-puzzle';
import { playSelectionHaptic } from '@/services/haptics';

const CONTEXT_LINE_COUNT = 3;

interface LinePuzzleBoardProps {
  puzzle: LinePuzzle;
  onSubmit: (code: string) => void;
}

export function LinePuzzleBoard({ puzzle, onSubmit }: LinePuzzleBoardProps): ReactNode {
  const [orderedIndexes, setOrderedIndexes] = useState<number[]>([]);
  return (
    <>
      <LineOrderBoard
        puzzle={{
          ...puzzle,
          leadingLines: puzzle.leadingLines.slice(-CONTEXT_LINE_COUNT),
          trailingLines: puzzle.trailingLines.slice(0, CONTEXT_LINE_COUNT),
        }}
        orderedIndexes={orderedIndexes}
        onChange={(indexes) => {
          playSelectionHaptic();
          setOrderedIndexes(indexes);
        }}
      />
      {orderedIndexes.length === puzzle.shuffledLines.length && (
        <DoubleTapGuard>
          <Button
            label="Check this order"
            tone="primary"
            onPress={() => onSubmit(assembleProgram(puzzle, orderedIndexes))}
          />
        </DoubleTapGuard>
      )}
    </>
  );
}
