import { useEffect, useRef } from 'react';

import { useServices } from '@/hooks/use-services';

interface RunnerTask {
  /** Resolves to null when a later `execute` or `cancel` has superseded this task. */
  execute: <Result>(task: (isCurrent: () => boolean) => Promise<Result>) => Promise<Result | null>;
  /** Stops the runner only while this component's task is the one that uses it. */
  stop: () => void;
  /** Stops the task and discards its result. */
  cancel: () => void;
}

/** Tracks one component's work on the shared runner, and stops it on unmount. */
export function useRunnerTask(): RunnerTask {
  const { pythonRunner } = useServices();
  const activeTaskId = useRef<symbol | null>(null);

  useEffect(() => {
    return () => {
      if (activeTaskId.current) pythonRunner.stop();
    };
  }, [pythonRunner]);

  function stop(): void {
    if (activeTaskId.current) pythonRunner.stop();
  }

  return {
    execute: async (task) => {
      const taskId = Symbol('taskId');
      activeTaskId.current = taskId;
      const result = await task(() => activeTaskId.current === taskId);
      if (activeTaskId.current !== taskId) return null;
      activeTaskId.current = null;
      return result;
    },
    stop,
    cancel: () => {
      stop();
      activeTaskId.current = null;
    },
  };
}
