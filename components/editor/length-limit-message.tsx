import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MAX_CODE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format-count';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

export function LengthLimitMessage({ subject = 'A program' }: { subject?: string }): ReactNode {
  const styles = useStyles();
  const message = `That doesn’t fit, so nothing was added. ${subject} can have up to ${formatCount(MAX_CODE_LENGTH, 'character')}.`;
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-circle" color="dangerText" />
      <AppText variant="caption" color="dangerText" isScaleCapped style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.dangerSurface,
  },
  message: { flex: 1 },
}));
