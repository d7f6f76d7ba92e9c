import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { DEFAULT_CODE_FONT_SIZE } from '@/constants/limits';
import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type CodeVariant = 'code' | 'codeSmall';

/** The sizes of `variant` under the Code size setting, before the system font scale. */
export function useCodeTextSize(variant: CodeVariant): { fontSize: number; lineHeight: number } {
  const scale = useTheme().codeFontSize / DEFAULT_CODE_FONT_SIZE;
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

/** Monospaced text that wraps and follows the Code size setting. */
export function CodeText({
  variant,
  style,
  ...textProps
}: AppTextProps & { variant: CodeVariant }): ReactNode {
  const size = useCodeTextSize(variant);
  return <AppText variant={variant} style={[size, style]} {...textProps} />;
}
