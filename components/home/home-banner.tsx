import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { sumDayXp } from '@/domain/rewards/activity';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings, selectStats, selectStreak, selectTodayActivity } from '@/store/selectors';

import { createGreeting } from './greeting';

export function HomeBanner(): ReactNode {
  const isShortWindow = useIsShortWindow();
  const streak = useAppSelector(selectStreak);
  const today = useAppSelector(selectTodayActivity);
  const { totalXp } = useAppSelector(selectStats);
  const { dailyGoalXp } = useAppSelector(selectSettings);
  const greeting = createGreeting({
    totalXp,
    streak,
    todayXp: sumDayXp(today),
    goalXp: dailyGoalXp,
    isGoalMet: today.isGoalMet,
  });

  return (
    <Backdrop>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" isScaleCapped style={styles.title}>
          Snakelet
        </AppText>
        <Card accessible role="group" aria-label={`Streak ${streak}`} style={styles.streak}>
          <PixelIcon name="flame" size={24} isLocked={today.events.length === 0} />
          <AppText variant="strong" isScaleCapped>
            {streak}
          </AppText>
        </Card>
        <SearchButton />
      </Row>
      <Row gap="sm" style={styles.stage}>
        <Row isFlexible style={styles.bubble}>
          <SpeechBubble tailSide="right">
            <AppText variant="strong">{greeting.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {greeting.message}
            </AppText>
          </SpeechBubble>
        </Row>
        <Mascot pose={today.isGoalMet ? 'happy' : 'idle'} size={isShortWindow ? 96 : 144} />
      </Row>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADIUS.pill,
  },
  stage: { alignItems: 'flex-end' },
  bubble: { alignSelf: 'center', paddingBottom: SPACING.md },
});
