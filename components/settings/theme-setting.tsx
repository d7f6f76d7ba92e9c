import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import type { Settings } from '@/types/learner';

const THEME_OPTIONS: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      selectedValue={settings.theme}
      onSelect={(theme) => dispatch(settingsChanged({ theme }))}
    />
  );
}
