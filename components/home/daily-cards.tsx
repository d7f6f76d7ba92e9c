import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressRing } from '@/components/ui/progress-ring';
import { SPACING } from '@/constants/theme';
import { sumDayXp } from '@/domain/rewards/activity';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectDueCards, selectSettings, selectTodayActivity } from '@/store/selectors';

export function DailyGoalCard(): ReactNode {
  const today = useAppSelector(selectTodayActivity);
  const { dailyGoalXp } = useAppSelector(selectSettings);
  const todayXp = sumDayXp(today);
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textSecondary" isCentered>
        {today.isGoalMet ? 'Goal met' : 'Daily goal'}
      </AppText>
      <ProgressRing
        label={`Daily goal: ${todayXp}/${dailyGoalXp} XP`}
        fraction={today.isGoalMet ? 1 : todayXp / dailyGoalXp}
      >
        <AppText variant="heading" allowFontScaling={false} isCentered>
          {`${todayXp}/${dailyGoalXp}\n`}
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
      <AppText variant="numeral" isScaleCapped>
        {dueCardCount}
      </AppText>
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
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  button: { alignSelf: 'stretch' },
});
