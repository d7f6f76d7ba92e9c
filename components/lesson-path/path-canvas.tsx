import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createCheckerData } from '@/domain/lesson-path/geometry';
import { useCourseAppearance } from '@/hooks/use-course-appearance';

import { useLessonPath } from './lesson-path-context';

/** Covers the gap that pixel rounding can leave between two rows. */
const ROW_OVERLAP = 1;

interface PathCanvasProps {
  /** The parent's last measured height. The drawing stretches to fit until the next measurement. */
  height: number;
  /** SVG elements. */
  children?: ReactNode;
}

/** Fills its parent with an SVG of the course's checker pattern. */
export function PathCanvas({ height, children }: PathCanvasProps): ReactNode {
  const { course, width } = useLessonPath();
  const { groundColors } = useCourseAppearance(course.id);
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height + ROW_OVERLAP}`}
        preserveAspectRatio="none"
      >
        <Path d={createCheckerData({ width, height })} fill={groundColors[1]} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -ROW_OVERLAP,
    pointerEvents: 'none',
  },
});
