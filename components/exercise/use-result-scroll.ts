import { useEffect, useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { runAfterMount } from '@/components/ui/run-after-mount';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

/** Keeps the editor's last lines visible above the result, where the window has room. */
const EDITOR_CONTEXT_HEIGHTS = { shortWindow: 12, tallWindow: 146 };

interface ResultScroll {
  scrollViewProps: Pick<ScrollViewProps, 'onLayout'> & { ref: Ref<ScrollView> };
  resultProps: Pick<ViewProps, 'onLayout'>;
}

/** After Run or Check, scrolls the exercise so that what follows the editor is in view. */
export function useResultScroll({
  isTyping,
  hasResult,
}: {
  isTyping: boolean;
  hasResult: boolean;
}): ResultScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const resultOffset = useRef(0);
  const contextHeight = EDITOR_CONTEXT_HEIGHTS[useIsShortWindow() ? 'shortWindow' : 'tallWindow'];
  const isMotionReduced = useReducedMotion();

  // iOS keeps the scroll offset when the content shrinks, which would hide the editor.
  useEffect(() => {
    if (isTyping) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isTyping]);

  function scrollToResult(): void {
    if (isTyping || !hasResult) return;
    const y = Math.max(0, resultOffset.current - contextHeight);
    runAfterMount(() => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToResult },
    resultProps: {
      onLayout: ({ nativeEvent }) => {
        resultOffset.current = nativeEvent.layout.y;
        scrollToResult();
      },
    },
  };
}
