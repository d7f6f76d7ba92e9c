import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

/** A shared value that eases to `target`. Under Reduce Motion, Reanimated jumps to it. */
export function useAnimatedNumber(target: number, initialValue = 0): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.set(withTiming(target, { duration: DURATION_MS.slow }));
  }, [animatedNumber, target]);
  return animatedNumber;
}
