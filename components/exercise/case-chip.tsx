import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import type { CaseResult } from '@/domain/grading/check-exercise';
import type { ResultStatus } from '@/domain/grading/requirements';
import { createThemedStyles } from '@/hooks/use-theme';

import { StatusIcon } from './status-icon';

interface CaseChipProps {
  label: string;
  /** Undefined for a case that did not run. */
  caseResult: CaseResult | undefined;
  isSelected: boolean;
  isOutdated: boolean;
  onSelect: () => void;
}

function getStatus(caseResult: CaseResult | undefined): ResultStatus {
  if (!caseResult) return 'not run';
  return caseResult.isPassed ? 'passed' : 'failed';
}

export function CaseChip({
  label,
  caseResult,
  isSelected,
  isOutdated,
  onSelect,
}: CaseChipProps): ReactNode {
  const styles = useStyles();
  const select = useLatestCallback(onSelect);
  const status = getStatus(caseResult);
  const hasRun = status !== 'not run';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={`${label}, ${status}`}
      aria-selected={isSelected}
      disabled={!hasRun}
      onPress={select}
      style={styles.target}
    >
      {({ pressed }) => (
        <Row
          gap="xs"
          style={[
            styles.chip,
            (pressed || isSelected) && styles.selected,
            !hasRun && styles.notRun,
          ]}
        >
          <StatusIcon status={status} size={16} isOutdated={isOutdated} />
          <AppText variant="captionStrong" color={hasRun ? 'text' : 'textSecondary'} isScaleCapped>
            {label}
          </AppText>
        </Row>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.surfaceSelected },
  notRun: { borderStyle: 'dashed' },
}));
