import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_TEXT_WIDTH } from '@/components/ui/preformatted-text';
import type { ColorName } from '@/constants/colors';
import { splitTextRows } from '@/domain/console/text-rows';

import { LineViewport } from './line-viewport';
import { useCodeMetrics } from './use-code-metrics';

interface TextLinesProps {
  text: string;
  color?: ColorName;
  /** The learner's code size by default. */
  fontSize?: number;
}

/** Selectable monospaced text of any length, which scrolls sideways. */
export function TextLines({ text, color, fontSize: baseFontSize }: TextLinesProps): ReactNode {
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics(baseFontSize);
  const maxColumnCount = Math.floor(MAX_TEXT_WIDTH / characterWidth);
  const rows = useMemo(() => splitTextRows(text, maxColumnCount), [text, maxColumnCount]);
  const columnCount = rows.reduce((maximum, row) => Math.max(maximum, row.columnCount), 0);
  const size = { minWidth: columnCount * characterWidth, minHeight: rows.length * lineHeight };
  return (
    <LineViewport lines={rows} lineHeight={lineHeight}>
      {({ lineRange, chunks }) => (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          tabIndex={0}
          style={styles.scrollView}
        >
          <View style={[size, { paddingTop: lineRange.startIndex * lineHeight }]}>
            {chunks.map((chunk) => (
              <AppText
                key={chunk.key}
                variant="code"
                color={color}
                selectable
                allowFontScaling={false}
                style={{ fontSize, lineHeight }}
              >
                {chunk.lines.map((row) => row.text || ' ').join('\n')}
              </AppText>
            ))}
          </View>
        </ScrollView>
      )}
    </LineViewport>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
