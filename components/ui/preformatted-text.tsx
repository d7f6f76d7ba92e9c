import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { CHARACTER_WIDTH_RATIO, countWidestLineColumns } from '@/domain/syntax/columns';
import { useTheme } from '@/hooks/use-theme';

import { AppText, type AppTextProps } from './app-text';

const LINE_HEIGHT_RATIO = 1.5;
/** The most that the screen's and the cards' paddings take from the content's width. */
const MAX_PADDING_WIDTH = 120;
/** iOS draws each `Text` into one bitmap, which is blank when too large, so longer lines wrap. */
export const MAX_TEXT_WIDTH = 2_000;

/**
 * A few monospaced lines that scroll sideways when they are wide. `children` can style parts of
 * `text`. Text of any length needs `TextLines`.
 */
export function PreformattedText({
  text,
  children = text,
  ...textProps
}: AppTextProps & { text: string }): ReactNode {
  const { codeFontSize } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const textWidth = countWidestLineColumns(text) * codeFontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const content = (
    <AppText
      variant="code"
      style={{
        maxWidth: MAX_TEXT_WIDTH,
        fontSize: codeFontSize,
        lineHeight: Math.round(codeFontSize * LINE_HEIGHT_RATIO),
      }}
      {...textProps}
    >
      {children}
    </AppText>
  );
  if (textWidth <= Math.min(width, MAX_CONTENT_WIDTH) - MAX_PADDING_WIDTH) return content;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      tabIndex={0}
      style={styles.scrollView}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
