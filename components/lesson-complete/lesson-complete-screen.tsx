import type { ReactNode } from 'react';

import { MilestoneCard } from '@/components/celebration/milestone-card';
import { CourseProgressBar } from '@/components/courses/course-progress-bar';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { MascotScene } from '@/components/ui/mascot-scene';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { getCourse, getLesson } from '@/domain/curriculum';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectStreak } from '@/store/selectors';
import type { ScreenProps } from '@/types/navigation';

export function LessonCompleteScreen({
  route,
  navigation,
}: ScreenProps<'LessonComplete'>): ReactNode {
  const { lessonId, isReplay, earnedXp, newCardCount, milestones, savedProjectTitle } =
    route.params;
  const lesson = getLesson(curriculum, lessonId);
  const course = getCourse(curriculum, lesson.courseId);
  const streak = useAppSelector(selectStreak);
  useAnnouncement(`Lesson complete. ${earnedXp} XP earned.`);

  return (
    <Screen>
      <ScreenBody banner={<MascotScene pose="happy" hasConfetti />}>
        <Column gap="none">
          <AppText role="heading" variant="display" isCentered>
            Lesson complete!
          </AppText>
          <AppText color="textSecondary" isCentered>
            {lesson.title}
          </AppText>
        </Column>
        <Row gap="sm">
          <StatTile value={earnedXp} prefix="+" caption={isReplay ? 'replay XP' : 'XP earned'} />
          <StatTile value={newCardCount} caption={newCardCount === 1 ? 'new card' : 'new cards'} />
          <StatTile value={streak} caption="day streak" />
        </Row>
        {savedProjectTitle !== null && (
          <Notice
            tone="info"
            icon="save"
            message={`Your program, “${savedProjectTitle}”, is in the Playground under My snippets.`}
          />
        )}
        {milestones.map((milestone, index) => (
          <MilestoneCard key={index} milestone={milestone} />
        ))}
        <Card>
          <AppText variant="strong">{course.title}</AppText>
          <CourseProgressBar course={course} />
        </Card>
      </ScreenBody>
      <Footer color="background">
        <Button
          label="Continue"
          tone="success"
          onPress={() => navigation.popTo('CourseDetail', { courseId: course.id })}
        />
      </Footer>
    </Screen>
  );
}
