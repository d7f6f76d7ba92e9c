import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Button } from '@/components/ui/button';
import type { LessonRowData } from '@/domain/lesson-path/path-rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectStepIndex } from '@/store/selectors';

import { describeLessonState } from './describe-lesson-state';
import { LessonMarker } from './lesson-marker';
import { PathCard } from './path-card';
import { PathDecoration } from './path-decoration';
import { PathLabel } from './path-label';
import { PathRow } from './path-row';

/** Every state opens the Lesson screen, which shows a locked lesson as a preview. */
export function LessonRow({ row, rowIndex }: { row: LessonRowData; rowIndex: number }): ReactNode {
  const navigation = useAppNavigation();
  const { id, order, title } = row.lesson;
  const { side } = row.segment.exit;
  const stepIndex = useAppSelector((state) => selectStepIndex(state, row.lesson));
  const subtitle = describeLessonState(row, stepIndex);
  const marker = <LessonMarker row={row} />;

  function openLesson(): void {
    navigation.navigate('Lesson', { lessonId: id });
  }

  if (row.type === 'openLesson') {
    const actionLabel = row.state === 'in_progress' ? 'Continue' : 'Start';
    return (
      <Pressable accessible={false} tabIndex={-1} onPress={openLesson}>
        <PathRow row={row} rowIndex={rowIndex} marker={marker}>
          <PathCard title={title} subtitle={subtitle} isTextAnnounced={false}>
            <Button
              label={actionLabel}
              accessibilityLabel={`${title}, ${subtitle}, ${actionLabel}`}
              tone={row.isCurrent ? 'primary' : 'neutral'}
              isCompact
              onPress={openLesson}
            />
          </PathCard>
        </PathRow>
      </Pressable>
    );
  }

  return (
    <Pressable role="button" aria-label={`${title}, ${subtitle}`} onPress={openLesson}>
      {({ pressed }) => (
        <PathRow row={row} rowIndex={rowIndex} marker={marker}>
          <PathLabel title={title} subtitle={subtitle} side={side} isPressed={pressed} />
          {order % 2 === 0 && <PathDecoration index={order / 2 - 1} side={side} />}
        </PathRow>
      )}
    </Pressable>
  );
}
