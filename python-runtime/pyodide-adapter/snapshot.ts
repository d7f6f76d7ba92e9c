import type { EmscriptenModule, FileNode, FileSystem } from 'pyodide/pyodide.asm.mjs';

import { getChildren, listNodes } from './file-tree';

type Restore = () => void;

/** Copies the memory in use, which excludes the free part of the C stack and all above the break. */
function captureMemory(module: EmscriptenModule): Restore {
  const stackPointer: number = module.___stack_pointer.value;
  const belowStack = module.HEAPU8.slice(0, module._emscripten_stack_get_end());
  const aboveStack = module.HEAPU8.slice(stackPointer, module._sbrk(0));
  return () => {
    module.HEAPU8.set(belowStack);
    module.HEAPU8.set(aboveStack, stackPointer);
    module.___stack_pointer.value = stackPointer;
  };
}

function captureProperties(target: object): Restore {
  const properties = { ...target };
  return () => Object.assign(target, properties);
}

/** A write can change a file's array in place. */
function captureContent({ contents }: FileNode): Restore[] {
  if (!ArrayBuffer.isView(contents)) return [];
  const bytes = contents.slice();
  return [() => contents.set(bytes)];
}

function captureFileSystem(fileSystem: FileSystem, readOnlyNode: FileNode): Restore {
  // A temporary file is open without being in the tree.
  const openStreams = fileSystem.streams.filter((stream) => stream !== null);
  const nodes = [
    ...new Set([...listNodes(fileSystem.root), ...openStreams].map(({ node }) => node)),
  ];
  const directories = nodes
    .filter(getChildren)
    .map((node) => ({ node, children: { ...getChildren(node) } }));
  const streams = fileSystem.streams.slice();
  const nameTable = fileSystem.nameTable.slice();
  const { nextInode, currentPath } = fileSystem;
  const streamObjects = openStreams.flatMap((stream) => [stream, stream.shared]);
  const restorers = [
    ...[...nodes, ...streamObjects].map(captureProperties),
    ...nodes.filter((node) => node !== readOnlyNode).flatMap(captureContent),
  ];

  return () => {
    for (const restore of restorers) restore();
    for (const { node, children } of directories) node.contents = { ...children };
    fileSystem.streams = streams.slice();
    fileSystem.nameTable = nameTable.slice();
    fileSystem.nextInode = nextInode;
    fileSystem.currentPath = currentPath;
  };
}

/** Returns a function that restores the memory and the file system to their present state. */
export function captureSnapshot(module: EmscriptenModule, readOnlyNode: FileNode): Restore {
  const restoreMemory = captureMemory(module);
  const restoreFileSystem = captureFileSystem(module.FS, readOnlyNode);
  return () => {
    restoreMemory();
    restoreFileSystem();
  };
}
