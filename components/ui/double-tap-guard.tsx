import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';

import { VisibilityContext } from './hideable-view';
import { Column, type ColumnProps } from './layout';

/**
 * A column that ignores touches for a moment after it appears or its screen gains focus. Without it,
 * the second tap of a double tap would press whichever button replaces the one that was tapped.
 */
export function DoubleTapGuard({ style, ...columnProps }: ColumnProps): ReactNode {
  const isVisible = use(VisibilityContext);
  const isEnabled = useDelayedFlag(useIsScreenFocused() && isVisible);
  return (
    <Column collapsable={false} style={[style, !isEnabled && styles.disabled]} {...columnProps} />
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: 'none' } });
