import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { DEFAULT_CODE_FONT_SIZE } from '@/constants/limits';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  codeFontSize: number;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  codeFontSize: DEFAULT_CODE_FONT_SIZE,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per colour scheme and returns a hook that picks the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** A text style for each colour name. */
export const useTextColors = createThemedStyles((colors) =>
  mapValues(colors, (color) => ({ color })),
);
