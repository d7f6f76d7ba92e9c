import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useShellSession, useShellState } from '@/hooks/use-shell-session';

/** Loads the program, or stops an entry that takes a while. `onLoad` is null without a program. */
export function LoadOrStopButton({ onLoad }: { onLoad: (() => void) | null }): ReactNode {
  const session = useShellSession();
  const isBusy = useDelayedFlag(useShellState().phase !== 'idle');
  const loadText = useIsShortWindow() ? 'Load' : 'Load program';
  const onPress = isBusy ? session.stop : onLoad;
  if (!onPress) return null;
  return (
    <Pressable
      role="button"
      aria-label={isBusy ? 'Stop entry' : 'Load program'}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {isBusy && <Icon name="stop" size={14} color="consoleError" />}
      <AppText
        variant="captionStrong"
        color={isBusy ? 'consoleError' : 'consoleText'}
        numberOfLines={2}
        adjustsFontSizeToFit
        isCentered
        isScaleCapped
        style={styles.text}
      >
        {isBusy ? 'Stop' : loadText}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  pressed: { opacity: DISABLED_OPACITY },
  text: { flexShrink: 1 },
});
