import { useEffect, useState } from 'react';

/** Longer than a typical run or double tap, and too short to feel like waiting. */
export const QUICK_WORK_TIMEOUT_MS = 260;

/** Turns true only once `isActive` has lasted a moment, so that quick work causes no flicker. */
export function useDelayedFlag(isActive: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), QUICK_WORK_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isActive]);
  return isActive && hasDelayElapsed;
}
