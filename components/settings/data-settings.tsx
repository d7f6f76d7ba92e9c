import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PRIVACY_HEADLINE, PRIVACY_SUMMARY } from '@/constants/privacy-statement';
import { SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/use-overlay';
import { useServices } from '@/hooks/use-services';
import { useShellSession } from '@/hooks/use-shell-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { allDataDeleted, progressReset } from '@/store/events';
import { selectIsDeletionPending } from '@/store/slices/device-status';

const DATA_ACTIONS = [
  {
    title: 'Reset progress',
    icon: 'refresh',
    message:
      'This clears your lessons, exercise code, flashcards, practice, XP, streak and achievements. Your snippets and settings stay. It can’t be undone.',
    confirmLabel: 'Reset',
    createAction: progressReset,
  },
  {
    title: 'Delete all data',
    icon: 'trash-outline',
    message:
      'This deletes your progress, snippets, drafts, files and settings, and takes you back to the welcome screen. It can’t be undone.',
    confirmLabel: 'Delete everything',
    createAction: allDataDeleted,
  },
] as const;

export function DataSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const shellSession = useShellSession();
  const dialog = useOverlay<(typeof DATA_ACTIONS)[number]>();
  const [isResetConfirmed, setIsResetConfirmed] = useState(false);
  const isDeletionPending = useAppSelector(selectIsDeletionPending);
  const selectedAction = dialog.content ?? DATA_ACTIONS[0];

  function confirmAction(): void {
    dialog.close();
    setIsResetConfirmed(selectedAction.createAction === progressReset);
    dispatch(selectedAction.createAction());
    if (selectedAction.createAction === allDataDeleted) {
      filePicker.removeCopies();
      shellSession.reset();
    }
  }

  return (
    <>
      <ListGroup>
        {DATA_ACTIONS.map((action) => (
          <ListRow
            key={action.title}
            label={action.title}
            title={action.title}
            titleColor="dangerText"
            leading={<Icon name={action.icon} color="dangerText" />}
            onPress={() => dialog.open(action)}
          />
        ))}
      </ListGroup>
      {isResetConfirmed && !isDeletionPending && (
        <Notice tone="info" icon="checkmark-circle" message="Your progress has been reset." />
      )}
      <Row style={styles.privacy}>
        <Icon name="shield-checkmark" size={22} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
          {`${PRIVACY_HEADLINE}. ${PRIVACY_SUMMARY}`}
        </AppText>
      </Row>
      <ConfirmDialog
        title={`${selectedAction.title}?`}
        message={selectedAction.message}
        confirmLabel={selectedAction.confirmLabel}
        isVisible={dialog.isVisible}
        onClose={dialog.close}
        onConfirm={confirmAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { alignItems: 'flex-start', padding: SPACING.xs },
  privacyText: { flex: 1 },
});
