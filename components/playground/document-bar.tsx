import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { hasUnsavedCode } from '@/domain/playground/drafts';
import type { Draft } from '@/types/learner';

import type { ProgramMenuName } from './program-menu';

interface DocumentBarProps {
  draft: Draft;
  leading?: ReactNode;
  onOpenMenu: (name: ProgramMenuName) => void;
}

function describeSaveState(draft: Draft): string | null {
  if (hasUnsavedCode(draft)) return 'Edited';
  return draft.snippetId && draft.code === draft.baselineCode ? 'Saved' : null;
}

export function DocumentBar({ draft, leading, onOpenMenu }: DocumentBarProps): ReactNode {
  const saveState = describeSaveState(draft);
  return (
    <Row gap="xs" style={styles.bar}>
      {leading}
      <Column gap="none" isFlexible>
        {!leading && (
          <AppText variant="strong" numberOfLines={1} isScaleCapped>
            {draft.title}
          </AppText>
        )}
        {saveState && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} isScaleCapped>
            {saveState}
          </AppText>
        )}
      </Column>
      <Chip label="Examples" onPress={() => onOpenMenu('Examples')} />
      <Chip label="My snippets" onPress={() => onOpenMenu('My snippets')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
