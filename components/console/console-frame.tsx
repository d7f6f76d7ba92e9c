import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { ConsoleTabs, type ConsoleTabsProps } from './console-tabs';

interface ConsoleFrameProps extends ConsoleTabsProps {
  /** Unmounts the content, whose prompts would take the keyboard, and keeps the header mounted. */
  isHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The console's dark surface and its header, in which a single tab is a plain title. */
export function ConsoleFrame({
  tabs,
  selectedTabId,
  onSelectTab,
  isHidden = false,
  style,
}: ConsoleFrameProps): ReactNode {
  const styles = useStyles();
  const { id, label, status, actions, content } =
    tabs.find((tab) => tab.id === selectedTabId) ?? tabs[0];
  return (
    <View role="region" aria-label={label} style={[styles.frame, style, isHidden && styles.hidden]}>
      <View style={styles.column}>
        <Row gap="none" style={[styles.header, actions.length === 0 && styles.headerEnd]}>
          {tabs.length > 1 ? (
            <ConsoleTabs tabs={tabs} selectedTabId={id} onSelectTab={onSelectTab} />
          ) : (
            <AppText variant="label" color="consoleSecondary" isScaleCapped style={styles.title}>
              {label}
            </AppText>
          )}
          <View style={styles.status}>{status}</View>
          {actions.map((action, index) => (
            <PlainIconButton key={index} {...action} color="consoleSecondary" />
          ))}
        </Row>
        {!isHidden && content}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.consoleBackground },
  hidden: { display: 'none' },
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md },
  headerEnd: { paddingRight: SPACING.lg },
  title: { paddingLeft: SPACING.xs },
  status: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));
