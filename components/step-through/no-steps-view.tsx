import type { ReactNode } from 'react';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { ErrorCard } from '@/components/console/error-card';
import { getErrorLine } from '@/components/console/error-line';
import { PythonFailureNotice } from '@/components/console/python-failure-notice';
import { STOP_MESSAGES } from '@/components/console/run-messages';
import { TracebackText } from '@/components/console/traceback-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { ScreenBody } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RunResult } from '@/types/python';

const MAX_CODE_HEIGHT = 148;

interface NoStepsReasonProps {
  code: string;
  result: RunResult;
  onRetry: () => void;
}

/** Says why a run left nothing to step through, and what to do about it. */
export function NoStepsView({
  onClose,
  ...reasonProps
}: NoStepsReasonProps & { onClose: () => void }): ReactNode {
  return (
    <>
      <ScreenBody>
        <NoStepsReason {...reasonProps} />
      </ScreenBody>
      <Footer>
        <Button label="Back to my code" tone="primary" onPress={onClose} />
      </Footer>
    </>
  );
}

function NoStepsReason({ code, result, onRetry }: NoStepsReasonProps): ReactNode {
  const { status, trace } = result;
  if (status === 'error' && trace) return <StartError code={code} result={result} />;
  if (status === 'completed' && trace) {
    return (
      <EmptyState
        pose="sleeping"
        title="Nothing to step through yet"
        message="Write a line or two of Python, then watch it run here one step at a time."
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState pose="worried" title="Nothing was recorded" message="Your code is safe.">
        <PythonFailureNotice />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      pose="worried"
      title="Nothing was recorded"
      message={STOP_MESSAGES[status] ?? 'This run was too big to record. Try a smaller example.'}
    >
      <Button label="Record again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

/** An error that came before the first line ran, which is nearly always a syntax error. */
function StartError({ code, result }: Omit<NoStepsReasonProps, 'onRetry'>): ReactNode {
  const line = getErrorLine(result, code, code);
  const title = line === null ? 'One thing to fix first' : `Fix line ${line} first`;
  useAnnouncement(title);
  return (
    <>
      <Row>
        <PixelIcon name="bug" size={48} />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Python stopped before step 1.
          </AppText>
        </Column>
      </Row>
      <ErrorCard result={result} code={code} />
      {line !== null && (
        <Card isFlush color="codeBackground">
          <HighlightedCode
            code={code}
            hasLineNumbers
            markedLine={{ line, tone: 'error' }}
            centeredLine={line}
            maxHeight={MAX_CODE_HEIGHT}
          />
        </Card>
      )}
      {result.traceback !== null && (
        <Card color="consoleBackground">
          <AppText variant="label" color="consoleSecondary">
            Python says
          </AppText>
          <TracebackText traceback={result.traceback} color="consoleError" />
        </Card>
      )}
    </>
  );
}
