import { RUN_TIMEOUT_MS } from '@/constants/limits';
import type { AppMessage } from '@/python-runtime/protocol';
import type { PythonRunner, RunnerState, RunOptions, RunResult } from '@/types/python';

import { ActiveRun } from './active-run';
import { RuntimeConnection, type RunMessage } from './runtime-connection';
import type { RuntimeHost } from './runtime-host';

/** Later than the worker's own deadline, whose report includes the line that was running. */
const WATCHDOG_TIMEOUT_MS = RUN_TIMEOUT_MS + 1_000;
/** WebAssembly memory never shrinks, so only a new page releases a heap above this size. */
const MAX_RETAINED_HEAP_BYTES = 128 * 1024 * 1024;

/** The app's `PythonRunner`: a state machine over successive pages of a `RuntimeHost`. */
export class HostedPythonRunner implements PythonRunner {
  private readonly listeners = new Set<() => void>();
  private state: RunnerState = 'idle';
  private connection: RuntimeConnection | null = null;
  private activeRun: ActiveRun | null = null;
  private watchdogTimer: ReturnType<typeof setTimeout> | undefined;
  private failureReason: string | null = null;

  constructor(
    private readonly host: RuntimeHost,
    private readonly hashSeed: number | null = null,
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
      this.activeRun = new ActiveRun(code, stdin, options, resolve);
      void this.start();
      this.sendQueuedRun();
    });
  };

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

  /** The technical cause of the latest failed start or crash. */
  getFailureReason(): string | null {
    return this.failureReason;
  }

  /** Closes the page and cancels all timers. */
  dispose(): void {
    this.takeActiveRun()?.abort('stopped');
    this.connection?.close();
    this.setState('idle');
  }

  private setState(state: RunnerState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener();
  }

  private openConnection(): void {
    this.connection?.close();
    this.connection = new RuntimeConnection(this.host, this.hashSeed, {
      onReady: () => {
        this.setState('ready');
        this.sendQueuedRun();
      },
      onRunMessage: (message) => this.receiveRunMessage(message),
      onFailure: (reason) => this.recoverFromFailure(reason),
    });
    this.setState('starting');
  }

  private recoverFromFailure(reason: string): void {
    this.failureReason = reason;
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
    this.startExecution(this.activeRun, { type: 'run', request: this.activeRun.request });
  }

  private startExecution(run: ActiveRun, message: AppMessage): void {
    run.markExecuting();
    this.restartWatchdog();
    this.connection?.sendMessage(message);
  }

  private restartWatchdog(): void {
    clearTimeout(this.watchdogTimer);
    this.watchdogTimer = setTimeout(() => {
      this.takeActiveRun()?.abort('timeout');
      this.openConnection();
    }, WATCHDOG_TIMEOUT_MS);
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
      case 'testStarted':
        return run.markTestStarted();
      case 'traceStarted':
        run.markTraceStarted(message.outcome);
        return this.restartWatchdog();
      case 'needInput':
        clearTimeout(this.watchdogTimer);
        return run.requestInput(message.durationMs);
      case 'finished': {
        const { outcome, heapByteCount } = message;
        this.takeActiveRun()?.complete(outcome);
        const isPageUnusable = outcome.status === 'timeout' || outcome.status === 'crashed';
        if (isPageUnusable || heapByteCount > MAX_RETAINED_HEAP_BYTES) this.openConnection();
      }
    }
  }
}
