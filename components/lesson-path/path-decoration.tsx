import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { PathSide } from '@/domain/lesson-path/geometry';
import { useCourseAppearance } from '@/hooks/use-course-appearance';

import { useLessonPath } from './lesson-path-context';

const DECORATION_SIZE = 72;
const MIN_DECORATION_SIZE = 44;
/** Successive decorations leave these shares of the free width between themselves and the label. */
const GAP_SHARES = [1, 0.55, 0.85];

/** A sprite in the width that a label leaves free. It shrinks to fit, then wraps out of view. */
export function PathDecoration({ index, side }: { index: number; side: PathSide }): ReactNode {
  const { decorations } = useCourseAppearance(useLessonPath().course.id);
  const gapShare = GAP_SHARES[index % GAP_SHARES.length] ?? 1;
  return (
    <View aria-hidden style={[styles.frame, side === 'right' && styles.reversed]}>
      <View style={[styles.gap, { flexGrow: gapShare }]} />
      <Image
        source={decorations[index % decorations.length]}
        fadeDuration={0}
        resizeMode="contain"
        style={styles.image}
      />
      <View style={{ flexGrow: 1 - gapShare }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: DECORATION_SIZE,
    overflow: 'hidden',
  },
  reversed: { flexDirection: 'row-reverse' },
  gap: { width: SPACING.xs, height: DECORATION_SIZE },
  // The large `flexGrow` gives the image its full size before the gaps grow.
  image: {
    flexGrow: 100,
    width: MIN_DECORATION_SIZE,
    maxWidth: DECORATION_SIZE,
    height: DECORATION_SIZE,
  },
});
