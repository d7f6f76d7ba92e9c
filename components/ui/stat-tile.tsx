import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PixelIconName } from '@/constants/pixel-icons';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format-count';
import { useAnimatedNumber } from '@/hooks/use-animated-number';

import { AppText } from './app-text';
import { Card } from './card';
import { PixelIcon } from './pixel-icon';
import { PopIn } from './pop-in';

interface StatTileProps {
  icon: PixelIconName;
  value: number;
  caption: string;
  prefix?: string;
  suffix?: string;
}

/** A figure that counts up to `value`. */
export function StatTile({
  icon,
  value,
  caption,
  prefix = '',
  suffix = '',
}: StatTileProps): ReactNode {
  const [displayedValue, setDisplayedValue] = useState(0);
  const animatedValue = useAnimatedNumber(value);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDisplayedValue, current);
    },
  );
  return (
    <Card
      accessible
      role="group"
      aria-label={`${prefix}${value}${suffix} ${caption}`}
      style={styles.tile}
    >
      <PopIn>
        <PixelIcon name={icon} size={36} />
      </PopIn>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit isCentered isScaleCapped>
        {prefix + formatNumber(displayedValue) + suffix}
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
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
});
