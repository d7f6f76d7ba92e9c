import type { ReactNode } from 'react';

import { ErrorCard } from '@/components/console/error-card';
import { STOP_MESSAGES } from '@/components/console/run-messages';
import { Notice } from '@/components/ui/notice';
import { MAX_TRACE_STEPS } from '@/constants/limits';
import { formatCount } from '@/domain/format-count';
import type { ExecutionTrace, RunResult } from '@/types/python';

export interface Recording {
  code: string;
  trace: ExecutionTrace;
  result: RunResult;
}

/** Null when the recording lasts for as long as the program ran. */
function describeTruncation({ trace, result }: Recording): string | null {
  if (!trace.isTruncated) return null;
  const stepCount = formatCount(trace.steps.length, 'step');
  if (trace.steps.length === MAX_TRACE_STEPS) {
    return `The recording stops here, at its limit of ${stepCount}. The program carried on.`;
  }
  if (result.status in STOP_MESSAGES) return null;
  return `Only the first ${stepCount} could be recorded. The program carried on.`;
}

/** Why no step follows the last one. */
export function TraceEnding(recording: Recording): ReactNode {
  const { code, result } = recording;
  const truncationMessage = describeTruncation(recording);
  const stopMessage = STOP_MESSAGES[result.status];
  return (
    <>
      {truncationMessage !== null && <Notice tone="info" message={truncationMessage} />}
      {stopMessage !== undefined && <Notice tone="error" message={stopMessage} />}
      <ErrorCard result={result} code={code} />
    </>
  );
}
