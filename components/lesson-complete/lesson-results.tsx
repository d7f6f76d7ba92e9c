import type { ReactNode } from 'react';

import { MilestoneCard } from '@/components/celebration/milestone-card';
import { StreakWeek } from '@/components/celebration/streak-week';
import { CourseProgressBar } from '@/components/courses/course-progress-bar';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SceneBody } from '@/components/ui/scene-body';
import { StatTile } from '@/components/ui/stat-tile';
import { getCourse, getLesson } from '@/domain/curriculum';
import { isMinorMilestone } from '@/domain/rewards/milestones';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useIsStored } from '@/hooks/use-is-stored';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectStreak } from '@/store/selectors';
import type { StackParams } from '@/types/navigation';

export function LessonResults({
  lessonId,
  isReplay,
  earnedXp,
  firstTryShare,
  newCardCount,
  milestones,
  savedProjectTitle,
}: StackParams['LessonComplete']): ReactNode {
  const lesson = getLesson(curriculum, lessonId);
  const course = getCourse(curriculum, lesson.courseId);
  const { icon } = useCourseAppearance(course.id);
  const streak = useAppSelector(selectStreak);
  const toastMilestone = useAppSelector((state) => state.celebrations.toastMilestone);
  const isProjectStored = useIsStored(savedProjectTitle);
  useAnnouncement(`Lesson complete. ${earnedXp} XP earned.`);

  return (
    <SceneBody courseId={course.id} pose="happy" title="Lesson complete!" message={lesson.title}>
      <Row gap="sm">
        <StatTile
          icon="bolt"
          value={earnedXp}
          prefix="+"
          caption={isReplay ? 'replay XP' : 'XP earned'}
        />
        <StatTile
          icon="target"
          value={Math.round(firstTryShare * 100)}
          suffix="%"
          caption="first try"
        />
        <StatTile
          icon="cards"
          value={newCardCount}
          caption={newCardCount === 1 ? 'new card' : 'new cards'}
        />
      </Row>
      {isProjectStored && (
        <Notice
          tone="info"
          icon="save"
          message={`Your program, “${savedProjectTitle}”, is in the Playground under My snippets.`}
        />
      )}
      {milestones.filter(isMinorMilestone).map((milestone, index) => (
        <MilestoneCard
          key={index}
          milestone={milestone}
          shouldAnnounce={milestone !== toastMilestone}
        />
      ))}
      <StreakWeek title={`${streak}-day streak`} />
      <Card>
        <Row>
          <PixelIcon name={icon} size={48} />
          <Column gap="xs" isFlexible>
            <AppText variant="strong">{course.title}</AppText>
            <CourseProgressBar course={course} />
          </Column>
        </Row>
      </Card>
    </SceneBody>
  );
}
