import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './app-text';
import { BEVEL_TONES, BevelPressable, type BevelTone } from './bevel-pressable';
import { Icon } from './icon';

interface ButtonProps {
  label: string;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  tone?: BevelTone;
  icon?: IconName;
  /** Shows the icon alone; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  tone = 'neutral',
  icon,
  isLabelHidden = false,
  isCompact = false,
  isDisabled = false,
  isFlexible = false,
  style,
}: ButtonProps): ReactNode {
  // A stable handler lets a button skip the renders of a screen whose state changes often.
  const press = useLatestCallback(() => onPress());
  const textColor = BEVEL_TONES[tone].text;
  return (
    <BevelPressable
      aria-label={accessibilityLabel}
      tone={tone}
      disabled={isDisabled}
      onPress={press}
      style={[
        !isCompact && styles.regular,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
      faceStyle={styles.face}
    >
      {icon && <Icon name={icon} size={isLabelHidden ? 22 : 18} color={textColor} />}
      {!isLabelHidden && (
        <AppText
          variant={isCompact ? 'strong' : 'button'}
          color={textColor}
          isCentered
          isScaleCapped
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: 54 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  face: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
