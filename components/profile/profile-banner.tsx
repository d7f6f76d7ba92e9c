import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format-count';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { selectLevelProgress } from '@/store/selectors';

export function ProfileBanner(): ReactNode {
  const { colors } = useTheme();
  const { level, remainingXp, fraction } = useAppSelector(selectLevelProgress);
  return (
    <Backdrop>
      <Row style={styles.row}>
        <Card style={styles.card}>
          <AppText role="heading" variant="title">{`Level ${level}`}</AppText>
          <ProgressBar
            label={`Progress to level ${level + 1}`}
            fraction={fraction}
            accentColor={colors.reward}
          />
          <AppText variant="caption" color="textSecondary">
            {`${formatNumber(remainingXp)} XP to level ${level + 1}`}
          </AppText>
        </Card>
        <Mascot pose="idle" size={96} />
      </Row>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  card: {
    flex: 1,
    gap: SPACING.xs,
    marginVertical: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
});
