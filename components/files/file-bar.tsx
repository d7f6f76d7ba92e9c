import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export interface FileBarProps {
  summary: string;
  note?: string;
  action?: { label: string; onPress: () => void };
}

/** The line above a data file: its size, and a switch to another view. */
export function FileBar({ summary, note, action }: FileBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row gap="sm">
        <AppText variant="caption" color="textSecondary" isScaleCapped style={styles.summary}>
          {summary}
        </AppText>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="captionStrong" color="link" isScaleCapped>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </Row>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary" isScaleCapped style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: SPACING.lg, borderBottomWidth: 1, borderColor: colors.divider },
  summary: { flex: 1, paddingVertical: SPACING.sm },
  note: { paddingBottom: SPACING.sm },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: DISABLED_OPACITY },
}));
