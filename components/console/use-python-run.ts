import difference from 'lodash/difference';
import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import { useRef, useState } from 'react';

import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { Terminal } from '@/domain/console/terminal';
import { DrawingRecorder, type Drawing } from '@/domain/drawing/recorder';
import type { RunCircumstances } from '@/domain/errors/error-context';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { useServices } from '@/hooks/use-services';
import type { InputFiles, OutputChunk, RunEvent, RunOptions, RunResult } from '@/types/python';

import type { ConsoleTabId } from './console-tabs';
import { selectTabAfterDrawing, selectTabAfterResult } from './select-run-tab';
import { useRunnerTask } from './use-runner-task';

interface RunState {
  phase: 'idle' | 'running' | 'awaitingInput' | 'finished';
  /** The code that was run, which the editor may have changed since. */
  code: string;
  inputFiles?: InputFiles;
  rows: ConsoleRow[];
  /** The raw output, of which `rows` is the interpretation. */
  chunks: OutputChunk[];
  /** Null until the program uses turtle. */
  drawing: Drawing | null;
  /** True from the first `input()` until the run ends. */
  isInteracting: boolean;
  /** True when the latest question came from `getpass()`. */
  isAnswerSecret: boolean;
  /** Grows with each run and each answer that the learner submits. */
  submissionCount: number;
  result: (RunResult & RunCircumstances) | null;
  /** The console's tab. Every run starts on Output. */
  selectedTabId: ConsoleTabId;
}

export interface PythonRun extends RunState {
  isActive: boolean;
  /**
   * With `stdin` the run asks for no input, and reading past its last line raises `EOFError`.
   * Resolves to null when the run is cleared or replaced.
   */
  start: (code: string, options?: RunOptions, stdin?: string[]) => Promise<RunResult | null>;
  /** The unsent answer, which outlives the prompt field while the editor hides the console. */
  getAnswerDraft: () => string;
  setAnswerDraft: (text: string) => void;
  submitInput: (line: string) => void;
  selectTab: (tabId: ConsoleTabId) => void;
  stop: () => void;
  /** Stops the run and discards its output. */
  clear: () => void;
}

const IDLE_STATE: RunState = {
  phase: 'idle',
  code: '',
  rows: [],
  chunks: [],
  drawing: null,
  isInteracting: false,
  isAnswerSecret: false,
  submissionCount: 0,
  result: null,
  selectedTabId: 'output',
};

/** One screen's interactive run on the shared runner. */
export function usePythonRun(): PythonRun {
  const { pythonRunner } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const answerDraft = useRef('');
  const writtenPaths = useRef<string[]>([]);
  const task = useRunnerTask();

  function applyEvent(event: RunEvent, terminal: Terminal, recorder: DrawingRecorder): void {
    if (event.type === 'needInput') {
      setState((current) => ({
        ...current,
        phase: 'awaitingInput',
        isInteracting: true,
        isAnswerSecret: event.isSecret,
      }));
    } else if (event.type === 'drawing') {
      const drawing = recorder.append(event.commands);
      setState((current) => ({
        ...current,
        drawing,
        selectedTabId: selectTabAfterDrawing(current, drawing),
      }));
    } else {
      const rows = terminal.write(event.chunks);
      setState((current) => ({ ...current, rows, chunks: current.chunks.concat(event.chunks) }));
    }
  }

  async function start(
    code: string,
    options?: RunOptions,
    stdin?: string[],
  ): Promise<RunResult | null> {
    const terminal = new Terminal();
    const recorder = new DrawingRecorder();
    answerDraft.current = '';
    setState((current) => ({
      ...IDLE_STATE,
      phase: 'running',
      code,
      inputFiles: pickBy(options?.inputFiles, isString),
      submissionCount: current.submissionCount + 1,
    }));
    const result = await task.execute((isCurrent) =>
      createRepairingRunner(pythonRunner).run(code, stdin ?? [], {
        ...options,
        isInteractive: stdin === undefined,
        onEvent: (event) => {
          if (!isCurrent()) return;
          applyEvent(event, terminal, recorder);
          options?.onEvent?.(event);
        },
      }),
    );
    if (!result) return null;
    const unkeptPaths = difference(writtenPaths.current, Object.keys(options?.inputFiles ?? {}));
    writtenPaths.current = union(
      unkeptPaths,
      result.outputFiles.map(({ path }) => path),
    );
    setState((current) => ({
      ...current,
      phase: 'finished',
      isInteracting: false,
      result: { ...result, unkeptPaths },
      selectedTabId: selectTabAfterResult(current, result),
    }));
    return result;
  }

  function submitInput(line: string): void {
    setState((current) => ({
      ...current,
      phase: 'running',
      submissionCount: current.submissionCount + 1,
    }));
    pythonRunner.submitInput(line);
  }

  function clear(): void {
    task.cancel();
    setState(IDLE_STATE);
  }

  const isActive = state.phase === 'running' || state.phase === 'awaitingInput';
  return {
    ...state,
    isActive,
    start,
    getAnswerDraft: () => answerDraft.current,
    setAnswerDraft: (text) => {
      answerDraft.current = text;
    },
    submitInput,
    selectTab: (selectedTabId) => setState((current) => ({ ...current, selectedTabId })),
    stop: task.stop,
    clear,
  };
}
