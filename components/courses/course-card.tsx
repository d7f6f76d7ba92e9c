import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Column } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import type { Course } from '@/types/content';

import { CourseProgressBar } from './course-progress-bar';
import { useCourseCompletion } from './use-course-completion';

export function CourseCard({ course }: { course: Course }): ReactNode {
  const navigation = useAppNavigation();
  const { percent } = useCourseCompletion(course.id);
  const { icon } = useCourseAppearance(course.id);
  return (
    <BevelPressable
      aria-label={`${course.title}, ${course.topics}, ${percent}% complete`}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      faceStyle={styles.face}
    >
      <PixelIcon name={icon} size={56} />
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
