import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  FONTS,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  TEXT_STYLES,
} from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Row } from './layout';

interface TextFieldProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({ leading, trailing, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <Row gap="sm" style={[styles.field, !trailing && styles.paddedEnd]}>
      {leading}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  paddedEnd: { paddingRight: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -OUTLINE_WIDTH,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
