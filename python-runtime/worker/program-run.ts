import type {
  OutputFileSummary,
  PackedTrace,
  RunOutcome,
  RuntimeMessage,
} from '@/python-runtime/protocol';
import type { Interpreter } from '@/python-runtime/pyodide-adapter';
import type { OutputChunk } from '@/types/python';

import type { DriverMessage } from './driver-protocol';
import { executeProgram, type ResolvedRequest } from './execute-program';
import { LIVE_SOURCES } from './global-sources';
import { OutputFileSender } from './output-files';
import { recordTrace } from './record-trace';
import { ReplayLog } from './replay-log';
import { RunAbort } from './run-abort';
import { RunTimer } from './run-timer';
import { Transcript } from './transcript';

/**
 * One run of a program. A worker cannot block for a message, so a read of empty stdin aborts the
 * execution, and the answer starts another that replays the program up to that read.
 */
export class ProgramRun {
  private readonly replayLog = new ReplayLog(LIVE_SOURCES);
  private readonly transcript: Transcript;
  private readonly timer: RunTimer;
  private readonly fileSender: OutputFileSender;
  private readonly stdinLines: string[];
  private isStdinClosed: boolean;
  private stdinIndex = 0;
  /** The index of the read at which the current replay ends; null outside a replay. */
  private resumeStdinIndex: number | null = null;
  /** Includes the commands of a shell's earlier entries. */
  private sentCommandCount: number | undefined;
  private inputMask: string | null = null;
  private namespaceOutline: string | undefined;

  constructor(
    private readonly interpreter: Interpreter,
    private readonly request: ResolvedRequest,
    private readonly sendMessage: (message: RuntimeMessage) => void,
  ) {
    this.transcript = new Transcript((chunks) => sendMessage({ type: 'output', chunks }));
    this.timer = new RunTimer(request.timeoutMs);
    this.fileSender = new OutputFileSender(request.inputFiles, sendMessage);
    this.stdinLines = [...request.stdin];
    this.isStdinClosed = !request.isInteractive;
  }

  /** Executes until the program ends or needs input, and sends the corresponding message. */
  execute(): void {
    this.stdinIndex = 0;
    this.inputMask = null;
    if (!this.isReplaying) this.timer.startInterval();
    const { status, traceback, error } = executeProgram(this.interpreter, this.request, {
      sources: this.replayLog.createSources(),
      shouldTrace: false,
      readStdin: () => this.readStdin(),
      writeChunk: (chunk) => this.writeChunk(chunk),
      checkDeadline: () => this.checkDeadline(),
      shouldSkipSleep: () => {
        this.timer.recordSleep();
        return this.isReplaying;
      },
      onDriverMessage: (message) => this.receiveDriverMessage(message),
    });
    const { hasExpired } = this.timer;
    this.timer.finishInterval();
    this.transcript.flush();

    // A long C call can overrun the deadline without a check.
    if (hasExpired && status !== 'timeout') {
      this.finish({ status: 'timeout', traceback: null, error: null });
    } else if (status === 'need_input') {
      this.sendMessage({
        type: 'needInput',
        isSecret: this.inputMask !== null,
        outputFiles: this.sendOutputFiles(),
        durationMs: this.timer.durationMs,
      });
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

  private receiveDriverMessage(message: DriverMessage): void {
    if (message.type === 'inputMask') {
      this.inputMask = message.mask;
    } else if (message.type === 'entryFinished') {
      this.namespaceOutline = message.namespaceOutline;
    } else if (message.type === 'drawing') {
      this.sendDrawing(message);
    } else if (message.type === 'testStarted' && !this.isReplaying) {
      this.transcript.flush();
      this.sendMessage(message);
    }
  }

  /** A replay repeats the commands that the app already has. */
  private sendDrawing({ startIndex, commands }: DriverMessage & { type: 'drawing' }): void {
    this.sentCommandCount ??= startIndex;
    const newCommands = commands.slice(this.sentCommandCount - startIndex);
    this.sentCommandCount += newCommands.length;
    if (newCommands.length > 0) this.sendMessage({ type: 'drawing', commands: newCommands });
  }

  private readStdin(): string {
    if (this.stdinIndex === this.resumeStdinIndex) this.finishReplay();
    const line = this.stdinLines[this.stdinIndex];
    if (line === undefined) {
      if (this.isStdinClosed) return '';
      throw new RunAbort(this.replayLog.hasOverflowed ? 'replay_failed' : 'need_input');
    }
    this.stdinIndex++;
    const echo = this.inputMask?.repeat([...line].length) ?? line;
    this.writeChunk({ stream: 'stdin', text: `${echo}\n` });
    return `${line}\n`;
  }

  private finishReplay(): void {
    this.transcript.finishReplay();
    this.resumeStdinIndex = null;
    this.sendMessage({ type: 'replayFinished' });
    this.timer.startInterval();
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
    if (this.timer.hasExpired) throw new RunAbort('timeout');
  }

  private sendOutputFiles(): OutputFileSummary[] {
    return this.request.shell ? [] : this.fileSender.sendChangedFiles(this.interpreter.listFiles());
  }

  /** Keeps a shell entry's effects if it ran to its end. The next reset undoes any other entry. */
  private commitEntry(status: RunOutcome['status']): Pick<RunOutcome, 'namespaceOutline'> {
    const { namespaceOutline } = this;
    if (namespaceOutline === undefined || (status !== 'completed' && status !== 'error')) return {};
    this.interpreter.saveSnapshot();
    return { namespaceOutline };
  }

  private finish(result: Pick<RunOutcome, 'status' | 'traceback' | 'error'>): void {
    const { durationMs, hasRecentSleep } = this.timer;
    const outputFiles = this.sendOutputFiles();
    const outcome = { ...result, outputFiles, trace: null, durationMs, hasRecentSleep };
    const trace = this.request.shouldTrace ? this.createTrace(outcome) : null;
    this.sendMessage({
      type: 'finished',
      outcome: { ...outcome, ...this.commitEntry(result.status), trace },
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
