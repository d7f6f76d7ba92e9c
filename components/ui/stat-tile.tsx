import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format-count';
import { useAnimatedNumber } from '@/hooks/use-animated-number';

import { AppText } from './app-text';
import { Card } from './card';

interface StatTileProps {
  value: number;
  caption: string;
  prefix?: string;
}

/** A figure that counts up to `value`. */
export function StatTile({ value, caption, prefix = '' }: StatTileProps): ReactNode {
  const [displayedValue, setDisplayedValue] = useState(0);
  const animatedValue = useAnimatedNumber(value);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDisplayedValue, current);
    },
  );
  return (
    <Card accessible role="group" aria-label={`${prefix}${value} ${caption}`} style={styles.tile}>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit isCentered isScaleCapped>
        {prefix + formatNumber(displayedValue)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered isScaleCapped>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
