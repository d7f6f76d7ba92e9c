import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { buildRuntime } from '@/scripts/runtime/build-runtime';
import { ASSET_PATHS } from '@/scripts/runtime/runtime-files';

import type { ExampleSource } from './schemas';
import { writeJsonFile } from './write-content';

const PRINTER_PATH = path.join(__dirname, 'print-example-previews.ts');

function calculateInputHash(examplesJson: string): string {
  const renderingPaths = ['domain/console', 'domain/drawing']
    .map((name) => path.join(PROJECT_DIRECTORY, name))
    .flatMap((directory) =>
      readdirSync(directory)
        .sort()
        .map((name) => path.join(directory, name)),
    );
  const inputPaths = [
    ...renderingPaths,
    ASSET_PATHS.worker,
    ASSET_PATHS.stdlib,
    PRINTER_PATH,
    path.join(__dirname, 'example-preview.ts'),
  ];
  const hash = createHash('sha256').update(examplesJson);
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest('hex');
}

/** Writes example-previews.json, unless it was built from the present examples and runtime. */
export async function buildExamplePreviews(
  examples: ExampleSource[],
  outputDirectory: string,
): Promise<void> {
  await buildRuntime();
  const outputPath = path.join(outputDirectory, 'example-previews.json');
  const hashPath = path.join(outputDirectory, 'example-previews.sha256');
  const examplesJson = JSON.stringify(examples);
  const inputHash = calculateInputHash(examplesJson);
  if ([outputPath, hashPath].every(existsSync) && readFileSync(hashPath, 'utf8') === inputHash)
    return;

  const previewsJson = execFileSync(process.execPath, ['--import', 'tsx', PRINTER_PATH], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TZ: 'UTC' },
    input: examplesJson,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  writeJsonFile(outputPath, JSON.parse(previewsJson));
  writeFileSync(hashPath, inputHash);
}
