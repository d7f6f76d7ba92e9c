import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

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
  /** A `Backdrop` that replaces the header and scrolls with the column. */
  banner?: ReactNode;
  /** Set when no footer or tab bar keeps the content clear of the home indicator. */
  hasBottomInset?: boolean;
}

/** The scrolling content column of a screen. */
export function ScreenBody({
  banner,
  hasBottomInset = false,
  children,
}: ScreenBodyProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      {banner && <View style={[styles.statusBar, { height: top }]} />}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, hasBottomInset && { paddingBottom: bottom }]}
      >
        {banner}
        <Column style={styles.column}>{children}</Column>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.sky },
  scrollContent: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg },
}));
