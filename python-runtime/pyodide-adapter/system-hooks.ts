/** The interpreter's view of the outside world. A hook that throws aborts the running program. */
export interface SystemHooks {
  /** Returns the next line with its newline, or an empty string for EOF. */
  readStdin(): string;
  writeOutput(stream: 'stdout' | 'stderr', text: string): void;
  receiveDriverMessage(json: string): void;
  /** Called periodically while bytecode executes and continuously during a sleep. */
  checkDeadline(): void;
  shouldSkipSleep(): boolean;
}

/** Thrown through the interpreter when C code calls `exit`, as `os._exit` does. */
export class ProcessExit extends Error {
  constructor(readonly exitCode: number) {
    super(`The interpreter exited with code ${exitCode}`);
  }
}

/** The state outside the WebAssembly heap and the file tree that a reset must discard. */
export interface ProcessState {
  hooks: SystemHooks;
  unreadStdin: Uint8Array;
  decoders: Record<'stdout' | 'stderr', TextDecoder>;
  skippedSleepMs: number;
}

export function createProcessState(hooks: SystemHooks): ProcessState {
  const createDecoder = (): TextDecoder => new TextDecoder('utf-8', { ignoreBOM: true });
  return {
    hooks,
    unreadStdin: new Uint8Array(),
    decoders: { stdout: createDecoder(), stderr: createDecoder() },
    skippedSleepMs: 0,
  };
}
