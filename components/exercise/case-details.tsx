import { type ReactNode, useMemo } from 'react';
import { Text } from 'react-native';

import { ErrorCard } from '@/components/console/error-card';
import { STOP_MESSAGES } from '@/components/console/run-messages';
import { TracebackText } from '@/components/console/traceback-text';
import { FinishedComparison } from '@/components/drawing/finished-comparison';
import { InputFileChips } from '@/components/files/file-chips';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { InlineText } from '@/components/ui/inline-text';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PreformattedText } from '@/components/ui/preformatted-text';
import { createOutputExcerpt } from '@/domain/console/output-excerpt';
import type { CaseResult } from '@/domain/grading/check-exercise';
import { findFirstDifference, type MarkedOutput } from '@/domain/grading/first-difference';
import { describeNearMiss } from '@/domain/grading/near-miss';
import { splitStdin } from '@/domain/grading/run-options';
import { useTheme } from '@/hooks/use-theme';

function createUnmarkedOutput(text: string): MarkedOutput {
  return { text: text.trimEnd(), range: [0, 0] };
}

/** One test case. A hidden case never shows, or marks a difference from, its expected output. */
export function CaseDetails({
  caseResult,
  code,
}: {
  caseResult: CaseResult;
  code: string;
}): ReactNode {
  const { testCase, runResult, isPassed, drawing = null } = caseResult;
  const testOutcome = useMemo(() => ({ ...runResult, isTestRun: true }), [runResult]);
  const stdinLines = splitStdin(testCase.stdin);
  const isComparable = !isPassed && !testCase.hidden && !testCase.isDrawing;
  const difference =
    isComparable && runResult.stdout !== ''
      ? findFirstDifference(testCase.expectedStdout, runResult.stdout)
      : null;
  const errorText = STOP_MESSAGES[runResult.status] ?? runResult.traceback;
  const nearMiss = describeNearMiss(caseResult, code);

  return (
    <Column gap="sm">
      {runResult.status === 'timeout' && testCase.timeoutExplanation ? (
        <Card role="group" aria-label="Explanation" color="rewardSurface">
          <InlineText spans={testCase.timeoutExplanation} variant="bodySmall" />
        </Card>
      ) : (
        <ErrorCard result={testOutcome} code={code} />
      )}
      {nearMiss !== null && <Notice key={code} tone="info" icon="bulb" message={nearMiss} />}
      <InputFileChips inputFiles={testCase.inputFiles} />
      {testCase.testCode !== undefined && (
        <Field label="Test code">
          <PreformattedText text={testCase.testCode.trimEnd()} />
        </Field>
      )}
      {stdinLines.length > 0 && (
        <Field label="Input">
          <PreformattedText text={stdinLines.map((line) => line || '(empty line)').join('\n')} />
        </Field>
      )}
      {errorText !== null && <TracebackText traceback={errorText} color="dangerText" />}
      {isComparable && (
        <Field label="Expected">
          <OutputText
            output={difference?.expected ?? createUnmarkedOutput(testCase.expectedStdout)}
            markColor="success"
          />
        </Field>
      )}
      {testCase.targetPicture ? (
        <FinishedComparison target={testCase.targetPicture} drawing={drawing} />
      ) : (
        <Field label="Your output">
          <OutputText
            output={difference?.actual ?? createUnmarkedOutput(runResult.stdout)}
            markColor="danger"
          />
        </Field>
      )}
      {testCase.hidden && !isPassed && (
        <AppText variant="caption" color="textSecondary">
          This test keeps its answer hidden. Work out what it should be from the task.
        </AppText>
      )}
    </Column>
  );
}

function Field({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={label} gap="none">
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

function OutputText({
  output,
  markColor,
}: {
  output: MarkedOutput;
  markColor: 'success' | 'danger';
}): ReactNode {
  const { colors } = useTheme();
  if (output.text === '')
    return (
      <AppText variant="bodySmall" color="textSecondary">
        Nothing printed
      </AppText>
    );
  const { before, marked, after } = createOutputExcerpt(output);
  return (
    <PreformattedText text={before + marked + after}>
      {before}
      <Text style={{ backgroundColor: colors[markColor], color: colors.onAccent }}>{marked}</Text>
      {after}
    </PreformattedText>
  );
}
