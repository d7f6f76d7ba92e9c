import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CARD_PADDING, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  color?: ColorName;
  /** Lets children reach the outline, as rows and code do. */
  isFlush?: boolean;
}

export function Card({
  color = 'surface',
  isFlush = false,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[color], borderColor: colors.outline },
        !isFlush && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.md, overflow: 'hidden' },
  padded: { gap: SPACING.md, padding: CARD_PADDING },
});
