import { MAX_TRACE_STEPS } from '@/constants/limits';
import type { PackedTrace } from '@/python-runtime/protocol';
import type { Interpreter } from '@/python-runtime/pyodide-adapter';
import { getRealTimeMs } from '@/python-runtime/real-time';

import { executeProgram, type ResolvedRequest } from './execute-program';
import type { NondeterministicSources } from './replay-log';
import { RunAbort } from './run-abort';

const MAX_TRACE_JSON_LENGTH = 3_000_000;

export interface FinishedRun {
  /** With the answers that the run received appended to `stdin`. */
  request: ResolvedRequest;
  sources: NondeterministicSources;
  writeEndOffsets: number[];
  hasTimedOut: boolean;
}

/**
 * Replays a finished run under the tracer. The run's result comes from the untraced execution, so
 * recording can neither change it nor consume its time limit.
 */
export function recordTrace(interpreter: Interpreter, run: FinishedRun): PackedTrace {
  const trace: PackedTrace = {
    variables: [],
    frames: [],
    steps: [],
    modules: [],
    isTruncated: false,
  };
  const deadlineMs = getRealTimeMs() + run.request.timeoutMs;
  let stdinIndex = 0;
  let writeCount = 0;
  let totalJsonLength = 0;

  // Writes are matched by position, not text: the tracer's allocations change object addresses.
  function countWrite(): void {
    if (writeCount === run.writeEndOffsets.length) throw new RunAbort('output_limit');
    writeCount++;
  }

  executeProgram(interpreter, run.request, {
    sources: run.sources,
    shouldTrace: true,
    writeChunk: countWrite,
    // Skipping the sleeps after a timed-out run's last answer would record lines it never reached.
    shouldSkipSleep: () => !run.hasTimedOut || stdinIndex < run.request.stdin.length,
    checkDeadline() {
      if (getRealTimeMs() >= deadlineMs) throw new RunAbort('timeout');
    },
    readStdin() {
      const line = run.request.stdin[stdinIndex++];
      if (line === undefined) return '';
      countWrite();
      return `${line}\n`;
    },
    onDriverMessage(message, jsonLength) {
      if (message.type === 'traceFailed') throw new RunAbort('replay_failed');
      if (message.type !== 'step') return;
      totalJsonLength += jsonLength;
      if (trace.steps.length === MAX_TRACE_STEPS || totalJsonLength > MAX_TRACE_JSON_LENGTH) {
        throw new RunAbort('output_limit');
      }
      trace.variables.push(...message.newVariables);
      trace.frames.push(...message.newFrames);
      trace.modules.push(...message.newModules);
      trace.steps.push({ ...message.step, outputLength: run.writeEndOffsets[writeCount - 1] ?? 0 });
    },
  });
  return { ...trace, isTruncated: trace.steps.at(-1)?.event !== 'end' };
}
