import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { CelebrationSequence } from '@/components/celebration/celebration-sequence';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { getLesson } from '@/domain/curriculum';
import { isMajorMilestone } from '@/domain/rewards/milestones';
import { curriculum } from '@/services/curriculum';
import type { ScreenProps } from '@/types/navigation';

import { LessonResults } from './lesson-results';

/** The lesson's results, followed by each major milestone that its completion earned. */
export function LessonCompleteScreen({
  route,
  navigation,
}: ScreenProps<'LessonComplete'>): ReactNode {
  const { lessonId, isReplay, milestones } = route.params;
  const { courseId } = getLesson(curriculum, lessonId);
  const majorMilestones = milestones.filter(isMajorMilestone);
  const [isCelebrating, setIsCelebrating] = useState(false);
  // Both Continue and the system's back action lead to the celebrations first.
  usePreventRemove(majorMilestones.length > 0 && !isCelebrating, () => setIsCelebrating(true));

  function openCourse(): void {
    navigation.popTo('CourseDetail', {
      courseId,
      completedLessonId: isReplay ? undefined : lessonId,
    });
  }

  if (isCelebrating) {
    return (
      <CelebrationSequence milestones={majorMilestones} courseId={courseId} onFinish={openCourse} />
    );
  }
  return (
    <Screen>
      <LessonResults {...route.params} />
      <Footer color="background">
        <Button label="Continue" tone="success" onPress={openCourse} />
      </Footer>
    </Screen>
  );
}
