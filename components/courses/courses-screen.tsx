import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { COURSE_APPEARANCES } from '@/constants/courses';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum } from '@/services/curriculum';
import type { Course } from '@/types/content';

import { CourseProgressBar } from './course-progress-bar';
import { useCourseCompletion } from './use-course-completion';

export function CoursesScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Courses" trailing={<SearchButton />} />
      <FlashList
        data={curriculum.courses}
        keyExtractor={(course) => course.id}
        renderItem={({ item }) => <CourseCard course={item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function CourseCard({ course }: { course: Course }): ReactNode {
  const navigation = useAppNavigation();
  const { percent } = useCourseCompletion(course.id);
  return (
    <BevelPressable
      aria-label={`${course.title}, ${percent}% complete`}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      style={styles.card}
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
  list: { paddingVertical: SPACING.md },
  card: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: 5 },
  face: { gap: 14, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
