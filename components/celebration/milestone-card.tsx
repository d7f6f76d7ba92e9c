import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { ACHIEVEMENT_XP } from '@/constants/rewards';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { Milestone } from '@/types/achievement';
import type { IconName } from '@/types/icon';

function describeMilestone(milestone: Milestone): { icon: IconName; label: string; title: string } {
  switch (milestone.kind) {
    case 'goal':
      return {
        icon: 'checkmark-circle',
        label: 'Daily goal met',
        title: `${milestone.goalXp} XP today!`,
      };
    case 'level':
      return { icon: 'star', label: 'Level up', title: `You reached level ${milestone.level}` };
    case 'achievement': {
      const { icon, title, difficulty } = milestone.achievement;
      return {
        icon,
        label: 'Achievement unlocked',
        title: `${title} · +${ACHIEVEMENT_XP[difficulty]}\u00a0XP`,
      };
    }
  }
}

export function MilestoneCard({ milestone }: { milestone: Milestone }): ReactNode {
  const { colors } = useTheme();
  const { icon, label, title } = describeMilestone(milestone);
  useAnnouncement(`${label}. ${title}`);
  return (
    <Card color="rewardSurface" style={styles.card}>
      <IconTile icon={icon} accentColor={colors.reward} size={48} />
      <Column gap="none" isFlexible>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
});
