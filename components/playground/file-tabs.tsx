import sum from 'lodash/sum';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RevealingScrollView } from '@/components/editor/revealing-scroll-view';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { MAIN_PATH } from '@/domain/files/file-paths';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

const MAX_TAB_WIDTH = 190;

interface FileTabsProps {
  /** Those after main.py. */
  paths: string[];
  selectedPath: string;
  errorPath: string | null;
  onSelect: (path: string) => void;
  onOpenAddMenu: () => void;
  onOpenFileMenu: () => void;
}

export function FileTabs({
  paths,
  selectedPath,
  errorPath,
  onSelect,
  onOpenAddMenu,
  onOpenFileMenu,
}: FileTabsProps): ReactNode {
  const styles = useStyles();
  const [tabWidths, setTabWidths] = useState(new Map<string, number>());
  const allPaths = [MAIN_PATH, ...paths];
  const widths = allPaths.map((path) => tabWidths.get(path) ?? 0);
  const selectedIndex = allPaths.indexOf(selectedPath);

  function recordTabWidth(path: string, width: number): void {
    // The tabs measure 0 while typing hides them.
    if (width === 0 || width === tabWidths.get(path)) return;
    setTabWidths((current) => new Map(current).set(path, width));
  }

  return (
    <View style={styles.bar}>
      <Row gap="none" style={styles.content}>
        <View style={styles.tabs}>
          <RevealingScrollView
            axis="x"
            testID="file-tabs"
            targetStart={sum(widths.slice(0, selectedIndex))}
            targetEnd={sum(widths.slice(0, selectedIndex + 1))}
          >
            <Row role="tablist" aria-label="Files" gap="none">
              {allPaths.map((path) => (
                <Pressable
                  key={path}
                  role={TAB_ROLE}
                  aria-label={path === errorPath ? `${path}, has the error` : path}
                  aria-selected={path === selectedPath}
                  onLayout={({ nativeEvent }) => recordTabWidth(path, nativeEvent.layout.width)}
                  onPress={() => {
                    playSelectionHaptic();
                    onSelect(path);
                  }}
                  style={({ pressed }) => [
                    styles.tab,
                    path === selectedPath && styles.selectedTab,
                    pressed && styles.pressedTab,
                  ]}
                >
                  {path === errorPath && <Icon name="alert-circle" size={16} color="dangerText" />}
                  <AppText
                    variant="codeSmall"
                    color={path === selectedPath ? 'text' : 'textSecondary'}
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    isScaleCapped
                    style={styles.label}
                  >
                    {path}
                  </AppText>
                </Pressable>
              ))}
            </Row>
          </RevealingScrollView>
        </View>
        {selectedPath !== MAIN_PATH && (
          <PlainIconButton
            label={`Options for ${selectedPath}`}
            icon="ellipsis-horizontal"
            color="textSecondary"
            onPress={onOpenFileMenu}
          />
        )}
        <PlainIconButton
          label="Add a file or arguments"
          icon="add"
          color="link"
          onPress={onOpenAddMenu}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.codeBackground,
  },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.sm },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: MAX_TAB_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.link },
  pressedTab: { backgroundColor: colors.surfaceSelected },
  label: { flexShrink: 1 },
}));
