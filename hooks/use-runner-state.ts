import { useSyncExternalStore } from 'react';

import type { RunnerState } from '@/types/python';

import { useServices } from './use-services';

export function useRunnerState(): RunnerState {
  const { pythonRunner } = useServices();
  return useSyncExternalStore(
    (listener) => pythonRunner.subscribe(listener),
    () => pythonRunner.getState(),
  );
}
