import type { RunnerState } from '@/types/python';

import { useServices } from './use-services';
import { useSubscribedValue } from './use-subscribed-value';

export function useRunnerState(): RunnerState {
  const { pythonRunner } = useServices();
  return useSubscribedValue(
    (listener) => pythonRunner.subscribe(listener),
    () => pythonRunner.getState(),
  );
}
