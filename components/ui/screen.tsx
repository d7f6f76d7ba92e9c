import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Column } from './layout';

/** The root of every screen. Its content ends above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** A full-width scene that scrolls with the column. */
  banner?: ReactNode;
  /** The colour of the top edge of `banner`, which continues behind the status bar. */
  skyColor?: string;
  /** Gives the free height to `banner` instead of the column. */
  isBannerFlexible?: boolean;
  /** Set when a header keeps `banner` clear of the status bar. */
  hasHeader?: boolean;
  /** Set when no footer or tab bar keeps the content clear of the home indicator. */
  hasBottomInset?: boolean;
}

/** The scrolling content column of a screen. */
export function ScreenBody({
  banner,
  skyColor,
  isBannerFlexible = false,
  hasHeader = false,
  hasBottomInset = false,
  children,
}: ScreenBodyProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      {banner && !hasHeader && (
        <View style={{ height: top, backgroundColor: skyColor ?? colors.sky }} />
      )}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.flexible, hasBottomInset && { paddingBottom: bottom }]}
      >
        {banner}
        <Column style={[styles.column, !isBannerFlexible && styles.flexible]}>{children}</Column>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  flexible: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, padding: SPACING.lg },
}));
