import { PixelRatio, useWindowDimensions } from 'react-native';

import { CHARACTER_WIDTH_RATIO } from '@/domain/syntax/columns';
import { useTheme } from '@/hooks/use-theme';

export const CODE_PADDING = 14;

const LINE_HEIGHT_RATIO = 1.6;

export interface CodeMetrics {
  fontSize: number;
  lineHeight: number;
  characterWidth: number;
}

/** Android rounds text sizes up to whole pixels, so any other size would drift from the bands. */
function snapToPixel(size: number): number {
  // Truncation keeps a floating-point error from rounding up to the next pixel.
  return Math.floor(PixelRatio.roundToNearestPixel(size) * 10_000) / 10_000;
}

/** Sizes in points with the system font scale applied, so text that uses them must not scale. */
export function useCodeMetrics(baseFontSize?: number): CodeMetrics {
  const { codeFontSize } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fontSize = snapToPixel((baseFontSize ?? codeFontSize) * fontScale);
  return {
    fontSize,
    lineHeight: snapToPixel(fontSize * LINE_HEIGHT_RATIO),
    characterWidth: fontSize * CHARACTER_WIDTH_RATIO,
  };
}
