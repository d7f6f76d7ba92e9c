import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { TextInput } from 'react-native';

import { useCodeMetrics } from '@/components/code/use-code-metrics';
import { LengthLimitMessage } from '@/components/editor/length-limit-message';
import { MAX_CODE_LENGTH } from '@/constants/limits';
import { FONTS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface PlainTextEditorProps {
  ref: Ref<TextInput>;
  path: string;
  text: string;
  onChangeText: (text: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
}

/** Edits data, which the code editor's indentation, paired quotes and paste repairs would alter. */
export function PlainTextEditor({
  ref,
  path,
  text,
  onChangeText,
  onChangeFocus,
}: PlainTextEditorProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontSize, lineHeight } = useCodeMetrics();
  const [isEditRefused, setIsEditRefused] = useState(false);

  // An input that unmounts sends no blur event.
  useEffect(() => () => onChangeFocus(false), [onChangeFocus]);

  function changeText(newText: string): void {
    const isTooLong = newText.length > MAX_CODE_LENGTH;
    setIsEditRefused(isTooLong);
    if (!isTooLong) onChangeText(newText);
  }

  return (
    <>
      {isEditRefused && <LengthLimitMessage subject="A typed file" />}
      <TextInput
        ref={ref}
        aria-label={`Text of ${path}`}
        multiline
        value={text}
        placeholder="Tap here and type the file’s text"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.link}
        onChangeText={changeText}
        onFocus={() => onChangeFocus(true)}
        onBlur={() => onChangeFocus(false)}
        style={[styles.input, { fontSize, lineHeight }]}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlignVertical: 'top',
    fontFamily: FONTS.code,
    color: colors.codeText,
  },
}));
