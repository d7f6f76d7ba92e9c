import { useState } from 'react';

import { findFile, upsertFile, validateOutputFile } from '@/domain/files/program-files';
import { useFileStore } from '@/hooks/use-file-store';
import type { ProgramFile } from '@/types/files';
import type { FileContent, OutputFile, RunResult } from '@/types/python';

import type { FilesController } from './use-program-files';

/** An output file that joined the program, with what Undo restores. */
export interface KeptFile {
  outputFile: OutputFile;
  contentId: string;
  /** Holds the content itself, because storage drops a content that no program refers to. */
  replacedFile?: { content: FileContent; isFollowingRuns: boolean };
}

export interface KeptFilesController {
  /** Undefined unless the program still has `outputFile` as it was kept. */
  findKeptFile: (outputFile: OutputFile) => KeptFile | undefined;
  keepFile: (outputFile: OutputFile) => void;
  undoKeep: (keptFile: KeptFile) => void;
  /** After a successful run, updates the files that follow runs. Returns whether there were any. */
  followRun: (result: RunResult) => boolean;
}

export function useKeptFiles({ files, editFiles }: FilesController): KeptFilesController {
  const fileStore = useFileStore();
  const [keptFiles, setKeptFiles] = useState(new Map<string, KeptFile>());

  async function keepFile(outputFile: OutputFile): Promise<void> {
    const { path, base64 } = outputFile;
    if (base64 === null) return;
    const oldFile = findFile(files, path);
    const replacedFile =
      oldFile &&
      (await fileStore.readContent(oldFile.content).then(
        (content) => ({ content, isFollowingRuns: oldFile.isFollowingRuns }),
        () => undefined,
      ));
    const newFile: ProgramFile = {
      ...fileStore.createFile(path, { base64 }),
      isFollowingRuns: true,
    };
    editFiles((latestFiles) => {
      // The learner can edit, rename or delete the file during a run.
      const hasChanged = findFile(latestFiles, path)?.content.id !== oldFile?.content.id;
      if (hasChanged || validateOutputFile(latestFiles, outputFile)) return latestFiles;
      const keptFile = { outputFile, contentId: newFile.content.id, replacedFile };
      setKeptFiles((current) => new Map(current).set(path, keptFile));
      return upsertFile(latestFiles, newFile);
    });
  }

  return {
    keepFile,
    findKeptFile: (outputFile) => {
      const keptFile = keptFiles.get(outputFile.path);
      const contentId = findFile(files, outputFile.path)?.content.id;
      const isCurrent = keptFile?.outputFile === outputFile && keptFile.contentId === contentId;
      return isCurrent ? keptFile : undefined;
    },
    undoKeep: ({ outputFile: { path }, replacedFile }) =>
      editFiles((latestFiles) => {
        if (!replacedFile) return latestFiles.filter((file) => file.path !== path);
        const { content, isFollowingRuns } = replacedFile;
        return upsertFile(latestFiles, { ...fileStore.createFile(path, content), isFollowingRuns });
      }),
    followRun: ({ status, outputFiles }) => {
      if (status !== 'completed') return false;
      const followedFiles = outputFiles.filter(
        ({ path }) => findFile(files, path)?.isFollowingRuns,
      );
      for (const outputFile of followedFiles) keepFile(outputFile);
      return followedFiles.length > 0;
    },
  };
}
