import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefCallback } from 'react';
import type { ScrollView, ViewProps } from 'react-native';

import { runAfterMount } from '@/components/ui/run-after-mount';

interface AutoScroll<Item> {
  listProps: Pick<
    FlashListProps<Item>,
    'onContentSizeChange' | 'onLayout' | 'onScrollBeginDrag'
  > & { ref: RefCallback<FlashListRef<Item> | ScrollView> };
  footerProps: Pick<ViewProps, 'onLayout'>;
}

export interface AutoScrollOptions {
  /** A drag pauses the scrolling until this changes. */
  scrollKey: unknown;
  /** How much of the last rows stays in view when the footer does not fit below them. */
  minVisibleRowsHeight?: number;
}

/** Scrolls towards the end of the list, but never past the start of its footer. */
export function useAutoScroll<Item>({
  scrollKey,
  minVisibleRowsHeight = 0,
}: AutoScrollOptions): AutoScroll<Item> {
  const listRef = useRef<FlashListRef<Item> | ScrollView>(null);
  const heights = useRef({ content: 0, footer: 0, viewport: 0 });
  const isPaused = useRef(false);

  useEffect(() => {
    isPaused.current = false;
  }, [scrollKey]);

  function scrollToOffset(y: number): void {
    const list = listRef.current;
    const scrollView = list && 'scrollTo' in list ? list : list?.getNativeScrollRef();
    scrollView?.scrollTo({ y, animated: false });
  }

  function updateHeight(name: keyof typeof heights.current, height: number): void {
    heights.current[name] = height;
    if (isPaused.current) return;
    const { content, footer, viewport } = heights.current;
    const y = Math.max(0, content - Math.max(viewport, footer + minVisibleRowsHeight));
    runAfterMount(() => scrollToOffset(y));
  }

  return {
    listProps: {
      ref: (list) => {
        listRef.current = list;
      },
      onContentSizeChange: (_width, height) => updateHeight('content', height),
      onLayout: ({ nativeEvent }) => updateHeight('viewport', nativeEvent.layout.height),
      onScrollBeginDrag: () => {
        isPaused.current = true;
      },
    },
    footerProps: {
      onLayout: ({ nativeEvent }) => updateHeight('footer', nativeEvent.layout.height),
    },
  };
}
