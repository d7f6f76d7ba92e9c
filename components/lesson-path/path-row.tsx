import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  calculateMarkerX,
  MAX_PATH_COLUMN_WIDTH,
  sampleSegment,
} from '@/domain/lesson-path/geometry';
import type { PathRowData } from '@/domain/lesson-path/path-rows';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { CURSOR_SIZE, MIN_ROW_HEIGHTS } from './dimensions';
import { useLessonPath } from './lesson-path-context';
import { PathCanvas } from './path-canvas';
import { PathCursor } from './path-cursor';
import { PathStroke } from './path-stroke';
import { TargetMarker } from './target-marker';

// Distances from the centre of a marker to the content beside it.
const LABEL_OFFSET = CURSOR_SIZE.width / 2;
const CARD_OFFSET = LABEL_OFFSET + SPACING.sm;

interface PathRowProps {
  row: PathRowData;
  rowIndex: number;
  /** Centred on the path, unless the cursor is there. */
  marker?: ReactNode;
  /** Laid out from the marker towards the other side. */
  children?: ReactNode;
}

/** A row's ground and path segment, which follow the height of its content. */
export function PathRow({ row, rowIndex, marker, children }: PathRowProps): ReactNode {
  const { width, cursor } = useLessonPath();
  const minHeight = MIN_ROW_HEIGHTS[row.type];
  const [height, updateHeight] = useLayoutSize('height', minHeight);
  const markerX = calculateMarkerX(row.segment, { width, height });
  // Padding that followed `height` could rewrap the text, which would change `height` again.
  const contentX = calculateMarkerX(row.segment, { width, height: minHeight });
  const contentOffset = row.type === 'lesson' ? LABEL_OFFSET : CARD_OFFSET;
  const margin = Math.max(0, width - MAX_PATH_COLUMN_WIDTH) / 2 + SPACING.lg;
  const sideStyle =
    row.segment.exit.side === 'left'
      ? { paddingLeft: contentX + contentOffset, paddingRight: margin }
      : [styles.reversed, { paddingLeft: margin, paddingRight: width - contentX + contentOffset }];
  const hasCursor = rowIndex === cursor.rowIndex;
  const isTarget = rowIndex === cursor.targetIndex;

  return (
    <View testID={row.key} onLayout={updateHeight} style={[styles.row, { minHeight }, sideStyle]}>
      <PathCanvas height={height}>
        <PathStroke points={sampleSegment(row.segment, { width, height })} rowIndex={rowIndex} />
      </PathCanvas>
      {children}
      <View aria-hidden style={[styles.marker, { left: markerX - CURSOR_SIZE.width / 2 }]}>
        {!isTarget && marker}
        {isTarget && !hasCursor && <TargetMarker>{marker}</TargetMarker>}
        {hasCursor && (
          <PathCursor hasAward={row.type === 'end' && row.completion.percent === 100} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: CURSOR_SIZE.width,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
