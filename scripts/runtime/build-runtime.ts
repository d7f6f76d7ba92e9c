import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

import { ASSET_PATHS, OUTPUT_DIRECTORY, PAGE_PATH, SOURCE_DIRECTORY } from './runtime-files';

const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');
const WRITER_PATH = path.join(__dirname, 'write-runtime.ts');

function calculateInputHash(): string {
  const inputPaths = [
    ...readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(ts|py)$/.test(name))
      .sort()
      .map((name) => path.join(SOURCE_DIRECTORY, name)),
    ...['pyodide', 'zod', 'esbuild'].map((name) => require.resolve(`${name}/package.json`)),
    path.join(PROJECT_DIRECTORY, 'constants/limits.ts'),
    path.join(PROJECT_DIRECTORY, 'types/drawing.ts'),
    path.join(__dirname, 'bundle-script.ts'),
    path.join(__dirname, 'compile_stdlib.py'),
    WRITER_PATH,
  ];
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest('hex');
}

/** Writes generated/runtime, unless it was built from the present inputs. */
export async function buildRuntime(): Promise<void> {
  const inputHash = calculateInputHash();
  const isComplete = [INPUT_HASH_PATH, PAGE_PATH, ...Object.values(ASSET_PATHS)].every(existsSync);
  if (isComplete && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  // A child process, because Pyodide's dynamic imports fail inside Jest's module sandbox.
  await promisify(execFile)(process.execPath, ['--import', 'tsx', WRITER_PATH], {
    cwd: PROJECT_DIRECTORY,
  });
  writeFileSync(INPUT_HASH_PATH, inputHash);
}

if (require.main === module) void buildRuntime();
