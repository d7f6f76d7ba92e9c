import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { CaseResult } from '@/domain/grading/check-exercise';
import { listRequirementResults } from '@/domain/grading/requirements';
import { summarizeRequirements, summarizeResults } from '@/domain/grading/result-labels';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExerciseStep } from '@/types/content';

import { CaseTabs, type CheckedCodeProps } from './case-tabs';
import { RequirementResults } from './requirement-results';

interface TestResultsProps extends CheckedCodeProps {
  step: ExerciseStep;
  /** Shorter than `step.tests` when a timeout ended the check. */
  caseResults: CaseResult[];
}

export function TestResults({ step, caseResults, ...codeProps }: TestResultsProps): ReactNode {
  const { code, isOutdated } = codeProps;
  const requirementResults = listRequirementResults(step, caseResults);
  const summaryColor = caseResults.every(({ isPassed }) => isPassed) ? 'successText' : 'dangerText';
  const summary = step.requirements
    ? summarizeRequirements(requirementResults)
    : summarizeResults(caseResults, step.tests.length);
  useAnnouncement(summary, caseResults);

  return (
    <Card role="region" aria-label="Test results" style={styles.card}>
      <AppText variant="strong" color={isOutdated ? 'text' : summaryColor}>
        {isOutdated ? 'Out of date' : summary}
      </AppText>
      {isOutdated && (
        <AppText variant="caption" color="textSecondary">
          Before your code changed: {summary}.
        </AppText>
      )}
      {step.requirements ? (
        <RequirementResults key={code} {...codeProps} results={requirementResults} />
      ) : (
        <CaseTabs {...codeProps} testCases={step.tests} caseResults={caseResults} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
