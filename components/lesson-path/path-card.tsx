import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';

interface PathCardProps {
  title: string;
  subtitle: string;
  /** False where the accessible name of the button repeats `title` and `subtitle`. */
  isTextAnnounced?: boolean;
  /** The button. */
  children: ReactNode;
}

export function PathCard({
  title,
  subtitle,
  isTextAnnounced = true,
  children,
}: PathCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View aria-hidden={!isTextAnnounced}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    maxWidth: 320,
    gap: SPACING.sm,
    marginVertical: SPACING.md,
    padding: SPACING.md,
  },
});
