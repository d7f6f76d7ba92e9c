import sumBy from 'lodash/sumBy';

import { MAX_FILE_BYTES, MAX_PROGRAM_BYTES, MAX_PROGRAM_FILES } from '@/constants/limits';
import { formatByteCount } from '@/domain/format-count';
import type { ProgramFile } from '@/types/files';
import type { Program } from '@/types/learner';
import type { FileContent, OutputFile } from '@/types/python';

import { findConflictingPath } from './file-paths';

export const FILE_TOO_LARGE_MESSAGE = `This file is over the limit of ${formatByteCount(MAX_FILE_BYTES)} a file.`;

export type FileFactory = (path: string, content: FileContent) => ProgramFile;

export function listPaths(files: ProgramFile[]): string[] {
  return files.map(({ path }) => path);
}

export function findFile(files: ProgramFile[], path: string): ProgramFile | undefined {
  return files.find((file) => file.path === path);
}

/** Replaces the file that has the path of `newFile`, or appends it. */
export function upsertFile(files: ProgramFile[], newFile: ProgramFile): ProgramFile[] {
  if (!findFile(files, newFile.path)) return [...files, newFile];
  return files.map((file) => (file.path === newFile.path ? newFile : file));
}

/** Turns `inputFiles` into `files`. A path that `files` already has keeps its content. */
export function convertInputFiles<Value extends Program>(
  program: Value,
  createFile: FileFactory,
): Value {
  const { inputFiles, files = [] } = program;
  if (!inputFiles) return program;
  const addedFiles = Object.entries(inputFiles)
    .filter(([path]) => !findFile(files, path))
    .map(([path, text]) => createFile(path, text));
  return { ...program, inputFiles: undefined, files: [...files, ...addedFiles] };
}

/** Returns the message to show, or null when `files` has room for `byteCount` bytes at `path`. */
export function validateFileLimits(
  files: ProgramFile[],
  path: string,
  byteCount: number,
): string | null {
  if (byteCount > MAX_FILE_BYTES) return FILE_TOO_LARGE_MESSAGE;
  const otherFiles = files.filter((file) => file.path !== path);
  if (otherFiles.length >= MAX_PROGRAM_FILES) {
    return `A program can have up to ${MAX_PROGRAM_FILES} files. Delete one first.`;
  }
  if (sumBy(otherFiles, ({ content }) => content.byteCount) + byteCount > MAX_PROGRAM_BYTES) {
    return `A program’s files can add up to ${formatByteCount(MAX_PROGRAM_BYTES)}. Delete one first.`;
  }
  return null;
}

/** Returns why `files` cannot take the file that a run wrote, or null when it can. */
export function validateOutputFile(
  files: ProgramFile[],
  { path, byteCount }: OutputFile,
): string | null {
  const otherPaths = listPaths(files).filter((other) => other !== path);
  const conflictingPath = findConflictingPath(path, otherPaths);
  if (conflictingPath) return `It can’t be kept beside your ${conflictingPath}.`;
  return validateFileLimits(files, path, byteCount);
}
