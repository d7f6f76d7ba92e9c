import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** One dimension of a view, and the view's `onLayout`. It is `estimate` until the first layout. */
export function useLayoutSize(
  dimension: 'width' | 'height',
  estimate: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimate);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen measures 0.
    if (layout[dimension] > 0) setSize(layout[dimension]);
  }

  return [size, updateSize];
}
