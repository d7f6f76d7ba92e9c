import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TEXT_STYLES } from '@/constants/theme';
import { CHARACTER_WIDTH_RATIO } from '@/domain/syntax/columns';
import { splitIndentedLines } from '@/domain/syntax/indented-lines';

import { ColoredRuns } from './colored-runs';

interface WrappedCodeProps {
  code: string;
  variant?: 'code' | 'codeSmall';
}

/** Highlighted code for the inside of a button. A line that wraps keeps its indentation. */
export function WrappedCode({ code, variant = 'codeSmall' }: WrappedCodeProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const characterWidth = TEXT_STYLES[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  return (
    <View style={styles.lines}>
      {splitIndentedLines(code).map(({ indentLength, runs }, index) => (
        <AppText
          key={index}
          variant={variant}
          color="codeText"
          style={{ marginLeft: indentLength * characterWidth }}
        >
          {runs.length > 0 ? <ColoredRuns runs={runs} /> : ' '}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
