import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextRun } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';

import { HIGHLIGHT_COLORS } from './highlight-colors';

/** Spans for the inside of a `Text` or `TextInput`, which sets the font and the plain colour. */
export function ColoredRuns({ runs }: { runs: readonly TextRun[] }): ReactNode {
  const { colors } = useTheme();
  return runs.map(({ highlight, text }, index) =>
    highlight === 'plain' ? (
      text
    ) : (
      <Text key={index} style={{ color: colors[HIGHLIGHT_COLORS[highlight]] }}>
        {text}
      </Text>
    ),
  );
}
