import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  interpolate,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MARKER_FRACTION, type CursorKeyframes } from '@/domain/lesson-path/cursor-keyframes';

/** Lets the screen transition end first. */
const START_DELAY_MS = 500;
const BASE_DURATION_MS = 700;
const KEYFRAME_DURATION_MS = 12;

export interface PathCursorState {
  /** The row that renders the cursor. During a movement it is the row of departure. */
  rowIndex: number;
  /** Exceeds `rowIndex` until a movement ends. */
  targetIndex: number;
  /** A row's index plus the fraction of its segment that the cursor has passed. */
  position: DerivedValue<number>;
  /** Of the latest movement, or null before the first. */
  keyframes: SharedValue<CursorKeyframes | null>;
}

/** Moves the cursor to `targetIndex` once the screen has the focus. Losing it ends the movement. */
export function usePathCursor(
  startIndex: number,
  targetIndex: number,
  createKeyframes: (fromIndex: number, toIndex: number) => CursorKeyframes,
): PathCursorState {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [reachedIndex, setReachedIndex] = useState(startIndex);
  const rowIndex = isMotionReduced ? targetIndex : Math.min(reachedIndex, targetIndex);
  const keyframes = useSharedValue<CursorKeyframes | null>(null);
  const keyframeIndex = useSharedValue(0);

  const position = useDerivedValue(() => {
    const startPosition = rowIndex + MARKER_FRACTION;
    const positions = keyframes.get()?.positions;
    if (!positions) return startPosition;
    const indexes = positions.map((_position, index) => index);
    return Math.max(startPosition, interpolate(keyframeIndex.get(), indexes, positions, 'clamp'));
  });

  const startMovement = useEffectEvent(() => {
    const newKeyframes = createKeyframes(rowIndex, targetIndex);
    const lastIndex = newKeyframes.positions.length - 1;
    const duration = BASE_DURATION_MS + lastIndex * KEYFRAME_DURATION_MS;
    keyframeIndex.set(0);
    keyframes.set(newKeyframes);
    keyframeIndex.set(
      withTiming(lastIndex, { duration, easing: Easing.inOut(Easing.sin) }, (isFinished) => {
        if (isFinished) scheduleOnRN(setReachedIndex, targetIndex);
      }),
    );
  });

  useEffect(() => {
    if (!isFocused || rowIndex === targetIndex) return;
    const timeout = setTimeout(startMovement, START_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      cancelAnimation(keyframeIndex);
      setReachedIndex(targetIndex);
    };
  }, [isFocused, keyframeIndex, rowIndex, targetIndex]);

  return { rowIndex, targetIndex, position, keyframes };
}
