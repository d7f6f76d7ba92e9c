import { readFileSync } from 'node:fs';

import { filterWasmExports } from '@/scripts/runtime/filter-wasm-exports';
import { PYODIDE_WASM_PATH } from '@/scripts/runtime/runtime-files';

const wasmBytes = readFileSync(PYODIDE_WASM_PATH);

it('returns a valid module with only the accepted exports', () => {
  const keptNames = ['memory', 'malloc', 'PyType_Type'];
  const filteredBytes = filterWasmExports(wasmBytes, (name) => keptNames.includes(name));
  expect(WebAssembly.Module.exports(new WebAssembly.Module(filteredBytes))).toEqual([
    { name: 'memory', kind: 'memory' },
    { name: 'malloc', kind: 'function' },
    { name: 'PyType_Type', kind: 'global' },
  ]);
});

it('changes no byte when every export is accepted', () => {
  expect(wasmBytes.equals(filterWasmExports(wasmBytes, () => true))).toBe(true);
});

it('rejects a module without an export section', () => {
  expect(() => filterWasmExports(wasmBytes.subarray(0, 8), () => true)).toThrow(
    'wasmBytes has no complete export section',
  );
});
