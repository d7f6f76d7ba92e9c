import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Screen, ScreenBody } from '@/components/ui/screen';

import { ContinueCard } from './continue-card';
import { DailyGoalCard, DueCardsCard } from './daily-cards';
import { HomeBanner } from './home-banner';
import { LevelCard } from './level-card';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <ScreenBody banner={<HomeBanner />}>
        <ContinueCard />
        <Row style={styles.dailyCards}>
          <DailyGoalCard />
          <DueCardsCard />
        </Row>
        <LevelCard />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ dailyCards: { alignItems: 'stretch' } });
