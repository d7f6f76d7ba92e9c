import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column } from './layout';

interface ListRowProps {
  label: string;
  title: ReactNode;
  onPress: () => void;
  titleColor?: ColorName;
  /** Shown between the title and the subtitle. */
  detail?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  title,
  onPress,
  titleColor,
  detail,
  subtitle,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {detail}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.track },
}));
