import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  type TextVariant,
} from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';

import { AppText } from './app-text';
import { Icon } from './icon';

interface ChipProps {
  /** The accessible name, and the visible text unless `text` is given. */
  label: string;
  onPress: () => void;
  text?: string | null;
  textVariant?: TextVariant;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A flat pill for secondary actions. */
export function Chip({
  label,
  onPress,
  text = label,
  textVariant = 'captionStrong',
  icon,
  isDisabled = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const press = useLatestCallback(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={press}
      style={({ pressed }) => [
        styles.chip,
        text !== null && styles.padded,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={text === null ? 22 : 16} />}
      {text !== null && (
        <AppText variant={textVariant} numberOfLines={1} isScaleCapped style={styles.text}>
          {text}
        </AppText>
      )}
    </Pressable>
  );
}

type IconButtonProps = Pick<ChipProps, 'label' | 'onPress' | 'isDisabled'> & { icon: IconName };

export function IconButton(props: IconButtonProps): ReactNode {
  return <Chip {...props} text={null} />;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: SPACING.md },
  pressed: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flexShrink: 1 },
}));
