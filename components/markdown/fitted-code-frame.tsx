import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { CHARACTER_WIDTH_RATIO } from '@/domain/syntax/columns';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

/** The columns to add to `columnCount` for code with line numbers. */
export const GUTTER_COLUMN_COUNT = 3;

const MIN_FONT_SIZE_RATIO = 0.8;

/** A card whose code shrinks a little when that saves scrolling sideways on a narrow phone. */
export function FittedCodeFrame({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [cardWidth, updateCardWidth] = useLayoutSize(
    'width',
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
  );
  const textWidth = cardWidth - 2 * SPACING.lg;
  const fittingSize = Math.floor(textWidth / (columnCount * CHARACTER_WIDTH_RATIO * fontScale));
  const codeFontSize = clamp(
    fittingSize,
    Math.ceil(theme.codeFontSize * MIN_FONT_SIZE_RATIO),
    theme.codeFontSize,
  );
  return (
    <Card isFlush color="codeBackground" onLayout={updateCardWidth}>
      <ThemeContext value={{ ...theme, codeFontSize }}>{children}</ThemeContext>
    </Card>
  );
}
