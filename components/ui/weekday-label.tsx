import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface WeekdayLabelProps {
  weekday: string;
  isToday: boolean;
}

/** The initial of `weekday`, under one column of a week. */
export function WeekdayLabel({ weekday, isToday }: WeekdayLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.label, isToday && styles.today]}>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'onAccent' : 'textSecondary'}
        isCentered
        isScaleCapped
      >
        {weekday.charAt(0)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { minWidth: 28, borderRadius: RADIUS.pill },
  today: { backgroundColor: colors.reward },
}));
