import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { getMaxColumnCount, type SourceLine } from '@/domain/syntax/source-lines';
import { getPositionedRuns } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';

import { HIGHLIGHT_COLORS } from './highlight-colors';
import { useCodeMetrics } from './use-code-metrics';

/** Android draws each Svg into one bitmap and crashes above 100 MB, so its width is bounded. */
const MAX_SVG_WIDTH = 4_000;

/** The distance from the middle of a line to IBM Plex Mono's baseline, in em. */
const BASELINE_OFFSET_RATIO = 0.375;

export function getSvgWidth(lines: readonly SourceLine[], characterWidth: number): number {
  return Math.min(Math.ceil(Math.max(1, getMaxColumnCount(lines)) * characterWidth), MAX_SVG_WIDTH);
}

/** One chunk of a `LineViewport`, which bounds its height. */
export function CodeSvg({ lines }: { lines: readonly SourceLine[] }): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics();
  const baseline = lineHeight / 2 + fontSize * BASELINE_OFFSET_RATIO;
  return (
    <Svg width={getSvgWidth(lines, characterWidth)} height={lines.length * lineHeight}>
      {lines.flatMap((line, lineIndex) =>
        getPositionedRuns(line)
          .filter(({ column }) => column * characterWidth < MAX_SVG_WIDTH)
          .map(({ highlight, text, column }, runIndex) => (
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
