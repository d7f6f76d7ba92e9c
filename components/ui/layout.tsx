import mapValues from 'lodash/mapValues';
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
  return <View style={[gapStyles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to opposite edges. */
  isJustified?: boolean;
  shouldWrap?: boolean;
}

export function Row({
  gap = 'md',
  isFlexible = false,
  isJustified = false,
  shouldWrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        isFlexible && styles.flexible,
        isJustified && styles.justified,
        shouldWrap && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues({ ...SPACING, none: 0 }, (gap) => ({ gap })));

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
