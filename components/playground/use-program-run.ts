import { getErrorLine } from '@/components/console/error-line';
import { usePythonRun, type PythonRun } from '@/components/console/use-python-run';
import { MAIN_PATH } from '@/domain/files/file-paths';
import { parseArguments } from '@/domain/playground/parse-arguments';
import { useFileStore } from '@/hooks/use-file-store';
import type { Program } from '@/types/learner';
import type { FileContent, RunOptions, RunResult } from '@/types/python';

import { useKeptFiles, type KeptFilesController } from './use-kept-files';
import type { FilesController } from './use-program-files';

interface ProgramRun {
  run: PythonRun;
  keptFiles: KeptFilesController;
  /** The file in which the latest run failed. */
  errorPath: string | null;
  getErrorLine: (path: string, editorCode: string) => number | null;
  /** Resolves to null when a file is unreadable, and selects it so that its tab says so. */
  loadRunOptions: () => Promise<RunOptions | null>;
  /** `onResponse` is called with each event of the run and at its end, before a file is selected. */
  runProgram: (onResponse?: () => void) => Promise<void>;
}

function getErrorPath(result: RunResult | null): string | null {
  if (!result?.error?.line) return null;
  return result.error.module?.path ?? MAIN_PATH;
}

/** Runs a Playground program with its files and arguments. */
export function useProgramRun(
  getProgram: () => Program,
  filesController: FilesController,
): ProgramRun {
  const { files, selectPath } = filesController;
  const fileStore = useFileStore();
  const run = usePythonRun();
  const keptFiles = useKeptFiles(filesController);

  async function loadRunOptions(onUnreadableFile?: () => void): Promise<RunOptions | null> {
    const contents = new Map<string, FileContent>();
    for (const file of files) {
      const content = await fileStore.readContent(file.content).catch(() => null);
      if (content === null) {
        onUnreadableFile?.();
        selectPath(file.path);
        return null;
      }
      contents.set(file.path, content);
    }
    return {
      inputFiles: Object.fromEntries(contents),
      commandLineArguments: parseArguments(getProgram().argumentText ?? '') ?? [],
    };
  }

  async function runProgram(onResponse?: () => void): Promise<void> {
    const options = await loadRunOptions(onResponse);
    const result =
      options && (await run.start(getProgram().code, { ...options, onEvent: onResponse }));
    if (!result) return;
    onResponse?.();
    // Undo is in the Output tab, which a drawing would hide.
    if (keptFiles.followRun(result)) run.selectTab('output');
    const errorPath = getErrorPath(result);
    if (errorPath) selectPath(errorPath);
  }

  return {
    run,
    keptFiles,
    errorPath: getErrorPath(run.result),
    getErrorLine: (path, editorCode) => getErrorLine(run.result, run.code, editorCode, path),
    loadRunOptions,
    runProgram,
  };
}
