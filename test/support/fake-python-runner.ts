import type { EditCheckRequest, EditVerdict } from '@/types/fixes';
import type {
  CodeAnalysis,
  CodeQuery,
  OutputChunk,
  PythonRunner,
  RunnerFailure,
  RunnerState,
  RunOptions,
  RunResult,
} from '@/types/python';

export interface FakeRunCall {
  code: string;
  stdin: string[];
  options: RunOptions;
}

export interface FakeRun extends FakeRunCall {
  /** Streams `text` and adds it to the result's stdout or stderr. */
  emitOutput(text: string, stream?: OutputChunk['stream']): void;
  /** Emits the prompt and `needInput`, then resolves with the submitted line and echoes it. */
  requestInput(prompt?: string): Promise<string | null>;
  /** Never resolves; the run ends through `stop()` or a later run. */
  waitForStop(): Promise<never>;
}

/** A canned result, whose stdout and stderr are also streamed, or a function that plays a run. */
export type FakeRunScript =
  | Partial<RunResult>
  | ((run: FakeRun) => Partial<RunResult> | void | Promise<Partial<RunResult> | void>);

function createRunResult(overrides: Partial<RunResult> = {}): RunResult {
  return {
    status: 'completed',
    stdout: '',
    stderr: '',
    traceback: null,
    error: null,
    outputFiles: [],
    trace: null,
    durationMs: 1,
    hasRecentSleep: false,
    ...overrides,
  };
}

/**
 * A `PythonRunner` without an interpreter.
 *
 *     runner.enqueueRuns({ stdout: '10\n' }, { status: 'timeout' });
 *     runner.enqueueRuns(async (run) => ({ stdout: `hi ${await run.requestInput('Name: ')}\n` }));
 */
export class FakePythonRunner implements PythonRunner {
  readonly calls: FakeRunCall[] = [];
  /** Plays each run for which no script is queued. */
  defaultScript: FakeRunScript = {};
  /** What `analyzeCode` finds in each program. */
  analysesByCode: Record<string, CodeAnalysis> = {};
  /** How each start ends. Assign a promise to hold the runner in the `starting` state. */
  startResult: 'ready' | 'failed' | Promise<'ready' | 'failed'> = 'ready';
  /** What a failed start reports. */
  failure: RunnerFailure = { reason: 'Simulated start failure', environment: null };
  /** The edited lines that `checkEdits` accepts. Without any, it gives no verdicts. */
  validLines: string[] = [];

  private readonly scripts: FakeRunScript[] = [];
  private readonly listeners = new Set<() => void>();
  private stopActiveRun: (() => void) | null = null;
  private resolveInput: ((line: string | null) => void) | null = null;

  constructor(private state: RunnerState = 'idle') {}

  enqueueRuns(...scripts: FakeRunScript[]): void {
    this.scripts.push(...scripts);
  }

  getState = (): RunnerState => this.state;

  getFailure = (): RunnerFailure | null => (this.state === 'failed' ? this.failure : null);

  analyzeCode = async (queries: CodeQuery[]): Promise<CodeAnalysis[]> =>
    queries.map(({ code }) => this.analysesByCode[code] ?? { concepts: [], literals: [] });

  setState(state: RunnerState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start = async (): Promise<'ready' | 'failed'> => {
    if (this.state === 'ready') return 'ready';
    this.setState('starting');
    const result = await this.startResult;
    this.setState(result);
    return result;
  };

  checkEdits = async ({ candidates }: EditCheckRequest): Promise<EditVerdict[] | null> =>
    this.validLines.length === 0
      ? null
      : candidates.map(({ text }) => {
          const treeId = this.validLines.indexOf(text);
          return treeId < 0 ? null : { cost: 0, treeId };
        });

  submitInput = (line: string | null): void => this.resolveInput?.(line);

  stop = (): void => this.stopActiveRun?.();

  run = (code: string, stdin: string[], options: RunOptions = {}): Promise<RunResult> => {
    this.stop();
    this.calls.push({ code, stdin, options });
    return new Promise((resolve, reject) => {
      this.playRun({ code, stdin, options }, resolve).catch(reject);
    });
  };

  private async playRun(call: FakeRunCall, resolve: (result: RunResult) => void): Promise<void> {
    const output = { stdout: '', stderr: '' };
    let isFinished = false;

    const finishRun = (result: Partial<RunResult>) => {
      isFinished = true;
      resolve(createRunResult({ ...result, ...output }));
    };
    const emitOutput: FakeRun['emitOutput'] = (text, stream = 'stdout') => {
      if (isFinished || text === '') return;
      if (stream === 'stdout' || stream === 'stderr') output[stream] += text;
      call.options.onEvent?.({ type: 'output', chunks: [{ stream, text }] });
    };
    const requestInput: FakeRun['requestInput'] = async (prompt = '') => {
      emitOutput(prompt, 'prompt');
      const line = await new Promise<string | null>((resolveInput) => {
        this.resolveInput = resolveInput;
        if (!isFinished) call.options.onEvent?.({ type: 'needInput', isSecret: false });
      });
      if (line !== null) emitOutput(`${line}\n`, 'stdin');
      return line;
    };
    const waitForStop = () => new Promise<never>(() => {});

    this.stopActiveRun = () => finishRun({ status: 'stopped' });
    if ((await this.start()) === 'failed') finishRun({ status: 'unavailable' });
    if (isFinished) return;

    const script = this.scripts.shift() ?? this.defaultScript;
    const run = { ...call, emitOutput, requestInput, waitForStop };
    const result = (typeof script === 'function' ? await script(run) : script) ?? {};
    emitOutput(result.stdout ?? '');
    emitOutput(result.stderr ?? '', 'stderr');
    finishRun(result);
  }
}
