import type { ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useOverlay } from '@/hooks/use-overlay';
import { loadLicenses, type License } from '@/services/licenses';

export function LicensesScreen(): ReactNode {
  const sheet = useOverlay<License>();
  return (
    <Screen>
      <Header title="Licences" leading={<BackButton />} trailing={<SearchButton />} />
      <GroupedList
        sections={[{ title: 'Snakelet is built with', items: loadLicenses() }]}
        renderItem={(license) => (
          <ListRow
            label={`${license.name}, ${license.version} ${license.licenseName}`}
            title={license.name}
            subtitle={[license.version, license.licenseName].filter(Boolean).join(' · ')}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => sheet.open(license)}
          />
        )}
      />
      <Sheet title={sheet.content?.name ?? ''} isVisible={sheet.isVisible} onClose={sheet.close}>
        {sheet.content?.text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </Screen>
  );
}
