import type { ReactNode } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import type { Settings } from '@/types/learner';

import { ThemePreview } from './theme-preview';

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  {
    value: 'system',
    label: 'System',
    image: <ThemePreview palettes={[LIGHT_COLORS, DARK_COLORS]} />,
  },
  { value: 'light', label: 'Light', image: <ThemePreview palettes={[LIGHT_COLORS]} /> },
  { value: 'dark', label: 'Dark', image: <ThemePreview palettes={[DARK_COLORS]} /> },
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
