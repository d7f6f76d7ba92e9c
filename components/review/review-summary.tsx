import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SceneBody } from '@/components/ui/scene-body';
import { SectionHeader } from '@/components/ui/section-header';
import { StatTile } from '@/components/ui/stat-tile';
import { MAX_DAILY_REVIEW_XP } from '@/constants/rewards';
import { formatCount } from '@/domain/format-count';
import { joinSpanText } from '@/domain/inline-spans';
import { hasReachedReviewXpCap } from '@/domain/rewards/awards';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTodayActivity } from '@/store/selectors';
import { reviewSessionEnded, type ReviewResult } from '@/store/slices/review-session';

import { DrillButton } from './drill-button';
import { loadCard } from './load-card';
import { ReviewActions } from './review-actions';
import { UndoRow } from './undo-row';

export function ReviewSummary({ results }: { results: ReviewResult[] }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const courseId = useCurrentCourseId();
  const isCapped = hasReachedReviewXpCap(useAppSelector(selectTodayActivity));
  const missedResults = results.filter((result) => result.grade === 'again');
  useAnnouncement('Review complete');

  return (
    <>
      <SceneBody
        courseId={courseId}
        pose="happy"
        hasHeader
        title="Review complete!"
        message={
          isCapped
            ? `You’ve earned all ${MAX_DAILY_REVIEW_XP} of today’s review XP.`
            : 'Cards return before you’d forget them.'
        }
      >
        <Row gap="sm">
          <StatTile icon="cards" value={results.length} caption="reviewed" />
          <StatTile icon="bulb" value={results.length - missedResults.length} caption="recalled" />
          <StatTile icon="bolt" value={sumBy(results, 'xp')} prefix="+" caption="XP earned" />
        </Row>
        {missedResults.length > 0 && (
          <>
            <Button
              label={`Go over ${formatCount(missedResults.length, 'card')} again`}
              icon="refresh"
              onPress={() =>
                navigation.navigate('CardPractice', {
                  cardIds: missedResults.map(({ card }) => card.cardId),
                })
              }
            />
            <SectionHeader title="Worth another look" />
            <ListGroup>
              {missedResults.map(({ card }, index) => (
                <MissedCardRow key={index} cardId={card.cardId} />
              ))}
            </ListGroup>
          </>
        )}
        <DrillButton />
      </SceneBody>
      <ReviewActions>
        <UndoRow>
          <Button
            label="Done"
            tone="success"
            isFlexible
            onPress={() => dispatch(reviewSessionEnded())}
          />
        </UndoRow>
      </ReviewActions>
    </>
  );
}

function MissedCardRow({ cardId }: { cardId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { card, lesson } = loadCard(cardId);
  const spans = card.front.flatMap((block) =>
    block.kind === 'paragraph' ? [...block.spans, { text: ' ' }] : [],
  );
  return (
    <ListRow
      label={`${joinSpanText(spans)}Lesson: ${lesson.title}`}
      title={<InlineText spans={spans} variant="strong" />}
      subtitle={`Lesson: ${lesson.title}`}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id, stepId: card.stepId })}
    />
  );
}
