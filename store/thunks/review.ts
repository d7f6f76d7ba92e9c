import { toLocalDate } from '@/domain/dates';
import { isCardDue, scheduleCard, type ReviewGrade } from '@/domain/review/scheduling';
import { getActivityDay, hasEvent } from '@/domain/rewards/activity';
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
    if (!card || !isCardDue(card, clock)) return;

    const now = getCurrentTimestamp();
    const award = createReviewAward(card, getActivityDay(activity, toLocalDate(now)));
    dispatch(
      cardGraded({
        card: scheduleCard(card, grade, now),
        grade,
        xp: hasEvent(activity, award.id) ? 0 : award.amount,
        gradedAt: now,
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
