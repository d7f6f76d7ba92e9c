import type { ReactNode } from 'react';

import { SearchButton } from '@/components/navigation/header-buttons';
import { IconButton } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectLevelProgress, selectStats } from '@/store/selectors';

import { AchievementGrid } from './achievement-grid';
import { WeekChart } from './week-chart';

export function ProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { level } = useAppSelector(selectLevelProgress);
  const { totalXp, longestStreak } = useAppSelector(selectStats);
  return (
    <Screen>
      <Header
        title="Profile"
        leading={
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        }
        trailing={<SearchButton />}
      />
      <ScreenBody>
        <Row gap="sm">
          <StatTile value={level} caption="level" />
          <StatTile value={totalXp} caption="total XP" />
          <StatTile value={longestStreak} caption="longest streak" />
        </Row>
        <WeekChart />
        <AchievementGrid />
      </ScreenBody>
    </Screen>
  );
}
