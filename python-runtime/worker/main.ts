import type { Bytes } from '@/python-runtime/bytes';
import type {
  AssetName,
  RunRequest,
  RuntimeMessage,
  WorkerCommand,
} from '@/python-runtime/protocol';
import { bootInterpreter, type Interpreter } from '@/python-runtime/pyodide-adapter';

import { createBootOptions } from './boot-options';
import type { ResolvedRequest } from './execute-program';
import { ProgramRun } from './program-run';

const assetResolvers = new Map<AssetName, (bytes: Bytes) => void>();
const inputFiles = new Map<string, Uint8Array>();
let interpreter: Interpreter | undefined;
let currentRun: ProgramRun | undefined;
let shellSessionId: number | undefined;

function sendMessage(message: RuntimeMessage): void {
  self.postMessage(message);
}

function waitForAsset(name: AssetName): Promise<Bytes> {
  return new Promise((resolve) => assetResolvers.set(name, resolve));
}

async function startInterpreter(hashSeed: number | null): Promise<void> {
  interpreter = await bootInterpreter({
    wasmPromise: waitForAsset('interpreter'),
    bootstrapPromise: waitForAsset('bootstrap'),
    stdlibPromise: waitForAsset('stdlib'),
    ...createBootOptions(hashSeed),
  });
  sendMessage({ type: 'ready' });
}

/** Retains the files of `request` alone, as the app assumes when it sends the next request. */
function resolveInputFiles(request: RunRequest): ResolvedRequest {
  for (const path of inputFiles.keys()) {
    if (!request.inputFilePaths.includes(path)) inputFiles.delete(path);
  }
  return { ...request, inputFiles };
}

async function executeCommand(command: WorkerCommand): Promise<void> {
  switch (command.type) {
    case 'boot':
      return startInterpreter(command.hashSeed);
    case 'asset':
      return assetResolvers.get(command.name)?.(command.bytes);
    case 'inputFile':
      inputFiles.set(command.path, command.bytes);
      return;
    case 'run':
      if (!interpreter) throw new Error('Command "run" preceded "boot"');
      if (command.request.shell?.sessionId !== shellSessionId) interpreter.discardSnapshot();
      shellSessionId = command.request.shell?.sessionId;
      currentRun = new ProgramRun(interpreter, resolveInputFiles(command.request), sendMessage);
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
