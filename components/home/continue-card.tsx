import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CourseScene } from '@/components/ui/course-scene';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { getCourse } from '@/domain/curriculum';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useCourseCompletion } from '@/hooks/use-course-completion';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectLessonToContinue, selectSolvedChallenges, selectStepIndex } from '@/store/selectors';
import type { Lesson } from '@/types/content';

export function ContinueCard(): ReactNode {
  const lesson = useAppSelector(selectLessonToContinue);
  return lesson ? <NextLessonCard lesson={lesson} /> : <CurriculumCompleteCard />;
}

function NextLessonCard({ lesson }: { lesson: Lesson }): ReactNode {
  const navigation = useAppNavigation();
  const course = getCourse(curriculum, lesson.courseId);
  const { icon } = useCourseAppearance(course.id);
  const { percent } = useCourseCompletion(course.id);
  const isTallWindow = useIsTallWindow();
  const isStarted = useAppSelector((state) => state.progress[lesson.id]?.state === 'in_progress');
  return (
    <Card>
      {isTallWindow && (
        <Card isFlush>
          <CourseScene courseId={course.id} height={216} />
        </Card>
      )}
      <Row gap="sm">
        <PixelIcon name={icon} size={48} />
        <Column gap="none" isFlexible>
          <AppText
            variant="label"
            color="textSecondary"
          >{`${course.title}\u00a0· ${percent}%`}</AppText>
          <AppText variant="heading">{lesson.title}</AppText>
        </Column>
        <View style={styles.courseButton}>
          <PlainIconButton
            label={`${course.title}, ${percent}% complete, see all lessons`}
            icon="map-outline"
            color="link"
            onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          />
        </View>
      </Row>
      {isStarted && <LessonProgressBar lesson={lesson} />}
      <Button
        label={lesson.order === 1 && !isStarted ? `Start ${course.title}` : 'Continue'}
        tone="primary"
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      />
    </Card>
  );
}

function LessonProgressBar({ lesson }: { lesson: Lesson }): ReactNode {
  const stepIndex = useAppSelector((state) => selectStepIndex(state, lesson));
  return (
    <ProgressBar
      label="Lesson progress"
      fraction={stepIndex / lesson.steps.length}
      valueText={`Step ${stepIndex + 1} of ${lesson.steps.length}`}
    />
  );
}

function CurriculumCompleteCard(): ReactNode {
  const navigation = useAppNavigation();
  const hasUnsolvedChallenges =
    useAppSelector(selectSolvedChallenges).length < curriculum.challenges.length;
  return (
    <Card color="rewardSurface">
      <Row>
        <PixelIcon name="trophy" size={48} />
        <Column isFlexible>
          <AppText variant="heading">You’ve finished every lesson!</AppText>
        </Column>
      </Row>
      <AppText variant="bodySmall" color="textSecondary">
        {hasUnsolvedChallenges
          ? 'Now put it all together: whole problems, written by you from the first line.'
          : 'Keep it fresh with your flashcards, and build something of your own.'}
      </AppText>
      {hasUnsolvedChallenges ? (
        <Button
          label="Solve a challenge"
          tone="primary"
          onPress={() => navigation.navigate('Challenges')}
        />
      ) : (
        <Button
          label="Open the Playground"
          tone="primary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Playground' })}
        />
      )}
    </Card>
  );
}

// The touch target overlaps the adjacent gaps, which leaves more width for the titles.
const styles = StyleSheet.create({ courseButton: { marginHorizontal: -SPACING.md } });
