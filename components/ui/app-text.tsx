import type { ReactNode } from 'react';
import { PixelRatio, Platform, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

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
  if (Platform.OS !== 'android') return lineHeight;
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
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isScaleCapped ? MAX_CONTROL_FONT_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isScaleCapped && { lineHeight: getCappedLineHeight(variant) },
        style,
      ]}
      {...textProps}
    />
  );
}
