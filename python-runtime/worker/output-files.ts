import { MAX_OUTPUT_FILES } from '@/constants/limits';
import type { StoredFile } from '@/python-runtime/pyodide-adapter/file-tree';
import type { InputFiles, OutputFile } from '@/types/python';

import { PROGRAM_FILE_NAME, WORKING_DIRECTORY } from './driver-protocol';

const MAX_PREVIEW_BYTES = 20_000;

function hasContent(bytes: Uint8Array, text: string | undefined): boolean {
  if (text === undefined) return false;
  const textBytes = new TextEncoder().encode(text);
  return (
    bytes.length === textBytes.length && bytes.every((byte, index) => byte === textBytes[index])
  );
}

function decodePreview(bytes: Uint8Array, isTruncated: boolean): string | null {
  if (bytes.includes(0)) return null;
  try {
    // In streaming mode a character that the truncation split is dropped, not rejected.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isTruncated });
  } catch {
    return null;
  }
}

/** Selects the files in the working directory that the program created or modified. */
export function collectOutputFiles(files: StoredFile[], inputFiles: InputFiles): OutputFile[] {
  const prefix = `${WORKING_DIRECTORY}/`;
  return files
    .filter(({ path }) => path.startsWith(prefix) && !path.includes('/__pycache__/'))
    .map(({ path, bytes }) => ({ path: path.slice(prefix.length), bytes }))
    .filter(({ path, bytes }) => path !== PROGRAM_FILE_NAME && !hasContent(bytes, inputFiles[path]))
    .sort((first, second) => (first.path < second.path ? -1 : 1))
    .slice(0, MAX_OUTPUT_FILES)
    .map(({ path, bytes }) => {
      const isTruncated = bytes.length > MAX_PREVIEW_BYTES;
      const text = decodePreview(bytes.subarray(0, MAX_PREVIEW_BYTES), isTruncated);
      return { path, byteCount: bytes.length, text, isTruncated };
    });
}
