import { useState } from 'react';

import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { Terminal } from '@/domain/console/terminal';
import { useServices } from '@/hooks/use-services';
import type { OutputChunk, RunEvent, RunOptions, RunResult } from '@/types/python';

import { useRunnerTask } from './use-runner-task';

interface RunState {
  phase: 'idle' | 'running' | 'awaitingInput' | 'finished';
  /** The code that was run, which the editor may have changed since. */
  code: string;
  rows: ConsoleRow[];
  /** The raw output, of which `rows` is the interpretation. */
  chunks: OutputChunk[];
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
  chunks: [],
  isInteracting: false,
  result: null,
};

/** One screen's interactive run on the shared runner. */
export function usePythonRun(): PythonRun {
  const { pythonRunner } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const task = useRunnerTask();

  function applyEvent(event: RunEvent, terminal: Terminal): void {
    if (event.type === 'needInput') {
      setState((current) => ({ ...current, phase: 'awaitingInput', isInteracting: true }));
    } else {
      const rows = terminal.write(event.chunks);
      setState((current) => ({ ...current, rows, chunks: current.chunks.concat(event.chunks) }));
    }
  }

  async function start(code: string, options?: RunOptions): Promise<void> {
    const terminal = new Terminal();
    setState({ ...IDLE_STATE, phase: 'running', code });
    const result = await task.execute((isCurrent) =>
      pythonRunner.run(code, [], {
        ...options,
        isInteractive: true,
        onEvent: (event) => {
          if (isCurrent()) applyEvent(event, terminal);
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
