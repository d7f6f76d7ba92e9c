import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Markdown } from '@/components/markdown/markdown';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { SceneBody } from '@/components/ui/scene-body';
import { SectionHeader } from '@/components/ui/section-header';
import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { SPACING } from '@/constants/theme';
import { countSolvedChallenges, recommendNextChallenge } from '@/domain/practice/challenges';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum } from '@/services/curriculum';
import type { Challenge } from '@/types/challenge';

import { ChallengeRow } from './challenge-row';
import { useChallengeStatuses } from './use-challenge-statuses';

const SECTIONS = [
  { key: 'approach', title: 'The idea', icon: 'bulb' },
  { key: 'cost', title: 'What it costs', icon: 'bolt' },
  { key: 'alternative', title: 'Another way', icon: 'signpost' },
] as const;

interface DiscussionViewProps {
  challenge: Challenge;
  onShowCode: () => void;
}

/** The page after a solved challenge. */
export function DiscussionView({ challenge, onShowCode }: DiscussionViewProps): ReactNode {
  const navigation = useAppNavigation();
  const challenges = useChallengeStatuses();
  const topicChallenges = challenges.filter(({ topic }) => topic === challenge.topic);
  const nextChallenge = recommendNextChallenge(curriculum, challenges, challenge);
  const message = `Solved! That’s ${countSolvedChallenges(topicChallenges)} of ${topicChallenges.length} in ${challenge.topic}.`;
  useAnnouncement(message);

  function openChallenge(challengeId: string): void {
    navigation.replace('Challenge', { challengeId });
  }

  return (
    <DoubleTapGuard isFlexible gap="none">
      <SceneBody
        courseId={PROJECTS_COURSE_ID}
        pose="happy"
        title={challenge.title}
        message={message}
        hasHeader
      >
        {SECTIONS.map(({ key, title, icon }) => (
          <Column key={key} style={styles.section}>
            <SectionHeader title={title} icon={icon} />
            <Markdown blocks={challenge.discussion[key]} />
          </Column>
        ))}
        {nextChallenge && (
          <Column style={styles.section}>
            <SectionHeader title="Up next" icon="mountain" />
            <ListGroup>
              <ChallengeRow challenge={nextChallenge} onOpen={openChallenge} />
            </ListGroup>
          </Column>
        )}
      </SceneBody>
      <Footer>
        <Row gap="sm">
          <Button label="Back to my code" icon="arrow-back" isLabelHidden onPress={onShowCode} />
          <Button
            label={nextChallenge ? 'Next challenge' : 'Done'}
            tone="primary"
            isFlexible
            onPress={nextChallenge ? () => openChallenge(nextChallenge.id) : navigation.goBack}
          />
        </Row>
      </Footer>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
