import { toLocalDate } from '@/domain/dates';
import type { AppThunk } from '@/store/create-store';
import { clockTicked, getCurrentTimestamp } from '@/store/slices/clock';
import { reviewSessionEnded } from '@/store/slices/review-session';

/** Advances the store's clock. A review session does not outlast its day. */
export function refreshClock(): AppThunk {
  return (dispatch, getState) => {
    const now = getCurrentTimestamp();
    if (toLocalDate(now) !== toLocalDate(getState().clock)) dispatch(reviewSessionEnded());
    dispatch(clockTicked(now));
  };
}
