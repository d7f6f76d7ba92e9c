import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { COURSE_APPEARANCES } from '@/constants/courses';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Course } from '@/types/content';

import { CourseProgressBar } from './course-progress-bar';
import { useCourseCompletion } from './use-course-completion';

export function CourseCard({ course }: { course: Course }): ReactNode {
  const navigation = useAppNavigation();
  const { percent } = useCourseCompletion(course.id);
  return (
    <BevelPressable
      aria-label={`${course.title}, ${course.topics}, ${percent}% complete`}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      faceStyle={styles.face}
    >
      <IconTile {...COURSE_APPEARANCES[course.id]} size={56} />
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <AppText variant="strong">{course.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {course.topics}
          </AppText>
        </Column>
        <CourseProgressBar course={course} />
      </Column>
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: CARD_PADDING, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
});
