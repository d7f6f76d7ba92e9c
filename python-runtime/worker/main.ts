import { decompressGzip } from '@/python-runtime/bytes';
import type { RuntimeMessage, WorkerCommand } from '@/python-runtime/protocol';
import { bootInterpreter, type Interpreter } from '@/python-runtime/pyodide-adapter';

import { BOOT_COMMAND, WORKING_DIRECTORY } from './driver-protocol';
import { ProgramRun } from './program-run';

let wasmModulePromise: Promise<WebAssembly.Module> | undefined;
let stdlibBytes: Uint8Array | undefined;
let interpreter: Interpreter | undefined;
let currentRun: ProgramRun | undefined;

function sendMessage(message: RuntimeMessage): void {
  self.postMessage(message);
}

async function startInterpreter(hashSeed: number | null): Promise<void> {
  if (!wasmModulePromise || !stdlibBytes) throw new Error('Command "boot" preceded the assets');
  interpreter = await bootInterpreter({
    wasmModule: await wasmModulePromise,
    stdlibBytes,
    workingDirectory: WORKING_DIRECTORY,
    bootCommand: BOOT_COMMAND,
    environment: {
      HOME: WORKING_DIRECTORY,
      USER: 'learner',
      LOGNAME: 'learner',
      LANG: 'C.UTF-8',
      PYTHONUNBUFFERED: '1',
      PYTHONDONTWRITEBYTECODE: '1',
      PYTHONHASHSEED: String(hashSeed ?? 'random'),
    },
  });
  sendMessage({ type: 'ready' });
}

async function executeCommand(command: WorkerCommand): Promise<void> {
  switch (command.type) {
    case 'asset':
      if (command.name === 'stdlib') {
        stdlibBytes = command.bytes;
      } else {
        wasmModulePromise = decompressGzip(command.bytes).then(WebAssembly.compile);
      }
      return;
    case 'boot':
      return startInterpreter(command.hashSeed);
    case 'run':
      if (!interpreter) throw new Error('Command "run" preceded "boot"');
      currentRun = new ProgramRun(interpreter, command.request, sendMessage);
      return currentRun.execute();
    case 'input':
      if (!currentRun) throw new Error('Command "input" preceded "run"');
      return currentRun.resume(command.line);
  }
}

self.onmessage = (event: MessageEvent<WorkerCommand>) =>
  executeCommand(event.data).catch((error: unknown) =>
    sendMessage({ type: 'fatalError', message: String(error) }),
  );
