import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import type { CaseResult } from '@/domain/grading/check-exercise';
import { listCaseLabels } from '@/domain/grading/result-labels';
import type { TestCase } from '@/types/content';

import { CaseChip } from './case-chip';
import { CaseDetails } from './case-details';

export interface CheckedCodeProps {
  /** The code that was checked. */
  code: string;
  /** Set once the editor no longer holds `code`. */
  isOutdated: boolean;
  onStepThrough: (testCase: TestCase) => void;
}

interface CaseTabsProps extends CheckedCodeProps {
  testCases: TestCase[];
  /** Shorter than `testCases` when a timeout ended the check. */
  caseResults: CaseResult[];
}

/** A visible failure is preferred, because it can show the expected output. */
function findInitialCase(caseResults: CaseResult[]): CaseResult | undefined {
  const failures = caseResults.filter((caseResult) => !caseResult.isPassed);
  return failures.find((failure) => !failure.testCase.hidden) ?? failures[0] ?? caseResults[0];
}

export function CaseTabs({
  code,
  isOutdated,
  testCases,
  caseResults,
  onStepThrough,
}: CaseTabsProps): ReactNode {
  const [tappedCase, setTappedCase] = useState<CaseResult>();
  const selectedCase =
    caseResults.find((caseResult) => caseResult === tappedCase) ?? findInitialCase(caseResults);
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Row role="tablist" gap="xs" shouldWrap style={styles.chips}>
          {listCaseLabels(testCases).map(({ label, caseIndex }) => (
            <CaseChip
              key={label}
              label={label}
              caseResult={caseResults[caseIndex]}
              isSelected={caseResults[caseIndex] === selectedCase}
              isOutdated={isOutdated}
              onSelect={() => setTappedCase(caseResults[caseIndex])}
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
    </Column>
  );
}

// The chips' touch targets already space the rows.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
