import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/chip';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />;
}

export function CloseButton({ label }: { label: string }): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label={label} icon="close" onPress={navigation.goBack} />;
}

export function SearchButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label="Search" icon="search" onPress={() => navigation.navigate('Search')} />;
}
