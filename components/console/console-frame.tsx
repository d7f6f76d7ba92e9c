import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';

export interface ConsoleFrameProps {
  title: string;
  status?: ReactNode;
  action?: { label: string; icon: IconName; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The console's dark surface and its header. */
export function ConsoleFrame({
  title,
  status,
  action,
  style,
  children,
}: ConsoleFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={[styles.frame, style]}>
      <View style={styles.column}>
        <Row gap="none" style={[styles.header, !action && styles.headerWithoutAction]}>
          <AppText variant="label" color="consoleSecondary" isScaleCapped style={styles.title}>
            {title}
          </AppText>
          {status}
          {action && <PlainIconButton {...action} color="consoleSecondary" />}
        </Row>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.consoleBackground },
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg },
  headerWithoutAction: { paddingRight: SPACING.lg },
  title: { flex: 1 },
}));
