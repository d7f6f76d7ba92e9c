import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import type { CaseResult } from '@/domain/grading/check-exercise';
import { listCaseLabels, summarizeResults } from '@/domain/grading/result-labels';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TestCase } from '@/types/content';

import { CaseChip } from './case-chip';
import { CaseDetails } from './case-details';

interface TestResultsProps {
  /** The code that was checked. */
  code: string;
  /** Set once the editor no longer holds `code`. */
  isOutdated: boolean;
  testCases: TestCase[];
  /** Shorter than `testCases` when a timeout ended the check. */
  caseResults: CaseResult[];
  onStepThrough: (testCase: TestCase) => void;
}

/** A visible failure is preferred, because it can show the expected output. */
function findInitialCase(caseResults: CaseResult[]): CaseResult | undefined {
  const failures = caseResults.filter((caseResult) => !caseResult.isPassed);
  return failures.find((failure) => !failure.testCase.hidden) ?? failures[0] ?? caseResults[0];
}

export function TestResults({
  code,
  isOutdated,
  testCases,
  caseResults,
  onStepThrough,
}: TestResultsProps): ReactNode {
  const [tappedCase, setTappedCase] = useState<CaseResult>();
  const selectedCase =
    caseResults.find((caseResult) => caseResult === tappedCase) ?? findInitialCase(caseResults);
  const summaryColor = caseResults.every(({ isPassed }) => isPassed) ? 'successText' : 'dangerText';
  const summary = summarizeResults(caseResults, testCases.length);
  useAnnouncement(summary);

  return (
    <Card role="region" aria-label="Test results">
      <Column gap="xs">
        <AppText variant="strong" color={isOutdated ? 'text' : summaryColor}>
          {isOutdated ? 'Out of date' : summary}
        </AppText>
        {isOutdated && (
          <AppText variant="caption" color="textSecondary">
            Before your code changed: {summary}.
          </AppText>
        )}
        <Row role="tablist" gap="xs" shouldWrap style={styles.chips}>
          {listCaseLabels(testCases).map((label, index) => (
            <CaseChip
              key={label}
              label={label}
              caseResult={caseResults[index]}
              isSelected={caseResults[index] === selectedCase}
              isOutdated={isOutdated}
              onSelect={() => setTappedCase(caseResults[index])}
            />
          ))}
        </Row>
        {selectedCase && <CaseDetails caseResult={selectedCase} code={code} />}
      </Column>
      {selectedCase && !selectedCase.isPassed && (
        <Chip
          label="Step through this test"
          icon="footsteps"
          onPress={() => onStepThrough(selectedCase.testCase)}
        />
      )}
    </Card>
  );
}

// The chips' touch targets already space the rows.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
