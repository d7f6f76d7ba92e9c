// The only code that touches Pyodide. It starts the Emscripten module without `loadPyodide`, whose
// JavaScript bridge takes most of a stock boot, holds state that a memory snapshot cannot restore,
// and gives programs a route to browser APIs.
import createPyodideModule, { type EmscriptenModule } from 'pyodide/pyodide.asm.mjs';

import { limitDeallocationDepth } from './deallocation-depth';
import { installDevices } from './devices';
import { enforceFileQuota, listFiles, writeFile, type StoredFile } from './file-tree';
import { captureSnapshot } from './snapshot';
import {
  LOAD_INDEX_COMMAND,
  installBootstrapArchive,
  installStandardLibrary,
} from './standard-library';
import { createProcessState, type ProcessState, type SystemHooks } from './system-hooks';
import { replaceWasmImports } from './wasm-imports';

export interface InterpreterOptions {
  /** Promises, so that each stage of the boot overlaps with the transfer of the next asset. */
  wasmPromise: Promise<BufferSource>;
  bootstrapPromise: Promise<Uint8Array>;
  stdlibPromise: Promise<Uint8Array>;
  workingDirectory: string;
  environment: Record<string, string>;
  /** Python source that runs once, before the snapshot that `reset` restores. */
  bootCommand: string;
}

export interface Interpreter {
  /** Restores the snapshot and directs system calls to `hooks`. */
  reset(hooks: SystemHooks): void;
  /** Makes the present state the snapshot. No Python frame may be on the stack. */
  saveSnapshot(): void;
  /** Makes the state that followed `bootCommand` the snapshot again. */
  discardSnapshot(): void;
  /** Runs Python source in `__main__`. After an abort it runs on top of the abandoned frames. */
  execute(command: string): void;
  /** Shuts Python down as at process exit: `atexit` handlers, finalizers and file buffers. */
  finalize(): void;
  /** Stores a copy of `content`, with text as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): void;
  listFiles(): StoredFile[];
  getHeapByteCount(): number;
}

function loadModule(options: InterpreterOptions, state: ProcessState): Promise<EmscriptenModule> {
  async function prepareProcess(module: EmscriptenModule): Promise<void> {
    module.addRunDependency('bootstrap');
    Object.assign(module.ENV, options.environment);
    installDevices(module.FS, state);
    module.FS.mkdirTree(options.workingDirectory);
    module.FS.chdir(options.workingDirectory);
    installBootstrapArchive(module, await options.bootstrapPromise);
    module.removeRunDependency('bootstrap');
  }

  return new Promise((resolve, reject) => {
    createPyodideModule({
      API: { config: {}, runtimeEnv: { IN_BROWSER: true, IN_BROWSER_WEB_WORKER: true } },
      thisProgram: '/bin/python',
      noFSInit: true,
      preRun: [(module) => prepareProcess(module).catch(reject)],
      instantiateWasm(imports, onSuccess) {
        replaceWasmImports(imports, state);
        options.wasmPromise
          .then((bytes) => WebAssembly.instantiate(bytes, imports))
          .then(({ instance, module }) => onSuccess(instance, module))
          .catch(reject);
      },
    }).then(resolve, reject);
  });
}

export async function bootInterpreter(options: InterpreterOptions): Promise<Interpreter> {
  let bootOutput = '';
  const state = createProcessState({
    readStdin: () => '',
    writeOutput: (_stream, text) => (bootOutput += text),
    receiveDriverMessage: () => {},
    checkDeadline: () => {},
    shouldSkipSleep: () => false,
  });
  const module = await loadModule(options, state);

  // With this entry point a JavaScript exception unwinds the interpreter without running `except`
  // or `finally` blocks. An abort inside a system call leaves the GIL released.
  function execute(command: string): number {
    module._PyGILState_Ensure();
    return module._PyRun_SimpleString(module.stringToNewUTF8(command));
  }

  function executeOrThrow(command: string): void {
    if (execute(command) !== 0) throw new Error(`A boot command failed: ${bootOutput}`);
  }

  executeOrThrow(LOAD_INDEX_COMMAND);
  const stdlibNode = installStandardLibrary(module, await options.stdlibPromise);
  executeOrThrow(options.bootCommand);
  module.HEAPU8[module._Py_EMSCRIPTEN_SIGNAL_HANDLING] = 1;
  enforceFileQuota(module);
  limitDeallocationDepth(module);
  const restoreBootSnapshot = captureSnapshot(module, stdlibNode);
  let restoreSnapshot = restoreBootSnapshot;

  return {
    reset(hooks) {
      Object.assign(state, createProcessState(hooks));
      restoreSnapshot();
    },
    saveSnapshot() {
      restoreSnapshot = captureSnapshot(module, stdlibNode);
    },
    discardSnapshot() {
      restoreSnapshot = restoreBootSnapshot;
    },
    execute,
    finalize: () => module._Py_FinalizeEx(),
    writeFile(path, content) {
      const bytes =
        typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
      writeFile(module.FS, { path, bytes });
    },
    listFiles: () => listFiles(module.FS),
    getHeapByteCount: () => module.HEAPU8.length,
  };
}
