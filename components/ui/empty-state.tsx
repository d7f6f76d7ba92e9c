import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { AppText } from './app-text';
import { Backdrop } from './backdrop';
import { Card } from './card';
import { Column } from './layout';
import { Mascot, type MascotPose } from './mascot';

interface EmptyStateProps {
  pose: MascotPose;
  title: string;
  message: string;
  /** The actions that lead on from here. */
  children?: ReactNode;
}

/** An empty, waiting or failed state. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Column style={styles.container}>
      <Card isFlush style={styles.fullWidth}>
        <Backdrop>
          <View style={styles.mascot}>
            <Mascot pose={pose} size={isShortWindow ? 96 : 144} />
          </View>
        </Backdrop>
      </Card>
      <AppText role="heading" variant="title" isCentered style={styles.fullWidth}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <Column style={[styles.fullWidth, styles.actions]}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    padding: SPACING.md,
  },
  fullWidth: { alignSelf: 'stretch' },
  mascot: { alignItems: 'center', paddingTop: SPACING.lg },
  actions: { paddingTop: SPACING.sm },
});
