import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useServices } from '@/hooks/use-services';
import { ThemeContext } from '@/hooks/use-theme';
import type { Settings } from '@/types/learner';

interface ThemeProviderProps {
  settings: Pick<Settings, 'theme' | 'fontSize'>;
  children: ReactNode;
}

export function ThemeProvider({
  settings: { theme, fontSize },
  children,
}: ThemeProviderProps): ReactNode {
  const { setNativeTheme } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const barContentStyle = isDark ? 'light' : 'dark';

  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={{ colors, isDark, codeFontSize: fontSize }}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ThemeContext>
  );
}
