import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { PopIn } from '@/components/ui/pop-in';
import { XpBadge } from '@/components/ui/xp-badge';
import { ACHIEVEMENT_XP } from '@/constants/rewards';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { MinorMilestone } from '@/types/achievement';

import { Medal } from './medal';

function describeMilestone(milestone: MinorMilestone): {
  image: ReactNode;
  label: string;
  title: string;
  xp?: number;
} {
  if (milestone.kind === 'goal') {
    return {
      image: <PixelIcon name="target" size={48} />,
      label: 'Daily goal met',
      title: `${milestone.goalXp} XP today!`,
    };
  }
  const { achievement } = milestone;
  return {
    image: <Medal achievement={achievement} size={60} />,
    label: 'Achievement unlocked',
    title: achievement.title,
    xp: ACHIEVEMENT_XP[achievement.difficulty],
  };
}

interface MilestoneCardProps {
  milestone: MinorMilestone;
  shouldAnnounce?: boolean;
}

export function MilestoneCard({ milestone, shouldAnnounce = true }: MilestoneCardProps): ReactNode {
  const { image, label, title, xp } = describeMilestone(milestone);
  useAnnouncement(shouldAnnounce ? `${label}. ${title}` : null);
  return (
    <Card color="rewardSurface" style={styles.card}>
      <PopIn staggerIndex={2}>{image}</PopIn>
      <Column gap="none" isFlexible>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <Row gap="xs" isJustified shouldWrap>
          <AppText variant="heading">{title}</AppText>
          {xp !== undefined && <XpBadge xp={xp} isEarned />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
