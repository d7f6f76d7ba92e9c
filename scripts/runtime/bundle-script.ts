import { build, type BuildOptions } from 'esbuild';

import { MIN_CHROME_VERSION } from '@/constants/limits';

const PYODIDE_TARGETS = ['safari16.4', `chrome${MIN_CHROME_VERSION}`];

/** Bundles `entryPath` into one classic script, by default for the engines that Pyodide supports. */
export async function bundleScript(
  entryPath: string,
  { target = PYODIDE_TARGETS, plugins }: Pick<BuildOptions, 'target' | 'plugins'> = {},
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    target,
    plugins,
    // Pyodide imports these only under Node.
    external: ['node:*', 'ws'],
    define: { 'import.meta.url': 'self.location.href' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}
