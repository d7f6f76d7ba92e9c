import { MAX_FILE_BYTES } from '@/constants/limits';
import type {
  OutputFileSummary,
  RunOutcome,
  RunRequest,
  RuntimeMessage,
} from '@/python-runtime/protocol';
import type {
  OutputChunk,
  OutputFile,
  RunFiles,
  RunOptions,
  RunResult,
  RunStatus,
} from '@/types/python';

import type { RunTimeouts } from './run-timeouts';
import { unpackTrace } from './unpack-trace';

/** How much slower than the original execution a replay may be before the watchdog ends it. */
const MAX_REPLAY_SLOWDOWN = 2;

/** The app's record of a run that has no result yet. It outlives a page that is destroyed. */
export class ActiveRun {
  readonly request: RunRequest;
  readonly inputFiles: RunFiles;
  phase: 'queued' | 'executing' | 'awaitingInput' = 'queued';
  private isStdoutGraded: boolean;
  private stdout = '';
  private stderr = '';
  private durationAtPromptMs = 0;
  private filesAtPrompt: OutputFile[] = [];
  /** The latest content of each output file, as chunks of base64. */
  private readonly fileChunks = new Map<string, string[]>();
  private resumeTimeMs = 0;
  private untracedOutcome: RunOutcome | null = null;

  constructor(
    code: string,
    stdin: string[],
    private readonly options: RunOptions,
    readonly timeouts: RunTimeouts,
    private readonly resolve: (result: RunResult) => void,
  ) {
    this.inputFiles = options.inputFiles ?? {};
    this.request = {
      code,
      stdin,
      inputFilePaths: Object.keys(this.inputFiles),
      commandLineArguments: options.commandLineArguments ?? [],
      setupCode: options.setupCode ?? null,
      testCode: options.testCode ?? null,
      isInteractive: options.isInteractive ?? false,
      shouldTrace: options.shouldTrace ?? false,
      shell: options.shell ?? null,
      timeoutMs: timeouts.runTimeoutMs,
    };
    this.isStdoutGraded = this.request.testCode === null;
  }

  /** The time that the worker may take to replay the program up to its latest prompt. */
  get replayTimeoutMs(): number {
    return this.durationAtPromptMs * MAX_REPLAY_SLOWDOWN;
  }

  markExecuting(): void {
    this.phase = 'executing';
    this.resumeTimeMs = Date.now();
  }

  /** A test that starts again discards what it has printed so far. */
  markTestStarted(): void {
    this.stdout = '';
    this.isStdoutGraded = true;
  }

  markTraceStarted(outcome: RunOutcome): void {
    this.untracedOutcome = outcome;
  }

  appendOutput(chunks: OutputChunk[]): void {
    for (const { stream, text } of chunks) {
      if (stream === 'stdout' && this.isStdoutGraded) this.stdout += text;
      if (stream === 'stderr') this.stderr += text;
    }
    this.options.onEvent?.({ type: 'output', chunks });
  }

  appendFileChunk({ path, base64, isFirst }: RuntimeMessage & { type: 'outputFileChunk' }): void {
    if (isFirst) this.fileChunks.set(path, []);
    this.fileChunks.get(path)?.push(base64);
  }

  reportDrawing(event: RuntimeMessage & { type: 'drawing' }): void {
    this.options.onEvent?.(event);
  }

  requestInput({
    isSecret,
    outputFiles,
    durationMs,
  }: RuntimeMessage & { type: 'needInput' }): void {
    this.phase = 'awaitingInput';
    this.durationAtPromptMs = durationMs;
    this.filesAtPrompt = this.attachContents(outputFiles);
    this.options.onEvent?.({ type: 'needInput', isSecret });
  }

  /** Resolves the run with the worker's outcome. */
  complete(outcome: RunOutcome): void {
    this.resolve({
      ...outcome,
      outputFiles: this.attachContents(outcome.outputFiles),
      stdout: this.stdout,
      stderr: this.stderr,
      trace: outcome.trace && unpackTrace(outcome.trace),
      durationMs: Math.round(outcome.durationMs),
    });
  }

  /** Resolves the run with the output so far, when the worker will deliver no outcome. */
  abort(status: RunStatus): void {
    // A failure while recording costs the trace, not the program's result.
    if (this.untracedOutcome && status !== 'stopped') return this.complete(this.untracedOutcome);
    const executingMs = this.phase === 'executing' ? Date.now() - this.resumeTimeMs : 0;
    const durationMs = Math.round(this.durationAtPromptMs + executingMs);
    this.resolve({
      status,
      stdout: this.stdout,
      stderr: this.stderr,
      traceback: null,
      error: null,
      outputFiles: this.filesAtPrompt,
      trace: null,
      durationMs,
      hasRecentSleep: false,
    });
  }

  private attachContents(summaries: OutputFileSummary[]): OutputFile[] {
    return summaries.map((summary) => {
      const chunks = summary.byteCount <= MAX_FILE_BYTES ? this.fileChunks.get(summary.path) : null;
      return { ...summary, base64: chunks?.join('') ?? null };
    });
  }
}
