import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { ColorName } from '@/constants/colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { Icon } from './icon';

interface PlainIconButtonProps {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

/** An icon with a full touch target and no outline, for use inside another surface. */
export function PlainIconButton({ label, icon, color, onPress }: PlainIconButtonProps): ReactNode {
  const press = useLatestCallback(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: DISABLED_OPACITY },
});
