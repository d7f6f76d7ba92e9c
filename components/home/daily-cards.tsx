import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { SPACING } from '@/constants/theme';
import { sumDayXp } from '@/domain/rewards/activity';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectDueCards, selectSettings, selectTodayActivity } from '@/store/selectors';

export function DailyGoalCard(): ReactNode {
  const today = useAppSelector(selectTodayActivity);
  const { dailyGoalXp } = useAppSelector(selectSettings);
  const { isGoalMet } = today;
  // A met goal stays met when `dailyGoalXp` rises, so the fraction would contradict the title.
  const xpText = isGoalMet ? `${sumDayXp(today)}` : `${sumDayXp(today)}/${dailyGoalXp}`;
  const title = isGoalMet ? 'Goal met' : 'Daily goal';
  return (
    <Card color={isGoalMet ? 'successSurface' : 'surface'} style={styles.card}>
      <Row gap="xs">
        {isGoalMet && <Icon name="checkmark-circle" size={15} color="successText" />}
        <AppText variant="label" color={isGoalMet ? 'successText' : 'textSecondary'}>
          {title}
        </AppText>
      </Row>
      <ProgressRing
        label={`${title}: ${xpText} XP`}
        fraction={isGoalMet ? 1 : sumDayXp(today) / dailyGoalXp}
      >
        <AppText variant="button" allowFontScaling={false} isCentered>
          {`${xpText}\n`}
          <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
            XP
          </AppText>
        </AppText>
      </ProgressRing>
    </Card>
  );
}

export function DueCardsCard(): ReactNode {
  const navigation = useAppNavigation();
  const dueCardCount = useAppSelector(selectDueCards).length;
  return (
    <Card role="group" aria-label={`Cards due: ${dueCardCount}`} style={styles.card}>
      <AppText variant="label" color="textSecondary" isCentered>
        Cards due
      </AppText>
      <Row gap="sm">
        <PixelIcon name="cards" size={40} isLocked={dueCardCount === 0} />
        <AppText variant="display" isScaleCapped>
          {dueCardCount}
        </AppText>
      </Row>
      <Button
        label="Review"
        isCompact
        style={styles.button}
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  button: { alignSelf: 'stretch' },
});
