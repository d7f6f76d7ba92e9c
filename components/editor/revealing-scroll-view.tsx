import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle, type NativeScrollPoint } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { runAfterMount } from '@/components/ui/run-after-mount';
import { getRevealingOffset } from '@/domain/editor/viewport';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface RevealingScrollViewProps {
  axis: 'x' | 'y';
  /** The part of the content, in points along `axis`, to keep in view. */
  targetStart: number;
  targetEnd: number;
  onChangeViewportSize?: (viewportSize: number) => void;
  onChangeOffset?: (offset: number) => void;
  testID?: string;
  children: ReactNode;
}

/** Scrolls freely, and back to the target whenever that moves or the viewport is resized. */
export function RevealingScrollView({
  axis,
  targetStart,
  targetEnd,
  onChangeViewportSize,
  onChangeOffset,
  testID,
  children,
}: RevealingScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const viewportSizeRef = useRef(0);

  const revealTarget = useLatestCallback((): void => {
    const viewportSize = viewportSizeRef.current;
    if (viewportSize === 0) return;
    // The starts of the lines show their indentation, so they return whenever they fit.
    const offset =
      axis === 'x' && targetEnd <= viewportSize
        ? 0
        : getRevealingOffset(offsetRef.current, viewportSize, targetStart, targetEnd);
    if (offset === offsetRef.current) return;
    offsetRef.current = offset;
    scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
  });
  useEffect(() => runAfterMount(revealTarget), [revealTarget, targetStart, targetEnd]);

  function recordLayout({ width, height }: LayoutRectangle): void {
    const size = axis === 'x' ? width : height;
    if (size === viewportSizeRef.current) return;
    viewportSizeRef.current = size;
    onChangeViewportSize?.(size);
    runAfterMount(revealTarget);
  }

  function recordOffset(contentOffset: NativeScrollPoint): void {
    offsetRef.current = contentOffset[axis];
    onChangeOffset?.(contentOffset[axis]);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={testID ?? `editor-scroll-${axis}`}
      horizontal={axis === 'x'}
      nestedScrollEnabled
      bounces={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={(event) => recordLayout(event.nativeEvent.layout)}
      onScroll={(event) => recordOffset(event.nativeEvent.contentOffset)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
});
