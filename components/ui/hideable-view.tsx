import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLatchedFlag } from '@/hooks/use-latched-flag';

/** Mounts when it is first visible and then stays mounted, for controls that come and go often. */
export function HideableView({
  isVisible,
  style,
  ...viewProps
}: ViewProps & { isVisible: boolean }): ReactNode {
  const isMounted = useLatchedFlag(isVisible);
  return isMounted && <View style={[style, !isVisible && styles.hidden]} {...viewProps} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
