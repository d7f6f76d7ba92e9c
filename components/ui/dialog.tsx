import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { DoubleTapGuard } from './double-tap-guard';
import { Overlay, type OverlayProps } from './overlay';

interface DialogProps extends OverlayProps {
  /** Buttons shown above Cancel. */
  actions: ReactNode;
}

export function Dialog({ title, actions, children, ...overlayProps }: DialogProps): ReactNode {
  return (
    <Overlay position="center" title={title} {...overlayProps}>
      <Card isFlush style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
          <DoubleTapGuard gap="sm">
            {actions}
            <Button label="Cancel" isCompact onPress={overlayProps.onClose} />
          </DoubleTapGuard>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      actions={<Button label={confirmLabel} tone="danger" onPress={onConfirm} />}
      {...dialogProps}
    >
      <AppText color="textSecondary">{message}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    marginBottom: SPACING.lg,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
