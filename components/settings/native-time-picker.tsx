import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { formatTimeOfDay, STORED_TIME_FORMAT } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';
import type { TimePickerProps } from '@/services/time-picker';

export function NativeTimePicker({ label, time, onChangeTime }: TimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  // The picker works in UTC, where no clock change removes an hour from the day.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: moment.utc(time, STORED_TIME_FORMAT).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChangeTime(moment.utc(date).format(STORED_TIME_FORMAT)),
  } as const;

  if (Platform.OS === 'android') {
    const displayTime = formatTimeOfDay(time);
    return (
      <Chip
        label={`${label}, ${displayTime}`}
        text={displayTime}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.link}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
