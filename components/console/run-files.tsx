import omitBy from 'lodash/omitBy';
import { Fragment, type ReactNode } from 'react';

import { InputFileChips } from '@/components/files/file-chips';
import { OutputFileRow } from '@/components/files/output-file-row';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { MAX_OUTPUT_FILES } from '@/constants/limits';
import type { InputFiles, OutputFile } from '@/types/python';

interface RunFilesProps {
  inputFiles?: InputFiles;
  outputFiles?: OutputFile[];
  renderOutputFile?: (file: OutputFile) => ReactNode;
}

function renderDefaultRow(file: OutputFile): ReactNode {
  return <OutputFileRow file={file} />;
}

/** The files that a run wrote, then those that it was given and left unchanged. */
export function RunFiles({
  inputFiles,
  outputFiles = [],
  renderOutputFile = renderDefaultRow,
}: RunFilesProps): ReactNode {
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
          <ListGroup>
            {outputFiles.map((file) => (
              <Fragment key={file.path}>{renderOutputFile(file)}</Fragment>
            ))}
          </ListGroup>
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
