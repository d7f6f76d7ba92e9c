// Freeing an object frees what it refers to, so a linked list is freed by one nested `tp_dealloc`
// call per node. CPython bounds that recursion by deferring objects once the C stack pointer nears
// its limit. In WebAssembly that pointer belongs to a shadow stack in linear memory, which
// `tp_dealloc` does not use: it never moves, and the engine's own stack overflows instead.
//
// The wrapper below makes each `tp_dealloc` call consume shadow stack, and CPython is told that the
// stack is small, so it defers objects after STACK_WINDOW_BYTES / 4,096 = 256 levels.
import type { EmscriptenModule } from 'pyodide/pyodide.asm.mjs';

const STACK_WINDOW_BYTES = 1024 * 1024;
/** `Py_tp_dealloc` in CPython's typeslots.h. */
const DEALLOC_SLOT_ID = 52;
/** `Py_TPFLAGS_HAVE_GC` in object.h. CPython defers only objects of these types. */
const CONTAINER_TYPE_FLAG = 1 << 14;

/** In WebAssembly, because a JavaScript call for every freed object would slow all programs. */
// prettier-ignore
const WRAPPER_MODULE_BYTES = new Uint8Array([
  0x00, 0x61, 0x73, 0x6d, 1, 0, 0, 0,         // Header
  1, 5, 1, 0x60, 1, 0x7f, 0,                  // Type 0: (i32) -> ()
  2, 14, 2,                                   // Two imports:
  1, 0x65, 1, 0x64, 0, 0,                     //   e.d, function 0: the original tp_dealloc
  1, 0x65, 1, 0x73, 3, 0x7f, 1,               //   e.s, global 0: the mutable stack pointer
  3, 2, 1, 0,                                 // Function 1 has type 0
  7, 5, 1, 1, 0x77, 0, 1,                     // Export function 1 as w
  10, 24, 1, 22, 0,                           // Its body, without locals:
  0x23, 0, 0x41, 0x80, 0x20, 0x6b, 0x24, 0,   //   s -= 4096
  0x20, 0, 0x10, 0,                           //   d(object)
  0x23, 0, 0x41, 0x80, 0x20, 0x6a, 0x24, 0,   //   s += 4096
  0x0b,                                       //   End
]);

/** Returns the addresses of `object` and all its subclasses. */
function listTypes(module: EmscriptenModule): number[] {
  const methodName = module.stringToNewUTF8('__subclasses__');
  const method = module._PyObject_GetAttrString(module._PyType_Type, methodName);
  const types = new Set([module._PyBaseObject_Type]);
  for (const type of types) {
    const subclasses = module._PyObject_CallOneArg(method, type);
    for (let index = 0; index < module._PyList_Size(subclasses); index++) {
      types.add(module._PyList_GetItem(subclasses, index));
    }
    module._Py_DecRef(subclasses);
  }
  return [...types];
}

/**
 * Returns the function table indexes of every container type's `tp_dealloc`: one unwrapped type in
 * a chain would defeat the limit. Classes that a program defines later share one of these.
 */
function listDeallocators(module: EmscriptenModule): Set<number> {
  return new Set(
    listTypes(module)
      .filter((type) => module._PyType_GetFlags(type) & CONTAINER_TYPE_FLAG)
      .map((type) => module._PyType_GetSlot(type, DEALLOC_SLOT_ID)),
  );
}

/** Lets a chain of objects of any length be freed. Call it once, with the GIL held. */
export function limitDeallocationDepth(module: EmscriptenModule): void {
  const { wasmTable, ___stack_pointer: stackPointer } = module;
  const wrapperModule = new WebAssembly.Module(WRAPPER_MODULE_BYTES);
  for (const tableIndex of listDeallocators(module)) {
    const imports = { e: { d: wasmTable.get(tableIndex), s: stackPointer } };
    wasmTable.set(tableIndex, new WebAssembly.Instance(wrapperModule, imports).exports.w);
  }
  module._PyUnstable_ThreadState_SetStackProtection(
    module._PyThreadState_Get(),
    stackPointer.value - STACK_WINDOW_BYTES,
    STACK_WINDOW_BYTES,
  );
}
