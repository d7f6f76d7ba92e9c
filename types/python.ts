import type { DrawingCommand } from './drawing';
import type { EditCheckRequest, EditVerdict, Repair } from './fixes';

/** Text files present in the working directory when a program starts, keyed by relative path. */
export type InputFiles = Record<string, string>;

/** Text, which Python receives as UTF-8, or bytes. Bytes stay base64, the form that the bridge needs. */
export type FileContent = string | { base64: string };

/** Like `InputFiles`, with binary files allowed. */
export type RunFiles = Record<string, FileContent>;

export type RunnerState = 'idle' | 'starting' | 'ready' | 'failed';

export interface OutputChunk {
  /** Not graded: `prompt` is `input()`'s argument or a clear command's output; `stdin` is the echo. */
  stream: 'stdout' | 'stderr' | 'prompt' | 'stdin';
  text: string;
}

export type RunEvent =
  | { type: 'output'; chunks: OutputChunk[] }
  | { type: 'drawing'; commands: DrawingCommand[] }
  /** `isSecret` is true for `getpass()`, whose answer is not shown. */
  | { type: 'needInput'; isSecret: boolean };

export interface RunOptions {
  inputFiles?: RunFiles;
  /** `sys.argv[1:]`. */
  commandLineArguments?: string[];
  /** Runs before the program, in its namespace. */
  setupCode?: string;
  /** Runs after the program, in its namespace. `RunResult.stdout` is then its output alone. */
  testCode?: string;
  /** When stdin is exhausted: true emits `needInput`, false (the default) gives EOF. */
  isInteractive?: boolean;
  /** Records `RunResult.trace`. */
  shouldTrace?: boolean;
  /**
   * Runs `code` as a shell entry, in the state that the runner's previous entries of `sessionId`
   * left. It echoes values unless `isProgram`, and has no `outputFiles`.
   */
  shell?: { sessionId: number; isProgram: boolean };
  /** The run's output stream and input requests. Tracebacks arrive in the result only. */
  onEvent?: (event: RunEvent) => void;
}

export type RunStatus =
  | 'completed'
  /** An uncaught exception, or `SystemExit` with a failure code. */
  | 'error'
  | 'timeout'
  | 'output_limit'
  /** `stop()` was called, or a later run replaced this one. */
  | 'stopped'
  /** The program could not be resumed deterministically after `input()`. */
  | 'replay_failed'
  /** The host process ended during the run. */
  | 'crashed'
  /** The interpreter failed to start. */
  | 'unavailable';

/** A name in scope at the failing line. */
export interface ErrorVariable {
  name: string;
  typeName: string;
  /** Shortened `repr`. */
  valueText: string;
  /** Of a string or a built-in container. */
  length?: number;
  /** Of a list or tuple that is not empty. */
  firstItemTypeName?: string;
  /** The `repr` of a dictionary's first keys. */
  keys?: string[];
  /** An instance's first attributes. */
  attributes?: { name: string; typeName: string }[];
}

/** The expression or augmented assignment that raised an exception. */
export interface FailingNode {
  source: string;
  /** The source of a call's function. */
  callee?: string;
  /** The source before the dot of an attribute or a method call, or before an index. */
  target?: string;
  /** The source of a call's first positional argument, or of an index. */
  argument?: string;
  /**
   * The values that the failing operation received, in source order: the arguments of a call, the
   * failing pair of a chained comparison, or the value that was iterated or unpacked.
   * `typeName` is null when only running learner code could tell it.
   */
  operands: { source: string; typeName: string | null }[];
}

/** One of the program's Python files other than main.py. */
export interface SourceModule {
  path: string;
  source: string;
}

export interface PythonError {
  /** Exception class name; `KeyboardInterrupt` for the statuses `timeout` and `output_limit`. */
  typeName: string;
  message: string;
  /** One-based line of the innermost learner frame; null when there is none. */
  line: number | null;
  /** Present when `line` is not in main.py. `mainLine` is the line of main.py that led there. */
  module?: SourceModule & { mainLine: number | null };
  /** Zero-based code point range of the failing expression on `line`, when Python reports it. */
  columnRange: [start: number, end: number] | null;
  /** Function of the innermost learner frame; null at module level and for syntax errors. */
  functionName: string | null;
  variables: ErrorVariable[];
  node?: FailingNode;
  /** The values of the operands and of nearby attributes and items, each named by its source. */
  expressions?: ErrorVariable[];
  /** The name in Python's "Did you mean". */
  suggestion?: string;
}

