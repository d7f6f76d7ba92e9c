import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';
import { runExpo } from '@/scripts/run-expo';

/** The directory is deleted after the last test of the calling file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'snakelet-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

export function runReleaseCommand(cliArguments, workingDirectory) {
  runExpo(cliArguments, {
    cwd: workingDirectory,
    env: { CI: '1', JEST_WORKER_ID: undefined, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}

/** Prebuilds a temporary copy, because prebuild edits package.json. Returns the native directory. */
export function prebuildProject(platform) {
  const copyDirectory = createTemporaryDirectory();
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runReleaseCommand(['prebuild', '--no-install', '--platform', platform], copyDirectory);
  return path.join(copyDirectory, platform);
}
