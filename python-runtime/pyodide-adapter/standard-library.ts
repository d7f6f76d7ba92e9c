// CPython initialises from a small bootstrap archive while the standard library is in transit.
// That archive also holds the library's index, which zipimport would otherwise parse in Python.
import type { EmscriptenModule, FileNode } from 'pyodide/pyodide.asm.mjs';

import { protectFile, writeFile } from './file-tree';

const STDLIB_PATH = '/lib/python314.zip';

/** After it no import works until `installStandardLibrary`. It binds no name in `__main__`. */
export const LOAD_INDEX_COMMAND = `
__import__("zipimport")._zip_directory_cache["${STDLIB_PATH}"] = __import__("marshal").loads(
    __import__("zipimport").zipimporter("${STDLIB_PATH}").get_data("index")
)`;

export function installBootstrapArchive({ FS }: EmscriptenModule, bytes: Uint8Array): void {
  // CPython warns at start-up when this directory is missing.
  FS.mkdirTree('/lib/python3.14/lib-dynload');
  writeFile(FS, { path: STDLIB_PATH, bytes });
}

/** Replaces the bootstrap archive, and returns the read-only node of the file. */
export function installStandardLibrary(module: EmscriptenModule, bytes: Uint8Array): FileNode {
  writeFile(module.FS, { path: STDLIB_PATH, bytes });
  protectFile(module, STDLIB_PATH);
  return module.FS.lookupPath(STDLIB_PATH).node;
}
