import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_PADDING } from '@/components/code/use-code-metrics';
import { FittedCodeFrame, GUTTER_COLUMN_COUNT } from '@/components/markdown/fitted-code-frame';
import { SPACING } from '@/constants/theme';
import { splitGapLines } from '@/domain/quiz/gap-lines';
import { GAP } from '@/domain/quiz/quiz-program';
import { countWidestLineColumns } from '@/domain/syntax/columns';

import { NumberedLine, type GapRenderer } from './numbered-line';

/** The width of a gap that holds a short filler. */
const GAP_COLUMN_COUNT = 7;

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
  const columnCount = countWidestLineColumns(code.replaceAll(GAP, ' '.repeat(GAP_COLUMN_COUNT)));
  return (
    <FittedCodeFrame columnCount={columnCount + GUTTER_COLUMN_COUNT}>
      <View style={styles.code}>
        {splitGapLines(code, fillers).map((line, index) => (
          <NumberedLine key={index} line={line} lineNumber={index + 1} renderGap={renderGap} />
        ))}
      </View>
      {children}
    </FittedCodeFrame>
  );
}

const styles = StyleSheet.create({ code: { padding: CODE_PADDING, paddingLeft: SPACING.sm } });
