import { useEffect, useState } from 'react';

import { DURATION_MS } from '@/constants/theme';

/** Turns true only once `isActive` has lasted a moment, so that quick work causes no flicker. */
export function useDelayedFlag(isActive: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), DURATION_MS.medium);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isActive]);
  return isActive && hasDelayElapsed;
}
