import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { CONTENT_COLUMN, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ExerciseStep } from '@/types/content';

/** The task in small type, which replaces the header while the keyboard is open. */
export function TaskPanel({ step }: { step: ExerciseStep }): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        role="region"
        aria-label="Task"
        tabIndex={0}
        persistentScrollbar
        ref={scrollViewRef}
        onLayout={() => scrollViewRef.current?.flashScrollIndicators()}
        keyboardShouldPersistTaps="always"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {step.body.map((block, index) => {
          if (block.kind === 'tip') return null;
          if (block.kind !== 'output')
            return <Markdown key={index} blocks={[block]} variant="caption" />;
          return (
            <AppText key={index} variant="codeSmall" color="consoleText" style={styles.output}>
              {block.text.trimEnd()}
            </AppText>
          );
        })}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  output: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.consoleBackground,
  },
  statusBar: { backgroundColor: colors.surface },
  panel: {
    flexGrow: 0,
    maxHeight: '33%',
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
}));
