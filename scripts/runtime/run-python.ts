import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pick from 'lodash/pick';

import { getConsoleText } from '@/domain/console/terminal';
import { createPicture, formatSvg } from '@/domain/drawing/format-svg';
import { explainError } from '@/domain/errors/explain-error';
import { applyLineEdit } from '@/domain/fixes/line-edit';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { splitStdin } from '@/domain/grading/run-options';
import { parseArguments } from '@/domain/playground/parse-arguments';
import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { resolveArgumentPath } from '@/scripts/resolve-argument-path';
import type { DrawingCommand } from '@/types/drawing';
import type { OutputChunk, PythonRunner, RunFiles, RunResult } from '@/types/python';

import { launchHeadlessRunner } from './headless-runner';

const USAGE = 'Usage: npm run python:run -- [--json] FILE...';
const SVG_SIZE = { width: 600, height: 600 };

interface Program {
  filePath: string;
  code: string;
  answers: string[];
  inputFiles: RunFiles;
  commandLineArguments: string[];
}

/** TextDecoder drops a byte-order mark. */
function readText(filePath: string): string {
  return new TextDecoder().decode(readFileSync(filePath));
}

function readOptionalText(filePath: string): string {
  return existsSync(filePath) ? readText(filePath).replace(/\r\n/g, '\n') : '';
}

function readInputFiles(directory: string): RunFiles {
  if (!existsSync(directory)) return {};
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => statSync(path.join(directory, relativePath)).isFile())
    .map((relativePath) => [
      relativePath.replaceAll(path.sep, '/'),
      { base64: readFileSync(path.join(directory, relativePath), 'base64') },
    ]);
  return Object.fromEntries(entries);
}

function readArguments(filePath: string): string[] {
  const commandLineArguments = parseArguments(readOptionalText(filePath));
  if (!commandLineArguments) throw new Error(`Unclosed quote or escape in ${filePath}`);
  return commandLineArguments;
}

function readProgram(filePath: string): Program {
  const absolutePath = resolveArgumentPath(filePath);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`File not found: ${filePath}`);
  }
  const { dir, name } = path.parse(absolutePath);
  const basePath = path.join(dir, name);
  return {
    filePath,
    code: readText(absolutePath),
    answers: splitStdin(readOptionalText(`${basePath}.stdin`)),
    inputFiles: readInputFiles(`${basePath}.files`),
    commandLineArguments: readArguments(`${basePath}.args`),
  };
}

async function runProgram(
  runner: PythonRunner,
  { code, answers, inputFiles, commandLineArguments }: Program,
  onOutput: (chunk: OutputChunk) => void,
): Promise<RunResult & { drawingCommands: DrawingCommand[] }> {
  let answerIndex = 0;
  const commandBatches: DrawingCommand[][] = [];
  const result = await createRepairingRunner(runner).run(code, [], {
    inputFiles,
    commandLineArguments,
    isInteractive: true,
    onEvent(event) {
      if (event.type === 'needInput') {
        runner.submitInput(answers[answerIndex++] ?? null);
      } else if (event.type === 'drawing') {
        commandBatches.push(event.commands);
      } else {
        event.chunks.forEach(onOutput);
      }
    },
  });
  return { ...result, drawingCommands: commandBatches.flat() };
}

async function printJsonResult(runner: PythonRunner, program: Program): Promise<void> {
  const chunks: OutputChunk[] = [];
  const result = await runProgram(runner, program, (chunk) => chunks.push(chunk));
  const explanation = explainError(result, program.code);
  const fix = result.repair?.fix;
  const module = result.error?.module;
  console.log(
    JSON.stringify({
      filePath: program.filePath,
      ...pick(result, 'status', 'stdout', 'stderr', 'traceback', 'durationMs'),
      consoleText: getConsoleText(chunks),
      explanation: explanation && {
        ...pick(explanation, 'title', 'message', 'isFallback'),
        fixedCode: fix ? applyLineEdit(module?.source ?? program.code, fix) : null,
        ...(fix && module && { fixedPath: module.path }),
      },
      ...(result.drawingCommands.length > 0 && {
        drawingSvg: formatSvg(createPicture(result.drawingCommands), SVG_SIZE),
      }),
    }),
  );
}

async function printTranscript(runner: PythonRunner, program: Program): Promise<void> {
  let isAtLineStart = true;
  const result = await runProgram(runner, program, ({ stream, text }) => {
    (stream === 'stderr' ? process.stderr : process.stdout).write(text);
    isAtLineStart = text.endsWith('\n');
  });
  if (!isAtLineStart) process.stderr.write('\n');
  process.stderr.write(result.traceback ?? '');
  const explanation = explainError(result, program.code);
  if (explanation) console.error(`${explanation.title}: ${explanation.message}`);
  console.error(`[${program.filePath}: ${result.status} in ${result.durationMs} ms]`);
}

async function runFiles(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);

  const programs = positionals.map(readProgram);
  // Explanations read member names from the compiled reference.
  if (!existsSync(path.join(PROJECT_DIRECTORY, 'generated/content/reference.json'))) {
    execSync('npm run build:content', { cwd: PROJECT_DIRECTORY });
  }
  const printResult = values.json ? printJsonResult : printTranscript;
  const { runner, close } = await launchHeadlessRunner();
  try {
    for (const program of programs) await printResult(runner, program);
  } finally {
    await close();
  }
}

runFiles().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
