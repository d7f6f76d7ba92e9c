import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useCourseAppearance } from '@/hooks/use-course-appearance';

export const SCENE_ASPECT_RATIO = 432 / 168;
/** A wider crop would remove more than the sky. */
const MAX_ASPECT_RATIO = 432 / 120;

interface CourseSceneProps {
  courseId: string;
  /** The scene exceeds `height` where its width would exceed `MAX_ASPECT_RATIO`. */
  height: number;
  /** The part that a narrow scene shows, from 0 (left edge) to 1 (right edge). */
  cropPosition?: number;
  /** Aligned to the bottom right, which every image leaves free. */
  children?: ReactNode;
}

/** A course's landscape, scaled to cover the available width and anchored at the bottom. */
export function CourseScene({
  courseId,
  height,
  cropPosition = 0.7,
  children,
}: CourseSceneProps): ReactNode {
  const { sceneImage, skyColor } = useCourseAppearance(courseId);
  const cropPercent = cropPosition * 100;
  return (
    <View style={[styles.scene, { minHeight: height, backgroundColor: skyColor }]}>
      <View style={styles.spacer} />
      <View
        style={[
          styles.imagePosition,
          {
            minWidth: height * SCENE_ASPECT_RATIO,
            left: `${cropPercent}%`,
            transform: [{ translateX: `${-cropPercent}%` }],
          },
        ]}
      >
        <View style={styles.imageFrame}>
          <Image aria-hidden source={sceneImage} fadeDuration={0} style={styles.image} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
  spacer: { width: '100%', aspectRatio: MAX_ASPECT_RATIO },
  imagePosition: { position: 'absolute', bottom: 0, width: '100%' },
  imageFrame: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO },
  image: { position: 'absolute', width: '100%', height: '100%' },
  content: { position: 'absolute', right: SPACING.md, bottom: SPACING.xs },
});
