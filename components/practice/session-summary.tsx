import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { SceneBody } from '@/components/ui/scene-body';
import { SectionHeader } from '@/components/ui/section-header';
import { StatTile } from '@/components/ui/stat-tile';
import { MAX_DAILY_PRACTICE_XP } from '@/constants/rewards';
import { extractLessonId } from '@/domain/curriculum';
import { calculatePracticeXp } from '@/domain/rewards/awards';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppSelector } from '@/hooks/use-store';
import { selectTodayActivity } from '@/store/selectors';

import { MissedLessonRow } from './missed-lesson-row';
import type { ItemResult } from './practice-session';

interface SessionSummaryProps {
  title: string;
  results: ItemResult[];
  /** A secondary button, beside Done. */
  action?: ReactNode;
}

function describeResults(results: ItemResult[], isXpCapped: boolean): string {
  if (results.length === 0) return 'What you skipped will be here next time.';
  if (isXpCapped) return `You’ve earned all ${MAX_DAILY_PRACTICE_XP} of today’s practice XP.`;
  return results.every(({ isCorrect }) => isCorrect)
    ? 'All right at the first try.'
    : 'What you missed comes back tomorrow.';
}

export function SessionSummary({ title, results, action }: SessionSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const courseId = useCurrentCourseId();
  const isXpCapped = calculatePracticeXp(useAppSelector(selectTodayActivity)) === 0;
  const incorrectResults = results.filter(({ isCorrect }) => !isCorrect);
  const correctCount = results.length - incorrectResults.length;
  const incorrectCounts = countBy(incorrectResults, ({ itemId }) => extractLessonId(itemId));
  useAnnouncement(title);

  return (
    <>
      <SceneBody
        courseId={courseId}
        pose={correctCount > 0 ? 'happy' : 'idle'}
        title={title}
        message={describeResults(results, isXpCapped)}
      >
        <Row gap="sm">
          <StatTile
            icon="target"
            value={correctCount}
            suffix={`/${results.length}`}
            caption="first try"
          />
          <StatTile icon="bolt" value={sumBy(results, 'xp')} prefix="+" caption="XP earned" />
        </Row>
        {incorrectResults.length > 0 && (
          <>
            <SectionHeader title="Lessons worth another look" />
            <ListGroup>
              {Object.entries(incorrectCounts).map(([lessonId, incorrectCount]) => (
                <MissedLessonRow
                  key={lessonId}
                  lessonId={lessonId}
                  incorrectCount={incorrectCount}
                />
              ))}
            </ListGroup>
          </>
        )}
      </SceneBody>
      <Footer color="background">
        <Row gap="sm">
          {action}
          <Button label="Done" tone="success" isFlexible onPress={navigation.goBack} />
        </Row>
      </Footer>
      <CelebrationLauncher />
    </>
  );
}
