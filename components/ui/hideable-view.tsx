import { createContext, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLatchedFlag } from '@/hooks/use-latched-flag';

type HideableViewProps = ViewProps & { isVisible: boolean };

/** The `isVisible` of the nearest `HideableView`. */
export const VisibilityContext = createContext(true);

const Content = memo(
  function Content({ children }: HideableViewProps): ReactNode {
    return children;
  },
  (_previousProps, { isVisible }) => !isVisible,
);

/**
 * For controls that come and go often. It mounts when it is first visible. Hidden, it stays mounted
 * and ignores new `children`.
 */
export function HideableView({
  isVisible,
  style,
  children,
  ...viewProps
}: HideableViewProps): ReactNode {
  const isMounted = useLatchedFlag(isVisible);
  return (
    isMounted && (
      <View style={[style, !isVisible && styles.hidden]} {...viewProps}>
        <VisibilityContext value={isVisible}>
          <Content isVisible={isVisible}>{children}</Content>
        </VisibilityContext>
      </View>
    )
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
