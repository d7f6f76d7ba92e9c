import { useState } from 'react';

/** Turns true with `isSet`, and then stays true. */
export function useLatchedFlag(isSet: boolean): boolean {
  const [isLatched, setIsLatched] = useState(isSet);
  if (isSet && !isLatched) setIsLatched(true);
  return isLatched;
}
