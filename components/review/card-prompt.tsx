import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';

import { Flashcard } from './flashcard';

export interface CardPosition {
  cardId: string;
  finishedCount: number;
  /** Includes this card. */
  remainingCount: number;
}

interface CardPromptProps extends CardPosition {
  /** Adds controls around the "Show answer" button. */
  renderRevealRow?: (button: ReactNode) => ReactNode;
  onReveal?: () => void;
  /** The buttons under the revealed answer. */
  children: ReactNode;
}

/** One flashcard, from its question to the learner's verdict. */
export function CardPrompt({
  cardId,
  finishedCount,
  remainingCount,
  renderRevealRow,
  onReveal,
  children,
}: CardPromptProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const totalCount = finishedCount + remainingCount;

  function revealAnswer(): void {
    playSelectionHaptic();
    onReveal?.();
    setIsRevealed(true);
  }

  const revealButton = (
    <Button isFlexible label="Show answer" tone="primary" onPress={revealAnswer} />
  );
  return (
    <Column isFlexible style={styles.content}>
      <ProgressBar
        label="Review progress"
        initialFraction={Math.max(0, finishedCount - 1) / totalCount}
        fraction={finishedCount / totalCount}
        valueText={`${remainingCount} left`}
      />
      <Flashcard
        cardId={cardId}
        followingCount={remainingCount - 1}
        isRevealed={isRevealed}
        onReveal={revealAnswer}
      />
      <DoubleTapGuard key={String(isRevealed)}>
        {isRevealed ? children : (renderRevealRow?.(revealButton) ?? revealButton)}
      </DoubleTapGuard>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
