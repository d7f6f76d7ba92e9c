import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { buildRuntime } from '@/scripts/runtime/build-runtime';
import { ASSET_PATHS } from '@/scripts/runtime/runtime-files';

import type { BuildProgram, BuildProgramResult } from './build-program';
import { writeJsonFile } from './write-content';

const PRINTER_PATH = path.join(__dirname, 'print-program-results.ts');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/program-cache');

function runInChildProcess(programs: BuildProgram[]): BuildProgramResult[] {
  const resultsJson = execFileSync(process.execPath, ['--import', 'tsx', PRINTER_PATH], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TZ: 'UTC' },
    input: JSON.stringify(programs),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
  return JSON.parse(resultsJson);
}

/**
 * Runs each item's program on the shipped interpreter. Results are cached by a hash of the program
 * and the runtime, and the interpreter starts once, only if a result is missing.
 */
export async function runCachedPrograms<Item>(
  items: Item[],
  getProgram: (item: Item) => BuildProgram,
): Promise<{ item: Item; result: BuildProgramResult }[]> {
  await buildRuntime();
  const runtimeHash = createHash('sha256');
  for (const inputPath of [ASSET_PATHS.worker, ASSET_PATHS.stdlib, PRINTER_PATH]) {
    runtimeHash.update(readFileSync(inputPath));
  }
  const jobs = items.map((item) => {
    const program = getProgram(item);
    const hash = runtimeHash.copy().update(JSON.stringify(program)).digest('hex');
    return { item, program, cachePath: path.join(CACHE_DIRECTORY, `${hash}.json`) };
  });

  const uncachedJobs = jobs.filter(({ cachePath }) => !existsSync(cachePath));
  if (uncachedJobs.length > 0) {
    const results = runInChildProcess(uncachedJobs.map(({ program }) => program));
    uncachedJobs.forEach(({ cachePath }, index) => writeJsonFile(cachePath, results[index]));
  }
  return jobs.map(({ item, cachePath }) => ({
    item,
    result: JSON.parse(readFileSync(cachePath, 'utf8')),
  }));
}
