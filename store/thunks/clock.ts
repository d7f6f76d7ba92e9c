import { isReviewSessionExpired } from '@/domain/review/session';
import type { AppThunk } from '@/store/create-store';
import { clockTicked, getCurrentTimestamp } from '@/store/slices/clock';
import { reviewSessionEnded } from '@/store/slices/review-session';

/** Advances the store's clock, and ends an expired review session. */
export function refreshClock(): AppThunk {
  return (dispatch, getState) => {
    const now = getCurrentTimestamp();
    if (isReviewSessionExpired(getState().reviewSession.results, now))
      dispatch(reviewSessionEnded());
    dispatch(clockTicked(now));
  };
}
