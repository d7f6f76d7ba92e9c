import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';

import type { ProgramMenuName } from './program-menu';
import type { DraftController } from './use-draft';
import { useSaveStatus, type SaveStatus } from './use-save-status';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  edited: 'Edited',
  pending: 'Saving…',
  failed: 'Can’t save',
  stored: 'Saved',
};

interface DocumentBarProps {
  selectDraft: DraftController['selectDraft'];
  leading?: ReactNode;
  onOpenMenu: (name: ProgramMenuName) => void;
}

export function DocumentBar({ selectDraft, leading, onOpenMenu }: DocumentBarProps): ReactNode {
  const title = useAppSelector((state) => selectDraft(state).title);
  const saveStatus = useSaveStatus(selectDraft);
  return (
    <Row gap="xs" style={styles.bar}>
      {leading}
      <Column gap="none" isFlexible>
        {!leading && (
          <AppText variant="strong" numberOfLines={1} isScaleCapped>
            {title}
          </AppText>
        )}
        {saveStatus && (
          <AppText
            variant="caption"
            color={saveStatus === 'failed' ? 'dangerText' : 'textSecondary'}
            numberOfLines={1}
            isScaleCapped
          >
            {SAVE_STATUS_LABELS[saveStatus]}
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
