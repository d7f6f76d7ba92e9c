import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FeatureList, type Feature } from '@/components/ui/feature-list';
import { Row } from '@/components/ui/layout';
import { SceneBody } from '@/components/ui/scene-body';
import { StatTile } from '@/components/ui/stat-tile';
import { formatDueTime } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppSelector } from '@/hooks/use-store';
import { selectCardQueue, selectLessonToContinue, selectNow } from '@/store/selectors';

import { DrillButton } from './drill-button';
import { ReviewActions } from './review-actions';

const REVIEW_FEATURES: Feature[] = [
  { icon: 'cards', title: 'Recall, then flip', description: 'Say how well you knew it' },
  { icon: 'bulb', title: 'Remember for good', description: 'Cards return before you forget' },
];

export function NothingDue(): ReactNode {
  const navigation = useAppNavigation();
  const cards = useAppSelector(selectCardQueue);
  const lesson = useAppSelector(selectLessonToContinue);
  const now = useAppSelector(selectNow);
  const sceneProps = { courseId: useCurrentCourseId(), pose: 'sleeping', hasHeader: true } as const;
  const [nextCard] = cards;
  return (
    <>
      {nextCard ? (
        <SceneBody
          {...sceneProps}
          title={`Nothing due — next card at ${formatDueTime(nextCard.dueAt, now)}`}
          message="You’ve reviewed everything for now."
        >
          <DrillButton />
          <Row gap="sm">
            <StatTile icon="cards" value={cards.length} caption="cards collected" />
            <StatTile icon="bulb" value={sumBy(cards, 'reviewCount')} caption="reviews so far" />
          </Row>
        </SceneBody>
      ) : (
        <SceneBody
          {...sceneProps}
          title="No flashcards yet"
          message="Each lesson you finish adds a few."
        >
          <FeatureList features={REVIEW_FEATURES} />
        </SceneBody>
      )}
      {lesson && (
        <ReviewActions>
          <Button
            label={nextCard ? 'Continue learning' : 'Start a lesson'}
            tone="primary"
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        </ReviewActions>
      )}
    </>
  );
}
