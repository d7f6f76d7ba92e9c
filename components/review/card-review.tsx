import type { ReactNode } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import { answerRevealed } from '@/store/slices/review-session';
import { gradeCard } from '@/store/thunks/review';

import { CardPrompt, type CardPosition } from './card-prompt';
import { GradeButtons } from './grade-buttons';
import { UndoRow } from './undo-row';

export function CardReview(position: CardPosition): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <CardPrompt
      {...position}
      renderRevealRow={(button) => <UndoRow>{button}</UndoRow>}
      onReveal={() => dispatch(answerRevealed())}
    >
      <GradeButtons onGrade={(grade) => dispatch(gradeCard(position.cardId, grade))} />
    </CardPrompt>
  );
}
