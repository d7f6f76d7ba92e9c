import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PixelIconName } from '@/constants/pixel-icons';
import { BEVEL_HEIGHT, SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format-count';
import { useAnimatedNumber } from '@/hooks/use-animated-number';

import { AppText } from './app-text';
import { BevelPressable } from './bevel-pressable';
import { Card } from './card';
import { PixelIcon } from './pixel-icon';
import { PopIn } from './pop-in';

interface StatTileProps {
  icon: PixelIconName;
  value: number;
  caption: string;
  prefix?: string;
  suffix?: string;
  /** Makes the tile a button. */
  onPress?: () => void;
}

/** A figure that counts up to `value`. */
export function StatTile({
  icon,
  value,
  caption,
  prefix = '',
  suffix = '',
  onPress,
}: StatTileProps): ReactNode {
  const [displayedValue, setDisplayedValue] = useState(0);
  const animatedValue = useAnimatedNumber(value);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDisplayedValue, current);
    },
  );
  const label = `${prefix}${value}${suffix} ${caption}`;
  const content = (
    <>
      <PopIn>
        <PixelIcon name={icon} size={36} />
      </PopIn>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit isCentered isScaleCapped>
        {prefix + formatNumber(displayedValue) + suffix}
      </AppText>
      <AppText
        variant="caption"
        color={onPress ? 'link' : 'textSecondary'}
        isCentered
        isScaleCapped
      >
        {onPress ? `${caption}\u00a0›` : caption}
      </AppText>
    </>
  );
  return onPress ? (
    <BevelPressable
      aria-label={label}
      onPress={onPress}
      style={styles.tile}
      faceStyle={[styles.content, styles.face]}
    >
      {content}
    </BevelPressable>
  ) : (
    <Card accessible role="group" aria-label={label} style={[styles.tile, styles.content]}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', alignSelf: 'stretch' },
  content: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  face: { flexDirection: 'column', justifyContent: 'flex-start', paddingBottom: 10 - BEVEL_HEIGHT },
});
