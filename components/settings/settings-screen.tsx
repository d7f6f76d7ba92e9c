import type { ReactNode } from 'react';

import appConfig from '@/app.json';
import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { ScreenProps } from '@/types/navigation';

import { CodeSizeSetting } from './code-size-setting';
import { DataSettings } from './data-settings';
import { GoalSetting } from './goal-setting';
import { ReminderSetting } from './reminder-setting';
import { ThemeSetting } from './theme-setting';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <Header title="Settings" leading={<BackButton />} trailing={<SearchButton />} />
      <ScreenBody hasBottomInset>
        <SectionHeader title="Appearance" />
        <ListGroup>
          <ThemeSetting />
          <CodeSizeSetting />
        </ListGroup>
        <SectionHeader title="Daily goal" />
        <ListGroup>
          <GoalSetting />
          <ReminderSetting />
        </ListGroup>
        <SectionHeader title="Your data" />
        <DataSettings />
        <SectionHeader title="About" />
        <ListGroup>
          <ListRow
            label="Privacy"
            title="Privacy"
            leading={<Icon name="shield-checkmark-outline" />}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            label="Open-source licences"
            title="Open-source licences"
            leading={<Icon name="document-text-outline" />}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
        >{`Snakelet ${appConfig.expo.version}`}</AppText>
      </ScreenBody>
    </Screen>
  );
}
