import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { playSelectionHaptic } from '@/services/haptics';
import { answerRevealed } from '@/store/slices/review-session';
import { gradeCard } from '@/store/thunks/review';

import { Flashcard } from './flashcard';
import { GradeButtons } from './grade-buttons';
import { UndoRow } from './undo-row';

interface CardReviewProps {
  cardId: string;
  gradedCount: number;
  remainingCount: number;
}

export function CardReview({ cardId, gradedCount, remainingCount }: CardReviewProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isRevealed, setIsRevealed] = useState(false);
  const totalCount = gradedCount + remainingCount;

  function revealAnswer(): void {
    playSelectionHaptic();
    dispatch(answerRevealed());
    setIsRevealed(true);
  }

  return (
    <Column isFlexible style={styles.content}>
      <ProgressBar
        label="Review progress"
        initialFraction={Math.max(0, gradedCount - 1) / totalCount}
        fraction={gradedCount / totalCount}
        valueText={`${remainingCount} left`}
      />
      <Flashcard
        cardId={cardId}
        followingCount={remainingCount - 1}
        isRevealed={isRevealed}
        onReveal={revealAnswer}
      />
      <DoubleTapGuard key={String(isRevealed)}>
        {isRevealed ? (
          <GradeButtons onGrade={(grade) => dispatch(gradeCard(cardId, grade))} />
        ) : (
          <UndoRow>
            <Button isFlexible label="Show answer" tone="primary" onPress={revealAnswer} />
          </UndoRow>
        )}
      </DoubleTapGuard>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
