import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import type { PathSide } from '@/domain/lesson-path/geometry';

interface PathLabelProps {
  title: string;
  subtitle: string;
  side: PathSide;
  isPressed?: boolean;
}

/** Text on the ground, aligned towards its marker. */
export function PathLabel({ title, subtitle, side, isPressed = false }: PathLabelProps): ReactNode {
  return (
    <View style={[styles.label, isPressed && styles.pressed]}>
      <AppText variant="strong" style={{ textAlign: side }}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={{ textAlign: side }}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: SPACING.sm },
  pressed: { opacity: DISABLED_OPACITY },
});
