import last from 'lodash/last';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatCount } from '@/domain/format-count';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { undoGrade } from '@/store/thunks/review';

/** When the card just graded returns, for as long as that grade can be undone. */
export function UndoNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const { results, undoSnapshot } = useAppSelector((state) => state.reviewSession);
  const lastResult = last(results);
  if (!undoSnapshot || !lastResult) return null;
  return (
    <Notice
      tone="info"
      icon="time"
      message={`Back in ${formatCount(lastResult.card.intervalDays, 'day')}`}
      action={{ label: 'Undo', onPress: () => dispatch(undoGrade()) }}
    />
  );
}
