import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { runAfterMount } from '@/components/ui/run-after-mount';
import type { LineRange } from '@/domain/syntax/text-runs';

/** A chunk is one `Svg` or `Text`, and phones draw each of those into one bitmap. */
const MAX_CHUNK_HEIGHT = 400;
/** Lines up to this height are shown whole, which spares a page a nested scroll view. */
const MAX_UNSCROLLED_HEIGHT = 3 * MAX_CHUNK_HEIGHT;
const VIEWPORT_HEIGHT_RATIO = 0.6;

interface MountedLines<Line> {
  lineRange: LineRange;
  chunks: { key: number; lines: Line[] }[];
}

interface LineViewportProps<Line> {
  lines: Line[];
  lineHeight: number;
  maxHeight?: number;
  /** One-based. The viewport scrolls when it changes. */
  centeredLine?: number;
  /** Returns a view as tall as all `lines`, with the mounted ones at their offset. */
  children: (mountedLines: MountedLines<Line>) => ReactNode;
}

/** Scrolls through read-only lines of one height, and mounts only the chunks near the viewport. */
export function LineViewport<Line>({
  lines,
  lineHeight,
  maxHeight,
  centeredLine = 0,
  children,
}: LineViewportProps<Line>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { height: windowHeight } = useWindowDimensions();
  const viewportHeight = maxHeight ?? windowHeight * VIEWPORT_HEIGHT_RATIO;
  const contentHeight = lines.length * lineHeight;
  const chunkLineCount = Math.floor(MAX_CHUNK_HEIGHT / lineHeight);
  const chunkHeight = chunkLineCount * lineHeight;
  const chunks = useMemo(
    () =>
      chunk(lines, chunkLineCount).map((chunkLines, index) => ({
        key: index,
        lines: chunkLines,
      })),
    [lines, chunkLineCount],
  );

  const targetOffset = Math.max(0, centeredLine * lineHeight - viewportHeight / 2);
  const [position, setPosition] = useState({ targetOffset: 0, chunkIndex: 0 });
  // Waiting for the scroll event would show a blank frame after a long jump.
  if (position.targetOffset !== targetOffset) {
    setPosition({ targetOffset, chunkIndex: Math.floor(targetOffset / chunkHeight) });
  }
  useEffect(
    () =>
      runAfterMount(() => scrollViewRef.current?.scrollTo({ y: targetOffset, animated: false })),
    [targetOffset],
  );

  function trackScrollOffset(offset: number): void {
    const chunkIndex = Math.floor(offset / chunkHeight);
    if (chunkIndex !== position.chunkIndex) setPosition({ targetOffset, chunkIndex });
  }

  function renderChunks(startIndex: number, endIndex: number): ReactNode {
    const lineRange = {
      startIndex: startIndex * chunkLineCount,
      endIndex: Math.min(endIndex * chunkLineCount, lines.length),
    };
    return children({ lineRange, chunks: chunks.slice(startIndex, endIndex) });
  }

  if (maxHeight === undefined && contentHeight <= MAX_UNSCROLLED_HEIGHT) {
    return renderChunks(0, chunks.length);
  }
  const firstVisibleIndex = clamp(position.chunkIndex, 0, chunks.length - 1);
  const visibleChunkCount = Math.ceil(viewportHeight / chunkHeight) + 1;
  return (
    <ScrollView
      ref={scrollViewRef}
      testID="line-viewport"
      nestedScrollEnabled
      bounces={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.y)}
      style={{ maxHeight: viewportHeight }}
    >
      {renderChunks(Math.max(0, firstVisibleIndex - 1), firstVisibleIndex + visibleChunkCount + 1)}
    </ScrollView>
  );
}
