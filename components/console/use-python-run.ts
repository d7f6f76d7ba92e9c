import { useState } from 'react';

import { appendOutput, type ConsoleRow } from '@/domain/console/console-rows';
import { useServices } from '@/hooks/use-services';
import type { RunEvent, RunOptions, RunResult } from '@/types/python';

import { useRunnerTask } from './use-runner-task';

interface RunState {
  phase: 'idle' | 'running' | 'awaitingInput' | 'finished';
  /** The code that was run, which the editor may have changed since. */
  code: string;
  rows: ConsoleRow[];
  /** All output chunks as one string. */
  transcript: string;
  /** True from the first `input()` until the run ends. */
  isInteracting: boolean;
  result: RunResult | null;
}

export interface PythonRun extends RunState {
  isActive: boolean;
  start: (code: string, options?: RunOptions) => Promise<void>;
  submitInput: (line: string) => void;
  stop: () => void;
  /** Stops the run and discards its output. */
  clear: () => void;
}

const IDLE_STATE: RunState = {
  phase: 'idle',
  code: '',
  rows: [],
  transcript: '',
  isInteracting: false,
  result: null,
};

function applyEvent(state: RunState, event: RunEvent): RunState {
  if (event.type === 'needInput') return { ...state, phase: 'awaitingInput', isInteracting: true };
  return {
    ...state,
    rows: appendOutput(state.rows, event.chunks),
    transcript: state.transcript + event.chunks.map((chunk) => chunk.text).join(''),
  };
}

/** One screen's interactive run on the shared runner. */
export function usePythonRun(): PythonRun {
  const { pythonRunner } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const task = useRunnerTask();

  async function start(code: string, options?: RunOptions): Promise<void> {
    setState({ ...IDLE_STATE, phase: 'running', code });
    const result = await task.execute((isCurrent) =>
      pythonRunner.run(code, [], {
        ...options,
        isInteractive: true,
        onEvent: (event) => {
          if (isCurrent()) setState((current) => applyEvent(current, event));
        },
      }),
    );
    if (!result) return;
    setState((current) => ({ ...current, phase: 'finished', isInteracting: false, result }));
  }

  function submitInput(line: string): void {
    setState((current) => ({ ...current, phase: 'running' }));
    pythonRunner.submitInput(line);
  }

  function clear(): void {
    task.cancel();
    setState(IDLE_STATE);
  }

  const isActive = state.phase === 'running' || state.phase === 'awaitingInput';
  return { ...state, isActive, start, submitInput, stop: task.stop, clear };
}
