import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { MARKER_FRACTION } from '@/domain/lesson-path/cursor-keyframes';
import { createDotData, createLineData } from '@/domain/lesson-path/geometry';
import { useTheme } from '@/hooks/use-theme';
import type { Point } from '@/types/geometry';

import { useLessonPath } from './lesson-path-context';

interface StrokeLayer {
  createData: (points: Point[], fraction: number) => string;
  color: ColorName;
  strokeWidth: number;
  strokeLinecap: PathProps['strokeLinecap'];
}

// A square cap continues a slanted line past the row's edge, where the SVG clips it.
const FILLED_LAYERS: StrokeLayer[] = [
  { createData: createLineData, color: 'onAccent', strokeWidth: 48, strokeLinecap: 'square' },
  { createData: createLineData, color: 'mascotShade', strokeWidth: 43, strokeLinecap: 'square' },
  { createData: createLineData, color: 'success', strokeWidth: 35, strokeLinecap: 'square' },
  { createData: createDotData, color: 'mascotShade', strokeWidth: 10, strokeLinecap: 'round' },
];

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PathStrokeProps {
  points: Point[];
  rowIndex: number;
}

/** One row's part of the path: filled up to the cursor, and dotted after it. */
export function PathStroke({ points, rowIndex }: PathStrokeProps): ReactNode {
  const { colors } = useTheme();
  const { rows, cursor } = useLessonPath();
  const filledFraction = cursor.rowIndex + MARKER_FRACTION - rowIndex;
  const isAnimated =
    cursor.rowIndex < cursor.targetIndex &&
    rowIndex >= cursor.rowIndex &&
    rowIndex <= cursor.targetIndex;

  return (
    <>
      {filledFraction < 1 && (
        <Path
          d={createDotData(points, rowIndex === rows.length - 1 ? MARKER_FRACTION : 1)}
          stroke={colors.textSecondary}
          strokeOpacity={0.45}
          strokeWidth={7}
          strokeLinecap="round"
        />
      )}
      {(isAnimated || filledFraction > 0) &&
        FILLED_LAYERS.map(({ createData, color, ...stroke }, layerIndex) => {
          const pathProps: PathProps = { ...stroke, stroke: colors[color], fill: 'none' };
          return isAnimated ? (
            <AnimatedLayer
              key={layerIndex}
              points={points}
              rowIndex={rowIndex}
              position={cursor.position}
              createData={createData}
              pathProps={pathProps}
            />
          ) : (
            <Path key={layerIndex} {...pathProps} d={createData(points, filledFraction)} />
          );
        })}
    </>
  );
}

interface AnimatedLayerProps extends PathStrokeProps {
  position: DerivedValue<number>;
  createData: StrokeLayer['createData'];
  pathProps: PathProps;
}

function AnimatedLayer({
  points,
  rowIndex,
  position,
  createData,
  pathProps,
}: AnimatedLayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    d: createData(points, position.get() - rowIndex),
  }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}
