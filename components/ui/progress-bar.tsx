import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DURATION_MS, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { KeyframeView } from './keyframe-view';
import { Row } from './layout';
import { getProgressAccessibilityProps } from './progress-accessibility';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Where the fill animation starts. */
  initialFraction?: number;
  accentColor?: string;
  /** Shown after the bar. */
  valueText?: string;
}

export function ProgressBar({
  label,
  fraction,
  initialFraction = 0,
  accentColor,
  valueText,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const [[startFraction, endFraction], setRange] = useState([initialFraction, fraction] as const);
  if (fraction !== endFraction) setRange([endFraction, fraction]);
  return (
    <Row>
      <View {...getProgressAccessibilityProps(label, fraction)} style={styles.track}>
        <KeyframeView
          animation={{
            animationName: {
              from: { width: `${startFraction * 100}%` },
              to: { width: `${endFraction * 100}%` },
            },
            animationDuration: DURATION_MS.slow,
          }}
          style={[
            styles.fill,
            accentColor ? { backgroundColor: accentColor } : null,
            { width: `${endFraction * 100}%` },
          ]}
        />
      </View>
      {valueText !== undefined && (
        <AppText variant="captionStrong" color="textSecondary" isScaleCapped style={styles.value}>
          {valueText}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.success },
  value: { minWidth: 38, textAlign: 'right' },
}));
