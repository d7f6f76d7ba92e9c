import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from '@/types/icon';

export type ConsoleTabId = 'output' | 'drawing' | 'shell';

export interface ConsoleAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** `status` and `actions` are in the header, and `content` is mounted, while the tab is selected. */
export interface ConsoleTab {
  id: ConsoleTabId;
  label: string;
  status?: ReactNode;
  actions: ConsoleAction[];
  content: ReactNode;
}

export interface ConsoleTabsProps {
  tabs: [ConsoleTab, ...ConsoleTab[]];
  selectedTabId: ConsoleTabId;
  onSelectTab: (tabId: ConsoleTabId) => void;
}

export function ConsoleTabs({ tabs, selectedTabId, onSelectTab }: ConsoleTabsProps): ReactNode {
  const styles = useStyles();
  const selectTab = useLatestCallback(onSelectTab);
  return (
    <Row role="tablist" gap="none" style={styles.tabs}>
      {tabs.map(({ id, label }) => (
        <TabButton
          key={id}
          id={id}
          label={label}
          isSelected={id === selectedTabId}
          onSelect={selectTab}
        />
      ))}
    </Row>
  );
}

interface TabButtonProps extends Pick<ConsoleTab, 'id' | 'label'> {
  isSelected: boolean;
  onSelect: ConsoleTabsProps['onSelectTab'];
}

function TabButton({ id, label, isSelected, onSelect }: TabButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect(id);
      }}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onAccent' : 'consoleSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isScaleCapped
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexShrink: 1 },
  tab: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: DISABLED_OPACITY },
  pill: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 8 },
  selectedPill: { backgroundColor: colors.primary },
}));
