import { Activity, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PYTHON_STARTING_MESSAGE } from '@/components/console/run-messages';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { Notice } from '@/components/ui/notice';
import { createPlaceholderResults } from '@/domain/grading/placeholder-results';
import { getCaseOptions, splitStdin } from '@/domain/grading/run-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRunnerState } from '@/hooks/use-runner-state';
import type { TestCase } from '@/types/content';

import { TestResults } from './test-results';
import type { Exercise } from './use-exercise';

/** The progress or outcome of the latest Check. Without one, it renders hidden placeholder results. */
export function CheckPanel({
  exercise: { step, editor, check },
}: {
  exercise: Exercise;
}): ReactNode {
  const navigation = useAppNavigation();
  const runnerState = useRunnerState();

  function stepThroughCase(testCase: TestCase): void {
    navigation.navigate('StepThrough', {
      code: editor.code,
      options: getCaseOptions(step, testCase),
      stdin: splitStdin(testCase.stdin),
    });
  }

  const result = check.report?.result;
  const gradedReport = result?.status === 'not_graded' ? null : check.report;
  const placeholderResults = useMemo(() => createPlaceholderResults(step), [step]);
  const caseResults = gradedReport?.result.caseResults ?? placeholderResults;
  return (
    <>
      {check.isSlow && (
        <Card>
          <Row>
            <Mascot pose="coding" size={48} />
            <AppText variant="strong">
              {runnerState === 'starting' ? PYTHON_STARTING_MESSAGE : 'Checking…'}
            </AppText>
          </Row>
        </Card>
      )}
      {result?.status === 'not_graded' && result.reason === 'crashed' && (
        <Notice
          tone="error"
          message="Python was interrupted, so this didn’t count. Tap Check again."
        />
      )}
      {caseResults && (
        <Activity mode={gradedReport ? 'visible' : 'hidden'}>
          <View aria-hidden={!gradedReport}>
            <TestResults
              code={gradedReport?.code ?? ''}
              caseResults={caseResults}
              step={step}
              isOutdated={gradedReport !== null && gradedReport.code !== editor.code}
              onStepThrough={stepThroughCase}
            />
          </View>
        </Activity>
      )}
    </>
  );
}
