import { toLocalDate } from '@/domain/dates';
import { getActivityDay } from '@/domain/rewards/activity';
import { createPracticeAward } from '@/domain/rewards/awards';
import type { AppThunk } from '@/store/create-store';
import { firstTryAnswered } from '@/store/slices/answers';
import { getCurrentTimestamp } from '@/store/slices/clock';

import { grantRewards } from './rewards';

/** Records the first try at a drill item or a mistake, and returns the XP that it earned. */
export function answerPracticeItem(itemId: string, isCorrect: boolean): AppThunk<number> {
  return (dispatch, getState) => {
    const now = getCurrentTimestamp();
    dispatch(firstTryAnswered({ itemId, isCorrect, now }));
    if (!isCorrect) return 0;

    const today = toLocalDate(now);
    const award = createPracticeAward(today, getActivityDay(getState().activity, today));
    dispatch(grantRewards(award));
    return award.amount;
  };
}
