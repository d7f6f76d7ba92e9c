import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface ArgumentsBarProps {
  argumentText: string;
  onPress: () => void;
}

export function ArgumentsBar({ argumentText, onPress }: ArgumentsBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`Arguments: ${argumentText}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <AppText variant="label" color="textSecondary" isScaleCapped>
        Arguments
      </AppText>
      <AppText variant="codeSmall" numberOfLines={1} isScaleCapped style={styles.text}>
        {argumentText}
      </AppText>
      <Icon name="pencil-outline" size={16} color="link" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  text: { flex: 1 },
}));
