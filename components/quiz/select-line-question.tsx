import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CodeText } from '@/components/code/code-text';
import { FittedCodeFrame, GUTTER_COLUMN_COUNT } from '@/components/markdown/fitted-code-frame';
import { AppText } from '@/components/ui/app-text';
import { BEVEL_TONES } from '@/components/ui/bevel-pressable';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { splitGapLines } from '@/domain/quiz/gap-lines';
import { countWidestLineColumns } from '@/domain/syntax/columns';
import { describeIndentedLine } from '@/domain/syntax/indented-lines';
import { useTheme } from '@/hooks/use-theme';
import type { SelectLineQuiz } from '@/types/content';

import { NumberedLine } from './numbered-line';
import type { QuestionProps } from './question-props';

export function SelectLineQuestion({
  quiz,
  selection: [selectedLine],
  state,
  answerRef,
  onChange,
}: QuestionProps<SelectLineQuiz>): ReactNode {
  const { colors } = useTheme();
  const { face, bevel } = BEVEL_TONES[state];
  const lineTexts = quiz.code.split('\n');
  return (
    <>
      <Row gap="sm" style={styles.outputs}>
        <OutputSummary label="Should print" text={quiz.expectedOutput} />
        <OutputSummary label="Prints" text={quiz.actualOutput} />
      </Row>
      <FittedCodeFrame columnCount={countWidestLineColumns(quiz.code) + GUTTER_COLUMN_COUNT}>
        <View role="radiogroup" aria-label="Lines">
          {splitGapLines(quiz.code, []).map((line, index) => {
            const lineNumber = index + 1;
            const isSelected = lineNumber === selectedLine;
            if (line.segments.length === 0) return <View key={index} style={styles.blankLine} />;
            return (
              <Pressable
                key={index}
                ref={isSelected ? answerRef : null}
                role="radio"
                aria-label={`Line ${lineNumber}: ${describeIndentedLine(lineTexts[index] ?? '')}`}
                aria-checked={isSelected}
                disabled={!onChange}
                onPress={() => onChange?.([lineNumber])}
                style={({ pressed }) => [
                  styles.line,
                  pressed && { backgroundColor: colors.surfaceSelected },
                  isSelected && { backgroundColor: colors[face], borderColor: colors[bevel] },
                ]}
              >
                <NumberedLine line={line} lineNumber={lineNumber} />
              </Pressable>
            );
          })}
        </View>
      </FittedCodeFrame>
    </>
  );
}

function OutputSummary({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Card role="group" aria-label={label} style={styles.output}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {text === '' ? (
        <AppText variant="caption" color="textSecondary">
          Nothing
        </AppText>
      ) : (
        <CodeText variant="codeSmall">{text}</CodeText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  outputs: { alignItems: 'stretch', flexWrap: 'wrap' },
  output: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 2, paddingVertical: 10 },
  line: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: SPACING.xs,
    borderColor: 'transparent',
  },
  blankLine: { height: SPACING.lg },
});
