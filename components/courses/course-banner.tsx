import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import { CONTENT_COLUMN, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Course } from '@/types/content';

import { useCourseCompletion } from './use-course-completion';

export function CourseBanner({ course }: { course: Course }): ReactNode {
  const styles = useStyles();
  const { completedCount, totalCount, percent } = useCourseCompletion(course.id);
  return (
    <View style={[styles.banner, { backgroundColor: COURSE_APPEARANCES[course.id]?.accentColor }]}>
      <Row gap="sm" style={styles.content}>
        <Column gap="sm" isFlexible>
          <AppText role="heading" variant="display" color="onAccent" isScaleCapped>
            {course.title}
          </AppText>
          <AppText variant="caption" color="onAccent">
            {course.summary}
          </AppText>
          <AppText
            variant="strong"
            color="onAccent"
          >{`${completedCount} of ${totalCount} lessons · ${percent}%`}</AppText>
        </Column>
        <Mascot pose={percent === 100 ? 'happy' : 'coding'} size={96} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { borderBottomWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  content: { ...CONTENT_COLUMN, padding: SPACING.lg },
}));
