import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTextColors } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Always decorative: the surrounding control or text carries the meaning. `App` has loaded the font,
 * so one `Text` replaces the library's two wrappers, which check for it on every mount.
 */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const textColors = useTextColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, textColors[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
