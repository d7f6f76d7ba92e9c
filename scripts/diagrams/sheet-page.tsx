// The page of capture-diagrams.ts: the app's own DiagramCard, in both themes, on 320 pt screens.
import type { ReactNode } from 'react';
import { AppRegistry, StyleSheet, View } from 'react-native';

import { DiagramCard } from '@/components/diagram/diagram-card';
import { AppText } from '@/components/ui/app-text';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { DEFAULT_CODE_FONT_SIZE } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';
import type { Diagram } from '@/types/diagram';

export interface NamedDiagram {
  name: string;
  diagram: Diagram;
}

const THEMES = [
  { colors: LIGHT_COLORS, isDark: false, codeFontSize: DEFAULT_CODE_FONT_SIZE },
  { colors: DARK_COLORS, isDark: true, codeFontSize: DEFAULT_CODE_FONT_SIZE },
];

function Sheet({ diagrams }: { diagrams: NamedDiagram[] }): ReactNode {
  return (
    <View testID="sheet" style={styles.sheet}>
      {diagrams.map(({ name, diagram }, index) =>
        THEMES.map((theme) => (
          <ThemeContext key={`${index}-${theme.isDark}`} value={theme}>
            <View
              role="group"
              aria-label={name}
              style={[styles.screen, { backgroundColor: theme.colors.background }]}
            >
              <AppText variant="caption">{name}</AppText>
              <DiagramCard diagram={diagram} />
            </View>
          </ThemeContext>
        )),
      )}
    </View>
  );
}

export function renderSheet(diagrams: NamedDiagram[], rootTag: unknown): void {
  AppRegistry.registerComponent('sheet', () => Sheet);
  AppRegistry.runApplication('sheet', { rootTag, initialProps: { diagrams } });
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', flexWrap: 'wrap' },
  screen: {
    width: 320,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
