import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The directory is deleted after the last test of the calling file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'snakelet-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

export function runExpo(args, workingDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      JEST_WORKER_ID: undefined,
      NODE_ENV: 'production',
    },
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
  runExpo(['prebuild', '--no-install', '--platform', platform], copyDirectory);
  return path.join(copyDirectory, platform);
}
