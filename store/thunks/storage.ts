import type { AppThunk } from '@/store/create-store';

/** Resolves to whether storage holds every action dispatched so far. The banner reports a failure. */
export function waitUntilStored(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { waitForWrites }) => waitForWrites();
}
