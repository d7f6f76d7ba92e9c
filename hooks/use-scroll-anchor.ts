import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { useIsScreenFocused } from './use-is-screen-focused';

interface ScrollAnchor {
  initialScrollIndex: number | undefined;
  recordScrollOffset: (offset: number) => void;
}

/**
 * Positions a list whenever its screen regains the focus: at `scrollIndex` if that has changed, else
 * at the recorded position, which the list loses if its rows are measured while it is hidden.
 */
export function useScrollAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  scrollIndex?: number,
): ScrollAnchor {
  const isFocused = useIsScreenFocused();
  const [initialScrollIndex] = useState(scrollIndex);
  const appliedIndexRef = useRef(scrollIndex);
  const anchorRef = useRef<{ index: number; viewOffset: number }>(null);

  useEffect(() => {
    if (!isFocused) return;
    if (scrollIndex !== undefined && scrollIndex !== appliedIndexRef.current) {
      anchorRef.current = { index: scrollIndex, viewOffset: 0 };
    }
    appliedIndexRef.current = scrollIndex;
    if (anchorRef.current) {
      void listRef.current?.scrollToIndex({ ...anchorRef.current, animated: false });
    }
  }, [isFocused, listRef, scrollIndex]);

  function recordScrollOffset(offset: number): void {
    const list = listRef.current;
    if (!isFocused || !list) return;
    const index = Math.max(0, list.getFirstVisibleIndex());
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    anchorRef.current = { index, viewOffset: offset - rowTop };
  }

  return { initialScrollIndex, recordScrollOffset };
}
