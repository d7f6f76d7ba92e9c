import last from 'lodash/last';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { formatCount } from '@/domain/format-count';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { undoGrade } from '@/store/thunks/review';

/** Adds the result of the latest grade and Undo to a button, while that grade can be undone. */
export function UndoRow({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { results, undoSnapshot } = useAppSelector((state) => state.reviewSession);
  const lastResult = last(results);
  const message =
    undoSnapshot && lastResult
      ? `Previous card returns in ${formatCount(lastResult.card.intervalDays, 'day')}`
      : null;
  useAnnouncement(message);
  return (
    <Column gap="sm">
      {message !== null && (
        <AppText variant="caption" color="textSecondary" isScaleCapped>
          {message}
        </AppText>
      )}
      <Row gap="sm" style={styles.buttons}>
        {message !== null && (
          <Button label="Undo" icon="arrow-undo" onPress={() => dispatch(undoGrade())} />
        )}
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
