import { build } from 'esbuild';

import { MIN_CHROME_VERSION } from '@/constants/limits';

const PYODIDE_TARGETS = ['safari16.4', `chrome${MIN_CHROME_VERSION}`];

/** Bundles `entryPath` into one classic script for the engines in `targets`. */
export async function bundleScript(
  entryPath: string,
  targets: string[] = PYODIDE_TARGETS,
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    target: targets,
    // Pyodide imports these only under Node.
    external: ['node:*', 'ws'],
    define: { 'import.meta.url': 'self.location.href' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}
