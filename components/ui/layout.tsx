import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space along the parent's main axis. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to opposite edges. */
  isJustified?: boolean;
  shouldWrap?: boolean;
}

export function Row({
  isJustified = false,
  shouldWrap = false,
  style,
  ...columnProps
}: RowProps): ReactNode {
  return (
    <Column
      style={[styles.row, isJustified && styles.justified, shouldWrap && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
