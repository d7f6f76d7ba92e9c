import omitBy from 'lodash/omitBy';
import type { ReactNode } from 'react';

import { InputFileChips } from '@/components/files/file-chips';
import { OutputFileList } from '@/components/files/output-file-list';
import { AppText } from '@/components/ui/app-text';
import { MAX_OUTPUT_FILES } from '@/constants/limits';
import type { InputFiles, OutputFile } from '@/types/python';

interface RunFilesProps {
  inputFiles?: InputFiles;
  outputFiles?: OutputFile[];
}

/** The files that a run wrote, then those that it was given and left unchanged. */
export function RunFiles({ inputFiles, outputFiles = [] }: RunFilesProps): ReactNode {
  const unchangedFiles = omitBy(inputFiles, (_text, path) =>
    outputFiles.some((file) => file.path === path),
  );
  return (
    <>
      {outputFiles.length > 0 && (
        <>
          <AppText variant="label" color="consoleSecondary">
            {outputFiles.length < MAX_OUTPUT_FILES
              ? 'Files written'
              : `The first ${MAX_OUTPUT_FILES} files written`}
          </AppText>
          <OutputFileList files={outputFiles} />
        </>
      )}
      {Object.keys(unchangedFiles).length > 0 && (
        <>
          <AppText variant="label" color="consoleSecondary">
            Files to read
          </AppText>
          <InputFileChips inputFiles={unchangedFiles} />
        </>
      )}
    </>
  );
}
