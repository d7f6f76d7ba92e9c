import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS, TEXT_STYLES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { InlineSpan } from '@/types/content';

import { AppText, type AppTextProps } from './app-text';

const CODE_SIZE_RATIO = 0.9;
const MAX_UNBROKEN_CODE_LENGTH = 18;
const NO_BREAK_SPACE = '\u00a0';

function preventShortCodeWrap(code: string): string {
  return code.length > MAX_UNBROKEN_CODE_LENGTH ? code : code.replace(/ /g, NO_BREAK_SPACE);
}

/** Nested Text ignores padding on phones, so no-break spaces pad inline code. */
export function InlineText({
  spans,
  variant = 'body',
  ...textProps
}: AppTextProps & { spans: InlineSpan[] }): ReactNode {
  const styles = useStyles();
  const codeFontSize = Math.round(TEXT_STYLES[variant].fontSize * CODE_SIZE_RATIO);
  return (
    <AppText variant={variant} {...textProps}>
      {spans.map((span, index) =>
        span.style === 'code' ? (
          <Text key={index} style={styles.codeBackground}>
            {NO_BREAK_SPACE}
            <Text style={[styles.code, { fontSize: codeFontSize }]}>
              {preventShortCodeWrap(span.text)}
            </Text>
            {NO_BREAK_SPACE}
          </Text>
        ) : (
          <Text key={index} style={span.style === 'bold' && styles.bold}>
            {span.text}
          </Text>
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: FONTS.bold },
  code: { fontFamily: FONTS.code },
  codeBackground: { borderRadius: 4, backgroundColor: colors.surfaceSelected },
}));
