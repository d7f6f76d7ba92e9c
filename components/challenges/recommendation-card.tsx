import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { TRACK_NAMES } from '@/constants/challenges';
import { getLesson } from '@/domain/curriculum';
import type { ChallengeStatus } from '@/domain/practice/challenges';
import { curriculum } from '@/services/curriculum';
import type { ChallengeTrack } from '@/types/challenge';

interface RecommendationCardProps {
  challenge: ChallengeStatus;
  onOpen: (challengeId: string) => void;
}

export function RecommendationCard({ challenge, onOpen }: RecommendationCardProps): ReactNode {
  const { id, title, state, missingLessonId } = challenge;
  const isStarted = state === 'started';
  const action = isStarted ? 'Continue' : 'Start';
  return (
    <Card color="rewardSurface">
      <Row>
        <PixelIcon name="mountain" size={72} />
        <Column gap="sm" isFlexible>
          <Column gap="none">
            <AppText variant="label" color="textSecondary">
              {isStarted ? 'In progress' : 'Picked for you'}
            </AppText>
            <AppText variant="heading">{title}</AppText>
          </Column>
          <Button
            label={action}
            accessibilityLabel={`${action} ${title}`}
            tone="primary"
            isCompact
            onPress={() => onOpen(id)}
          />
        </Column>
      </Row>
      {!isStarted && missingLessonId !== undefined && (
        <AppText variant="bodySmall">
          This will be easier after the lesson “{getLesson(curriculum, missingLessonId).title}”.
          Already know some Python? Every challenge is open.
        </AppText>
      )}
    </Card>
  );
}

/** `track` is null when the list shows every track. */
export function AllSolvedCard({ track }: { track: ChallengeTrack | null }): ReactNode {
  return (
    <Card color="rewardSurface">
      <Row>
        <Mascot pose="happy" size={96} />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="heading">
            {track ? `${TRACK_NAMES[track]}: all solved!` : 'Every challenge solved!'}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            Your code is kept. Open any of them and try another way.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
