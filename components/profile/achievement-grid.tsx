import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { XpBadge } from '@/components/ui/xp-badge';
import { ACCENT_COLORS } from '@/constants/colors';
import { ACHIEVEMENT_XP } from '@/constants/rewards';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import type { AchievementStatus } from '@/domain/rewards/achievements';
import { useOverlay } from '@/hooks/use-overlay';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectAchievementStatuses } from '@/store/selectors';

export function AchievementGrid(): ReactNode {
  const styles = useStyles();
  const statuses = useAppSelector(selectAchievementStatuses);
  const sheet = useOverlay<AchievementStatus>();
  const unlockedCount = statuses.filter((status) => status.unlockedAt).length;
  return (
    <>
      <SectionHeader title="Achievements" detail={`${unlockedCount}/${statuses.length}`} />
      <Card isFlush style={styles.grid}>
        {statuses.map((status) => (
          <Pressable
            key={status.achievement.id}
            role="button"
            aria-label={`${status.achievement.title}, ${status.unlockedAt ? 'unlocked' : 'locked'}`}
            onPress={() => sheet.open(status)}
            style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
          >
            <AchievementTile status={status} />
            <AppText
              variant="caption"
              color={status.unlockedAt ? 'text' : 'textSecondary'}
              isCentered
              isScaleCapped
            >
              {status.achievement.title}
            </AppText>
          </Pressable>
        ))}
      </Card>
      <Sheet
        title={sheet.content?.achievement.title ?? ''}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      >
        {sheet.content && <AchievementDetails status={sheet.content} />}
      </Sheet>
    </>
  );
}

function AchievementTile({
  status: { achievement, unlockedAt },
}: {
  status: AchievementStatus;
}): ReactNode {
  return (
    <IconTile
      icon={achievement.icon}
      accentColor={unlockedAt ? ACCENT_COLORS[achievement.accent] : undefined}
      size={52}
    />
  );
}

function AchievementDetails({ status }: { status: AchievementStatus }): ReactNode {
  const { achievement, value, target, unlockedAt } = status;
  return (
    <Card>
      <Row>
        <AchievementTile status={status} />
        <Column isFlexible>
          <AppText>{achievement.rule}</AppText>
        </Column>
      </Row>
      {!unlockedAt && (
        <ProgressBar
          label="Achievement progress"
          fraction={Math.min(1, value / target)}
          valueText={`${value} of ${target}`}
          accentColor={ACCENT_COLORS[achievement.accent]}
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

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  cell: {
    alignItems: 'center',
    gap: 6,
    width: '33.33%',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
}));
