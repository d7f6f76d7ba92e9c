import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { OUTLINE_WIDTH } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface LevelMeterProps {
  level: number;
  maxLevel: number;
  color?: ColorName;
}

/** A row of segments. Decorative: adjacent text or the row's label states the level. */
export function LevelMeter({ level, maxLevel, color = 'success' }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {range(maxLevel).map((index) => (
        <View
          key={index}
          style={[styles.segment, index < level && { backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', gap: 2 },
  segment: {
    width: 13,
    height: 13,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: 4,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
}));
