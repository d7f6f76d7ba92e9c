import { useCallback, useState } from 'react';

import { MAIN_PATH } from '@/domain/files/file-paths';
import { findFile, upsertFile } from '@/domain/files/program-files';
import { useFileStore } from '@/hooks/use-file-store';
import type { ProgramFile } from '@/types/files';
import type { ProgramEdit } from '@/types/learner';
import type { FileContent } from '@/types/python';

const NO_FILES: ProgramFile[] = [];

export interface FilesController {
  files: ProgramFile[];
  /** Undefined while main.py is selected. */
  selectedFile: ProgramFile | undefined;
  /** Does nothing while the learner types, which they can do when a run ends. */
  selectPath: (path: string) => void;
  isTyping: boolean;
  setIsTyping: (isTyping: boolean) => void;
  /** `edit` receives the latest files, and is called before this returns. */
  editFiles: (edit: (files: ProgramFile[]) => ProgramFile[]) => void;
  /** Adds or replaces the file at `path`, and selects it. */
  addFile: (path: string, content: FileContent) => void;
  changeText: (fileId: string, text: string) => void;
  renameFile: (fileId: string, path: string) => void;
  deleteFile: (fileId: string) => void;
}

export function useProgramFiles(
  programFiles: ProgramFile[] | undefined,
  onEdit: (edit: ProgramEdit) => void,
): FilesController {
  const { createFile, createContent } = useFileStore();
  const [{ selectedPath, isTyping }, setView] = useState({
    selectedPath: MAIN_PATH,
    isTyping: false,
  });
  const files = programFiles ?? NO_FILES;

  // `PlainTextEditor` reports a blur whenever this function changes.
  const setIsTyping = useCallback(
    (isFocused: boolean) =>
      setView((view) => (view.isTyping === isFocused ? view : { ...view, isTyping: isFocused })),
    [],
  );

  function selectPath(path: string): void {
    setView((view) => (view.isTyping ? view : { ...view, selectedPath: path }));
  }

  const editFiles: FilesController['editFiles'] = (edit) =>
    onEdit((program) => ({ files: edit(program.files ?? NO_FILES) }));

  function updateFile(fileId: string, changes: Partial<ProgramFile>): void {
    editFiles((current) =>
      current.map((file) => (file.id === fileId ? { ...file, ...changes } : file)),
    );
  }

  return {
    files,
    selectedFile: findFile(files, selectedPath),
    selectPath,
    isTyping,
    setIsTyping,
    editFiles,
    addFile: (path, content) => {
      editFiles((current) => upsertFile(current, createFile(path, content)));
      selectPath(path);
    },
    changeText: (fileId, text) =>
      updateFile(fileId, { content: createContent(text), isFollowingRuns: false }),
    renameFile: (fileId, path) => {
      updateFile(fileId, { path });
      selectPath(path);
    },
    deleteFile: (fileId) => {
      editFiles((current) => current.filter((file) => file.id !== fileId));
      selectPath(MAIN_PATH);
    },
  };
}
