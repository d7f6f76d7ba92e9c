import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { CourseScene } from '@/components/ui/course-scene';
import { Column } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseCompletion } from '@/hooks/use-course-completion';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectLessonToContinue } from '@/store/selectors';
import type { Course } from '@/types/content';

import { CourseProgressBar } from './course-progress-bar';

/** A card of this width has room for the course's topics and a taller scene. */
const WIDE_CARD_WIDTH = 240;
const BADGE_SIZE = 28;
const BADGE_MARGIN = 6;

interface CourseCardProps {
  course: Course;
  width: number;
}

export function CourseCard({ course, width }: CourseCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { percent } = useCourseCompletion(course.id);
  const isCurrent = useAppSelector(
    (state) => selectLessonToContinue(state)?.courseId === course.id,
  );
  const isWide = width >= WIDE_CARD_WIDTH;
  const isTallWindow = useIsTallWindow();
  const phoneSceneHeight = isWide ? 112 : 96;
  return (
    <View style={styles.card}>
      <BevelPressable
        aria-label={`${course.title}, ${isWide ? `${course.topics}, ` : ''}${percent}% complete`}
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        style={styles.card}
        faceStyle={styles.face}
      >
        <View style={styles.scene}>
          <CourseScene
            courseId={course.id}
            height={isTallWindow ? 168 : phoneSceneHeight}
            cropPosition={isCurrent ? 1 : 0.1}
          >
            {isCurrent && <Mascot pose="idle" size={isTallWindow ? 96 : 48} />}
          </CourseScene>
          {percent === 100 && (
            <View style={styles.award}>
              <PixelIcon name="crown" size={32} />
            </View>
          )}
        </View>
        <Column gap="xs" style={styles.details}>
          <View>
            <AppText variant="strong">{course.title}</AppText>
            {isWide && (
              <AppText variant="caption" color="textSecondary">
                {course.topics}
              </AppText>
            )}
          </View>
          <CourseProgressBar course={course} />
        </Column>
      </BevelPressable>
      {/* Outside the button, whose accessible name must contain all of its visible text. */}
      <View aria-hidden style={styles.order}>
        <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {course.order}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  face: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden' },
  scene: { borderBottomWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  order: {
    position: 'absolute',
    top: BADGE_MARGIN,
    left: BADGE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md - OUTLINE_WIDTH,
    borderColor: colors.onAccent,
    backgroundColor: colors.thumb,
    pointerEvents: 'none',
  },
  award: { position: 'absolute', top: SPACING.xs, right: BADGE_MARGIN },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md - OUTLINE_WIDTH,
    paddingVertical: SPACING.sm,
  },
}));
