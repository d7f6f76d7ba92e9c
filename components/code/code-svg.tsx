import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { getMaxColumnCount, type SourceLine } from '@/domain/syntax/source-lines';
import { getPositionedRuns } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';

import { HIGHLIGHT_COLORS } from './highlight-colors';
import { useCodeMetrics } from './use-code-metrics';

/** Android draws each Svg into one bitmap and crashes above 100 MB, so both sides are bounded. */
export const MAX_SVG_HEIGHT = 400;
const MAX_SVG_WIDTH = 4_000;

/** The distance from the middle of a line to IBM Plex Mono's baseline, in em. */
const BASELINE_OFFSET_RATIO = 0.375;

export function CodeSvg({ lines }: { lines: readonly SourceLine[] }): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics();
  const baseline = lineHeight / 2 + fontSize * BASELINE_OFFSET_RATIO;
  const width = Math.ceil(Math.max(1, getMaxColumnCount(lines)) * characterWidth);
  return (
    <Svg width={Math.min(width, MAX_SVG_WIDTH)} height={lines.length * lineHeight}>
      {lines.flatMap((line, lineIndex) =>
        getPositionedRuns(line).map(({ highlight, text, column }, runIndex) => (
          <SvgText
            key={`${lineIndex}:${runIndex}`}
            x={column * characterWidth}
            y={lineIndex * lineHeight + baseline}
            fill={colors[HIGHLIGHT_COLORS[highlight]]}
            fontFamily={FONTS.code}
            fontSize={fontSize}
          >
            {text}
          </SvgText>
        )),
      )}
    </Svg>
  );
}
