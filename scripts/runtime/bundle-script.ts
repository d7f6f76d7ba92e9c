import { build } from 'esbuild';

/** Bundles `entryPath` into one classic script for the oldest engines that Pyodide supports. */
export async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome112'],
    // Pyodide imports these only under Node.
    external: ['node:*', 'ws'],
    define: { 'import.meta.url': 'self.location.href' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}
