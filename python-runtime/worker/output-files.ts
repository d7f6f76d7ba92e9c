import { fromByteArray } from 'base64-js';

import { MAX_FILE_BYTES, MAX_OUTPUT_FILES } from '@/constants/limits';
import {
  MAX_CHUNK_LENGTH,
  type OutputFileSummary,
  type RuntimeMessage,
} from '@/python-runtime/protocol';
import type { StoredFile } from '@/python-runtime/pyodide-adapter/file-tree';

import { PROGRAM_FILE_NAME, WORKING_DIRECTORY } from './driver-protocol';

const MAX_PREVIEW_BYTES = 20_000;
const BYTES_PER_CHUNK = (MAX_CHUNK_LENGTH / 4) * 3;

/** File contents, keyed by their path relative to the working directory. */
export type FileContents = ReadonlyMap<string, Uint8Array>;

function areBytesEqual(first: Uint8Array, second: Uint8Array | undefined): boolean {
  if (first.length !== second?.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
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

function summarizeFile({ path, bytes }: StoredFile): OutputFileSummary {
  const isTruncated = bytes.length > MAX_PREVIEW_BYTES;
  const text = decodePreview(bytes.subarray(0, MAX_PREVIEW_BYTES), isTruncated);
  return { path, byteCount: bytes.length, text, isTruncated };
}

/** Changed `inputFiles` come first, so that `MAX_OUTPUT_FILES` never omits a kept file's update. */
function selectChangedFiles(files: StoredFile[], inputFiles: FileContents): StoredFile[] {
  const prefix = `${WORKING_DIRECTORY}/`;
  return files
    .filter(({ path }) => path.startsWith(prefix) && !path.includes('/__pycache__/'))
    .map(({ path, bytes }) => ({ path: path.slice(prefix.length), bytes }))
    .filter(({ path }) => path !== PROGRAM_FILE_NAME)
    .filter(({ path, bytes }) => !areBytesEqual(bytes, inputFiles.get(path)))
    .sort((first, second) => (first.path < second.path ? -1 : 1))
    .sort(
      (first, second) => Number(inputFiles.has(second.path)) - Number(inputFiles.has(first.path)),
    )
    .slice(0, MAX_OUTPUT_FILES);
}

/** Transfers the files in the working directory that one run created or modified. */
export class OutputFileSender {
  private readonly sentFiles = new Map<string, Uint8Array>();

  constructor(
    private readonly inputFiles: FileContents,
    private readonly sendMessage: (message: RuntimeMessage) => void,
  ) {}

  /** Sends each content that the app lacks, and returns the summaries of all changed files. */
  sendChangedFiles(files: StoredFile[]): OutputFileSummary[] {
    const changedFiles = selectChangedFiles(files, this.inputFiles);
    for (const file of changedFiles) this.sendContent(file);
    return changedFiles.map(summarizeFile);
  }

  private sendContent({ path, bytes }: StoredFile): void {
    if (bytes.length > MAX_FILE_BYTES || areBytesEqual(bytes, this.sentFiles.get(path))) return;
    this.sentFiles.set(path, bytes.slice());
    // An empty file has one empty chunk.
    for (let start = 0; start === 0 || start < bytes.length; start += BYTES_PER_CHUNK) {
      const base64 = fromByteArray(bytes.subarray(start, start + BYTES_PER_CHUNK));
      this.sendMessage({ type: 'outputFileChunk', path, base64, isFirst: start === 0 });
    }
  }
}
