import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { joinRows } from '@/domain/console/terminal';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RunResult } from '@/types/python';

import { ErrorCard } from './error-card';
import { STOP_MESSAGES } from './run-messages';
import { TracebackText } from './traceback-text';

const ANNOUNCED_OUTPUT_LENGTH = 200;

interface RunOutcomeProps {
  code: string;
  result: RunResult;
  rows: ConsoleRow[];
}

function describeResult({ status, error }: RunResult, rows: ConsoleRow[]): string | null {
  if (status === 'completed' || error?.typeName === 'SystemExit') {
    const outputEnd = joinRows(rows.slice(-ANNOUNCED_OUTPUT_LENGTH));
    return `Finished. ${outputEnd.slice(-ANNOUNCED_OUTPUT_LENGTH)}`;
  }
  return STOP_MESSAGES[status] ?? (error && `${error.typeName}: ${error.message}`);
}

/** Why a finished run ended. */
export function RunOutcome({ code, result, rows }: RunOutcomeProps): ReactNode {
  const { status, stdout } = result;
  useAnnouncement(describeResult(result, rows));

  return (
    <>
      {status === 'completed' && rows.length === 0 && (
        <AppText variant="caption" color="consoleSecondary">
          {stdout === ''
            ? 'The program finished without printing anything.'
            : 'The program finished and left the screen clear.'}
        </AppText>
      )}
      <RunFailure code={code} result={result} />
    </>
  );
}

/** The explanation precedes the traceback, because a small console shows little. */
export function RunFailure({ code, result }: Omit<RunOutcomeProps, 'rows'>): ReactNode {
  const { status, traceback } = result;
  const stopMessage = STOP_MESSAGES[status];
  return (
    <>
      {stopMessage !== undefined && (
        <AppText variant="code" color="consoleError">
          {stopMessage}
        </AppText>
      )}
      <ErrorCard result={result} code={code} />
      {status === 'error' && traceback !== null && (
        <TracebackText traceback={traceback} color="consoleError" />
      )}
    </>
  );
}
