import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createCursorKeyframes, type CursorKeyframes } from '@/domain/lesson-path/cursor-keyframes';
import {
  findCursorIndex,
  findCursorStartIndex,
  findScrollIndex,
  listPathRows,
  type PathRowData,
} from '@/domain/lesson-path/path-rows';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useScrollAnchor } from '@/hooks/use-scroll-anchor';
import { useAppSelector } from '@/hooks/use-store';
import { useVisibleRowsFirst } from '@/hooks/use-visible-rows-first';
import { curriculum } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import type { Course } from '@/types/content';

import { CourseBanner } from './course-banner';
import { MIN_ROW_HEIGHTS } from './dimensions';
import { EndRow } from './end-row';
import { LessonPathContext } from './lesson-path-context';
import { LessonRow } from './lesson-row';
import { ModuleRow } from './module-row';
import { PathCell } from './path-cell';
import { PathRow } from './path-row';
import { usePathCursor } from './use-path-cursor';

interface LessonPathProps {
  course: Course;
  /** The cursor moves on from this lesson after the first render. */
  completedLessonId?: string;
  onScroll: (offset: number) => void;
}

function renderRow({ item: row, index }: ListRenderItemInfo<PathRowData>): ReactElement {
  switch (row.type) {
    case 'connector':
      return <PathRow row={row} rowIndex={index} />;
    case 'module':
      return <ModuleRow row={row} />;
    case 'lesson':
    case 'openLesson':
      return <LessonRow row={row} rowIndex={index} />;
    case 'end':
      return <EndRow row={row} rowIndex={index} />;
  }
}

/** A course's modules and lessons along one path, scrolled to the current lesson. */
export function LessonPath({ course, completedLessonId, onScroll }: LessonPathProps): ReactNode {
  const listRef = useRef<FlashListRef<PathRowData>>(null);
  // The screen transition starts with the first commit, so the rows mount in a second one.
  const shouldMountList = useDeferredValue(true, false);
  const drawProps = useVisibleRowsFirst();
  const { bottom } = useSafeAreaInsets();
  const { groundColors } = useCourseAppearance(course.id);
  const [width, updateWidth] = useLayoutSize('width', useWindowDimensions().width);
  const progress = useAppSelector(selectProgressOverview);
  // React Compiler does not memoise this call, and new `rows` render every row again.
  const rows = useMemo(() => listPathRows(curriculum, progress, course.id), [progress, course.id]);
  const scrollIndex = findScrollIndex(rows, useIsShortWindow() ? 1 : 2);
  const { initialScrollIndex, recordScrollOffset } = useScrollAnchor(listRef, scrollIndex);

  function measureKeyframes(fromIndex: number, toIndex: number): CursorKeyframes {
    const measuredRows = rows.slice(fromIndex, toIndex + 1).map(({ segment, type }, offset) => {
      const layout = listRef.current?.getLayout(fromIndex + offset);
      return { segment, size: { width, height: layout?.height ?? MIN_ROW_HEIGHTS[type] } };
    });
    return createCursorKeyframes(fromIndex, measuredRows);
  }

  const cursor = usePathCursor(
    findCursorStartIndex(rows, completedLessonId),
    findCursorIndex(rows),
    measureKeyframes,
  );

  return (
    <LessonPathContext value={{ course, rows, width, cursor }}>
      <View onLayout={updateWidth} style={[styles.ground, { backgroundColor: groundColors[0] }]}>
        {shouldMountList && (
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            CellRendererComponent={PathCell}
            ListHeaderComponent={CourseBanner}
            initialScrollIndex={initialScrollIndex}
            {...drawProps}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              recordScrollOffset(contentOffset.y);
              onScroll(contentOffset.y);
            }}
            contentContainerStyle={{ paddingBottom: bottom }}
          />
        )}
      </View>
    </LessonPathContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
