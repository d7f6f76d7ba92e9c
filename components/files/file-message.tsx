import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SPACING } from '@/constants/theme';

/** Stands in for a file that cannot be displayed. */
export function FileMessage({ message }: { message: string }): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <PixelIcon name="folder" size={48} />
      <AppText variant="bodySmall" color="textSecondary" isCentered>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
