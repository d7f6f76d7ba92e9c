import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ColoredRuns } from '@/components/code/colored-runs';
import { LINE_NUMBER_SCALE } from '@/components/code/gutter';
import { useCodeMetrics } from '@/components/code/use-code-metrics';
import { Row } from '@/components/ui/layout';
import { FONTS } from '@/constants/theme';
import type { GapLine } from '@/domain/quiz/gap-lines';
import type { TextRun } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';

/** `filler` is the highlighted text in the gap, or null while the gap is empty. */
export type GapRenderer = (gapIndex: number, filler: ReactNode) => ReactNode;

interface NumberedLineProps {
  line: GapLine;
  lineNumber: number;
  renderGap?: GapRenderer;
}

/** One line of code, which wraps at its own indentation. */
export function NumberedLine({ line, lineNumber, renderGap }: NumberedLineProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics();
  return (
    <Row>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[
          styles.lineNumber,
          {
            minWidth: 2 * characterWidth,
            color: colors.codeComment,
            fontSize: fontSize * LINE_NUMBER_SCALE,
            lineHeight,
          },
        ]}
      >
        {lineNumber}
      </Text>
      <Row
        gap="none"
        isFlexible
        shouldWrap
        style={{ marginLeft: line.indentLength * characterWidth }}
      >
        {line.segments.map(({ runs, gapIndex }, index) => {
          const text = runs.length > 0 ? <SegmentText runs={runs} /> : null;
          return (
            <Fragment key={index}>
              {gapIndex === null ? text : renderGap?.(gapIndex, text)}
            </Fragment>
          );
        })}
      </Row>
    </Row>
  );
}

function SegmentText({ runs }: { runs: TextRun[] }): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = useCodeMetrics();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { color: colors.codeText, fontSize, lineHeight }]}
    >
      <ColoredRuns runs={runs} />
    </Text>
  );
}

const styles = StyleSheet.create({
  lineNumber: { fontFamily: FONTS.code, textAlign: 'right' },
  text: { flexShrink: 1, fontFamily: FONTS.code },
});
