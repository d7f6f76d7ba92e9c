import { useEffect } from 'react';

import { getNextMidnight } from '@/domain/dates';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectCardQueue, selectNow } from '@/store/selectors';
import { refreshClock } from '@/store/thunks/clock';

/** Advances the store's clock at local midnight and when the next card falls due. */
export function useClockTimer(): void {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const nextDueAt = useAppSelector(selectCardQueue).find((card) => card.dueAt > now)?.dueAt;

  useEffect(() => {
    const midnight = getNextMidnight(now);
    const deadline = nextDueAt && nextDueAt < midnight ? nextDueAt : midnight;
    const timer = setTimeout(() => dispatch(refreshClock()), Date.parse(deadline) - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, nextDueAt, now]);
}
