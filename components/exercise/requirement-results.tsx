import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { RequirementResult } from '@/domain/grading/requirements';
import { joinSpanText } from '@/domain/inline-spans';
import { createThemedStyles } from '@/hooks/use-theme';

import { CaseTabs, type CheckedCodeProps } from './case-tabs';
import { StatusIcon } from './status-icon';

interface RequirementResultsProps extends CheckedCodeProps {
  results: RequirementResult[];
}

/** Each requirement opens its cases. The first one that fails starts open. */
export function RequirementResults({ results, ...codeProps }: RequirementResultsProps): ReactNode {
  const firstFailure = results.find(({ status }) => status === 'failed');
  return (
    <View>
      {results.map((result) => (
        <RequirementRow
          {...codeProps}
          key={result.id}
          result={result}
          isInitiallyOpen={result === firstFailure}
        />
      ))}
    </View>
  );
}

interface RequirementRowProps extends CheckedCodeProps {
  result: RequirementResult;
  isInitiallyOpen: boolean;
}

function RequirementRow({ result, isInitiallyOpen, ...codeProps }: RequirementRowProps): ReactNode {
  const { description, status, testCases, caseResults } = result;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const hasResults = caseResults.length > 0;
  return (
    <View style={[styles.row, isOpen && styles.openRow]}>
      <Pressable
        role="button"
        aria-label={`${joinSpanText(description)} ${status}`}
        aria-expanded={isOpen}
        disabled={!hasResults}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <StatusIcon status={status} size={22} isOutdated={codeProps.isOutdated} />
        <InlineText
          spans={description}
          variant="bodySmall"
          numberOfLines={isOpen || !hasResults ? undefined : 1}
          style={styles.description}
        />
        {hasResults && (
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        )}
      </Pressable>
      {isOpen && <CaseTabs {...codeProps} testCases={testCases} caseResults={caseResults} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.divider },
  openRow: { paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.track },
  description: { flex: 1 },
}));
