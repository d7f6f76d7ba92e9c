// Pyodide is linked for loading native packages: its WebAssembly module exports every C symbol, and
// its script holds all of Emscripten's library, such as WebGL and SDL. The app loads no such
// package, but every boot would parse and bind these symbols.
import { minify } from 'terser';

import { filterWasmExports } from './filter-wasm-exports';

export interface EmscriptenBuild {
  script: string;
  wasmBytes: Uint8Array<ArrayBuffer>;
}

/** Such as `Module["_sbrk"]=`, which makes a C symbol a property of the module. */
const PROPERTY_ASSIGNMENT = /Module\["(_\w+)"\]=/g;
/** Such as `._sbrk` or `Module["_sbrk"]`, which read that property. */
const PROPERTY_ACCESS = /\._\w+|Module\["_\w+"\](?!=)/g;
/** Such as `_glClear.sig="vi";`, which only the dynamic linker reads. */
const SIGNATURE_ASSIGNMENT = /(?<=[;}])\w+\.sig="\w+";/g;
/** The entries of the object from which the WebAssembly module takes its imports. */
const IMPORT_ENTRIES = /(?<=var wasmImports=\{)[^}]+/g;
/** The page's content security policy forbids it, and it makes a minifier keep every variable. */
const DIRECT_EVAL = /(?<![\w.])eval\(/g;

function listWords(source: string): Set<string> {
  return new Set(source.match(/\w+/g));
}

function replaceMatches(
  script: string,
  pattern: RegExp,
  getReplacement: (match: string, group: string) => string,
): string {
  if (script.search(pattern) === -1) throw new Error(`Expected ${pattern} in Pyodide's script`);
  return script.replace(pattern, getReplacement);
}

/** Removes the references that would keep an unused symbol from being dead code. */
function removeLinkerReferences(build: EmscriptenBuild, adapterDeclarations: string): string {
  const usedNames = listWords(`${build.script.match(PROPERTY_ACCESS)} ${adapterDeclarations}`);
  const importNames = new Set(
    WebAssembly.Module.imports(new WebAssembly.Module(build.wasmBytes)).map(({ name }) => name),
  );

  let { script } = build;
  script = replaceMatches(script, PROPERTY_ASSIGNMENT, (assignment, name) =>
    usedNames.has(name) ? assignment : '',
  );
  script = replaceMatches(script, IMPORT_ENTRIES, (entries) =>
    entries
      .split(',')
      .filter((entry) => importNames.has(entry.replace(/:.*/, '')))
      .join(),
  );
  script = replaceMatches(script, SIGNATURE_ASSIGNMENT, () => '');
  return replaceMatches(script, DIRECT_EVAL, () => 'globalThis.eval(');
}

/** Keeps the symbols that the two files of `build` use, and those in `adapterDeclarations`. */
export async function removeUnusedSymbols(
  build: EmscriptenBuild,
  adapterDeclarations: string,
): Promise<EmscriptenBuild> {
  // esbuild removes dead code only at the top level, and the script is one function.
  const { code: script = '' } = await minify(removeLinkerReferences(build, adapterDeclarations), {
    module: true,
    mangle: false,
    compress: { defaults: false, unused: true, side_effects: true, pure_getters: true, passes: 2 },
  });
  const scriptWords = listWords(script);
  return { script, wasmBytes: filterWasmExports(build.wasmBytes, (name) => scriptWords.has(name)) };
}
