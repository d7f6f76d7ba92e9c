import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CHARACTER_WIDTH_RATIO } from '@/domain/syntax/columns';
import { splitIndentedLines } from '@/domain/syntax/indented-lines';

import { CodeText, useCodeTextSize, type CodeVariant } from './code-text';
import { ColoredRuns } from './colored-runs';

interface WrappedCodeProps {
  code: string;
  variant?: CodeVariant;
}

/** Highlighted code for the inside of a button. A line that wraps keeps its indentation. */
export function WrappedCode({ code, variant = 'codeSmall' }: WrappedCodeProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const characterWidth = useCodeTextSize(variant).fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  return (
    <View style={styles.lines}>
      {splitIndentedLines(code).map(({ indentLength, runs }, index) => (
        <CodeText
          key={index}
          variant={variant}
          color="codeText"
          style={{ marginLeft: indentLength * characterWidth }}
        >
          {runs.length > 0 ? <ColoredRuns runs={runs} /> : ' '}
        </CodeText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
