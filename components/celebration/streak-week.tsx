import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { PopIn } from '@/components/ui/pop-in';
import { WeekdayLabel } from '@/components/ui/weekday-label';
import { SPACING } from '@/constants/theme';
import { formatWeekday, listWeekDates, toLocalDate } from '@/domain/dates';
import { getActivityDay } from '@/domain/rewards/activity';
import { useAppSelector } from '@/hooks/use-store';
import { selectActivity, selectNow } from '@/store/selectors';

/** The current week, with a flame for each day on which the learner earned XP. */
export function StreakWeek({ title }: { title: string }): ReactNode {
  const activity = useAppSelector(selectActivity);
  const now = useAppSelector(selectNow);
  const today = toLocalDate(now);
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{title}</AppText>
      <Row gap="none">
        {listWeekDates(now).map((date, index) => {
          const isActive = getActivityDay(activity, date).events.length > 0;
          const weekday = formatWeekday(date);
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${weekday}: ${isActive ? 'XP earned' : 'no XP'}`}
              style={styles.day}
            >
              <PopIn staggerIndex={index}>
                <PixelIcon name="flame" size={36} isLocked={!isActive} />
              </PopIn>
              <WeekdayLabel weekday={weekday} isToday={date === today} />
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
