import range from 'lodash/range';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { FONTS, SPACING } from '@/constants/theme';
import type { LineRange } from '@/domain/syntax/text-runs';
import { createThemedStyles } from '@/hooks/use-theme';

import { CODE_PADDING, useCodeMetrics } from './use-code-metrics';

export const LINE_NUMBER_SCALE = 0.85;
const MIN_DIGIT_COUNT = 2;

interface GutterProps {
  lineCount: number;
  /** The lines whose numbers are drawn; all of them by default. */
  lineRange?: LineRange;
}

export function Gutter({ lineCount, lineRange }: GutterProps): ReactNode {
  const styles = useStyles();
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics();
  const startIndex = lineRange?.startIndex ?? 0;
  const endIndex = lineRange?.endIndex ?? lineCount;
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(lineCount).length);
  return (
    <View aria-hidden style={{ width: digitCount * characterWidth + SPACING.sm + SPACING.md }}>
      <Text
        allowFontScaling={false}
        style={[
          styles.numbers,
          {
            top: CODE_PADDING + startIndex * lineHeight,
            fontSize: fontSize * LINE_NUMBER_SCALE,
            lineHeight,
          },
        ]}
      >
        {range(startIndex + 1, endIndex + 1).join('\n')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  numbers: {
    position: 'absolute',
    left: 0,
    right: SPACING.md,
    color: colors.codeComment,
    fontFamily: FONTS.code,
    includeFontPadding: false,
    textAlign: 'right',
  },
}));
