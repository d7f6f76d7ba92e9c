import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PixelIcon } from '@/components/ui/pixel-icon';
import { LOCKED_OPACITY } from '@/constants/theme';
import type { Achievement } from '@/types/achievement';

const ICON_SIZE_RATIO = 0.6;

/** Keyed by difficulty. */
const FRAME_IMAGES = {
  easy: {
    regular: require('@/assets/images/medals/bronze.png'),
    locked: require('@/assets/images/medals/bronze-locked.png'),
  },
  medium: {
    regular: require('@/assets/images/medals/silver.png'),
    locked: require('@/assets/images/medals/silver-locked.png'),
  },
  hard: {
    regular: require('@/assets/images/medals/gold.png'),
    locked: require('@/assets/images/medals/gold-locked.png'),
  },
};

interface MedalProps {
  achievement: Achievement;
  size: number;
  isLocked?: boolean;
}

export function Medal({ achievement, size, isLocked = false }: MedalProps): ReactNode {
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Image
        source={FRAME_IMAGES[achievement.difficulty][isLocked ? 'locked' : 'regular']}
        fadeDuration={0}
        style={[styles.frame, isLocked && styles.locked]}
      />
      <PixelIcon name={achievement.icon} size={size * ICON_SIZE_RATIO} isLocked={isLocked} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', width: '100%', height: '100%' },
  locked: { opacity: LOCKED_OPACITY },
});
