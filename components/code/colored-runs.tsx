import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextRun } from '@/domain/syntax/text-runs';
import { useTextColors } from '@/hooks/use-theme';

import { HIGHLIGHT_COLORS } from './highlight-colors';

// A keystroke creates every run anew, and changes few of them.
const ColoredRun = memo(function ColoredRun({ highlight, text }: TextRun): ReactNode {
  const textColors = useTextColors();
  return <Text style={textColors[HIGHLIGHT_COLORS[highlight]]}>{text}</Text>;
});

/** Spans for the inside of a `Text` or `TextInput`, which sets the font and the plain colour. */
export function ColoredRuns({ runs }: { runs: readonly TextRun[] }): ReactNode {
  return runs.map(({ highlight, text }, index) =>
    highlight === 'plain' ? text : <ColoredRun key={index} highlight={highlight} text={text} />,
  );
}
