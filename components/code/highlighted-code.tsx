import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { splitSourceLines } from '@/domain/syntax/source-lines';
import { createThemedStyles } from '@/hooks/use-theme';

import { CodeSvg, MAX_SVG_HEIGHT } from './code-svg';
import { Gutter } from './gutter';
import { LineBand, type MarkedLine } from './line-band';
import { CODE_PADDING, useCodeMetrics } from './use-code-metrics';

interface HighlightedCodeProps {
  code: string;
  hasLineNumbers?: boolean;
  markedLine?: MarkedLine | null;
}

export function HighlightedCode({
  code,
  hasLineNumbers = false,
  markedLine,
}: HighlightedCodeProps): ReactNode {
  const styles = useStyles();
  const { lineHeight } = useCodeMetrics();
  const lines = splitSourceLines(code.replace(/\n$/, ''));
  const chunks = chunk(lines, Math.floor(MAX_SVG_HEIGHT / lineHeight));
  return (
    <View style={styles.container}>
      {markedLine && markedLine.line <= lines.length && <LineBand {...markedLine} />}
      {hasLineNumbers && <Gutter lineCount={lines.length} />}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        tabIndex={0}
        alwaysBounceHorizontal={false}
      >
        <View
          accessible
          role="img"
          aria-label={`Python code: ${code}`}
          style={[styles.code, hasLineNumbers && styles.codeBesideGutter]}
        >
          {chunks.map((chunkLines, index) => (
            // Svg truncates its height to whole points, which would add up over the chunks.
            <View key={index} style={{ height: chunkLines.length * lineHeight }}>
              <CodeSvg lines={chunkLines} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', backgroundColor: colors.codeBackground },
  code: { padding: CODE_PADDING },
  codeBesideGutter: { paddingLeft: 0 },
}));
