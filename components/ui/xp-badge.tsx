import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { PixelIcon } from './pixel-icon';
import { PopIn } from './pop-in';

interface XpBadgeProps {
  xp: number;
  /** Shows "+8 XP" for XP that was awarded, rather than "8 XP" for XP on offer. */
  isEarned?: boolean;
}

export function XpBadge({ xp, isEarned = false }: XpBadgeProps): ReactNode {
  const badge = (
    <Card color="rewardSurface" style={styles.badge}>
      <PixelIcon name="bolt" size={18} />
      <AppText variant="captionStrong" isScaleCapped>{`${isEarned ? '+' : ''}${xp} XP`}</AppText>
    </Card>
  );
  return isEarned ? <PopIn>{badge}</PopIn> : badge;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
