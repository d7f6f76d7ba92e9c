import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { CODE_PADDING, useCodeMetrics } from './use-code-metrics';

export interface MarkedLine {
  /** One-based. */
  line: number;
  tone: 'error' | 'current';
}

/** The background of a marked line, positioned from the top of the padded code. */
export function LineBand({ line, tone }: MarkedLine): ReactNode {
  const styles = useStyles();
  const { lineHeight } = useCodeMetrics();
  const frame = { top: CODE_PADDING + (line - 1) * lineHeight, height: lineHeight };
  return <View testID={`${tone}-line-band`} style={[styles.band, styles[tone], frame]} />;
}

const useStyles = createThemedStyles((colors) => ({
  band: { position: 'absolute', left: 0, right: 0, borderLeftWidth: SPACING.xs },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBevel },
  current: { backgroundColor: colors.rewardSurface, borderColor: colors.rewardBevel },
}));
