import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ColoredRuns } from '@/components/code/colored-runs';
import { AppText } from '@/components/ui/app-text';
import { FONTS } from '@/constants/theme';
import { getPreviewLine } from '@/domain/playground/preview-line';
import { splitSourceLines } from '@/domain/syntax/source-lines';
import { getTextRuns } from '@/domain/syntax/text-runs';

/** One coloured line that identifies a program. */
export function CodePreview({ code }: { code: string }): ReactNode {
  const line = getPreviewLine(code);
  if (line === '') return null;
  return (
    <AppText variant="caption" color="codeText" numberOfLines={1} style={styles.line}>
      <ColoredRuns runs={getTextRuns(splitSourceLines(line))} />
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { fontFamily: FONTS.code } });
