import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Mascot } from '@/components/ui/mascot';
import { ScreenBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { StatTile } from '@/components/ui/stat-tile';
import { MAX_DAILY_REVIEW_XP } from '@/constants/rewards';
import { joinSpanText } from '@/domain/inline-spans';
import { hasReachedReviewXpCap } from '@/domain/rewards/awards';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTodayActivity } from '@/store/selectors';
import { reviewSessionEnded, type ReviewResult } from '@/store/slices/review-session';

import { loadCard } from './load-card';
import { UndoNotice } from './undo-notice';

export function ReviewSummary({ results }: { results: ReviewResult[] }): ReactNode {
  const dispatch = useAppDispatch();
  const isCapped = hasReachedReviewXpCap(useAppSelector(selectTodayActivity));
  const missedResults = results.filter((result) => result.grade === 'again');
  useAnnouncement('Review complete');

  return (
    <ScreenBody>
      <Row>
        <Mascot pose="happy" size={96} />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="title">
            Review complete!
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {isCapped
              ? `You’ve earned all ${MAX_DAILY_REVIEW_XP} of today’s review XP.`
              : 'Each card returns just before you’d forget it.'}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm">
        <StatTile value={results.length} caption="reviewed" />
        <StatTile value={results.length - missedResults.length} caption="recalled" />
        <StatTile value={sumBy(results, 'xp')} prefix="+" caption="XP earned" />
      </Row>
      {missedResults.length > 0 && (
        <>
          <SectionHeader title="Worth another look" />
          <ListGroup>
            {missedResults.map(({ card }, index) => (
              <MissedCardRow key={index} cardId={card.cardId} />
            ))}
          </ListGroup>
        </>
      )}
      <Column isFlexible />
      <UndoNotice />
      <Button label="Done" tone="success" onPress={() => dispatch(reviewSessionEnded())} />
    </ScreenBody>
  );
}

function MissedCardRow({ cardId }: { cardId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { card, lesson } = loadCard(cardId);
  const question = card.front
    .flatMap((block) => (block.kind === 'paragraph' ? joinSpanText(block.spans) : []))
    .join(' ');
  return (
    <ListRow
      label={`${question} Lesson: ${lesson.title}`}
      title={question}
      subtitle={`Lesson: ${lesson.title}`}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id, stepId: card.stepId })}
    />
  );
}
