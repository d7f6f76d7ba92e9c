import type { AppMessage } from '@/python-runtime/protocol';
import type { EditCheckRequest, EditVerdict } from '@/types/fixes';
import type {
  CodeAnalysis,
  CodeQuery,
  PythonRunner,
  RunnerFailure,
  RunnerState,
  RunOptions,
  RunResult,
} from '@/types/python';

import { ActiveRun } from './active-run';
import { DEFAULT_RUN_TIMEOUTS, type RunTimeouts } from './run-timeouts';
import { RuntimeConnection, type RunMessage } from './runtime-connection';
import type { RuntimeHost } from './runtime-host';

const ANALYSIS_PROGRAM = 'from _snakelet.concepts import print_analyses\nprint_analyses()';
const EDIT_CHECK_PROGRAM = 'from _snakelet.fix_check import print_verdicts\nprint_verdicts()';

/** WebAssembly memory never shrinks, so only a new page releases a heap above this size. */
const MAX_RETAINED_HEAP_BYTES = 128 * 1024 * 1024;

export interface HostedRunnerOptions {
  /** PYTHONHASHSEED; random by default. */
  hashSeed?: number;
  /** Called once per run. The app omits it, and so uses `DEFAULT_RUN_TIMEOUTS`. */
  getTimeouts?: () => RunTimeouts;
}

/** The app's `PythonRunner`: a state machine over successive pages of a `RuntimeHost`. */
export class HostedPythonRunner implements PythonRunner {
  private readonly listeners = new Set<() => void>();
  private state: RunnerState = 'idle';
  private connection: RuntimeConnection | null = null;
  private activeRun: ActiveRun | null = null;
  private watchdogTimer: ReturnType<typeof setTimeout> | undefined;
  private failure: RunnerFailure | null = null;

  constructor(
    private readonly host: RuntimeHost,
    private readonly options: HostedRunnerOptions = {},
  ) {}

  // Arrow functions, so that they can be passed unbound, as to useSyncExternalStore.
  getState = (): RunnerState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start = (): Promise<'ready' | 'failed'> => {
    if (this.state === 'ready') return Promise.resolve('ready');
    if (this.state !== 'starting') this.openConnection();
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe(() => {
        if (this.state === 'starting') return;
        unsubscribe();
        resolve(this.state === 'ready' ? 'ready' : 'failed');
      });
    });
  };

  run = (code: string, stdin: string[], options: RunOptions = {}): Promise<RunResult> => {
    this.stop();
    return new Promise((resolve) => {
      const timeouts = this.options.getTimeouts?.() ?? DEFAULT_RUN_TIMEOUTS;
      this.activeRun = new ActiveRun(code, stdin, options, timeouts, resolve);
      void this.start();
      this.sendQueuedRun();
    });
  };

  analyzeCode = async (queries: CodeQuery[]): Promise<CodeAnalysis[] | null> => {
    const analyses = await this.queryDriver<CodeAnalysis[]>(ANALYSIS_PROGRAM, queries);
    return analyses === 'stopped' ? null : analyses;
  };

  checkEdits = (request: EditCheckRequest): Promise<EditVerdict[] | 'stopped' | null> =>
    this.queryDriver(EDIT_CHECK_PROGRAM, request);

  submitInput = (line: string | null): void => {
    if (this.activeRun?.phase !== 'awaitingInput') return;
    this.startExecution(this.activeRun, { type: 'input', line });
  };

  stop = (): void => {
    const run = this.takeActiveRun();
    run?.abort('stopped');
    // A busy worker reads no messages, and WebKit stops it only when its WebView is destroyed.
    if (run?.phase === 'executing') this.openConnection();
  };

  getFailure = (): RunnerFailure | null => this.failure;

  /** Closes the page and cancels all timers. */
  dispose(): void {
    this.takeActiveRun()?.abort('stopped');
    this.connection?.close();
    this.setState('idle');
  }

  /** `program` reads `request` as JSON from `sys.argv[1]`, and prints its response as JSON. */
  private async queryDriver<Result>(
    program: string,
    request: unknown,
  ): Promise<Result | 'stopped' | null> {
    const commandLineArguments = [JSON.stringify(request)];
    const { status, stdout } = await this.run(program, [], { commandLineArguments });
    if (status === 'stopped') return status;
    return status === 'completed' ? JSON.parse(stdout) : null;
  }

  private setState(state: RunnerState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener();
  }

  private openConnection(): void {
    this.connection?.close();
    this.connection = new RuntimeConnection(this.host, this.options.hashSeed ?? null, {
      onReady: () => {
        this.setState('ready');
        this.sendQueuedRun();
      },
      onInputFileSent: () => this.sendQueuedRun(),
      onRunMessage: (message) => this.receiveRunMessage(message),
      onFailure: (failure) => this.recoverFromFailure(failure),
    });
    this.setState('starting');
  }

  private recoverFromFailure(failure: RunnerFailure): void {
    this.failure = failure;
    if (this.state === 'ready') {
      this.takeActiveRun()?.abort('crashed');
      this.openConnection();
    } else {
      this.takeActiveRun()?.abort('unavailable');
      this.setState('failed');
    }
  }

  private sendQueuedRun(): void {
    if (this.state !== 'ready' || this.activeRun?.phase !== 'queued') return;
    if (!this.connection?.prepareInputFiles(this.activeRun.inputFiles)) return;
    this.startExecution(this.activeRun, { type: 'run', request: this.activeRun.request });
  }

  private startExecution(run: ActiveRun, message: AppMessage): void {
    run.markExecuting();
    this.restartWatchdog(run.replayTimeoutMs + run.timeouts.watchdogTimeoutMs);
    this.connection?.sendMessage(message);
  }

  private restartWatchdog(timeoutMs: number): void {
    clearTimeout(this.watchdogTimer);
    this.watchdogTimer = setTimeout(() => {
      this.takeActiveRun()?.abort('timeout');
      this.openConnection();
    }, timeoutMs);
  }

  private takeActiveRun(): ActiveRun | null {
    const run = this.activeRun;
    this.activeRun = null;
    clearTimeout(this.watchdogTimer);
    return run;
  }

  private receiveRunMessage(message: RunMessage): void {
    const run = this.activeRun;
    if (run?.phase !== 'executing') return;
    switch (message.type) {
      case 'output':
        return run.appendOutput(message.chunks);
      case 'outputFileChunk':
        run.appendFileChunk(message);
        return this.restartWatchdog(run.timeouts.watchdogTimeoutMs);
      case 'drawing':
        return run.reportDrawing(message);
      case 'testStarted':
        return run.markTestStarted();
      case 'traceStarted':
        run.markTraceStarted(message.outcome);
        return this.restartWatchdog(run.timeouts.watchdogTimeoutMs);
      case 'needInput':
        clearTimeout(this.watchdogTimer);
        return run.requestInput(message);
      case 'replayFinished':
        run.markExecuting();
        return this.restartWatchdog(run.timeouts.watchdogTimeoutMs);
      case 'finished': {
        const { outcome, heapByteCount } = message;
        this.takeActiveRun()?.complete(outcome);
        // The worker undoes a shell entry that timed out, and a new page would lose its variables.
        const isPageUnusable =
          outcome.status === 'crashed' || (outcome.status === 'timeout' && !run.request.shell);
        if (isPageUnusable || heapByteCount > MAX_RETAINED_HEAP_BYTES) this.openConnection();
      }
    }
  }
}
