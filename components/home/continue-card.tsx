import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { getCourse } from '@/domain/curriculum';
import { getStepIndex } from '@/domain/progress/lesson-progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useCourseCompletion } from '@/hooks/use-course-completion';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectLessonToContinue, selectProgressOverview } from '@/store/selectors';
import type { Lesson } from '@/types/content';

export function ContinueCard(): ReactNode {
  const lesson = useAppSelector(selectLessonToContinue);
  return lesson ? <NextLessonCard lesson={lesson} /> : <CurriculumCompleteCard />;
}

function NextLessonCard({ lesson }: { lesson: Lesson }): ReactNode {
  const navigation = useAppNavigation();
  const progress = useAppSelector(selectProgressOverview)[lesson.id];
  const course = getCourse(curriculum, lesson.courseId);
  const { icon } = useCourseAppearance(course.id);
  const { percent } = useCourseCompletion(course.id);
  const isStarted = progress?.state === 'in_progress';
  const stepIndex = getStepIndex(lesson, progress?.currentStepId ?? null);
  return (
    <Card>
      <Row>
        <PixelIcon name={icon} size={48} />
        <Column gap="none" isFlexible>
          <AppText
            variant="label"
            color="textSecondary"
          >{`${course.title}\u00a0· ${percent}%`}</AppText>
          <AppText variant="heading">{lesson.title}</AppText>
        </Column>
        <IconButton
          label={`${course.title}, ${percent}% complete, see all lessons`}
          icon="map-outline"
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        />
      </Row>
      {isStarted && (
        <ProgressBar
          label="Lesson progress"
          fraction={stepIndex / lesson.steps.length}
          valueText={`Step ${stepIndex + 1} of ${lesson.steps.length}`}
        />
      )}
      <Button
        label={lesson.order === 1 && !isStarted ? `Start ${course.title}` : 'Continue'}
        tone="primary"
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      />
    </Card>
  );
}

function CurriculumCompleteCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card color="rewardSurface">
      <Row>
        <PixelIcon name="trophy" size={48} />
        <Column isFlexible>
          <AppText variant="heading">You’ve finished every lesson!</AppText>
        </Column>
      </Row>
      <AppText variant="bodySmall" color="textSecondary">
        Keep it fresh with your flashcards, and build something of your own.
      </AppText>
      <Button
        label="Open the Playground"
        tone="primary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Playground' })}
      />
    </Card>
  );
}
