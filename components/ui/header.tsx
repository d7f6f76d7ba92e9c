import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, HEADER_RULE_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Row } from './layout';

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.side}>{leading}</View>
      <AppText
        role="heading"
        variant="button"
        numberOfLines={title.includes(' ') ? 2 : 1}
        isCentered
        isScaleCapped
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderBottomWidth: HEADER_RULE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  title: { flex: 1, letterSpacing: 1, textTransform: 'uppercase' },
}));