/** A file that the program created or modified. */
export interface OutputFile {
  path: string;
  byteCount: number;
  /** The start of the content; null when it is not UTF-8 text. */
  text: string | null;
  /** True when `text` is not the whole content. */
  isTruncated: boolean;
  /** The whole content; null when `byteCount` exceeds `MAX_FILE_BYTES`. */
  base64: string | null;
}

export interface TraceValue {
  typeName: string;
  /** Shortened one-line representation. */
  text: string;
  /** Equal for names bound to one mutable object; null for immutable values. */
  objectId: number | null;
  /** Leading elements, `key: value` pairs or `attribute = value` pairs; null for scalars. */
  items: string[] | null;
  omittedItemCount: number;
  /** Present when `text` or `items` leave part of the value out. */
  omittedContent?: {
    /** Differs between values that look alike. */
    hash: number;
    /** The omitted or shortened items that changed since the previous step. */
    changedItems: { index: number; text: string }[];
  };
}

export interface TraceFrame {
  /** Null for a module's frame; the name of the class for a class body. */
  functionName: string | null;
  /** Absent for main.py. */
  modulePath?: string;
  isClassBody: boolean;
  /** Identifies a generator or coroutine across its suspensions; null for other frames. */
  generatorId: number | null;
  variables: { name: string; value: TraceValue }[];
}

export interface TraceStep {
  /** `line`: about to execute `line`. `end`: the state after the program finished. */
  event: 'line' | 'return' | 'yield' | 'await' | 'exception' | 'end';
  /** In the file of the last frame. */
  line: number;
  /** Outermost first. */
  frames: TraceFrame[];
  /** The value for `return` and `yield`, `Type: message` for `exception`, otherwise null. */
  resultText: string | null;
  /** UTF-16 length of all output chunks emitted before this step. */
  outputLength: number;
  /** The number of drawing commands before this step. */
  drawingLength: number;
}

export interface ExecutionTrace {
  steps: TraceStep[];
  /** The files that `TraceFrame.modulePath` names. */
  modules: SourceModule[];
  /** True when there is no `end` step, because the run or the recording reached a limit. */
  isTruncated: boolean;
}

export interface RunResult {
  status: RunStatus;
  /** As graded: no prompts or echoed answers, untrimmed. */
  stdout: string;
  stderr: string;
  traceback: string | null;
  error: PythonError | null;
  outputFiles: OutputFile[];
  trace: ExecutionTrace | null;
  /** Execution time, without waits for input and without replays. */
  durationMs: number;
  /** True when the program slept in the second half of its time limit. */
  hasRecentSleep: boolean;
  /** The shell's names as Python source, for completions. Absent when the entry was undone. */
  namespaceOutline?: string;
  /** Added to a failed result by `createRepairingRunner`. */
  repair?: Repair;
}

/** What the runtime page reports about its engine. */
export interface PageEnvironment {
  userAgent: string;
  hasWebAssembly: boolean;
}

export interface RunnerFailure {
  /** The technical cause. */
  reason: string;
  /** Null when the failure preceded the page's report. */
  environment: PageEnvironment | null;
}

export interface CodeQuery {
  code: string;
  /** Paths of the input files beside the program, which can shadow standard modules. */
  filePaths: string[];
}

/** Both lists are empty for code that does not parse. */
export interface CodeAnalysis {
  /** Sorted names, such as `syntax:for` and `builtin:len`. */
  concepts: string[];
  /** The text of each constant. */
  literals: string[];
}

export interface PythonRunner {
  /** Loads the interpreter. Idempotent; after a failure it retries. */
  start(): Promise<'ready' | 'failed'>;
  /** Never rejects. Waits for start-up, and replaces a run that is still active. */
  run(code: string, stdin: string[], options?: RunOptions): Promise<RunResult>;
  /** Compiles edited programs without executing them. Counts as a run; null when that fails. */
  checkEdits(request: EditCheckRequest): Promise<EditVerdict[] | 'stopped' | null>;
  /** Answers the pending `needInput` event. Null signals EOF. */
  submitInput(line: string | null): void;
  stop(): void;
  getState(): RunnerState;
  /** The latest failed start or crash. */
  getFailure(): RunnerFailure | null;
  /** Parses programs without executing them. Counts as a run; null unless that run completes. */
  analyzeCode(queries: CodeQuery[]): Promise<CodeAnalysis[] | null>;
  /** Calls `listener` on each state change and returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
