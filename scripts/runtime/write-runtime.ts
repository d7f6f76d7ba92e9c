// Writes generated/runtime unconditionally. build-runtime.ts runs it when the output is stale.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { loadPyodide } from 'pyodide';

import { bundleScript } from './bundle-script';
import {
  ASSET_PATHS,
  OUTPUT_DIRECTORY,
  PAGE_PATH,
  PYODIDE_DIRECTORY,
  SOURCE_DIRECTORY,
} from './runtime-files';

// The blob worker inherits this policy, which allows no connection of any kind.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:";

/** The WebView that Android 7 was released with. */
const OLDEST_WEB_VIEW_TARGET = 'chrome51';

async function buildPage(): Promise<string> {
  const environmentScript = await bundleScript(
    path.join(SOURCE_DIRECTORY, 'page/report-environment.ts'),
    [OLDEST_WEB_VIEW_TARGET],
  );
  const script = await bundleScript(path.join(SOURCE_DIRECTORY, 'page/main.ts'));
  const html = [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `</head><body><script>${environmentScript}</script>`,
    `<script>${script}</script></body></html>`,
  ].join('');
  return JSON.stringify({ html });
}

async function compileStdlib(): Promise<Record<'bootstrap' | 'stdlib', Uint8Array>> {
  const pyodide = await loadPyodide({ indexURL: PYODIDE_DIRECTORY, env: { PYTHONHASHSEED: '0' } });
  pyodide.mountNodeFS('/source', SOURCE_DIRECTORY);
  pyodide.runPython(await readFile(path.join(__dirname, 'compile_stdlib.py'), 'utf8'));
  return {
    bootstrap: pyodide.FS.readFile('/bootstrap.zip'),
    stdlib: pyodide.FS.readFile('/stdlib.zip'),
  };
}

async function writeRuntime(): Promise<void> {
  const { bootstrap, stdlib } = await compileStdlib();
  const workerScript = await bundleScript(path.join(SOURCE_DIRECTORY, 'worker/main.ts'));
  const wasmBytes = await readFile(path.join(PYODIDE_DIRECTORY, 'pyodide.asm.wasm'));
  const outputs = Object.entries({
    [ASSET_PATHS.worker]: gzipSync(workerScript),
    [ASSET_PATHS.interpreter]: gzipSync(wasmBytes),
    [ASSET_PATHS.bootstrap]: bootstrap,
    [ASSET_PATHS.stdlib]: stdlib,
    [PAGE_PATH]: await buildPage(),
  });

  // Renaming is atomic, so a concurrent reader never sees a partial file.
  const temporarySuffix = `.${process.pid}.tmp`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [filePath, content] of outputs) await writeFile(filePath + temporarySuffix, content);
  for (const [filePath] of outputs) await rename(filePath + temporarySuffix, filePath);
}

writeRuntime().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
