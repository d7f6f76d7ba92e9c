import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText, type AppTextProps } from './app-text';

const LINE_HEIGHT_RATIO = 1.5;
/** iOS draws each `Text` into one bitmap, which is blank when too large, so longer lines wrap. */
export const MAX_TEXT_WIDTH = 2_000;

/** A few monospaced lines that scroll sideways. Text of any length needs `TextLines`. */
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
        style={{
          maxWidth: MAX_TEXT_WIDTH,
          fontSize: codeFontSize,
          lineHeight: Math.round(codeFontSize * LINE_HEIGHT_RATIO),
        }}
        {...textProps}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
