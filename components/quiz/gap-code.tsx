import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ColoredRuns } from '@/components/code/colored-runs';
import { CODE_PADDING, useCodeMetrics } from '@/components/code/use-code-metrics';
import { FittedCodeFrame, GUTTER_COLUMN_COUNT } from '@/components/markdown/fitted-code-frame';
import { Row } from '@/components/ui/layout';
import { FONTS, SPACING } from '@/constants/theme';
import { splitGapLines, type GapLine } from '@/domain/quiz/gap-lines';
import { countWidestLineColumns } from '@/domain/syntax/columns';
import type { TextRun } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';

const NUMBER_SCALE = 0.85;

/** `filler` is the highlighted text in the gap, or null while the gap is empty. */
type GapRenderer = (gapIndex: number, filler: ReactNode) => ReactNode;

interface GapCodeProps {
  code: string;
  /** One entry for each gap of `code`. */
  fillers: (string | undefined)[];
  renderGap: GapRenderer;
  /** Shown in the card under the code, such as an `OutputPanel`. */
  children?: ReactNode;
}

/** Code whose lines wrap instead of scrolling, so that every gap stays in view. */
export function GapCode({ code, fillers, renderGap, children }: GapCodeProps): ReactNode {
  return (
    <FittedCodeFrame columnCount={countWidestLineColumns(code) + GUTTER_COLUMN_COUNT}>
      <View style={styles.code}>
        {splitGapLines(code, fillers).map((line, index) => (
          <Line key={index} line={line} lineNumber={index + 1} renderGap={renderGap} />
        ))}
      </View>
      {children}
    </FittedCodeFrame>
  );
}

interface LineProps {
  line: GapLine;
  lineNumber: number;
  renderGap: GapRenderer;
}

function Line({ line, lineNumber, renderGap }: LineProps): ReactNode {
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
            fontSize: fontSize * NUMBER_SCALE,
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
            <Fragment key={index}>{gapIndex === null ? text : renderGap(gapIndex, text)}</Fragment>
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
  code: { padding: CODE_PADDING, paddingLeft: SPACING.sm },
  lineNumber: { fontFamily: FONTS.code, textAlign: 'right' },
  text: { flexShrink: 1, fontFamily: FONTS.code },
});
