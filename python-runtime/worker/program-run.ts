import type {
  PackedTrace,
  RunOutcome,
  RunRequest,
  RuntimeMessage,
} from '@/python-runtime/protocol';
import type { Interpreter } from '@/python-runtime/pyodide-adapter';
import { getRealTimeMs } from '@/python-runtime/real-time';
import type { OutputChunk } from '@/types/python';

import { executeProgram } from './execute-program';
import { LIVE_SOURCES } from './global-sources';
import { collectOutputFiles } from './output-files';
import { recordTrace } from './record-trace';
import { ReplayLog } from './replay-log';
import { RunAbort } from './run-abort';
import { Transcript } from './transcript';

/**
 * One run of a program. A worker cannot block for a message, so a read of empty stdin aborts the
 * execution, and the answer starts another that replays the program up to that read.
 */
export class ProgramRun {
  private readonly replayLog = new ReplayLog(LIVE_SOURCES);
  private readonly transcript: Transcript;
  private readonly stdinLines: string[];
  private isStdinClosed: boolean;
  private stdinIndex = 0;
  /** The index of the read at which the current replay ends; null outside a replay. */
  private resumeStdinIndex: number | null = null;
  private startTimeMs = 0;
  private durationMs = 0;

  constructor(
    private readonly interpreter: Interpreter,
    private readonly request: RunRequest,
    private readonly sendMessage: (message: RuntimeMessage) => void,
  ) {
    this.transcript = new Transcript((chunks) => sendMessage({ type: 'output', chunks }));
    this.stdinLines = [...request.stdin];
    this.isStdinClosed = !request.isInteractive;
  }

  /** Executes until the program ends or needs input, and sends the corresponding message. */
  execute(): void {
    this.stdinIndex = 0;
    this.startTimeMs = getRealTimeMs();
    const { status, traceback, error } = executeProgram(this.interpreter, this.request, {
      sources: this.replayLog.createSources(),
      shouldTrace: false,
      readStdin: () => this.readStdin(),
      writeChunk: (chunk) => this.writeChunk(chunk),
      checkDeadline: () => this.checkDeadline(),
      shouldSkipSleep: () => this.isReplaying,
      onDriverMessage: (message) => {
        if (message.type === 'testStarted' && !this.isReplaying) {
          this.transcript.flush();
          this.sendMessage(message);
        }
      },
    });
    this.durationMs = getRealTimeMs() - this.startTimeMs;
    this.transcript.flush();

    // A long C call can overrun the deadline without a check.
    if (this.durationMs >= this.request.timeoutMs && status !== 'timeout') {
      this.finish({ status: 'timeout', traceback: null, error: null });
    } else if (status === 'need_input') {
      this.sendMessage({ type: 'needInput', durationMs: this.durationMs });
    } else if (this.isReplaying && (status === 'completed' || status === 'error')) {
      this.finish({ status: 'replay_failed', traceback: null, error: null });
    } else {
      this.finish({ status, traceback, error });
    }
  }

  /** Continues after `needInput`. A null `line` closes stdin for the rest of the run. */
  resume(line: string | null): void {
    this.resumeStdinIndex = this.stdinLines.length;
    if (line === null) {
      this.isStdinClosed = true;
    } else {
      this.stdinLines.push(line);
    }
    this.execute();
  }

  private get isReplaying(): boolean {
    return this.resumeStdinIndex !== null;
  }

  private readStdin(): string {
    if (this.stdinIndex === this.resumeStdinIndex) this.finishReplay();
    const line = this.stdinLines[this.stdinIndex];
    if (line === undefined) {
      if (this.isStdinClosed) return '';
      throw new RunAbort(this.replayLog.hasOverflowed ? 'replay_failed' : 'need_input');
    }
    this.stdinIndex++;
    this.writeChunk({ stream: 'stdin', text: `${line}\n` });
    return `${line}\n`;
  }

  private finishReplay(): void {
    this.transcript.finishReplay();
    this.resumeStdinIndex = null;
    // The replay skipped the sleeps, which still count towards the time limit.
    this.startTimeMs = Math.min(this.startTimeMs, getRealTimeMs() - this.durationMs);
  }

  private writeChunk(chunk: OutputChunk): void {
    if (this.isReplaying) {
      this.transcript.verifyReplayedText(chunk.text);
    } else {
      this.transcript.append(chunk);
    }
  }

  private checkDeadline(): void {
    this.transcript.flush();
    if (getRealTimeMs() - this.startTimeMs >= this.request.timeoutMs) throw new RunAbort('timeout');
  }

  private finish(result: Pick<RunOutcome, 'status' | 'traceback' | 'error'>): void {
    const outputFiles = collectOutputFiles(this.interpreter.listFiles(), this.request.inputFiles);
    const outcome = { ...result, outputFiles, trace: null, durationMs: this.durationMs };
    const trace = this.request.shouldTrace ? this.createTrace(outcome) : null;
    this.sendMessage({
      type: 'finished',
      outcome: { ...outcome, trace },
      heapByteCount: this.interpreter.getHeapByteCount(),
    });
  }

  private createTrace(outcome: RunOutcome): PackedTrace | null {
    const { status } = outcome;
    if (status === 'crashed' || status === 'replay_failed' || this.replayLog.hasOverflowed) {
      return null;
    }
    this.sendMessage({ type: 'traceStarted', outcome });
    return recordTrace(this.interpreter, {
      request: { ...this.request, stdin: this.stdinLines },
      sources: this.replayLog.createSources(),
      writeEndOffsets: this.transcript.writeEndOffsets,
      hasTimedOut: status === 'timeout',
    });
  }
}
