import type { RunRequest } from '@/python-runtime/protocol';
import type { Interpreter } from '@/python-runtime/pyodide-adapter';
import { ProcessExit, type SystemHooks } from '@/python-runtime/pyodide-adapter/system-hooks';
import type { OutputChunk, PythonError } from '@/types/python';

import {
  FLUSH_DRAWING_COMMAND,
  FLUSH_FILES_COMMAND,
  PROGRAM_FILE_NAME,
  REPORT_STACK_OVERFLOW_COMMAND,
  REPORT_INTERRUPTION_COMMAND,
  REQUEST_PATH,
  RUN_COMMAND,
  RUN_SHELL_ENTRY_COMMAND,
  WORKING_DIRECTORY,
  parseDriverMessage,
  type DriverMessage,
} from './driver-protocol';
import { LIVE_SOURCES, installGlobalSources } from './global-sources';
import type { FileContents } from './output-files';
import type { NondeterministicSources } from './replay-log';
import { RunAbort, type AbortReason } from './run-abort';

export type ResolvedRequest = RunRequest & { inputFiles: FileContents };

export interface ExecutionOptions extends Pick<
  SystemHooks,
  'readStdin' | 'checkDeadline' | 'shouldSkipSleep'
> {
  sources: NondeterministicSources;
  shouldTrace: boolean;
  writeChunk(chunk: OutputChunk): void;
  onDriverMessage(message: DriverMessage, jsonLength: number): void;
}

export interface ExecutionResult {
  status: 'completed' | 'error' | 'crashed' | AbortReason;
  traceback: string | null;
  error: PythonError | null;
}

type Report = Omit<ExecutionResult, 'status'>;

const EMPTY_REPORT: Report = { traceback: null, error: null };

/** One execution of a program from its first line, on a freshly reset interpreter. */
class Execution implements SystemHooks {
  private report: Report | null = null;
  private expectedPrompt: { text: string | null } | null = null;
  private isAborted = false;

  constructor(
    private readonly interpreter: Interpreter,
    private readonly options: ExecutionOptions,
  ) {}

  execute(request: ResolvedRequest): ExecutionResult {
    this.interpreter.reset(this);
    installGlobalSources(this.options.sources);
    try {
      this.writeRequestFiles(request);
      this.interpreter.execute(request.shell ? RUN_SHELL_ENTRY_COMMAND : RUN_COMMAND);
      if (!request.shell) this.interpreter.finalize();
      // The report is missing only if the program broke the driver, whose error is then on stderr.
      return this.createResult(this.report?.error === null ? 'completed' : 'error');
    } catch (error) {
      return this.createResult(this.resolveAbort(error));
    } finally {
      installGlobalSources(LIVE_SOURCES);
    }
  }

  readStdin(): string {
    this.expectedPrompt = null;
    return this.options.readStdin();
  }

  writeOutput(stream: 'stdout' | 'stderr', text: string): void {
    if (this.isAborted) return;
    const isPrompt =
      stream === 'stdout' && this.expectedPrompt && (this.expectedPrompt.text ?? text) === text;
    this.expectedPrompt = null;
    this.options.writeChunk({ stream: isPrompt ? 'prompt' : stream, text });
  }

  receiveDriverMessage(json: string): void {
    const message = parseDriverMessage(json);
    if (message.type === 'prompt') {
      this.expectedPrompt = message;
    } else if (message.type === 'report') {
      this.report = { traceback: message.traceback, error: message.error };
    } else {
      this.options.onDriverMessage(message, json.length);
    }
  }

  checkDeadline(): void {
    if (!this.isAborted) this.options.checkDeadline();
  }

  shouldSkipSleep(): boolean {
    return this.options.shouldSkipSleep();
  }

  private createResult(status: ExecutionResult['status']): ExecutionResult {
    return { status, ...(this.report ?? EMPTY_REPORT) };
  }

  /** Learner text reaches Python only as file content, never as part of a command. */
  private writeRequestFiles(request: ResolvedRequest): void {
    const { code, inputFiles, commandLineArguments, setupCode, testCode, shell } = request;
    const { shouldTrace } = this.options;
    for (const [path, bytes] of inputFiles) {
      this.interpreter.writeFile(`${WORKING_DIRECTORY}/${path}`, bytes);
    }
    if (!shell || shell.isProgram) {
      this.interpreter.writeFile(`${WORKING_DIRECTORY}/${PROGRAM_FILE_NAME}`, code);
    }
    const driverRequest = { code, shell, commandLineArguments, setupCode, testCode, shouldTrace };
    this.interpreter.writeFile(REQUEST_PATH, JSON.stringify(driverRequest));
  }

  private resolveAbort(error: unknown): ExecutionResult['status'] {
    this.isAborted = true;
    // What the driver reads from now on must not enter the replay log.
    installGlobalSources(LIVE_SOURCES);
    this.executeAfterAbort(FLUSH_DRAWING_COMMAND);
    if (error instanceof RunAbort) {
      this.executeAfterAbort(FLUSH_FILES_COMMAND);
      if (error.reason === 'timeout' || error.reason === 'output_limit') {
        this.requestReport(REPORT_INTERRUPTION_COMMAND);
      }
      return error.reason;
    }
    if (error instanceof ProcessExit) return error.exitCode === 0 ? 'completed' : 'error';
    // Recursion through C code exhausts the engine's stack before Python's recursion limit.
    if (error instanceof RangeError) {
      this.requestReport(REPORT_STACK_OVERFLOW_COMMAND);
      if (this.report) return this.report.error ? 'error' : 'completed';
    }
    return 'crashed';
  }

  /** Has the driver describe the abandoned frames, unless the program had already ended. */
  private requestReport(command: string): void {
    if (!this.report) this.executeAfterAbort(command);
  }

  private executeAfterAbort(command: string): void {
    try {
      this.interpreter.execute(command);
    } catch {
      // An abort can leave the interpreter inconsistent until the next reset. The run then ends
      // without the effect of `command`.
    }
  }
}

export function executeProgram(
  interpreter: Interpreter,
  request: ResolvedRequest,
  options: ExecutionOptions,
): ExecutionResult {
  return new Execution(interpreter, options).execute(request);
}
