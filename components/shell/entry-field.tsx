import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CODE_PADDING, useCodeMetrics } from '@/components/code/use-code-metrics';
import { CodeEditor } from '@/components/editor/code-editor';
import type { CodeEditorController } from '@/components/editor/use-code-editor';
import { DARK_COLORS } from '@/constants/colors';
import { FONTS, SPACING, TEXT_STYLES } from '@/constants/theme';
import { getPrompt } from '@/domain/shell/entry-syntax';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { ThemeContext, type Theme } from '@/hooks/use-theme';

/** The console is dark in both themes. */
const CONSOLE_THEME: Theme = {
  colors: DARK_COLORS,
  isDark: true,
  codeFontSize: TEXT_STYLES.code.fontSize,
};
/** The lines for which the transcript makes room. Further lines scroll. */
const MAX_LINE_COUNTS = { regular: 6, short: 3, blurred: 1 };

interface EntryFieldProps {
  editor: CodeEditorController;
  /** The learner can type ahead while an entry runs, but no prompt is shown. */
  isBusy: boolean;
}

/** The `>>>` line. It fills the space below the transcript, so a tap there focuses it. */
export function EntryField({ editor, isBusy }: EntryFieldProps): ReactNode {
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics(CONSOLE_THEME.codeFontSize);
  const isPromptHidden = useDelayedFlag(isBusy);
  const windowSize = useIsShortWindow() ? 'short' : 'regular';
  const maxLineCount = MAX_LINE_COUNTS[editor.isFocused ? windowSize : 'blurred'];
  const lineCount = editor.code.split('\n').length;
  const width = getPrompt(0).length * characterWidth;
  return (
    <ThemeContext value={CONSOLE_THEME}>
      <CodeEditor
        editor={editor}
        accessibilityLabel="Shell entry"
        gutter={
          <Text
            aria-hidden
            allowFontScaling={false}
            style={[styles.prompts, { width, fontSize, lineHeight }]}
          >
            {!isPromptHidden && times(lineCount, (index) => getPrompt(index).trim()).join('\n')}
          </Text>
        }
        style={[
          styles.field,
          { minHeight: Math.min(lineCount, maxLineCount) * lineHeight + 2 * CODE_PADDING },
          lineCount <= maxLineCount && styles.adjacent,
        ]}
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  field: { marginLeft: SPACING.lg, backgroundColor: 'transparent' },
  // Cancels the input's padding, in which scrolled lines would cover the transcript.
  adjacent: { marginTop: -CODE_PADDING },
  prompts: {
    paddingTop: CODE_PADDING,
    color: DARK_COLORS.consoleSecondary,
    fontFamily: FONTS.code,
    includeFontPadding: false,
  },
});
