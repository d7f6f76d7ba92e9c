import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { splitSourceLines } from '@/domain/syntax/source-lines';
import { createThemedStyles } from '@/hooks/use-theme';

import { CodeSvg, getSvgWidth } from './code-svg';
import { Gutter } from './gutter';
import { LineBand, type MarkedLine } from './line-band';
import { LineViewport } from './line-viewport';
import { CODE_PADDING, useCodeMetrics } from './use-code-metrics';

interface HighlightedCodeProps {
  code: string;
  hasLineNumbers?: boolean;
  markedLine?: MarkedLine | null;
  /** Taller code scrolls. Without it, only very long code does. */
  maxHeight?: number;
  /** One-based. */
  centeredLine?: number;
}

export function HighlightedCode({
  code,
  hasLineNumbers = false,
  markedLine,
  ...viewportProps
}: HighlightedCodeProps): ReactNode {
  const styles = useStyles();
  const { lineHeight, characterWidth } = useCodeMetrics();
  const lines = useMemo(() => splitSourceLines(code.replace(/\n$/, '')), [code]);
  const size = { width: getSvgWidth(lines, characterWidth), height: lines.length * lineHeight };
  return (
    <LineViewport lines={lines} lineHeight={lineHeight} {...viewportProps}>
      {({ lineRange, chunks }) => (
        <View style={styles.container}>
          {markedLine && markedLine.line <= lines.length && <LineBand {...markedLine} />}
          {hasLineNumbers && <Gutter lineCount={lines.length} lineRange={lineRange} />}
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            tabIndex={0}
            alwaysBounceHorizontal={false}
            contentContainerStyle={[styles.code, hasLineNumbers && styles.codeBesideGutter]}
          >
            <View
              accessible
              role="img"
              aria-label={`Python code: ${code}`}
              style={[size, { paddingTop: lineRange.startIndex * lineHeight }]}
            >
              {chunks.map((chunk) => (
                // Svg truncates its height to whole points, which would add up over the chunks.
                <View key={chunk.key} style={{ height: chunk.lines.length * lineHeight }}>
                  <CodeSvg lines={chunk.lines} />
                </View>
              ))}
            </View>
          </ScrollView>
        </View>
      )}
    </LineViewport>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', backgroundColor: colors.codeBackground },
  code: { padding: CODE_PADDING },
  codeBesideGutter: { paddingLeft: 0 },
}));
