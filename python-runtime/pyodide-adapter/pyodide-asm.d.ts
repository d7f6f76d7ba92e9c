/** The parts of Pyodide's Emscripten module that the adapter uses. Pyodide ships no types for it. */
declare module 'pyodide/pyodide.asm.mjs' {
  export interface FileNode {
    mode: number;
    /** Children for a directory, the backing array for a regular file. */
    contents?: Record<string, FileNode> | Uint8Array | Int8Array;
    usedBytes?: number;
    stream_ops: Partial<StreamOperations>;
  }

  export interface FileStream {
    node: FileNode;
    /** Flags and position, shared between duplicated descriptors. */
    shared: object;
  }

  export interface StreamOperations {
    open(stream: FileStream & { seekable: boolean }): void;
    read(stream: FileStream, heap: Int8Array, offset: number, length: number): number;
    write(
      stream: FileStream,
      heap: Int8Array,
      offset: number,
      length: number,
      position: number,
    ): number;
    msync(): number;
  }

  export interface FileSystem {
    root: FileNode;
    streams: (FileStream | null)[];
    nameTable: (FileNode | undefined)[];
    nextInode: number;
    currentPath: string;
    ErrnoError: new (errno: number) => object;
    filesystems: {
      MEMFS: {
        ops_table: {
          dir: { node: { mknod(...parameters: unknown[]): FileNode } };
          file: {
            node: { setattr(node: FileNode, attributes: { size?: number }): void };
            stream: StreamOperations;
          };
        };
      };
    };
    chdir(path: string): void;
    lookupPath(path: string): { node: FileNode };
    makedev(major: number, minor: number): number;
    mkdev(path: string, device: number): void;
    mkdirTree(path: string): void;
    open(path: string, flags: 'r' | 'w'): FileStream;
    registerDevice(device: number, operations: Partial<StreamOperations>): void;
    unlink(path: string): void;
    writeFile(path: string, data: Uint8Array, options?: { canOwn: boolean }): void;
  }

  export interface EmscriptenModule {
    FS: FileSystem;
    ENV: Record<string, string>;
    ERRNO_CODES: Record<'ENOSPC' | 'EROFS', number>;
    HEAPU8: Uint8Array;
    wasmTable: WebAssembly.Table;
    ___stack_pointer: WebAssembly.Global;
    /** Address of the flag that makes the evaluation loop poll for signals. */
    _Py_EMSCRIPTEN_SIGNAL_HANDLING: number;
    _PyBaseObject_Type: number;
    _PyType_Type: number;
    _PyGILState_Ensure(): number;
    _PyList_GetItem(listAddress: number, index: number): number;
    _PyList_Size(listAddress: number): number;
    _PyObject_CallOneArg(callableAddress: number, argumentAddress: number): number;
    _PyObject_GetAttrString(objectAddress: number, nameAddress: number): number;
    _PyRun_SimpleString(address: number): number;
    _PyThreadState_Get(): number;
    _PyType_GetFlags(typeAddress: number): number;
    _PyType_GetSlot(typeAddress: number, slotId: number): number;
    _PyUnstable_ThreadState_SetStackProtection(
      threadState: number,
      lowAddress: number,
      byteCount: number,
    ): number;
    _Py_DecRef(objectAddress: number): void;
    _Py_FinalizeEx(): number;
    _emscripten_stack_get_end(): number;
    _sbrk(increment: number): number;
    addRunDependency(name: string): void;
    removeRunDependency(name: string): void;
    stringToNewUTF8(text: string): number;
  }

  export interface WasmImports extends WebAssembly.Imports {
    /** The same object as the `wasi_snapshot_preview1` namespace. */
    env: WebAssembly.ModuleImports & { emscripten_resize_heap(byteCount: number): boolean };
  }

  export interface EmscriptenSettings {
    /** Read by Pyodide's JavaScript layer while the module loads. */
    API: { config: object; runtimeEnv: object };
    thisProgram: string;
    noFSInit: boolean;
    preRun: ((module: EmscriptenModule) => void)[];
    instantiateWasm(
      imports: WasmImports,
      onSuccess: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
    ): void;
  }

  export default function createPyodideModule(
    settings: EmscriptenSettings,
  ): Promise<EmscriptenModule>;
}
