import type { ReactNode } from 'react';

import { FONTS, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TimePickerProps } from '@/services/time-picker';

export function BrowserTimePicker({ label, time, onChangeTime }: TimePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChangeTime(target.value)}
      style={{
        boxSizing: 'border-box',
        height: MIN_TOUCH_SIZE,
        padding: '0 10px',
        border: `${OUTLINE_WIDTH}px solid ${colors.outline}`,
        borderRadius: RADIUS.pill,
        background: colors.surface,
        color: colors.text,
        font: `14px ${FONTS.bold}`,
      }}
    />
  );
}
