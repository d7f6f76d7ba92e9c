import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';

interface XpBadgeProps {
  xp: number;
  /** Shows "+8 XP" for XP that was awarded, rather than "8 XP" for XP on offer. */
  isEarned?: boolean;
}

export function XpBadge({ xp, isEarned = false }: XpBadgeProps): ReactNode {
  return (
    <Card color="rewardSurface" style={styles.badge}>
      <Icon name="flash" size={14} />
      <AppText variant="captionStrong" isScaleCapped>{`${isEarned ? '+' : ''}${xp} XP`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
