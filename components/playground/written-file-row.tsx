import type { ReactNode } from 'react';

import { OutputFileRow } from '@/components/files/output-file-row';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { findFile, validateOutputFile } from '@/domain/files/program-files';
import { useIsStored } from '@/hooks/use-is-stored';
import type { ProgramFile } from '@/types/files';
import type { OutputFile } from '@/types/python';

import type { KeptFilesController } from './use-kept-files';

interface WrittenFileRowProps {
  outputFile: OutputFile;
  programFiles: ProgramFile[];
  keptFiles: KeptFilesController;
}

/** A file that the run wrote, with Keep or Undo. */
export function WrittenFileRow({
  outputFile,
  programFiles,
  keptFiles,
}: WrittenFileRowProps): ReactNode {
  const { path } = outputFile;
  const keptFile = keptFiles.findKeptFile(outputFile);
  const isStored = useIsStored(keptFile);

  if (keptFile) {
    const storedStatus = keptFile.replacedFile
      ? 'Updated for the next run'
      : 'Kept for the next run';
    return (
      <OutputFileRow
        file={outputFile}
        status={isStored ? storedStatus : 'Not saved yet'}
        action={
          <DoubleTapGuard key="undo">
            <Button
              label="Undo"
              accessibilityLabel={`Undo keeping ${path}`}
              isCompact
              onPress={() => keptFiles.undoKeep(keptFile)}
            />
          </DoubleTapGuard>
        }
      />
    );
  }

  const errorMessage = validateOutputFile(programFiles, outputFile);
  if (errorMessage) return <OutputFileRow file={outputFile} status={errorMessage} />;
  return (
    <OutputFileRow
      file={outputFile}
      status={findFile(programFiles, path) ? 'Keep replaces your copy' : 'Keep it for the next run'}
      action={
        <DoubleTapGuard key="keep">
          <Button
            label="Keep"
            accessibilityLabel={`Keep ${path}`}
            isCompact
            onPress={() => keptFiles.keepFile(outputFile)}
          />
        </DoubleTapGuard>
      }
    />
  );
}
