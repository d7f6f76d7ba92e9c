import type { ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { SearchButton } from '@/components/navigation/header-buttons';
import { IconButton } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { MAX_SKILL_LEVEL } from '@/domain/practice/skills';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectSkills } from '@/store/practice-selectors';
import { selectStats } from '@/store/selectors';

import { AchievementGrid } from './achievement-grid';
import { ProfileBanner } from './profile-banner';
import { WeekChart } from './week-chart';

export function ProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  const strongSkillCount = useAppSelector(selectSkills).filter(
    ({ level }) => level === MAX_SKILL_LEVEL,
  ).length;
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
      <ScreenBody banner={<ProfileBanner />} hasHeader>
        <Row gap="sm">
          <StatTile icon="bolt" value={totalXp} caption="total XP" />
          <StatTile icon="flame" value={longestStreak} caption="longest streak" />
          <StatTile
            icon="dumbbell"
            value={strongSkillCount}
            caption={strongSkillCount === 1 ? 'strong skill' : 'strong skills'}
            onPress={() => navigation.navigate('Skills')}
          />
        </Row>
        <WeekChart />
        <AchievementGrid />
      </ScreenBody>
      <CelebrationLauncher />
    </Screen>
  );
}
