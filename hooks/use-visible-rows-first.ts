import type { FlashListProps } from '@shopify/flash-list';

import { useDelayedFlag } from './use-delayed-flag';

/** Not 0: FlashList corrects the offsets after `initialScrollIndex` by measuring a row before it. */
const INITIAL_DRAW_DISTANCE = 10;
const DRAW_DISTANCE = 250;
/** With the default of 2, the visible rows mount over many commits. */
const LIST_OVERRIDES = { initialDrawBatchSize: 12 };

/** FlashList props that mount the visible rows at once, and the offscreen ones a moment later. */
export function useVisibleRowsFirst(): Pick<
  FlashListProps<unknown>,
  'drawDistance' | 'overrideProps'
> {
  const shouldDrawOffscreenRows = useDelayedFlag(true);
  return {
    drawDistance: shouldDrawOffscreenRows ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE,
    overrideProps: LIST_OVERRIDES,
  };
}
