import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { CONTENT_COLUMN, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';
import { selectDueCards } from '@/store/selectors';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS = {
  Home: 'home',
  Courses: 'map',
  Playground: 'terminal',
  Review: 'albums',
  Profile: 'person',
} as const;
const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const dueCardCount = useAppSelector(selectDueCards).length;

  function selectTab(name: keyof TabParams): void {
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            badgeCount={route.name === 'Review' ? dueCardCount : 0}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onSelect: (name: keyof TabParams) => void;
}

function Tab({ name, isSelected, badgeCount, onSelect }: TabProps): ReactNode {
  const styles = useStyles();
  const icon = TAB_ICONS[name];
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} due` : name}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      {({ pressed }) => (
        <>
          <View
            style={[styles.icon, pressed && styles.pressedIcon, isSelected && styles.selectedIcon]}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={22}
              color={isSelected ? 'onAccent' : 'textSecondary'}
            />
          </View>
          <AppText
            variant="tab"
            color={isSelected ? 'text' : 'textSecondary'}
            allowFontScaling={false}
            numberOfLines={1}
          >
            {name}
          </AppText>
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <AppText variant="tab" color="onAccent" allowFontScaling={false}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </AppText>
            </View>
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: RADIUS.md,
  },
  pressedIcon: { backgroundColor: colors.surfaceSelected },
  selectedIcon: {
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onAccent,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: 10,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.onAccent,
    backgroundColor: colors.danger,
  },
}));
