import type { ReactNode } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export function Spinner({ label, style }: { label: string } & Pick<ViewProps, 'style'>): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.link} style={style} />;
}
