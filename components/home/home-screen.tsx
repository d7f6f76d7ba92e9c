import type { ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { LevelCard } from '@/components/celebration/level-card';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { TileRow } from '@/components/ui/tile-row';

import { ContinueCard } from './continue-card';
import { DailyGoalCard, DueCardsCard } from './daily-cards';
import { HomeBanner } from './home-banner';
import { PlacementCard } from './placement-card';
import { PracticeTiles } from './practice-tiles';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <ScreenBody banner={<HomeBanner />}>
        <ContinueCard />
        <TileRow minTileWidth={116}>
          <DailyGoalCard />
          <DueCardsCard />
        </TileRow>
        <PlacementCard />
        <PracticeTiles />
        <LevelCard />
      </ScreenBody>
      <CelebrationLauncher />
    </Screen>
  );
}
