import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS, TEXT_STYLES } from '@/constants/theme';
import type { CodeLinkResolver } from '@/hooks/use-reference-links';
import { createThemedStyles } from '@/hooks/use-theme';
import type { InlineSpan } from '@/types/content';

import { AppText, type AppTextProps } from './app-text';

const CODE_SIZE_RATIO = 0.9;
const MAX_UNBROKEN_CODE_LENGTH = 18;
const NO_BREAK_SPACE = '\u00a0';

function preventShortCodeWrap(code: string): string {
  return code.length > MAX_UNBROKEN_CODE_LENGTH ? code : code.replace(/ /g, NO_BREAK_SPACE);
}

interface InlineTextProps extends AppTextProps {
  spans: InlineSpan[];
  resolveCodeLink?: CodeLinkResolver;
}

/** Nested Text ignores padding on phones, so no-break spaces pad inline code. */
export function InlineText({
  spans,
  variant = 'body',
  resolveCodeLink,
  ...textProps
}: InlineTextProps): ReactNode {
  const styles = useStyles();
  const codeFontSize = Math.round(TEXT_STYLES[variant].fontSize * CODE_SIZE_RATIO);
  return (
    <AppText variant={variant} {...textProps}>
      {spans.map((span, index) => {
        if (span.style !== 'code') {
          return (
            <Text key={index} style={span.style === 'bold' && styles.bold}>
              {span.text}
            </Text>
          );
        }
        const openLink = resolveCodeLink?.(span.text);
        return (
          <Text
            key={index}
            role={openLink && 'link'}
            onPress={openLink}
            style={styles.codeBackground}
          >
            {NO_BREAK_SPACE}
            <Text style={[styles.code, openLink && styles.link, { fontSize: codeFontSize }]}>
              {preventShortCodeWrap(span.text)}
            </Text>
            {NO_BREAK_SPACE}
          </Text>
        );
      })}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: FONTS.bold },
  code: { fontFamily: FONTS.code },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  codeBackground: { borderRadius: 4, backgroundColor: colors.surfaceSelected },
}));
