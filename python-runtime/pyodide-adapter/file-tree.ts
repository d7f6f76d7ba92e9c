import type { EmscriptenModule, FileNode, FileSystem } from 'pyodide/pyodide.asm.mjs';

const QUOTA_BYTES = 16 * 1024 * 1024;
/** Charged for each file and directory, so that the quota also bounds their number. */
const BYTES_PER_NODE = 512;

export interface StoredFile {
  path: string;
  bytes: Uint8Array;
}

export function getChildren({ contents }: FileNode): Record<string, FileNode> | null {
  return contents === undefined || ArrayBuffer.isView(contents) ? null : contents;
}

/** Lists `root` and its descendants. Unlike `FS.readdir`, it ignores a program's `chmod`. */
export function listNodes(root: FileNode): { path: string; node: FileNode }[] {
  const entries = [{ path: '', node: root }];
  for (const { path, node } of entries) {
    for (const [name, child] of Object.entries(getChildren(node) ?? {})) {
      entries.push({ path: `${path}/${name}`, node: child });
    }
  }
  return entries;
}

export function listFiles(fileSystem: FileSystem): StoredFile[] {
  return listNodes(fileSystem.root).flatMap(({ path, node: { contents, usedBytes } }) =>
    ArrayBuffer.isView(contents)
      ? { path, bytes: new Uint8Array(contents.buffer, contents.byteOffset, usedBytes) }
      : [],
  );
}

export function writeFile(fileSystem: FileSystem, { path, bytes }: StoredFile): void {
  fileSystem.mkdirTree(path.slice(0, path.lastIndexOf('/')));
  fileSystem.writeFile(path, bytes, { canOwn: true });
}

/** Rejects in-place writes to `path`, so that a snapshot need not copy its content. */
export function protectFile({ FS, ERRNO_CODES }: EmscriptenModule, path: string): void {
  const rejectWrite = (): never => {
    throw new FS.ErrnoError(ERRNO_CODES.EROFS);
  };
  const { node } = FS.lookupPath(path);
  node.stream_ops = { ...node.stream_ops, write: rejectWrite, msync: rejectWrite };
}

/** File contents live outside the WebAssembly heap, so the memory limit does not cover them. */
export function enforceFileQuota({ FS, ERRNO_CODES }: EmscriptenModule): void {
  const systemNodes = new Set(listNodes(FS.root).map(({ node }) => node));
  // An upper bound: deletions are only noticed by the recount in reserveBytes.
  let reservedByteCount = 0;

  function countUsedBytes(): number {
    const entries = [...listNodes(FS.root), ...FS.streams.filter((stream) => stream !== null)];
    return [...new Set(entries.map(({ node }) => node))]
      .filter((node) => !systemNodes.has(node))
      .reduce((total, node) => total + BYTES_PER_NODE + (node.usedBytes ?? 0), 0);
  }

  function reserveBytes(byteCount: number): void {
    if (byteCount <= 0) return;
    if (reservedByteCount + byteCount > QUOTA_BYTES) reservedByteCount = countUsedBytes();
    if (reservedByteCount + byteCount > QUOTA_BYTES) throw new FS.ErrnoError(ERRNO_CODES.ENOSPC);
    reservedByteCount += byteCount;
  }

  const { dir, file } = FS.filesystems.MEMFS.ops_table;
  const { mknod } = dir.node;
  const { setattr } = file.node;
  const { write } = file.stream;
  dir.node.mknod = (...parameters) => {
    reserveBytes(BYTES_PER_NODE);
    return mknod(...parameters);
  };
  file.node.setattr = (node, attributes) => {
    reserveBytes((attributes.size ?? 0) - (node.usedBytes ?? 0));
    setattr(node, attributes);
  };
  file.stream.write = (stream, heap, offset, length, position) => {
    reserveBytes(position + length - (stream.node.usedBytes ?? 0));
    return write(stream, heap, offset, length, position);
  };
}
