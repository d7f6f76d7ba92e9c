import type { ReactNode } from 'react';

import { FileChips } from '@/components/files/file-chips';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { MAX_OUTPUT_FILES } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RunResult } from '@/types/python';

import { ErrorCard } from './error-card';
import { STOP_MESSAGES } from './run-messages';
import { TracebackText } from './traceback-text';

const ANNOUNCED_OUTPUT_LENGTH = 200;

interface RunOutcomeProps {
  code: string;
  result: RunResult;
  hasOutput: boolean;
}

function describeResult({ status, error, stdout }: RunResult): string | null {
  if (status === 'completed') return `Finished. ${stdout.slice(-ANNOUNCED_OUTPUT_LENGTH)}`;
  return STOP_MESSAGES[status] ?? (error && `${error.typeName}: ${error.message}`);
}

/** What follows a finished run's output: why it stopped, its traceback and its files. */
export function RunOutcome({ code, result, hasOutput }: RunOutcomeProps): ReactNode {
  const { status, traceback, outputFiles } = result;
  const stopMessage = STOP_MESSAGES[status];
  useAnnouncement(describeResult(result));

  return (
    <Column gap="sm">
      {status === 'completed' && !hasOutput && (
        <AppText variant="caption" color="consoleSecondary">
          The program finished without printing anything.
        </AppText>
      )}
      {status === 'error' && traceback !== null && (
        <TracebackText traceback={traceback} color="consoleError" />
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
            {outputFiles.length < MAX_OUTPUT_FILES
              ? 'Files written'
              : `The first ${MAX_OUTPUT_FILES} files written`}
          </AppText>
          <FileChips files={outputFiles} />
        </>
      )}
    </Column>
  );
}
