import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { WeekdayLabel } from '@/components/ui/weekday-label';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { addCalendarDays, formatWeekday, toLocalDate } from '@/domain/dates';
import { getActivityDay, sumDayXp } from '@/domain/rewards/activity';
import { useAnimatedNumber } from '@/hooks/use-animated-number';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { selectActivity, selectNow, selectSettings } from '@/store/selectors';

const DAY_OFFSETS = range(-6, 1);
const BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 72;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export function WeekChart(): ReactNode {
  const activity = useAppSelector(selectActivity);
  const now = useAppSelector(selectNow);
  const { dailyGoalXp } = useAppSelector(selectSettings);
  const days = DAY_OFFSETS.map((offset) => {
    const date = toLocalDate(addCalendarDays(now, offset));
    const day = getActivityDay(activity, date);
    return {
      weekday: formatWeekday(date),
      xp: sumDayXp(day),
      isGoalMet: day.isGoalMet,
      isToday: offset === 0,
    };
  });
  const maxXp = Math.max(dailyGoalXp, ...days.map((day) => day.xp));

  return (
    <Card>
      <Row gap="none" isJustified shouldWrap>
        <AppText role="heading" variant="strong">
          Last 7 days
        </AppText>
        <AppText variant="caption" color="textSecondary">{`Goal ${dailyGoalXp} XP`}</AppText>
      </Row>
      <Row gap="none" style={styles.bars}>
        {days.map((day) => (
          <DayBar key={day.weekday} {...day} maxXp={maxXp} />
        ))}
      </Row>
    </Card>
  );
}

interface DayBarProps {
  weekday: string;
  xp: number;
  maxXp: number;
  isGoalMet: boolean;
  isToday: boolean;
}

function DayBar({ weekday, xp, maxXp, isGoalMet, isToday }: DayBarProps): ReactNode {
  const { colors } = useTheme();
  const height = Math.round(MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * xp) / maxXp);
  const animatedHeight = useAnimatedNumber(height, MIN_BAR_HEIGHT);
  // `withTiming` can overshoot after a late frame, and a Rect rejects a negative height.
  const rectProps = useAnimatedProps(() => ({
    height: Math.max(MIN_BAR_HEIGHT, animatedHeight.get()) - OUTLINE_WIDTH,
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${xp} XP${isGoalMet ? ', goal met' : ''}`}
      style={styles.day}
    >
      <AppText variant="captionStrong" color="textSecondary" isScaleCapped>
        {xp}
      </AppText>
      <View style={styles.flipped}>
        <Svg width={BAR_WIDTH} height={height}>
          <AnimatedRect
            x={OUTLINE_WIDTH / 2}
            y={OUTLINE_WIDTH / 2}
            width={BAR_WIDTH - OUTLINE_WIDTH}
            height={MIN_BAR_HEIGHT - OUTLINE_WIDTH}
            rx={RADIUS.sm - 2}
            fill={isGoalMet ? colors.success : colors.track}
            stroke={colors.outline}
            strokeWidth={OUTLINE_WIDTH}
            animatedProps={rectProps}
          />
        </Svg>
      </View>
      <WeekdayLabel weekday={weekday} isToday={isToday} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  // Upside down, the bar grows from its base when only its height is animated.
  flipped: { transform: [{ scaleY: -1 }] },
});
