// Runs programs on the shipped interpreter under Node. run-cached-programs.ts starts it as a
// child process, because the worker's code replaces the process's clocks and random source.
import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { splitStdin } from '@/domain/grading/run-options';
import { parseArguments } from '@/domain/playground/parse-arguments';
import { bootInterpreter, type Interpreter } from '@/python-runtime/pyodide-adapter';
import { getRealTimeMs } from '@/python-runtime/real-time';
import { createBootOptions } from '@/python-runtime/worker/boot-options';
import { executeProgram, type ResolvedRequest } from '@/python-runtime/worker/execute-program';
import { LIVE_SOURCES } from '@/python-runtime/worker/global-sources';
import type { NondeterministicSources } from '@/python-runtime/worker/replay-log';
import { RunAbort } from '@/python-runtime/worker/run-abort';
import { ASSET_PATHS } from '@/scripts/runtime/runtime-files';
import type { DrawingCommand } from '@/types/drawing';
import type { OutputChunk } from '@/types/python';

import type { BuildProgram, BuildProgramResult } from './build-program';

/** Ends an endless program. `content:check` enforces the app's own limit. */
const TIMEOUT_MS = 60_000;

const SOURCES: NondeterministicSources = {
  ...LIVE_SOURCES,
  getWallTime: () => Date.UTC(2026, 2, 2, 9),
  getMonotonicTime: () => 0,
};

function createRequest({
  code,
  inputFiles = {},
  argumentText = '',
  setupCode = '',
  testCode,
}: BuildProgram): ResolvedRequest {
  return {
    code,
    stdin: [],
    inputFilePaths: Object.keys(inputFiles),
    inputFiles: new Map(
      Object.entries(inputFiles).map(([path, text]) => [path, Buffer.from(text)]),
    ),
    commandLineArguments: parseArguments(argumentText) ?? [],
    setupCode: `__import__("random").seed(0)\n${setupCode}`,
    testCode: testCode ?? null,
    shell: null,
    isInteractive: false,
    shouldTrace: false,
    timeoutMs: TIMEOUT_MS,
  };
}

function runProgram(interpreter: Interpreter, program: BuildProgram): BuildProgramResult {
  const chunks: OutputChunk[] = [];
  const commands: DrawingCommand[] = [];
  const answers = splitStdin(program.stdin).map((line) => `${line}\n`);
  const deadlineMs = getRealTimeMs() + TIMEOUT_MS;
  const { status, traceback } = executeProgram(interpreter, createRequest(program), {
    sources: SOURCES,
    shouldTrace: false,
    shouldSkipSleep: () => true,
    writeChunk: (chunk) => chunks.push(chunk),
    readStdin() {
      const text = answers.shift() ?? '';
      chunks.push({ stream: 'stdin', text });
      return text;
    },
    checkDeadline() {
      if (getRealTimeMs() >= deadlineMs) throw new RunAbort('timeout');
    },
    onDriverMessage(message) {
      if (message.type === 'drawing') commands.push(...message.commands);
    },
  });
  if (status === 'completed') return { chunks, commands };
  return { chunks, commands, error: `code ended with status "${status}"\n${traceback ?? ''}` };
}

/** Reads the programs as JSON from stdin, and returns their results in the same order. */
async function runPrograms(): Promise<BuildProgramResult[]> {
  const programs: BuildProgram[] = JSON.parse(readFileSync(0, 'utf8'));
  const interpreter = await bootInterpreter({
    ...createBootOptions(0),
    wasmPromise: readFile(ASSET_PATHS.interpreter).then(gunzipSync),
    bootstrapPromise: readFile(ASSET_PATHS.bootstrap),
    stdlibPromise: readFile(ASSET_PATHS.stdlib),
  });
  return programs.map((program) => runProgram(interpreter, program));
}

// Pyodide opens a MessageChannel, which would keep the process alive.
runPrograms().then(
  (results) => process.stdout.write(JSON.stringify(results), () => process.exit(0)),
  (error: unknown) => process.stderr.write(String(error), () => process.exit(1)),
);
