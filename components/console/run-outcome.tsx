import type { ReactNode } from 'react';

import { FileChips } from '@/components/files/file-chips';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RunResult } from '@/types/python';

import { ErrorCard } from './error-card';
import { STOP_MESSAGES } from './run-messages';

const ANNOUNCED_OUTPUT_LENGTH = 200;

interface RunOutcomeProps {
  code: string;
  result: RunResult;
  hasOutput: boolean;
}

/** What follows a finished run's output: why it stopped, its traceback and its files. */
export function RunOutcome({ code, result, hasOutput }: RunOutcomeProps): ReactNode {
  const { status, error, traceback, outputFiles } = result;
  const stopMessage = STOP_MESSAGES[status];
  useAnnouncement(
    stopMessage ??
      (error
        ? `${error.typeName}: ${error.message}`
        : `Finished. ${result.stdout.slice(-ANNOUNCED_OUTPUT_LENGTH)}`),
  );

  return (
    <Column gap="sm">
      {status === 'completed' && !hasOutput && (
        <AppText variant="caption" color="consoleSecondary">
          The program finished without printing anything.
        </AppText>
      )}
      {status === 'error' && traceback !== null && (
        <AppText variant="codeSmall" color="consoleError" selectable>
          {traceback.trimEnd()}
        </AppText>
      )}
      {stopMessage !== undefined && (
        <AppText variant="code" color="consoleError">
          {stopMessage}
        </AppText>
      )}
      <ErrorCard result={result} code={code} />
      {outputFiles.length > 0 && (
        <>
          <AppText variant="label" color="consoleSecondary">
            Files written
          </AppText>
          <FileChips files={outputFiles} />
        </>
      )}
    </Column>
  );
}
