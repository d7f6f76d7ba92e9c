import type { WasmImports } from 'pyodide/pyodide.asm.mjs';

import { getRealTimeMs } from '@/python-runtime/real-time';

import { ProcessExit, type ProcessState } from './system-hooks';

const MAX_HEAP_BYTES = 256 * 1024 * 1024;
const POLLS_PER_DEADLINE_CHECK = 64;
/** How far the sleep clock advances at each reading while sleeps are skipped. */
const SKIPPED_SLEEP_STEP_MS = 5_000;
/** Adds 2 ms to each second of sleep, so that the rounded clocks never measure less than 1 s. */
const SLEEP_CLOCK_RATE = 0.998;
/** The WASI error number, which Emscripten's libc uses. */
const ENETUNREACH = 40;

function throwProcessExit(exitCode: number): never {
  throw new ProcessExit(exitCode);
}

/** Replaces the functions through which the interpreter polls, sleeps, grows, connects and exits. */
export function replaceWasmImports(imports: WasmImports, state: ProcessState): void {
  const { env } = imports;
  const resizeHeap = env.emscripten_resize_heap;
  let pollCount = 0;

  const replacements = {
    // The stock helper reads a SharedArrayBuffer, which a WebView does not offer.
    _Py_CheckEmscriptenSignals_Helper(): number {
      pollCount = (pollCount + 1) % POLLS_PER_DEADLINE_CHECK;
      if (pollCount === 0) state.hooks.checkDeadline();
      return 0;
    },
    // libc sleeps by spinning on this clock. Python's own clocks use clock_time_get instead.
    emscripten_get_now(): number {
      state.hooks.checkDeadline();
      if (state.hooks.shouldSkipSleep()) state.skippedSleepMs += SKIPPED_SLEEP_STEP_MS;
      return getRealTimeMs() * SLEEP_CLOCK_RATE + state.skippedSleepMs;
    },
    // byteCount is unsigned in C and arrives as a signed 32-bit integer.
    emscripten_resize_heap: (byteCount: number): boolean =>
      byteCount >>> 0 <= MAX_HEAP_BYTES && resizeHeap(byteCount),
    __syscall_socket: (): number => -ENETUNREACH,
    // A JavaScript timer would call into the interpreter after its run has ended.
    _setitimer_js: (): number => 0,
    // The stock functions shut the Emscripten runtime down permanently.
    exit: throwProcessExit,
    proc_exit: throwProcessExit,
  };

  for (const [name, replacement] of Object.entries(replacements)) {
    if (!(name in env)) throw new Error(`Pyodide no longer imports "${name}"`);
    env[name] = replacement;
  }

  // These are pointers to JavaScript's WebGL and console functions, which Python never calls.
  // Emscripten would compile a wrapper module for each at every boot.
  const nullPointer = new WebAssembly.Global({ value: 'i32', mutable: true });
  imports['GOT.func'] = new Proxy({}, { get: () => nullPointer });
}
