import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function DrillButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Start a 2-minute drill"
      icon="barbell"
      onPress={() => navigation.navigate('Drill')}
    />
  );
}
