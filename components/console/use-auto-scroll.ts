import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';

import { runAfterMount } from '@/components/ui/run-after-mount';
import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { useRunnerState } from '@/hooks/use-runner-state';

import type { PythonRun } from './use-python-run';

type AutoScrollProps = Pick<
  FlashListProps<ConsoleRow>,
  'onContentSizeChange' | 'onLayout' | 'onScrollBeginDrag'
> & {
  ref: Ref<FlashListRef<ConsoleRow>>;
};

/** Keeps the end of the output in view. A drag pauses that until the next run or answer. */
export function useAutoScroll({ phase, rows }: PythonRun): AutoScrollProps {
  const listRef = useRef<FlashListRef<ConsoleRow>>(null);
  const isPaused = useRef(false);
  // The notice is read from its first line.
  const hasOnlyFailureNotice = useRunnerState() === 'failed' && rows.length === 0;

  useEffect(() => {
    if (phase === 'running') isPaused.current = false;
  }, [phase]);

  function scrollToEnd(): void {
    if (isPaused.current || hasOnlyFailureNotice) return;
    runAfterMount(() => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }));
  }

  return {
    ref: listRef,
    onContentSizeChange: scrollToEnd,
    onLayout: scrollToEnd,
    onScrollBeginDrag: () => {
      isPaused.current = true;
    },
  };
}
