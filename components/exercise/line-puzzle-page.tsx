import type { ReactNode } from 'react';

import { LineOrderBoard } from '@/components/step/line-order-board';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Notice } from '@/components/ui/notice';

import type { LinePuzzleController } from './use-line-puzzle';

const CONTEXT_LINE_COUNT = 3;

export function LinePuzzlePage({ controller }: { controller: LinePuzzleController }): ReactNode {
  const { puzzle, orderedIndexes, failureMessage, isChecking, changeOrder } = controller;
  return (
    <LineOrderBoard
      puzzle={{
        ...puzzle,
        leadingLines: puzzle.leadingLines.slice(-CONTEXT_LINE_COUNT),
        trailingLines: puzzle.trailingLines.slice(0, CONTEXT_LINE_COUNT),
      }}
      orderedIndexes={orderedIndexes}
      tone={failureMessage === null ? 'neutral' : 'incorrect'}
      onChange={isChecking ? undefined : changeOrder}
    />
  );
}

export function LinePuzzleFooter({ controller }: { controller: LinePuzzleController }): ReactNode {
  const { puzzle, orderedIndexes, failureMessage, isChecking, checkOrder } = controller;
  if (failureMessage !== null) {
    return <Notice tone="error" message={`${failureMessage} Tap a line to move it.`} />;
  }
  return (
    orderedIndexes.length === puzzle.shuffledLines.length && (
      <DoubleTapGuard>
        <Button
          label="Check this order"
          tone="primary"
          isDisabled={isChecking}
          onPress={checkOrder}
        />
      </DoubleTapGuard>
    )
  );
}
