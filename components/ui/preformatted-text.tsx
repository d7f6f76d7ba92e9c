import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText, type AppTextProps } from './app-text';

const LINE_HEIGHT_RATIO = 1.5;

/** Monospaced text that scrolls sideways, because wrapping would misrepresent its lines. */
export function PreformattedText(textProps: AppTextProps): ReactNode {
  const { codeFontSize } = useTheme();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      tabIndex={0}
      style={styles.scrollView}
    >
      <AppText
        variant="code"
        style={{ fontSize: codeFontSize, lineHeight: Math.round(codeFontSize * LINE_HEIGHT_RATIO) }}
        {...textProps}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
