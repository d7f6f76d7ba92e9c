import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AssetName } from '@/python-runtime/protocol';
import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

export const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'python-runtime');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/runtime');
export const PYODIDE_DIRECTORY = path.dirname(require.resolve('pyodide/package.json'));

export const PAGE_PATH = path.join(OUTPUT_DIRECTORY, 'page.json');

/** The base names differ because Android resource names drop the extension. */
export const ASSET_PATHS: Record<AssetName, string> = {
  worker: path.join(OUTPUT_DIRECTORY, 'worker.bin'),
  interpreter: path.join(OUTPUT_DIRECTORY, 'interpreter.bin'),
  bootstrap: path.join(OUTPUT_DIRECTORY, 'bootstrap.zip'),
  stdlib: path.join(OUTPUT_DIRECTORY, 'stdlib.zip'),
};

export function readBuiltAsset(name: AssetName): Promise<string> {
  return readFile(ASSET_PATHS[name], 'base64');
}

export async function readPageHtml(): Promise<string> {
  const page: { html: string } = JSON.parse(await readFile(PAGE_PATH, 'utf8'));
  return page.html;
}
