import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useTextColors } from '@/hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Caps system font scaling, for text inside a control or a bar that cannot scroll. */
  isScaleCapped?: boolean;
}

/** Android applies maxFontSizeMultiplier to the font size but not to the line height. */
function getCappedLineHeight(variant: TextVariant): number {
  const { lineHeight } = TEXT_STYLES[variant];
  return lineHeight * Math.min(1, MAX_CONTROL_FONT_SCALE / PixelRatio.getFontScale());
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isScaleCapped = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const textColors = useTextColors();
  return (
    <Text
      maxFontSizeMultiplier={isScaleCapped ? MAX_CONTROL_FONT_SCALE : undefined}
      style={[
        styles[variant],
        textColors[color],
        isCentered && styles.centered,
        isScaleCapped && Platform.OS === 'android' && { lineHeight: getCappedLineHeight(variant) },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
