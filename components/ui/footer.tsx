import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/colors';
import { CONTENT_COLUMN, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { DoubleTapGuard } from './double-tap-guard';

interface FooterProps {
  /** With `background` the footer blends into the screen and has no rule. */
  color?: ColorName;
  children: ReactNode;
}

/** The fixed action area at the bottom of a screen. */
export function Footer({ color = 'surface', children }: FooterProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{
        paddingBottom: Math.max(bottom, SPACING.md),
        borderTopWidth: color === 'background' ? 0 : OUTLINE_WIDTH,
        borderColor: colors.outline,
        backgroundColor: colors[color],
      }}
    >
      <DoubleTapGuard style={styles.content}>{children}</DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
