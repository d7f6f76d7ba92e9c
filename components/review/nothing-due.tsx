import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody } from '@/components/ui/screen';
import { formatDueTime } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectCardQueue, selectLessonToContinue, selectNow } from '@/store/selectors';

export function NothingDue(): ReactNode {
  const navigation = useAppNavigation();
  const [nextCard] = useAppSelector(selectCardQueue);
  const lesson = useAppSelector(selectLessonToContinue);
  const now = useAppSelector(selectNow);
  return (
    <ScreenBody>
      <EmptyState
        pose="sleeping"
        title={
          nextCard
            ? `Nothing due — next card at ${formatDueTime(nextCard.dueAt, now)}`
            : 'No flashcards yet'
        }
        message={
          nextCard
            ? 'You’ve reviewed everything for now.'
            : 'Each lesson you finish adds a few cards. They come back here just before you’d forget them.'
        }
      >
        {lesson && (
          <Button
            label={nextCard ? 'Continue learning' : 'Start a lesson'}
            tone="primary"
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
