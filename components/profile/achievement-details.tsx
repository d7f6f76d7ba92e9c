import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Medal } from '@/components/celebration/medal';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { PopIn } from '@/components/ui/pop-in';
import { ProgressBar } from '@/components/ui/progress-bar';
import { XpBadge } from '@/components/ui/xp-badge';
import { ACHIEVEMENT_XP } from '@/constants/rewards';
import { formatDate } from '@/domain/dates';
import { formatNumber } from '@/domain/format-count';
import type { AchievementStatus } from '@/domain/rewards/achievements';

export function AchievementDetails({ status }: { status: AchievementStatus }): ReactNode {
  const { achievement, value, target, unlockedAt } = status;
  return (
    <Card>
      <PopIn staggerIndex={2} style={styles.medal}>
        <Medal achievement={achievement} size={120} isLocked={!unlockedAt} />
      </PopIn>
      <AppText isCentered>{achievement.rule}</AppText>
      {!unlockedAt && (
        <ProgressBar
          label="Achievement progress"
          fraction={Math.min(1, value / target)}
          valueText={`${formatNumber(value)} of ${formatNumber(target)}`}
        />
      )}
      <Row isJustified shouldWrap>
        <AppText variant="captionStrong" color={unlockedAt ? 'successText' : 'textSecondary'}>
          {unlockedAt ? `Unlocked on ${formatDate(unlockedAt)}` : 'Locked'}
        </AppText>
        <XpBadge xp={ACHIEVEMENT_XP[achievement.difficulty]} isEarned={unlockedAt !== null} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ medal: { alignSelf: 'center' } });
