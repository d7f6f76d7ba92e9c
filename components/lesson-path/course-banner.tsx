import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CourseScene } from '@/components/ui/course-scene';
import { Mascot } from '@/components/ui/mascot';
import { SPACING } from '@/constants/theme';
import { MAX_PATH_COLUMN_WIDTH } from '@/domain/lesson-path/geometry';
import { useCourseCompletion } from '@/hooks/use-course-completion';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { useLessonPath } from './lesson-path-context';
import { PathCanvas } from './path-canvas';

const ESTIMATED_TEXT_HEIGHT = 96;

export function CourseBanner(): ReactNode {
  const { course } = useLessonPath();
  const isShortWindow = useIsShortWindow();
  const isTallWindow = useIsTallWindow();
  const phoneSceneHeight = isShortWindow ? 112 : 152;
  const [textHeight, updateTextHeight] = useLayoutSize('height', ESTIMATED_TEXT_HEIGHT);
  const { completedCount, totalCount, percent } = useCourseCompletion(course.id);
  return (
    <>
      <CourseScene courseId={course.id} height={isTallWindow ? 300 : phoneSceneHeight}>
        <Mascot pose={percent === 100 ? 'happy' : 'idle'} size={isTallWindow ? 192 : 96} />
      </CourseScene>
      <View onLayout={updateTextHeight}>
        <PathCanvas height={textHeight} />
        <View style={styles.text}>
          <AppText role="heading" variant={isShortWindow ? 'title' : 'display'} isScaleCapped>
            {course.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${course.summary} `}
            <AppText variant="captionStrong">
              {`${completedCount}\u00a0of\u00a0${totalCount}\u00a0lessons`}
            </AppText>
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    width: '100%',
    maxWidth: MAX_PATH_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
