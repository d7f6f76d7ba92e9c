import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatCount } from '@/domain/format-count';
import type { CaseResult } from '@/domain/grading/check-exercise';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

import { CaseDetails } from './case-details';

interface TestResultsProps {
  code: string;
  caseResults: CaseResult[];
  /** Exceeds `caseResults.length` when a timeout ended the check. */
  caseCount: number;
}

/** A visible failure is preferred, because it can show the expected output. */
function findInitialCase(caseResults: CaseResult[]): CaseResult | undefined {
  const failures = caseResults.filter((caseResult) => !caseResult.isPassed);
  return failures.find((failure) => !failure.testCase.hidden) ?? failures[0] ?? caseResults[0];
}

export function TestResults({ code, caseResults, caseCount }: TestResultsProps): ReactNode {
  const styles = useStyles();
  const [tappedCase, setTappedCase] = useState<CaseResult | null>(null);
  const selectedCase =
    caseResults.find((caseResult) => caseResult === tappedCase) ?? findInitialCase(caseResults);
  const passedCount = caseResults.filter((caseResult) => caseResult.isPassed).length;
  const isPassed = passedCount === caseCount;
  const summary = `${passedCount} of ${formatCount(caseCount, 'test')} passed`;
  useAnnouncement(summary);

  return (
    <Card isFlush role="region" aria-label="Test results">
      <Row gap="none" shouldWrap style={[styles.header, isPassed && styles.passedHeader]}>
        <AppText
          variant="strong"
          color={isPassed ? 'successText' : 'dangerText'}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <Row role="tablist" gap="none" shouldWrap style={styles.tabs}>
          {caseResults.map((caseResult, index) => (
            <Pressable
              key={index}
              role={TAB_ROLE}
              aria-label={`Test ${index + 1}, ${caseResult.isPassed ? 'passed' : 'failed'}`}
              aria-selected={caseResult === selectedCase}
              onPress={() => setTappedCase(caseResult)}
              style={({ pressed }) => [
                styles.tab,
                (pressed || caseResult === selectedCase) && styles.selectedTab,
              ]}
            >
              <Icon
                name={caseResult.isPassed ? 'checkmark-circle' : 'close-circle'}
                color={caseResult.isPassed ? 'successText' : 'dangerText'}
              />
            </Pressable>
          ))}
        </Row>
      </Row>
      {selectedCase && <CaseDetails caseResult={selectedCase} code={code} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.dangerSurface },
  passedHeader: { backgroundColor: colors.successSurface },
  summary: { flexGrow: 1, flexBasis: 120, paddingLeft: CARD_PADDING },
  tabs: { flexShrink: 1 },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  selectedTab: { backgroundColor: colors.surface },
}));
