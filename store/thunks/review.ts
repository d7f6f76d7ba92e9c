import { toLocalDate } from '@/domain/dates';
import { scheduleCard, type ReviewGrade } from '@/domain/review/scheduling';
import { getActivityDay } from '@/domain/rewards/activity';
import { createReviewAward } from '@/domain/rewards/awards';
import type { AppThunk } from '@/store/create-store';
import { cardGraded, gradeUndone } from '@/store/events';
import { getCurrentTimestamp } from '@/store/slices/clock';

import { grantRewards } from './rewards';

/** Ignores a card that is not due, so a double tap grades it once. */
export function gradeCard(cardId: string, grade: ReviewGrade): AppThunk {
  return (dispatch, getState) => {
    const { cards, activity, clock } = getState();
    const card = cards[cardId];
    if (!card || card.dueAt > clock) return;

    const now = getCurrentTimestamp();
    const award = createReviewAward(card, getActivityDay(activity, toLocalDate(now)));
    dispatch(
      cardGraded({
        card: scheduleCard(card, grade, now),
        grade,
        xp: award.amount,
        snapshot: { card, activity },
      }),
    );
    dispatch(grantRewards(award));
  };
}

export function undoGrade(): AppThunk {
  return (dispatch, getState) => {
    const { undoSnapshot } = getState().reviewSession;
    if (undoSnapshot) dispatch(gradeUndone(undoSnapshot));
  };
}
