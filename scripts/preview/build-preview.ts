// Writes a static, production-mode preview for browser tests, screenshots and benchmarks.
import { cpSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/scripts/run-expo';

import { PREVIEW_DIRECTORY } from './preview-server';

const bundlePath = path.join(PREVIEW_DIRECTORY, 'dev', 'index.bundle');

rmSync(PREVIEW_DIRECTORY, { recursive: true, force: true });
cpSync('dev/public', PREVIEW_DIRECTORY, { recursive: true });
mkdirSync(path.dirname(bundlePath));
runExpo([
  'export:embed',
  '--platform',
  'web',
  '--entry-file',
  'dev/index.ts',
  '--dev',
  'false',
  '--bundle-output',
  bundlePath,
  '--assets-dest',
  PREVIEW_DIRECTORY,
]);
